import { ListRow } from '../../components/ListRow';
import { formatFullName } from '../../utils/names';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { PlayerAvatar } from '../players/PlayerAvatar';

/** A player of a tournament, with their club if it is not the account's. `children` are further lines. */
export function ParticipantRow({ player, badge, children, ...rowProps }) {
  return (
    <ListRow
      title={formatFullName(player)}
      leading={<PlayerAvatar player={player} />}
      badge={badge}
      {...rowProps}
    >
      <OrganisationLabel record={player} />
      {children}
    </ListRow>
  );
}
