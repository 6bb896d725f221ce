import { MAX_ATTENDANCE_UPDATE_COUNT } from '@tamis/domain';
import { i18n } from '../../i18n';
import { listRecords, mapRecords } from '../../services/cachedRecords';
import { invalidateResources, queryClient } from '../../services/queryClient';
import { formatDay, formatTime } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import { sendAttendanceUpdates } from './api';
import { pickAttendanceFields } from './overlay';
import { getItemUpdate } from './queueItems';

function applySavedRow(record, sessionId, playerId, savedRows) {
  const savedRow = savedRows.findLast((row) => row.session_id === sessionId && row.player_id === playerId);
  return savedRow ? { ...record, ...pickAttendanceFields(savedRow) } : record;
}

function applyToSession(session, savedRows) {
  const players = session.players.map((player) => applySavedRow(player, session.id, player.id, savedRows));
  return { ...session, players };
}

async function updateCache(savedRows) {
  const sessionIds = new Set(savedRows.map((row) => row.session_id));
  const isAffected = (session) => sessionIds.has(session.id);
  const rosterFilters = { queryKey: ['attendance'], predicate: (query) => sessionIds.has(query.queryKey[1]) };
  const sessionFilters = {
    queryKey: ['sessions'],
    predicate: ({ state }) => state.data !== undefined && listRecords(state.data).some(isAffected),
  };

  // A fetch that started before the save would bring the previous status back.
  await Promise.all([queryClient.cancelQueries(rosterFilters), queryClient.cancelQueries(sessionFilters)]);
  queryClient.setQueriesData(rosterFilters, (rows) =>
    rows?.map((row) => applySavedRow(row, row.session_id, row.player_id, savedRows)),
  );
  queryClient.setQueriesData(sessionFilters, (queryData) =>
    mapRecords(queryData, (session) => (isAffected(session) ? applyToSession(session, savedRows) : session)),
  );
  invalidateResources(['attendance', 'sessions']);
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

export const attendanceQueueHandler = {
  maxBatchSize: MAX_ATTENDANCE_UPDATE_COUNT,
  sendItems: (items) => sendAttendanceUpdates(items.map(getItemUpdate)),
  updateCache,
  describeRefusal,
};
