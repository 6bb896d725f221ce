import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../../services/accountStore';
import { listRecords } from '../../services/cachedRecords';
import { fetchAllPages, useCursorList } from '../../services/pagination';
import { invalidateResources, queryClient, replaceCachedRecords } from '../../services/queryClient';
import {
  answerCallUp,
  fetchCallUpPage,
  fetchSummaryPage,
  issueCallUps,
  updateCallUps,
  withdrawCallUps,
} from './api';

const PAGE_SIZE = 20;

function fetchCallUps(filters) {
  return fetchAllPages((page) => fetchCallUpPage({ ...filters, ...page }));
}

/** Queries a player's call-ups, latest deadline first, so the open ones lead. */
export function usePlayerCallUps(playerId) {
  return useCursorList({
    queryKey: ['callups', 'player', playerId],
    fetchPage: (page) => fetchCallUpPage({ player_id: playerId, ...page, limit: PAGE_SIZE }),
  });
}

/** Queries the call-ups of one player for a tournament. It starts from the cached list of either. */
export function useTournamentCallUps(tournamentId, playerId) {
  function findCachedCallUps() {
    const queryData =
      queryClient.getQueryData(['callups', 'issued', tournamentId]) ??
      queryClient.getQueryData(['callups', 'player', playerId]);
    const isMatch = (callUp) => callUp.tournament_id === tournamentId && callUp.player_id === playerId;
    return queryData && listRecords(queryData).filter(isMatch);
  }

  return useQuery({
    queryKey: ['callups', 'tournament', tournamentId, playerId],
    queryFn: () => fetchCallUps({ tournament_id: tournamentId, player_id: playerId }),
    placeholderData: findCachedCallUps,
  });
}

/** Queries the call-ups that the account's organisation has issued for a tournament. */
export function useIssuedCallUps(tournamentId) {
  const { org_id } = useAccount();
  return useQuery({
    queryKey: ['callups', 'issued', tournamentId],
    queryFn: () => fetchCallUps({ tournament_id: tournamentId }),
    // A coach also reads what other organisations send to their own child.
    select: (callUps) => callUps.filter((callUp) => callUp.org_id === org_id),
    enabled: Boolean(tournamentId),
  });
}

export function useCallUpSummaries() {
  return useCursorList({
    queryKey: ['callups', 'summaries'],
    fetchPage: (page) => fetchSummaryPage({ ...page, limit: PAGE_SIZE }),
  });
}

// After a refusal too, since it means that the call-up changed or expired.
function invalidateCallUps() {
  invalidateResources(['callups', 'programme']);
}

export function useIssueCallUps() {
  return useMutation({ mutationFn: issueCallUps, onSettled: invalidateCallUps });
}

export function useUpdateCallUps(callUpIds) {
  return useMutation({
    mutationFn: (changes) => updateCallUps(callUpIds, changes),
    onSuccess: (callUps) => replaceCachedRecords('callups', callUps),
    onSettled: invalidateCallUps,
  });
}

export function useWithdrawCallUps() {
  return useMutation({ mutationFn: withdrawCallUps, onSettled: invalidateCallUps });
}

export function useAnswerCallUp(callUpId) {
  return useMutation({
    mutationFn: (status) => answerCallUp(callUpId, status),
    onSuccess: (callUp) => replaceCachedRecords('callups', [callUp]),
    onSettled: invalidateCallUps,
  });
}
