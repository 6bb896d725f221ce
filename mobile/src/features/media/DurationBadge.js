import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { formatPlaybackTime } from '../../utils/files';

/** Marks a poster as a video, in its bottom right corner. */
export function DurationBadge({ durationMs }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.badge}>
      <Play size={13} color={colors.onHero} fill={colors.onHero} />
      <Text variant="badge" tone="onHero" isTabular>
        {formatPlaybackTime(durationMs ?? 0)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  badge: {
    position: 'absolute',
    right: spacing.md,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.scrim,
  },
}));
