import { apiClient } from '../../services/apiClient';
import { ignoreNotFoundError } from '../../services/ApiError';

// Longer than the server allows for an erasure, which can delete thousands of files.
const ERASURE_TIMEOUT_MS = 40_000;

/** A record that no longer exists counts as erased. */
async function eraseRecord(path) {
  await apiClient
    .delete(path, { timeout: ERASURE_TIMEOUT_MS, isLongRunning: true })
    .catch(ignoreNotFoundError);
}

export function erasePlayer(playerId) {
  return eraseRecord(`/players/${playerId}`);
}

export function eraseAccount(accountId) {
  return eraseRecord(`/accounts/${accountId}`);
}

export async function fetchDeletionRequestPage(params) {
  const response = await apiClient.get('/deletion-requests', { params });
  return response.data;
}

/** Without `playerId`, the request is for the signed-in account. */
export async function createDeletionRequest(playerId) {
  await apiClient.post('/deletion-requests', { player_id: playerId });
}

export async function withdrawDeletionRequest(requestId) {
  await apiClient.delete(`/deletion-requests/${requestId}`);
}

export async function declineDeletionRequest(requestId) {
  await apiClient.post(`/deletion-requests/${requestId}/decline`);
}
