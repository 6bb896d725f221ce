import { apiClient } from '../../services/apiClient';

export async function fetchSessionPage(params) {
  const response = await apiClient.get('/sessions', { params });
  return response.data;
}

export async function fetchSession(sessionId) {
  const response = await apiClient.get(`/sessions/${sessionId}`);
  return response.data.data;
}
