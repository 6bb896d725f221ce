import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import { Card } from './Card';
import { Text } from './Text';
import { useIsNarrowScreen } from './useIsNarrowScreen';

export function ShortcutGrid({ children }) {
  return <View style={styles.grid}>{children}</View>;
}

/** A tile of a ShortcutGrid, which opens a screen. A line holds two, or all of them with `isIconAbove`. */
export function ShortcutTile({ icon: Icon, label, isIconAbove = false, onPress }) {
  const { colors } = useTheme();
  const isWide = !useIsNarrowScreen() && !isIconAbove;
  // A single word shrinks to fit instead of breaking.
  const maxLineCount = label.includes(' ') ? 2 : 1;

  return (
    <Card
      aria-label={label}
      style={[styles.tile, isIconAbove ? styles.columnTile : styles.rowTile, isWide && styles.wideTile]}
      onPress={onPress}
    >
      <Icon size={isIconAbove || isWide ? 20 : 18} color={colors.link} style={styles.icon} />
      <Text
        variant={isWide ? 'label' : 'badge'}
        numberOfLines={maxLineCount}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, alignItems: 'center' },
  columnTile: { flexBasis: 0, gap: 2, paddingHorizontal: 0, paddingVertical: 10 },
  rowTile: {
    flexBasis: '40%',
    flexDirection: 'row',
    gap: 6,
    minHeight: 48,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  wideTile: { gap: spacing.sm, paddingLeft: 14 },
  icon: { flexShrink: 0 },
  label: { flexShrink: 1 },
});
