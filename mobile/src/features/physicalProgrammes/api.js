import { apiClient } from '../../services/apiClient';

export async function fetchProgrammes(playerId) {
  const response = await apiClient.get('/training/programmes', { params: { player_id: playerId } });
  return response.data.data;
}

export async function createProgramme(playerId, exercises) {
  const response = await apiClient.post('/training/programmes', { player_id: playerId, exercises });
  return response.data.data;
}

export async function updateProgramme({ id, version }, exercises) {
  const response = await apiClient.patch(`/training/programmes/${id}`, { version, exercises });
  return response.data.data;
}

export async function deleteProgramme({ id, version }) {
  await apiClient.delete(`/training/programmes/${id}`, { params: { version } });
}
