import { formatCourt, hasSessionStarted } from '@tamis/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing } from '../../theme';
import { formatRelativeDay, formatRelativeTime, formatTimeRange, toCalendarDate } from '../../utils/dates';
import { AttendanceProgressBadge } from '../attendance/AttendanceProgressBadge';
import { summarizeAttendance } from '../attendance/summary';
import { formatSessionTitle } from '../sessions/formatters';
import { formatPlayerNames } from './formatters';

/** The session in progress, or the next one, which may be on a later day. */
export function TodayHero({ session, now, isCoachShown, onOpen }) {
  const { t } = useTranslation('today');
  const separator = useIsNarrowScreen() ? '\n' : ' · ';
  const { reportCount, unmarkedCount, hasStaffMarks } = summarizeAttendance(session.players);
  const isToday = toCalendarDate(session.starts_at) === toCalendarDate(now);
  const hasStarted = hasSessionStarted(session, now);
  const formatStart = isToday ? formatRelativeTime : formatRelativeDay;
  const timing = hasStarted ? t('hero.now') : t('hero.next', { start: formatStart(session.starts_at, now) });

  function getAction() {
    if (!(isToday || hasStarted) || session.players.length === 0) {
      return { icon: UsersRound, label: t('hero.open') };
    }
    const isComplete = hasStaffMarks && unmarkedCount === 0;
    return { icon: ClipboardCheck, label: t(isComplete ? 'hero.editAttendance' : 'hero.takeAttendance') };
  }

  return (
    <HeroCard>
      <View style={styles.badges}>
        <Badge tone="accent" label={timing} style={styles.timing} />
        {hasStaffMarks && <AttendanceProgressBadge players={session.players} />}
      </View>
      <Text variant="display" tone="onHero" isTabular>
        {formatTimeRange(session.starts_at, session.ends_at)}
      </Text>
      <Text variant="bodyStrong" tone="onHero">
        {`${formatSessionTitle(session)} · ${formatCourt(session.court)}`}
      </Text>
      <Text variant="caption" tone="onHeroSecondary">
        {formatPlayerNames(session.players)}
        {reportCount > 0 && `${separator}${t('reportCount', { count: reportCount })}`}
      </Text>
      {isCoachShown && session.coach_name && (
        <IconLabel icon={UserRound} label={session.coach_name} tone="onHeroSecondary" />
      )}
      <Button variant="onHero" {...getAction()} style={styles.action} onPress={onOpen} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
  timing: { flexShrink: 1 },
  action: { marginTop: spacing.sm },
});
