import { MARK_STATUSES } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { radii, spacing, useTheme } from '../../theme';
import { STATUS_APPEARANCES } from '../attendance/AttendanceBadge';
import { OrganisationLabel } from '../organisations/OrganisationLabel';

/** The season's attendance rate, and the sessions behind it by status. Hidden until a session is marked. */
export function AttendanceSection({ player }) {
  const { t } = useTranslation('profile');
  const { tones } = useTheme().colors;
  const { attendance_rate: rate, attendance_counts: counts = {} } = player;
  const segments = MARK_STATUSES.filter((status) => counts[status]).map((status) => {
    const { icon, tone } = STATUS_APPEARANCES[status];
    return { status, Icon: icon, color: tones[tone].foreground, count: counts[status] };
  });

  if (segments.length === 0) {
    return null;
  }
  const markedCount = segments.reduce((sum, segment) => sum + segment.count, 0);
  return (
    <>
      <SectionHeader title={t('attendance.title')} />
      <Card style={styles.card}>
        <View style={styles.summary}>
          <Text variant="title">{t('attendance.rate', { rate })}</Text>
          <Text variant="caption" tone="secondary">
            {t('attendance.basis', { count: markedCount })}
          </Text>
        </View>
        <View aria-hidden style={styles.bar}>
          {segments.map(({ status, color, count }) => (
            <View key={status} style={[styles.segment, { flex: count, backgroundColor: color }]} />
          ))}
        </View>
        <View style={styles.legend}>
          {segments.map(({ status, Icon, color, count }) => (
            <View key={status} style={styles.legendItem}>
              <Icon size={15} color={color} />
              <Text variant="caption">{t(`attendance.${status}`, { count })}</Text>
            </View>
          ))}
        </View>
        <OrganisationLabel record={player} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { minWidth: 8, height: 8, borderRadius: radii.pill },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xs },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, minWidth: '42%' },
});
