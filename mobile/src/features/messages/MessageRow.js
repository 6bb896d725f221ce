import Ban from 'lucide-react-native/icons/ban';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconLabel } from '../../components/IconLabel';
import { showErrorToast } from '../../components/toast';
import { createThemedStyles, spacing } from '../../theme';
import { PendingUploadRow } from '../files/PendingUploadRow';
import { Bubble } from './Bubble';
import { DeliveryStatusLine } from './DeliveryStatusLine';
import { FileBubble } from './FileBubble';
import { formatFileTitle } from './formatters';
import { retryText } from './outbox';
import { TextBubble } from './TextBubble';

/** One message, sent or not. A long press calls `onSelect(messageId)`. */
export function MessageRow({ thread, row: { message, isOwn, status }, onSelect }) {
  const { t } = useTranslation('messages');
  const styles = useStyles();
  const bubbleProps = { message, isOwn, onLongPress: () => onSelect(message.id) };
  const localFile = message.entry?.file;
  const retryMessage = () => retryText(thread, message).catch(showErrorToast);

  return (
    <View style={[styles.row, isOwn && styles.ownRow]}>
      {message.deleted_at && (
        <Bubble isOwn={isOwn} style={styles.deleted}>
          <IconLabel icon={Ban} label={t('deleted')} />
        </Bubble>
      )}
      {localFile && (
        <Bubble isOwn style={styles.upload}>
          <PendingUploadRow upload={message.entry} title={formatFileTitle(localFile)} />
        </Bubble>
      )}
      {message.file && <FileBubble {...bubbleProps} />}
      {message.body && <TextBubble {...bubbleProps} />}
      {status && <DeliveryStatusLine status={status} onRetry={!thread.is_closed && retryMessage} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'flex-start', gap: spacing.xs, paddingBottom: spacing.xs },
  ownRow: { alignItems: 'flex-end' },
  deleted: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderColor: colors.borderStrong,
    backgroundColor: colors.background,
  },
  upload: { width: 290, paddingHorizontal: spacing.md },
}));
