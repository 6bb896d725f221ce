import { useTranslation } from 'react-i18next';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { usePlayerName } from '../../features/players/hooks';
import { NoResultsState } from '../../features/results/NoResultsState';
import { useSeasonFilter, useStatistics } from '../../features/statistics/hooks';
import { SeasonFilter } from '../../features/statistics/SeasonFilter';
import { StatisticsDetails } from '../../features/statistics/StatisticsDetails';
import { invalidateResources } from '../../services/queryClient';

export function StatisticsScreen({ route }) {
  const { t } = useTranslation('statistics');
  const { playerId } = route.params;
  const playerName = usePlayerName(playerId);
  const seasonFilter = useSeasonFilter(playerId);
  const { season } = seasonFilter;
  const statisticsQuery = useStatistics(playerId, season);

  return (
    <Screen
      isScrollable
      title={t('title')}
      subtitle={playerName}
      onRefresh={() => invalidateResources(['results'])}
    >
      <SeasonFilter {...seasonFilter} />
      <QueryView
        query={statisticsQuery}
        skeleton={<Skeleton hasHero />}
        isEmpty={(statistics) => statistics.win_rate === null}
        empty={<NoResultsState playerId={playerId} />}
      >
        {(statistics) => <StatisticsDetails playerId={playerId} season={season} statistics={statistics} />}
      </QueryView>
    </Screen>
  );
}
