import { useEffect, useState } from 'react';

interface PagedQueryState {
  data: unknown;
  items: readonly unknown[];
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  hasNextPage?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

/**
 * Fetches the next page after `requestNextPage`, once the query is idle and has no error.
 * The request waits because `fetchNextPage` would cancel a running refetch, and because a list
 * reports its end only once. It expires when the item count changes.
 */
export const useNextPage = (query: PagedQueryState) => {
  const { data, items, error, isPaused, isFetching, hasNextPage, fetchNextPage } = query;
  const [requestedAtItemCount, setRequestedAtItemCount] = useState<number>();
  const isNextPageRequested = !!hasNextPage && requestedAtItemCount === items.length;
  const shouldFetch = isNextPageRequested && !isFetching && !isPaused && !error;

  // `data` is a dependency so that a page which adds no item is followed by the next one.
  useEffect(() => {
    if (shouldFetch) void fetchNextPage?.();
  }, [data, fetchNextPage, shouldFetch]);

  return { isNextPageRequested, requestNextPage: () => setRequestedAtItemCount(items.length) };
};
