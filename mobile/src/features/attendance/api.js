import { apiClient } from '../../services/apiClient';

/** Resolves to one entry per update: the attendance row, or `error`. */
export async function sendAttendanceUpdates(updates) {
  const response = await apiClient.post('/attendance', { attendance_updates: updates });
  return response.data.data;
}
