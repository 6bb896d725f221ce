import { useTranslation } from 'react-i18next';
import { showErrorToast, showToast } from '../../components/toast';
import { useConnectionStatus } from '../../services/connectivity';
import { useQueueAttendance } from '../attendance/hooks';
import { useSessionsCovering } from '../schedule/hooks';
import { isReportedAbsent, listEntriesInRange } from './rules';

/**
 * Returns functions that queue a family's updates for `entries`, each `{ session, player }`, and confirm them
 * with a toast. They reject if the phone cannot store the updates.
 */
export function useAbsenceActions() {
  const { t } = useTranslation('absences');
  const queueAttendance = useQueueAttendance();
  const isOnline = useConnectionStatus() === 'online';

  function enqueueUpdates(entries, fields) {
    // Without `source`, the server would treat a coach's report about their own child as a staff mark.
    return queueAttendance.mutateAsync(entries.map((entry) => ({ ...entry, ...fields, source: 'family' })));
  }

  function getConfirmation(key, entries) {
    return t(isOnline ? key : 'toast.queued', { count: entries.length });
  }

  async function withdrawAbsences(entries) {
    await enqueueUpdates(entries, { status: 'expected' });
    showToast({ message: getConfirmation('toast.withdrawn', entries) });
  }

  async function changeReason(entries, reason) {
    await enqueueUpdates(entries, { status: 'excused', reason });
    showToast({ message: getConfirmation('toast.reasonChanged', entries) });
  }

  async function reportAbsences(entries, reason) {
    await enqueueUpdates(entries, { status: 'excused', reason });
    showToast({
      message: getConfirmation('toast.reported', entries),
      actionLabel: t('common:undo'),
      onAction: () => withdrawAbsences(entries).catch(showErrorToast),
    });
  }

  return { reportAbsences, changeReason, withdrawAbsences };
}

/**
 * Returns the sessions `query` of an absence range with its `unreportedEntries` and `reportedEntries`, or
 * null while the range is incomplete or invalid.
 */
export function useAbsenceRange({ player_ids, start_date, end_date }, now) {
  const dateRange = { start_date, end_date };
  const isValid = player_ids.length > 0 && Boolean(end_date) && start_date <= end_date;
  const query = useSessionsCovering(player_ids, dateRange, { enabled: isValid });

  if (!isValid) {
    return null;
  }
  const entries = listEntriesInRange(query.data ?? [], { player_ids, ...dateRange }, now);
  return {
    query,
    unreportedEntries: entries.filter(({ player }) => !isReportedAbsent(player)),
    reportedEntries: entries.filter(({ player }) => isReportedAbsent(player)),
  };
}
