import '../../test/resetState';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useAccountStore } from './accountStore';
import { ApiError } from './ApiError';
import { ignoreError } from './async';
import { MEMORY_ONLY_QUERY_META, persistCache, PINNED_QUERY_META, restoreCache } from './cachePersistence';
import { queryClient } from './queryClient';

// 1 MB in UTF-8.
const LARGE_DATA = 'é'.repeat(500_000);

function cacheQuery(resource, { data = 'data', meta, date = '2020-01-01' } = {}) {
  queryClient.getQueryCache().build(queryClient, { queryKey: [resource], meta });
  queryClient.setQueryData([resource], data, { updatedAt: Date.parse(date) });
}

function failRefetch(resource, code) {
  const queryFn = () => Promise.reject(new ApiError({ code }));
  return queryClient.query({ queryKey: [resource], queryFn }).catch(ignoreError);
}

async function listRestoredResources(accountId = 'first') {
  await persistCache();
  queryClient.clear();
  await restoreCache(accountId);
  return queryClient.getQueriesData({}).map(([queryKey]) => queryKey[0]);
}

beforeEach(() => useAccountStore.setState({ account: { id: 'first' } }));

it('restores data of any age when nothing was fetched since', async () => {
  cacheQuery('sessions', { date: '2020-01-01' });

  expect(await listRestoredResources()).toEqual(['sessions']);
});

it('restores nothing for another account', async () => {
  cacheQuery('sessions');

  expect(await listRestoredResources('second')).toEqual([]);
});

it('drops data fetched more than 30 days before the last fetch', async () => {
  cacheQuery('sessions', { date: '2020-01-01' });
  cacheQuery('players', { date: '2020-02-01' });

  expect(await listRestoredResources()).toEqual(['players']);
});

it('keeps new data after the clock was set back by a year', async () => {
  cacheQuery('sessions', { date: '2028-01-13' });
  cacheQuery('players', { date: '2027-01-13' });

  expect(await listRestoredResources()).toContain('players');
});

it('evicts the oldest query above the size cap', async () => {
  cacheQuery('sessions', { data: LARGE_DATA, date: '2020-01-01' });
  cacheQuery('players', { data: LARGE_DATA, date: '2020-01-02' });

  expect(await listRestoredResources()).toEqual(['players']);
});

it('evicts a newer query before a pinned one', async () => {
  cacheQuery('attendance', { data: LARGE_DATA, date: '2020-01-01', meta: PINNED_QUERY_META });
  cacheQuery('players', { data: LARGE_DATA, date: '2020-01-02' });

  expect(await listRestoredResources()).toEqual(['attendance']);
});

it('never stores a memory-only query', async () => {
  cacheQuery('invitation', { meta: MEMORY_ONLY_QUERY_META });

  expect(await listRestoredResources()).toEqual([]);
});

it('keeps data whose refetch timed out', async () => {
  cacheQuery('sessions');

  await failRefetch('sessions', 'TIMEOUT');

  expect(await listRestoredResources()).toEqual(['sessions']);
});

it('drops a record that the account can no longer see', async () => {
  cacheQuery('players');

  await failRefetch('players', 'NOT_FOUND');

  expect(await listRestoredResources()).toEqual([]);
});

it('starts empty when the stored cache is corrupt', async () => {
  await AsyncStorage.setItem('cache:first', '{"version":');

  await restoreCache('first');

  expect(queryClient.getQueriesData({})).toEqual([]);
});

it('stores only the data that a query selects', async () => {
  cacheQuery('messages', { data: [1, 2, 3], meta: { selectStoredData: (data) => data.slice(-1) } });

  await listRestoredResources();

  expect(queryClient.getQueryData(['messages'])).toEqual([3]);
});
