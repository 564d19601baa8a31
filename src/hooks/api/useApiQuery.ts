import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useMemo } from 'react';

/** Spread into a query's options to keep its data on the device for offline reading. */
export const PERSISTED = { meta: { isPersisted: true }, gcTime: Infinity } as const;

/** Spread into the options of data that colleagues change without a notification. */
export const POLLED = { staleTime: 5_000, refetchInterval: 20_000 } as const;

/** Spread into the options of a download. It runs again on reconnecting, until it has succeeded. */
export const DOWNLOADED_ONCE = {
  staleTime: (query: { state: { data: unknown } }) => (query.state.data ? 'static' : 0),
  refetchOnReconnect: true,
  gcTime: 0,
} as const;

/** A query that fetches only while its screen is focused, and catches up when it is again. */
export const useApiQuery = <Fetched, Error, Data, Key extends QueryKey>(
  options: UseQueryOptions<Fetched, Error, Data, Key>
) => useQuery({ ...options, subscribed: useIsFocused() });

type PageItem = { id: string } | { student: { id: string } };

interface Page {
  items: PageItem[];
  nextCursor: string | null;
}

const getItemId = (item: PageItem) => ('id' in item ? item.id : item.student.id);

/** An item that moved between two page requests is in both pages. The later copy is the newer. */
const mergePages = <Fetched extends Page>(pages: Fetched[]) => {
  const items = pages.flatMap<Fetched['items'][number]>(page => page.items);
  const lastIndexById = new Map(items.map((item, index) => [getItemId(item), index]));
  return items.filter((item, index) => lastIndexById.get(getItemId(item)) === index);
};

/** `useApiQuery` for a cursor-paginated list. Takes the generated `…InfiniteOptions`. */
export const usePagedQuery = <Fetched extends Page, Error, Key extends QueryKey, PageParam>(
  options: Omit<
    UseInfiniteQueryOptions<Fetched, Error, InfiniteData<Fetched>, Key, PageParam>,
    'initialPageParam' | 'getNextPageParam' | 'select'
  >
) => {
  const query = useInfiniteQuery({
    ...options,
    // The generated query function takes a cursor, or an object of extra request options.
    initialPageParam: {} as PageParam,
    getNextPageParam: lastPage => lastPage.nextCursor as PageParam,
    subscribed: useIsFocused(),
  });
  const items = useMemo(() => mergePages(query.data?.pages ?? []), [query.data]);
  return { ...query, items };
};
