import { apiClient } from '../../services/apiClient';

export async function fetchAccountPage(params) {
  const response = await apiClient.get('/accounts', { params });
  return response.data;
}

export async function fetchCoachPage(params) {
  const response = await apiClient.get('/coaches', { params });
  return response.data;
}
