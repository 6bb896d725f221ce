import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { useConnectionStatus } from '../../services/connectivity';
import { useTransferStore } from '../../services/uploadTransfer';
import { getErrorMessage } from '../../utils/errors';
import { formatFileSize } from '../../utils/files';

function getStatusKey(connectionStatus, percentage) {
  if (connectionStatus !== 'online') {
    return 'waitingForConnection';
  }
  if (percentage === null) {
    return 'queued';
  }
  return percentage < 100 ? 'sending' : 'finishing';
}

/** The progress of `upload`, or why it failed. Only this component renders again with each chunk. */
export function UploadStatus({ upload }) {
  const { t } = useTranslation('files');
  const connectionStatus = useConnectionStatus();
  const percentage = useTransferStore((progressById) => {
    const progress = progressById[upload.transfers.file?.id];
    return progress ? Math.floor((100 * progress.receivedBytes) / upload.file.size_bytes) : null;
  });

  if (upload.isDraft) {
    return (
      <Text variant="caption" tone="secondary">
        {t('upload.draft')}
      </Text>
    );
  }
  if (upload.errorCode) {
    return (
      <Text variant="caption" tone="danger">
        {t('upload.failed', { cause: getErrorMessage({ code: upload.errorCode }) })}
      </Text>
    );
  }
  const size = formatFileSize(upload.file.size_bytes);
  return (
    <View style={styles.progress}>
      <Text variant="caption" tone="secondary" isTabular>
        {t(`upload.${getStatusKey(connectionStatus, percentage)}`, { percentage, size })}
      </Text>
      <ProgressBar label={t('upload.progress')} value={percentage ?? 0} max={100} />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: 6 },
});
