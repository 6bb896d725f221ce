import { QueryObserver } from '@tanstack/react-query';
import { PINNED_QUERY_META } from '../../services/cachePersistence';
import { clearFileCaches } from '../../services/localFiles';
import { invalidateQueries, queryClient } from '../../services/queryClient';
import { fetchOwnAccess } from './api';

const QUERY_KEY = ['access'];

function hasMissingId(ids, otherIds) {
  const otherIdSet = new Set(otherIds);
  return ids.some((id) => !otherIdSet.has(id));
}

function hasLostAccess(previous, current) {
  return (
    previous.role !== current.role ||
    previous.erasure_count !== current.erasure_count ||
    hasMissingId(previous.linked_player_ids, current.linked_player_ids) ||
    hasMissingId(previous.assigned_player_ids, current.assigned_player_ids) ||
    hasMissingId(previous.group_ids, current.group_ids) ||
    hasMissingId(current.revoked_player_ids, previous.revoked_player_ids)
  );
}

// Nothing refetches an inactive query, such as a closed picker's, so its records would stay readable offline.
function purgeCaches(fileSystem) {
  clearFileCaches(fileSystem);
  queryClient.removeQueries({ type: 'inactive' });
  invalidateQueries({ predicate: (query) => query.queryKey[0] !== QUERY_KEY[0] });
}

/**
 * Purges the cache when the account loses a player or a group. The previous access is cached too, so a
 * loss that happened while the app was closed counts. Returns a stop function.
 */
export function startAccessWatch(fileSystem) {
  let previousAccess = queryClient.getQueryData(QUERY_KEY);
  const observer = new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn: fetchOwnAccess,
    meta: PINNED_QUERY_META,
  });

  return observer.subscribe(({ data: access }) => {
    if (!access) return;
    const isPurgeNeeded = previousAccess && hasLostAccess(previousAccess, access);
    previousAccess = access;
    if (isPurgeNeeded) purgeCaches(fileSystem);
  });
}
