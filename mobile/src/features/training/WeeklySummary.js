import { summarizeTrainingWeeks } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatMinuteCount } from '../../utils/dates';
import { CHART_WEEK_COUNT } from './hooks';
import { WeeklyChart } from './WeeklyChart';

/** The total of the week that contains the date `todayDate`, above the chart of the last weeks. */
export function WeeklySummary({ logs, todayDate }) {
  const { t } = useTranslation('training');
  const styles = useStyles();
  const weeks = summarizeTrainingWeeks(logs, todayDate, CHART_WEEK_COUNT);
  const { minutes, log_count } = weeks.at(-1);

  return (
    <Card style={styles.card}>
      <View accessible>
        <Text variant="caption" tone="secondary">
          {t('chart.thisWeek')}
        </Text>
        <View style={[styles.row, styles.total]}>
          <Text variant="display">{formatMinuteCount(minutes)}</Text>
          <Badge
            tone={log_count > 0 ? 'info' : 'neutral'}
            label={t('chart.logCount', { count: log_count })}
          />
        </View>
      </View>
      <WeeklyChart weeks={weeks} />
      <View aria-hidden style={styles.legend}>
        <LegendEntry markStyle={styles.barMark} label={t('chart.minutes')} />
        <LegendEntry markStyle={styles.effortMark} label={t('chart.effort')} />
      </View>
    </Card>
  );
}

function LegendEntry({ markStyle, label }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={markStyle} />
      <Text variant="caption" tone="secondary">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  total: { justifyContent: 'space-between' },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  barMark: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.primary },
  effortMark: {
    width: 13,
    height: 13,
    borderWidth: 1,
    borderColor: colors.link,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
}));
