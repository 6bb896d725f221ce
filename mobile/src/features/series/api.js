import { apiClient } from '../../services/apiClient';

export async function fetchSeriesPage(params) {
  const response = await apiClient.get('/session-series', { params });
  return response.data;
}

export async function fetchSeries(seriesId) {
  const response = await apiClient.get(`/session-series/${seriesId}`);
  return response.data.data;
}

export async function createSeries(fields) {
  const response = await apiClient.post('/session-series', fields);
  return response.data.data;
}

export async function updateSeries(seriesId, changes) {
  await apiClient.patch(`/session-series/${seriesId}`, changes);
}

export async function transferPlayer(seriesId, transfer) {
  await apiClient.post(`/session-series/${seriesId}/transfers`, transfer);
}

export async function endSeries(seriesId, fromDate) {
  await apiClient.delete(`/session-series/${seriesId}`, { params: { from_date: fromDate } });
}

export async function deleteSeries(seriesId) {
  await apiClient.delete(`/session-series/${seriesId}`, { params: { scope: 'all' } });
}
