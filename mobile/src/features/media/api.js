import { apiClient } from '../../services/apiClient';

export async function fetchPostPage(params) {
  const response = await apiClient.get('/media/posts', { params });
  return response.data;
}

export async function fetchPost(postId) {
  const response = await apiClient.get(`/media/posts/${postId}`);
  return response.data.data;
}

export async function fetchFrameTimes(postId) {
  const response = await apiClient.get(`/media/posts/${postId}/frames`);
  return response.data.data;
}

export async function createPost(fields) {
  const response = await apiClient.post('/media/posts', fields);
  return response.data.data;
}

export async function updateCaption(postId, caption) {
  const response = await apiClient.patch(`/media/posts/${postId}`, { caption });
  return response.data.data;
}

export async function deletePost(postId) {
  await apiClient.delete(`/media/posts/${postId}`);
}
