import { QueryCache, QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;
const ACCESS_LOST_CODES = ['NOT_FOUND', 'FORBIDDEN'];

// A failed refetch keeps its data, which is wrong for a record that was deleted or became invisible.
function removeInaccessibleData(error, query) {
  if (ACCESS_LOST_CODES.includes(error.code)) {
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
      retry: (retryCount, error) => Boolean(error.isTransient) && retryCount < MAX_RETRY_COUNT,
    },
    // A form reports a missing network at once. Writes that can wait go through the offline queue.
    mutations: { networkMode: 'always' },
  },
});

/** Refetches the queries whose key starts with one of `resources`, such as `['sessions', 'attendance']`. */
export function invalidateResources(resources) {
  return queryClient.invalidateQueries({ predicate: (query) => resources.includes(query.queryKey[0]) });
}
