import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchAllPages } from '../../services/pagination';
import { invalidateResources } from '../../services/queryClient';
import { useDetailQuery } from '../../services/useDetailQuery';
import {
  createRankingEntry,
  deleteRankingEntry,
  fetchRankingEntry,
  fetchRankingEntryPage,
  updateRankingEntry,
} from './api';

/** Queries every entry of a player, latest first. */
export function useRankingEntries(playerId, options) {
  return useQuery({
    queryKey: ['rankings', 'list', playerId],
    queryFn: () => fetchAllPages((page) => fetchRankingEntryPage({ player_id: playerId, ...page })),
    ...options,
  });
}

export function useRankingEntry(entryId) {
  return useDetailQuery('rankings', entryId, { queryFn: () => fetchRankingEntry(entryId) });
}

function useRankingMutation(mutationFn) {
  return useMutation({
    mutationFn,
    onSettled() {
      // Players carry their current ranking, and the statistics of results depend on the history.
      invalidateResources(['players', 'rankings', 'results']);
    },
  });
}

export function useCreateRankingEntry(playerId) {
  return useRankingMutation((fields) => createRankingEntry({ ...fields, player_id: playerId }));
}

export function useUpdateRankingEntry(entryId) {
  return useRankingMutation((changes) => updateRankingEntry(entryId, changes));
}

export function useDeleteRankingEntry() {
  return useRankingMutation(deleteRankingEntry);
}
