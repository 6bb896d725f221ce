import { useNavigation } from '@react-navigation/native';
import { COACHING_ROLES, hasSessionEnded } from '@tamis/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { DateBlock } from '../../components/DateBlock';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { useAccount } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';
import { AttendanceBadge } from '../attendance/AttendanceBadge';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { CancelledBadge } from '../sessions/CancelledBadge';
import { formatSessionTitle, formatTimeAndCourt } from '../sessions/formatters';
import { NEXT_SESSION_COUNT, useNextSessions } from '../sessions/hooks';

export function PlayerNextSessions({ playerId }) {
  const { t } = useTranslation('players');
  const now = useServerNow();
  const sessionsQuery = useNextSessions(playerId);
  // Offline, the cached list can be days old and hold sessions that have ended.
  const sessions = sessionsQuery.data?.filter((session) => !hasSessionEnded(session, now));

  return (
    <>
      <SectionHeader title={t('nextSessions')} />
      <QueryView isCompact query={sessionsQuery} skeleton={<Skeleton rowCount={NEXT_SESSION_COUNT} />}>
        {() => (
          <ListGroup>
            {sessions.map((session) => (
              <NextSessionRow key={session.id} session={session} playerId={playerId} />
            ))}
            {sessions.length === 0 && (
              <ListRow
                leading={<IconTile icon={CalendarDays} tone="neutral" />}
                title={t('noNextSessions')}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}

function renderBadge(session, playerId) {
  if (session.cancelled_at) {
    return <CancelledBadge />;
  }
  const entry = session.players.find((player) => player.id === playerId && player.status !== 'expected');
  return entry && <AttendanceBadge status={entry.status} isPending={entry.is_pending} />;
}

export function NextSessionRow({ session, playerId }) {
  const navigation = useNavigation();
  const account = useAccount();
  const badge = renderBadge(session, playerId);
  const canOpenRoster = COACHING_ROLES.includes(account.role) && session.org_id === account.org_id;
  const openRoster = () => navigation.navigate('Roster', { sessionId: session.id });

  return (
    <ListRow
      leading={<DateBlock date={session.starts_at} />}
      title={formatSessionTitle(session)}
      subtitle={formatTimeAndCourt(session)}
      badge={badge}
      onPress={canOpenRoster ? openRoster : undefined}
    >
      <OrganisationLabel record={session} />
    </ListRow>
  );
}
