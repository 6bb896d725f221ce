import { apiClient } from '../../services/apiClient';

export async function fetchNotificationPage(params) {
  const response = await apiClient.get('/notifications', { params });
  return response.data;
}

export async function fetchUnreadCount() {
  const response = await apiClient.get('/notifications/unread-count');
  return response.data.data.unread_count;
}

export async function markNotificationRead(notificationId) {
  await apiClient.post(`/notifications/${notificationId}/read`);
}

export async function markAllNotificationsRead() {
  await apiClient.post('/notifications/read-all');
}

export async function registerDevice({ token, platform }) {
  await apiClient.post('/devices', { token, platform });
}

export async function unregisterDevice() {
  await apiClient.delete('/devices');
}
