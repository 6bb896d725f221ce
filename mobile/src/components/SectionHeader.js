import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

export function SectionHeader({ title, actionLabel, actionAriaLabel = actionLabel, onAction, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {onAction && (
        <Button
          variant="link"
          label={actionLabel}
          aria-label={actionAriaLabel}
          style={styles.action}
          onPress={onAction}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    // Offsets part of the parent's gap, so that the title is nearer to its own section.
    marginBottom: -spacing.xs,
  },
  title: { flexShrink: 1 },
  action: { justifyContent: 'flex-end' },
});
