import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';

/** A short text over the bottom of a VideoStage. Touches pass through it. */
export function StageCaption({ children }) {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <View style={styles.caption}>
        <Text variant="badge" tone="onHero" isCentered numberOfLines={3}>
          {children}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    bottom: spacing.sm,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  caption: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.scrim,
  },
}));
