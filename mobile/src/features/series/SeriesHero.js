import { formatCourt } from '@tamis/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { HeroCard } from '../../components/HeroCard';
import { HeroFacts } from '../../components/HeroFacts';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatClockTimeRange, formatDateRange } from '../../utils/dates';

export function SeriesHero({ series }) {
  const { t } = useTranslation('series');

  return (
    <HeroCard>
      <Badge tone="accent" label={t(`everyWeekday.${series.weekday_index}`)} />
      <Text variant="display" tone="onHero" isTabular style={styles.time}>
        {formatClockTimeRange(series)}
      </Text>
      <Text variant="bodyStrong" tone="onHero">
        {t('detail.upcomingCount', { count: series.upcoming_session_count })}
      </Text>
      <HeroFacts>
        <IconLabel icon={MapPin} label={formatCourt(series.court)} tone="onHeroSecondary" />
        {series.coach_name && <IconLabel icon={UserRound} label={series.coach_name} tone="onHeroSecondary" />}
        <IconLabel
          icon={CalendarDays}
          label={formatDateRange(series.start_date, series.end_date)}
          tone="onHeroSecondary"
        />
      </HeroFacts>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  time: { marginTop: spacing.xs },
});
