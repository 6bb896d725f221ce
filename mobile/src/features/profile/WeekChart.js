import { WEEKDAY_INDEXES } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { createThemedStyles, spacing } from '../../theme';
import { formatShortWeekday } from '../../utils/dates';
import { listAxisHours, toDecimalHour } from './typicalWeek';

const TRACK_HEIGHT = 132;
const TRACK_RADIUS = 8;
const MIN_SLOT_HEIGHT = 4;
const AXIS_LABEL_HEIGHT = 14;

/** One column per weekday, in which time runs downwards. Screen readers skip it: list the slots as text too. */
export function WeekChart({ slots }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const axisHours = listAxisHours(slots);
  const hourHeight = TRACK_HEIGHT / (axisHours.at(-1) - axisHours[0]);

  function getSlotPosition({ start, end }) {
    return {
      top: (toDecimalHour(start) - axisHours[0]) * hourHeight,
      height: Math.max((toDecimalHour(end) - toDecimalHour(start)) * hourHeight, MIN_SLOT_HEIGHT),
    };
  }

  return (
    <View aria-hidden style={styles.chart}>
      <View style={styles.axis}>
        {axisHours.map((hour) => (
          <Text key={hour} variant="micro" tone="secondary" isTabular allowFontScaling={false}>
            {t('week.axisHour', { hour })}
          </Text>
        ))}
      </View>
      {WEEKDAY_INDEXES.map((day) => (
        <View key={day} style={styles.column}>
          <Text variant="badge" tone="secondary" isCentered>
            {formatShortWeekday(day).charAt(0)}
          </Text>
          <View style={styles.track}>
            {slots
              .filter((slot) => slot.day === day)
              .map((slot) => (
                <View key={slot.start} style={[styles.slot, getSlotPosition(slot)]} />
              ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  chart: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  // Overhangs the tracks by half a label at each end, so that each label is centred on its hour.
  axis: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: TRACK_HEIGHT + AXIS_LABEL_HEIGHT,
    marginBottom: -AXIS_LABEL_HEIGHT / 2,
    marginRight: 2,
  },
  column: { flex: 1, gap: spacing.xs },
  track: {
    height: TRACK_HEIGHT,
    borderRadius: TRACK_RADIUS,
    backgroundColor: colors.muted,
    overflow: 'hidden',
  },
  slot: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderRadius: 6,
    backgroundColor: colors.indicator,
  },
}));
