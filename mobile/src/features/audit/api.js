import { apiClient } from '../../services/apiClient';

export async function fetchAuditEntryPage(params) {
  const response = await apiClient.get('/audit-entries', { params });
  return response.data;
}
