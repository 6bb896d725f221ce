import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconLabel } from '../../components/IconLabel';
import { spacing } from '../../theme';
import { formatPastTime } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import { formatNameList } from '../../utils/names';

const ICONS_BY_STATUS = {
  sending: Clock,
  waiting: Clock,
  sent: Check,
  read: CheckCheck,
  failed: CircleAlert,
};
const MAX_READER_NAME_COUNT = 2;

function formatReaders(t, { readerNames, isReadByAll }) {
  if (isReadByAll) {
    return t(readerNames.length === 1 ? 'status.read' : 'status.readByAll');
  }
  return t('status.readBy', { names: formatNameList(readerNames, MAX_READER_NAME_COUNT) });
}

function formatStatus(t, status) {
  if (status.name === 'failed') {
    return `${t('status.failed')}. ${getErrorMessage(status)}`;
  }
  const label = status.name === 'read' ? formatReaders(t, status) : t(`status.${status.name}`);
  return status.readAt ? `${label} · ${formatPastTime(status.readAt)}` : label;
}

/** Shows a `status` of `getDeliveryStatuses`. A failed message offers `onRetry`, if given. */
export function DeliveryStatusLine({ status, onRetry }) {
  const { t } = useTranslation('messages');
  const isFailed = status.name === 'failed';

  return (
    <View style={styles.line}>
      <IconLabel
        icon={ICONS_BY_STATUS[status.name]}
        label={formatStatus(t, status)}
        tone={isFailed ? 'danger' : 'textSecondary'}
      />
      {isFailed && onRetry && <Button variant="link" label={t('actions.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignItems: 'flex-end', maxWidth: '84%', paddingBottom: spacing.xs },
});
