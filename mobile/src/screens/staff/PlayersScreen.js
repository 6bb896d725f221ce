import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AccountButton } from '../../features/me/AccountButton';
import { BellButton } from '../../features/notifications/BellButton';
import { PlayerList } from '../../features/players/PlayerList';

export function PlayersScreen({ navigation }) {
  const { t } = useTranslation('tabs');
  const actions = (
    <>
      <BellButton />
      <AccountButton />
    </>
  );

  return (
    <Screen title={t('players')} actions={actions}>
      <PlayerList onSelect={(player) => navigation.navigate('Player', { playerId: player.id })} />
    </Screen>
  );
}
