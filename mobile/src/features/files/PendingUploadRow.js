import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { showErrorToast } from '../../components/toast';
import { cancelUpload, retryUpload } from '../../services/uploadQueue';
import { spacing } from '../../theme';
import { FileThumbnail } from './FileThumbnail';
import { UploadStatus } from './UploadStatus';

/** Failures that lie in the file itself, which a retry cannot change. */
const PERMANENT_ERROR_CODES = [
  'FILE_DAMAGED',
  'FILE_KIND_NOT_ALLOWED',
  'FILE_MISSING',
  'FILE_TOO_LARGE',
  'FILE_TOO_LONG',
  'FILE_TYPE_UNSUPPORTED',
  'IMAGE_RESOLUTION_TOO_HIGH',
  'UPLOAD_INTERRUPTED',
];

/**
 * A row for an entry of `usePendingUploads`, with its progress or failure, Cancel and Retry. `onOpenForm` lets
 * the user finish a draft, or correct a failed upload before retrying it.
 */
export function PendingUploadRow({ upload, title, onOpenForm }) {
  const { t } = useTranslation('files');
  const { dialogs, sharing } = useAdapters();
  const { file, errorCode, isConfidential } = upload;
  const name = title ?? file.file_name ?? t('upload.confidentialName');
  const hasFailedPermanently = PERMANENT_ERROR_CODES.includes(errorCode);
  const canRetry = Boolean(errorCode) && !hasFailedPermanently;
  const canSaveCopy =
    Boolean(errorCode && file.isOnlyCopy) && errorCode !== 'FILE_MISSING' && !isConfidential;

  function confirmCancel() {
    return dialogs.confirm({
      title: t('upload.cancelTitle'),
      message: t(file.isOnlyCopy ? 'upload.cancelOnlyCopyMessage' : 'upload.cancelMessage', { name }),
      confirmLabel: t('upload.cancelAction'),
      cancelLabel: t('upload.keepAction'),
      isDestructive: true,
    });
  }

  async function handleCancel() {
    const isConfirmationRequired = !hasFailedPermanently || canSaveCopy;
    if (!isConfirmationRequired || (await confirmCancel())) {
      await cancelUpload(upload.id);
    }
  }

  return (
    <ListRow
      leading={<FileThumbnail file={file} isConfidential={isConfidential} />}
      title={name}
      action={
        <IconButton
          icon={X}
          label={t(errorCode || upload.isDraft ? 'removeFile' : 'upload.cancel', { name })}
          variant="plain"
          style={styles.cancel}
          onPress={handleCancel}
        />
      }
    >
      <UploadStatus upload={upload} />
      <View style={styles.actions}>
        {upload.isDraft && onOpenForm && (
          <Button variant="link" icon={Pencil} label={t('upload.finishDraft')} onPress={onOpenForm} />
        )}
        {canRetry && (
          <Button
            variant="link"
            icon={RotateCw}
            label={t('upload.retry')}
            onPress={onOpenForm ?? (() => retryUpload(upload.id))}
          />
        )}
        {canSaveCopy && (
          <Button
            variant="link"
            icon={Download}
            label={t('upload.saveCopy')}
            onPress={() => sharing.shareFile(file).catch(showErrorToast)}
          />
        )}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  cancel: { marginRight: -spacing.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
