import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { formatRelativeDay, formatTime, getTodayDate, toTimestamp } from '../../utils/dates';
import { formatSessionTitle } from './formatters';
import { FromDateButton } from './FromDateButton';
import { useSessions } from './hooks';
import { showSessionsFrom, useManagementViewStore } from './managementView';
import { PlannedSessionList } from './PlannedSessionList';
import { TimeBlock } from './TimeBlock';
import { TimeZoneBanner } from './TimeZoneBanner';

export function SessionsByDate({ header }) {
  const { t } = useTranslation('sessions');
  const navigation = useNavigation();
  const fromDate = useManagementViewStore((state) => state.fromDate) ?? getTodayDate();
  const sessionsQuery = useSessions({ from: toTimestamp(fromDate, '00:00') });

  return (
    <PlannedSessionList
      query={sessionsQuery}
      header={
        <>
          {header}
          <FromDateButton date={fromDate} onChange={showSessionsFrom} />
          <TimeZoneBanner messageKey="sessions:fields.timeZone" />
        </>
      }
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t('byDate.emptyTitle')}
          message={t('byDate.emptyMessage')}
          actionLabel={t('new.title')}
          onAction={() => navigation.navigate('NewSession', { date: fromDate })}
        />
      }
      getSectionTitle={(session) => formatRelativeDay(session.starts_at)}
      getRowTitle={formatSessionTitle}
      renderLeading={(session) => (
        <TimeBlock start={formatTime(session.starts_at)} end={formatTime(session.ends_at)} />
      )}
    />
  );
}
