import { apiClient } from '../../services/apiClient';

export async function fetchSubscriptions() {
  const response = await apiClient.get('/me/calendars');
  return response.data.data;
}

export async function createSubscription(audience) {
  const response = await apiClient.post('/me/calendars', { audience });
  return response.data.data;
}

export async function deleteSubscription(audience) {
  await apiClient.delete(`/me/calendars/${audience}`);
}
