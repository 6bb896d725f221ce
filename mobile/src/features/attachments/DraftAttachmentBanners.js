import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { isAccessLost } from '../../services/ApiError';
import { updateUpload } from '../../services/uploadQueue';
import { usePendingUploads } from '../files/hooks';
import { formatDatedSessionTitle } from '../sessions/formatters';
import { useSession } from '../sessions/hooks';
import { ATTACHMENT_UPLOAD_TYPE } from './uploadHandler';

/** Leads back to each photo or video that was taken for a session and not sent. */
export function DraftAttachmentBanners() {
  const isFocused = useIsFocused();
  const drafts = usePendingUploads(ATTACHMENT_UPLOAD_TYPE).filter((upload) => upload.isDraft);

  // Under the draft's own form, a screen reader would announce the banner.
  if (!isFocused) return null;
  return drafts.map((upload) => <DraftAttachmentBanner key={upload.id} upload={upload} />);
}

function DraftAttachmentBanner({ upload }) {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const sessionId = upload.payload.session_id;
  const { data: session, error } = useSession(sessionId);

  // Without its session, the draft becomes a failed upload, of which the user can save a copy.
  useEffect(() => {
    if (isAccessLost(error)) updateUpload(upload.id, { isDraft: false, errorCode: error.code });
  }, [error, upload.id]);

  if (!session) return null;
  return (
    <Banner
      tone="warning"
      message={t(`draft.${upload.file.kind}`, { session: formatDatedSessionTitle(session) })}
      actionLabel={t('draft.action')}
      onAction={() => navigation.navigate('SessionAttachments', { sessionId })}
    />
  );
}
