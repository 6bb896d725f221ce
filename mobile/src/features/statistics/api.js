import { apiClient } from '../../services/apiClient';

export async function fetchStatistics(params) {
  const response = await apiClient.get('/results/statistics', { params });
  return response.data.data;
}
