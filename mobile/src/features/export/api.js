import { apiClient } from '../../services/apiClient';

export async function fetchExportSummary(playerId) {
  const response = await apiClient.get(`/players/${playerId}/export`);
  return response.data.data;
}

export async function fetchExportUrl(playerId, scope) {
  const response = await apiClient.get(`/players/${playerId}/export/url`, { params: { scope } });
  return response.data.data.url;
}
