import { apiClient } from '../../services/apiClient';

export async function fetchRankingEntryPage(params) {
  const response = await apiClient.get('/rankings', { params });
  return response.data;
}

export async function fetchRankingEntry(entryId) {
  const response = await apiClient.get(`/rankings/${entryId}`);
  return response.data.data;
}

export async function createRankingEntry(fields) {
  const response = await apiClient.post('/rankings', fields);
  return response.data.data;
}

export async function updateRankingEntry(entryId, changes) {
  const response = await apiClient.patch(`/rankings/${entryId}`, changes);
  return response.data.data;
}

export async function deleteRankingEntry(entryId) {
  await apiClient.delete(`/rankings/${entryId}`);
}
