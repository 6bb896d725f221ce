import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { spacing, useTheme } from '../../theme';
import { formatWinRate } from './formatters';

const RING_SIZE = 112;
const RING_WIDTH = 10;
const RING_RADIUS = (RING_SIZE - RING_WIDTH) / 2;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_CENTRE = RING_SIZE / 2;
const RING_PROPS = {
  cx: RING_CENTRE,
  cy: RING_CENTRE,
  r: RING_RADIUS,
  fill: 'none',
  strokeWidth: RING_WIDTH,
};

export function WinRateHero({ statistics }) {
  const { t } = useTranslation('statistics');
  const { colors } = useTheme();
  const { wins, losses, win_rate } = statistics;

  return (
    <HeroCard accessible style={styles.card}>
      <View style={styles.ring}>
        <Svg width={RING_SIZE} height={RING_SIZE} style={StyleSheet.absoluteFill}>
          <Circle {...RING_PROPS} stroke={colors.onHero} strokeOpacity={0.2} />
          {win_rate > 0 && (
            <Circle
              {...RING_PROPS}
              stroke={colors.accent}
              strokeDasharray={[(RING_LENGTH * win_rate) / 100, RING_LENGTH]}
              strokeLinecap="round"
              transform={`rotate(-90 ${RING_CENTRE} ${RING_CENTRE})`}
            />
          )}
        </Svg>
        <Text variant="subtitle" tone="onHero" maxFontSizeMultiplier={1.2}>
          {formatWinRate(statistics)}
        </Text>
        <Text variant="micro" tone="onHeroSecondary" maxFontSizeMultiplier={1.2}>
          {t('winRate')}
        </Text>
      </View>
      <View style={styles.totals}>
        <Text variant="subtitle" tone="onHero">
          {t('matchCount', { count: wins + losses })}
        </Text>
        <Text tone="onHeroSecondary">{t('winCount', { count: wins })}</Text>
        <Text tone="onHeroSecondary">{t('lossCount', { count: losses })}</Text>
      </View>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  ring: { alignItems: 'center', justifyContent: 'center', width: RING_SIZE, height: RING_SIZE },
  totals: { flex: 1, gap: 2 },
});
