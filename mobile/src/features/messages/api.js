import { apiClient } from '../../services/apiClient';

export async function fetchMessagePage(threadId, params) {
  const response = await apiClient.get(`/threads/${threadId}/messages`, { params });
  return response.data;
}

export async function sendMessage({ thread_id, id, body, attachment_key }) {
  const response = await apiClient.post(`/threads/${thread_id}/messages`, { id, body, attachment_key });
  return response.data.data;
}

export async function deleteMessage({ thread_id, id }) {
  const response = await apiClient.delete(`/threads/${thread_id}/messages/${id}`);
  return response.data.data;
}

export async function saveReadPosition({ thread_id, sequence }) {
  await apiClient.post(`/threads/${thread_id}/read`, { sequence });
}
