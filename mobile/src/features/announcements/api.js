import { apiClient } from '../../services/apiClient';

// A league's announcement writes thousands of notifications.
const SEND_CONFIG = { isLongRunning: true };

export async function fetchReceivedPage(params) {
  const response = await apiClient.get('/announcements', { params });
  return response.data;
}

export async function fetchSentPage(params) {
  const response = await apiClient.get('/announcements/sent', { params });
  return response.data;
}

export async function fetchAnnouncement(announcementId) {
  const response = await apiClient.get(`/announcements/${announcementId}`);
  return response.data.data;
}

export async function fetchRecipientPage(announcementId, params) {
  const response = await apiClient.get(`/announcements/${announcementId}/recipients`, { params });
  return response.data;
}

export async function fetchAudiencePreview(audience) {
  const response = await apiClient.post('/announcements/preview', audience);
  return response.data.data;
}

export async function createAnnouncement(fields) {
  const response = await apiClient.post('/announcements', fields, SEND_CONFIG);
  return response.data.data;
}

export async function createCancellation(fields) {
  const response = await apiClient.post('/announcements/cancellations', fields);
  return response.data.data;
}

export async function updateAnnouncement(announcementId, changes) {
  const response = await apiClient.patch(`/announcements/${announcementId}`, changes, SEND_CONFIG);
  return response.data.data;
}

export async function deleteAnnouncement(announcementId) {
  await apiClient.delete(`/announcements/${announcementId}`);
}

export async function markAnnouncementRead({ id, edited_at }) {
  await apiClient.post(`/announcements/${id}/read`, { edited_at });
}
