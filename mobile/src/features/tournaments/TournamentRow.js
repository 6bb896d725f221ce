import { StyleSheet, View } from 'react-native';
import { DateBlock } from '../../components/DateBlock';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing } from '../../theme';
import { formatCompactDateRange } from '../../utils/dates';
import { formatClassification } from './classifications';

/** "30 – 31 Jan · Bron" */
export function formatDatesAndLocation(tournament) {
  return `${formatCompactDateRange(tournament, { hasShortMonths: true })} · ${tournament.location}`;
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
        <View style={styles.line}>
          <Text
            variant="bodyStrong"
            tone={tournament.is_cancelled ? 'secondary' : 'default'}
            style={[styles.name, tournament.is_cancelled && styles.cancelled]}
          >
            {tournament.name}
          </Text>
          {!isNarrowScreen && badge}
        </View>
        <Text variant="caption" tone="secondary">
          {formatDatesAndLocation(tournament)}
        </Text>
        <Text variant="caption" tone="secondary">
          {formatClassification(tournament)}
        </Text>
        {isNarrowScreen && badge && <View style={styles.line}>{badge}</View>}
        {children}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  name: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
