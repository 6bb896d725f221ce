import { MARK_STATUSES } from '@tamis/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { IconLabel } from '../../components/IconLabel';
import { RateRing } from '../../components/RateRing';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing, useTheme } from '../../theme';
import { STATUS_APPEARANCES } from '../attendance/AttendanceBadge';

/** The rate and counts of `figures`, an overview or one of its classes. `actionLabel` says what `onPress` opens. */
export function AttendanceHero({ figures, actionLabel, onPress }) {
  const { t } = useTranslation('overview');
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <HeroCard accessible style={styles.card} onPress={onPress}>
      <View style={styles.figures}>
        <RateRing rate={figures.attendance_rate} label={t('attendance.rate')} />
        <View style={styles.counts}>
          {MARK_STATUSES.map((status) => (
            <IconLabel
              key={status}
              icon={STATUS_APPEARANCES[status].icon}
              label={t(`attendance.${status}`, { count: figures.attendance_counts[status] })}
              tone="onHero"
              isLarge={!isNarrowScreen}
            />
          ))}
        </View>
      </View>
      {onPress && (
        <View style={styles.action}>
          <Text variant="label" tone="onHero" style={styles.actionLabel}>
            {actionLabel}
          </Text>
          <ChevronRight size={18} color={colors.onHero} />
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  figures: { flexDirection: 'row', alignItems: 'center', gap: 20 },
  counts: { flex: 1, gap: 6 },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  actionLabel: { flex: 1 },
});
