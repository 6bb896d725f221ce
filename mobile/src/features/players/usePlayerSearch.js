import { MAX_PAGE_SIZE } from '@tamis/domain';
import { formatFullName } from '../../utils/names';
import { matchesSearch } from '../../utils/search';
import { usePlayers } from './hooks';

/**
 * Queries the players that match `search` and `filter` (see PlayerFilterSheet). While the server cannot be
 * reached, `data` holds the matches among the players that are already on the phone.
 */
export function usePlayerSearch(search, filter) {
  const unfilteredQuery = usePlayers({ limit: MAX_PAGE_SIZE });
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
