import { formatCourt } from '@tamis/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { formatFullName } from '../../utils/names';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { SessionStatusBadge } from './SessionStatusBadge';

/** `player` is an entry of `session.players`. */
export function SessionDetails({ session, player, now, onMessageCoach }) {
  const { t } = useTranslation('schedule');
  const reason = player.reason && t('reason', { reason: t(`attendance:reasons.${player.reason}`) });

  return (
    <ListGroup>
      <ListRow
        title={formatFullName(player)}
        subtitle={player.is_pending ? t('pending') : reason}
        leading={<PlayerAvatar player={player} />}
        badge={
          !session.cancelled_at && <SessionStatusBadge session={session} playerId={player.id} now={now} />
        }
      />
      <CoachRow session={session} onMessage={onMessageCoach} />
    </ListGroup>
  );
}

function CoachRow({ session, onMessage }) {
  const { t } = useTranslation();
  const court = formatCourt(session.court);
  const organisationLabel = <OrganisationLabel record={session} />;

  if (!session.coach_name) {
    return (
      <ListRow title={court} leading={<IconTile icon={MapPin} />}>
        {organisationLabel}
      </ListRow>
    );
  }
  return (
    <ListRow
      title={session.coach_name}
      subtitle={`${t('roles.coach')} · ${court}`}
      leading={<Avatar name={session.coach_name} />}
      action={
        onMessage && (
          <IconButton
            icon={MessageCircle}
            variant="link"
            label={t('threads:messageCoach')}
            onPress={onMessage}
          />
        )
      }
    >
      {organisationLabel}
    </ListRow>
  );
}
