import AsyncStorage from '@react-native-async-storage/async-storage';

import { getUnsentKey } from '@/services/userStorage';

import { createPersistOptions, MAX_CACHE_BYTES, serialiseWithinLimit } from './queryPersistence';

const persistQueries = queries =>
  JSON.parse(serialiseWithinLimit({ clientState: { queries } })).clientState.queries;

test('the oldest query is dropped when the cache is full', () => {
  const halfOfLimit = 'ก'.repeat(MAX_CACHE_BYTES / 2 / 3);

  const queries = persistQueries([
    { queryHash: 'old', state: { data: halfOfLimit, dataUpdatedAt: 1 } },
    { queryHash: 'new', state: { data: halfOfLimit, dataUpdatedAt: 2 } },
  ]);

  expect(queries.map(query => query.queryHash)).toEqual(['new']);
});

test('the error of a failed refresh, which holds the token, is not stored', () => {
  const error = { config: { headers: { Authorization: 'Bearer token' } } };

  const queries = persistQueries([{ state: { data: [], error, fetchFailureReason: error } }]);

  expect(JSON.stringify(queries)).not.toContain('Bearer');
});

test('discarding the cache leaves unsent work', async () => {
  const unsentKey = getUnsentKey('user', 'messages');
  await AsyncStorage.setItem(unsentKey, 'pending');
  const { persister } = createPersistOptions('user', 'org', () => true);
  await persister.persistClient({ clientState: { queries: [] } });

  await persister.removeClient();

  expect(await AsyncStorage.getAllKeys()).toEqual([unsentKey]);
});
