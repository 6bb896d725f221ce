import { useMutation, useQuery } from '@tanstack/react-query';
import { invalidateResources } from '../../services/queryClient';
import { fetchAssignmentCounts, handOverAssignments } from './api';

function listAssignments({ series_count, session_count, player_count }) {
  return [
    { kind: 'series', count: series_count },
    { kind: 'sessions', count: session_count },
    { kind: 'players', count: player_count },
  ].filter(({ count }) => count > 0);
}

/** Queries `{ kind, count }` for each kind of assignment that the account has. */
export function useAssignments(accountId) {
  return useQuery({
    queryKey: ['assignments', accountId],
    queryFn: () => fetchAssignmentCounts(accountId),
    select: listAssignments,
  });
}

export function useHandOverAssignments(accountId) {
  return useMutation({
    mutationFn: (coachId) => handOverAssignments(accountId, coachId),
    onSuccess: () => {
      invalidateResources(['assignments', 'players', 'session-series', 'sessions']);
    },
  });
}
