import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { formatShortMonth, formatShortWeekday } from '../utils/dates';
import { Text } from './Text';

/** The weekday of `date`, or its month if `hasMonth`, above its day of the month. The tones are those of Text. */
export function DateBlock({ date, hasMonth = false, weekdayTone = 'secondary', dayTone }) {
  const day = dayjs(date);

  return (
    <View style={styles.block}>
      <Text variant="micro" tone={weekdayTone} style={styles.weekday}>
        {hasMonth ? formatShortMonth(day) : formatShortWeekday(day.day())}
      </Text>
      <Text variant="subtitle" tone={dayTone} isTabular style={styles.day}>
        {day.date()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  block: { alignItems: 'center', minWidth: 40 },
  weekday: { textTransform: 'uppercase' },
  day: { fontSize: 20, lineHeight: 24 },
});
