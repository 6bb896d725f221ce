import { apiClient } from '../../services/apiClient';

export async function fetchResultPage(params) {
  const response = await apiClient.get('/results', { params });
  return response.data;
}

export async function fetchResult(resultId) {
  const response = await apiClient.get(`/results/${resultId}`);
  return response.data.data;
}

export async function createResult(fields) {
  const response = await apiClient.post('/results', fields);
  return response.data.data;
}

export async function updateResult(resultId, changes) {
  const response = await apiClient.patch(`/results/${resultId}`, changes);
  return response.data.data;
}

export async function deleteResult(resultId) {
  await apiClient.delete(`/results/${resultId}`);
}
