import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { createDetailQueryOptions, findCachedRecord, queryClient } from './queryClient';

// A list can be newer than the copy from the last visit, which no refetch replaces while offline.
function replaceStaleDetail(resource, recordId) {
  const { queryKey } = createDetailQueryOptions(resource, recordId);
  const query = queryClient.getQueryCache().find({ queryKey, stale: true });
  if (!query?.state.data) {
    return;
  }
  const newestRecord = findCachedRecord(resource, recordId);
  if (newestRecord !== query.state.data) {
    queryClient.setQueryData(queryKey, { ...query.state.data, ...newestRecord }, { updatedAt: 0 });
  }
}

/** Queries one record of `resource`, starting from its newest cached copy. `options` are those of `useQuery`. */
export function useDetailQuery(resource, recordId, options) {
  const query = useQuery({ ...createDetailQueryOptions(resource, recordId), ...options });
  useEffect(() => replaceStaleDetail(resource, recordId), [resource, recordId]);
  return query;
}
