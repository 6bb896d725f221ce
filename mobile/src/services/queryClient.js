import { QueryCache, QueryClient } from '@tanstack/react-query';
import { isAccessLost } from './ApiError';
import { ignoreError } from './async';
import { listRecords, mapRecords } from './cachedRecords';
import { retryConnection } from './connectivity';
import { canRefetch } from './refetchDeferral';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

// A failed refetch keeps its data, which is wrong for a record that was deleted or became invisible.
function removeInaccessibleData(error, query) {
  if (isAccessLost(error)) {
    query.setState({ data: undefined });
  }
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: removeInaccessibleData }),
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      // Prefetched queries have no observer. The size cap of cachePersistence.js evicts instead.
      gcTime: Infinity,
      refetchOnMount: canRefetch,
      refetchOnReconnect: canRefetch,
      refetchOnWindowFocus: canRefetch,
      retry: (retryCount, error) => Boolean(error.isTransient) && retryCount < MAX_RETRY_COUNT,
    },
    // A form reports a missing network at once. Writes that can wait go through the offline queue.
    mutations: { networkMode: 'always' },
  },
});

export function isFirstFetchRunning({ state }) {
  return state.data === undefined && state.fetchStatus === 'fetching';
}

/** Tells whether `query`, a `useQuery` result, is refetching data that predates one of the user's writes. */
export function isRefetchingAfterWrite(query) {
  if (!query.isFetching || query.isPlaceholderData) return false;
  const mutations = queryClient.getMutationCache().getAll();
  return mutations.some(({ state }) => state.status !== 'error' && state.submittedAt >= query.dataUpdatedAt);
}

/**
 * Refetches the queries that match `filters`. TanStack Query restarts a running refetch, but lets a first fetch
 * finish although its response may predate the change: such a query is fetched once more.
 */
export async function invalidateQueries(filters) {
  const loadingQueries = queryClient.getQueryCache().findAll(filters).filter(isFirstFetchRunning);
  const firstFetches = loadingQueries.map((query) => query.promise.catch(ignoreError));
  // TanStack Query does not wait for a prefetch, which has no observer.
  await Promise.all([queryClient.invalidateQueries(filters), ...firstFetches]);
  await queryClient.invalidateQueries({
    predicate: (query) => loadingQueries.includes(query) && query.state.data !== undefined,
  });
}

/** Refetches the queries whose key starts with one of `resources`, such as `['sessions', 'players']`. */
export function invalidateResources(resources) {
  return invalidateQueries({ predicate: (query) => resources.includes(query.queryKey[0]) });
}

/** Resumes the queues and refetches every query on screen. */
export function retryRequests() {
  retryConnection();
  invalidateQueries();
}

/** Returns the query filters that match the queries of `resource` whose data holds one of `recordIds`. */
export function createRecordFilters(resource, recordIds) {
  return {
    queryKey: [resource],
    predicate: ({ state }) =>
      state.data !== undefined && listRecords(state.data).some((record) => recordIds.includes(record.id)),
  };
}

/** Returns the records of every cached query whose key starts with `queryKey`. */
export function listCachedRecords(queryKey) {
  return queryClient.getQueriesData({ queryKey }).flatMap(([, data]) => (data ? listRecords(data) : []));
}

/** Shows saved `records` at once in the queries of `resource` that hold them. */
export function replaceCachedRecords(resource, records) {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  queryClient.setQueriesData(createRecordFilters(resource, [...recordsById.keys()]), (data) =>
    mapRecords(data, (record) => recordsById.get(record.id) ?? record),
  );
}

/** Stores a saved `record` as the data of its detail query. */
export function cacheRecord(resource, record) {
  queryClient.setQueryData([resource, 'detail', record.id], record);
}

/** Returns the most recently fetched copy of a record among the queries of `resource`, if there is one. */
export function findCachedRecord(resource, recordId) {
  return queryClient
    .getQueryCache()
    .findAll(createRecordFilters(resource, [recordId]))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .flatMap((query) => listRecords(query.state.data))
    .find((record) => record.id === recordId);
}

/**
 * Returns the query options of one record of `resource`, whose lists hold whole records. The query starts
 * from the newest cached list that holds the record, so it opens at once, and offline.
 */
export function createDetailQueryOptions(resource, recordId) {
  const queryKey = [resource, 'detail', recordId];
  return {
    queryKey,
    // Only for a new query: a stale list must not bring back a record that answered 404.
    initialData: () =>
      queryClient.getQueryState(queryKey) ? undefined : findCachedRecord(resource, recordId),
    initialDataUpdatedAt: 0,
  };
}
