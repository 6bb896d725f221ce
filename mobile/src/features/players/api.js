import { apiClient } from '../../services/apiClient';

export async function fetchPlayerPage(params) {
  const response = await apiClient.get('/players', { params });
  return response.data;
}

export async function fetchPlayer(playerId) {
  const response = await apiClient.get(`/players/${playerId}`);
  return response.data.data;
}

export async function createPlayer(fields) {
  const response = await apiClient.post('/players', fields);
  return response.data.data;
}

export async function updatePlayer(playerId, changes) {
  const response = await apiClient.patch(`/players/${playerId}`, changes);
  return response.data.data;
}

export async function archivePlayer(playerId) {
  const response = await apiClient.post(`/players/${playerId}/archive`);
  return response.data.data;
}

export async function restorePlayer(playerId) {
  const response = await apiClient.post(`/players/${playerId}/restore`);
  return response.data.data;
}
