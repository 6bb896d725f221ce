import { TRAINING_LOG_WRITE_RULE } from '@tamis/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompactQueryFallback } from '../../components/CompactQueryFallback';
import { EmptyState } from '../../components/EmptyState';
import { QueryList } from '../../components/QueryList';
import { Skeleton } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { useServerNow } from '../../services/serverClock';
import { toCalendarDate } from '../../utils/dates';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { formatWeekTitle } from '../schedule/formatters';
import { useTrainingLogs } from './hooks';
import { LogActionSheet } from './LogActionSheet';
import { LogRow } from './LogRow';
import { WeeklySummary } from './WeeklySummary';

/** A player's follow-up sheet: the weekly chart above the logs. */
export function LogList({ player }) {
  const { t } = useTranslation('training');
  const now = useServerNow();
  const { query, logs } = useTrainingLogs(player.id);
  const { canCreate, canEdit, canDelete } = usePlayerPermissions(player.id, TRAINING_LOG_WRITE_RULE);
  const [openLogId, setOpenLogId] = useState(null);
  const openLog = logs.find((log) => log.id === openLogId);

  function getPressHandler(log) {
    if (canDelete(log)) return () => setOpenLogId(log.id);
    return canCreate ? () => showToast({ message: t('logs.authorOnly') }) : undefined;
  }

  // Without the query's data, `logs` holds only unsent ones, whose totals would be wrong.
  const summary = query.data ? (
    <WeeklySummary logs={logs} todayDate={toCalendarDate(now)} />
  ) : (
    <CompactQueryFallback query={query} offlineMessage={t('logs.offline')} />
  );

  return (
    <>
      <QueryList
        query={query}
        items={logs}
        header={logs.length > 0 ? summary : null}
        skeleton={<Skeleton hasHero />}
        empty={
          <EmptyState
            icon={NotebookPen}
            title={t('logs.emptyTitle')}
            message={t(canCreate ? 'logs.emptyFamilyMessage' : 'logs.emptyStaffMessage', {
              name: player.first_name,
            })}
          />
        }
        getSectionTitle={(log) => formatWeekTitle(log.date, now)}
        renderItem={({ item }) => <LogRow log={item} onPress={getPressHandler(item)} />}
      />
      {openLog && (
        <LogActionSheet
          player={player}
          log={openLog}
          canEdit={canEdit(openLog)}
          onClose={() => setOpenLogId(null)}
        />
      )}
    </>
  );
}
