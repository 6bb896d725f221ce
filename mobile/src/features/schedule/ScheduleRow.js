import { formatCourt } from '@tamis/domain';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { DateBlock } from '../../components/DateBlock';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing } from '../../theme';
import { formatTimeRange } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { formatSessionTitle } from '../sessions/sessionTitle';
import { SessionStatusBadge } from './SessionStatusBadge';

export function ScheduleRow({ session, playerId, now, onPress }) {
  const isNarrowScreen = useIsNarrowScreen();
  const cancelledTone = session.cancelled_at ? 'secondary' : undefined;
  const todayTone = dayjs(session.starts_at).isSame(now, 'day') ? 'link' : undefined;
  const badge = <SessionStatusBadge session={session} playerId={playerId} now={now} />;

  return (
    <ListRow
      title={formatSessionTitle(session)}
      titleTone={cancelledTone}
      subtitle={`${formatTimeRange(session.starts_at, session.ends_at)} · ${formatCourt(session.court)}`}
      leading={
        <DateBlock date={session.starts_at} weekdayTone={todayTone} dayTone={todayTone ?? cancelledTone} />
      }
      trailing={!isNarrowScreen && badge}
      onPress={onPress}
    >
      <View style={styles.coachRow}>
        <Text variant="caption" tone="secondary" style={styles.coach}>
          {session.coach_name}
        </Text>
        {isNarrowScreen && badge}
      </View>
      <OrganisationLabel record={session} />
    </ListRow>
  );
}

const styles = StyleSheet.create({
  coachRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  coach: { flexGrow: 1, flexShrink: 1 },
});
