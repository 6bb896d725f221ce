import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { formatNonBreakingDate } from '../../utils/dates';
import { formatRequestOrigin, getAnswerDeadline } from './formatters';

/** Says when `request` will be answered or, without one, what sending it does. */
export function DeletionRequestHero({ request }) {
  const { t } = useTranslation('erasure');
  const { organisation } = useAccount();

  if (!request) {
    return (
      <HeroCard style={styles.card}>
        <Text variant="subtitle" tone="onHero">
          {t('request.headline')}
        </Text>
        <Text tone="onHeroSecondary">
          {t('request.explanation', { organisationName: organisation.name })}
        </Text>
      </HeroCard>
    );
  }
  return (
    <HeroCard style={styles.card}>
      <Badge tone="accent" icon={Hourglass} label={t('request.pending')} />
      <Text variant="subtitle" tone="onHero">
        {t('request.deadline', { date: formatNonBreakingDate(getAnswerDeadline(request)) })}
      </Text>
      <Text tone="onHeroSecondary">{formatRequestOrigin(request)}</Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
