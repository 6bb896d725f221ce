import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { DateBlock } from '../../components/DateBlock';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing } from '../../theme';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { formatSessionTitle, formatTimeAndCourt } from '../sessions/formatters';
import { SessionStatusBadge } from './SessionStatusBadge';

/** Unlike in a ListRow, the badge shares only one line, so the other lines keep the full width. */
export function ScheduleRow({ session, playerId, now, onPress }) {
  const isNarrowScreen = useIsNarrowScreen();
  const isCancelled = Boolean(session.cancelled_at);
  const tone = isCancelled ? 'secondary' : 'default';
  const todayTone = dayjs(session.starts_at).isSame(now, 'day') ? 'link' : undefined;
  const badge = <SessionStatusBadge session={session} playerId={playerId} now={now} />;

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <DateBlock date={session.starts_at} weekdayTone={todayTone} dayTone={todayTone ?? tone} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" tone={tone} style={[styles.text, isCancelled && styles.cancelled]}>
            {formatSessionTitle(session)}
          </Text>
          {!isNarrowScreen && badge}
        </View>
        <Text variant="caption" tone="secondary">
          {formatTimeAndCourt(session)}
        </Text>
        <View style={[styles.line, styles.coachLine]}>
          <Text variant="caption" tone="secondary">
            {session.coach_name}
          </Text>
          {isNarrowScreen && badge}
        </View>
        <OrganisationLabel record={session} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  // The badge takes a line of its own rather than squeeze the coach's name.
  coachLine: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: spacing.xs },
  text: { flex: 1 },
  cancelled: { textDecorationLine: 'line-through' },
});
