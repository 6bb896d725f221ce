import { apiClient } from '../../services/apiClient';

export async function fetchLogPage(params) {
  const response = await apiClient.get('/training/logs', { params });
  return response.data;
}

/** Resolves to the log, or to null if this is a replay and the log has since been deleted. */
export async function createLog({ id, player_id, date, minutes, effort, note }) {
  const response = await apiClient.post('/training/logs', { id, player_id, date, minutes, effort, note });
  return response.data.data;
}

/** Resolves like `createLog`. */
export async function updateLog(logId, updateId, changes) {
  const response = await apiClient.patch(`/training/logs/${logId}`, { ...changes, update_id: updateId });
  return response.data.data;
}

export async function deleteLog(logId) {
  await apiClient.delete(`/training/logs/${logId}`);
}
