import { apiClient } from '../../services/apiClient';

export async function fetchTournamentPage(params) {
  const response = await apiClient.get('/tournaments', { params });
  return response.data;
}

export async function fetchClassifications() {
  const response = await apiClient.get('/tournaments/classifications');
  return response.data.data;
}

export async function fetchTournament(tournamentId) {
  const response = await apiClient.get(`/tournaments/${tournamentId}`);
  return response.data.data;
}

export async function createTournament(fields) {
  const response = await apiClient.post('/tournaments', fields);
  return response.data.data;
}

export async function updateTournament(tournamentId, changes) {
  const response = await apiClient.patch(`/tournaments/${tournamentId}`, changes);
  return response.data.data;
}

export async function deleteTournament(tournamentId) {
  await apiClient.delete(`/tournaments/${tournamentId}`);
}
