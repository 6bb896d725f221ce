import { useNavigation } from '@react-navigation/native';
import { THREAD_PAGE_SIZE } from '@tamis/domain';
import { useQuery } from '@tanstack/react-query';
import { MEMORY_ONLY_QUERY_META } from '../../services/cachePersistence';
import { useCursorList } from '../../services/pagination';
import { useDetailQuery } from '../../services/useDetailQuery';
import { formatFullName } from '../../utils/names';
import { matchesSearch } from '../../utils/search';
import { fetchRecipients, fetchThread, fetchThreadPage, fetchUnreadCounts, openDirectThread } from './api';
import { findCachedDirectThread, UNREAD_COUNTS_QUERY_KEY } from './cache';

// Every return to the foreground refetches: a socket that died in the background still looks connected.
const STALE_TIME_MS = 0;

const NO_UNREAD_COUNTS = { family: 0, staff: 0 };

/** Queries threads page by page, with the parameters of `GET /threads`. */
export function useThreads(filters) {
  return useCursorList({
    queryKey: ['threads', 'list', filters],
    fetchPage: (page) => fetchThreadPage({ ...filters, ...page, limit: THREAD_PAGE_SIZE }),
    staleTime: STALE_TIME_MS,
  });
}

function getSearchText({ player, group_name, staff, participants }) {
  const names = [...staff, ...participants].map(({ display_name }) => display_name);
  return [formatFullName(player), group_name, ...names].join(' ');
}

/** Queries the threads that match `search`. Until the server answers, `data` holds the matches on the phone. */
export function useThreadSearch(audience, search) {
  const unfilteredQuery = useThreads({ audience });
  const query = useThreads({ audience, search: search || undefined });
  if (query.data) {
    return query;
  }
  const matches = unfilteredQuery.data?.filter((thread) => matchesSearch(getSearchText(thread), search));
  // With pages missing, "no matches" could be wrong.
  return { ...query, data: unfilteredQuery.hasNextPage && matches.length === 0 ? undefined : matches };
}

export function useThread(threadId) {
  return useDetailQuery('threads', threadId, {
    queryFn: () => fetchThread(threadId),
    staleTime: STALE_TIME_MS,
  });
}

/** Returns the number of unread messages of each audience. */
export function useUnreadMessageCounts() {
  const query = useQuery({
    queryKey: UNREAD_COUNTS_QUERY_KEY,
    queryFn: fetchUnreadCounts,
    staleTime: STALE_TIME_MS,
  });
  return query.data ?? NO_UNREAD_COUNTS;
}

export function useThreadRecipients(playerId) {
  return useQuery({ queryKey: ['recipients', playerId], queryFn: () => fetchRecipients(playerId) });
}

// An `address` is `{ playerId, staffId }`: the direct thread between a player's family and one staff member.

/** Opening is idempotent, so it runs as a query, which waits for the network and retries. */
export function useDirectThread(address) {
  return useQuery({
    queryKey: ['direct-thread', address],
    queryFn: () => openDirectThread(address),
    meta: MEMORY_ONLY_QUERY_META,
    gcTime: 0,
  });
}

/** Returns the parameters of the route Thread. A thread that is already on the phone opens offline. */
export function getThreadParams(address) {
  const thread = findCachedDirectThread(address);
  return thread ? { threadId: thread.id } : address;
}

/** Returns a function that shows the thread of an address. */
export function useShowDirectThread() {
  const navigation = useNavigation();
  return function showDirectThread(address) {
    navigation.navigate('Thread', getThreadParams(address));
  };
}
