import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import TreePalm from 'lucide-react-native/icons/tree-palm';
import { useTranslation } from 'react-i18next';
import { DateBlock } from '../../components/DateBlock';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { invalidateResources } from '../../services/queryClient';
import { formatDateRange, formatMonth, formatTimeRange, getTodayDate } from '../../utils/dates';
import { PlannedSessionList } from '../sessions/PlannedSessionList';
import { usePastSeriesSessions, useUpcomingSeriesSessions } from './hooks';

function MonthlySessionList(listProps) {
  return (
    <PlannedSessionList
      getSectionTitle={(session) => formatMonth(session.starts_at)}
      getRowTitle={(session) => formatTimeRange(session.starts_at, session.ends_at)}
      renderLeading={(session) => <DateBlock date={session.starts_at} />}
      onRefresh={() => invalidateResources(['session-series', 'sessions'])}
      {...listProps}
    />
  );
}

function UpcomingHolidays({ series }) {
  const { t } = useTranslation('series');
  const holidays = series.skipped_ranges.filter(
    (range) => range.end_date >= getTodayDate() && range.start_date <= series.end_date,
  );

  if (holidays.length === 0) return null;
  return (
    <ListGroup>
      <ListRow
        title={t('detail.holidays')}
        subtitle={holidays.map((range) => formatDateRange(range.start_date, range.end_date)).join('\n')}
        leading={<IconTile icon={TreePalm} tone="warning" />}
      />
    </ListGroup>
  );
}

export function UpcomingSeriesSessions({ series, header }) {
  const { t } = useTranslation('series');

  return (
    <MonthlySessionList
      query={useUpcomingSeriesSessions(series.id)}
      header={
        <>
          {header}
          <UpcomingHolidays series={series} />
        </>
      }
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t('detail.noUpcomingTitle')}
          message={t('detail.noUpcomingMessage')}
        />
      }
    />
  );
}

export function PastSeriesSessions({ series, header }) {
  const { t } = useTranslation('series');

  return (
    <MonthlySessionList
      query={usePastSeriesSessions(series.id)}
      header={header}
      empty={
        <EmptyState
          icon={ClipboardCheck}
          title={t('detail.noPastTitle')}
          message={t('detail.noPastMessage')}
        />
      }
    />
  );
}
