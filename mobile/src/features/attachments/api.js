import { apiClient } from '../../services/apiClient';

export async function fetchAttachmentPage(params) {
  const response = await apiClient.get('/attachments', { params });
  return response.data;
}

export async function createAttachment(fields) {
  const response = await apiClient.post('/attachments', fields);
  return response.data.data;
}

export async function updateAttachment(attachmentId, changes) {
  const response = await apiClient.patch(`/attachments/${attachmentId}`, changes);
  return response.data.data;
}

export async function deleteAttachment(attachmentId) {
  await apiClient.delete(`/attachments/${attachmentId}`);
}
