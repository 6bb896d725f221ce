import { MANAGER_ROLES } from '@tamis/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useAccount, useAudience } from '../../services/accountStore';
import { keepPreviousDataWhileOnline, useCursorList } from '../../services/pagination';
import { cacheRecord, invalidateResources, listCachedRecords } from '../../services/queryClient';
import { useDetailQuery } from '../../services/useDetailQuery';
import { getTodayDate } from '../../utils/dates';
import { useKnownPlayer } from '../players/hooks';
import {
  createTournament,
  deleteTournament,
  fetchClassifications,
  fetchTournament,
  fetchTournamentPage,
  updateTournament,
} from './api';

const PAGE_SIZE = 20;

/** Refetches the tournaments and every record that shows one. */
export function invalidateTournaments() {
  return invalidateResources(['callups', 'programme', 'results', 'tournaments']);
}

// Today's date stays out of the query keys, so that yesterday's cache still opens offline.
function getPeriodParams(period) {
  return period === 'started' ? { to: getTodayDate(), order: 'desc' } : { from: getTodayDate() };
}

/**
 * Queries the catalogue. `period` is `upcoming` (not over, earliest first) or `started` (latest first).
 * `filters` are parameters of `GET /tournaments`; the empty ones are left out.
 */
export function useTournaments(period, filters) {
  const params = Object.fromEntries(Object.entries(filters).filter(([, value]) => value));
  return useCursorList({
    queryKey: ['tournaments', 'list', period, params],
    fetchPage: (page) =>
      fetchTournamentPage({ ...getPeriodParams(period), ...params, ...page, limit: PAGE_SIZE }),
    placeholderData: keepPreviousDataWhileOnline,
  });
}

/** Queries the `categories` and `levels` that occur in the catalogue. */
export function useClassifications() {
  return useQuery({ queryKey: ['tournaments', 'classifications'], queryFn: fetchClassifications });
}

function findEmbeddedTournament(tournamentId) {
  const records = [...listCachedRecords(['callups']), ...listCachedRecords(['programme'])];
  return records.find((record) => record.tournament.id === tournamentId)?.tournament;
}

export function useTournament(tournamentId) {
  return useDetailQuery('tournaments', tournamentId, {
    queryFn: () => fetchTournament(tournamentId),
    placeholderData: () => findEmbeddedTournament(tournamentId),
  });
}

/** `useKnownPlayer`, which falls back on the account's own child, whose name is always on the phone. */
export function useTournamentPlayer(playerId) {
  const { players: children } = useAccount();
  const { player, playerQuery } = useKnownPlayer(playerId);
  return { player: player ?? children.find((child) => child.id === playerId), playerQuery };
}

export function useCanManageCatalogue() {
  const { role } = useAccount();
  return useAudience() === 'staff' && MANAGER_ROLES.includes(role);
}

function useTournamentMutation(mutationFn) {
  return useMutation({
    mutationFn,
    onSuccess(tournament) {
      if (tournament) cacheRecord('tournaments', tournament);
    },
    onSettled() {
      invalidateTournaments();
    },
  });
}

export function useCreateTournament() {
  return useTournamentMutation(createTournament);
}

export function useUpdateTournament(tournamentId) {
  return useTournamentMutation((changes) => updateTournament(tournamentId, changes));
}

export function useDeleteTournament(tournamentId) {
  return useTournamentMutation(() => deleteTournament(tournamentId));
}
