import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme';
import { formatRate } from '../utils/numbers';
import { Text } from './Text';

const RING_SIZE = 112;
const RING_WIDTH = 10;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_CENTER = RING_SIZE / 2;
const RING_PROPS = {
  cx: RING_CENTER,
  cy: RING_CENTER,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};

/** Shows `rate`, a percentage or null, on a HeroCard. */
export function RateRing({ rate, label }) {
  const { colors } = useTheme();

  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
        <Circle {...RING_PROPS} stroke={colors.onHero} strokeOpacity={0.2} />
        {rate > 0 && (
          <Circle
            {...RING_PROPS}
            stroke={colors.accent}
            strokeDasharray={[(RING_LENGTH * rate) / 100, RING_LENGTH]}
            strokeLinecap="round"
            transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
          />
        )}
      </Svg>
      <Text variant="subtitle" tone="onHero" maxFontSizeMultiplier={1.2}>
        {formatRate(rate)}
      </Text>
      <Text variant="micro" tone="onHeroSecondary" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: RING_SIZE, height: RING_SIZE },
});
