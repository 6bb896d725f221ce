import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow';
import { formatFullName } from '../../utils/names';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { PlayerAvatar } from '../players/PlayerAvatar';

/** Opens the player's screen, which has the medical documents and a way to message the family. */
export function OverviewPlayerRow({ player, subtitle, figure }) {
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<PlayerAvatar player={player} />}
      title={formatFullName(player)}
      subtitle={subtitle}
      figure={figure}
      onPress={() => navigation.navigate('Player', { playerId: player.id })}
    >
      <OrganisationLabel record={player} />
    </ListRow>
  );
}
