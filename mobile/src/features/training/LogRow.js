import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { DateBlock } from '../../components/DateBlock';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';
import { formatMinuteCount } from '../../utils/dates';
import { formatEffortLevel, getEffortZone } from './effort';

/** Unlike in a ListRow, the badge shares only one line, so the note keeps the full width. */
export function LogRow({ log, onPress }) {
  const { t } = useTranslation('training');
  const Container = onPress ? Touchable : View;

  return (
    <Container accessible style={styles.row} onPress={onPress}>
      <DateBlock date={log.date} />
      <View style={styles.lines}>
        <View style={styles.firstLine}>
          <Text variant="bodyStrong">{formatMinuteCount(log.minutes)}</Text>
          <Badge
            label={`${log.effort} · ${formatEffortLevel(log.effort)}`}
            tone={getEffortZone(log.effort).tone}
          />
        </View>
        {Boolean(log.note) && (
          <Text variant="caption" tone="secondary">
            {log.note}
          </Text>
        )}
        {log.is_pending && <IconLabel icon={CloudUpload} label={t('logs.pending')} tone="warning" />}
      </View>
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: spacing.xs },
  firstLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
