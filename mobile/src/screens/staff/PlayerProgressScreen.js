import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { usePlayer } from '../../features/players/hooks';
import { usePlayerPermissions } from '../../features/players/usePlayerPermissions';
import { PlayerProgress } from '../../features/progress/PlayerProgress';
import { useProgressSegments } from '../../features/progress/segments';
import { formatFullName } from '../../utils/names';

/** The route param `segment` names the segment that is shown. */
export function PlayerProgressScreen({ navigation, route }) {
  const { t } = useTranslation('tabs');
  const { playerId, segment: segmentName } = route.params;
  const playerQuery = usePlayer(playerId);
  const player = playerQuery.data;
  const { isCoach } = usePlayerPermissions(playerId);
  const { CoachActions } = useProgressSegments(playerId, segmentName).segment;

  return (
    <Screen
      isNetworkRequired
      isScrollable={!player}
      title={t('progress')}
      subtitle={player && formatFullName(player)}
      footer={isCoach && CoachActions && <CoachActions player={player} />}
    >
      {player ? (
        <PlayerProgress
          key={player.id}
          player={player}
          segmentName={segmentName}
          onSegmentChange={(segment) => navigation.setParams({ segment })}
        />
      ) : (
        <QueryFallback query={playerQuery} />
      )}
    </Screen>
  );
}
