import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getUserKey } from '@/services/userStorage';

// Android cannot read an AsyncStorage value of more than 2 MB.
export const MAX_CACHE_BYTES = 1_500_000;
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
const MAX_PERSISTED_PAGE_COUNT = 2;

type StoredQuery = DehydratedState['queries'][number];

const isInfiniteData = (data: unknown): data is InfiniteData<unknown> =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

/** Keeps the last good data of a query whose refresh failed, and the first pages of a list. */
const trimQuery = (query: StoredQuery): StoredQuery => {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      data: isInfiniteData(data)
        ? {
            pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
            pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
          }
        : data,
    },
  };
};

/** Serialises the most recently fetched queries that fit in `MAX_CACHE_BYTES`. */
export const serialiseWithinLimit = (client: PersistedClient) => {
  const encoder = new TextEncoder();
  let remainingBytes = MAX_CACHE_BYTES;
  const queries = client.clientState.queries
    .map(trimQuery)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(query => {
      const sizeBytes = encoder.encode(JSON.stringify(query)).length;
      if (sizeBytes > remainingBytes) return false;
      remainingBytes -= sizeBytes;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
};

const isPersistable = (query: Query) =>
  query.meta?.isPersisted === true &&
  query.state.data !== undefined &&
  Date.now() - query.state.dataUpdatedAt < MAX_AGE_MS;

export const createPersistOptions = (userId: string, orgId: string, isCurrent: () => boolean) => ({
  persister: createAsyncStoragePersister({
    key: getUserKey(userId, `cache:${orgId}`),
    serialize: serialiseWithinLimit,
    storage: {
      getItem: key => AsyncStorage.getItem(key),
      removeItem: key => AsyncStorage.removeItem(key),
      // Writes are throttled, so one can arrive after sign-out has erased the user's data.
      setItem: (key, value) => (isCurrent() ? AsyncStorage.setItem(key, value) : undefined),
    },
  }),
  maxAge: MAX_AGE_MS,
  buster: Constants.expoConfig?.version,
  dehydrateOptions: { shouldDehydrateQuery: isPersistable },
  hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
});
