import { apiClient } from '../../services/apiClient';

export async function fetchPlayerPage(params) {
  const response = await apiClient.get('/players', { params });
  return response.data;
}

export async function fetchPlayer(playerId) {
  const response = await apiClient.get(`/players/${playerId}`);
  return response.data.data;
}
