import { apiClient } from '../../services/apiClient';

export async function fetchSeriesPage(params) {
  const response = await apiClient.get('/session-series', { params });
  return response.data;
}

export async function fetchSeries(seriesId) {
  const response = await apiClient.get(`/session-series/${seriesId}`);
  return response.data.data;
}
