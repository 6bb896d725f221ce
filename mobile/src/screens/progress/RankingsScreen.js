import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { usePlayerName } from '../../features/players/hooks';
import { usePlayerPermissions } from '../../features/players/usePlayerPermissions';
import { RankingHistory } from '../../features/rankings/RankingHistory';

export function RankingsScreen({ navigation, route }) {
  const { t } = useTranslation('rankings');
  const { playerId } = route.params;
  const playerName = usePlayerName(playerId);
  const { canCreate } = usePlayerPermissions(playerId);

  const addButton = canCreate && (
    <Button icon={Plus} label={t('add')} onPress={() => navigation.navigate('NewRanking', { playerId })} />
  );

  return (
    <Screen title={t('history.title')} subtitle={playerName} footer={addButton}>
      <RankingHistory playerId={playerId} />
    </Screen>
  );
}
