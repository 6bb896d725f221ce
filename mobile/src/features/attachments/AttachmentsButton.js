import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { usePendingUploads } from '../files/hooks';
import { useAttachments } from './hooks';
import { ATTACHMENT_UPLOAD_TYPE } from './uploadHandler';

/** Opens a session's files, and counts them, unsent ones included. */
export function AttachmentsButton({ sessionId }) {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const filters = { session_id: sessionId };
  const attachments = useAttachments(filters).data ?? [];
  const fileCount = attachments.length + usePendingUploads(ATTACHMENT_UPLOAD_TYPE, filters).length;

  return (
    <IconButton
      icon={Paperclip}
      label={t('button', { count: fileCount })}
      badgeCount={fileCount}
      badgeColorName="primary"
      onPress={() => navigation.navigate('SessionAttachments', { sessionId })}
    />
  );
}
