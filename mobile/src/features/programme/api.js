import { apiClient } from '../../services/apiClient';

export async function fetchEntryPage(params) {
  const response = await apiClient.get('/programme', { params });
  return response.data;
}

export async function addEntries(fields) {
  const response = await apiClient.post('/programme', fields);
  return response.data.data;
}

export async function updateEntryStatus(entryId, status) {
  const response = await apiClient.patch(`/programme/${entryId}`, { status });
  return response.data.data;
}

export async function deleteEntry(entryId) {
  await apiClient.delete(`/programme/${entryId}`);
}
