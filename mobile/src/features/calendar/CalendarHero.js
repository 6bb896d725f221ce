import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatNonBreakingDate, formatTime } from '../../utils/dates';

/** Says what the calendar of `audience` offers or, once `subscription` exists, whether an app reads it. */
export function CalendarHero({ audience, subscription }) {
  const { t } = useTranslation('calendar');

  return (
    <HeroCard accessible style={styles.card}>
      {subscription && (
        <Badge
          tone="accent"
          icon={subscription.fetched_at ? Check : Clock}
          label={subscription.fetched_at ? t('status.fetched') : t('status.created')}
        />
      )}
      <Text variant="subtitle" tone="onHero">
        {t(`${audience}.headline`)}
      </Text>
      {!subscription && <Text tone="onHeroSecondary">{t('pitch')}</Text>}
      {subscription?.fetched_at && (
        <Text tone="onHeroSecondary">
          {t('status.fetchTime', {
            date: formatNonBreakingDate(subscription.fetched_at),
            time: formatTime(subscription.fetched_at),
          })}
        </Text>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
