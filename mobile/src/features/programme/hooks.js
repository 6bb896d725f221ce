import { ACTIVE_PROGRAMME_STATUSES, hasTournamentEnded, mergeProgrammeEntries } from '@tamis/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { listRecords } from '../../services/cachedRecords';
import { fetchAllPages, useCursorList } from '../../services/pagination';
import { invalidateResources, queryClient, replaceCachedRecords } from '../../services/queryClient';
import { getTodayDate, toCalendarDate } from '../../utils/dates';
import { addEntries, deleteEntry, fetchEntryPage, updateEntryStatus } from './api';

function fetchEntries(filters) {
  return fetchAllPages((page) => fetchEntryPage({ ...filters, ...page }));
}

/** Queries a player's entries from today on, one per tournament, earliest first. */
export function useUpcomingEntries(playerId) {
  return useQuery({
    queryKey: ['programme', 'player', playerId, 'upcoming'],
    queryFn: () => fetchEntries({ player_id: playerId, from: getTodayDate() }),
    select: mergeProgrammeEntries,
    enabled: Boolean(playerId),
  });
}

/** Queries a player's entries in tournaments that have started, latest first. */
export function useStartedEntries(playerId) {
  return useCursorList({
    queryKey: ['programme', 'player', playerId, 'started'],
    fetchPage: (page) => fetchEntryPage({ player_id: playerId, to: getTodayDate(), order: 'desc', ...page }),
  });
}

/** Returns the entries that belong on the player's schedule. Like a session, a cancelled tournament stays. */
export function useScheduledEntries(playerId, now) {
  const { data: entries = [] } = useUpcomingEntries(playerId);
  return entries.filter(
    ({ status, tournament }) =>
      ACTIVE_PROGRAMME_STATUSES.includes(status) && !hasTournamentEnded(tournament, toCalendarDate(now)),
  );
}

export function useTournamentEntries(tournamentId) {
  return useQuery({
    queryKey: ['programme', 'tournament', tournamentId],
    queryFn: () => fetchEntries({ tournament_id: tournamentId }),
  });
}

/** Queries one player's entries in `tournament`. It starts from the player's cached programme. */
export function usePlayerEntries(tournament, playerId) {
  function findCachedEntries() {
    const period = hasTournamentEnded(tournament, getTodayDate()) ? 'started' : 'upcoming';
    const queryData = queryClient.getQueryData(['programme', 'player', playerId, period]);
    return queryData && listRecords(queryData).filter((entry) => entry.tournament_id === tournament.id);
  }

  return useQuery({
    queryKey: ['programme', 'tournament', tournament.id, playerId],
    queryFn: () => fetchEntries({ tournament_id: tournament.id, player_id: playerId }),
    placeholderData: findCachedEntries,
  });
}

function invalidateProgrammes() {
  // A call-up lists the entries that overlap its tournament.
  invalidateResources(['callups', 'programme']);
}

export function useAddEntries() {
  return useMutation({ mutationFn: addEntries, onSettled: invalidateProgrammes });
}

export function useSetEntryStatus(entryId) {
  return useMutation({
    mutationFn: (status) => updateEntryStatus(entryId, status),
    onSuccess: (entry) => replaceCachedRecords('programme', [entry]),
    onSettled: invalidateProgrammes,
  });
}

export function useDeleteEntry(entryId) {
  return useMutation({ mutationFn: () => deleteEntry(entryId), onSettled: invalidateProgrammes });
}
