import { useMutation, useQuery } from '@tanstack/react-query';
import { keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import {
  cacheRecord,
  findCachedRecord,
  invalidateQueries,
  invalidateResources,
} from '../../services/queryClient';
import { formatFullName } from '../../utils/names';
import {
  archivePlayer,
  createPlayer,
  fetchPlayer,
  fetchPlayerPage,
  restorePlayer,
  updatePlayer,
} from './api';

/**
 * Queries players page by page, with the parameters of `GET /players`. A blank `search` is left out, and
 * the previous results stay on screen while new ones load.
 */
export function usePlayers({ search, ...otherFilters } = {}, options) {
  const filters = { ...otherFilters, search: search?.trim() || undefined };
  return useCursorList({
    queryKey: ['players', 'list', filters],
    fetchPage: (page) => fetchPlayerPage({ ...filters, ...page }),
    placeholderData: keepPreviousDataWhileOnline,
    ...options,
  });
}

export function usePlayer(playerId, options) {
  return useQuery({
    queryKey: ['players', 'detail', playerId],
    queryFn: () => fetchPlayer(playerId),
    enabled: Boolean(playerId),
    ...options,
  });
}

/**
 * Returns `playerQuery` and the fullest cached `player`. A list's record has no `relations`, `classes` or
 * `guardians`, but it shows at once and offline.
 */
export function useKnownPlayer(playerId) {
  const playerQuery = usePlayer(playerId);
  const isRefused = playerQuery.isError && !playerQuery.error.isTransient;
  const player = playerQuery.data ?? (isRefused ? undefined : findCachedRecord('players', playerId));
  return { player, playerQuery };
}

export function usePlayerName(playerId) {
  const { player } = useKnownPlayer(playerId);
  return player && formatFullName(player);
}

export function handlePlayerSaved(player) {
  cacheRecord('players', player);
  // Accounts, groups, sessions and classes carry the names and photos of their players.
  invalidateResources(['accounts', 'groups', 'me', 'players', 'session-series', 'sessions', 'setup']);
}

export function useCreatePlayer() {
  return useMutation({ mutationFn: createPlayer, onSuccess: handlePlayerSaved });
}

export function useUpdatePlayer(playerId) {
  return useMutation({
    mutationFn: (changes) => updatePlayer(playerId, changes),
    onSuccess: handlePlayerSaved,
  });
}

export function useSetPlayerArchived(playerId) {
  return useMutation({
    mutationFn: (isArchived) => (isArchived ? archivePlayer(playerId) : restorePlayer(playerId)),
    onSuccess: (player) => {
      cacheRecord('players', player);
      // The player joins or leaves nearly every list.
      invalidateQueries();
    },
  });
}
