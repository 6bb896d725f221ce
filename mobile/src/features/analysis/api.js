import { apiClient } from '../../services/apiClient';

export async function fetchAnnotationPage(postId, params) {
  const response = await apiClient.get(`/media/posts/${postId}/annotations`, { params });
  return response.data;
}

export async function saveAnnotation(postId, fields) {
  const response = await apiClient.post(`/media/posts/${postId}/annotations`, fields);
  return response.data.data;
}

export async function deleteAnnotation(annotationId) {
  await apiClient.delete(`/media/annotations/${annotationId}`);
}
