import { apiClient } from '../../services/apiClient';

async function postPublic(path, body) {
  const response = await apiClient.post(path, body, { skipAuth: true });
  return response.data.data;
}

export function requestSignIn({ email, password, org_id }) {
  return postPublic('/auth/login', { email, password, org_id });
}

export function fetchInvitation(token) {
  return postPublic('/auth/invitation', { token });
}

export function activateAccount({ token, password, accepts_data_notice }) {
  return postPublic('/auth/activate', { token, password, accepts_data_notice });
}

export function requestPasswordReset({ email }) {
  return postPublic('/auth/forgot-password', { email });
}

export function resetPassword({ token, password }) {
  return postPublic('/auth/reset-password', { token, password });
}

export async function revokeToken(token) {
  await apiClient.post('/auth/logout', {}, { skipAuth: true, headers: { Authorization: `Bearer ${token}` } });
}
