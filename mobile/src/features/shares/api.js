import { apiClient } from '../../services/apiClient';

export async function fetchShares(playerId) {
  const response = await apiClient.get(`/players/${playerId}/shares`);
  return response.data.data;
}

export async function createShare({ player_id, target_org_id }) {
  const response = await apiClient.post(`/players/${player_id}/shares`, { target_org_id });
  return response.data.data;
}

export async function revokeShare({ player_id, target_org_id }) {
  const response = await apiClient.delete(`/players/${player_id}/shares/${target_org_id}`);
  return response.data.data;
}
