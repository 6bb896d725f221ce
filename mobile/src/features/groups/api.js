import { apiClient } from '../../services/apiClient';

export async function fetchGroupPage(params) {
  const response = await apiClient.get('/groups', { params });
  return response.data;
}

export async function fetchGroup(groupId) {
  const response = await apiClient.get(`/groups/${groupId}`);
  return response.data.data;
}

export async function fetchStaffPage(params) {
  const response = await apiClient.get('/staff', { params });
  return response.data;
}

export async function createGroup(fields) {
  const response = await apiClient.post('/groups', fields);
  return response.data.data;
}

export async function renameGroup(groupId, name) {
  const response = await apiClient.patch(`/groups/${groupId}`, { name });
  return response.data.data;
}

/** Resolves to the archived group, or to null if it was deleted. */
export async function closeGroup(groupId) {
  const response = await apiClient.delete(`/groups/${groupId}`);
  return response.data.data;
}

export async function addMember(groupId, { account_id, role_label }) {
  const response = await apiClient.post(`/groups/${groupId}/members`, { account_id, role_label });
  return response.data.data;
}

export async function updateMember(groupId, { account_id, role_label }) {
  const response = await apiClient.patch(`/groups/${groupId}/members/${account_id}`, { role_label });
  return response.data.data;
}

export async function removeMember(groupId, accountId) {
  await apiClient.delete(`/groups/${groupId}/members/${accountId}`);
}
