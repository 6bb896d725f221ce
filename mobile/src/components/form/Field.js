import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { LiveRegion } from '../LiveRegion';
import { Text } from '../Text';

/** Puts `label` above a control, and `errorMessage` or `hint` below it. */
export function Field({
  label,
  hint,
  hintTone = 'secondary',
  errorMessage,
  isOptional = false,
  style,
  children,
}) {
  const { t } = useTranslation();
  const note = errorMessage ?? hint;

  return (
    <View style={style}>
      <View style={styles.labelRow}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        {isOptional && (
          <Text variant="caption" tone="secondary">
            {t('optional')}
          </Text>
        )}
      </View>
      {children}
      <LiveRegion>
        {Boolean(note) && (
          <Text variant="caption" tone={errorMessage ? 'danger' : hintTone} style={styles.note}>
            {note}
          </Text>
        )}
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm, marginBottom: spacing.sm },
  label: { flex: 1 },
  note: { marginTop: 6 },
});
