import { apiClient } from '../../services/apiClient';

export async function fetchAccountPage(params) {
  const response = await apiClient.get('/accounts', { params });
  return response.data;
}

export async function fetchCoachPage(params) {
  const response = await apiClient.get('/coaches', { params });
  return response.data;
}

export async function fetchAccount(accountId) {
  const response = await apiClient.get(`/accounts/${accountId}`);
  return response.data.data;
}

export async function createAccount(fields) {
  const response = await apiClient.post('/accounts', fields);
  return response.data.data;
}

export async function updateAccount(accountId, changes) {
  const response = await apiClient.patch(`/accounts/${accountId}`, changes);
  return response.data.data;
}

export async function resendActivation(accountId) {
  const response = await apiClient.post(`/accounts/${accountId}/resend-activation`);
  return response.data.data;
}

export async function suspendAccount(accountId) {
  const response = await apiClient.post(`/accounts/${accountId}/suspend`);
  return response.data.data;
}

export async function reactivateAccount(accountId) {
  const response = await apiClient.post(`/accounts/${accountId}/reactivate`);
  return response.data.data;
}

export async function createFamilyLink({ accountId, playerId }) {
  await apiClient.post(`/players/${playerId}/family-links`, { account_id: accountId });
}

export async function deleteFamilyLink({ accountId, playerId }) {
  await apiClient.delete(`/players/${playerId}/family-links/${accountId}`);
}
