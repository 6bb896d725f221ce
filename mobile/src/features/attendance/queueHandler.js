import { MAX_ATTENDANCE_UPDATE_COUNT } from '@tamis/domain';
import { i18n } from '../../i18n';
import { mapRecords } from '../../services/cachedRecords';
import { createRecordFilters, invalidateResources, queryClient } from '../../services/queryClient';
import { formatDay, formatTime } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import { getThreadParams } from '../threads/hooks';
import { sendAttendanceUpdates } from './api';
import { pickAttendanceFields } from './overlay';
import { getItemUpdate } from './queueItems';

function applySavedRows(session, savedRows) {
  const sessionRows = savedRows.filter((row) => row.session_id === session.id);
  const players = session.players.map((player) => {
    const savedRow = sessionRows.findLast((row) => row.player_id === player.id);
    return savedRow ? { ...player, ...pickAttendanceFields(savedRow) } : player;
  });
  return { ...session, players };
}

async function updateCache(savedRows) {
  const sessionIds = savedRows.map((row) => row.session_id);
  const filters = createRecordFilters('sessions', sessionIds);

  // A fetch that started before the save would bring the previous status back.
  await queryClient.cancelQueries(filters);
  for (const { queryKey, state } of queryClient.getQueryCache().findAll(filters)) {
    const queryData = mapRecords(state.data, (session) => applySavedRows(session, savedRows));
    // The query keeps its age: the rest of its data is no newer, and findCachedRecord picks by age.
    queryClient.setQueryData(queryKey, queryData, { updatedAt: state.dataUpdatedAt });
  }
  invalidateResources(['sessions']);
}

function getChangeKind({ source, status }) {
  if (source === 'staff') {
    return 'mark';
  }
  return status === 'expected' ? 'withdrawal' : 'report';
}

function describeRefusal({ code, payload }) {
  return i18n.t(`attendance:refusal.${getChangeKind(payload.update)}`, {
    name: payload.playerName,
    day: formatDay(payload.sessionStartsAt),
    time: formatTime(payload.sessionStartsAt),
    cause: getErrorMessage({ code }),
  });
}

function getRefusalAction({ code, payload }) {
  if (code !== 'SESSION_STARTED' || payload.coachId === null) {
    return null;
  }
  const params = getThreadParams({ playerId: payload.update.player_id, staffId: payload.coachId });
  return { label: i18n.t('threads:messageCoach'), routeName: 'Thread', params };
}

export const attendanceQueueHandler = {
  maxBatchSize: MAX_ATTENDANCE_UPDATE_COUNT,
  sendItems: (items) => sendAttendanceUpdates(items.map(getItemUpdate)),
  updateCache,
  describeRefusal,
  getRefusalAction,
};
