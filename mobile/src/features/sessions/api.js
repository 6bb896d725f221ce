import { apiClient } from '../../services/apiClient';

export async function fetchSessionPage(params) {
  const response = await apiClient.get('/sessions', { params });
  return response.data;
}

export async function fetchSession(sessionId) {
  const response = await apiClient.get(`/sessions/${sessionId}`);
  return response.data.data;
}

export async function createSession(fields) {
  const response = await apiClient.post('/sessions', fields);
  return response.data.data;
}

export async function updateSession(sessionId, changes) {
  await apiClient.patch(`/sessions/${sessionId}`, changes);
}

export async function cancelSession(sessionId) {
  await apiClient.post(`/sessions/${sessionId}/cancel`);
}

export async function restoreSession(sessionId) {
  await apiClient.post(`/sessions/${sessionId}/restore`);
}

export async function deleteSession(sessionId) {
  await apiClient.delete(`/sessions/${sessionId}`);
}
