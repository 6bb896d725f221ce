import { formatCourt } from '@tamis/domain';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconLabel } from '../../components/IconLabel';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatTime } from '../../utils/dates';
import { summarizeAttendance } from '../attendance/summary';
import { formatSessionTitle } from '../sessions/formatters';
import { renderSessionBadge } from '../sessions/sessionBadge';
import { formatShortPlayerNames } from './formatters';

export function TodaySessionRow({ session, now, isCoachShown, onOpen }) {
  const { t } = useTranslation('today');
  const { reportCount } = summarizeAttendance(session.players);

  const badge = renderSessionBadge(session, now);

  return (
    <ListRow
      leading={
        <Text variant="bodyStrong" isTabular maxFontSizeMultiplier={1.3} style={styles.time}>
          {formatTime(session.starts_at)}
        </Text>
      }
      title={formatSessionTitle(session)}
      subtitle={`${formatCourt(session.court)} · ${formatShortPlayerNames(session.players)}`}
      badge={badge}
      onPress={onOpen}
    >
      {isCoachShown && session.coach_name && <IconLabel icon={UserRound} label={session.coach_name} />}
      {!badge && reportCount > 0 && (
        <IconLabel icon={CalendarX} tone="link" label={t('reportCount', { count: reportCount })} />
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  time: { minWidth: 44 },
});
