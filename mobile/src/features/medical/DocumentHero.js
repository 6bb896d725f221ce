import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import { useServerNow } from '../../services/serverClock';
import { spacing } from '../../theme';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { formatValidity, getDocumentStatus, TONES_BY_STATUS } from './validity';

/** Says whether the document is still valid or, without an end date, who added it. */
export function DocumentHero({ document }) {
  const { t } = useTranslation('medical');
  const now = useServerNow();
  const status = getDocumentStatus(document, now);

  function formatHeadline() {
    if (document.valid_until) return formatValidity(document, now);
    if (document.is_restricted) return t('restricted.badge');
    return document.uploader_name ? t('addedBy', { name: document.uploader_name }) : t('validity.none');
  }

  return (
    <HeroCard style={styles.card}>
      {status && <Badge label={t(`status.${status}`)} tone={TONES_BY_STATUS[status]} />}
      <Text variant="subtitle" tone="onHero">
        {formatHeadline()}
      </Text>
      <IconLabel icon={ShieldCheck} label={t('notStored')} tone="onHeroSecondary" />
      <OrganisationLabel record={document} tone="onHeroSecondary" />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
