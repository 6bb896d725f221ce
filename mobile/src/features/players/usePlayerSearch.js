import { MAX_PAGE_SIZE } from '@tamis/domain';
import { useEffect } from 'react';
import { formatFullName } from '../../utils/names';
import { matchesSearch } from '../../utils/search';
import { usePlayers } from './hooks';

// Enough for a whole club; a league's longer list loads as it is scrolled.
const PRELOADED_PLAYER_COUNT = 500;

/** Queries the unfiltered list, and loads its pages without waiting for a scroll, for searching offline. */
function usePreloadedPlayers() {
  const query = usePlayers({ limit: MAX_PAGE_SIZE });
  const { fetchNextPage, fetchStatus, hasNextPage, isSuccess } = query;
  const playerCount = query.data?.length;

  useEffect(() => {
    if (hasNextPage && isSuccess && fetchStatus === 'idle' && playerCount < PRELOADED_PLAYER_COUNT) {
      fetchNextPage({ cancelRefetch: false });
    }
  }, [fetchNextPage, fetchStatus, hasNextPage, isSuccess, playerCount]);

  return query;
}

/**
 * Queries the players that match `search` and `filter` (see PlayerFilterSheet). While the server cannot be
 * reached, `data` holds the matches among the players that are already on the phone.
 */
export function usePlayerSearch(search, filter) {
  const unfilteredQuery = usePreloadedPlayers();
  const query = usePlayers({ limit: MAX_PAGE_SIZE, search, ...filter?.params });

  const hasResults = query.data !== undefined && !query.isPlaceholderData;
  const isUnreachable = query.isPaused || Boolean(query.failureReason?.isTransient);
  if (hasResults || !isUnreachable) {
    return query;
  }

  const cachedPlayers = filter ? filter.players : unfilteredQuery.data;
  const matches = cachedPlayers?.filter((player) => matchesSearch(formatFullName(player), search));
  const hasNextPage = !filter && unfilteredQuery.hasNextPage;
  // With pages missing, "no matches" could be wrong: without data, the list says that it did not load.
  return { ...query, hasNextPage, data: hasNextPage && matches.length === 0 ? undefined : matches };
}
