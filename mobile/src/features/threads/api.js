import { apiClient } from '../../services/apiClient';

export async function fetchThreadPage(params) {
  const response = await apiClient.get('/threads', { params });
  return response.data;
}

export async function fetchThread(threadId) {
  const response = await apiClient.get(`/threads/${threadId}`);
  return response.data.data;
}

export async function fetchUnreadCounts() {
  const response = await apiClient.get('/threads/unread-count');
  return response.data.data;
}

export async function fetchRecipients(player_id) {
  const response = await apiClient.get('/threads/recipients', { params: { player_id } });
  return response.data.data;
}

export async function openDirectThread({ playerId, staffId }) {
  const response = await apiClient.post('/threads', { player_id: playerId, participant_ids: [staffId] });
  return response.data.data;
}
