import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { GuardiansSection } from '../../features/accounts/GuardiansSection';
import { ErasureRow } from '../../features/erasure/ErasureRow';
import { ArchivePlayerRow, RestorePlayerButton } from '../../features/players/ArchiveActions';
import { usePlayer } from '../../features/players/hooks';
import { PlayerAdminDetails } from '../../features/players/PlayerAdminDetails';
import { PlayerClasses } from '../../features/players/PlayerClasses';
import { PlayerIdentity } from '../../features/players/PlayerIdentity';
import { SharesSection } from '../../features/shares/SharesSection';
import { findCachedRecord, invalidateResources } from '../../services/queryClient';
import { formatDate } from '../../utils/dates';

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

  const editButton = (
    <IconButton
      icon={Pencil}
      label={t('edit.title')}
      onPress={() => navigation.navigate('EditPlayer', { playerId })}
    />
  );
  const inviteButton = (
    <Button
      icon={UserRoundPlus}
      label={t('inviteGuardian')}
      onPress={() => navigation.navigate('NewAccount', { players: [player] })}
    />
  );

  return (
    <Screen
      isNetworkRequired
      isScrollable
      title={t('players:player')}
      actions={editButton}
      footer={player.archived_at ? <RestorePlayerButton player={player} /> : inviteButton}
      onRefresh={() => invalidateResources(['accounts', 'players', 'shares'])}
    >
      <PlayerIdentity player={player} />
      {player.archived_at && (
        <Banner icon={Archive} message={t('archive.banner', { date: formatDate(player.archived_at) })} />
      )}
      <PlayerAdminDetails player={player} />
      <GuardiansSection player={player} />
      <PlayerClasses player={player} />
      <SharesSection player={player} />
      <SectionHeader title={t('common:management')} />
      <ListGroup>
        {!player.archived_at && <ArchivePlayerRow player={player} />}
        <ErasureRow kind="player" onPress={() => navigation.navigate('ErasePlayer', { playerId })} />
      </ListGroup>
    </Screen>
  );
}
