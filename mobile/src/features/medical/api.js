import { apiClient } from '../../services/apiClient';

export async function fetchDocumentPage(params) {
  const response = await apiClient.get('/medical', { params });
  return response.data;
}

export async function fetchDocument(documentId) {
  const response = await apiClient.get(`/medical/${documentId}`);
  return response.data.data;
}

/** Resolves to `{ kind, url }`. Loading the URL records an opening. */
export async function fetchDocumentUrl(documentId) {
  const response = await apiClient.get(`/medical/${documentId}/url`);
  return response.data.data;
}

export async function fetchEligibleReaderPage(params) {
  const response = await apiClient.get('/medical/eligible-readers', { params });
  return response.data;
}

export async function fetchOpeningPage(documentId, params) {
  const response = await apiClient.get(`/medical/${documentId}/openings`, { params });
  return response.data;
}

export async function createDocument(fields) {
  const response = await apiClient.post('/medical', fields);
  return response.data.data;
}

export async function updateDocument(documentId, changes) {
  const response = await apiClient.patch(`/medical/${documentId}`, changes);
  return response.data.data;
}

export async function deleteDocument(documentId) {
  await apiClient.delete(`/medical/${documentId}`);
}
