import { apiClient } from '../../services/apiClient';

export async function fetchGroupPage(params) {
  const response = await apiClient.get('/groups', { params });
  return response.data;
}

export async function fetchGroup(groupId) {
  const response = await apiClient.get(`/groups/${groupId}`);
  return response.data.data;
}
