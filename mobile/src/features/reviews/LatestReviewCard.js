import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { formatQuarterName } from '../quarters/formatters';
import { formatReviewByline } from './formatters';

export function LatestReviewCard({ review, reviews, onOpen }) {
  const { t } = useTranslation('reviews');

  return (
    <HeroCard>
      <Badge tone="accent" label={t('latest')} style={styles.badge} />
      <Text role="heading" variant="subtitle" tone="onHero">
        {formatQuarterName(review.quarter)}
      </Text>
      <Text variant="caption" tone="onHeroSecondary">
        {formatReviewByline(review)}
      </Text>
      <OrganisationLabel record={review} records={reviews} tone="onHeroSecondary" />
      <Button variant="onHero" icon={FileText} label={t('open')} style={styles.button} onPress={onOpen} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  badge: { marginBottom: spacing.xs },
  button: { marginTop: spacing.sm },
});
