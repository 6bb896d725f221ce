import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { RateRing } from '../../components/RateRing';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

export function WinRateHero({ statistics }) {
  const { t } = useTranslation('statistics');
  const { wins, losses, win_rate } = statistics;

  return (
    <HeroCard accessible style={styles.card}>
      <RateRing rate={win_rate} label={t('winRate')} />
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
  totals: { flex: 1, gap: 2 },
});
