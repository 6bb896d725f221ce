import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createThemedStyles, radii, spacing, useTheme } from '../theme';
import { CourtLines } from './CourtLines';
import { Touchable } from './Touchable';

/** The court-blue card that leads a screen. Its text takes the tones `onHero` and `onHeroSecondary`. */
export function HeroCard({ children, style, ...containerProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const Container = containerProps.onPress ? Touchable : View;

  return (
    <Container style={[styles.card, style]} {...containerProps}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.artwork]}>
        <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 160 50"
          preserveAspectRatio="xMaxYMid slice"
          style={StyleSheet.absoluteFill}
        >
          <CourtLines
            transform="translate(121 58) rotate(-66)"
            stroke={colors.onHero}
            strokeOpacity={0.16}
            strokeWidth={0.6}
          />
        </Svg>
      </View>
      {children}
    </Container>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.hero,
    backgroundColor: colors.heroStart,
    overflow: 'hidden',
  },
  artwork: { zIndex: -1, pointerEvents: 'none' },
}));
