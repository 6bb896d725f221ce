import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchAllPages, keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import { invalidateResources } from '../../services/queryClient';
import { useDetailQuery } from '../../services/useDetailQuery';
import { useIdempotentMutation } from '../../services/useIdempotentMutation';
import { createResult, deleteResult, fetchResult, fetchResultPage, updateResult } from './api';

const PAGE_SIZE = 20;

/** Queries a player's results, latest first: those of `season`, or all without it. */
export function useResults(playerId, season) {
  const filters = { player_id: playerId, season };
  return useCursorList({
    queryKey: ['results', 'list', filters],
    fetchPage: (page) => fetchResultPage({ ...filters, ...page, limit: PAGE_SIZE }),
    placeholderData: keepPreviousDataWhileOnline,
  });
}

export function useTournamentResults(tournamentId, playerId) {
  const filters = { player_id: playerId, tournament_id: tournamentId };
  return useQuery({
    queryKey: ['results', 'tournament', filters],
    queryFn: () => fetchAllPages((page) => fetchResultPage({ ...filters, ...page })),
  });
}

export function useResult(resultId) {
  return useDetailQuery('results', resultId, { queryFn: () => fetchResult(resultId) });
}

function invalidateResults() {
  invalidateResources(['results']);
}

export function useCreateResult(playerId) {
  return useIdempotentMutation({
    mutationFn: (fields) => createResult({ ...fields, player_id: playerId }),
    onSettled: invalidateResults,
  });
}

export function useUpdateResult(resultId) {
  return useMutation({
    mutationFn: (changes) => updateResult(resultId, changes),
    onSettled: invalidateResults,
  });
}

export function useDeleteResult(resultId) {
  return useMutation({ mutationFn: () => deleteResult(resultId), onSettled: invalidateResults });
}
