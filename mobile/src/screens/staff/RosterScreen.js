import { useTranslation } from 'react-i18next';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { Screen } from '../../components/Screen';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { AttachmentsButton } from '../../features/attachments/AttachmentsButton';
import { RosterList } from '../../features/attendance/RosterList';
import { RosterSaveBar } from '../../features/attendance/RosterSaveBar';
import { discardRosterDraft, useRosterDraft } from '../../features/attendance/useRosterDraft';
import { formatSessionTitle, formatTimeAndCourt } from '../../features/sessions/formatters';
import { useSession } from '../../features/sessions/hooks';
import { SessionActionsButton } from '../../features/sessions/SessionActionsButton';
import { useServerNow } from '../../services/serverClock';
import { formatShortDate, toCalendarDate } from '../../utils/dates';

function formatSubtitle(session, isToday) {
  const timeAndCourt = formatTimeAndCourt(session);
  return isToday ? timeAndCourt : `${formatShortDate(session.starts_at)} · ${timeAndCourt}`;
}

export function RosterScreen({ route }) {
  const { t } = useTranslation('attendance');
  const now = useServerNow();
  const isNarrowScreen = useIsNarrowScreen();
  const { sessionId } = route.params;
  const sessionQuery = useSession(sessionId);
  const session = sessionQuery.data;
  const isToday = Boolean(session) && toCalendarDate(session.starts_at) === toCalendarDate(now);
  const players = session?.players ?? [];
  const draft = useRosterDraft(sessionId, players);
  const canMark = players.length > 0 && !session.cancelled_at;
  useDiscardGuard(canMark && draft.changes.length > 0, () => discardRosterDraft(sessionId), {
    isDraftStored: true,
  });

  return (
    <Screen
      title={session ? formatSessionTitle(session) : t('roster.title')}
      subtitle={session && formatSubtitle(session, isToday)}
      isSubtitleBelow={isNarrowScreen || !isToday}
      actions={
        session && (
          <>
            <AttachmentsButton sessionId={session.id} />
            <SessionActionsButton session={session} />
          </>
        )
      }
      footer={canMark && <RosterSaveBar session={session} draft={draft} />}
    >
      <RosterList sessionQuery={sessionQuery} draft={draft} isReadOnly={!canMark} />
    </Screen>
  );
}
