import { COACHING_ROLES } from '@tamis/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { UnavailableState } from '../../components/UnavailableState';
import { AddAttachmentButton } from '../../features/attachments/AddAttachmentButton';
import { AttachmentList } from '../../features/attachments/AttachmentList';
import { useAttachments } from '../../features/attachments/hooks';
import { ATTACHMENT_UPLOAD_TYPE } from '../../features/attachments/uploadHandler';
import { usePendingUploads } from '../../features/files/hooks';
import { formatDatedSessionTitle } from '../../features/sessions/formatters';
import { useSession } from '../../features/sessions/hooks';
import { useAccount } from '../../services/accountStore';
import { isAccessLost } from '../../services/ApiError';
import { getQueuedFile } from '../../services/uploadDrafts';

/** With the route param `playerId`, the screen shows what that player's family sees. */
export function SessionAttachmentsScreen({ navigation, route }) {
  const { t } = useTranslation('attachments');
  const { sessionId, playerId } = route.params;
  const account = useAccount();
  const { data: session, error } = useSession(sessionId);
  const uploads = usePendingUploads(ATTACHMENT_UPLOAD_TYPE, { session_id: sessionId });
  const filters = { session_id: sessionId, player_id: playerId };
  const { data: attachments } = useAttachments(filters);
  // Once a player leaves the roster, their family and specialists lose the session but keep their groups' files.
  const isUnavailable = isAccessLost(error) && attachments?.length === 0;
  const isCoachView = !playerId && COACHING_ROLES.includes(account.role);
  const canAttach = isCoachView && session?.org_id === account.org_id;
  const deletedProps = {
    icon: CalendarOff,
    title: t('attendance:roster.deletedTitle'),
    message: t('empty.sessionDeleted'),
  };

  function resumeDraft(upload) {
    navigation.navigate('NewAttachments', { session, files: [getQueuedFile(upload)], isResumed: true });
  }

  return (
    <Screen
      title={t('title')}
      subtitle={session && formatDatedSessionTitle(session)}
      footer={canAttach && <AddAttachmentButton session={session} />}
    >
      {isUnavailable ? (
        <UnavailableState {...(isCoachView && deletedProps)} />
      ) : (
        <AttachmentList
          filters={filters}
          uploads={playerId ? [] : uploads}
          emptyMessage={canAttach ? t('empty.authorMessage') : t('empty.readerMessage')}
          onResume={session && resumeDraft}
        />
      )}
    </Screen>
  );
}
