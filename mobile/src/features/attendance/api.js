import { apiClient } from '../../services/apiClient';

export async function fetchRoster(sessionId) {
  const response = await apiClient.get('/attendance', { params: { session_id: sessionId } });
  return response.data.data;
}

/** Resolves to one entry per update: the attendance row, or `error`. */
export async function sendAttendanceUpdates(updates) {
  const response = await apiClient.post('/attendance', { attendance_updates: updates });
  return response.data.data;
}
