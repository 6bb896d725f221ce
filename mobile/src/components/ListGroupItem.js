import { View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';

/** One slice of a grouped card, so that the rows of a virtualised list look like a single card. */
export function ListGroupItem({ isFirst, isLast, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.first, isLast ? styles.last : styles.overlap]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  item: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  // Overlaps the next slice, so that fractional row offsets leave no gap. Recycled rows are drawn in any
  // order, so the overlap is blank in both slices.
  overlap: { marginBottom: -1, paddingBottom: 1 },
  divider: { height: 1, backgroundColor: colors.border },
}));
