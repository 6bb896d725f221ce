import { useNavigation } from '@react-navigation/native';
import { MANAGER_ROLES } from '@tamis/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../../services/accountStore';

function getMessageKey(scope, role) {
  if (scope === 'own') {
    return 'empty.ownMessage';
  }
  return MANAGER_ROLES.includes(role) ? 'empty.managerMessage' : 'empty.coachMessage';
}

/** Says that `date` has no sessions. It is one row if `isCompact`, as it is under the hero card. */
export function NoSessionsState({ date, todayDate, scope, isCompact }) {
  const { t } = useTranslation('today');
  const navigation = useNavigation();
  const { role } = useAccount();
  const title = t(date === todayDate ? 'empty.todayTitle' : 'empty.otherDayTitle');
  const message = t(getMessageKey(scope, role));

  if (!isCompact) {
    const canPlan = MANAGER_ROLES.includes(role) && date >= todayDate;
    return (
      <EmptyState
        icon={CalendarDays}
        title={title}
        message={message}
        actionLabel={t('empty.plan')}
        onAction={canPlan ? () => navigation.navigate('NewSession', { date }) : undefined}
      />
    );
  }
  return <CompactEmptyState icon={CalendarDays} title={title} message={message} />;
}
