import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { RecordTitle } from './RecordTitle';
import { Text } from './Text';

export function SheetHeader({ title, subtitle, accessory, onClose }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <RecordTitle role="heading" style={styles.title}>
          {title}
        </RecordTitle>
        <IconButton
          icon={X}
          label={t('close')}
          variant="plain"
          style={styles.close}
          onPress={() => onClose()}
        />
      </View>
      <View style={styles.details}>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="secondary" style={styles.subtitle}>
            {subtitle}
          </Text>
        )}
        {accessory}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, paddingVertical: spacing.xs },
  close: { alignSelf: 'flex-start', marginRight: -spacing.sm, marginBottom: -spacing.xs },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  subtitle: { flexShrink: 1 },
});
