import { RESULT_WRITE_RULE } from '@tamis/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { usePlayerName } from '../../features/players/hooks';
import { usePlayerPermissions } from '../../features/players/usePlayerPermissions';
import { ResultList } from '../../features/results/ResultList';
import { useSeasonFilter } from '../../features/statistics/hooks';
import { SeasonFilter } from '../../features/statistics/SeasonFilter';

export function ResultsScreen({ navigation, route }) {
  const { t } = useTranslation('results');
  const { playerId } = route.params;
  const playerName = usePlayerName(playerId);
  const seasonFilter = useSeasonFilter(playerId);
  const { canCreate } = usePlayerPermissions(playerId, RESULT_WRITE_RULE);

  const addButton = canCreate && (
    <Button icon={Plus} label={t('add')} onPress={() => navigation.navigate('NewResult', { playerId })} />
  );

  return (
    <Screen title={t('title')} subtitle={playerName} footer={addButton}>
      <ResultList
        playerId={playerId}
        season={seasonFilter.season}
        header={<SeasonFilter {...seasonFilter} />}
      />
    </Screen>
  );
}
