import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { createThemedStyles, radii, spacing } from '../theme';
import { ListGroup } from './ListGroup';

const PULSE_DURATION_MS = 800;
const PULSE_MIN_OPACITY = 0.55;

/** Makes the shapes in `children` pulse, as one loading indicator. */
export function SkeletonFrame({ children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      aria-busy
      style={[styles.container, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function HeroSkeleton() {
  const styles = useStyles();

  return (
    <SkeletonFrame>
      <View style={styles.hero} />
    </SkeletonFrame>
  );
}

/** The first-load placeholder: a list of `rowCount` rows, under a hero card if `hasHero`. */
export function Skeleton({ hasHero = false, rowCount = 4 }) {
  const styles = useStyles();

  return (
    <SkeletonFrame>
      {hasHero && (
        <>
          <View style={styles.hero} />
          <View style={styles.heading} />
        </>
      )}
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={styles.title} />
              <View style={styles.subtitle} />
            </View>
          </View>
        ))}
      </ListGroup>
    </SkeletonFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.md },
  hero: { height: 160, borderRadius: radii.hero, backgroundColor: colors.border },
  heading: {
    width: 110,
    height: 18,
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  tile: { width: 40, height: 40, borderRadius: radii.tile, backgroundColor: colors.border },
  lines: { flex: 1, gap: spacing.sm },
  title: { width: '55%', height: 12, borderRadius: radii.pill, backgroundColor: colors.border },
  subtitle: { width: '80%', height: 12, borderRadius: radii.pill, backgroundColor: colors.muted },
}));
