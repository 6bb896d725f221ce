import { COACHING_ROLES } from '@tamis/domain';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useNotifications } from '../../features/notifications/hooks';
import { useAccount, useAudience } from '../../services/accountStore';
import { formatDay, formatTime, getTodayDate, toCalendarDate } from '../../utils/dates';

/** Explains that the session of the notification in the route param `notificationId` no longer exists. */
export function DeletedSessionScreen({ navigation, route }) {
  const { t } = useTranslation('notifications');
  const { role } = useAccount();
  const audience = useAudience();
  // A push carries only ids, so the date comes from the inbox. The texts also work without it.
  const notification = useNotifications().data?.find(({ id }) => id === route.params.notificationId);
  const { starts_at, session_count, player_name } = notification?.data ?? {};
  // For any type but session_cancelled, only the first session is known to be deleted.
  const count = notification?.type === 'session_cancelled' ? session_count : 1;
  const message = starts_at
    ? t('deletedSession.message', { count, date: formatDay(starts_at), time: formatTime(starts_at) })
    : t('deletedSession.undatedMessage');

  function openSchedule() {
    if (audience === 'family') {
      navigation.popTo('FamilyTabs', { screen: 'Schedule' });
      return;
    }
    const params = starts_at && { date: toCalendarDate(starts_at), todayDate: getTodayDate() };
    navigation.popTo('StaffTabs', { screen: 'Today', params });
  }

  return (
    <Screen isScrollable title={t('tabs:schedule')} subtitle={player_name}>
      <EmptyState
        icon={CalendarOff}
        title={t('deletedSession.title', { count })}
        message={message}
        actionLabel={t('deletedSession.action')}
        onAction={audience === 'family' || COACHING_ROLES.includes(role) ? openSchedule : undefined}
      />
    </Screen>
  );
}
