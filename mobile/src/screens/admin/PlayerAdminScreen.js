import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PERSON_HEADER_AVATAR_SIZE, PersonHeader } from '../../components/PersonHeader';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { GuardiansSection } from '../../features/accounts/GuardiansSection';
import { EditPlayerButton } from '../../features/players/EditPlayerButton';
import { usePlayer } from '../../features/players/hooks';
import { PlayerAdminDetails } from '../../features/players/PlayerAdminDetails';
import { PlayerAvatar } from '../../features/players/PlayerAvatar';
import { invalidateResources } from '../../services/queryClient';
import { formatAge } from '../../utils/dates';
import { formatFullName } from '../../utils/names';

export function PlayerAdminScreen({ navigation, route }) {
  const { t } = useTranslation('playerAdmin');
  const playerQuery = usePlayer(route.params.playerId);
  const player = playerQuery.data;

  if (!player) {
    return (
      <Screen isScrollable title={t('title')}>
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
      title={t('title')}
      actions={<EditPlayerButton player={player} />}
      footer={inviteButton}
      onRefresh={() => invalidateResources(['accounts', 'players'])}
    >
      <PersonHeader
        avatar={<PlayerAvatar player={player} size={PERSON_HEADER_AVATAR_SIZE} />}
        name={formatFullName(player)}
        subtitle={formatAge(player.birth_date)}
      />
      <PlayerAdminDetails player={player} />
      <GuardiansSection player={player} />
    </Screen>
  );
}
