import { apiClient } from '../../services/apiClient';

export async function updateProfile(playerId, changes) {
  const response = await apiClient.patch(`/players/${playerId}/profile`, changes);
  return response.data.data;
}

export async function answerConsent(playerId, media_consent) {
  const response = await apiClient.post(`/players/${playerId}/consent`, { media_consent });
  return response.data.data;
}
