import { apiClient } from '../../services/apiClient';

export async function fetchOwnAccount() {
  const response = await apiClient.get('/me');
  return response.data.data;
}

export async function fetchOwnAccess() {
  const response = await apiClient.get('/me/access');
  return response.data.data;
}

export async function updateLocale(locale) {
  const response = await apiClient.patch('/me', { locale });
  return response.data.data;
}

export async function changePassword({ current_password, new_password }) {
  await apiClient.post('/me/password', { current_password, new_password });
}

export async function confirmEmail({ email }) {
  const response = await apiClient.post('/me/email-confirmation', { email });
  return response.data.data;
}
