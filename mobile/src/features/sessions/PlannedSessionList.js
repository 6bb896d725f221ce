import { useNavigation } from '@react-navigation/native';
import { canRescheduleSession } from '@tamis/domain';
import { useState } from 'react';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { useAccount } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';
import { formatCourtAndCoach } from './formatters';
import { SessionActionSheet } from './SessionActionSheet';
import { renderSessionBadge } from './sessionBadge';

/** A QueryList of sessions. A row opens the session's actions, or its roster for those who have none. */
export function PlannedSessionList({ getRowTitle, renderLeading, ...listProps }) {
  const navigation = useNavigation();
  const account = useAccount();
  const now = useServerNow();
  const [selectedSession, setSelectedSession] = useState(null);

  function openSession(session) {
    if (canRescheduleSession(account, session)) setSelectedSession(session);
    else navigation.navigate('Roster', { sessionId: session.id });
  }

  function renderSession({ item: session }) {
    const badge = renderSessionBadge(session, now);
    return (
      <ListRow
        title={getRowTitle(session)}
        subtitle={formatCourtAndCoach(session)}
        leading={renderLeading(session)}
        badge={badge}
        onPress={() => openSession(session)}
      />
    );
  }

  return (
    <>
      <QueryList renderItem={renderSession} {...listProps} />
      {selectedSession && (
        <SessionActionSheet session={selectedSession} onClose={() => setSelectedSession(null)} />
      )}
    </>
  );
}
