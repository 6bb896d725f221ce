import { apiClient } from '../../services/apiClient';

export async function fetchOverview(params) {
  const response = await apiClient.get('/overview', { params });
  return response.data.data;
}

export async function fetchPlayerAttendancePage(params) {
  const response = await apiClient.get('/overview/players', { params });
  return response.data;
}

export async function fetchUnmarkedSessionPage(params) {
  const response = await apiClient.get('/overview/unmarked-sessions', { params });
  return response.data;
}

export async function fetchDueCertificatePage(params) {
  const response = await apiClient.get('/overview/certificates', { params });
  return response.data;
}
