import { useNavigation } from '@react-navigation/native';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { QueryFallback } from '../../components/QueryFallback';
import { Sheet } from '../../components/Sheet';
import { UnavailableState } from '../../components/UnavailableState';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useAccount } from '../../services/accountStore';
import { useServerNow } from '../../services/serverClock';
import { toCalendarDate } from '../../utils/dates';
import { AbsenceSection } from '../absences/AbsenceSection';
import { CancellationMessage } from '../announcements/CancellationMessage';
import { AttachmentSummary } from '../attachments/AttachmentSummary';
import { formatSessionSlot, formatSessionTitle } from '../sessions/formatters';
import { useSession } from '../sessions/hooks';
import { useShowDirectThread } from '../threads/hooks';
import { SessionDetails } from './SessionDetails';
import { findSessionPlayer } from './sessionLists';

// The reason chips must be disabled as soon as the server would refuse a report.
const CLOCK_INTERVAL_MS = 1_000;

/** One child's view of a session. It fetches `sessionId` unless the caller has it as `loadedSession`. */
export function SessionSheet({ sessionId, loadedSession, playerId, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const showDirectThread = useShowDirectThread();
  const now = useServerNow(CLOCK_INTERVAL_MS);
  // More rows would push the reason chips off the screen.
  const maxFileRowCount = useIsNarrowScreen() ? 1 : 2;
  const sessionQuery = useSession(loadedSession ? null : sessionId);
  const session = loadedSession ?? sessionQuery.data;
  const player = session && findSessionPlayer(session, playerId);

  if (!player) {
    return (
      <Sheet isOpen title={t('session.untitled')} onClose={onClose}>
        <SessionFallback query={sessionQuery} />
      </Sheet>
    );
  }

  const canMessageCoach = session.coach_id !== null && session.coach_id !== account.id;
  const messageCoach = canMessageCoach && (() => showDirectThread({ playerId, staffId: session.coach_id }));

  function openRangeForm() {
    navigation.navigate('AbsenceRange', { startDate: toCalendarDate(session.starts_at) });
  }

  return (
    <Sheet isOpen title={formatSessionTitle(session)} subtitle={formatSessionSlot(session)} onClose={onClose}>
      <SessionDetails session={session} player={player} now={now} onMessageCoach={messageCoach} />
      <CancellationMessage
        session={session}
        now={now}
        onOpen={(announcementId) => navigation.navigate('Announcement', { announcementId })}
      />
      <AttachmentSummary
        filters={{ session_id: sessionId, player_id: playerId }}
        maxRowCount={maxFileRowCount}
        onOpen={(attachment) => navigation.navigate('Attachment', { attachment })}
        onOpenAll={() => navigation.navigate('SessionAttachments', { sessionId, playerId })}
      />
      <AbsenceSection
        session={session}
        player={player}
        now={now}
        onMessageCoach={messageCoach}
        onOpenRangeForm={openRangeForm}
        onDone={onClose}
      />
    </Sheet>
  );
}

function SessionFallback({ query }) {
  const { t } = useTranslation('schedule');
  const unavailableProps = { icon: CalendarOff, title: t('removed.title'), message: t('removed.message') };

  // A session that the child has left still loads when the account sees it through a sibling or as staff.
  if (query.data) return <UnavailableState {...unavailableProps} />;
  return <QueryFallback query={query} unavailableProps={unavailableProps} />;
}
