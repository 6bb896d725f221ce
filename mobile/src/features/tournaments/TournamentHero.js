import { countDaysBetween, hasTournamentEnded } from '@tamis/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Medal from 'lucide-react-native/icons/medal';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { HeroFacts } from '../../components/HeroFacts';
import { IconLabel } from '../../components/IconLabel';
import { RecordTitle } from '../../components/RecordTitle';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatCompactDateRange, getTodayDate } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { CancelledTournamentBadge } from './CancelledTournamentBadge';
import { formatClassification } from './classifications';

function TimingBadge({ tournament }) {
  const { t } = useTranslation('tournaments');
  const todayDate = getTodayDate();
  const dayCount = countDaysBetween(todayDate, tournament.start_date);

  if (tournament.is_cancelled) return <CancelledTournamentBadge />;
  if (hasTournamentEnded(tournament, todayDate)) return <Badge label={t('timing.ended')} />;
  return (
    <Badge
      tone="accent"
      label={dayCount > 0 ? t('timing.startsIn', { count: dayCount }) : t('timing.inProgress')}
    />
  );
}

export function TournamentHero({ tournament }) {
  return (
    <HeroCard>
      <TimingBadge tournament={tournament} />
      <RecordTitle role="heading" tone="onHero" style={styles.name}>
        {tournament.name}
      </RecordTitle>
      <Text variant="bodyStrong" tone="onHero">
        {formatCompactDateRange(tournament)}
      </Text>
      <HeroFacts>
        <IconLabel icon={MapPin} label={tournament.location} tone="onHeroSecondary" />
        <IconLabel icon={Medal} label={formatClassification(tournament)} tone="onHeroSecondary" />
        <OrganisationLabel record={tournament} tone="onHeroSecondary" />
      </HeroFacts>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: spacing.xs },
});
