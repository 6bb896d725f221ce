import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { EmptyState } from '../../components/EmptyState';

export function ScheduleEmptyState({ player, period, hasNextSession }) {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const State = hasNextSession ? CompactEmptyState : EmptyState;
  const name = player.first_name;

  if (period === 'past') {
    return <State icon={History} title={t('empty.pastTitle')} message={t('empty.pastMessage', { name })} />;
  }
  if (player.archived_at) {
    return (
      <State
        icon={Archive}
        title={t('empty.archivedTitle', { name })}
        message={t('empty.archivedMessage', { name })}
      />
    );
  }
  return (
    <State
      icon={CalendarDays}
      title={t(hasNextSession ? 'empty.laterTitle' : 'empty.upcomingTitle')}
      message={t('empty.upcomingMessage', { name })}
      actionLabel={t('threads:messageCoach')}
      onAction={() => navigation.navigate('ThreadRecipients', { playerId: player.id })}
    />
  );
}
