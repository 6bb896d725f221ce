import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { keepPreviousDataWhileOnline } from '../../services/pagination';
import { fetchStatistics } from './api';

/** Queries a player's statistics: those of `season`, or of all results without it. */
export function useStatistics(playerId, season) {
  const filters = { player_id: playerId, season };
  return useQuery({
    queryKey: ['results', 'statistics', filters],
    queryFn: () => fetchStatistics(filters),
    placeholderData: keepPreviousDataWhileOnline,
  });
}

/**
 * Returns the props of a SeasonFilter. `season` is undefined for all results, which is also the fallback
 * when the chosen season loses its last result.
 */
export function useSeasonFilter(playerId) {
  const { data: statistics } = useStatistics(playerId);
  const [chosenSeason, setChosenSeason] = useState();
  const seasons = statistics?.seasons.map(({ season }) => season) ?? [];
  return { seasons, season: seasons.find((season) => season === chosenSeason), onChange: setChosenSeason };
}
