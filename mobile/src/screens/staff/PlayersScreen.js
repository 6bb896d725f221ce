import { COACHING_ROLES } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { AccountButton } from '../../features/me/AccountButton';
import { BellButton } from '../../features/notifications/BellButton';
import { PlayerList } from '../../features/players/PlayerList';
import { WorklistShortcut } from '../../features/reviews/WorklistShortcut';
import { useAccount } from '../../services/accountStore';

export function PlayersScreen({ navigation }) {
  const { t } = useTranslation('tabs');
  const isCoaching = COACHING_ROLES.includes(useAccount().role);
  const actions = (
    <>
      <BellButton />
      <AccountButton />
    </>
  );

  return (
    <Screen title={t('players')} actions={actions}>
      <PlayerList
        header={isCoaching ? <WorklistShortcut /> : undefined}
        onSelect={(player) => navigation.navigate('Player', { playerId: player.id })}
      />
    </Screen>
  );
}
