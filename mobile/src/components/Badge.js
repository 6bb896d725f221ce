import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import { Text } from './Text';

export function Badge({ label, tone = 'neutral', icon: Icon, dotColor, style }) {
  const { colors } = useTheme();
  const { foreground, background } = colors.tones[tone];

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.badge, { backgroundColor: background }]}>
        {Icon && <Icon size={14} color={foreground} />}
        {dotColor && (
          <View style={[styles.dot, { backgroundColor: dotColor, borderColor: colors.borderStrong }]} />
        )}
        <Text variant="badge" style={[styles.label, { color: foreground }]}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in a column without overriding the alignment of a row.
  container: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.control,
  },
  dot: { width: 10, height: 10, borderWidth: StyleSheet.hairlineWidth, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
