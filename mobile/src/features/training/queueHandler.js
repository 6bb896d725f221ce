import { i18n } from '../../i18n';
import { ignoreNotFoundError } from '../../services/ApiError';
import { invalidateQueries, queryClient } from '../../services/queryClient';
import { formatDay, formatMinuteCount } from '../../utils/dates';
import { getErrorMessage } from '../../utils/errors';
import { createLog, deleteLog, updateLog } from './api';
import { getLogsQueryKey } from './hooks';

async function deleteLogIfExists(logId) {
  await deleteLog(logId).catch(ignoreNotFoundError);
  return null;
}

function sendWrite({ id, payload: { action, log, changes } }) {
  if (action === 'create') return createLog(log);
  if (action === 'update') return updateLog(log.id, id, changes);
  return deleteLogIfExists(log.id);
}

// The first page takes the saved log, whatever its date: overlayLogs sorts.
function replaceLog(queryData, logId, savedLog) {
  const pages = queryData.pages.map((page, index) => {
    const otherLogs = page.data.filter((log) => log.id !== logId);
    return { ...page, data: savedLog && index === 0 ? [savedLog, ...otherLogs] : otherLogs };
  });
  return { ...queryData, pages };
}

async function updateCache([{ log, savedLog }]) {
  const queryKey = getLogsQueryKey(log.player_id);
  // A fetch that started before the save would bring the previous list back.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (queryData) => queryData && replaceLog(queryData, log.id, savedLog));
  invalidateQueries({ queryKey });
}

function describeRefusal({ code, payload: { action, log, playerName } }) {
  return i18n.t(`training:refusal.${action}`, {
    name: playerName,
    day: formatDay(log.date),
    duration: formatMinuteCount(log.minutes),
    cause: getErrorMessage({ code }),
  });
}

export const trainingLogQueueHandler = {
  maxBatchSize: 1,
  sendItems: async ([item]) => [{ log: item.payload.log, savedLog: await sendWrite(item) }],
  updateCache,
  describeRefusal,
};
