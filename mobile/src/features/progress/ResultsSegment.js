import { ScrollView, StyleSheet } from 'react-native';
import { QueryFallback } from '../../components/QueryFallback';
import { QueryView } from '../../components/QueryView';
import { Skeleton } from '../../components/Skeleton';
import { useRefreshControl } from '../../components/useRefreshControl';
import { invalidateResources } from '../../services/queryClient';
import { spacing } from '../../theme';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { useRankingEntries } from '../rankings/hooks';
import { NoRankingCard } from '../rankings/NoRankingCard';
import { RankingCard } from '../rankings/RankingCard';
import { useResults } from '../results/hooks';
import { LatestResults } from '../results/LatestResults';
import { useStatistics } from '../statistics/hooks';
import { StatisticsCard } from '../statistics/StatisticsCard';

export function ResultsSegment({ player }) {
  const { isSpecialist } = usePlayerPermissions(player.id);
  const rankingsQuery = useRankingEntries(player.id, { enabled: !isSpecialist });
  const statisticsQuery = useStatistics(player.id);
  const resultsQuery = useResults(player.id);
  const refreshControl = useRefreshControl(refetchSegment);
  const hasData = [rankingsQuery, statisticsQuery, resultsQuery].some((query) => query.data);

  return (
    <ScrollView contentContainerStyle={styles.content} refreshControl={refreshControl}>
      {hasData ? (
        <>
          {!isSpecialist && (
            <QueryView
              isCompact
              query={rankingsQuery}
              skeleton={<Skeleton rowCount={4} />}
              empty={<NoRankingCard player={player} />}
            >
              {(entries) => <RankingCard playerId={player.id} entries={entries} />}
            </QueryView>
          )}
          <QueryView isCompact query={statisticsQuery} skeleton={<Skeleton rowCount={2} />}>
            {(statistics) => <StatisticsCard playerId={player.id} statistics={statistics} />}
          </QueryView>
          <LatestResults player={player} query={resultsQuery} />
        </>
      ) : (
        <QueryFallback query={resultsQuery} skeleton={<Skeleton hasHero />} />
      )}
    </ScrollView>
  );
}

function refetchSegment() {
  return invalidateResources(['rankings', 'results']);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
