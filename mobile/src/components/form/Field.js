import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { LiveRegion } from '../LiveRegion';
import { Text } from '../Text';
import { useFieldViewRef } from './useFormScroll';

/**
 * Puts `label` above a control, and `errorMessage` or `hint` below it. A control without a text input passes
 * the `field` of its `useController`, so that the form scrolls to it when it has the first error.
 */
export function Field({
  field,
  label,
  hint,
  hintTone = 'secondary',
  errorMessage,
  isOptional = false,
  children,
}) {
  const { t } = useTranslation();
  const viewRef = useFieldViewRef(field);
  const note = errorMessage ?? hint;

  return (
    <View ref={viewRef}>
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
