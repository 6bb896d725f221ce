import { formatCourt, hasSessionStarted } from '@tamis/domain';
import dayjs from 'dayjs';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { HeroFacts } from '../../components/HeroFacts';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatRelativeDay, formatRelativeTime, formatTimeRange } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { formatSessionTitle } from '../sessions/formatters';
import { SessionStatusBadge } from './SessionStatusBadge';

function describeTiming(session, now, t) {
  if (hasSessionStarted(session, now)) {
    return t('hero.inProgress');
  }
  const formatStart = dayjs(session.starts_at).isSame(now, 'day') ? formatRelativeTime : formatRelativeDay;
  return t('hero.next', { start: formatStart(session.starts_at, now) });
}

export function NextSessionCard({ session, playerId, title = formatSessionTitle(session), now, onPress }) {
  const { t } = useTranslation('schedule');

  return (
    <HeroCard onPress={onPress}>
      <Badge tone="accent" label={describeTiming(session, now, t)} style={styles.timing} />
      <Text variant="display" tone="onHero" isTabular>
        {formatTimeRange(session.starts_at, session.ends_at)}
      </Text>
      <View style={styles.titleRow}>
        <Text variant="bodyStrong" tone="onHero">
          {title}
        </Text>
        <SessionStatusBadge session={session} playerId={playerId} now={now} />
      </View>
      <HeroFacts>
        <IconLabel icon={MapPin} label={formatCourt(session.court)} tone="onHeroSecondary" />
        {Boolean(session.coach_name) && (
          <IconLabel icon={UserRound} label={session.coach_name} tone="onHeroSecondary" />
        )}
        <OrganisationLabel record={session} tone="onHeroSecondary" />
      </HeroFacts>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  timing: { marginBottom: spacing.xs },
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
