import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { GuardiansSection } from '../../features/accounts/GuardiansSection';
import { ErasureRow } from '../../features/erasure/ErasureRow';
import { EditPlayerButton } from '../../features/players/EditPlayerButton';
import { usePlayer } from '../../features/players/hooks';
import { PlayerAdminDetails } from '../../features/players/PlayerAdminDetails';
import { PlayerIdentity } from '../../features/players/PlayerIdentity';
import { SharesSection } from '../../features/shares/SharesSection';
import { findCachedRecord, invalidateResources } from '../../services/queryClient';

export function PlayerAdminScreen({ navigation, route }) {
  const { t } = useTranslation('playerAdmin');
  const { playerId } = route.params;
  const playerQuery = usePlayer(playerId, { placeholderData: () => findCachedRecord('players', playerId) });
  const player = playerQuery.data;

  if (!player) {
    return (
      <Screen isScrollable title={t('players:player')}>
        <QueryFallback query={playerQuery} />
      </Screen>
    );
  }

  const inviteButton = (
    <Button
      icon={UserRoundPlus}
      label={t('inviteGuardian')}
      onPress={() => navigation.navigate('NewAccount', { players: [player] })}
    />
  );

  return (
    <Screen
      isScrollable
      title={t('players:player')}
      actions={<EditPlayerButton player={player} />}
      footer={inviteButton}
      onRefresh={() => invalidateResources(['accounts', 'players', 'shares'])}
    >
      <PlayerIdentity player={player} />
      <PlayerAdminDetails player={player} />
      <GuardiansSection player={player} />
      <SharesSection player={player} />
      <ErasureRow kind="player" onPress={() => navigation.navigate('ErasePlayer', { playerId })} />
    </Screen>
  );
}
