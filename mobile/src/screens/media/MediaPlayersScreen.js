import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { PlayerList } from '../../features/players/PlayerList';

export function MediaPlayersScreen({ navigation }) {
  const { t } = useTranslation('media');

  return (
    <Screen title={t('choosePlayer')} subtitle={t('title')}>
      <PlayerList onSelect={(player) => navigation.navigate('PlayerMedia', { playerId: player.id })} />
    </Screen>
  );
}
