import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatFullName } from '../../utils/names';
import { GroupRow } from '../groups/GroupRow';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { NextSessionRow } from '../players/PlayerNextSessions';

const SESSION_COUNT = 2;

/** `player` is an entry of `listFollowedPlayers`. */
export function FollowedPlayerCard({ player, onPress }) {
  const { t } = useTranslation('groups');

  return (
    <ListGroup>
      <ListRow
        leading={<PlayerAvatar player={player} />}
        title={formatFullName(player)}
        titleVariant="heading"
        subtitle={t('home.openPlayer')}
        onPress={onPress}
      />
      {player.groups.map((group) => (
        <GroupRow key={group.id} group={group} />
      ))}
      {player.sessions?.slice(0, SESSION_COUNT).map((session) => (
        <NextSessionRow key={session.id} session={session} playerId={player.id} />
      ))}
      {player.sessions?.length === 0 && (
        <ListRow
          leading={<IconTile icon={CalendarDays} tone="neutral" />}
          title={t('home.noSessions')}
          titleTone="secondary"
        />
      )}
    </ListGroup>
  );
}
