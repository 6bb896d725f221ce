import { getSeasonRange, isDateInRange } from '@tamis/domain';
import { StyleSheet, View } from 'react-native';
import { DateBlock } from '../../components/DateBlock';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing } from '../../theme';
import { formatDateRange, getTodayDate } from '../../utils/dates';
import { formatClassification } from './classifications';

/** "30 Jan – 31 Jan · Bron", with the year outside the current season. */
export function formatDatesAndLocation({ start_date, end_date, location }) {
  const dateRange = formatDateRange(start_date, end_date);
  const isThisSeason = isDateInRange(end_date, getSeasonRange(getTodayDate()));
  return `${isThisSeason ? dateRange : `${dateRange} ${end_date.slice(0, 4)}`} · ${location}`;
}

/** A row of a ListGroup or a QueryList. `children` are further lines, such as an organisation or a warning. */
export function TournamentRow({
  tournament,
  leading = <DateBlock hasMonth date={tournament.start_date} />,
  badge,
  children,
  onPress,
}) {
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <Touchable style={styles.row} onPress={onPress}>
      {leading}
      <View style={styles.lines}>
        <Text
          variant="bodyStrong"
          tone={tournament.is_cancelled ? 'secondary' : 'default'}
          style={tournament.is_cancelled && styles.cancelled}
        >
          {tournament.name}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatDatesAndLocation(tournament)}
        </Text>
        <View style={styles.line}>
          <Text variant="caption" tone="secondary" style={styles.classification}>
            {formatClassification(tournament)}
          </Text>
          {!isNarrowScreen && badge}
        </View>
        {children}
        {isNarrowScreen && badge && <View style={styles.badgeLine}>{badge}</View>}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  classification: { flex: 1 },
  badgeLine: { marginTop: 2 },
  cancelled: { textDecorationLine: 'line-through' },
});
