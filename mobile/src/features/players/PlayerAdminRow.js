import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../services/accountStore';
import { formatFullName } from '../../utils/names';
import { formatPlayerSubtitle } from './formatters';
import { PlayerAvatar } from './PlayerAvatar';

export function PlayerAdminRow({ player }) {
  const { t } = useTranslation('playerAdmin');
  const navigation = useNavigation();
  const account = useAccount();
  const badge = player.has_family === false && <Badge tone="warning" label={t('noFamily')} />;

  return (
    <ListRow
      leading={<PlayerAvatar player={player} />}
      title={formatFullName(player)}
      subtitle={formatPlayerSubtitle(player, account)}
      badge={badge}
      onPress={() => navigation.navigate('PlayerAdmin', { playerId: player.id })}
    />
  );
}
