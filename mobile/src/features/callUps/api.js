import { apiClient } from '../../services/apiClient';

export async function fetchCallUpPage(params) {
  const response = await apiClient.get('/callups', { params });
  return response.data;
}

export async function fetchSummaryPage(params) {
  const response = await apiClient.get('/callups/summaries', { params });
  return response.data;
}

export async function issueCallUps(fields) {
  const response = await apiClient.post('/callups', fields);
  return response.data.data;
}

export async function updateCallUps(callUpIds, changes) {
  const response = await apiClient.patch('/callups', { call_up_ids: callUpIds, ...changes });
  return response.data.data;
}

export async function withdrawCallUps(callUpIds) {
  await apiClient.post('/callups/withdraw', { call_up_ids: callUpIds });
}

export async function answerCallUp(callUpId, status) {
  const response = await apiClient.post(`/callups/${callUpId}/answer`, { status });
  return response.data.data;
}
