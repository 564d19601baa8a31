import { MAX_CACHE_BYTES, serialiseWithinLimit } from './queryPersistence';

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
